import { differenceInMinutes, format } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { strings } from '../i18n/strings';

const MAX_RELATIVE_DAYS = 30;

export function formatDate(time: Date | string): string {
  return format(time, 'MMM d, yyyy');
}

export function formatTime(time: Date | string): string {
  return format(time, 'h:mm a');
}

export function formatDateTime(time: Date | string): string {
  return format(time, 'MMM d, h:mm a');
}

function formatElapsedTime(minutes: number): string {
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} h`;
  return `${Math.floor(minutes / minutesInDay)} d`;
}

/** "Now", "4 min", "3 h", "2 d", then the date. */
export function formatAge(time: Date | string, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return strings.now;
  if (minutes >= MAX_RELATIVE_DAYS * minutesInDay) return formatDate(time);
  return formatElapsedTime(minutes);
}

/** "Just now", "4 min ago", "400 d ago". */
export function formatTimeAgo(time: Date | string, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  return minutes < 1
    ? strings.justNow
    : strings.ago(formatElapsedTime(minutes));
}
