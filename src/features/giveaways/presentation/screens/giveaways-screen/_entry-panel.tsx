import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { Text } from '@/core/components/text';
import { useSession } from '@/core/session/session-context';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';

import {
  getMissingSightingCount,
  type Giveaway,
} from '../../../domain/giveaway';
import { strings } from '../../../strings';
import { Eligibility } from './_eligibility';

interface EntryProps {
  readonly giveaway: Giveaway;
}

function getDisabledReason(giveaway: Giveaway): string | null {
  const missingCount = getMissingSightingCount(giveaway);
  if (missingCount > 0) return strings.entry.missingSightings(missingCount);
  return giveaway.phase === 'upcoming' ? strings.entry.notStarted : null;
}

function EnterButton({ giveaway }: EntryProps): ReactNode {
  const cache = useApiCache();
  const { showApiError } = useOverlays();
  const entry = useApiMutation('enterGiveaway', {
    invalidates: ['listGiveaways'],
    onError: (error) => showApiError(error, strings.errors),
    onSuccess(entered) {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(strings.entry.entered);
      cache.updateItems('listGiveaways', (items) =>
        items.map((item) => (item.id === entered.id ? entered : item))
      );
    },
  });
  const disabledReason = getDisabledReason(giveaway);

  return (
    <Column gap="sm">
      <Button
        label={strings.entry.enter}
        requiresNetwork
        isDisabled={disabledReason !== null}
        isLoading={entry.isPending}
        onPress={() => entry.mutate({ path: { id: giveaway.id } })}
      />
      {disabledReason && (
        <Text variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </Text>
      )}
    </Column>
  );
}

export function EntryPanel({ giveaway }: EntryProps): ReactNode {
  const { session } = useSession();
  if (giveaway.hasEntered) {
    return (
      <Banner
        tone="primary"
        icon={CircleCheck}
        message={strings.entry.entered}
      />
    );
  }
  return (
    <Column gap="lg">
      <Eligibility giveaway={giveaway} />
      {session ? (
        <EnterButton giveaway={giveaway} />
      ) : (
        <Button {...SIGN_IN_ACTION} label={strings.entry.signIn} />
      )}
    </Column>
  );
}
