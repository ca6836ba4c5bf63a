import type { ErrorMessages } from '@/core/api/error-message';
import { formatCount, formatNumber } from '@/core/format/text';
import { strings as photoStrings } from '@/features/photos/strings';

export const strings = {
  title: 'Messages',
  teamName: 'Rollby team',
  emptyTitle: 'Talk to the Rollby team',
  emptyMessage:
    'Ask a question, report a problem or suggest a feature. Only you and the team see this.',
  guestMessage: 'Message the Rollby team and get our replies right here.',
  offline: 'You’re offline. Messages can’t be sent.',
  newReply: 'New message from the Rollby team.',
  incomingMessage: (text: string): string => `New message: ${text}`,
  newMessages: 'New',
  today: 'Today',
  yesterday: 'Yesterday',
  read: 'Read',
  photo: 'Photo',
  openPhoto: 'Open photo',
  newUser: 'New user',
  composer: {
    label: 'Message',
    placeholder: 'Message the team',
    replyPlaceholder: 'Reply as the team',
    send: 'Send',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove photo',
    tooLong: (excessCount: number): string =>
      `Shorten this by ${formatCount(excessCount, 'character')}.`,
  },
  unsent: {
    sending: 'Sending…',
    failed: 'Not sent.',
    retry: 'Retry',
    sendText: 'Send without photo',
    delete: 'Delete',
    confirmDelete: {
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete message',
    },
  },
  inbox: {
    title: 'Support inbox',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Messages from railfans appear here as they arrive.',
    emptyThreadMessage: 'Your message goes out as the Rollby team.',
    teamPreview: (preview: string): string => `Team: ${preview}`,
    unreadCount: (count: number): string => `${formatNumber(count)} unread`,
    suspended: 'Suspended',
    suspendedNotice: 'This account is suspended.',
    openProfile: 'Open profile',
  },
  errors: {
    ...photoStrings.uploadErrors,
    photo_missing: 'Its photo has expired.',
    account_suspended: 'A suspended account can send only text.',
  } satisfies ErrorMessages,
} as const;
