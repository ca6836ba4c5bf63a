import { defineStore } from '../stores/define-store';

export type ThemePreference = 'system' | 'light' | 'dark';

export const themePreferenceStore = defineStore<{
  readonly preference: ThemePreference;
}>({
  scope: 'device',
  initialState: { preference: 'system' },
  persistence: { name: 'theme', version: 1 },
});
