import axios from 'axios';
import Constants from 'expo-constants';

import type { TestLogin } from '@/core/services/sign-in';
import { getBuildSettings } from '@/native/build-settings';

const DEMO_ACCOUNTS = [
  { label: 'Demo railfan', role: 'user' },
  { label: 'Demo moderator', role: 'moderator' },
];

/** @param hostname The computer that serves the bundle also runs the server. */
export function getDevApiUrl(hostname: string): string {
  const port = Constants.expoConfig?.extra?.devServerPort;
  return getBuildSettings().apiUrl ?? `http://${hostname}:${port}`;
}

export function createTestLogins(apiUrl: string): TestLogin[] {
  return DEMO_ACCOUNTS.map(({ label, role }) => ({
    label,
    requestToken: async () => {
      const { data } = await axios.post<{ token: string }>(
        `${apiUrl}/dev/login`,
        { role }
      );
      return data.token;
    },
  }));
}
