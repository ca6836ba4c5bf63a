import { screen } from '@testing-library/react-native';

import { createPage, throwApiError } from '@/test/fake-api';
import { createGiveaway } from '@/test/giveaways';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { GiveawayManagerScreen } from '.';

function renderManager(values, api) {
  return renderScreen(GiveawayManagerScreen, {
    user: createCurrentUser({ role: 'moderator' }),
    api: {
      listManagedGiveaways: () => createPage([createGiveaway(values)]),
      ...api,
    },
  });
}

test('names the winner after a confirmed draw', async () => {
  const winner = { id: 'ben', handle: 'berea_ben', avatarUrl: null };
  await renderManager(
    { phase: 'ended' },
    { drawGiveaway: () => createGiveaway({ winner }) }
  );

  await pressButton('Draw winner');
  await pressButton('Draw');

  expect(await screen.findByText('@berea_ben won.')).toBeOnTheScreen();
});

test('offers to close an ended giveaway that has no entries', async () => {
  await renderManager({ phase: 'ended', entryCount: 0 });

  expect(
    await screen.findByRole('button', { name: 'Close giveaway' })
  ).toBeOnTheScreen();
});

test('offers no draw before the end', async () => {
  await renderManager({ phase: 'open' });
  await screen.findByText('Win a steam calendar');

  expect(screen.queryByRole('button', { name: 'Draw winner' })).toBeNull();
});

test('shows why a draft cannot open', async () => {
  await renderManager(
    { phase: 'draft' },
    { openGiveaway: () => throwApiError(409, 'giveaway_end_passed') }
  );

  await pressButton('Open');
  await pressButton('Open giveaway');

  expect(
    await screen.findByText('Its end time has passed. Edit the draft first.')
  ).toBeOnTheScreen();
});

test('deletes a draft after confirmation', async () => {
  const { api } = await renderManager({ id: 'draft', phase: 'draft' });

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(api.getInputs('deleteGiveaway')).toEqual([{ path: { id: 'draft' } }]);
});

test('gives a card no label that would replace its text in TalkBack', async () => {
  await renderManager({ title: 'Win a lantern' });

  await screen.findByText('Win a lantern');

  expect(screen.queryByLabelText('Win a lantern')).toBeNull();
});
