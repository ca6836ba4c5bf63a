import type { Route } from '../http/define-route.ts';
import type { ErrorCatalog } from '../http/errors.ts';
import type { Job } from '../jobs/define-job.ts';
import type { ServerEvent } from '../realtime/realtime.ts';

/** What one feature contributes to the server and to the OpenAPI file. */
export interface Module {
  readonly name: string;
  /** Matched in order: a literal path precedes a parameterized one. */
  readonly routes: readonly Route[];
  readonly jobs?: readonly Job[];
  readonly events?: readonly ServerEvent[];
  readonly errors?: ErrorCatalog<never>;
  /** Input limits and thresholds that the app's forms and screens share. */
  readonly limits?: object;
}
