import { router } from 'expo-router';

import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

/** Returns a function that opens the form for a new sighting, after sign-in. */
export function useOpenLogForm(): () => void {
  return useRequireSignIn(() => router.navigate('/log'));
}
