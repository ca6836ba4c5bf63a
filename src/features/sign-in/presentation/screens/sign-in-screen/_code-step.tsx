import { type ReactNode, useState } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { AlertText } from '@/core/components/alert-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Spinner } from '@/core/components/spinner';
import { Text } from '@/core/components/text';
import { useAnnouncement } from '@/core/hooks/use-announcement';

import { useCompleteSignIn } from '../../../data/use-complete-sign-in';
import { strings } from '../../../strings';
import { CodeInput } from './_code-input';
import { RequestError } from './_request-error';
import { useBackAction } from './_use-back-action';
import { useResendCountdown } from './_use-resend-countdown';

interface CodeStepProps {
  readonly email: string;
  readonly onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { showToast } = useOverlays();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  useBackAction(onBack);
  useAnnouncement(strings.code.title);

  const verification = useApiMutation('verifyEmailCode', {
    onSuccess: useCompleteSignIn(),
    onError(error) {
      if (!error.isTransient) setCode('');
    },
  });
  const codeRequest = useApiMutation('sendEmailCode', {
    onSuccess() {
      verification.reset();
      setCode('');
      restartCountdown();
      showToast(strings.code.resent);
    },
  });
  const verifyCode = (digits: string): void =>
    verification.mutate({ body: { email, code: digits } });

  function changeCode(digits: string): void {
    if (verification.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === LIMITS.auth.codeLength) verifyCode(digits);
    else verification.reset();
  }

  return (
    <ScrollScreen
      title={strings.code.title}
      offlineMessage={null}
      onClose={onBack}
    >
      <Text color="textSecondary">
        {strings.code.sentTo}
        <Text variant="bodyStrong">{email}</Text>
        {strings.code.lifetime}
      </Text>
      <CodeInput
        value={code}
        isInvalid={verification.error?.isTransient === false}
        onChange={changeCode}
      />
      {verification.isPending && (
        <Row gap="sm" justify="center">
          <Spinner />
          <AlertText role="status" variant="callout" color="textSecondary">
            {strings.code.verifying}
          </AlertText>
        </Row>
      )}
      <RequestError
        error={verification.error}
        onRetry={() => verifyCode(code)}
      />
      <RequestError error={codeRequest.error} />
      <Column gap="xs">
        {remainingSeconds > 0 ? (
          <Column paddingY="lg">
            <Text variant="callout" color="textSecondary" isCentered>
              {strings.code.resendIn(remainingSeconds)}
            </Text>
          </Column>
        ) : (
          <Button
            label={strings.code.resend}
            variant="tinted"
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate({ body: { email } })}
          />
        )}
        <Button
          label={strings.code.changeEmail}
          variant="plain"
          onPress={onBack}
        />
      </Column>
    </ScrollScreen>
  );
}
