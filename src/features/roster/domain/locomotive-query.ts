import { parseLocomotives } from '@/features/railroads/domain/parse-locomotives';
import {
  formatLocomotive,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** A consist matches no single entry, so the query for one is its leader. */
export function getLocomotiveQuery(
  searchText: string,
  railroads: readonly Railroad[]
): string {
  const units = parseLocomotives(searchText, railroads).unwrapOr([]);
  const [leader] = units;
  // A model, such as "ES44AC" or "4-8-8-4", also parses as units.
  const hasModel =
    units.some(({ number }) => /^\D/.test(number)) || /\d-\d/.test(searchText);
  if (!leader || units.length === 1 || hasModel) return searchText;

  const owner = railroads.find(({ id }) => id === leader.railroadId);
  return formatLocomotive(owner, leader.number);
}
