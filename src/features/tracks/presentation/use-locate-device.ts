import { useState } from 'react';

import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSettingsPrompt } from '@/core/components/overlays/use-settings-prompt';
import type { Position } from '@/core/geography/position';
import type { DeviceError } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';

import { strings } from '../strings';

interface DeviceLocator {
  readonly isLocating: boolean;
  readonly locateDevice: () => Promise<void>;
}

/** A permission error opens a settings prompt, and any other error a toast. */
export function useLocateDevice(
  onLocate: (position: Position) => void,
  errorMessages: Readonly<Record<DeviceError, string>>,
  maxErrorM?: number
): DeviceLocator {
  const { location } = useServices();
  const { showErrorToast } = useOverlays();
  const showSettingsPrompt = useSettingsPrompt();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await location.getCurrentPosition({ maxErrorM });
    setIsLocating(false);
    if (result.isOk()) return onLocate(result.value);
    if (result.error === 'approximate_only')
      return showSettingsPrompt(strings.preciseLocationOff);

    const message = errorMessages[result.error];
    if (result.error === 'permission_denied')
      showSettingsPrompt({ title: strings.locationDeniedTitle, message });
    else showErrorToast(message);
  }

  return { isLocating, locateDevice };
}
