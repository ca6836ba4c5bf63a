import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Field } from '@/core/components/form/field';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Spinner } from '@/core/components/spinner';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useNow } from '@/core/hooks/use-now';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useServices } from '@/core/services/services-context';
import { SPACING } from '@/core/theme/tokens';
import { useLocality } from '@/features/tracks/data/use-locality';
import { TrackMap } from '@/features/tracks/presentation/components/track-map';

import { strings } from '../../../../../strings';
import { createDraftMarker } from '../../../../draft-marker';
import { formatPosition } from '../../../../format-position';
import { locationPicker } from '../../../../pickers';
import { useDraftField } from '../../_use-sighting-form';
import { useGpsPosition } from './_use-gps-position';

const MAP_HEIGHT = 104;
const PREVIEW_ZOOM = 12;

export function LocationField(): ReactNode {
  const { openSystemSettings } = useServices();
  const { value: position, onChange, error } = useDraftField('position');
  const source = useDraftField('source').value;
  const direction = useDraftField('direction').value;
  const observedAt = useDraftField('observedAt').value;
  const pinFields = { source, direction, observedAt };
  const now = useNow();
  const locality = useLocality(position);
  const gpsError = useGpsPosition();
  const hasLargeText = useHasLargeText();
  const openPicker = locationPicker.useOpen();
  const choosePosition = (): void =>
    openPicker({ ...pinFields, position }, onChange);
  const status = source === 'railcam' ? 'railcam' : (gpsError ?? 'locating');

  return (
    <Field label={strings.location.label} error={error}>
      {position ? (
        <Card>
          <View aria-hidden style={{ height: MAP_HEIGHT }}>
            <TrackMap
              key={formatPosition(position)}
              initialCamera={{ center: position, zoom: PREVIEW_ZOOM }}
              markers={[{ ...createDraftMarker(pinFields, now), position }]}
              isInteractive={false}
            />
          </View>
          <Row
            justify="space-between"
            paddingX="lg"
            isWrapping={hasLargeText}
            style={{ columnGap: SPACING.md }}
          >
            <Text
              variant="calloutStrong"
              style={{ paddingVertical: SPACING.sm }}
            >
              {locality?.locality ?? formatPosition(position)}
            </Text>
            <Button
              variant="plain"
              isCompact
              label={strings.location.adjust}
              accessibilityLabel={strings.location.adjustLabel}
              onPress={choosePosition}
            />
          </Row>
        </Card>
      ) : (
        <Card gap="md" padding="md">
          <Row gap="md">
            {status === 'locating' ? (
              <Spinner />
            ) : (
              <IconCircle icon={MapPin} size="md" />
            )}
            <Column isFlexible>
              <StatusText variant="callout">
                {strings.location.statuses[status]}
              </StatusText>
            </Column>
          </Row>
          <Row gap="sm" isWrapping>
            <Button
              variant="tinted"
              isCompact
              label={strings.location.dropPin}
              onPress={choosePosition}
            />
            {(status === 'permission_denied' ||
              status === 'approximate_only') && (
              <Button
                variant="neutral"
                isCompact
                label={coreStrings.openSettings}
                onPress={openSystemSettings}
              />
            )}
          </Row>
        </Card>
      )}
    </Field>
  );
}
