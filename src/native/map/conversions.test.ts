import { toViewport } from './conversions';

const CAMERA = {
  center: { latitude: 41, longitude: -83 },
  heading: 0,
  pitch: 0,
};

function createBox(west: number, east: number) {
  return {
    southWest: { latitude: 40, longitude: west },
    northEast: { latitude: 42, longitude: east },
  };
}

test('uses the zoom that Google Maps reports', () => {
  expect(toViewport({ ...CAMERA, zoom: 8 }, createBox(-84, -82), 390)).toEqual({
    center: { lat: 41, lng: -83 },
    zoom: 8,
    bounds: { west: -84, south: 40, east: -82, north: 42 },
  });
});

test('derives the zoom of Apple Maps from the bounds', () => {
  expect(
    toViewport({ ...CAMERA, altitude: 9e6 }, createBox(-120, -75), 256).zoom
  ).toBe(3);
});

test('keeps the western hemisphere of a view across the antimeridian', () => {
  expect(
    toViewport({ ...CAMERA, zoom: 3 }, createBox(170, -140), 390).bounds
  ).toMatchObject({ west: -180, east: -140 });
});
