import { createFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render-screen';

test('a launch removes the cache file of version 0.2', async () => {
  const services = createFakeServices();
  services.files.contents.set('query-cache.json', '{}');

  const app = await renderScreen(() => null, { services });
  await app.advanceTime(100);

  expect([...services.files.contents.keys()]).toEqual([]);
});
