import { compact, upperFirst } from 'es-toolkit';

import { joinDetails } from '@/core/format/text';
import { formatTimeAgo } from '@/core/format/time';
import { formatLocomotive } from '@/features/railroads/domain/railroad';

import type { Direction, Sighting, SightingSummary } from '../domain/sighting';
import { strings } from '../strings';

/** "Eastbound". Null for an unknown direction. */
export function formatDirection(direction: Direction): string | null {
  return strings.directions[direction];
}

/**
 * "NS 21M eastbound". Without a symbol it is "NS eastbound", and without
 * `reportingMark` too, "Eastbound train".
 */
export function formatSightingTitle(
  { symbol, direction }: Pick<Sighting, 'symbol' | 'direction'>,
  reportingMark: string | undefined
): string {
  const details = compact([symbol, formatDirection(direction)?.toLowerCase()]);
  if (!reportingMark && !symbol)
    return upperFirst([...details, strings.train].join(' '));
  const words = details.length > 0 ? details : [strings.train];
  const repeatsMark = symbol?.toUpperCase().startsWith(`${reportingMark} `);
  return compact([!repeatsMark && reportingMark, ...words]).join(' ');
}

/** "Railcam · Eastbound · 21M · 3 units". */
export function formatSightingCaption(sighting: SightingSummary): string {
  const unitCount = sighting.locomotives.length;
  const details = joinDetails([
    sighting.source === 'railcam' && strings.sources.railcam,
    formatDirection(sighting.direction),
    sighting.symbol,
    unitCount > 1 && strings.unitCount(unitCount),
  ]);
  return details || strings.sources.trackside;
}

/** "Jan 9, 2027". It uses `Intl`, because @date-fns/tz needs polyfills on Hermes. */
export function formatDateInZone(
  time: Date | string,
  timeZone: string
): string {
  return new Date(time).toLocaleDateString('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** "9:37 AM EST" in the train's zone, with the date if that is not today there. */
export function formatObservedTime(
  { observedAt, timeZone }: Pick<Sighting, 'observedAt' | 'timeZone'>,
  now: Date
): string {
  const formatYear = (time: Date | string): string =>
    new Date(time).toLocaleDateString('en-US', { timeZone, year: 'numeric' });
  const showsYear = formatYear(observedAt) !== formatYear(now);
  const showsDate =
    formatDateInZone(observedAt, timeZone) !== formatDateInZone(now, timeZone);
  return new Date(observedAt).toLocaleString('en-US', {
    timeZone,
    year: showsYear ? 'numeric' : undefined,
    month: showsDate ? 'short' : undefined,
    day: showsDate ? 'numeric' : undefined,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** "Sighting, Eastbound, 4 min ago", for a screen reader. */
export function formatPinLabel(
  pin: Pick<Sighting, 'direction' | 'source'> & {
    readonly observedAt: Date | string;
  },
  now: Date
): string {
  return compact([
    strings.sighting,
    pin.source === 'railcam' && strings.sources.railcam,
    formatDirection(pin.direction),
    formatTimeAgo(pin.observedAt, now),
  ]).join(', ');
}

export function formatShareText(
  sighting: Sighting,
  reportingMark: string | undefined,
  url: string
): string {
  const units = sighting.locomotives.map((unit) =>
    formatLocomotive(unit, unit.number)
  );
  return strings.actions.shareText(
    joinDetails([
      formatSightingTitle(sighting, reportingMark),
      sighting.locality,
    ]),
    units.join(', '),
    url
  );
}
