import { differenceInHours } from 'date-fns';

export type AgeBand = 'fresh' | 'recent' | 'old';

export const AGE_LIMIT_HOURS = { fresh: 1, recent: 6 } as const;

export function getAgeBand(
  observedAt: Date | string | number,
  now: Date
): AgeBand {
  const ageHours = differenceInHours(now, observedAt);
  if (ageHours < AGE_LIMIT_HOURS.fresh) return 'fresh';
  return ageHours < AGE_LIMIT_HOURS.recent ? 'recent' : 'old';
}
