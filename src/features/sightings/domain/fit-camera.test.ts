import { fitCamera } from './fit-camera';

const size = { width: 256, height: 128 };

test('shows one position at town level', () => {
  expect(fitCamera([{ lat: 41, lng: -83 }], size)).toEqual({
    center: { lat: expect.closeTo(41), lng: expect.closeTo(-83) },
    zoom: 11,
  });
});

test('fits a 32nd of the world into 256 points at zoom 5', () => {
  const positions = [
    { lat: 41, lng: -90 },
    { lat: 41, lng: -78.75 },
  ];

  expect(fitCamera(positions, size).zoom).toBeCloseTo(5);
});

test('fits a north-south trail by the height', () => {
  const positions = [
    { lat: 40, lng: -83 },
    { lat: 42, lng: -83 },
  ];

  expect(fitCamera(positions, size).zoom).toBeCloseTo(6.09);
});
