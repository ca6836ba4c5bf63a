/** Every socket, guests included. It carries public sightings only. */
export const SIGHTINGS_ROOM = 'sightings';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}
