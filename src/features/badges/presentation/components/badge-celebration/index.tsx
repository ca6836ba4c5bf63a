import { type ReactNode, useState } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { overlayStore } from '@/core/components/overlays/use-overlays';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useIsInForeground } from '@/core/hooks/use-is-in-foreground';
import { useServerEvent } from '@/core/realtime/use-realtime';
import { useSession } from '@/core/session/session-context';
import { useStoreState } from '@/core/stores/use-store';

import { type Badge, useBadges } from '../../../data/use-badges';
import { CelebrationCard } from './_celebration-card';

function AccountCelebration(): ReactNode {
  const cache = useApiCache();
  useServerEvent(
    'badge:earned',
    () => void cache.invalidate(['listBadges', 'getProfile'])
  );
  useServerEvent('connect', () => void cache.invalidate(['listBadges']));
  const { mutate: markBadgeSeen } = useApiMutation('markBadgeSeen', {
    invalidates: ['listBadges'],
  });
  // Held here too, so that a failed request does not repeat the celebration.
  const [shownCodes, setShownCodes] = useState<readonly Badge['code'][]>([]);
  const badge = useBadges().data?.find(
    ({ code, isNew }) => isNew && !shownCodes.includes(code)
  );
  const isInForeground = useIsInForeground();
  // Offline, `markBadgeSeen` fails, and the next launch would show the badge again.
  const isOnline = useIsOnline();
  // Posting a sighting also shows a toast, in the same position.
  const isSuppressed = useStoreState(
    overlayStore,
    ({ toast, suppressionCount }) => toast !== null || suppressionCount > 0
  );
  if (!badge) return null;

  const { code } = badge;
  return (
    <CelebrationCard
      key={code}
      badge={badge}
      isPaused={isSuppressed || !isInForeground || !isOnline}
      onDismiss={() => {
        setShownCodes([...shownCodes, code]);
        markBadgeSeen({ path: { code } });
      }}
    />
  );
}

/** Shows each newly earned badge once, above any screen that does not suppress it. */
export function BadgeCelebration(): ReactNode {
  return <AccountCelebration key={useSession().accountId} />;
}
