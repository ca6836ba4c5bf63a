import { LIMITS } from '@/core/api/generated/limits';
import type {
  SuggestionTarget,
  TargetType,
} from '@/features/proposals/domain/entry';
import { isLikelyModel } from '@/features/railroads/domain/locomotive-model';
import { parseLocomotives } from '@/features/railroads/domain/parse-locomotives';
import {
  findRailroad,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** A digit or a type prefix ("Z-WSPLAC") distinguishes a code from a city. */
const SYMBOL_CODE_PATTERN = /\d|^[A-Z][\s-]/;

interface Search {
  readonly searchText: string;
  readonly hasResults: boolean;
}

/** A single word can be a code ("ZLACKCK") or a city, which usually has results. */
function isSymbolCode(text: string, hasResults: boolean): boolean {
  if (SYMBOL_CODE_PATTERN.test(text)) return true;
  return (
    !hasResults &&
    /^\S+$/.test(text) &&
    text.length <= LIMITS.roster.maxCodeLength
  );
}

/** Prefills a new entry with the railroad and the key that a search names. */
export function createNewEntryTarget(
  targetType: TargetType,
  { searchText, hasResults }: Search,
  railroads: readonly Railroad[]
): SuggestionTarget {
  const words = searchText.toUpperCase().split(/\s+/);
  const railroadId = findRailroad(railroads, words[0] ?? '')?.id;

  if (targetType === 'symbol') {
    const code = words.slice(railroadId ? 1 : 0).join(' ');
    const entryKey = isSymbolCode(code, hasResults) ? code : undefined;
    return { targetType, railroadId, entryKey };
  }

  // A hyphenated model, such as "4-8-8-4", parses as several units.
  const units = parseLocomotives(searchText, railroads).unwrapOr([]);
  const unit = units.length === 1 ? units[0] : undefined;
  return {
    targetType,
    railroadId: unit?.railroadId ?? railroadId,
    entryKey: unit && !isLikelyModel(unit.number) ? unit.number : undefined,
  };
}
