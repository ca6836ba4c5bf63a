import type { ApiError } from '@/core/api/api-error';
import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { useDebouncedValue } from '@/core/hooks/use-debounced-value';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import {
  type LocomotiveParseError,
  parseLocomotives,
  type TypedLocomotive,
} from '@/features/railroads/domain/parse-locomotives';
import { useDeletedSightingIds } from '@/features/sightings/data/deleted-sightings';
import type { Sighting } from '@/features/sightings/domain/sighting';

const MAX_SIGHTING_COUNT = 2;
const MAX_ROSTER_COUNT = 4;

export interface MapSearch {
  /** The text that the results are for. */
  readonly text: string;
  /** False while the user types, or a request without data is in flight or paused. */
  readonly isCurrent: boolean;
  readonly towns: readonly Schemas['Town'][];
  readonly parseError: LocomotiveParseError | undefined;
  /** The unit that `text` names, for which `sightings` are loaded. */
  readonly unit: TypedLocomotive | undefined;
  readonly sightings: readonly Sighting[];
  readonly rosterEntries: readonly Schemas['Locomotive'][];
  readonly error: ApiError | null;
  readonly retryFailedQueries: () => void;
}

/** Text with a digit is read as a locomotive, and any other as a town. */
export function useMapSearch(typedText: string): MapSearch {
  const text = useDebouncedValue(typedText.trim());
  const railroads = useRailroads();
  const deletedIds = useDeletedSightingIds();
  const parsed = /\d/.test(text)
    ? parseLocomotives(text, railroads)
    : undefined;
  const unit = parsed?.unwrapOr([])[0];
  const railroadId = unit?.railroadId ?? undefined;
  const meta = { isMemoryOnly: true };

  const townQuery = useApiQuery(
    'searchTowns',
    { query: { q: text } },
    { enabled: text !== '' && !parsed, meta }
  );
  const sightingQuery = useApiQuery(
    'listSightings',
    {
      query: {
        locomotiveNumber: unit?.number,
        locomotiveRailroadId: railroadId,
        limit: MAX_SIGHTING_COUNT,
      },
    },
    { enabled: unit !== undefined, meta }
  );
  const rosterQuery = useApiQuery(
    'searchLocomotives',
    {
      query: {
        q: unit?.number,
        railroadId: railroadId ? [railroadId] : [],
        limit: MAX_ROSTER_COUNT,
      },
    },
    { enabled: unit !== undefined, meta }
  );
  const sightings = (unit && sightingQuery.data?.items) ?? [];
  const queries = [townQuery, sightingQuery, rosterQuery];
  const failedQueries = queries.filter((query) => query.isError);

  return {
    text,
    isCurrent:
      text === typedText.trim() &&
      !queries.some((query) => query.isEnabled && query.isPending),
    towns: townQuery.data?.items ?? [],
    parseError: parsed?.isErr() ? parsed.error : undefined,
    unit,
    sightings: sightings.filter(({ id }) => !deletedIds.has(id)),
    rosterEntries: (unit && rosterQuery.data?.items) ?? [],
    error: failedQueries[0]?.error ?? null,
    retryFailedQueries() {
      for (const query of failedQueries) void query.refetch();
    },
  };
}
