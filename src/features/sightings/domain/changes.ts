import { isPublished, type Sighting, type SightingChange } from './sighting';

/** Keeps the newer version, because responses and events arrive in any order. */
export function mergeChange(
  sighting: Sighting,
  change: SightingChange
): Sighting {
  if (change.id !== sighting.id) return sighting;
  if (!isPublished(change)) return { ...sighting, status: change.status };
  return change.updatedAt >= sighting.updatedAt ? change : sighting;
}

/** Replaces and removes items by id. It adds none. */
export function mergeChanges(
  sightings: readonly Sighting[],
  changes: readonly SightingChange[]
): Sighting[] {
  return sightings
    .map((sighting) => changes.reduce(mergeChange, sighting))
    .filter(isPublished);
}

/**
 * True when `changes` can alter a result that is derived from `sightingIds`,
 * and that any sighting that satisfies `predicate` can join.
 */
export function mayAffectResult(
  changes: readonly SightingChange[],
  predicate: (sighting: Sighting) => boolean,
  sightingIds: readonly string[]
): boolean {
  return changes.some(
    (change) =>
      sightingIds.includes(change.id) ||
      (isPublished(change) && predicate(change))
  );
}

/** True when `change` removes the photo, or the whole of its sighting. */
export function removesPhoto(
  change: SightingChange,
  photo: { readonly sightingId: string; readonly storageKey: string }
): boolean {
  if (change.id !== photo.sightingId) return false;
  return (
    !isPublished(change) ||
    change.photos.every(({ storageKey }) => storageKey !== photo.storageKey)
  );
}
