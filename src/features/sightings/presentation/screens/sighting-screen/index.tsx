import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSighting } from '../../../data/use-sighting';
import type { Sighting } from '../../../domain/sighting';
import { SightingFallback } from '../../components/sighting-fallback';
import type { PendingEdit } from '../../pending-edit';
import { SightingActions } from './_sighting-actions';
import { SightingPage } from './_sighting-page';
import { SightingSkeleton } from './_sighting-skeleton';
import { useDeleteSighting } from './_use-delete-sighting';

interface SightingScreenProps {
  readonly findPendingEdit?: (sighting: Sighting) => PendingEdit | undefined;
}

export function SightingScreen({
  findPendingEdit,
}: SightingScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useSighting(id);
  const { confirmDelete, isDeleting } = useDeleteSighting(id);
  const sighting = result.query.data;

  // After the author's own delete, the content stays while the screen closes.
  if (!sighting || (result.unavailability && !isDeleting)) {
    return <SightingFallback {...result} skeleton={<SightingSkeleton />} />;
  }
  const pendingEdit = findPendingEdit?.(sighting);
  return (
    <SightingPage
      sighting={pendingEdit?.sighting ?? sighting}
      pendingEdit={pendingEdit}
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
