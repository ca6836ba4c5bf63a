import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Snackbar } from '@/core/components/overlays/snackbar';
import { Text } from '@/core/components/text';
import { strings as coreStrings } from '@/core/i18n/strings';

import type { Badge } from '../../../data/use-badges';
import { strings } from '../../../strings';
import { BadgeMedal } from '../badge-medal';
import { CelebrationSparks } from './_celebration-sparks';

const DISPLAY_DURATION_MS = 5000;

interface CelebrationCardProps {
  readonly badge: Badge;
  /** Hides the card and pauses its timeout. */
  readonly isPaused: boolean;
  readonly onDismiss: () => void;
}

export function CelebrationCard({
  badge,
  isPaused,
  onDismiss,
}: CelebrationCardProps): ReactNode {
  const dismissCard = useEffectEvent(onDismiss);
  const displayedMs = useRef(0);

  useEffect(() => {
    if (isPaused) return;
    if (displayedMs.current === 0) {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(
        strings.celebration.announcement(badge.name)
      );
    }
    const startTime = Date.now();
    const timer = setTimeout(
      () => dismissCard(),
      DISPLAY_DURATION_MS - displayedMs.current
    );
    return () => {
      clearTimeout(timer);
      displayedMs.current += Date.now() - startTime;
    };
  }, [badge.name, isPaused]);

  if (isPaused) return null;
  return (
    <Snackbar isInteractive>
      <Row gap="md" padding="md">
        <Column align="center" justify="center">
          <CelebrationSparks />
          <BadgeMedal badge={badge} />
        </Column>
        <Column isFlexible>
          <Text variant="captionStrong" color="primary">
            {strings.celebration.title}
          </Text>
          <Text variant="sectionTitle">{badge.name}</Text>
        </Column>
        <IconButton
          icon={X}
          color="textSecondary"
          background="transparent"
          accessibilityLabel={coreStrings.close}
          onPress={onDismiss}
        />
      </Row>
    </Snackbar>
  );
}
