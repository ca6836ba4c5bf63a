import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Input } from '@/core/components/form/input';

import { strings } from '../../../strings';
import { RequestError } from './_request-error';

const { invalidEmail } = strings.welcome;

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .max(LIMITS.auth.maxEmailLength, invalidEmail)
    .check(z.email(invalidEmail)),
});

export interface EmailFormProps {
  readonly initialEmail: string;
  readonly onCodeSent: (email: string) => void;
}

export function EmailForm({
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'email' });
  const codeRequest = useApiMutation('sendEmailCode', {
    onSuccess: (_result, { body }) => onCodeSent(body.email),
  });

  function submitEmail(): void {
    // A second request would invalidate the code in the first mail.
    if (codeRequest.isPending) return;
    void handleSubmit((body) => codeRequest.mutate({ body }))();
  }

  return (
    <>
      <Input
        aria-label={strings.welcome.email}
        placeholder={strings.welcome.email}
        icon={Mail}
        value={value}
        onChangeText={onChange}
        isInvalid={error !== undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      {error ? (
        <Banner key={formState.submitCount} message={invalidEmail} />
      ) : (
        <RequestError error={codeRequest.error} onRetry={submitEmail} />
      )}
      <Button
        label={strings.welcome.sendCode}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
