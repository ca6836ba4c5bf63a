import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { SplitRow } from '@/core/components/split-row';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { formatAge } from '@/core/format/time';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useNow } from '@/core/hooks/use-now';
import { TONES } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES } from '@/core/theme/tokens';

import type { Alert } from '../../../data/use-alerts';
import { strings } from '../../../strings';
import { useOpenAlertPath } from '../../hooks/use-open-alert-path';

/** An alert without a sighting: a summary or a giveaway win. */
export function AlertNoticeRow({
  alert,
}: {
  readonly alert: Alert;
}): ReactNode {
  const { colors } = useTheme();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const openAlertPath = useOpenAlertPath();
  const { icon, tone, title, message, path } =
    alert.kind === 'giveaway'
      ? {
          icon: Gift,
          tone: TONES.pink,
          title: strings.giveawayTitle,
          message: alert.giveawayTitle,
          path: '/giveaways',
        }
      : {
          icon: Layers,
          tone: TONES.blue,
          title: strings.summaryTitle(alert.sightingCount ?? 0),
          message: strings.summaryMessage,
          path: '/',
        };
  return (
    <Touchable onPress={() => openAlertPath(path)}>
      <Row gap="md" paddingY="md">
        {!hasLargeText && (
          <Column
            align="center"
            justify="center"
            style={{
              width: SIZES.thumbnail,
              height: SIZES.thumbnail,
              borderRadius: RADII.field,
              backgroundColor: colors[tone.background],
            }}
          >
            <Icon icon={icon} size="xl" color={tone.foreground} />
          </Column>
        )}
        <Column gap="xxs" isFlexible>
          <SplitRow
            trailing={
              <Text variant="captionStrong">
                {formatAge(alert.createdAt, now)}
              </Text>
            }
          >
            <Text variant="calloutStrong">{title}</Text>
          </SplitRow>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
