import { createUser, expect, pickPhotos, sendMessage, test } from '../support';

test("a message reaches the inbox, and the reply reaches the user's thread", async ({
  createDevice,
  moderatorPage,
}) => {
  const account = await createUser();
  const userPage = await createDevice({ account });

  await moderatorPage.goto('/moderation/inbox');
  await userPage.goto('/messages');

  await userPage
    .getByRole('textbox', { name: 'Message' })
    .fill('Which unit is this?');
  await userPage.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhotos(userPage.getByText('Choose from library'));
  await expect(
    userPage.getByRole('button', { name: 'Remove photo' })
  ).toBeVisible();
  await userPage.getByRole('button', { name: 'Send' }).click();

  await moderatorPage
    .getByRole('button', { name: `@${account.handle} · 1 unread` })
    .click();
  await expect(
    moderatorPage.getByRole('button', { name: 'Open photo' })
  ).toBeVisible();
  await moderatorPage
    .getByRole('textbox', { name: 'Message' })
    .fill('That is an SD70ACe.');
  await moderatorPage.getByRole('button', { name: 'Send' }).click();

  await expect(userPage.getByText('That is an SD70ACe.')).toBeVisible();
});

test('sending from the top of a long thread shows the new message', async ({
  createDevice,
}) => {
  const account = await createUser();
  await sendMessage(account, { text: 'Oldest' });
  await sendMessage(account, { text: 'Another line\n'.repeat(60) });
  const page = await createDevice({ account });
  await page.goto('/messages');
  await page.getByText('Oldest').scrollIntoViewIfNeeded();
  await page.getByRole('textbox', { name: 'Message' }).fill('Newest');

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  await expect(page.getByText('Newest')).toBeInViewport();
});
