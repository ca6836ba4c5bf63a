import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '@/core/api/error-message';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Screen, type ScreenProps } from '@/core/components/screen/screen';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import type { Position } from '@/core/geography/position';
import { useLocality } from '@/features/tracks/data/use-locality';
import { PinMap } from '@/features/tracks/presentation/components/pin-map';

import { useHomePosition } from '../../data/use-current-user';
import { useUpdateCurrentUser } from '../../data/use-update-current-user';
import { strings } from '../../strings';
import { HomePin } from './home-pin';

const HOME_ZOOM = 9;

function PinSummary({
  position,
}: {
  readonly position: Position | null;
}): ReactNode {
  const localityName = useLocality(position)?.locality;
  return (
    <Row gap="md" paddingY="xs">
      <IconCircle
        icon={position ? House : MapPin}
        tone={position ? 'primary' : 'neutral'}
        size="md"
      />
      <Column isFlexible>
        <StatusText variant="bodyStrong">
          {position
            ? (localityName ?? strings.home.pinDropped)
            : strings.home.noPin}
        </StatusText>
        {position && (
          <Text variant="caption" color="textSecondary">
            {strings.home.adjustPin}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function HomeLocationPurpose(): ReactNode {
  return (
    <Text variant="callout" color="textSecondary">
      {strings.home.purpose}
    </Text>
  );
}

interface HomeLocationEditorProps extends Pick<
  ScreenProps,
  'title' | 'kind' | 'actions'
> {
  readonly onSaved: () => void;
}

/** A whole screen. Mount it once the account has loaded. */
export function HomeLocationEditor({
  onSaved,
  ...screenProps
}: HomeLocationEditorProps): ReactNode {
  const [position, setPosition] = useState(useHomePosition());
  const userUpdate = useUpdateCurrentUser();

  function movePin(nextPosition: Position): void {
    setPosition(nextPosition);
    if (userUpdate.isError) userUpdate.reset();
  }

  function saveHome(): void {
    if (!position) return;
    userUpdate.mutate(
      { body: { homeLat: position.lat, homeLng: position.lng } },
      { onSuccess: onSaved }
    );
  }

  return (
    <Screen
      title={strings.home.title}
      {...screenProps}
      offlineMessage={strings.home.offline}
      toolbar={<HomeLocationPurpose />}
      footer={
        <>
          <PinSummary position={position} />
          {userUpdate.error && (
            <Banner
              message={getErrorMessage(userUpdate.error, strings.home.errors)}
            />
          )}
          <Button
            label={strings.home.save}
            isDisabled={!position}
            isLoading={userUpdate.isPending}
            requiresNetwork
            onPress={saveHome}
          />
        </>
      }
    >
      <PinMap
        position={position}
        onChange={movePin}
        pinZoom={HOME_ZOOM}
        marker={{
          id: 'home',
          content: <HomePin />,
          appearanceKey: 'home',
          accessibilityLabel: strings.home.pin,
        }}
      />
    </Screen>
  );
}
