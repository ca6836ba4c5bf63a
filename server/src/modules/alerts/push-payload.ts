import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import { compact } from 'es-toolkit';

import type { AlertRow } from '../../db/schema/alerts.ts';
import type { SightingRow } from '../../db/schema/sightings.ts';
import type { PushPayload } from '../../gateways/push/push-gateway.ts';

export interface AlertContent extends Pick<
  AlertRow,
  'id' | 'kind' | 'locomotiveNumber' | 'sightingCount' | 'giveawayTitle'
> {
  readonly reportingMark: string | null;
  /** From the recipient's home. Null without a home or a sighting. */
  readonly distanceMi: number | null;
  readonly sighting: Pick<
    SightingRow,
    'id' | 'direction' | 'locality' | 'observedAt'
  > | null;
}

const DIRECTION_NAMES: Record<SightingRow['direction'], string> = {
  N: 'northbound',
  NE: 'northeastbound',
  E: 'eastbound',
  SE: 'southeastbound',
  S: 'southbound',
  SW: 'southwestbound',
  W: 'westbound',
  NW: 'northwestbound',
  unknown: 'spotted',
};

function formatAge(observedAt: Date, now: Date): string {
  if (differenceInMinutes(now, observedAt) < 1) return 'just now';
  return `${formatDistanceStrict(observedAt, now, { roundingMethod: 'floor' })} ago`;
}

function formatDistanceFromHome(distanceMi: number): string {
  if (distanceMi < 1) return 'under 1 mi from home';
  return `${Math.round(distanceMi).toLocaleString('en-US')} mi from home`;
}

export function createPushPayload(alert: AlertContent, now: Date): PushPayload {
  const { id, kind, sighting, distanceMi, sightingCount } = alert;
  if (sighting) {
    const train = `${alert.reportingMark} ${alert.locomotiveNumber} ${DIRECTION_NAMES[sighting.direction]}`;
    return {
      id,
      title: kind === 'watchlist' ? `Watchlist: ${train}` : train,
      body: compact([
        sighting.locality,
        distanceMi !== null && formatDistanceFromHome(distanceMi),
        formatAge(sighting.observedAt, now),
      ]).join(' · '),
      path: `/sighting/${sighting.id}`,
    };
  }
  if (kind === 'summary') {
    return {
      id,
      title: `${sightingCount} more ${sightingCount === 1 ? 'sighting' : 'sightings'} nearby`,
      body: 'See them on the map.',
      path: '/',
    };
  }
  return {
    id,
    title: 'You won the giveaway!',
    body: `Your entry was drawn for “${alert.giveawayTitle}”.`,
    path: '/giveaways',
  };
}
