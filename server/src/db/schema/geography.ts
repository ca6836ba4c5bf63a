import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import { railroads } from './railroads.ts';

export const towns = pgTable(
  'towns',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    state: text().notNull(),
    /** The result of `normalizeTownName`. */
    searchName: text().notNull(),
    population: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index('towns_position_index').using(
      'gist',
      sql`point(${table.lng}, ${table.lat})`
    ),
    index('towns_search_name_index').using(
      'gin',
      sql`${table.searchName} gin_trgm_ops`
    ),
  ]
);

type BoxOperands = Record<
  'west' | 'south' | 'east' | 'north',
  SQLWrapper | number
>;

/** The expression that the GiST indexes of the track tables hold. */
export function toBox({ west, south, east, north }: BoxOperands): SQL {
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}

const geometryColumns = {
  /** In Google's encoded polyline format. */
  polyline: text().notNull(),
  west: doublePrecision().notNull(),
  south: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
};

/** The lines of the imported file, unsimplified. */
export const trackSegments = pgTable(
  'track_segments',
  {
    id: integer().primaryKey(),
    /** The owner's reporting mark, also when `railroads` lacks the owner. */
    ownerMark: text().notNull(),
    railroadId: integer().references(() => railroads.id),
    subdivision: text(),
    isMain: boolean().notNull(),
    lengthMi: doublePrecision().notNull(),
    /** The first and the last position, as text: equal keys are connected. */
    startKey: text().notNull(),
    endKey: text().notNull(),
    ...geometryColumns,
  },
  (table) => [
    index('track_segments_box_index').using('gist', toBox(table)),
    index().on(table.ownerMark, table.isMain, table.id),
  ]
);

export type TrackSegmentRow = typeof trackSegments.$inferSelect;

/** `major` is the main track of Class I and passenger railroads. */
export const trackKindEnum = pgEnum('track_kind', [
  'major',
  'minor',
  'industrial',
]);

/** What the map draws: segments chained by owner, once per detail level. */
export const trackLines = pgTable(
  'track_lines',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** The `minZoom` of the row's detail level. */
    minZoom: smallint().notNull(),
    railroadId: integer().references(() => railroads.id),
    kind: trackKindEnum().notNull(),
    /** A viewport with too many lines keeps those with the highest priority. */
    priority: doublePrecision().notNull(),
    ...geometryColumns,
  },
  (table) => [
    index('track_lines_box_index').using('gist', toBox(table)),
    index().on(table.minZoom, table.priority),
  ]
);

export type NewTrackLine = typeof trackLines.$inferInsert;
