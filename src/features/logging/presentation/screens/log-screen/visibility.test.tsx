import {
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { pressControl } from '@/test/press';

test('a sighting is public by default', async () => {
  const app = await renderLogging();
  await fillRequiredFields();

  expect((await postSighting(app)).visibility).toBe('public');
});

test('a sighting is posted for followers only when that is chosen', async () => {
  const app = await renderLogging();
  await fillRequiredFields();

  await pressControl('radio', 'Followers');

  expect((await postSighting(app)).visibility).toBe('followers');
});
