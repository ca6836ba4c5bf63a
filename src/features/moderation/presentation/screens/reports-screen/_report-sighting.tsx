import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { formatDateTime } from '@/core/format/time';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import type { Sighting } from '@/features/sightings/domain/sighting';
import { formatDirection } from '@/features/sightings/presentation/formatters';

import { strings } from '../../../strings';

const PHOTO_COLUMN_COUNT = 2;
const PHOTO_ASPECT_RATIO = 3 / 2;

interface ReportSightingProps {
  readonly sighting: Sighting;
  readonly onOpen?: () => void;
}

/** Everything that the author wrote or attached, with no text or photo cropped. */
export function ReportSighting({
  sighting,
  onOpen,
}: ReportSightingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap="sm"
      padding="md"
      style={{ borderRadius: RADII.field, backgroundColor: colors.background }}
    >
      <Row gap="sm" isWrapping>
        {sighting.locomotives.map(({ railroadId, number }) => (
          <LocomotiveChip
            key={getLocomotiveKey({ railroadId, number })}
            railroadId={railroadId}
            number={number}
          />
        ))}
      </Row>
      <Column>
        <Text variant="calloutStrong">
          {joinDetails([sighting.locality, sighting.railcamName])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            formatDateTime(sighting.observedAt),
            formatDirection(sighting.direction),
            sighting.symbol,
          ])}
        </Text>
      </Column>
      {sighting.note !== null && <Text variant="callout">{sighting.note}</Text>}
      {chunk(sighting.photos, PHOTO_COLUMN_COUNT).map((photos, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {photos.map(({ storageKey }) => (
            <RemotePhoto
              key={storageKey}
              path={getPhotoPath(storageKey)}
              contentFit="contain"
              accessibilityLabel={strings.queue.photo}
              style={{
                flex: 1,
                aspectRatio: PHOTO_ASPECT_RATIO,
                borderRadius: RADII.chip,
              }}
            />
          ))}
        </Row>
      ))}
      {onOpen && (
        <Button
          label={strings.queue.openSighting}
          variant="plain"
          isCompact
          onPress={onOpen}
        />
      )}
    </Column>
  );
}
