import type { AppServices } from '@/core/services/app-services';

import { FakeAdSlot } from './fake-ad-slot';
import { TestLogins } from './test-logins';

/** The stand-ins of both the browser preview and a phone. */
export const commonServices = {
  supportEmail: 'support@example.com',
  reportError: console.error,
  AdSlot: FakeAdSlot,
  SignInShortcuts: TestLogins,
} satisfies Partial<AppServices>;
