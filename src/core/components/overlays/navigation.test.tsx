import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { Button } from '../button';
import { useOverlays } from './use-overlays';

const title = 'Delete it?';

test.each([
  ['showMenu', { title, items: [] }],
  ['showConfirmation', { title, message: '', confirmLabel: 'Delete' }],
])(
  'a link to another screen closes what %s opened',
  async (methodName, content) => {
    function OverlayScreen() {
      const showOverlay = useOverlays()[methodName];
      return <Button label="Open" onPress={() => showOverlay(content)} />;
    }
    await renderScreen(OverlayScreen);
    await pressButton('Open');
    await screen.findByText(title);

    await act(() => router.navigate('/sighting/other'));

    expect(screen.queryByText(title)).toBeNull();
  }
);
