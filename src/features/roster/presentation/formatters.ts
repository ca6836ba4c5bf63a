import { joinDetails } from '@/core/format/text';
import { isSameLocomotive } from '@/features/railroads/domain/locomotive-identity';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import type { Sighting } from '@/features/sightings/domain/sighting';
import { formatDirection } from '@/features/sightings/presentation/formatters';

import { strings } from '../strings';

/** "Leading · 21M · Eastbound". */
export function describeUnitRole(
  { locomotives, symbol, direction }: Sighting,
  unit: { readonly railroadId: number; readonly number: string }
): string {
  const index = locomotives.findIndex((other) => isSameLocomotive(other, unit));
  const { leader, trailing, dpu } = strings.locomotive.roles;
  const otherRole = locomotives[index]?.isDpu ? dpu : trailing;
  const role = index === 0 ? leader : otherRole;
  return joinDetails([role, symbol, formatDirection(direction)]);
}

/** "NS 1069 leading · Eastbound". */
export function describeLeader({
  locomotives: [leader],
  direction,
}: Sighting): string {
  return joinDetails([
    leader && strings.symbol.leader(formatLocomotive(leader, leader.number)),
    formatDirection(direction),
  ]);
}
