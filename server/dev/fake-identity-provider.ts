import type { IdentityProvider } from '../src/gateways/identity/identity-provider.ts';

/** Accepts any credential, as the one account that the provider has. */
export function createFakeIdentityProvider(
  name: IdentityProvider['name']
): IdentityProvider {
  const identity = {
    subject: `fake-${name}-user`,
    email: `${name}@example.com`,
    refreshToken: null,
  };
  return { name, verify: () => Promise.resolve(identity) };
}
