import { isEqual } from 'es-toolkit';
import type { Result } from 'neverthrow';

import {
  type LocomotiveParseError,
  parseLocomotives,
  removeDuplicateLocomotives,
  type TypedLocomotive,
} from '@/features/railroads/domain/parse-locomotives';
import type { Railroad } from '@/features/railroads/domain/railroad';

import type { Draft } from './draft';

type Consist = readonly TypedLocomotive[];

/** The leader cannot be a DPU. */
function clearLeaderDpu(consist: Consist): TypedLocomotive[] {
  return consist.map((unit, index) =>
    index === 0 ? { ...unit, isDpu: false } : unit
  );
}

/** The draft's chips, and the units in its typed text. */
export function readConsist(
  draft: Pick<Draft, 'locomotives' | 'locomotiveText' | 'railroadId'>,
  railroads: readonly Railroad[]
): Result<TypedLocomotive[], LocomotiveParseError> {
  return parseLocomotives(
    draft.locomotiveText,
    railroads,
    draft.locomotives
  ).map((units) =>
    clearLeaderDpu(removeDuplicateLocomotives(units, draft.railroadId))
  );
}

export function removeUnit(
  consist: Consist,
  unit: TypedLocomotive
): TypedLocomotive[] {
  return clearLeaderDpu(consist.filter((other) => !isEqual(other, unit)));
}

export function makeLeader(
  consist: Consist,
  unit: TypedLocomotive
): TypedLocomotive[] {
  return clearLeaderDpu([
    unit,
    ...consist.filter((other) => !isEqual(other, unit)),
  ]);
}

export function toggleDpu(
  consist: Consist,
  unit: TypedLocomotive
): TypedLocomotive[] {
  return consist.map((other) =>
    isEqual(other, unit) ? { ...unit, isDpu: !unit.isDpu } : other
  );
}
