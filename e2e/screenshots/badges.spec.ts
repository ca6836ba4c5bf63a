import { addMinutes } from 'date-fns';

import type { Schemas } from '@/core/api/types';

import {
  captureScreen,
  createUser,
  expect,
  logSighting,
  test,
  testQueryStates,
  transformItems,
} from '../support';

const CLOCK_STEP_MS = 100;
const ANIMATION_DURATION_MS = 1000;

test('badge celebration', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await logSighting(account);
  // The card has a dismissal timeout, so the clock advances only on request.
  await page.clock.install();
  await page.clock.pauseAt(addMinutes(Date.now(), 1));
  await page.goto('/badges');
  await expect
    .poll(
      async () => {
        await page.clock.runFor(CLOCK_STEP_MS);
        return page.getByText('Badge earned').isVisible();
      },
      { intervals: [CLOCK_STEP_MS] }
    )
    .toBe(true);
  await page.clock.runFor(ANIMATION_DURATION_MS);
  await captureScreen(page, 'badges-celebration');
});

test('badges with none earned', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/badges');
  await expect(page.getByText('0 of 4 earned')).toBeVisible();
  await captureScreen(page, 'badges-empty');
});

test('badges with all earned', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await transformItems<Schemas['Badge']>(page, '/badges', (badge) => ({
    ...badge,
    earnedAt: new Date().toISOString(),
  }));
  await page.goto('/badges');
  await expect(page.getByText('4 of 4 earned')).toBeVisible();
  await captureScreen(page, 'badges-complete');
});

testQueryStates({
  name: 'badges',
  path: '/badges',
  apiPath: '/badges',
  loadedText: 'Ten Railroads',
  guestText: 'Sign in to continue',
});
