import { z } from 'zod';

import type { Realtime, ServerEvent } from '../../realtime/realtime.ts';
import { getUserRoom } from '../../realtime/rooms.ts';

/** The recipient may now see more or less of the user `userId`'s content. */
export const visibilityChangedEvent: ServerEvent<{ userId: string }> = {
  name: 'visibility:changed',
  schema: z.object({ userId: z.uuid() }),
};

export function emitVisibilityChange(
  realtime: Realtime,
  recipientId: string,
  userId: string
): void {
  realtime.emit(
    visibilityChangedEvent,
    { userId },
    { rooms: [getUserRoom(recipientId)] }
  );
}
