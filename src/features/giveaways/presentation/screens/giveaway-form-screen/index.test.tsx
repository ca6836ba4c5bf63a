import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';

import { throwApiError } from '@/test/fake-api';
import { createGiveaway } from '@/test/giveaways';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { EditGiveawayScreen, NewGiveawayScreen } from '.';

const user = createCurrentUser({ role: 'moderator' });

function renderDraft(api) {
  return renderScreen(EditGiveawayScreen, {
    user,
    route: 'moderation/giveaways/[id]',
    url: '/moderation/giveaways/draft',
    api: { getManagedGiveaway: () => createGiveaway({ id: 'draft' }), ...api },
  });
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('creates a draft from the typed terms', async () => {
  const { api } = await renderScreen(NewGiveawayScreen, { user });
  await fillField('Title', ' Win a scanner ');
  await fillField('Prize', 'A handheld scanner.');
  await fillField('Sightings needed to enter', '12');

  await pressButton('Save draft');

  expect(api.getInputs('createGiveaway')).toMatchObject([
    {
      body: {
        title: 'Win a scanner',
        description: 'A handheld scanner.',
        minSightings: 12,
      },
    },
  ]);
});

test('returns from an edited draft once it is saved', async () => {
  const app = await renderDraft({ updateGiveaway: () => undefined });
  await fillField('Title', 'Win a lantern');

  await pressButton('Save draft');

  await screen.findByText('Draft saved.');
  expect(app.getPathname()).toBe('/');
});

test('stays on the next screen when a save ends after the form has closed', async () => {
  const app = await renderDraft({
    updateGiveaway: () => delay(5000).then(() => createGiveaway()),
  });
  await pressButton('Save draft');
  await act(() => router.replace('/moderation'));

  await app.advanceTime(5000);

  expect(app.getPathname()).toBe('/moderation');
});

test.each([
  ['Title', ' ', 'Enter a title.'],
  ['Title', 'a'.repeat(61), 'Keep it to 60 characters.'],
  ['Sightings needed to enter', '2.5', 'Enter a whole number from 0 to 1,000.'],
])('refuses %s %j', async (label, text, expected) => {
  await renderDraft();
  await fillField(label, text);

  await pressButton('Save draft');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('reports an end before the start at the field and in the footer', async () => {
  await renderDraft();
  await fireEvent(
    await screen.findByLabelText('Ends'),
    'change',
    new Date('2019-01-01')
  );

  await pressButton('Save draft');

  expect(
    await screen.findAllByText('The end must be after the start.')
  ).toHaveLength(2);
});

test('keeps the typed text when the server refuses', async () => {
  await renderDraft({
    updateGiveaway: () => throwApiError(409, 'giveaway_not_draft'),
  });
  await fillField('Title', 'Win a lantern');

  await pressButton('Save draft');

  await screen.findByText('This giveaway is already open, so it can’t change.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Win a lantern');
});
