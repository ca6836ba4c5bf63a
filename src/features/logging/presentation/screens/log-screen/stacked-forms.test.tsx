import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillRequiredFields, renderLogging } from '@/test/log-form';
import { pressButton } from '@/test/press';

/** Opens a second form above the first, as a notification's screen can. */
async function openSecondForm() {
  const app = await renderLogging();
  await fillRequiredFields('8099,');
  await act(() => router.navigate('/outbox'));
  await act(() => router.navigate('/log'));
  await app.advanceTime(100);
  return app;
}

test('a form shows the changes that a form above it saved', async () => {
  const { advanceTime } = await openSecondForm();
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Horn salute');
  await pressButton('Close');
  await pressButton('Save draft');

  await act(() => router.back());
  await advanceTime(100);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Horn salute');
});

test('a form drops the draft that a form above it discarded', async () => {
  const { advanceTime } = await openSecondForm();
  await pressButton('Close');
  await pressButton('Discard sighting');

  await act(() => router.back());
  await advanceTime(100);

  expect(screen.getByLabelText('Locomotives')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
});
