import { compact } from 'es-toolkit';

import { formatTimeAgo } from '@/core/format/time';

import type { Direction, Sighting } from '../domain/sighting';
import { strings } from '../strings';

/** "Eastbound". Null for an unknown direction. */
export function formatDirection(direction: Direction): string | null {
  return strings.directions[direction];
}

/** "NS 21M eastbound", or without a symbol "NS eastbound". */
export function formatSightingTitle(
  { symbol, direction }: Pick<Sighting, 'symbol' | 'direction'>,
  reportingMark: string | undefined
): string {
  const details = compact([symbol, formatDirection(direction)?.toLowerCase()]);
  const words = details.length > 0 ? details : [strings.train];
  const repeatsMark = symbol?.toUpperCase().startsWith(`${reportingMark} `);
  return compact([!repeatsMark && reportingMark, ...words]).join(' ');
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
