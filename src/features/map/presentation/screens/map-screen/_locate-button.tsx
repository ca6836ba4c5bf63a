import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import type { Position } from '@/core/geography/position';
import { useLocateDevice } from '@/features/tracks/presentation/use-locate-device';

import { strings } from '../../../strings';

interface LocateButtonProps {
  readonly onLocate: (position: Position) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactNode {
  const { isLocating, locateDevice } = useLocateDevice(
    onLocate,
    strings.locate.errors
  );

  return (
    <IconButton
      icon={LocateFixed}
      accessibilityLabel={strings.locate.label}
      isDisabled={isLocating}
      onPress={() => void locateDevice()}
    />
  );
}
