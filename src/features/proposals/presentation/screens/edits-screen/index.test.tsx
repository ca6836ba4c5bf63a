import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import { pressButton, pressControl } from '@/test/press';
import { createProposal } from '@/test/proposals';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { EditsScreen } from '.';

const user = createCurrentUser();

function renderEdits(proposal, api = {}) {
  return renderScreen(EditsScreen, {
    user,
    api: { listOpenProposals: () => createPage([proposal]), ...api },
  });
}

function findVoteUp() {
  return screen.findByRole('button', { name: 'Vote up' });
}

test('shows the old and the new value', async () => {
  await renderEdits(createProposal());

  expect(
    await screen.findByLabelText('Model: from C40-9 to AC44C6M')
  ).toBeOnTheScreen();
});

test('shows how many votes an edit still needs', async () => {
  await renderEdits(createProposal({ score: 2 }));

  expect(
    await screen.findByText('3 more to reach the moderators')
  ).toBeOnTheScreen();
});

test('shows the time left to vote', async () => {
  await renderEdits(createProposal());

  expect(await screen.findByText('9 days left')).toBeOnTheScreen();
});

test.each([
  [1, 'Model: from Unknown to AC44C6M'],
  [null, 'Model: AC44C6M'],
])('with targetId %s and no old value, reads %j', async (targetId, label) => {
  await renderEdits(
    createProposal({ targetId, previousValues: { model: null } })
  );

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("distinguishes a symbol's correction from a unit's", async () => {
  await renderEdits(createProposal({ targetType: 'symbol' }));

  expect(await screen.findByText('Symbol correction')).toBeOnTheScreen();
});

test('labels the link to the entry, because TalkBack skips its chip', async () => {
  await renderEdits(createProposal());

  expect(await screen.findByRole('link', { name: 'NS 4000' })).toHaveProp(
    'accessibilityLabel',
    'NS 4000'
  );
});

test('shows a vote before the server responds', async () => {
  await renderEdits(createProposal(), { castVote: neverRespond });

  await pressButton('Vote up');

  expect(screen.getByLabelText('Score +3')).toBeOnTheScreen();
});

test('changes the score by 2 when the vote is reversed', async () => {
  await renderEdits(createProposal({ viewerVote: -1 }));

  await pressButton('Vote up');

  expect(screen.getByLabelText('Score +4')).toBeOnTheScreen();
});

test('withdraws a vote that is pressed again', async () => {
  const app = await renderEdits(createProposal({ viewerVote: 1 }));

  await pressButton('Vote up');

  expect(app.api.getInputs('castVote')).toMatchObject([{ body: { value: 0 } }]);
});

test('shows the error of a refused vote', async () => {
  await renderEdits(createProposal(), {
    castVote: () => throwApiError(409, 'voting_closed'),
  });

  await pressButton('Vote up');

  expect(
    await screen.findByText('Voting on this edit has closed.')
  ).toBeOnTheScreen();
});

test('restores the score when the vote is refused', async () => {
  await renderEdits(createProposal(), {
    castVote: () => throwApiError(409, 'voting_closed'),
  });

  await pressButton('Vote up');

  await screen.findByText('Voting on this edit has closed.');
  expect(screen.getByLabelText('Score +2')).toBeOnTheScreen();
});

test('closes voting when the vote queues the edit', async () => {
  await renderEdits(createProposal({ score: 4 }), {
    castVote: () =>
      createProposal({ score: 5, viewerVote: 1, status: 'queued' }),
  });

  await pressButton('Vote up');

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(await findVoteUp()).toBeDisabled();
});

test("disables voting on the viewer's own edit", async () => {
  await renderEdits(createProposal({ proposer: user }));

  expect(await findVoteUp()).toBeDisabled();
});

test('disables voting offline', async () => {
  const app = await renderEdits(createProposal());
  await findVoteUp();

  await app.setOnline(false);

  expect(await findVoteUp()).toBeDisabled();
});

test('sends a guest who votes to sign in', async () => {
  const app = await renderScreen(EditsScreen, {
    api: { listOpenProposals: () => createPage([createProposal()]) },
  });

  await pressButton('Vote up');

  expect(app.getPathname()).toBe('/sign-in');
});

test("shows the outcome of the viewer's edits under Mine", async () => {
  await renderEdits(createProposal(), {
    listOwnProposals: () =>
      createPage([createProposal({ proposer: user, status: 'approved' })]),
  });

  await pressControl('radio', 'Mine');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('does not show a guest a vote that ends after sign-out', async () => {
  const response = Promise.withResolvers();
  const app = await renderScreen(EditsScreen, {
    user,
    Background: AccountScreen,
    api: {
      listOpenProposals: () => createPage([createProposal()]),
      castVote: () => response.promise,
    },
  });
  await pressButton('Vote up');
  await pressButton('Sign out');
  await app.advanceTime(100);

  response.resolve(createProposal({ score: 3, viewerVote: 1 }));
  await app.advanceTime(100);

  expect(await findVoteUp()).not.toBeSelected();
});
