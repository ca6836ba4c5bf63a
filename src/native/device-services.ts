import { openSettings } from 'expo-linking';

import type { AppServices } from '@/core/services/app-services';

import { camera } from './camera';
import { createColorSchemeSetter } from './color-scheme';
import { DateTimePicker } from './date-time-picker';
import { files } from './files';
import { encodeJpeg } from './jpeg-encoder';
import { location } from './location';
import { MapView } from './map/map-view';
import { network } from './network';
import { photoLibrary } from './photo-library';
import { createPushService } from './push';
import { secureStorage } from './secure-storage';
import { share } from './share';

type DeviceServices = Omit<
  AppServices,
  'apiUrl' | 'socialSignInProviders' | 'reportError' | 'AdSlot'
>;

/** The services that every phone build shares. All of them load in Expo Go. */
export function createDeviceServices(): DeviceServices {
  return {
    secureStorage,
    files,
    network,
    location,
    camera,
    photoLibrary,
    encodeJpeg,
    push: createPushService(),
    share,
    openSystemSettings: () => void openSettings(),
    setSystemColorScheme: createColorSchemeSetter(),
    MapView,
    DateTimePicker,
  };
}
