import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { useApiList } from '@/core/api/use-api-list';
import { Chip, ChipRow } from '@/core/components/chip';
import { ListScreen } from '@/core/components/screen/list-screen';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { RailroadFilterChip } from '@/features/railroads/presentation/components/railroad-filter-chip';
import { useDeletedSightingIds } from '@/features/sightings/data/deleted-sightings';

import { strings } from '../../../strings';
import { GalleryEmptyState } from './_gallery-empty-state';
import { GallerySkeleton } from './_gallery-skeleton';
import { GalleryTile } from './_gallery-tile';
import { useColumnCount } from './_use-column-count';

export function GalleryScreen(): ReactNode {
  const { AdSlot } = useServices();
  const { session } = useSession();
  const [railroadIds, setRailroadIds] = useState<readonly number[]>([]);
  const [isFollowingSelected, setIsFollowingSelected] = useState(false);
  const selectFollowing = useRequireSignIn(setIsFollowingSelected);
  const followingOnly = isFollowingSelected && session !== null;
  const query = { railroadId: [...railroadIds], followingOnly };
  // Reloads on each return, because a live photo would shift the whole grid.
  const photos = useApiList(
    'listGalleryPhotos',
    { query },
    { enabled: useIsFocused(), staleTime: 0 }
  );
  const columnCount = useColumnCount();
  const deletedIds = useDeletedSightingIds();

  const listRef = useRef<FlashListRef<Schemas['GalleryPhoto']>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [railroadIds, followingOnly]);

  return (
    <ListScreen
      kind="tab"
      title={strings.title}
      toolbar={
        <ChipRow>
          <RailroadFilterChip
            railroadIds={railroadIds}
            onChange={setRailroadIds}
          />
          <Chip
            icon={UsersRound}
            label={strings.following}
            isSelected={followingOnly}
            onPress={() => selectFollowing(!followingOnly)}
          />
        </ChipRow>
      }
      query={photos}
      items={photos.data?.filter((photo) => !deletedIds.has(photo.sightingId))}
      getKey={(photo) => photo.storageKey}
      renderItem={(photo, index) => <GalleryTile photo={photo} index={index} />}
      separator="gap"
      skeleton={<GallerySkeleton />}
      empty={
        <GalleryEmptyState
          hasRailroadFilter={railroadIds.length > 0}
          followingOnly={followingOnly}
          onClearFilters={() => {
            setRailroadIds([]);
            setIsFollowingSelected(false);
          }}
        />
      }
      listProps={{ ref: listRef, numColumns: columnCount }}
    >
      <AdSlot />
    </ListScreen>
  );
}
