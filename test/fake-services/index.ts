import { err, ok } from 'neverthrow';

import type { Position } from '@/core/geography/position';
import type { AppServices, ShareService } from '@/core/services/app-services';
import type { LocationService } from '@/core/services/location';
import type {
  CameraService,
  JpegEncoder,
  LibraryImage,
  PhotoLibraryService,
} from '@/core/services/photos';

import { FakeAdSlot, FakeCameraPreview, FakeDateTimePicker } from './controls';
import { FakeMapView } from './map-view';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePush, type FakePush } from './push';
import {
  createFakeFileStorage,
  createFakeSecureStorage,
  type FakeFileStorage,
  type FakeSecureStorage,
} from './storage';

/** Fostoria, OH. */
export const DEVICE_POSITION: Position = { lat: 41.157, lng: -83.417 };

export const LIBRARY_IMAGE: LibraryImage = {
  uri: 'file:///cache/library.jpg',
  width: 4032,
  height: 3024,
  exif: {},
};

export interface FakeServices extends AppServices {
  readonly secureStorage: FakeSecureStorage;
  readonly files: FakeFileStorage;
  readonly network: FakeNetwork;
  readonly push: FakePush;
  readonly location: jest.Mocked<LocationService>;
  readonly camera: CameraService &
    jest.Mocked<Pick<CameraService, 'requestPermission'>>;
  readonly photoLibrary: jest.Mocked<PhotoLibraryService>;
  readonly encodeJpeg: jest.MockedFunction<JpegEncoder>;
  readonly share: jest.Mocked<ShareService>;
}

/**
 * A connected device that grants every permission. Its storage and network are
 * in-memory fakes, and its other functions are Jest mocks.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {}
): FakeServices {
  return {
    apiUrl: 'https://api.rollby.test',
    secureStorage: createFakeSecureStorage(),
    files: createFakeFileStorage(),
    network: createFakeNetwork(),
    push: createFakePush(),
    location: {
      getPermissionStatus: jest.fn().mockResolvedValue('granted'),
      getCurrentPosition: jest.fn().mockResolvedValue(ok(DEVICE_POSITION)),
    },
    camera: {
      requestPermission: jest.fn().mockResolvedValue(true),
      Preview: FakeCameraPreview,
    },
    photoLibrary: {
      pickImages: jest.fn().mockResolvedValue(ok([LIBRARY_IMAGE])),
      getInterruptedSelection: jest.fn().mockResolvedValue(ok([])),
    },
    encodeJpeg: jest.fn(async (uri, { maxSidePx }) =>
      ok({
        uri: `${uri}.encoded.jpg`,
        width: maxSidePx,
        height: maxSidePx * 0.75,
        byteCount: 400_000,
      })
    ),
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    socialSignInProviders: [],
    openSystemSettings: jest.fn(),
    setSystemColorScheme: jest.fn(),
    reportError: jest.fn(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    AdSlot: FakeAdSlot,
    ...overrides,
  };
}

export function createLocationDeniedServices(): FakeServices {
  const services = createFakeServices();
  services.location.getPermissionStatus.mockResolvedValue('denied');
  services.location.getCurrentPosition.mockResolvedValue(
    err('permission_denied')
  );
  return services;
}

export function createApproximateLocationServices(): FakeServices {
  const services = createFakeServices();
  services.location.getPermissionStatus.mockResolvedValue('approximate_only');
  services.location.getCurrentPosition.mockImplementation(
    async ({ maxErrorM } = {}) =>
      maxErrorM === undefined ? ok(DEVICE_POSITION) : err('approximate_only')
  );
  return services;
}

/** For an app that the tap of a notification for `path` launched. */
export function createNotificationLaunchServices(path: string): FakeServices {
  const services = createFakeServices();
  jest
    .spyOn(services.push, 'subscribeToTaps')
    .mockImplementationOnce((listener) => {
      listener(path);
      return () => {};
    });
  return services;
}
