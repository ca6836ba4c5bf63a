export interface IdentityProvider {
  readonly name: 'apple' | 'google';
}
