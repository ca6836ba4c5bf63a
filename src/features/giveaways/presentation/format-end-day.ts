import { differenceInCalendarDays, format } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { strings } from '../strings';

/** "today", "tomorrow", "Sunday", then "Jan 26". */
export function formatEndDay(endsAt: string, now: Date): string {
  const dayCount = differenceInCalendarDays(endsAt, now);
  if (dayCount === 0) return strings.today;
  if (dayCount === 1) return strings.tomorrow;
  return format(endsAt, dayCount < daysInWeek ? 'EEEE' : 'MMM d');
}
