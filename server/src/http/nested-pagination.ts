import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import {
  createPage,
  type Cursor,
  type Page,
  pageQuerySchema,
} from './pagination.ts';
import { timestampInputSchema } from './schemas.ts';

const MAX_POSITION = 32_767;

/**
 * A cursor for the child rows of a list, such as the photos of sightings:
 * `time` and `id` name the parent, and `position` the child within it.
 */
export interface NestedCursor extends Cursor {
  readonly position: number;
}

type NestedCursorColumns = Readonly<Record<keyof NestedCursor, SQLWrapper>>;

const nestedCursorSchema = z
  .string()
  .transform((text) => {
    const [time, id, position] = text.split('_');
    return { time, id, position: Number(position) };
  })
  .pipe(
    z.object({
      time: timestampInputSchema,
      id: z.uuid(),
      position: z.int().min(0).max(MAX_POSITION),
    })
  );

export const nestedPageQuerySchema = pageQuerySchema.extend({
  cursor: nestedCursorSchema.optional(),
});

/** The newest parent first, and its children in ascending position. */
export function getNestedOrder(columns: NestedCursorColumns): SQL[] {
  return [desc(columns.time), desc(columns.id), asc(columns.position)];
}

/** The condition for rows that follow `cursor` in {@link getNestedOrder}. */
export function isAfterNestedCursor(
  cursor: NestedCursor | undefined,
  { time, id, position }: NestedCursorColumns
): SQL | undefined {
  if (!cursor) return undefined;
  return sql`((${time}, ${id}) <= (${cursor.time.toISOString()}, ${cursor.id})
    and (${id} <> ${cursor.id} or ${position} > ${cursor.position}))`;
}

/** @param rows - The result of a query limited to `limit + 1` rows. */
export function createNestedPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => NestedCursor
): Page<Row> {
  return createPage(rows, limit, (row) => {
    const { time, id, position } = getCursor(row);
    return { time, id: `${id}_${position}` };
  });
}
