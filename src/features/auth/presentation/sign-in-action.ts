import { router } from 'expo-router';

import { strings } from '../strings';

/** The action of an empty state that a guest sees. */
export const SIGN_IN_ACTION = {
  label: strings.signIn,
  onPress: (): void => router.navigate('/sign-in'),
};
