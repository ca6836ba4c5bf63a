import { isLikelyModel } from '@/features/railroads/domain/locomotive-model';
import { parseLocomotives } from '@/features/railroads/domain/parse-locomotives';
import {
  formatLocomotive,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** Reduces a consist to its leader, and drops a role such as "DPU". */
export function getLocomotiveQuery(
  searchText: string,
  railroads: readonly Railroad[]
): string {
  const units = parseLocomotives(searchText, railroads).unwrapOr([]);
  const [leader] = units;
  // A model, such as "ES44AC", "4-8-8-4" or "MP36PH-3C", also parses as units.
  const hasModel =
    units.some(({ number }) => isLikelyModel(number)) ||
    /\d[a-z]*-\d/i.test(searchText);
  if (!leader || hasModel) return searchText;

  // The server reads "MP15" both as a model and as MP's unit 15.
  const isUnitWithoutRole =
    units.length === 1 && searchText.toUpperCase().endsWith(leader.number);
  if (isUnitWithoutRole) return searchText;

  const owner = railroads.find(({ id }) => id === leader.railroadId);
  return formatLocomotive(owner, leader.number);
}
