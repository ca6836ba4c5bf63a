import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createApiClient } from '@/core/api/api-client';
import type { ApiError } from '@/core/api/api-error';
import type { Schemas } from '@/core/api/types';
import { useServices } from '@/core/services/services-context';
import type { TestLogin } from '@/core/services/sign-in';

import { useCompleteSignIn } from './use-complete-sign-in';

export function useTestLogin(): UseMutationResult<
  Schemas['SignInResult'],
  ApiError,
  TestLogin
> {
  const { apiUrl } = useServices();
  return useMutation({
    async mutationFn(login: TestLogin) {
      const token = await login.requestToken();
      const api = createApiClient({ apiUrl, token });
      return { token, user: await api.call('getCurrentUser', {}) };
    },
    onSuccess: useCompleteSignIn(),
  });
}
