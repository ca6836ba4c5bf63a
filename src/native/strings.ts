export const strings = {
  alertChannelName: 'Sighting alerts',
} as const;
