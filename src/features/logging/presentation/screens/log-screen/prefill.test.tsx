import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';

const { NS, UP } = RAILROADS;

async function openForm(railroad, number) {
  const params = { railroadId: railroad.id, number };
  await act(() => router.push({ pathname: '/log', params }));
  await screen.findByLabelText('Locomotives');
}

async function openFormOverDraft() {
  await renderLogging();
  await fillRequiredFields('8099');
  await pressButton('Close');
  await pressButton('Save draft');
  await openForm(UP, '4014');
}

test('the leader and its railroad are posted without typing', async () => {
  const app = await renderLogging({ url: '/' });

  await openForm(UP, '4014');

  expect(await postSighting(app)).toMatchObject({
    railroadId: UP.id,
    locomotives: [{ railroadId: UP.id, number: '4014' }],
  });
});

test('an untouched form closes without leaving a draft', async () => {
  await renderLogging({ url: '/' });
  await openForm(UP, '4014');
  await pressButton('Close');

  await openForm(NS, '1069');

  expect(
    screen.getByRole('button', { name: 'Options for NS 1069' })
  ).toBeOnTheScreen();
});

test('a stored draft is resumed instead', async () => {
  await openFormOverDraft();

  expect(screen.getByLabelText('Locomotives')).toHaveDisplayValue('8099');
});

test('starting over replaces a stored draft with the leader', async () => {
  await openFormOverDraft();

  await pressButton('Start over');
  await pressButton('Discard draft');

  expect(
    await screen.findByRole('button', { name: 'Options for UP 4014' })
  ).toBeOnTheScreen();
});

test('an invalid leader is ignored', async () => {
  await renderLogging({ url: '/' });

  await openForm(NS, '93??');

  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
});
