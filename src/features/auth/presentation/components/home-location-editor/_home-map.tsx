import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Chip } from '@/core/components/chip';
import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import type { Position } from '@/core/geography/position';
import { strings as coreStrings } from '@/core/i18n/strings';
import type { MapHandle, MapMarker } from '@/core/services/map-view';
import type { DeviceError } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';
import { COUNTRY_CAMERA } from '@/features/tracks/domain/cameras';
import { TrackMap } from '@/features/tracks/presentation/components/track-map';

import { strings } from '../../../strings';

const HOME_ZOOM = 9;

function HomePin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      padding="sm"
      style={{
        borderRadius: RADII.full,
        borderWidth: SPACING.xxs,
        borderColor: colors.white,
        backgroundColor: colors.primary,
      }}
    >
      <Icon icon={House} color="onPrimary" />
    </Column>
  );
}

interface HomeMapProps {
  readonly position: Position | null;
  readonly onChange: (position: Position) => void;
}

export function HomeMap({ position, onChange }: HomeMapProps): ReactNode {
  const { location, openSystemSettings } = useServices();
  const { scheme } = useTheme();
  const map = useRef<MapHandle>(null);
  const zoom = useRef(0);
  const [isLocating, setIsLocating] = useState(false);
  const [locationError, setLocationError] = useState<DeviceError | null>(null);

  const markers = useMemo(
    (): MapMarker[] =>
      position
        ? [
            {
              id: 'home',
              position,
              content: <HomePin />,
              appearanceKey: scheme,
              accessibilityLabel: strings.home.pin,
              isDraggable: true,
            },
          ]
        : [],
    [position, scheme]
  );

  function dropPin(center: Position): void {
    setLocationError(null);
    onChange(center);
    map.current?.moveCamera({
      center,
      zoom: Math.max(zoom.current, HOME_ZOOM),
    });
  }

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await location.getCurrentPosition();
    setIsLocating(false);
    result.match(dropPin, setLocationError);
  }

  return (
    <Column isFlexible>
      <TrackMap
        ref={map}
        initialCamera={
          position ? { center: position, zoom: HOME_ZOOM } : COUNTRY_CAMERA
        }
        markers={markers}
        onViewportChange={(viewport) => (zoom.current = viewport.zoom)}
        onPress={dropPin}
        onMarkerDragEnd={(_markerId, end) => onChange(end)}
      />
      <Column
        gap="sm"
        padding="md"
        style={[StyleSheet.absoluteFill, { pointerEvents: 'box-none' }]}
      >
        <Column style={{ alignSelf: 'center' }}>
          <Chip
            icon={LocateFixed}
            label={isLocating ? strings.home.locating : strings.home.useCurrent}
            isFloating
            isDisabled={isLocating}
            onPress={() => void locateDevice()}
          />
        </Column>
        {locationError && (
          <Banner
            tone="warning"
            message={strings.home.locationErrors[locationError]}
            action={
              locationError === 'permission_denied'
                ? {
                    label: coreStrings.openSettings,
                    onPress: openSystemSettings,
                  }
                : undefined
            }
          />
        )}
      </Column>
    </Column>
  );
}
