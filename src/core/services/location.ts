import type { Result } from 'neverthrow';

import type { Position } from '../geography/position';
import type { DeviceError, PermissionStatus } from './permission';

/** `approximate_only`: location is granted, with its precise setting off. */
export type LocationError = DeviceError | 'approximate_only';

interface PositionOptions {
  /** Requires precise location. A fix with a larger error radius is `unavailable`. */
  readonly maxErrorM?: number;
  /** Shows no system dialog, for a fix that the user did not ask for. */
  readonly isSilent?: boolean;
}

export interface LocationService {
  /** Never prompts. */
  readonly getPermissionStatus: () => Promise<
    PermissionStatus | 'approximate_only'
  >;
  /** Prompts if needed, then takes a new fix. A timeout is `unavailable`. */
  readonly getCurrentPosition: (
    options?: PositionOptions
  ) => Promise<Result<Position, LocationError>>;
}
