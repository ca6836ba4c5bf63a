import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { RADII } from '@/core/theme/tokens';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage, neverRespond } from '@/test/fake-api';
import { pullToRefresh } from '@/test/list-gestures';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createChangePage } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { LogbookScreen } from '.';

const SUMMARY = {
  unitCount: 3,
  heritageUnitCount: 1,
  rosterHeritageUnitCount: 20,
  railroadTotals: [
    { railroadId: RAILROADS.NS.id, reportingMark: 'NS', unitCount: 3 },
  ],
  modelTotals: [{ model: 'SD70ACe', unitCount: 2 }],
};

const UNIT = {
  railroadId: RAILROADS.NS.id,
  reportingMark: 'NS',
  number: '1069',
  model: 'SD70ACe',
  scheme: 'Virginian',
  isHeritage: true,
  firstSeenAt: '2027-01-06T03:00:00.000Z',
  timeZone: 'America/Chicago',
  sightingCount: 2,
};

function renderLogbook(api = {}) {
  return renderScreen(LogbookScreen, {
    user: createCurrentUser(),
    Background: SightingSync,
    api: {
      getLogbookSummary: () => SUMMARY,
      listLogbookUnits: () => createPage([UNIT]),
      listSightingChanges: () => createChangePage(),
      ...api,
    },
  });
}

test('dates a unit in the zone where it was first seen', async () => {
  await renderLogbook();

  expect(
    await screen.findByText('First seen Jan 5, 2027 · 2 sightings')
  ).toBeOnTheScreen();
});

test('labels a total in the singular only when it is 1', async () => {
  await renderLogbook();

  expect(await screen.findByLabelText('3 Units')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Railroad')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Model')).toBeOnTheScreen();
});

test('more than a page of missed changes reloads the totals', async () => {
  const app = await renderLogbook();
  await screen.findByLabelText('3 Units');
  app.api.handlers.getLogbookSummary = () => ({ ...SUMMARY, unitCount: 4 });
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ nextCursor: 'cursor' });

  await app.advanceTime(60_000);

  expect(await screen.findByLabelText('4 Units')).toBeOnTheScreen();
});

test('charts the totals by railroad', async () => {
  await renderLogbook();

  expect(await screen.findByLabelText('NS: 3 units')).toBeOnTheScreen();
});

test('labels a railroad total while the railroads are not loaded', async () => {
  await renderLogbook({ listRailroads: neverRespond });

  expect(await screen.findByLabelText('NS: 3 units')).toBeOnTheScreen();
});

test('charts the totals by model', async () => {
  await renderLogbook();

  await pressControl('radio', 'By model');

  expect(screen.getByLabelText('SD70ACe: 2 units')).toBeOnTheScreen();
});

test('the skeleton of the unit rows has no avatars', async () => {
  await renderLogbook({ listLogbookUnits: neverRespond });
  await screen.findByLabelText('3 Units');

  const circles = screen
    .getByRole('progressbar', { name: 'Loading' })
    .queryAll(
      ({ props }) =>
        StyleSheet.flatten(props.style)?.borderRadius === RADII.full
    );

  expect(circles).toHaveLength(0);
});

test('shows the empty state without sightings', async () => {
  await renderLogbook({
    getLogbookSummary: () => ({ ...SUMMARY, unitCount: 0 }),
    listLogbookUnits: () => createPage([]),
  });

  expect(await screen.findByText('Your logbook is empty')).toBeOnTheScreen();
});

test('shows the empty logbook state when the last unit is removed under the heritage filter', async () => {
  const { api } = await renderLogbook();
  await pressControl('checkbox', 'Heritage');
  api.handlers.getLogbookSummary = () => ({ ...SUMMARY, unitCount: 0 });
  api.handlers.listLogbookUnits = () => createPage([]);

  await pullToRefresh();

  expect(await screen.findByText('Your logbook is empty')).toBeOnTheScreen();
});

test.each([
  ['dropped', 'Cañon'],
  ['kept', '\uFEFFCañon'],
])('shares one byte order mark when decoding %s it', async (_result, csv) => {
  const app = await renderLogbook({ exportLogbook: () => csv });

  await pressButton('Export CSV');

  expect(app.services.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/csv', text: '\uFEFFCañon' })
  );
});

test('shows an error when the share sheet fails', async () => {
  const app = await renderLogbook({ exportLogbook: () => 'Date' });
  app.services.share.shareFile.mockRejectedValue(new Error('Disk full'));

  await pressButton('Export CSV');

  expect(
    await screen.findByText('The export couldn’t be shared. Try again.')
  ).toBeOnTheScreen();
});
