import { createPage } from '@/test/fake-api';
import { createGiveaway } from '@/test/giveaways';
import { pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { HouseAdSlot } from './house-ad-slot';

function renderAd(giveaways) {
  return renderScreen(HouseAdSlot, {
    api: { listGiveaways: () => createPage(giveaways) },
  });
}

test('advertises the open giveaway that ends first', async () => {
  const app = await renderAd([
    createGiveaway({
      title: 'Win a scanner',
      endsAt: '2099-12-01T12:00:00.000Z',
    }),
    createGiveaway({ title: 'Win a lantern' }),
  ]);

  await pressControl('link', 'Ad · Win a lantern · Giveaway ends Jun 15');

  expect(app.getPathname()).toBe('/giveaways');
});

test('advertises community edits once the open giveaway has passed its end', async () => {
  const app = await renderAd([
    createGiveaway({ endsAt: '2020-02-01T12:00:00.000Z' }),
  ]);
  await app.advanceTime(1000);

  await pressControl('link', /Vote on community edits/);

  expect(app.getPathname()).toBe('/edits');
});
