import type { Schemas } from '@/core/api/types';
import { isSameLocomotive } from '@/features/railroads/domain/locomotive-identity';
import type { Railroad } from '@/features/railroads/domain/railroad';

import { createNewEntryTarget } from './new-entry';

export interface MissingUnit {
  readonly railroad: Railroad;
  readonly number: string;
}

/** The unit that `searchText` names by owner and number, unless `results` has it. */
export function findMissingUnit(
  searchText: string,
  results: readonly Schemas['Locomotive'][],
  railroads: readonly Railroad[]
): MissingUnit | undefined {
  const { railroadId, entryKey: number } = createNewEntryTarget(
    'locomotive',
    { searchText, hasResults: results.length > 0 },
    railroads
  );
  const railroad = railroads.find(({ id }) => id === railroadId);
  if (!railroad || !number) return undefined;

  const hasUnit = results.some((entry) =>
    isSameLocomotive(entry, { railroadId: railroad.id, number })
  );
  // The models "MP15" and "AMTK 2GS12B" also parse as an owner and a number.
  const isModel = results
    .map(({ model }) => model?.toUpperCase())
    .some(
      (model) => model === number || model?.startsWith(searchText.toUpperCase())
    );
  return hasUnit || isModel ? undefined : { railroad, number };
}
