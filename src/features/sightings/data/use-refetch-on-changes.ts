import type { UseQueryResult } from '@tanstack/react-query';

import { mayAffectResult } from '../domain/changes';
import type { Sighting } from '../domain/sighting';
import { useSightingChanges } from './sighting-changes';

/** Keeps current a `query` that is derived from the sightings that satisfy `predicate`. */
export function useRefetchOnChanges(
  query: UseQueryResult,
  predicate: (sighting: Sighting) => boolean
): void {
  useSightingChanges((changes) => {
    if (mayAffectResult(changes, predicate)) void query.refetch();
  });
}
