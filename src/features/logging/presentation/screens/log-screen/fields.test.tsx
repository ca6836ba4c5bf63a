import { fireEvent, screen } from '@testing-library/react-native';

import { RailroadPickerScreen } from '@/features/railroads/presentation/screens/railroad-picker-screen';
import {
  fillRequiredFields,
  postSighting,
  renderLogging,
  typeLocomotives,
} from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';

test('posts the railroad that is chosen in the picker', async () => {
  const app = await renderLogging({
    routes: { railroads: RailroadPickerScreen },
  });
  await typeLocomotives('4175');

  await pressButton('More');
  await pressControl('radio', RAILROADS.KCS.name);

  expect((await postSighting(app)).railroadId).toBe(RAILROADS.KCS.id);
});

test.each([
  [
    'Mark as DPU',
    [
      { number: '8099', isDpu: false },
      { number: '1069', isDpu: true },
    ],
  ],
  ['Make it the leader', [{ number: '1069' }, { number: '8099' }]],
  ['Remove', [{ number: '8099' }]],
])('"%s" on the second unit posts %j', async (menuLabel, expected) => {
  const app = await renderLogging();
  await fillRequiredFields('8099, 1069,');

  await pressButton('Options for NS 1069');
  await pressButton(menuLabel);

  expect((await postSighting(app)).locomotives).toMatchObject(expected);
});

test('posts the typed note', async () => {
  const app = await renderLogging();
  await fillRequiredFields();

  await fireEvent.changeText(screen.getByLabelText('Note'), 'Horn salute');

  expect((await postSighting(app)).note).toBe('Horn salute');
});
