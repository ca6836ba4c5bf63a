import { isEqual, pick } from 'es-toolkit';

import { isSameLocomotive } from '@/features/railroads/domain/locomotive-identity';
import type { Railroad } from '@/features/railroads/domain/railroad';
import type { Sighting } from '@/features/sightings/domain/sighting';

import { getRailcamName, resolveLocomotives, type ValidDraft } from './draft';

function createLocomotives(
  sighting: Sighting,
  draft: ValidDraft,
  railroads: readonly Railroad[]
): Sighting['locomotives'] {
  return resolveLocomotives(draft).map(({ railroadId, number, isDpu }) => {
    const publishedUnit = sighting.locomotives.find((other) =>
      isSameLocomotive(other, { railroadId, number })
    );
    if (publishedUnit) return { ...publishedUnit, isDpu };
    const railroad = railroads.find(({ id }) => id === railroadId);
    return {
      railroadId,
      reportingMark: railroad?.reportingMark ?? '',
      number,
      isDpu,
      model: null,
      scheme: null,
      isHeritage: false,
    };
  });
}

/**
 * Returns `sighting` with the values of `draft`, except its photos. Of the
 * fields that the server derives, `trainSymbolId`, `locality` and
 * `subdivision` are null when `draft` changes their input.
 */
export function applyDraft(
  sighting: Sighting,
  draft: ValidDraft,
  railroads: readonly Railroad[]
): Sighting {
  const symbol = draft.symbol.trim() || null;
  const hasSameSymbol =
    symbol === sighting.symbol && draft.railroadId === sighting.railroadId;
  const hasSamePosition = isEqual(
    draft.position,
    pick(sighting, ['lat', 'lng'])
  );
  return {
    ...sighting,
    ...pick(draft, [
      'railroadId',
      'direction',
      'source',
      'observedAt',
      'visibility',
    ]),
    ...draft.position,
    locoNumbers: draft.locomotives.map(({ number }) => number),
    locomotives: createLocomotives(sighting, draft, railroads),
    symbol,
    trainSymbolId: hasSameSymbol ? sighting.trainSymbolId : null,
    railcamName: getRailcamName(draft),
    locality: hasSamePosition ? sighting.locality : null,
    subdivision: hasSamePosition ? sighting.subdivision : null,
    note: draft.note.trim() || null,
  };
}
