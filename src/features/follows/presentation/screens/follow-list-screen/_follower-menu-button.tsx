import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useOverlays } from '@/core/components/overlays/use-overlays';

import type { NamedUser } from '../../../data/use-profile';
import { strings } from '../../../strings';
import { useBlockMenuItem } from '../../hooks/use-block-menu-item';
import { useRemoveFollowerMenuItem } from '../../hooks/use-remove-follower-menu-item';

interface FollowerMenuButtonProps {
  readonly follower: NamedUser;
}

export function FollowerMenuButton({
  follower,
}: FollowerMenuButtonProps): ReactNode {
  const { showMenu } = useOverlays();
  const items = [
    useRemoveFollowerMenuItem(follower),
    useBlockMenuItem(follower),
  ];
  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      background="transparent"
      accessibilityLabel={strings.moreLabel(follower.handle)}
      onPress={() => showMenu({ title: `@${follower.handle}`, items })}
    />
  );
}
