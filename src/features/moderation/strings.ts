import type { ErrorMessages } from '@/core/api/error-message';
import type { Schemas } from '@/core/api/types';
import { strings as sightingStrings } from '@/features/sightings/strings';

type LogAction = Schemas['ModerationLogEntry']['action'];

export const strings = {
  report: {
    sightingTitle: 'Report sighting',
    userTitle: 'Report user',
    guestMessage: 'Reports go to the Rollby team, and need an account.',
    question: 'What’s wrong?',
    sightingReasons: [
      'False or misplaced',
      'Trespassing or unsafe',
      'Offensive or abusive',
      'Stolen photo',
      'Spam or advertising',
    ],
    userReasons: [
      'Harassment or abuse',
      'Offensive profile',
      'Impersonation',
      'Spam or advertising',
    ],
    otherReason: 'Something else',
    details: 'Details',
    detailsPlaceholder: 'Anything that helps the team check it',
    reasonRequired: 'Choose a reason.',
    detailsRequired: 'Tell us what’s wrong.',
    privacy: 'Only the Rollby team sees who sent a report.',
    offline: 'You’re offline. Reconnect to send this report.',
    submit: 'Send report',
    sent: 'Report sent. Thanks for looking out.',
  },
  hub: {
    title: 'Moderation',
    inbox: 'Support inbox',
    edits: 'Edit queue',
    reports: 'Reports',
    giveaways: 'Giveaways',
    unread: (count: number): string => `${count} unread`,
    toReview: (count: number): string => `${count} to review`,
    toDraw: (count: number): string => `${count} to draw`,
    allClear: 'All clear',
    activity: 'Activity',
    formerModerator: 'A former moderator',
    unnamedUser: 'a user',
    empty: {
      title: 'No activity yet',
      message: 'Each moderator’s decisions are listed here.',
    },
  },
  logActions: {
    approve_proposal: () => 'Approved an edit',
    reject_proposal: () => 'Rejected an edit',
    hide_sighting: (user) => `Hid a sighting by ${user}`,
    restore_sighting: (user) => `Restored a sighting by ${user}`,
    suspend_user: (user) => `Suspended ${user}`,
    reinstate_user: (user) => `Reinstated ${user}`,
    dismiss_report: (user) => `Dismissed a report about ${user}`,
    send_reply: (user) => `Replied to ${user}`,
    create_giveaway: () => 'Drafted a giveaway',
    update_giveaway: () => 'Edited a giveaway',
    delete_giveaway: () => 'Deleted a giveaway',
    open_giveaway: () => 'Opened a giveaway',
    draw_giveaway: () => 'Drew a giveaway',
  } satisfies Record<LogAction, (user: string) => string>,
  queue: {
    title: 'Reports',
    segments: { open: 'Open', hidden: 'Hidden', suspended: 'Suspended' },
    reportedSighting: 'Sighting',
    reportedUser: 'User',
    reportedBy: (handle: string): string => `Reported by @${handle}`,
    deletedSighting: 'Its author has deleted this sighting.',
    openSighting: 'Open sighting',
    openProfile: (handle: string): string => `Open @${handle}’s profile`,
    photo: 'Attached photo',
    suspendedSince: (date: string): string => `Suspended ${date}`,
    empty: {
      open: {
        title: 'Clear signal',
        message: 'No reports are waiting.',
      },
      hidden: {
        title: 'No hidden sightings',
        message: 'A sighting that you hide can be restored from here.',
      },
      suspended: {
        title: 'No suspended users',
        message: 'A user whom you suspend can be reinstated from here.',
      },
    },
  },
  actions: {
    dismissReport: {
      label: 'Dismiss',
      title: 'Dismiss this report?',
      message: 'It leaves the queue, and nothing else changes.',
      confirmLabel: 'Dismiss report',
      successMessage: 'Report dismissed',
    },
    hideSighting: {
      label: 'Hide',
      ...sightingStrings.actions.hideConfirmation,
      successMessage: sightingStrings.actions.hidden,
    },
    restoreSighting: {
      label: 'Restore',
      title: 'Restore this sighting?',
      message: 'Its pin and photos come back for everyone who could see them.',
      confirmLabel: 'Restore sighting',
      successMessage: 'Sighting restored',
    },
    suspendUser: {
      label: 'Suspend',
      title: 'Suspend this user?',
      message:
        'Their profile and sightings are hidden, and they can only message the team. You can reinstate them under Suspended.',
      confirmLabel: 'Suspend user',
      successMessage: 'User suspended',
    },
    reinstateUser: {
      label: 'Reinstate',
      title: 'Reinstate this user?',
      message: 'They can post again, and their profile and sightings return.',
      confirmLabel: 'Reinstate user',
      successMessage: 'User reinstated',
    },
  },
  errors: {
    self_report: 'You can’t report yourself or your own sighting.',
    moderator_not_suspendable: 'A moderator can’t be suspended.',
  } satisfies ErrorMessages,
} as const;
