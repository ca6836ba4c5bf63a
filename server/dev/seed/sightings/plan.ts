import type { TrainSymbolRow } from '../../../src/db/schema/roster.ts';
import type { SightingRow } from '../../../src/db/schema/sightings.ts';
import type { Position } from '../../../src/modules/geography/distance.ts';
import type { Unit } from '../../../src/modules/roster/unit.ts';

export interface ConsistUnit extends Unit {
  readonly isDpu?: boolean;
}

export interface TrainIdentity {
  readonly symbol: string | null;
  readonly trainSymbolId: number | null;
  readonly trainType: TrainSymbolRow['trainType'];
  readonly direction: SightingRow['direction'];
}

/** A demo sighting before it is stored. */
export interface SightingPlan extends TrainIdentity, Position {
  readonly userId: string;
  readonly railroadId: number;
  readonly units: readonly ConsistUnit[];
  readonly railcamName: string | null;
  readonly ageMinutes: number;
  readonly note: string | null;
  readonly visibility: SightingRow['visibility'];
  readonly photoCount: number;
  /** The leader's paint in photos, if it is not its railroad's colour. */
  readonly leaderColor?: string;
}
