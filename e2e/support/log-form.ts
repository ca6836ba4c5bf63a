import type { Page } from '@playwright/test';

/** Opens the form from the tab bar, and enters an NS train. */
export async function startSighting(
  page: Page,
  locomotiveText: string
): Promise<void> {
  await page
    .getByRole('button', { name: 'Log a sighting', exact: true })
    .last()
    .click();
  await page.getByRole('button', { name: 'Adjust location' }).waitFor();
  await page.getByRole('radio', { name: 'NS', exact: true }).click();
  await page.getByLabel('Locomotives').fill(locomotiveText);
  await page.getByLabel('Locomotives').press('Enter');
}
