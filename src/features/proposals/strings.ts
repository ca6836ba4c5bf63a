import type { ErrorMessages } from '@/core/api/error-message';
import { formatCount } from '@/core/format/text';

export const strings = {
  fields: {
    model: 'Model',
    builder: 'Builder',
    buildYear: 'Built',
    scheme: 'Paint',
    isHeritage: 'Heritage',
    name: 'Name',
    origin: 'From',
    destination: 'To',
    trainType: 'Type',
    days: 'Days',
  },
  yes: 'Yes',
  no: 'No',
  unknown: 'Unknown',
  corrections: { locomotive: 'Correction', symbol: 'Symbol correction' },
  newEntries: { locomotive: 'New unit', symbol: 'New symbol' },
  suggestCorrection: 'Suggest correction',
  suggestNew: 'Suggest new',
  describeChange: (field: string, from: string | null, to: string): string =>
    from === null ? `${field}: ${to}` : `${field}: from ${from} to ${to}`,
  edits: {
    title: 'Community edits',
    lists: { open: 'Open', mine: 'Mine' },
    daysLeft: (count: number): string => `${formatCount(count, 'day')} left`,
    hoursLeft: (count: number): string => `${formatCount(count, 'hour')} left`,
    votesNeeded: (count: number): string =>
      count > 0
        ? `${count} more to reach the moderators`
        : 'Off to the moderators',
    ownEdit: 'You can’t vote on your own edit',
    progress: 'Progress to the moderators',
    voteUp: 'Vote up',
    voteDown: 'Vote down',
    score: (score: string): string => `Score ${score}`,
    offline: 'You’re offline. Voting is paused.',
    statuses: {
      queued: 'In review',
      approved: 'Approved',
      rejected: 'Rejected',
      expired: 'Expired',
    },
    empty: {
      open: {
        title: 'No edits to vote on',
        message: 'Spot a mistake? Suggest a correction.',
      },
      mine: {
        title: 'No suggestions yet',
        message: 'Open any unit or symbol to suggest a correction.',
      },
    },
    browseRoster: 'Browse the roster',
    guest: {
      title: 'Your edits live here',
      message: 'Sign in to suggest edits and follow them.',
    },
  },
  form: {
    correctionTitle: 'Suggest edit',
    railroad: 'Railroad',
    chooseRailroad: 'Choose a railroad',
    railroadMissing: 'Which railroad is it?',
    keyLabels: { locomotive: 'Road number', symbol: 'Symbol' },
    keyPlaceholders: { locomotive: 'e.g. 8099', symbol: 'e.g. ZWSPLAC' },
    labels: {
      model: 'Model',
      builder: 'Builder',
      buildYear: 'Build year',
      scheme: 'Paint scheme',
      name: 'Train name',
      origin: 'Origin',
      destination: 'Destination',
      trainType: 'Train type',
      days: 'Typical days',
    },
    placeholders: {
      model: 'e.g. ES44AC',
      builder: 'e.g. GE',
      buildYear: 'e.g. 2012',
      scheme: 'e.g. Warbonnet',
      name: 'e.g. Southwest Chief',
      origin: 'e.g. Chicago, IL',
      destination: 'e.g. Los Angeles, CA',
      trainType: 'e.g. Intermodal',
      days: 'e.g. Mon/Wed/Sat',
    },
    previousValue: (value: string): string => `Was ${value}`,
    heritage: 'Heritage unit',
    heritageHint: 'Special paint or steam',
    reason: 'Reason',
    reasonPlaceholder: 'How do you know? Voters will read this.',
    process: (score: number, dayCount: number): string =>
      `Other railfans vote for up to ${dayCount} days. At +${score}, a moderator reviews it.`,
    submit: 'Submit for voting',
    submitted: 'Posted to community edits',
    offline: 'You’re offline. Reconnect to submit this edit.',
    invalidKey: (maxLength: number): string =>
      `Use 1 to ${maxLength} letters or digits.`,
    invalidYear: (minYear: number, maxYear: number): string =>
      `Enter a year from ${minYear} to ${maxYear}.`,
    reasonTooShort: (minLength: number): string =>
      `Give a reason of at least ${minLength} characters.`,
    noChanges: 'Change at least one detail.',
    noDetails: 'Fill in at least one detail.',
  },
  queue: {
    title: 'Edit queue',
    approve: 'Approve',
    reject: 'Reject',
    approved: 'Approved. The roster is updated.',
    rejected: 'Edit rejected',
    stale: (previousValues: string): string =>
      `The entry has changed since this was suggested. Voters saw ${previousValues}.`,
    rejectConfirmation: {
      title: 'Reject this edit?',
      message: 'The roster stays as it is, and the edit can’t be reopened.',
      confirmLabel: 'Reject edit',
    },
    emptyTitle: 'The queue is clear',
    emptyMessage: (score: number): string =>
      `Edits arrive here at a score of +${score}.`,
    seeOpenEdits: 'See open edits',
  },
  errors: {
    no_changes: 'The roster already says that.',
    entry_exists:
      'That one is already in the roster. Open it to suggest a correction.',
    duplicate_proposal: 'You’ve already suggested this change.',
    own_proposal: 'You can’t vote on your own edit.',
    voting_closed: 'Voting on this edit has closed.',
    proposal_not_queued: 'Another moderator has already decided this edit.',
  } satisfies ErrorMessages,
} as const;
