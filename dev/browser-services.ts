import './browser/text-input.css';

import type { AppServices } from '@/core/services/app-services';

import { camera } from './browser/camera';
import { DateTimePicker } from './browser/date-time-picker';
import { location } from './browser/location';
import { MapView } from './browser/map/map-view';
import { network } from './browser/network';
import { encodeJpeg, photoLibrary } from './browser/photos';
import { push } from './browser/push';
import { share } from './browser/share';
import { socialSignInProviders } from './browser/social-sign-in';
import { files, secureStorage } from './browser/storage';
import { showBanner } from './browser/system-banner';
import { commonServices } from './common-services';
import { getDevApiUrl } from './dev-server';

// End-to-end tests store the address of their own server.
const apiUrl =
  localStorage.getItem('dev.apiUrl') ?? getDevApiUrl(window.location.hostname);

export const services: AppServices = {
  ...commonServices,
  apiUrl,
  secureStorage,
  files,
  network,
  location,
  camera,
  photoLibrary,
  encodeJpeg,
  push,
  share,
  socialSignInProviders,
  openSystemSettings: () =>
    showBanner({
      title: 'Site settings',
      body: 'Change permissions from the icon beside the address bar.',
    }),
  setSystemColorScheme: (preference) => {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  MapView,
  DateTimePicker,
};
