import { compact } from 'es-toolkit';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import type { AppServices } from '@/core/services/app-services';
import { HouseAdSlot } from '@/features/ads/presentation/house-ad-slot';
import { createAppleSignIn } from '@/native/apple-sign-in';
import { getBuildSettings } from '@/native/build-settings';
import { startCrashReporter } from '@/native/crash-reporter';
import { createDeviceServices } from '@/native/device-services';
import { createGoogleSignIn } from '@/native/google-sign-in';

const settings = getBuildSettings();
const reportError = startCrashReporter(settings.sentryDsn);
if (!settings.apiUrl) throw new Error('API_URL was not set for this build');

const services: AppServices = {
  ...createDeviceServices(),
  apiUrl: settings.apiUrl,
  supportEmail: settings.supportEmail,
  socialSignInProviders: compact([
    createAppleSignIn(settings),
    createGoogleSignIn(settings),
  ]),
  reportError,
  AdSlot: HouseAdSlot,
};

registerRootComponent(() => <AppRoot services={services} />);
