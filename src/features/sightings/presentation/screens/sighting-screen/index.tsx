import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSighting } from '../../../data/use-sighting';
import { SightingFallback } from '../../components/sighting-fallback';
import { SightingActions } from './_sighting-actions';
import { SightingPage } from './_sighting-page';
import { SightingSkeleton } from './_sighting-skeleton';
import { useDeleteSighting } from './_use-delete-sighting';

export function SightingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useSighting(id);
  const { confirmDelete, isDeleting } = useDeleteSighting(id);
  const sighting = result.query.data;

  // After the author's own delete, the content stays while the screen closes.
  if (!sighting || (result.unavailability && !isDeleting)) {
    return <SightingFallback {...result} skeleton={<SightingSkeleton />} />;
  }
  return (
    <SightingPage
      sighting={sighting}
      onRefresh={result.query.refetch}
      actions={
        <SightingActions
          sighting={sighting}
          isDeleting={isDeleting}
          onDelete={confirmDelete}
        />
      }
    />
  );
}
