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

/** The server's order: by observed time, then by id. */
function isNewer(first: Pin, second: Pin): boolean {
  return first.observedAtMs === second.observedAtMs
    ? first.id > second.id
    : first.observedAtMs > second.observedAtMs;
}

/** Adds, replaces and removes pins by id, and keeps `pins` sorted newest first. */
export function mergePinChanges(
  pins: readonly Pin[],
  changes: readonly SightingChange[]
): Pin[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const mergedPins = pins.filter(({ id }) => !changesById.has(id));
  for (const pin of [...changesById.values()].filter(isPublished).map(toPin)) {
    const index = mergedPins.findIndex((other) => isNewer(pin, other));
    mergedPins.splice(index === -1 ? mergedPins.length : index, 0, pin);
  }
  return mergedPins;
}
