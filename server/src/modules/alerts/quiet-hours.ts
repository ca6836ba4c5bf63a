import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

import { type UserRow, users } from '../../db/schema/users.ts';

export type QuietHours = Pick<UserRow, 'quietStart' | 'quietEnd' | 'timeZone'>;

/** Selects {@link QuietHours}. The query must include `users`. */
export const quietHoursColumns = {
  quietStart: users.quietStart,
  quietEnd: users.quietEnd,
  timeZone: users.timeZone,
};

/** The range includes `quietStart`, excludes `quietEnd`, and can span midnight. */
export function isInQuietHours(
  { quietStart, quietEnd, timeZone }: QuietHours,
  now: Date
): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const localTime = format(now, 'HH:mm', { in: tz(timeZone) });
  return quietStart <= quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
}
