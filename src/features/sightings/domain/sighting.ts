import type { Schemas } from '@/core/api/types';

export type Sighting = Schemas['Sighting'];

/** The current version of a sighting, or only the id and status of a removed one. */
export type SightingChange = Schemas['SightingChange'];

export type Direction = Schemas['Direction'];

export function isPublished(
  change: SightingChange
): change is Sighting & { status: 'published' } {
  return change.status === 'published';
}
