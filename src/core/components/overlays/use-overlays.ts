import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ApiError } from '../../api/api-error';
import { type ErrorMessages, getErrorMessage } from '../../api/error-message';
import { type Session, useSession } from '../../session/session-context';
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
  /** For the result of a sign-out. It shows only while nobody is signed in. */
  readonly showGuestToast: (message: string) => void;
}

/**
 * A toast is for the account of the render that returned its function, so a
 * response that arrives after a sign-out shows none.
 */
export function useOverlays(): Overlays {
  const store = useStoreApi(overlayStore);
  const { session, getLatestSession } = useSession();
  return useMemo((): Overlays => {
    function openModal(state: Partial<OverlayState>): void {
      Keyboard.dismiss();
      store.setState(state);
    }
    function openToast(recipient: Session | null, toast: Toast): void {
      if (getLatestSession()?.userId !== recipient?.userId) return;
      AccessibilityInfo.announceForAccessibility(toast.message);
      store.setState({ toast });
    }
    function showApiError(error: unknown, messages?: ErrorMessages): void {
      // This error may already have ended `session`, and explains the sign-out.
      const isForGuest =
        error instanceof ApiError &&
        error.code === 'unauthenticated' &&
        !getLatestSession();
      openToast(isForGuest ? null : session, {
        message: getErrorMessage(error, messages),
        isError: true,
      });
    }
    return {
      showConfirmation: (confirmation) => openModal({ confirmation }),
      showMenu: (menu) => openModal({ menu }),
      showToast: (message) => openToast(session, { message, isError: false }),
      showErrorToast: (message) =>
        openToast(session, { message, isError: true }),
      showApiError,
      showGuestToast: (message) => openToast(null, { message, isError: false }),
    };
  }, [store, session, getLatestSession]);
}
