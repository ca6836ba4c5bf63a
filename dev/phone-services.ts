import { compact } from 'es-toolkit';
import Constants from 'expo-constants';

import type { AppServices } from '@/core/services/app-services';
import { createAppleSignIn } from '@/native/apple-sign-in';
import { getBuildSettings } from '@/native/build-settings';
import { createDeviceServices } from '@/native/device-services';

import { commonServices } from './common-services';
import { getDevApiUrl } from './dev-server';

const bundlerUrl = new URL(
  `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`
);
const apiUrl = getDevApiUrl(bundlerUrl.hostname);

/** Google sign-in and Sentry are left out, because Expo Go lacks them. */
export const services: AppServices = {
  ...createDeviceServices(),
  ...commonServices,
  apiUrl,
  socialSignInProviders: compact([createAppleSignIn(getBuildSettings())]),
};
