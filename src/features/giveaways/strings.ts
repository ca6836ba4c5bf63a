import type { ErrorMessages } from '@/core/api/error-message';
import { formatCount, formatNumber } from '@/core/format/text';

export const strings = {
  title: 'Giveaways',
  pastTitle: 'Past giveaways',
  emptyTitle: 'No giveaways right now',
  emptyMessage:
    'Keep logging trains. Your sightings count toward the next one.',
  logSighting: 'Log a sighting',
  today: 'today',
  tomorrow: 'tomorrow',
  starts: (time: string): string => `Starts ${time}`,
  ends: (time: string): string => `Ends ${time}`,
  ended: (date: string): string => `Ended ${date}`,
  entryCount: (count: number): string => formatCount(count, 'entry', 'entries'),
  phases: {
    draft: 'Draft',
    upcoming: 'Coming up',
    open: 'Open',
    ended: 'Awaiting draw',
    closed: 'Closed',
  },
  entry: {
    enter: 'Enter',
    signIn: 'Sign in to enter',
    entered: 'You’re entered. Good luck!',
    requirement: (count: number): string =>
      count === 0
        ? 'Open to every railfan'
        : `Needs ${formatCount(count, 'sighting')}`,
    progress: (count: number, minCount: number): string =>
      `${formatNumber(count)} of ${formatNumber(minCount)}`,
    qualified: 'You qualify',
    missingSightings: (count: number): string =>
      `Log ${formatCount(count, 'more sighting')} to enter.`,
    notStarted: 'Entries haven’t opened yet.',
  },
  result: {
    pending: 'The winner will be drawn soon.',
    pendingEntered: 'You’re entered. The winner will be drawn soon.',
    winner: 'Winner',
    viewerWon: 'You won!',
    claimPrize: 'Message the team to claim your prize',
    hiddenWinner: 'The winner’s profile isn’t available.',
    noWinner: 'No winner: there were no eligible entries.',
  },
  rules: {
    title: 'Official rules',
    period: (start: string, end: string): string =>
      `Entries are accepted from ${start} to ${end}, your local time.`,
    sponsor:
      'Rollby is the sponsor. Apple and Google are not sponsors and are not involved in any way.',
  },
  manager: {
    title: 'Giveaway manager',
    create: 'New giveaway',
    emptyTitle: 'No giveaways yet',
    emptyMessage: 'Draft one, then open it when it’s ready.',
    edit: 'Edit',
    open: 'Open',
    delete: 'Delete draft',
    draw: 'Draw winner',
    close: 'Close giveaway',
    messageWinner: 'Message the winner',
    opened: 'The giveaway is open.',
    deleted: 'Draft deleted.',
    drawn: (handle: string | undefined): string =>
      handle ? `@${handle} won.` : 'The giveaway is closed.',
    confirmOpen: {
      title: 'Open this giveaway?',
      message: 'Everyone will see it, and its terms can no longer change.',
      confirmLabel: 'Open giveaway',
    },
    confirmDelete: {
      title: 'Delete this draft?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
    },
    confirmDraw: {
      title: 'Draw the winner?',
      message:
        'One entry is picked at random, and the winner gets an alert. The draw can’t be repeated.',
      confirmLabel: 'Draw',
    },
    confirmClose: {
      title: 'Close without a winner?',
      message: 'Nobody entered this giveaway.',
      confirmLabel: 'Close giveaway',
    },
  },
  form: {
    createTitle: 'New giveaway',
    editTitle: 'Edit draft',
    title: 'Title',
    titlePlaceholder: 'Win a steam calendar',
    description: 'Prize',
    descriptionPlaceholder: 'What does the winner get?',
    startsAt: 'Starts',
    endsAt: 'Ends',
    minSightings: 'Sightings needed to enter',
    minSightingsHint: '0 admits everyone',
    rules: 'Official rules',
    defaultRules:
      'No purchase is necessary. Open to US residents aged 18 or older. Void where prohibited.\n\nOne entry per person. The winner is drawn at random after the end time, and the odds depend on the number of entries.\n\nWe contact the winner in Rollby and ship the prize free of charge.',
    save: 'Save draft',
    saved: 'Draft saved.',
    offline: 'You’re offline. Reconnect to save this draft.',
    required: {
      title: 'Enter a title.',
      description: 'Describe the prize.',
      rules: 'Enter the official rules.',
    },
    invalidCount: (maxCount: number): string =>
      `Enter a whole number from 0 to ${formatNumber(maxCount)}.`,
    endNotAfterStart: 'The end must be after the start.',
  },
  errors: {
    too_few_sightings: 'You don’t have enough sightings to enter yet.',
    giveaway_not_open: 'This giveaway isn’t taking entries.',
    giveaway_already_entered: 'You’ve already entered this giveaway.',
    giveaway_not_draft: 'This giveaway is already open, so it can’t change.',
    giveaway_end_passed: 'Its end time has passed. Edit the draft first.',
    giveaway_not_ended: 'This giveaway hasn’t ended yet.',
    giveaway_already_drawn: 'The winner has already been drawn.',
  } satisfies ErrorMessages,
} as const;
