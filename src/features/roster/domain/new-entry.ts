import type {
  SuggestionTarget,
  TargetType,
} from '@/features/proposals/domain/entry';
import { parseLocomotives } from '@/features/railroads/domain/parse-locomotives';
import {
  findRailroad,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** Prefills a new entry with what a search for it names. */
export function createNewEntryTarget(
  targetType: TargetType,
  searchText: string,
  railroads: readonly Railroad[]
): SuggestionTarget {
  if (targetType === 'locomotive') {
    const [unit] = parseLocomotives(searchText, railroads).unwrapOr([]);
    const railroadId = unit?.railroadId ?? undefined;
    return { targetType, railroadId, entryKey: unit?.number };
  }
  const [firstWord = '', ...otherWords] = searchText.split(/\s+/);
  const railroad = findRailroad(railroads, firstWord);
  const code = railroad ? otherWords.join('') : searchText;
  return { targetType, railroadId: railroad?.id, entryKey: code.toUpperCase() };
}
