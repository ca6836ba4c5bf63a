import { THEMES } from '@/core/theme/theme';
import { RAILROADS } from '@/test/railroads';

import { toTrackPolylines } from './track-polylines';

const { BNSF, CPKC, KCS, NS } = RAILROADS;
const railroads = [BNSF, { ...CPKC, color: '#C8102E' }, KCS, NS];

function createLine(railroad) {
  return {
    id: railroad.id,
    railroadId: railroad.id,
    kind: 'major',
    polyline: '_p~iF~ps|U_ulLnnqC',
  } as const;
}

function getColors(lineOwners, highlighted, scheme = 'light') {
  const highlightedRailroadIds = highlighted.map(({ id }) => id);
  const style = {
    ...THEMES[scheme],
    zoom: 8,
    railroads,
    highlightedRailroadIds,
  };
  return toTrackPolylines(lineOwners.map(createLine), style).map(
    ({ color }) => color
  );
}

test('draws main track in the track color', () => {
  expect(getColors([BNSF], [])).toEqual(['#66737F']);
});

test("draws a filtered railroad's track in its color, above dimmed track", () => {
  expect(getColors([BNSF, NS], [BNSF])).toEqual(['#B3B9BC', '#F26522']);
});

test("gives a subsidiary its parent's color", () => {
  expect(getColors([KCS], [CPKC])).toEqual(['#C8102E']);
});

test('lightens a black livery on the dark map', () => {
  expect(getColors([NS], [NS], 'dark')).toEqual(['#9b9ea1']);
});
