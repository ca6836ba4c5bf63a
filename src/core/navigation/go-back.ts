import { router, useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';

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

/** Closes a screen that a link opened without its input, and no screen below it. */
export function useGoBackIf(isInputMissing: boolean): void {
  const navigation = useNavigation();
  // The imported `router` throws while a link is still launching the app.
  const { back, dismissTo } = useRouter();
  useEffect(() => {
    if (!isInputMissing) return;
    if (navigation.canGoBack()) back();
    else dismissTo('/');
  }, [isInputMissing, navigation, back, dismissTo]);
}
