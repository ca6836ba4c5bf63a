export const strings = {
  title: 'Gallery',
  following: 'Following',
  photoLabel: (locomotive: string, locality: string | null): string =>
    locality ? `Photo of ${locomotive}, ${locality}` : `Photo of ${locomotive}`,
  empty: {
    title: 'No photos yet — log the first',
    message: 'Photos added to sightings show up here.',
    label: 'Log a sighting',
  },
  emptyRailroads: {
    title: 'No photos match these filters',
    message: 'Try another railroad, or be the first to catch one.',
    label: 'Clear filters',
  },
  emptyFollowing: {
    title: 'No photos from people you follow',
    message: 'Follow railfans to gather their photos here.',
    label: 'Find people',
  },
} as const;
