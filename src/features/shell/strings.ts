export const strings = {
  tabs: {
    map: 'Map',
    gallery: 'Gallery',
    log: 'Log',
    roster: 'Roster',
    profile: 'Profile',
  },
  logSighting: 'Log a sighting',
  profileWithPending: (count: number): string => `Profile, ${count} pending`,
  notFound: {
    title: 'End of track',
    message: 'That link doesn’t lead anywhere in Rollby.',
    action: 'Open the map',
  },
  crash: {
    title: 'Rollby derailed',
    message:
      'Something went wrong on this screen. Your pending sightings are safe.',
    action: 'Try again',
  },
} as const;
