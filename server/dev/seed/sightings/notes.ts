import type { SeedContext } from '../context.ts';
import type { SightingPlan } from './plan.ts';

const NOTE_PROBABILITY = 0.6;

const TRACKSIDE_NOTES = [
  'Friendly crew, got a wave and a couple of toots.',
  'Fresh paint on the leader. Looks just out of the shop.',
  'Making track speed on a clear signal.',
  'Heard it call the signal and just made it to the crossing.',
  'Great sounding K5LA on this one.',
  'Caught a meet. The other one got away before I could read it.',
  'Waited two hours for this, then three came in ten minutes.',
];

const FREIGHT_NOTES = [
  'Detector had it at 612 axles, no defects.',
  'Held here about 20 minutes for cross traffic.',
  'Notch 8 and down to a crawl.',
  'Over two miles long. The gates were down for a while.',
  'Stopped for a crew change, should be moving soon.',
  'One ditch light out on the leader.',
];

const RAILCAM_NOTES = [
  'Numbers read off the replay.',
  'Chat called it ten minutes out.',
  'Horn salute for the camera.',
  'Snuck by on the far track.',
];

export function pickNote(
  { random, getRailroad }: SeedContext,
  plan: Omit<SightingPlan, 'note'>
): string | null {
  if (!random.getBoolean(NOTE_PROBABILITY)) return null;
  if (plan.railcamName) return random.pickItem(RAILCAM_NOTES);
  if (plan.trainType === 'passenger') return random.pickItem(TRACKSIDE_NOTES);
  const leaderOwner = getRailroad(plan.units[0]?.railroadId ?? plan.railroadId);
  if (![leaderOwner.id, leaderOwner.parentId].includes(plan.railroadId)) {
    return random.pickItem([
      'Foreign power on the point.',
      'Run-through power leading, a long way from home.',
    ]);
  }
  const dpuNotes = plan.units.some((unit) => unit.isDpu)
    ? ['DPU about two thirds back.', 'Rear DPU shoving hard.']
    : [];
  return random.pickItem([...TRACKSIDE_NOTES, ...FREIGHT_NOTES, ...dpuNotes]);
}
