import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import {
  createNumberParameterSchema,
  timestampInputSchema,
} from './schemas.ts';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

/** A row's position in a list that is sorted by a timestamp, then a UUID. */
export interface Cursor {
  readonly time: Date;
  readonly id: string;
}

export interface Page<Item> {
  readonly items: Item[];
  readonly nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .transform((text) => {
    const [time, id] = text.split('_');
    return { time, id };
  })
  .pipe(z.object({ time: timestampInputSchema, id: z.uuid() }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: createNumberParameterSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(
    DEFAULT_PAGE_SIZE
  ),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

interface CursorColumns {
  readonly time: SQLWrapper;
  readonly id: SQLWrapper;
}

/** The condition for rows that follow `cursor` in the given sort order. */
export function isAfterCursor(
  cursor: Cursor | undefined,
  columns: CursorColumns,
  order: 'asc' | 'desc' = 'desc'
): SQL | undefined {
  if (!cursor) return undefined;
  const operator = sql.raw(order === 'desc' ? '<' : '>');
  return sql`(${columns.time}, ${columns.id}) ${operator} (${cursor.time.toISOString()}, ${cursor.id})`;
}

/** @param rows - The result of a query limited to `limit + 1` rows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  const { time, id } = getCursor(lastItem);
  return { items, nextCursor: `${time.toISOString()}_${id}` };
}

/** The cursor of a list that is sorted by `createdAt`. */
export function getCreationCursor(row: {
  readonly createdAt: Date;
  readonly id: string;
}): Cursor {
  return { time: row.createdAt, id: row.id };
}
