import type { UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/core/api/api-provider';
import { useAccountMutation } from '@/core/api/use-account-mutation';
import { useApiCache } from '@/core/api/use-api-cache';
import { useServices } from '@/core/services/services-context';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';
import { VISIBILITY_OPERATIONS } from '@/features/follows/data/visibility-operations';
import { uploadPhoto } from '@/features/photos/data/upload-photo';

import type { AvatarChange, ProfileForm } from '../domain/profile-form';

type ProfileChanges = Partial<ProfileForm> & Pick<ProfileForm, 'avatar'>;

/** Uploads a picked avatar, then saves every change in one request. */
export function useSaveProfile(): UseMutationResult<
  unknown,
  Error,
  ProfileChanges
> {
  const api = useApi();
  const cache = useApiCache();
  const { files } = useServices();
  const { mutateAsync: updateCurrentUser } = useUpdateCurrentUser();

  async function resolveAvatarKey(
    avatar: AvatarChange
  ): Promise<string | null | undefined> {
    if (avatar.kind === 'picked') return uploadPhoto(api, files, avatar.uri);
    return avatar.kind === 'removed' ? null : undefined;
  }

  return useAccountMutation<unknown, Error, ProfileChanges>({
    async mutationFn({ handle, bio, avatar }) {
      const avatarKey = await resolveAvatarKey(avatar);
      return updateCurrentUser({ body: { handle, bio, avatarKey } });
    },
    // These reads also hold the handle and the avatar.
    onSuccess: () => void cache.invalidate(VISIBILITY_OPERATIONS),
  });
}
