import type {
  PushGateway,
  PushPayload,
} from '../src/gateways/push/push-gateway.ts';

interface SentPush {
  readonly userId: string;
  readonly payload: PushPayload;
  /** The tokens that were registered for the user at the time. */
  readonly deviceTokens: readonly string[];
}

export interface RecordingPushGateway extends PushGateway {
  readonly sentPushes: SentPush[];
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const sentPushes: SentPush[] = [];
  const userIdsByToken = new Map<string, string>();
  return {
    sentPushes,
    async register(token, _platform, session) {
      userIdsByToken.set(token, session.id);
    },
    async send(userId, payload) {
      const deviceTokens = [...userIdsByToken.keys()].filter(
        (token) => userIdsByToken.get(token) === userId
      );
      sentPushes.push({ userId, payload, deviceTokens });
    },
  };
}
