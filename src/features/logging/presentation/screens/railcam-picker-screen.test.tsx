import { screen, userEvent } from '@testing-library/react-native';

import { renderLogging } from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';

test('accepts a typed name of the maximum length', async () => {
  const name = 'W'.repeat(80);
  await renderLogging();
  await pressControl('radio', 'Railcam');
  await pressButton(/Choose a railcam/);

  await userEvent.type(await screen.findByRole('searchbox'), name);

  expect(screen.getByText(`Use “${name}”`)).toBeOnTheScreen();
});

test('labels the chosen railcam with the name of its field', async () => {
  await renderLogging();
  await pressControl('radio', 'Railcam');
  await pressButton(/Choose a railcam/);
  await userEvent.type(await screen.findByRole('searchbox'), 'Elkhart');

  await pressButton(/Use “Elkhart”/);

  expect(
    await screen.findByRole('button', { name: 'Railcam, Elkhart' })
  ).toBeOnTheScreen();
});
