import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { CountBadge } from '@/core/components/count-badge';
import { FloatingSurface } from '@/core/components/floating-surface';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { SIZES } from '@/core/theme/tokens';
import { useMember } from '@/features/auth/data/use-current-user';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { useSightingChanges } from '@/features/sightings/data/sighting-changes';
import { isPublished } from '@/features/sightings/domain/sighting';

import { strings } from '../../strings';

export function AlertBellButton(): ReactNode {
  const enabled = useMember() !== undefined;
  const { data, refetch } = useApiQuery('countUnreadAlerts', {}, { enabled });
  const unreadCount = data?.unreadCount ?? 0;
  // The server stops counting the alert of a deleted or hidden sighting.
  useSightingChanges((changes) => {
    if (unreadCount > 0 && !changes.every(isPublished)) void refetch();
  });
  const openAlerts = useRequireSignIn(() => router.navigate('/alerts'));
  return (
    <Touchable aria-label={strings.bellLabel(unreadCount)} onPress={openAlerts}>
      <FloatingSurface
        radius="card"
        style={{
          width: SIZES.control,
          height: SIZES.control,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Icon icon={Bell} />
      </FloatingSurface>
      <CountBadge count={unreadCount} isOverlaid />
    </Touchable>
  );
}
