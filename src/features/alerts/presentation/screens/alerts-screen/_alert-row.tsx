import type { ReactNode } from 'react';

import { Tag } from '@/core/components/tag';
import { joinDetails } from '@/core/format/text';
import { SightingRow } from '@/features/sightings/presentation/components/sighting-row';
import { formatDirection } from '@/features/sightings/presentation/formatters';

import type { Alert } from '../../../data/use-alerts';
import { strings } from '../../../strings';
import { AlertNoticeRow } from './_alert-notice-row';

export function AlertRow({ alert }: { readonly alert: Alert }): ReactNode {
  const { sighting, locomotive, distanceMi } = alert;
  if (!sighting || !locomotive) return <AlertNoticeRow alert={alert} />;
  const isWatched = alert.kind === 'watchlist';
  return (
    <SightingRow
      sighting={
        isWatched ? { ...sighting, locomotives: [locomotive] } : sighting
      }
      tag={
        isWatched ? <Tag tone="primary" label={strings.watched} /> : undefined
      }
      caption={joinDetails([
        formatDirection(sighting.direction),
        distanceMi !== null && strings.distance(distanceMi),
      ])}
    />
  );
}
