import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/core/api/error-message';
import { Button } from '@/core/components/button';
import { RowGroup } from '@/core/components/card';
import { Field } from '@/core/components/form/field';
import { ListRow } from '@/core/components/list-row';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { useAnnouncement } from '@/core/hooks/use-announcement';
import { useStoreState } from '@/core/stores/use-store';
import { themePreferenceStore } from '@/core/theme/theme-preference';
import { useSignOut } from '@/features/auth/data/use-sign-out';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';
import { handleSchema } from '@/features/auth/domain/handle';
import { HandleField } from '@/features/auth/presentation/components/handle-field';
import { strings as authStrings } from '@/features/auth/strings';
import { MAIN_RULES } from '@/features/legal/presentation/legal-pages';

import { strings } from '../../../strings';
import { useBackAction } from './_use-back-action';

const formSchema = z.object({ handle: handleSchema });

export function HandleStep(): ReactNode {
  const signOut = useSignOut();
  const userUpdate = useUpdateCurrentUser();
  const theme = useStoreState(
    themePreferenceStore,
    (state) => state.preference
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: '' },
  });
  useBackAction(signOut);
  useAnnouncement(strings.handle.title);

  const saveHandle = handleSubmit(({ handle }) =>
    userUpdate.mutate(
      { body: { handle, theme } },
      {
        onError: (error) =>
          setError(
            'handle',
            { message: getErrorMessage(error, authStrings.handle.errors) },
            { shouldFocus: true }
          ),
      }
    )
  );

  return (
    <ScrollScreen
      title={strings.handle.title}
      offlineMessage={strings.handle.offline}
      onClose={() => void signOut()}
      footer={
        <Button
          label={strings.handle.submit}
          isLoading={userUpdate.isPending}
          requiresNetwork
          onPress={() => void saveHandle()}
        />
      }
    >
      <Text color="textSecondary">{strings.handle.introduction}</Text>
      <HandleField
        control={control}
        name="handle"
        placeholder={strings.handle.placeholder}
        enterKeyHint="done"
      />
      <Field label={strings.handle.rules}>
        <RowGroup>
          {MAIN_RULES.map(({ title, icon }) => (
            <ListRow key={title} title={title} icon={icon} />
          ))}
          <ListRow
            title={strings.handle.readRules}
            icon={ScrollText}
            tone="neutral"
            onPress={() => router.navigate('/legal/rules')}
          />
        </RowGroup>
      </Field>
    </ScrollScreen>
  );
}
