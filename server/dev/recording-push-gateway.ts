import type {
  PushGateway,
  PushPayload,
} from '../src/gateways/push/push-gateway.ts';

interface SentPush {
  readonly userId: string;
  readonly payload: PushPayload;
}

export interface RecordingPushGateway extends PushGateway {
  readonly sentPushes: SentPush[];
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const sentPushes: SentPush[] = [];
  return {
    sentPushes,
    register: () => Promise.resolve(),
    async send(userId, payload) {
      sentPushes.push({ userId, payload });
    },
  };
}
