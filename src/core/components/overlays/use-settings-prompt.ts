import { strings } from '../../i18n/strings';
import { useServices } from '../../services/services-context';
import { type Confirmation, useOverlays } from './use-overlays';

/** Returns a function that offers the system settings after a denied permission. */
export function useSettingsPrompt(): (
  text: Pick<Confirmation, 'title' | 'message'>
) => void {
  const { openSystemSettings } = useServices();
  const { showConfirmation } = useOverlays();
  return (text) =>
    showConfirmation({
      ...text,
      confirmLabel: strings.openSettings,
      cancelLabel: strings.notNow,
      onConfirm: openSystemSettings,
    });
}
