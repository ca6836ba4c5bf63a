import { router, useNavigation } from 'expo-router';

/** A screen that a deep link opened has no history, and returns to the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** For after a request: it does nothing if the user has left the screen meanwhile. */
export function useGoBackIfFocused(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
