import type { Result } from 'neverthrow';

import type { Position } from '../geography/position';
import type { DeviceError, PermissionStatus } from './permission';

export interface LocationService {
  /** Never prompts. */
  readonly getPermissionStatus: () => Promise<PermissionStatus>;
  /**
   * Prompts if needed, then takes a new fix. A timeout is `unavailable`, and so
   * is a fix whose error radius exceeds `maxErrorM`.
   */
  readonly getCurrentPosition: (
    maxErrorM?: number
  ) => Promise<Result<Position, DeviceError>>;
}
