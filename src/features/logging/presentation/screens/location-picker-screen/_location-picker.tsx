import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen/screen';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import type { Position } from '@/core/geography/position';
import { useNow } from '@/core/hooks/use-now';
import { useHomePosition } from '@/features/auth/data/use-current-user';
import { useLocality } from '@/features/tracks/data/use-locality';
import { PinMap } from '@/features/tracks/presentation/components/pin-map';

import { MAX_GPS_ERROR_M } from '../../../domain/draft';
import { strings } from '../../../strings';
import { createDraftMarker } from '../../draft-marker';
import { formatPosition } from '../../format-position';
import type { LocationPickerInput } from '../../pickers';

const HOME_REGION_ZOOM = 8;
const PIN_ZOOM = 14;

interface LocationPickerProps {
  readonly input: LocationPickerInput;
  readonly submitResult: (position: Position) => void;
}

export function LocationPicker({
  input,
  submitResult,
}: LocationPickerProps): ReactNode {
  const [position, setPosition] = useState(input.position);
  const locality = useLocality(position);
  const home = useHomePosition();
  const now = useNow();
  const isTrackside = input.source === 'trackside';

  return (
    <Screen
      kind="modal"
      title={strings.location.pickerTitle}
      offlineMessage={null}
      footer={
        <>
          <Column>
            <StatusText variant="calloutStrong" isCentered>
              {position
                ? joinDetails([locality?.locality, locality?.subdivision]) ||
                  formatPosition(position)
                : strings.location.noPin}
            </StatusText>
            <Text variant="caption" color="textSecondary" isCentered>
              {position
                ? strings.location.pickerHelp
                : strings.location.emptyPickerHelp}
            </Text>
          </Column>
          <Button
            label={strings.location.confirm}
            isDisabled={!position}
            onPress={() => position && submitResult(position)}
          />
        </>
      }
    >
      <PinMap
        position={position}
        onChange={setPosition}
        marker={createDraftMarker(input, now)}
        pinZoom={PIN_ZOOM}
        emptyCamera={
          home && isTrackside
            ? { center: home, zoom: HOME_REGION_ZOOM }
            : undefined
        }
        canUseDeviceLocation={isTrackside}
        maxGpsErrorM={MAX_GPS_ERROR_M}
      />
    </Screen>
  );
}
