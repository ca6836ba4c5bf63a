import type { Page } from '@playwright/test';

/** Opens the screen's "More options" menu, and presses the item `name`. */
export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}
