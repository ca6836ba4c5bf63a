import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/core/components/chip';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import type { Position } from '@/core/geography/position';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';
import { townPicker } from '../../town-picker';
import { useLocateDevice } from '../../use-locate-device';

interface PinControlsProps {
  readonly canUseDeviceLocation: boolean;
  readonly maxGpsErrorM: number | undefined;
  readonly onSelect: (position: Position) => void;
}

/** Sets the pin without a map gesture, which a screen reader cannot aim. */
export function PinControls({
  canUseDeviceLocation,
  maxGpsErrorM,
  onSelect,
}: PinControlsProps): ReactNode {
  const openTownPicker = townPicker.useOpen();
  const { isLocating, locateDevice } = useLocateDevice(
    onSelect,
    strings.locationErrors,
    maxGpsErrorM
  );

  const searchProps = {
    icon: Search,
    onPress: () => openTownPicker(null, onSelect),
  };

  return (
    <Row gap="sm" justify="center" paddingX="lg" style={styles.overlay}>
      {canUseDeviceLocation ? (
        <>
          <Chip
            icon={LocateFixed}
            label={isLocating ? strings.locating : strings.useCurrentLocation}
            isFloating
            isDisabled={isLocating}
            onPress={locateDevice}
          />
          <IconButton
            {...searchProps}
            accessibilityLabel={strings.townPicker.title}
          />
        </>
      ) : (
        <Chip {...searchProps} label={strings.townPicker.title} isFloating />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: SPACING.md,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});
