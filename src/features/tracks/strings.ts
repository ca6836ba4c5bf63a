export const strings = {
  useCurrentLocation: 'Use current location',
  locating: 'Finding you…',
  locationErrors: {
    permission_denied: 'Location is off. Tap the map instead.',
    unavailable: 'No GPS fix. Tap the map to drop the pin.',
  },
} as const;
