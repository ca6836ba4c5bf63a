import { type ReactNode, useState } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { useApiQuery } from '@/core/api/use-api-query';
import { Banner } from '@/core/components/banner';
import { Text } from '@/core/components/text';
import { useServices } from '@/core/services/services-context';
import type { SocialSignInProvider } from '@/core/services/sign-in';

import { useCompleteSignIn } from '../../../data/use-complete-sign-in';
import { strings } from '../../../strings';
import { ProviderButton } from './_provider-button';
import { RequestError } from './_request-error';

/** The providers that both this device and the server are configured for. */
function useAvailableProviders(): SocialSignInProvider[] {
  const { socialSignInProviders } = useServices();
  const { data } = useApiQuery('listSignInProviders', {});
  return socialSignInProviders.filter(({ name }) =>
    data?.providers.includes(name)
  );
}

export function SocialSignIn(): ReactNode {
  const providers = useAvailableProviders();
  const verification = useApiMutation('verifySocialCredential', {
    onSuccess: useCompleteSignIn(),
  });
  const [status, setStatus] = useState<'idle' | 'prompting' | 'unavailable'>(
    'idle'
  );

  async function signInWithProvider(
    provider: SocialSignInProvider
  ): Promise<void> {
    verification.reset();
    setStatus('prompting');
    const result = await provider.requestCredential();
    setStatus(
      result.isErr() && result.error === 'unavailable' ? 'unavailable' : 'idle'
    );
    if (result.isOk())
      verification.mutate({
        body: { provider: provider.name, ...result.value },
      });
  }

  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {strings.welcome.or}
      </Text>
      {status === 'unavailable' && (
        <Banner message={strings.welcome.providerUnavailable} />
      )}
      <RequestError error={verification.error} />
      {providers.map((provider) => (
        <ProviderButton
          key={provider.name}
          name={provider.name}
          isDisabled={status === 'prompting' || verification.isPending}
          onPress={() => void signInWithProvider(provider)}
        />
      ))}
    </>
  );
}
