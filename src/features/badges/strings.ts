export const strings = {
  title: 'Badges',
  seeAll: 'See all',
  earned: 'Earned',
  earnedOn: (date: string): string => `Earned ${date}`,
  progress: (count: number, threshold: number): string =>
    `${count} of ${threshold}`,
  progressLabel: (name: string): string => `Progress toward ${name}`,
  summary: (earnedCount: number, badgeCount: number): string =>
    `${earnedCount} of ${badgeCount} earned. Once you earn a badge, it’s yours to keep.`,
  giveaways: {
    title: 'Giveaways',
    subtitle: 'Your sightings qualify you to enter',
  },
  celebration: {
    title: 'Badge earned',
    announcement: (name: string): string => `Badge earned: ${name}`,
  },
} as const;
