import { screen } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProposal } from '@/test/proposals';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { EditQueueScreen } from '.';

function renderQueue(values = {}) {
  let queue = [
    {
      ...createProposal({ status: 'queued', score: 5 }),
      currentValues: { model: 'C40-9' },
      isStale: false,
      ...values,
    },
  ];
  function clearQueue() {
    queue = [];
    return undefined;
  }
  return renderScreen(EditQueueScreen, {
    user: createCurrentUser({ role: 'moderator' }),
    api: {
      listQueuedProposals: () => createPage(queue),
      approveProposal: clearQueue,
      rejectProposal: clearQueue,
    },
  });
}

test('removes an approved edit from the queue', async () => {
  await renderQueue();

  await pressButton('Approve');

  expect(await screen.findByText('The queue is clear')).toBeOnTheScreen();
});

test('rejects an edit only after confirmation', async () => {
  const app = await renderQueue();

  await pressButton('Reject');
  expect(app.api.getInputs('rejectProposal')).toHaveLength(0);
  await pressButton('Reject edit');

  expect(app.api.getInputs('rejectProposal')).toHaveLength(1);
});

test('shows a stale edit against the current value', async () => {
  await renderQueue({ currentValues: { model: 'C40-9W' }, isStale: true });

  expect(
    await screen.findByLabelText('Model: from C40-9W to AC44C6M')
  ).toBeOnTheScreen();
});

test('shows the value that the voters of a stale edit saw', async () => {
  await renderQueue({ currentValues: { model: 'C40-9W' }, isStale: true });

  expect(
    await screen.findByText(/Voters saw Model: C40-9\.$/)
  ).toBeOnTheScreen();
});
