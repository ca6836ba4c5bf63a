import axios from 'axios';

import type { TestLogin } from '@/core/services/sign-in';

const DEMO_ACCOUNTS = [
  { label: 'Demo railfan', role: 'user' },
  { label: 'Demo moderator', role: 'moderator' },
];

/** @param hostname The computer that serves the bundle also runs the server. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;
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
