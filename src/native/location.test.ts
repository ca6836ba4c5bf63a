import { delay } from 'es-toolkit';
import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import { neverRespond } from '@/test/fake-api';
import { PERMISSIONS } from '@/test/permissions';

import { location } from './location';

jest.mock('expo-location');
const sdk = jest.mocked(Location);

function createFix(accuracy: number): Location.LocationObject {
  return {
    timestamp: 0,
    coords: {
      latitude: 41.157,
      longitude: -83.417,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  };
}

beforeEach(() => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  sdk.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  sdk.hasServicesEnabledAsync.mockResolvedValue(true);
  sdk.getCurrentPositionAsync.mockResolvedValue(createFix(10));
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates of a fix', async () => {
  expect(await location.getCurrentPosition()).toEqual(
    ok({ lat: 41.157, lng: -83.417 })
  );
});

test('does not request a granted permission', async () => {
  await location.getCurrentPosition();

  expect(sdk.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns a fix once the prompt grants the permission', async () => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);

  expect(await location.getCurrentPosition()).toEqual(
    ok({ lat: 41.157, lng: -83.417 })
  );
});

test('reports a denied permission', async () => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
  sdk.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);

  expect(await location.getCurrentPosition()).toEqual(err('permission_denied'));
});

test('a silent fix does not request the permission', async () => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);

  await location.getCurrentPosition({ isSilent: true });

  expect(sdk.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  { isSilent: false, isEnabled: false, expected: 1 },
  { isSilent: false, isEnabled: true, expected: 0 },
  { isSilent: true, isEnabled: false, expected: 0 },
])(
  'opens the settings dialog $expected times, with isSilent $isSilent and services enabled $isEnabled',
  async ({ isSilent, isEnabled, expected }) => {
    sdk.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    await location.getCurrentPosition({ isSilent });

    expect(sdk.enableNetworkProviderAsync).toHaveBeenCalledTimes(expected);
  }
);

test('the request for a fix opens no settings dialog', async () => {
  await location.getCurrentPosition();

  expect(sdk.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false })
  );
});

test('the timeout excludes the time in the settings dialog', async () => {
  jest.useFakeTimers();
  const dialogResult = delay(20_000);
  sdk.hasServicesEnabledAsync.mockResolvedValue(false);
  sdk.enableNetworkProviderAsync.mockReturnValueOnce(dialogResult);
  sdk.getCurrentPositionAsync.mockReturnValue(
    dialogResult.then(() => createFix(10))
  );

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual(ok({ lat: 41.157, lng: -83.417 }));
});

test('is unavailable when location services are off', async () => {
  sdk.hasServicesEnabledAsync.mockResolvedValue(false);
  sdk.getCurrentPositionAsync.mockRejectedValue(new Error('Services are off'));

  expect(await location.getCurrentPosition()).toEqual(err('unavailable'));
});

test('is unavailable after 15 seconds without a fix', async () => {
  jest.useFakeTimers();
  sdk.getCurrentPositionAsync.mockReturnValue(neverRespond());

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual(err('unavailable'));
});

test('is unavailable when the fix is less precise than required', async () => {
  sdk.getCurrentPositionAsync.mockResolvedValue(createFix(3000));

  expect(await location.getCurrentPosition({ maxErrorM: 400 })).toEqual(
    err('unavailable')
  );
});

describe.each([
  ['iOS', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ['Android', { android: { accuracy: 'coarse' } }],
] as const)('with precise location off on %s', (_platform, details) => {
  beforeEach(() => {
    const permission = { ...PERMISSIONS.granted, ...details };
    sdk.getForegroundPermissionsAsync.mockResolvedValue(permission);
    sdk.requestForegroundPermissionsAsync.mockResolvedValue(permission);
    sdk.getCurrentPositionAsync.mockResolvedValue(createFix(3000));
  });

  test('reports the permission as approximate', async () => {
    expect(await location.getPermissionStatus()).toBe('approximate_only');
  });

  test('refuses a fix with maxErrorM', async () => {
    expect(await location.getCurrentPosition({ maxErrorM: 400 })).toEqual(
      err('approximate_only')
    );
  });

  test('requests the permission again', async () => {
    await location.getCurrentPosition({ maxErrorM: 400 });

    expect(sdk.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('returns a fix without maxErrorM', async () => {
    expect(await location.getCurrentPosition()).toEqual(
      ok({ lat: 41.157, lng: -83.417 })
    );
  });
});

test('reads the permission status without prompting', async () => {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);

  expect(await location.getPermissionStatus()).toBe('undetermined');
  expect(sdk.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
