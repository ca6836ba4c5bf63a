import { screen } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createLocomotiveDetail } from '@/test/roster';
import { createSighting, createSightingLocomotive } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { LocomotiveScreen } from '.';

const unit = createSightingLocomotive({ number: '1069' });

function renderUnit(detail = {}, sightings = [], url = '/locomotive/NS/1069') {
  return renderScreen(LocomotiveScreen, {
    route: 'locomotive/[mark]/[number]',
    url,
    user: createCurrentUser(),
    api: {
      getLocomotive: () => createLocomotiveDetail(detail),
      listSightings: () => createPage(sightings),
    },
  });
}

test("shows the entry's fields", async () => {
  await renderUnit();

  for (const text of ['SD70ACe', 'EMD', '2012', 'Virginian', 'Heritage']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('says how often the viewer has seen the unit', async () => {
  await renderUnit({ viewerSightingCount: 2 });

  expect(
    await screen.findByText('Norfolk Southern Railway · You’ve seen it twice')
  ).toBeOnTheScreen();
});

test.each([
  [[unit], 'Leading · Eastbound'],
  [[createSightingLocomotive(), unit], 'Trailing · Eastbound'],
  [[createSightingLocomotive(), { ...unit, isDpu: true }], 'DPU · Eastbound'],
])(
  "names the unit's position in the train (case %#)",
  async (locomotives, expectedCaption) => {
    await renderUnit({}, [createSighting({ locomotives })]);

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  }
);

test('shows earlier sightings on request', async () => {
  const sightings = ['A', 'B', 'C', 'D', 'E'].map((id) =>
    createSighting({ id, locality: `Town ${id}`, locomotives: [unit] })
  );
  await renderUnit({}, sightings);
  await screen.findByText('Town D');
  expect(screen.queryByText('Town E')).toBeNull();

  await pressButton('Show earlier sightings');

  expect(screen.getByText('Town E')).toBeOnTheScreen();
});

test('shows the sightings of a unit that the roster lacks, and offers to add it', async () => {
  await renderUnit({ entry: null }, [createSighting({ locomotives: [unit] })]);

  expect(await screen.findByText('Fostoria, OH')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Suggest new' })).toBeOnTheScreen();
});

test('explains a link with an unknown reporting mark', async () => {
  await renderUnit({}, [], '/locomotive/zzzz/1');

  expect(
    await screen.findByText('No railroad has the mark ZZZZ')
  ).toBeOnTheScreen();
});
