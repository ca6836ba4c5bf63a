import type { ErrorMessages } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';

const { minHandleLength, maxHandleLength } = LIMITS.accounts;

export const strings = {
  signIn: 'Sign in',
  guestTitle: 'Sign in to continue',
  moderatorsOnly: {
    title: 'Moderators only',
    message: 'This part of Rollby is for the team.',
  },
  handle: {
    label: 'Handle',
    hint: `${minHandleLength}–${maxHandleLength} letters, digits or _`,
    invalidLength: `Use ${minHandleLength} to ${maxHandleLength} characters.`,
    invalidCharacters: 'Use only letters, digits and underscores.',
    errors: {
      handle_taken: 'Another railfan has that handle. Try a different one.',
    } satisfies ErrorMessages,
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'A moderator suspended it under the community rules. Your profile and sightings are hidden, and you can’t post. Tell us if that’s a mistake.',
    appeal: 'Message the team',
  },
  home: {
    title: 'Home location',
    purpose: 'For nearby alerts and distance filters. Only you can see it.',
    pin: 'Home',
    noPin: 'Tap the map to drop a pin',
    pinDropped: 'Pin dropped',
    adjustPin: 'Tap the map, or hold and drag the pin',
    save: 'Save home location',
    offline: 'You’re offline. Reconnect to save your home location.',
    errors: {
      invalid_input: 'Rollby covers the United States. Move the pin inside it.',
    } satisfies ErrorMessages,
  },
} as const;
