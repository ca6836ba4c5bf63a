import { useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';

import type { GridViewport } from '../domain/grid-viewport';

export type TrackLine = Schemas['TrackLine'];

const STALE_TIME_MS = 24 * 60 * 60 * 1000;
/** Short, so that panning does not fill the stored cache with track. */
const GARBAGE_COLLECTION_TIME_MS = 30 * 60 * 1000;

const EMPTY_REQUEST = { zoom: 0, west: 0, south: 0, east: 0, north: 0 };

/** Keeps the last loaded lines while a request is pending, paused or failed. */
export function useTrackLines(
  request: GridViewport | undefined
): readonly TrackLine[] {
  const { data } = useApiQuery(
    'listTracks',
    { query: request ?? EMPTY_REQUEST },
    {
      enabled: request !== undefined,
      staleTime: STALE_TIME_MS,
      gcTime: GARBAGE_COLLECTION_TIME_MS,
    }
  );
  const [lines, setLines] = useState<readonly TrackLine[]>([]);
  if (data && data.lines !== lines) setLines(data.lines);
  return lines;
}
