import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Dot } from '@/core/components/dot';
import { createHeightListener } from '@/core/components/height-listener';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Spinner } from '@/core/components/spinner';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useIsRealtimeConnected } from '@/core/realtime/use-realtime';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/core/theme/tokens';

import { strings } from '../../../../strings';

const STATUS_COLORS = {
  live: 'primary',
  reconnecting: 'warning',
  offline: 'textSecondary',
} as const;

interface SheetHeaderProps {
  readonly title: string;
  readonly subtitle: string;
  readonly isLoading: boolean;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
  readonly onClose: (() => void) | undefined;
  readonly onHeightChange: (height: number) => void;
}

function ConnectionStatus(): ReactNode {
  const onlineStatus = useIsRealtimeConnected() ? 'live' : 'reconnecting';
  const status = useIsOnline() ? onlineStatus : 'offline';
  const color = STATUS_COLORS[status];
  return (
    <Row gap="sm">
      <Dot color={color} />
      <StatusText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {strings.sheet[status]}
      </StatusText>
    </Row>
  );
}

export function SheetHeader({
  title,
  subtitle,
  isLoading,
  isExpanded,
  onPress,
  onClose,
  onHeightChange,
}: SheetHeaderProps): ReactNode {
  return (
    <Row
      gap="md"
      paddingX="lg"
      style={{ paddingTop: SPACING.xxs, paddingBottom: SPACING.md }}
      onLayout={createHeightListener(onHeightChange)}
    >
      <Touchable
        accessibilityHint={strings.sheet.toggleHint}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={{ flex: 1 }}
      >
        <Column>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {isLoading && <Spinner />}
      <ConnectionStatus />
      {onClose && (
        <IconButton
          icon={X}
          background="field"
          accessibilityLabel={strings.sheet.clearSelection}
          onPress={onClose}
        />
      )}
    </Row>
  );
}
