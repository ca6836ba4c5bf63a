import { screen, waitFor } from '@testing-library/react-native';

import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createLocomotiveDetail } from '@/test/roster';
import { createSighting, createSightingLocomotive } from '@/test/sightings';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';
import { createCurrentUser } from '@/test/users';

import { LocomotiveScreen } from '.';

const unit = createSightingLocomotive({ number: '1069' });

function renderPage(options) {
  return renderScreen(LocomotiveScreen, {
    route: 'locomotive/[mark]/[number]',
    url: '/locomotive/NS/1069',
    ...options,
  });
}

function renderUnit(detail = {}, sightings = []) {
  return renderPage({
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

test.each([
  ['Log a sighting', []],
  ['Log it', [createSighting({ locomotives: [unit] })]],
])('"%s" opens the log form with the unit', async (label, sightings) => {
  const app = await renderUnit({}, sightings);

  await pressButton(label);

  expect(app.getSearchParams()).toMatchObject({
    railroadId: String(unit.railroadId),
    number: '1069',
  });
});

test("shows the viewer's sighting count of the unit", async () => {
  await renderUnit({ viewerSightingCount: 2 });

  expect(
    await screen.findByText('Norfolk Southern Railway · You’ve seen it twice')
  ).toBeOnTheScreen();
});

test.each([
  ['Leading · Eastbound', [unit]],
  ['Trailing · Eastbound', [createSightingLocomotive(), unit]],
  ['DPU · Eastbound', [createSightingLocomotive(), { ...unit, isDpu: true }]],
])(
  "names the unit's position in the train as %j",
  async (expectedCaption, locomotives) => {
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

describe('with earlier sightings on the next page', () => {
  function renderFirstPage() {
    return renderPage({
      api: {
        getLocomotive: () => createLocomotiveDetail(),
        listSightings: ({ query }) =>
          query?.cursor
            ? throwApiError(500, 'internal_error')
            : createPage([createSighting()], 'page-2'),
      },
    });
  }

  test('shows an error when that page fails to load', async () => {
    const app = await renderFirstPage();

    await pressButton('Show earlier sightings');
    await app.advanceTime(2000);

    expect(
      screen.getByText('Something went wrong on our side. Try again.')
    ).toBeOnTheScreen();
  });

  test('disables the request for it offline', async () => {
    const app = await renderFirstPage();
    await screen.findByText('Fostoria, OH');

    await app.setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Show earlier sightings' })
    ).toBeDisabled();
  });
});

test('shows the sightings of a unit that the roster lacks', async () => {
  await renderUnit({ entry: null }, [createSighting({ locomotives: [unit] })]);

  expect(await screen.findByText('Fostoria, OH')).toBeOnTheScreen();
});

test('prefills a new entry for a unit that the roster lacks', async () => {
  const app = await renderUnit({ entry: null });

  await pressButton('Suggest new');

  expect(app.getSearchParams()).toMatchObject({
    targetType: 'locomotive',
    entryKey: '1069',
  });
});

test('explains a link with an unknown reporting mark', async () => {
  await renderPage({ url: '/locomotive/zzzz/1' });

  expect(
    await screen.findByText('No railroad has the mark ZZZZ')
  ).toBeOnTheScreen();
});

test("completes a guest's watch after the sign-in", async () => {
  const { api } = await renderPage({
    routes: SIGN_IN_ROUTES,
    api: SIGN_IN_HANDLERS,
  });
  await pressButton('Watch NS 1069');

  await completeSignIn();

  await waitFor(() =>
    expect(api.getInputs('watchLocomotive')).toEqual([
      { path: { railroadId: RAILROADS.NS.id, number: '1069' } },
    ])
  );
});

test.each([
  ['is loading', neverRespond],
  ['fails to load', () => throwApiError(500, 'internal_error')],
])('draws no locomotive while the entry %s', async (_name, getLocomotive) => {
  const app = await renderPage({
    url: '/locomotive/UP/4014',
    api: { getLocomotive },
  });

  await app.advanceTime(2000);

  expect(
    screen.container.queryAll(({ props }) => props.vbWidth === 240)
  ).toHaveLength(0);
});
