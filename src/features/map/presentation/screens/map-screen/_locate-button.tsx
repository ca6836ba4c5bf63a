import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSettingsPrompt } from '@/core/components/overlays/use-settings-prompt';
import type { Position } from '@/core/geography/position';
import { useServices } from '@/core/services/services-context';

import { strings } from '../../../strings';

interface LocateButtonProps {
  readonly onLocate: (position: Position) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactNode {
  const { location } = useServices();
  const { showErrorToast } = useOverlays();
  const showSettingsPrompt = useSettingsPrompt();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await location.getCurrentPosition();
    setIsLocating(false);
    if (result.isOk()) return onLocate(result.value);
    if (result.error !== 'permission_denied')
      return showErrorToast(strings.locate.unavailable);
    showSettingsPrompt({
      title: strings.locate.deniedTitle,
      message: strings.locate.deniedMessage,
    });
  }

  return (
    <IconButton
      icon={LocateFixed}
      accessibilityLabel={strings.locate.label}
      isDisabled={isLocating}
      onPress={() => void locateDevice()}
    />
  );
}
