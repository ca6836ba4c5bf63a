import type { Database } from '../../db/client.ts';
import { deviceTokens } from '../../db/schema/alerts.ts';
import type { Realtime, ServerEvent } from '../../realtime/realtime.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import {
  type PushGateway,
  type PushPayload,
  pushPayloadSchema,
} from './push-gateway.ts';

export const alertNewEvent: ServerEvent<PushPayload> = {
  name: 'alert:new',
  schema: pushPayloadSchema,
};

/**
 * Delivers to the user's open apps. It stores device tokens for an APNs or FCM
 * transport, which reaching a closed app requires.
 */
export function createSocketPushGateway(
  database: Database,
  realtime: Realtime
): PushGateway {
  return {
    async register(token, platform, session) {
      const registration = {
        platform,
        userId: session.id,
        sessionTokenHash: session.tokenHash,
      };
      await database
        .insert(deviceTokens)
        .values({ token, ...registration })
        .onConflictDoUpdate({ target: deviceTokens.token, set: registration });
    },
    async send(userId, payload) {
      realtime.emit(alertNewEvent, payload, { rooms: [getUserRoom(userId)] });
    },
  };
}
