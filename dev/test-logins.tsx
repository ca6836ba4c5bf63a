import axios from 'axios';
import type { ReactNode } from 'react';

import { createApiClient } from '@/core/api/api-client';
import type { Schemas } from '@/core/api/types';
import { useAccountMutation } from '@/core/api/use-account-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { useServices } from '@/core/services/services-context';
import { useCompleteSignIn } from '@/features/sign-in/data/use-complete-sign-in';

const DEMO_ACCOUNTS = [
  { label: 'Demo railfan', role: 'user' },
  { label: 'Demo moderator', role: 'moderator' },
];

async function requestDemoSession(
  apiUrl: string,
  role: string
): Promise<Schemas['SignInResult']> {
  const response = await axios.post<{ token: string }>(`${apiUrl}/dev/login`, {
    role,
  });
  const { token } = response.data;
  const api = createApiClient({ apiUrl, token });
  return { token, user: await api.call('getCurrentUser', {}) };
}

export function TestLogins(): ReactNode {
  const { apiUrl } = useServices();
  const signIn = useAccountMutation({
    mutationFn: (role: string) => requestDemoSession(apiUrl, role),
    onSuccess: useCompleteSignIn(),
  });
  return (
    <>
      <Row gap="sm" isWrapping>
        {DEMO_ACCOUNTS.map(({ label, role }) => (
          <Column key={role} style={{ flexGrow: 1 }}>
            <Button
              label={label}
              variant="neutral"
              isCompact
              isDisabled={signIn.isPending}
              onPress={() => signIn.mutate(role)}
            />
          </Column>
        ))}
      </Row>
      {signIn.error && (
        <Banner message={`${apiUrl}/dev/login: ${signIn.error.message}`} />
      )}
    </>
  );
}
