import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../connectivity/connectivity-store';
import { useChangeAnnouncement } from '../hooks/use-announcement';
import { useHasLargeText } from '../hooks/use-has-large-text';
import { strings } from '../i18n/strings';
import { type Tone, TONES } from '../theme/colors';
import { ChromeFontScale } from '../theme/font-scale-limit';
import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { AlertText } from './alert-text';
import { Button, type ButtonAction } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface BannerProps {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  /** Whether a screen reader speaks `message`. Defaults to true for the error tone only. */
  readonly isAnnounced?: boolean;
  readonly action?: ButtonAction;
}

/** An inline notice. With the default tone, it shows a refusal. */
export function Banner({
  message,
  tone = 'error',
  icon = CircleAlert,
  isAnnounced = tone === 'error',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const Message = isAnnounced ? AlertText : Text;
  const hasLargeText = useHasLargeText();
  const button = action && <Button {...action} variant="plain" isCompact />;
  return (
    <Column
      paddingX="md"
      paddingY="xs"
      style={{ borderRadius: RADII.field, backgroundColor: colors[background] }}
    >
      <Row gap="sm">
        <Icon icon={icon} size="sm" color={foreground} />
        <Message
          role="alert"
          variant="captionStrong"
          color={foreground}
          isFlexible
          style={{
            paddingVertical: SPACING.xs,
            paddingEnd: action && SPACING.xs,
          }}
        >
          {message}
        </Message>
        {!hasLargeText && button}
      </Row>
      {hasLargeText && button}
    </Column>
  );
}

/** Renders nothing while online. It announces a loss of the connection only. */
export function OfflineBanner({
  message = strings.offlineBanner,
}: Partial<Pick<BannerProps, 'message'>>): ReactNode {
  const isOnline = useIsOnline();
  useChangeAnnouncement(isOnline ? undefined : strings.offlineTitle);
  return (
    !isOnline && (
      <ChromeFontScale>
        <Banner tone="warning" icon={WifiOff} message={message} />
      </ChromeFontScale>
    )
  );
}
