import { useFocusEffect, useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { useBottomBarLayout } from '@/core/components/overlays/snackbar-layout';
import { Screen } from '@/core/components/screen/screen';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings as coreStrings } from '@/core/i18n/strings';
import type { CameraHandle, CameraZoom } from '@/core/services/photos';
import { useServices } from '@/core/services/services-context';
import { ChromeFontScale } from '@/core/theme/font-scale-limit';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';
import { cameraPicker } from '../../camera-picker';
import { DarkTheme } from '../../components/dark-theme';
import { CameraShutter } from './_camera-shutter';

type CameraStatus = 'busy' | 'ready' | 'captureFailed' | 'unavailable';

const ZOOM_OPTIONS = [
  { value: 'wide', label: strings.camera.zoomLevels.wide },
  { value: 'medium', label: strings.camera.zoomLevels.medium },
  { value: 'tele', label: strings.camera.zoomLevels.tele },
] as const;

const SCREEN_PROPS = {
  kind: 'modal',
  title: strings.takePhoto,
  offlineMessage: null,
} as const;

export function CameraScreen(): ReactNode {
  const { Preview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const request = cameraPicker.useRequest();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('busy');
  const [zoom, setZoom] = useState<CameraZoom>('wide');
  const handleLayout = useBottomBarLayout();
  // A mounted preview keeps the camera running below another screen.
  const isFocused = useIsFocused();
  useFocusEffect(useCallback(() => () => setStatus('busy'), []));
  if (!request) return null;
  if (status === 'unavailable')
    return (
      <DarkTheme>
        <ScrollScreen {...SCREEN_PROPS}>
          <EmptyState
            {...strings.camera.unavailable}
            icon={CameraOff}
            isAnnounced
            action={{
              label: coreStrings.retry,
              onPress: () => setStatus('busy'),
            }}
          />
        </ScrollScreen>
      </DarkTheme>
    );

  // iOS also emits the ready event directly after a mount error.
  const handleReady = (): void =>
    setStatus((currentStatus) =>
      currentStatus === 'unavailable' ? currentStatus : 'ready'
    );

  const takePicture = async (): Promise<void> => {
    setStatus('busy');
    const result = await cameraRef.current?.takePicture();
    // The ref is empty if the user left the screen during the capture.
    if (cameraRef.current)
      result?.match(request.submitResult, () => setStatus('captureFailed'));
  };

  return (
    <DarkTheme>
      <Screen {...SCREEN_PROPS}>
        <Column isFlexible>
          {isFocused && (
            <Preview
              ref={cameraRef}
              zoom={zoom}
              onReady={handleReady}
              onError={() => setStatus('unavailable')}
            />
          )}
        </Column>
        <Column
          gap="lg"
          padding="lg"
          onLayout={handleLayout}
          style={{ paddingBottom: insets.bottom + SPACING.lg }}
        >
          {status === 'captureFailed' && (
            <ChromeFontScale>
              <Banner message={strings.camera.captureFailed} />
            </ChromeFontScale>
          )}
          <SegmentedControl
            accessibilityLabel={strings.camera.zoom}
            options={ZOOM_OPTIONS}
            value={zoom}
            onChange={setZoom}
          />
          <CameraShutter isDisabled={status === 'busy'} onPress={takePicture} />
        </Column>
      </Screen>
    </DarkTheme>
  );
}
