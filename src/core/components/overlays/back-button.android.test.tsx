import { screen } from '@testing-library/react-native';

import { pressAndroidBack, pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { Button } from '../button';
import { useOverlays } from './use-overlays';

function MenuScreen() {
  const { showMenu } = useOverlays();
  return (
    <Button
      label="Open"
      onPress={() => showMenu({ title: 'Options', items: [] })}
    />
  );
}

test('the back button closes a menu', async () => {
  await renderScreen(MenuScreen);
  await pressButton('Open');
  await screen.findByText('Options');

  await pressAndroidBack();

  expect(screen.queryByText('Options')).toBeNull();
});
