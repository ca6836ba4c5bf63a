import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createValidDraft } from '@/test/drafts';
import { createFakeServices } from '@/test/fake-services';
import { createFakeNetwork } from '@/test/fake-services/network';
import { fillRequiredFields, renderLogging } from '@/test/log-form';
import { storeOutboxItems } from '@/test/outbox';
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

describe('an outbox item that is open in a lower form is not sent', () => {
  /** Offline, edits the item `first`, and then `upperId` in a form above it. */
  async function openTwoEditForms(upperId) {
    await storeOutboxItems([
      createValidDraft({ id: 'first' }),
      createValidDraft({ id: 'second' }),
    ]);
    const app = await renderLogging({
      url: '/log?sightingId=first',
      services: createFakeServices({
        network: createFakeNetwork({ isInitiallyConnected: false }),
      }),
    });
    await act(() => router.push('/outbox'));
    await act(() => router.push(`/log?sightingId=${upperId}`));
    return app;
  }

  async function reconnectAndGetPostedIds(app) {
    await app.setOnline(true);
    await app.advanceTime(1000);
    return app.api.getInputs('createSighting').map(({ body }) => body.id);
  }

  test('while the upper form is open', async () => {
    const app = await openTwoEditForms('second');

    expect(await reconnectAndGetPostedIds(app)).toEqual([]);
  });

  test.each(['first', 'second'])(
    'after the upper form for %j closes',
    async (upperId) => {
      const app = await openTwoEditForms(upperId);

      await pressButton('Close');

      expect(await reconnectAndGetPostedIds(app)).toEqual(['second']);
    }
  );
});
