import { orderBy } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';
import {
  isPublished,
  type Sighting,
  type SightingChange,
} from '@/features/sightings/domain/sighting';

type PinFields = Pick<
  Sighting,
  'id' | 'railroadId' | 'lat' | 'lng' | 'direction' | 'source'
>;

export interface Pin extends Readonly<PinFields> {
  readonly observedAtMs: number;
}

export function toPin(sighting: PinFields & Pick<Sighting, 'observedAt'>): Pin {
  const { id, railroadId, lat, lng, direction, source, observedAt } = sighting;
  const observedAtMs = Date.parse(observedAt);
  return { id, railroadId, lat, lng, direction, source, observedAtMs };
}

/** The server's arrays have equal lengths, so no default is ever used. */
export function parsePinColumns(columns: Schemas['PinColumns']): Pin[] {
  return columns.id.map((id, index) => ({
    id,
    railroadId: columns.railroadId[index] ?? 0,
    lat: columns.lat[index] ?? 0,
    lng: columns.lng[index] ?? 0,
    direction: columns.direction[index] ?? 'unknown',
    source: columns.source[index] ?? 'trackside',
    observedAtMs: columns.observedAtMs[index] ?? 0,
  }));
}

/** Adds, replaces and removes pins by id. The result is sorted newest first. */
export function mergePinChanges(
  pins: readonly Pin[],
  changes: readonly SightingChange[]
): Pin[] {
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  for (const change of changes) {
    if (isPublished(change)) pinsById.set(change.id, toPin(change));
    else pinsById.delete(change.id);
  }
  return orderBy([...pinsById.values()], ['observedAtMs', 'id'], ['desc']);
}
