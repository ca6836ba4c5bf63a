import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import {
  type MenuItem,
  useOverlays,
} from '@/core/components/overlays/use-overlays';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';
import { useIsModerator } from '@/features/auth/data/use-current-user';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { useBlockMenuItem } from '@/features/follows/presentation/hooks/use-block-menu-item';
import { useRailroad } from '@/features/railroads/data/use-railroads';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';
import { formatShareText } from '../../formatters';
import { useHideMenuItem } from './_use-hide-menu-item';

interface SightingActionsProps {
  readonly sighting: Sighting;
  readonly isDeleting: boolean;
  readonly onDelete: () => void;
}

function useMenuItems({
  sighting,
  onDelete,
}: SightingActionsProps): MenuItem[] {
  const params = { sightingId: sighting.id };
  const isAuthor = useSession().session?.userId === sighting.userId;
  const isModerator = useIsModerator();
  const hideItem = useHideMenuItem(sighting.id);
  const blockItem = {
    ...useBlockMenuItem(sighting.author, { closesScreen: true }),
    label: strings.actions.block(sighting.author.handle),
  };
  const openReport = useRequireSignIn(() => {
    if (!isAuthor) router.push({ pathname: '/report', params });
  });

  const reportItem = {
    label: strings.actions.report,
    icon: Flag,
    requiresNetwork: true,
    onPress: openReport,
  };
  const editItem = {
    label: strings.actions.edit,
    icon: Pencil,
    onPress: () => router.push({ pathname: '/log', params }),
  };
  const deleteItem = {
    label: strings.actions.delete,
    icon: Trash,
    isDestructive: true,
    requiresNetwork: true,
    onPress: onDelete,
  };
  if (isAuthor) return [editItem, deleteItem];
  return [reportItem, blockItem, ...(isModerator ? [hideItem] : [])];
}

export function SightingActions(props: SightingActionsProps): ReactNode {
  const { sighting, isDeleting } = props;
  const { share } = useServices();
  const { showMenu, showErrorToast } = useOverlays();
  const railroad = useRailroad(sighting.railroadId);
  const items = useMenuItems(props);

  function shareSighting(): void {
    const url = createURL(`sighting/${sighting.id}`);
    share
      .shareText(formatShareText(sighting, railroad?.reportingMark, url))
      .catch(() => showErrorToast(strings.actions.shareFailed));
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={Share}
        accessibilityLabel={strings.actions.share}
        isDisabled={isDeleting}
        onPress={shareSighting}
      />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={strings.actions.more}
        isDisabled={isDeleting}
        onPress={() => showMenu({ items })}
      />
    </Row>
  );
}
