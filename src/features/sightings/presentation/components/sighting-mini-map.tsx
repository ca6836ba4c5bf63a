import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { useNow } from '@/core/hooks/use-now';
import { useTheme } from '@/core/theme/theme';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { TrackMap } from '@/features/tracks/presentation/components/track-map';

import { fitCamera } from '../../domain/fit-camera';
import { strings } from '../../strings';
import { showOnMap } from '../show-on-map';
import { createSightingMarker, type MapSighting } from '../sighting-marker';

export const MINI_MAP_HEIGHT = 160;
const TRAIL_WIDTH = 3;
/** Keeps a pin and its halo inside the map. */
const PIN_CLEARANCE = SIZES.touchTarget + SPACING.xl;

interface SightingMiniMapProps {
  /** The newest first. */
  readonly sightings: readonly MapSighting[];
  /** Joins the pins with a line. */
  readonly isTrail?: boolean;
}

/** A non-interactive map as wide as a card. It has no frame of its own. */
export function SightingMiniMap({
  sightings,
  isTrail,
}: SightingMiniMapProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const [newestSighting] = sightings;
  if (!newestSighting) return null;

  const markers = sightings.map((sighting, index) =>
    createSightingMarker(sighting, now, { hasHalo: index === 0 })
  );
  const camera = fitCamera(sightings, {
    width: width - PIN_CLEARANCE,
    height: MINI_MAP_HEIGHT - PIN_CLEARANCE,
  });
  const trail = {
    id: 'trail',
    positions: markers.map((marker) => marker.position),
    color: colors.pinFresh,
    width: TRAIL_WIDTH,
  };
  return (
    <Touchable
      aria-label={strings.showOnMap}
      onPress={() => showOnMap(newestSighting.id, newestSighting)}
    >
      <View
        aria-hidden
        style={{ height: MINI_MAP_HEIGHT, pointerEvents: 'none' }}
      >
        <TrackMap
          key={JSON.stringify(camera)}
          initialCamera={camera}
          isInteractive={false}
          markers={markers}
          polylines={isTrail && markers.length > 1 ? [trail] : undefined}
        />
      </View>
    </Touchable>
  );
}
