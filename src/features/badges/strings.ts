export const strings = {
  title: 'Badges',
  guestMessage: 'Earn badges by logging trains and improving the roster.',
  seeAll: 'See all',
  earned: 'Earned',
  earnedOn: (date: string): string => `Earned ${date}`,
  progress: (count: number, threshold: number): string =>
    `${count} of ${threshold}`,
  progressLabel: (name: string): string => `Progress toward ${name}`,
  summary: (earnedCount: number, badgeCount: number): string =>
    `${earnedCount} of ${badgeCount} earned. Each is yours to keep.`,
  giveaways: {
    title: 'Giveaways',
    subtitle: 'Log sightings to qualify',
  },
  celebration: {
    title: 'Badge earned',
    announcement: (name: string): string => `Badge earned: ${name}`,
  },
} as const;
