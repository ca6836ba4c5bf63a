import { z } from 'zod';

import type { BadgeCode } from '../../db/schema/badges.ts';
import type { Realtime, ServerEvent } from '../../realtime/realtime.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { badgeCodeSchema } from './schemas.ts';

export interface BadgeAward {
  readonly userId: string;
  readonly code: BadgeCode;
}

/** For a badge that another user's request awards, such as an approval. */
export const badgeEarnedEvent: ServerEvent<{ code: BadgeCode }> = {
  name: 'badge:earned',
  schema: z.object({ code: badgeCodeSchema }),
};

export function emitBadgeAwards(
  realtime: Realtime,
  awards: readonly BadgeAward[]
): void {
  for (const { userId, code } of awards) {
    realtime.emit(badgeEarnedEvent, { code }, { rooms: [getUserRoom(userId)] });
  }
}
