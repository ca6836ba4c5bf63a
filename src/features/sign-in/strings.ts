import type { ErrorMessages } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';

const { codeLength, codeLifetimeMinutes } = LIMITS.auth;

export const strings = {
  welcome: {
    appName: 'Rollby',
    tagline:
      'See what’s rolling near you, live from railfans across the country.',
    email: 'Email address',
    invalidEmail: 'Enter an email address, like name@example.com.',
    sendCode: 'Email me a code',
    or: 'or',
    providers: { apple: 'Continue with Apple', google: 'Continue with Google' },
    providerUnavailable:
      'That sign-in didn’t work. Try again, or use your email.',
    browse: 'Look around first',
  },
  code: {
    title: 'Check your email',
    sentTo: `We sent a ${codeLength}-digit code to `,
    lifetime: `. It works for ${codeLifetimeMinutes} minutes.`,
    label: 'Sign-in code',
    verifying: 'Signing you in…',
    resend: 'Send a new code',
    resendIn: (seconds: number): string =>
      `Check spam, or resend in ${seconds} s`,
    resent: 'A new code is on its way.',
    changeEmail: 'Use a different email',
  },
  handle: {
    title: 'Pick your handle',
    introduction: 'It shows on your sightings and your profile.',
    placeholder: 'notch_eight',
    rules: 'Picking a handle accepts the rules',
    readRules: 'Read the community rules',
    submit: 'Agree and continue',
    offline: 'You’re offline. Reconnect to save your handle.',
  },
  home: { title: 'Where’s home?', shortTitle: 'Your home', skip: 'Skip' },
  deletionPending: {
    title: 'Your account is set to be deleted',
    message: (date: string): string =>
      `It’s hidden now, and will be erased for good on ${date}. Keep it to get your sightings, photos and followers back. Continuing also erases any unsent sightings on this phone.`,
    cancel: 'Keep my account',
    cancelled: 'Welcome back. Your account is restored.',
    confirm: 'Continue with deletion',
    offline: 'You’re offline. Reconnect to keep your account.',
  },
  keepBrowsing: 'Keep browsing',
  errors: {
    code_incorrect: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Send a new one.',
    code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
    credential_rejected:
      'We couldn’t confirm that sign-in. Try again, or use your email.',
    mail_unavailable:
      'We couldn’t send the email. Check the address and try again.',
    rate_limited: 'Too many tries for now. Wait up to an hour.',
  } satisfies ErrorMessages,
} as const;
