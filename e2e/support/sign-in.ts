import { expect, type Page } from '@playwright/test';

import { getEmailCode } from './accounts';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Requests and enters a code on the open sign-in screen. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getEmailCode(email));
}
