import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { Button } from '../button';
import { useOverlays } from './use-overlays';

const CONFIRMATION = {
  title: 'Delete it?',
  message: 'It cannot be restored.',
  confirmLabel: 'Delete',
  onConfirm: jest.fn(),
};

function DeleteScreen() {
  const { showConfirmation } = useOverlays();
  return <Button label="Open" onPress={() => showConfirmation(CONFIRMATION)} />;
}

beforeEach(async () => {
  await renderScreen(DeleteScreen);
  await pressButton('Open');
  await screen.findByText('Delete it?');
});

test('a dialog hides the screen from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('closing the dialog exposes the screen again', async () => {
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
