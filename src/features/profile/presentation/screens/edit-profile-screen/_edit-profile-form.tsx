import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '@/core/api/api-error';
import { getErrorMessage } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { FormTextField } from '@/core/components/form/form-text-field';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';
import type { CurrentUser } from '@/features/auth/data/use-current-user';
import { HandleField } from '@/features/auth/presentation/components/handle-field';
import { strings as authStrings } from '@/features/auth/strings';
import { usePhotoPicker } from '@/features/photos/presentation/use-photo-picker';
import { strings as photoStrings } from '@/features/photos/strings';

import { useSaveProfile } from '../../../data/use-save-profile';
import {
  type ProfileForm,
  profileFormSchema,
} from '../../../domain/profile-form';
import { strings } from '../../../strings';
import { EditProfileAvatar } from './_edit-profile-avatar';

const { edit } = strings;

export function EditProfileForm({
  user,
}: {
  readonly user: CurrentUser;
}): ReactNode {
  const { showToast } = useOverlays();
  const profileUpdate = useSaveProfile();
  const { control, handleSubmit, setError, formState } = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      handle: user.handle ?? '',
      bio: user.bio,
      avatar: { kind: 'unchanged' },
    },
  });
  const { field: avatar } = useController({ control, name: 'avatar' });
  const photoPicker = usePhotoPicker(({ uri }) => {
    avatar.onChange({ kind: 'picked', uri });
    AccessibilityInfo.announceForAccessibility(photoStrings.added);
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function showFailure(error: Error): void {
    if (error instanceof ApiError && error.code === 'handle_taken') {
      setError(
        'handle',
        { message: authStrings.handle.errors.handle_taken },
        { shouldFocus: true }
      );
    } else {
      setError('root', {
        message: getErrorMessage(error, photoStrings.uploadErrors),
      });
    }
  }

  const { dirtyFields } = formState;
  const submitForm = handleSubmit((values) => {
    // An unedited field may predate a change on another device.
    const changes = {
      handle: dirtyFields.handle ? values.handle : undefined,
      bio: dirtyFields.bio ? values.bio : undefined,
      avatar: values.avatar,
    };
    profileUpdate.mutate(changes, {
      onSuccess() {
        showToast(edit.saved);
        leaveScreen();
      },
      onError: showFailure,
    });
  });
  const failureMessage = formState.errors.root?.message;

  return (
    <ScrollScreen
      title={edit.title}
      offlineMessage={edit.offline}
      footer={
        <>
          {failureMessage && <Banner message={failureMessage} />}
          <Button
            label={edit.save}
            isDisabled={photoPicker.isProcessing}
            isLoading={profileUpdate.isPending}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      <EditProfileAvatar
        user={user}
        change={avatar.value}
        isProcessing={photoPicker.isProcessing}
        onPick={photoPicker.showSourceMenu}
        onRemove={() =>
          avatar.onChange({ kind: user.avatarUrl ? 'removed' : 'unchanged' })
        }
      />
      <HandleField control={control} name="handle" />
      <FormTextField
        control={control}
        name="bio"
        label={edit.bio}
        placeholder={edit.bioPlaceholder}
        characterLimit={LIMITS.accounts.maxBioLength}
        multiline
      />
    </ScrollScreen>
  );
}
