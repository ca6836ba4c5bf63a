import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '@/core/theme/colors';

const HIDDEN_STYLERS = [{ visibility: 'off' }];

/** A low-contrast base map, on which track and pins stand out. */
export function createMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN_STYLERS },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.textSecondary }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.trackOther }],
    },
    { featureType: 'poi', stylers: HIDDEN_STYLERS },
    { featureType: 'transit', stylers: HIDDEN_STYLERS },
    {
      featureType: 'road',
      elementType: 'geometry.fill',
      stylers: [{ color: colors.surfaceRaised }],
    },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: colors.mapWater }],
    },
  ];
}
