import { captureScreen, createUser, expect, test } from '../support';

test('camera', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(
    page.getByRole('button', { name: 'Take picture' })
  ).toBeEnabled();
  await captureScreen(page, 'camera');
});

test('camera while it starts', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(
    page.getByRole('button', { name: 'Take picture' })
  ).toBeDisabled();
  await captureScreen(page, 'camera-loading');
});

test('camera error', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('No video input', 'NotFoundError'));
  });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('The camera isn’t available')).toBeVisible();
  await captureScreen(page, 'camera-error');
});

test('camera after a failed capture', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.addInitScript(() => {
    OffscreenCanvas.prototype.convertToBlob = () =>
      Promise.reject(new DOMException('Encoding failed', 'EncodingError'));
  });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Take picture' }).click();
  await expect(page.getByText(/^The picture wasn’t taken/)).toBeVisible();
  await captureScreen(page, 'camera-capture-failed');
});
