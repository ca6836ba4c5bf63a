import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { formatTimeAgo } from '@/core/format/time';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { useNow } from '@/core/hooks/use-now';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { LocomotiveLink } from '@/features/railroads/presentation/components/locomotive-link';
import { formatHeritageName } from '@/features/railroads/presentation/format-heritage-name';
import { getAgeBand } from '@/features/sightings/domain/age';
import { AgeCaption } from '@/features/sightings/presentation/components/age-caption';
import { SightingThumbnail } from '@/features/sightings/presentation/components/sighting-thumbnail';

import { useWatchMutation } from '../../../data/use-watch-mutation';
import { strings } from '../../../strings';

type Watch = Schemas['Watch'];

function WatchLastSighting({
  lastSighting,
}: Pick<Watch, 'lastSighting'>): ReactNode {
  const now = useNow();
  if (!lastSighting) {
    return (
      <Text variant="caption" color="textSecondary">
        {strings.notSeen}
      </Text>
    );
  }
  const { observedAt, locality } = lastSighting;
  return (
    <AgeCaption ageBand={getAgeBand(observedAt, now)}>
      {joinDetails([formatTimeAgo(observedAt, now), locality])}
    </AgeCaption>
  );
}

export function WatchRow({ watch }: { readonly watch: Watch }): ReactNode {
  const { railroadId, number } = watch;
  const { showConfirmation, showApiError } = useOverlays();
  const { mutate } = useWatchMutation((error) => showApiError(error));
  const railroad = useRailroad(railroadId);
  const isNarrow = useIsNarrowLayout();
  const unitName = formatLocomotive(railroad, number);

  function confirmUnwatch(): void {
    showConfirmation({
      ...strings.unwatch,
      title: strings.unwatch.title(unitName),
      isDestructive: true,
      onConfirm: () =>
        mutate({ unit: { railroadId, number }, isWatched: false }),
    });
  }

  return (
    <Row gap="sm" paddingY="md">
      <LocomotiveLink
        role="link"
        railroadId={railroadId}
        number={number}
        style={{ flex: 1 }}
      >
        <Row gap="md">
          {!isNarrow && (
            <SightingThumbnail railroadId={railroadId} model={watch.model} />
          )}
          <Column gap="xxs" isFlexible>
            <Row gap="xs" isWrapping>
              <LocomotiveChip railroadId={railroadId} number={number} />
              {watch.isHeritage && <HeritageTag />}
            </Row>
            <Text variant="calloutStrong" numberOfLines={2}>
              {joinDetails([
                watch.model,
                watch.scheme && formatHeritageName(watch.scheme),
              ]) || railroad?.name}
            </Text>
            <WatchLastSighting lastSighting={watch.lastSighting} />
          </Column>
        </Row>
      </LocomotiveLink>
      <IconButton
        icon={BellOff}
        color="textSecondary"
        background="field"
        accessibilityLabel={strings.unwatchLabel(unitName)}
        requiresNetwork
        onPress={confirmUnwatch}
      />
    </Row>
  );
}
