import type { Page } from '@playwright/test';

import { createUser, expect, logSighting, test, uploadPhoto } from '../support';

const CENTER = { x: 195, y: 422 };
const DRAG_STEP_COUNT = 24;
const FRAME_DURATION_MS = 16;

async function openViewer(page: Page): Promise<void> {
  const author = await createUser();
  const photoKeys = [await uploadPhoto(author), await uploadPhoto(author)];
  const id = await logSighting(author, { lat: 45.6, lng: -107.5, photoKeys });
  await page.goto(`/sighting/${id}`);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
}

/** Explicit event times give the drag a velocity however busy the computer is. */
async function dragPointer(page: Page, from: typeof CENTER, to: typeof CENTER) {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  const sendEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    step: number
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: from.x + (to.x - from.x) * (step / DRAG_STEP_COUNT) ** 2,
      y: from.y + (to.y - from.y) * (step / DRAG_STEP_COUNT) ** 2,
      timestamp: (startTimeMs + step * FRAME_DURATION_MS) / 1000,
    });

  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await sendEvent('mouseMoved', step);
  }
  await sendEvent('mouseReleased', DRAG_STEP_COUNT);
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

  await page.mouse.dblclick(CENTER.x, CENTER.y);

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
