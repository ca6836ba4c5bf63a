import { z } from 'zod';

import type { ServerEvent } from '../../realtime/realtime.ts';

/** The recipient may now see more or less of the user `userId`'s content. */
export const visibilityChangedEvent: ServerEvent<{ userId: string }> = {
  name: 'visibility:changed',
  schema: z.object({ userId: z.uuid() }),
};
