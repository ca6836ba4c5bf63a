import type { GiveawayRow } from '../../db/schema/giveaways.ts';
import type { Giveaway } from './schemas.ts';

/** Divides the status `open` by time: only the phase `open` takes entries. */
export function getPhase(giveaway: GiveawayRow, now: Date): Giveaway['phase'] {
  if (giveaway.status !== 'open') return giveaway.status;
  if (now < giveaway.startsAt) return 'upcoming';
  return now < giveaway.endsAt ? 'open' : 'ended';
}
