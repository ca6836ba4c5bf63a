import { chunk, delay } from 'es-toolkit';

import type { ApiClient } from '@/core/api/api-client';
import { ApiError } from '@/core/api/api-error';
import type { Sighting } from '@/features/sightings/domain/sighting';

/** Long enough for a list to mount a screenful of rows. */
const BATCH_DELAY_MS = 30;
const MAX_BATCH_SIZE = 50;

export type SightingLoader = (id: string) => Promise<Sighting>;

/** Returns a function whose concurrent calls share one request per `MAX_BATCH_SIZE` ids. */
export function createSightingLoader(api: ApiClient): SightingLoader {
  let openBatch: { ids: string[]; result: Promise<Sighting[]> } | undefined;

  async function fetchBatch(batchIds: string[]): Promise<Sighting[]> {
    await delay(BATCH_DELAY_MS);
    openBatch = undefined;
    const pages = await Promise.all(
      chunk(batchIds, MAX_BATCH_SIZE).map((ids) =>
        api.call('listSightings', { query: { ids, limit: ids.length } })
      )
    );
    return pages.flatMap((page) => page.items);
  }

  return async (id) => {
    if (!openBatch) {
      const ids: string[] = [];
      openBatch = { ids, result: fetchBatch(ids) };
    }
    openBatch.ids.push(id);
    const sighting = (await openBatch.result).find((item) => item.id === id);
    if (!sighting) throw new ApiError('not_found', 404);
    return sighting;
  };
}
