export const strings = {
  label: 'Ad',
  editsTitle: 'Help keep the roster right',
  editsSubtitle: 'Vote on community edits',
  giveawayEnds: (day: string): string => `Giveaway ends ${day}`,
} as const;
