import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import type { Profile } from '@/features/follows/data/use-profile';
import { useBlockMenuItem } from '@/features/follows/presentation/hooks/use-block-menu-item';
import { useRemoveFollowerMenuItem } from '@/features/follows/presentation/hooks/use-remove-follower-menu-item';

import { strings } from '../../../strings';

export function UserMenuButton({
  profile,
}: {
  readonly profile: Profile;
}): ReactNode {
  const { showMenu } = useOverlays();
  const formatHandle = useFormatHandle();
  const removeFollowerItem = useRemoveFollowerMenuItem(profile);
  const blockItem = useBlockMenuItem(profile, { closesScreen: true });
  const openReport = useRequireSignIn(() =>
    router.push(`/report?userId=${profile.id}`)
  );
  const items = compact([
    profile.isFollower && removeFollowerItem,
    {
      label: strings.report,
      icon: Flag,
      requiresNetwork: true,
      onPress: openReport,
    },
    blockItem,
  ]);
  return (
    <IconButton
      icon={Ellipsis}
      accessibilityLabel={strings.more}
      onPress={() => showMenu({ title: formatHandle(profile.handle), items })}
    />
  );
}
