import { and, desc, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from '../../../db/client.ts';
import { toBox, trackLines } from '../../../db/schema/geography.ts';
import { GEOGRAPHY_LIMITS } from '../limits.ts';
import type { trackLineSchema, trackQuerySchema } from '../schemas.ts';
import { getLevelMinZoom } from './detail-levels.ts';

/** Returns the highest-priority lines whose bounding boxes overlap `bounds`. */
export function listTrackLines(
  database: Database,
  { zoom, ...bounds }: z.infer<typeof trackQuerySchema>
): Promise<z.infer<typeof trackLineSchema>[]> {
  const { id, railroadId, kind, polyline } = trackLines;
  return database
    .select({ id, railroadId, kind, polyline })
    .from(trackLines)
    .where(
      and(
        eq(trackLines.minZoom, getLevelMinZoom(zoom)),
        sql`${toBox(trackLines)} && ${toBox(bounds)}`
      )
    )
    .orderBy(desc(trackLines.priority))
    .limit(GEOGRAPHY_LIMITS.maxTrackLineCount);
}
