import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useStoreApi, useStoreState } from '../../stores/use-store';
import { UiKitProvider } from '../../theme/ui-kit-provider';
import { ActionMenu } from './_action-menu';
import { ConfirmationDialog } from './_confirmation-dialog';
import { Toast } from './_toast';
import { overlayStore } from './use-overlays';

/** The root view, with the dialog, menu and toast that `useOverlays` opens. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isModalOpen = useStoreState(
    overlayStore,
    (state) => state.menu !== null || state.confirmation !== null
  );
  const store = useStoreApi(overlayStore);
  const pathname = usePathname();

  // A link or a notification can replace the screen that a modal acts on.
  useLayoutEffect(
    () => () => store.setState({ menu: null, confirmation: null }),
    [pathname, store]
  );

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <UiKitProvider>
            <View
              aria-hidden={isModalOpen}
              // Flattening would otherwise remount the screens' native views.
              collapsable={false}
              style={{ flex: 1 }}
            >
              {children}
            </View>
            <ActionMenu />
            <ConfirmationDialog />
            <Toast />
          </UiKitProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
