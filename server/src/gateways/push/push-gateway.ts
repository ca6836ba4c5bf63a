import { z } from 'zod';

import type { devicePlatformEnum } from '../../db/schema/alerts.ts';
import type { Viewer } from '../../http/sessions.ts';

export const pushPayloadSchema = z
  .object({
    /** The alert's id. A phone shows one notification for each id. */
    id: z.uuid(),
    title: z.string(),
    body: z.string(),
    /** The app route that a tap opens. */
    path: z.string(),
  })
  .meta({ id: 'PushPayload' });

export type PushPayload = z.infer<typeof pushPayloadSchema>;

type DevicePlatform = (typeof devicePlatformEnum.enumValues)[number];

export interface PushGateway {
  /** Assigns `token` to `session`, and takes it from any earlier user. */
  readonly register: (
    token: string,
    platform: DevicePlatform,
    session: Pick<Viewer, 'id' | 'tokenHash'>
  ) => Promise<void>;
  /** A rejected send is retried with the same `payload.id`. */
  readonly send: (userId: string, payload: PushPayload) => Promise<void>;
}
