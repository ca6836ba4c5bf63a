import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import { location } from './location';

jest.mock('expo-location');
const sdk = jest.mocked(Location);

beforeEach(() => {
  sdk.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates of a fix', async () => {
  sdk.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.157, longitude: -83.417 },
  });

  expect(await location.getCurrentPosition()).toEqual(
    ok({ lat: 41.157, lng: -83.417 })
  );
});

test('reports a denied permission', async () => {
  sdk.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentPosition()).toEqual(err('permission_denied'));
});

test('is unavailable when location services are off', async () => {
  sdk.getCurrentPositionAsync.mockRejectedValue(new Error('Services are off'));

  expect(await location.getCurrentPosition()).toEqual(err('unavailable'));
});

test('is unavailable after 15 seconds without a fix', async () => {
  jest.useFakeTimers();
  sdk.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual(err('unavailable'));
});

test('reads the permission status without prompting', async () => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
  });

  expect(await location.getPermissionStatus()).toBe('undetermined');
  expect(sdk.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('is unavailable when the fix is less precise than required', async () => {
  sdk.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.157, longitude: -83.417, accuracy: 3000 },
  });

  expect(await location.getCurrentPosition(400)).toEqual(err('unavailable'));
});
