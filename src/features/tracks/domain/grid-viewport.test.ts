import { snapToGrid } from './grid-viewport';

const bounds = { west: -84, south: 40.5, east: -83, north: 42 };

test('widens a viewport to whole cells', () => {
  expect(snapToGrid({ bounds, zoom: 7.9 })).toEqual({
    zoom: 7,
    west: -84.375,
    south: 36.5625,
    east: -81.5625,
    north: 45,
  });
});

test('gives a slightly panned viewport the same result', () => {
  const panned = { ...bounds, west: -83.9, east: -82.9 };

  expect(snapToGrid({ bounds: panned, zoom: 7.2 })).toEqual(
    snapToGrid({ bounds, zoom: 7.9 })
  );
});

test('clamps the bounds at the minimum zoom', () => {
  expect(snapToGrid({ bounds, zoom: -0.5 })).toMatchObject({
    zoom: 0,
    west: -180,
    south: -90,
    north: 90,
  });
});

test('clamps the zoom to the maximum track zoom', () => {
  expect(snapToGrid({ bounds, zoom: 19 }).zoom).toBe(13);
});
