import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { createUser, expect, logSighting, test, uploadPhoto } from '../support';

interface Point {
  readonly x: number;
  readonly y: number;
}

const CENTER = { x: 195, y: 422 };
const DRAG_STEP_COUNT = 24;
const FRAME_DURATION_MS = 16;

/** The gallery sizes its gesture surface some frames after it has mounted. */
async function openViewer(page: Page): Promise<void> {
  const author = await createUser();
  const photoKeys = [await uploadPhoto(author), await uploadPhoto(author)];
  const id = await logSighting(author, { lat: 45.6, lng: -107.5, photoKeys });
  await page.clock.install();
  await page.goto(`/sighting/${id}`);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const gestureSurface = page.getByTestId('root').locator('div').last();
  await expect(gestureSurface).toHaveCSS('width', '390px');
}

/** Gestures have time limits, so CPU load must not advance the page's clock. */
async function runWithPausedClock(
  page: Page,
  performGesture: () => Promise<void>
): Promise<void> {
  await page.clock.pauseAt(addMinutes(Date.now(), 1));
  await performGesture();
  await page.clock.resume();
}

/** Moves one step per frame. */
function dragPointer(page: Page, from: Point, to: Point): Promise<void> {
  return runWithPausedClock(page, async () => {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const progress = (step / DRAG_STEP_COUNT) ** 2;
      await page.mouse.move(
        from.x + (to.x - from.x) * progress,
        from.y + (to.y - from.y) * progress
      );
      await page.clock.runFor(FRAME_DURATION_MS);
    }
    await page.mouse.up();
  });
}

test('a swipe shows the next photo', async ({ createDevice }) => {
  const page = await createDevice();
  await openViewer(page);

  await dragPointer(page, { ...CENTER, x: 360 }, { ...CENTER, x: 20 });

  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
});

test('a double tap zooms the photo', async ({ createDevice }) => {
  const page = await createDevice();
  await openViewer(page);
  const photo = page.getByTestId('child-0').locator('img').last();

  await runWithPausedClock(page, () => page.mouse.dblclick(CENTER.x, CENTER.y));

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(2 * 390);
});

test('a downward pull closes the viewer', async ({ createDevice }) => {
  const page = await createDevice();
  await openViewer(page);

  await dragPointer(page, CENTER, { ...CENTER, y: 700 });

  await expect(page.getByText('NS eastbound')).toBeVisible();
});
