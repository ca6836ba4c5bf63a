import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { strings } from '../../../strings';

interface GalleryEmptyStateProps {
  readonly hasRailroadFilter: boolean;
  readonly followingOnly: boolean;
  readonly onClearFilters: () => void;
}

export function GalleryEmptyState({
  hasRailroadFilter,
  followingOnly,
  onClearFilters,
}: GalleryEmptyStateProps): ReactNode {
  const openLogForm = useOpenLogForm();

  function getContent(): Record<'title' | 'message' | 'label', string> & {
    onPress: () => void;
  } {
    if (hasRailroadFilter)
      return { ...strings.emptyRailroads, onPress: onClearFilters };
    if (followingOnly)
      return {
        ...strings.emptyFollowing,
        onPress: () => router.push('/people'),
      };
    return { ...strings.empty, onPress: openLogForm };
  }

  const { title, message, ...action } = getContent();
  return (
    <EmptyState
      isAnnounced={hasRailroadFilter || followingOnly}
      title={title}
      message={message}
      action={action}
    />
  );
}
