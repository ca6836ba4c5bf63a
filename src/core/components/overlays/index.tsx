import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UiKitProvider } from '../../theme/ui-kit-provider';
import { ActionMenu } from './_action-menu';
import { ConfirmationDialog } from './_confirmation-dialog';
import { Toast } from './_toast';

/** The root view, with the dialog, menu and toast that `useOverlays` opens. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <UiKitProvider>
            {children}
            <ActionMenu />
            <ConfirmationDialog />
            <Toast />
          </UiKitProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
