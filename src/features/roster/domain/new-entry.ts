import type {
  SuggestionTarget,
  TargetType,
} from '@/features/proposals/domain/entry';
import { parseLocomotives } from '@/features/railroads/domain/parse-locomotives';
import {
  findRailroad,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** A model starts with a letter ("ES44"), and a road number with a digit. */
const ROAD_NUMBER_PATTERN = /^\d/;
/** A digit or a type prefix ("Z-WSPLAC") distinguishes a code from a city. */
const SYMBOL_CODE_PATTERN = /\d|^[A-Z][\s-]/;

/** Prefills a new entry with the railroad and the key that a search names. */
export function createNewEntryTarget(
  targetType: TargetType,
  searchText: string,
  railroads: readonly Railroad[]
): SuggestionTarget {
  const words = searchText.toUpperCase().split(/\s+/);
  const railroadId = findRailroad(railroads, words[0] ?? '')?.id;

  if (targetType === 'symbol') {
    const code = words.slice(railroadId ? 1 : 0).join(' ');
    const entryKey = SYMBOL_CODE_PATTERN.test(code) ? code : undefined;
    return { targetType, railroadId, entryKey };
  }

  // A hyphenated model, such as "4-8-8-4", parses as several units.
  const units = parseLocomotives(searchText, railroads).unwrapOr([]);
  const unit = units.length === 1 ? units[0] : undefined;
  return {
    targetType,
    railroadId: unit?.railroadId ?? railroadId,
    entryKey:
      unit && ROAD_NUMBER_PATTERN.test(unit.number) ? unit.number : undefined,
  };
}
