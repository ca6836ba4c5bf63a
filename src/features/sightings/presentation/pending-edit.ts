import type { ReactElement, ReactNode } from 'react';

import type { Sighting } from '../domain/sighting';

/** The author's unsent edit, which the logging feature reads from the outbox. */
export interface PendingEdit {
  /** The values to show. Unset for a refused edit, which shows the published ones. */
  readonly sighting?: Sighting;
  /** Replaces `sighting.photos` when set. Each element has a key and fills its parent. */
  readonly photos?: readonly ReactElement[];
  readonly banner: ReactNode;
}
