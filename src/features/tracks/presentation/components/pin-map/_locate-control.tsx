import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Chip } from '@/core/components/chip';
import { Column } from '@/core/components/layout';
import type { Position } from '@/core/geography/position';
import { strings as coreStrings } from '@/core/i18n/strings';
import type { DeviceError } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';
import { ChromeFontScale } from '@/core/theme/font-scale-limit';

import { strings } from '../../../strings';
import { useLocationGrantListener } from '../../use-location-grant-listener';

export function LocateControl({
  onLocated,
}: {
  readonly onLocated: (position: Position) => void;
}): ReactNode {
  const { location, openSystemSettings } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | DeviceError>(
    'idle'
  );
  useLocationGrantListener(status === 'permission_denied', () =>
    setStatus('idle')
  );

  async function locateDevice(): Promise<void> {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.isOk() ? 'idle' : result.error);
    if (result.isOk()) onLocated(result.value);
  }

  return (
    <Column
      gap="sm"
      paddingX="lg"
      paddingY="md"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Column style={{ alignSelf: 'center' }}>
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
      </Column>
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
