import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { type ErrorMessages, getErrorMessage } from '../../api/error-message';
import { defineStore } from '../../stores/define-store';
import { useStoreApi } from '../../stores/use-store';

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

export interface MenuItem {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isDestructive?: boolean;
  readonly requiresNetwork?: boolean;
  readonly onPress: () => void;
}

interface Menu {
  readonly title?: string;
  readonly items: readonly MenuItem[];
}

interface Toast {
  readonly message: string;
  readonly isError: boolean;
}

interface OverlayState {
  readonly confirmation: Confirmation | null;
  readonly menu: Menu | null;
  readonly toast: Toast | null;
  /** The number of mounted `useSnackbarSuppression` callers. */
  readonly suppressionCount: number;
}

export const overlayStore = defineStore<OverlayState>({
  scope: 'device',
  initialState: {
    confirmation: null,
    menu: null,
    toast: null,
    suppressionCount: 0,
  },
});

interface Overlays {
  readonly showConfirmation: (confirmation: Confirmation) => void;
  readonly showMenu: (menu: Menu) => void;
  readonly showToast: (message: string) => void;
  readonly showErrorToast: (message: string) => void;
  /** For a failed action that has no form to show its refusal inline. */
  readonly showApiError: (error: unknown, messages?: ErrorMessages) => void;
}

export function useOverlays(): Overlays {
  const store = useStoreApi(overlayStore);
  return useMemo((): Overlays => {
    function openModal(state: Partial<OverlayState>): void {
      Keyboard.dismiss();
      store.setState(state);
    }
    function openToast(message: string, isError: boolean): void {
      AccessibilityInfo.announceForAccessibility(message);
      store.setState({ toast: { message, isError } });
    }
    return {
      showConfirmation: (confirmation) => openModal({ confirmation }),
      showMenu: (menu) => openModal({ menu }),
      showToast: (message) => openToast(message, false),
      showErrorToast: (message) => openToast(message, true),
      showApiError: (error, messages) =>
        openToast(getErrorMessage(error, messages), true),
    };
  }, [store]);
}
