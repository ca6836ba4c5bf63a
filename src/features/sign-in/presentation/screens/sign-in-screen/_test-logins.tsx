import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { useServices } from '@/core/services/services-context';

import { useTestLogin } from '../../../data/use-test-login';
import { RequestError } from './_request-error';

/** Renders nothing in a release, whose entry point supplies no test login. */
export function TestLogins(): ReactNode {
  const { testLogins } = useServices();
  const signIn = useTestLogin();
  if (testLogins.length === 0) return null;
  return (
    <>
      <Row gap="sm" isWrapping>
        {testLogins.map((login) => (
          <Column key={login.label} style={{ flexGrow: 1 }}>
            <Button
              label={login.label}
              variant="neutral"
              isCompact
              isDisabled={signIn.isPending}
              onPress={() => signIn.mutate(login)}
            />
          </Column>
        ))}
      </Row>
      <RequestError error={signIn.error} />
    </>
  );
}
