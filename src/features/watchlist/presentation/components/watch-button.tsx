import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { usePushPermission } from '@/features/alerts/data/use-push-permission';
import { useMember } from '@/features/auth/data/use-current-user';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { formatLocomotive } from '@/features/railroads/domain/railroad';

import { useWatchMutation } from '../../data/use-watch-mutation';
import { includesUnit, type WatchedUnit } from '../../domain/watch';
import { strings } from '../../strings';

export function WatchButton({ railroadId, number }: WatchedUnit): ReactNode {
  const { showToast, showApiError } = useOverlays();
  const permission = usePushPermission();
  const unitName = formatLocomotive(useRailroad(railroadId), number);
  const isMember = useMember() !== undefined;
  const watches =
    useApiQuery('listWatches', {}, { enabled: isMember }).data?.items ?? [];
  const { mutate, isPending, variables } = useWatchMutation((error) =>
    showApiError(error, strings.errors)
  );
  const isWatched = isPending
    ? variables.isWatched
    : includesUnit(watches, { railroadId, number });

  function handleWatchAdded(): void {
    showToast(strings.watchedToast(unitName));
    if (permission.status === 'undetermined')
      void permission.requestPermission();
  }

  const setWatched = useRequireSignIn((shouldWatch: boolean) =>
    mutate(
      { unit: { railroadId, number }, isWatched: shouldWatch },
      { onSuccess: shouldWatch ? handleWatchAdded : undefined }
    )
  );

  return (
    <Button
      label={isWatched ? strings.watching : strings.watch}
      accessibilityLabel={
        isWatched
          ? strings.unwatchLabel(unitName)
          : strings.watchLabel(unitName)
      }
      icon={isWatched ? BellRing : Bell}
      variant={isWatched ? 'primary' : 'tinted'}
      isCompact
      requiresNetwork
      onPress={() => setWatched(!isWatched)}
    />
  );
}
