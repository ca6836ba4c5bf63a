import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Chip } from '@/core/components/chip';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import type { Position } from '@/core/geography/position';
import { strings as coreStrings } from '@/core/i18n/strings';
import type { DeviceError } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';
import { ChromeFontScale } from '@/core/theme/font-scale-limit';

import { strings } from '../../../strings';
import { townPicker } from '../../town-picker';
import { useLocationGrantListener } from '../../use-location-grant-listener';

interface PinControlsProps {
  readonly canUseDeviceLocation: boolean;
  readonly onSelect: (position: Position) => void;
}

/** Sets the pin without a map gesture, which a screen reader cannot aim. */
export function PinControls({
  canUseDeviceLocation,
  onSelect,
}: PinControlsProps): ReactNode {
  const openTownPicker = townPicker.useOpen();
  const { location, openSystemSettings } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | DeviceError>(
    'idle'
  );
  useLocationGrantListener(status === 'permission_denied', () =>
    setStatus('idle')
  );

  const searchProps = {
    icon: Search,
    onPress: () => openTownPicker(null, onSelect),
  };

  async function locateDevice(): Promise<void> {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.isOk() ? 'idle' : result.error);
    if (result.isOk()) onSelect(result.value);
  }

  return (
    <Column
      gap="sm"
      paddingX="lg"
      paddingY="md"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Row gap="sm" justify="center" style={styles.overlay}>
        {canUseDeviceLocation ? (
          <>
            <Chip
              icon={LocateFixed}
              label={
                status === 'locating'
                  ? strings.locating
                  : strings.useCurrentLocation
              }
              isFloating
              isDisabled={status === 'locating'}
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
      <ChromeFontScale>
        {status !== 'idle' && status !== 'locating' && (
          <Banner
            tone="warning"
            isAnnounced
            message={strings.locationErrors[status]}
            action={
              status === 'permission_denied'
                ? {
                    label: coreStrings.openSettings,
                    onPress: openSystemSettings,
                  }
                : undefined
            }
          />
        )}
      </ChromeFontScale>
    </Column>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
