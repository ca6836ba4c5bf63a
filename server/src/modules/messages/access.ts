import { ACCESS_CHECKS } from '../../http/access.ts';
import type { Viewer } from '../../http/sessions.ts';

/** A viewer's access to the thread of the user `userId`. */
export interface Participant {
  readonly userId: string;
  readonly viewerId: string;
  readonly isTeam: boolean;
}

/**
 * Admits the thread's user, even if suspended, and moderators as the team.
 *
 * @throws HttpError with status 403 for any other viewer.
 */
export function requireParticipant(
  viewer: Viewer,
  userId: string
): Participant {
  const isTeam = viewer.id !== userId;
  if (isTeam) ACCESS_CHECKS.moderator(viewer);
  return { userId, viewerId: viewer.id, isTeam };
}
