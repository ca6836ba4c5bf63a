export const strings = {
  useCurrentLocation: 'Use current location',
  locating: 'Finding you…',
  locationDeniedTitle: 'Location is off',
  locationErrors: {
    permission_denied:
      'Allow location in Settings. You can also tap the map or find a town.',
    unavailable: 'No GPS fix. Tap the map or find a town.',
  },
  preciseLocationOff: {
    title: 'Precise location is off',
    message: 'Turn it on in Settings. You can also tap the map or find a town.',
  },
  town: (name: string, state: string): string => `${name}, ${state}`,
  townPicker: {
    title: 'Find a town',
    search: 'Town and state',
    offline: 'You’re offline. Reconnect to find a town.',
    prompt: {
      title: 'Which town?',
      message: 'The pin goes to its center. Try “Fostoria, OH”.',
    },
    noResults: {
      title: 'No town matches',
      message: 'Check the spelling, or try a larger town nearby.',
    },
  },
} as const;
