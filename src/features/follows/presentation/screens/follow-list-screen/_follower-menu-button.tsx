import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { SPACING } from '@/core/theme/tokens';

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
  const formatHandle = useFormatHandle();
  const items = [
    useRemoveFollowerMenuItem(follower),
    useBlockMenuItem(follower),
  ];
  return (
    // The transparent padding overlaps the row's gaps, to leave width for the handle.
    <Column style={{ marginLeft: -SPACING.sm, marginRight: -SPACING.md }}>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        background="transparent"
        accessibilityLabel={strings.moreLabel(follower.handle)}
        onPress={() =>
          showMenu({ title: formatHandle(follower.handle), items })
        }
      />
    </Column>
  );
}
