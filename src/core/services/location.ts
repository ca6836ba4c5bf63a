import type { Result } from 'neverthrow';

import type { Position } from '../geography/position';
import type { DeviceError, PermissionStatus } from './permission';

interface PositionOptions {
  /** A fix with a larger error radius is `unavailable`. */
  readonly maxErrorM?: number;
  /** Shows no system dialog, for a fix that the user did not ask for. */
  readonly isSilent?: boolean;
}

export interface LocationService {
  /** Never prompts. */
  readonly getPermissionStatus: () => Promise<PermissionStatus>;
  /** Prompts if needed, then takes a new fix. A timeout is `unavailable`. */
  readonly getCurrentPosition: (
    options?: PositionOptions
  ) => Promise<Result<Position, DeviceError>>;
}
