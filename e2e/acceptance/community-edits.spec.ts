import type { Page } from '@playwright/test';

import {
  type Account,
  createUser,
  expect,
  getRailroadId,
  test,
} from '../support';

async function proposeScheme(
  proposer: Account,
  number: string,
  scheme: string
) {
  const railroadId = await getRailroadId('BNSF');
  const { data: unit } = await proposer.api.get(
    `/roster/locomotives/${railroadId}/${number}`
  );
  const { data: proposal } = await proposer.api.post('/proposals', {
    targetType: 'locomotive',
    targetId: unit.entry.id,
    changes: { scheme },
    reason: 'It was repainted last month.',
  });
  return proposal.id;
}

function getCard(page: Page, text: string) {
  return page.getByTestId('proposal').filter({ hasText: text });
}

test('a fifth vote queues an edit, and approval updates the roster', async ({
  createDevice,
  moderatorPage,
}) => {
  const proposalId = await proposeScheme(
    await createUser(),
    '700',
    'Warbonnet'
  );
  for (let voteCount = 0; voteCount < 4; voteCount++) {
    const { api } = await createUser();
    await api.post(`/proposals/${proposalId}/vote`, { value: 1 });
  }

  const voterPage = await createDevice({ account: await createUser() });
  await voterPage.goto('/edits');
  const openCard = getCard(voterPage, 'Warbonnet');
  await expect(openCard).toContainText('+4');
  await openCard.getByRole('button', { name: 'Vote up' }).click();
  await expect(openCard).toContainText('In review');

  await moderatorPage.goto('/moderation/edits');
  await getCard(moderatorPage, 'Warbonnet')
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(moderatorPage.getByText('The roster is updated')).toBeVisible();

  await voterPage.goto('/locomotive/BNSF/700');
  await expect(voterPage.getByText('Warbonnet')).toBeVisible();
});

test('a proposer cannot vote on their own edit', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/roster');
  await page.getByRole('searchbox').fill('bnsf6500');
  await page.getByRole('img', { name: 'BNSF 6500' }).click();
  await page.getByRole('button', { name: 'Suggest correction' }).click();
  await page.getByLabel('Paint scheme').fill('Heritage III');
  await page.getByLabel('Reason').fill('It wears the swoosh logo.');
  await page.getByRole('button', { name: 'Submit for voting' }).click();
  await expect(page.getByText('Posted to community edits')).toBeVisible();
  await expect(page).toHaveURL('/locomotive/BNSF/6500');

  await page.goto('/edits');

  const card = getCard(page, 'Heritage III');
  await expect(card.getByRole('button', { name: 'Vote up' })).toBeDisabled();
  await expect(card.getByRole('button', { name: 'Vote down' })).toBeDisabled();
});
