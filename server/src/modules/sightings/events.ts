import type { SightingRow } from '../../db/schema/sightings.ts';
import type { ServerEvent } from '../../realtime/realtime.ts';
import {
  type Sighting,
  type SightingChange,
  sightingChangeSchema,
  sightingSchema,
} from './schemas.ts';

export const sightingNewEvent: ServerEvent<Sighting> = {
  name: 'sighting:new',
  schema: sightingSchema,
};

export const sightingUpdateEvent: ServerEvent<SightingChange> = {
  name: 'sighting:update',
  schema: sightingChangeSchema,
};

export function createTombstone({
  id,
  status,
}: Pick<SightingRow, 'id' | 'status'>): SightingChange {
  return { id, status: status === 'deleted' ? 'deleted' : 'hidden' };
}
