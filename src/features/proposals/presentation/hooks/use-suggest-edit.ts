import { router } from 'expo-router';

import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

import type { SuggestionTarget } from '../../domain/entry';

/** Returns a function that opens the suggestion form, after sign-in. */
export function useSuggestEdit(): (target: SuggestionTarget) => void {
  return useRequireSignIn((target: SuggestionTarget) =>
    router.navigate({ pathname: '/edits/new', params: { ...target } })
  );
}
