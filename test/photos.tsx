import { Button } from '@/core/components/button';
import { CameraScreen } from '@/features/photos/presentation/screens/camera-screen';
import { usePhotoPicker } from '@/features/photos/presentation/use-photo-picker';

import { pressButton } from './press';
import { renderScreen, type ScreenOptions } from './render-screen';

/** Opens a photo picker's source menu. `onPhoto` receives each picked photo. */
export async function openPhotoSourceMenu(options: ScreenOptions = {}) {
  const onPhoto = jest.fn();
  function PickerScreen() {
    const { showSourceMenu } = usePhotoPicker(onPhoto);
    return <Button label="Add" onPress={showSourceMenu} />;
  }
  const app = await renderScreen(PickerScreen, {
    routes: { camera: CameraScreen },
    ...options,
  });
  await pressButton('Add');
  return { ...app, onPhoto };
}
