import { differenceWith, isEqual } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';
import type { Position } from '@/core/geography/position';
import type { TypedLocomotive } from '@/features/railroads/domain/parse-locomotives';
import type { Sighting } from '@/features/sightings/domain/sighting';

/** With approximate location permission, a fix can be miles from the train. */
export const MAX_GPS_ERROR_M = 500;

/** On the phone (`fileName`), on the server (`storageKey`), or both. */
export interface DraftPhoto {
  readonly fileName: string | null;
  readonly storageKey: string | null;
}

/** The log form's values. They are stored, so a change needs a migration. */
export interface Draft {
  /** Becomes the sighting's id. */
  readonly id: string;
  readonly source: Sighting['source'];
  readonly railcamName: string;
  readonly railroadId: number | null;
  readonly locomotives: TypedLocomotive[];
  /** What is typed in the locomotive field and is not yet a chip. */
  readonly locomotiveText: string;
  readonly direction: Sighting['direction'];
  readonly symbol: string;
  readonly observedAt: string;
  readonly position: Position | null;
  readonly photos: DraftPhoto[];
  readonly note: string;
  readonly visibility: Sighting['visibility'];
}

export interface ValidDraft extends Draft {
  readonly railroadId: number;
  readonly position: Position;
}

export type DraftDefaults = Pick<
  Draft,
  'source' | 'railcamName' | 'railroadId' | 'position' | 'visibility'
>;

export const INITIAL_DEFAULTS: DraftDefaults = {
  source: 'trackside',
  railcamName: '',
  railroadId: null,
  position: null,
  visibility: 'public',
};

/** The next draft's defaults. `position` is kept only when `source` is `railcam`. */
export function getNextDefaults(draft: ValidDraft): DraftDefaults {
  const { source, railcamName, railroadId, position, visibility } = draft;
  return {
    source,
    railcamName,
    railroadId,
    visibility,
    position: source === 'railcam' ? position : null,
  };
}

/** @param leader - Its owner replaces the default railroad. */
export function createDraft(
  id: string,
  defaults: DraftDefaults,
  now: Date,
  leader?: TypedLocomotive
): Draft {
  return {
    ...defaults,
    id,
    railroadId: leader?.railroadId ?? defaults.railroadId,
    locomotives: leader ? [leader] : [],
    locomotiveText: '',
    direction: 'unknown',
    symbol: '',
    observedAt: now.toISOString(),
    photos: [],
    note: '',
  };
}

/**
 * True when `draft` has typed text, a photo, or a unit besides
 * `prefilledUnits`. Only such a draft is stored.
 */
export function hasContent(
  draft: Draft,
  prefilledUnits: readonly TypedLocomotive[] = []
): boolean {
  const { locomotiveText, symbol, photos, note } = draft;
  const locomotives = differenceWith(
    draft.locomotives,
    prefilledUnits,
    isEqual
  );
  return [locomotives, locomotiveText, symbol, photos, note].some(
    (value) => value.length > 0
  );
}

export function createDraftFromSighting(sighting: Sighting): Draft {
  return {
    id: sighting.id,
    source: sighting.source,
    railcamName: sighting.railcamName ?? '',
    railroadId: sighting.railroadId,
    locomotives: sighting.locomotives.map(({ railroadId, number, isDpu }) => ({
      railroadId: railroadId === sighting.railroadId ? null : railroadId,
      number,
      isDpu,
    })),
    locomotiveText: '',
    direction: sighting.direction,
    symbol: sighting.symbol ?? '',
    observedAt: sighting.observedAt,
    position: { lat: sighting.lat, lng: sighting.lng },
    photos: sighting.photos.map(({ storageKey }) => ({
      fileName: null,
      storageKey,
    })),
    note: sighting.note ?? '',
    visibility: sighting.visibility,
  };
}

/** The draft's units. One that names no owner takes `draft.railroadId`. */
export function resolveLocomotives(
  draft: ValidDraft
): (TypedLocomotive & { readonly railroadId: number })[] {
  return draft.locomotives.map((locomotive) => ({
    ...locomotive,
    railroadId: locomotive.railroadId ?? draft.railroadId,
  }));
}

export function getRailcamName({ source, railcamName }: Draft): string | null {
  return source === 'railcam' ? railcamName : null;
}

export function toRequestFields(
  draft: ValidDraft,
  photoKeys: string[]
): Omit<Schemas['NewSighting'], 'id'> {
  const {
    railroadId,
    symbol,
    direction,
    source,
    observedAt,
    note,
    visibility,
  } = draft;
  return {
    railroadId,
    locomotives: resolveLocomotives(draft),
    symbol,
    direction,
    source,
    railcamName: getRailcamName(draft),
    ...draft.position,
    observedAt,
    note,
    visibility,
    photoKeys,
  };
}
