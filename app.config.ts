// Expo compiles only the config file itself; tsx compiles what it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withEntitlementsPlist,
} from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from './src/core/theme/colors';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.rollby';

// The Maps SDK for Android crashes without a key. With an invalid key it draws
// markers and polylines on a blank grid.
const INVALID_MAPS_KEY = 'unconfigured';

const PURPOSE_STRINGS = {
  camera:
    'Rollby uses the camera to take photos for your sightings, profile and messages.',
  photos:
    'Rollby adds the photos you choose to your sightings, profile and messages.',
  location:
    'Rollby uses your location to place your sightings, center the map and set your home for nearby alerts.',
};

function getSetting(name: string): string | undefined {
  return process.env[name] || undefined;
}

function getGoogleSignInPlugins(): Plugins {
  const clientId = getSetting('GOOGLE_IOS_CLIENT_ID');
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function getPermissionPlugins(): Plugins {
  return [
    [
      'expo-camera',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSE_STRINGS.photos,
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSE_STRINGS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ];
}

/**
 * Android would mirror the English screens, and so the direction pad's east and
 * west, on a phone whose language is written right to left.
 */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$['android:supportsRtl'] = 'false';
    // The manifest merger would fail on a library that declares `true`.
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });
}

/**
 * Android draws the date and time dialogs and the text selection handles in the
 * theme's accent colour, which defaults to teal.
 */
function withAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const colorMods = [
    [withAndroidColors, LIGHT_COLORS.primary],
    [withAndroidColorsNight, DARK_COLORS.primary],
  ] as const;
  for (const [withColors, value] of colorMods) {
    config = withColors(config, (modConfig) => {
      Colors.assignColorValue(modConfig.modResults, { name, value });
      return modConfig;
    });
  }
  return withAndroidStyles(config, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
}

/**
 * Expo adds the entitlement whenever expo-apple-authentication is installed.
 * With it, even a simulator build requires a signing certificate.
 */
function withOptionalAppleSignIn(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    if (!modConfig.ios?.usesAppleSignIn)
      delete modConfig.modResults['com.apple.developer.applesignin'];
    return modConfig;
  });
}

/** @param assetDirectory - Relative to the Expo project root. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const splashImage = `${assetDirectory}/splash-icon.png`;
  const usesAppleSignIn = getSetting('APPLE_SIGN_IN') === 'true';

  const config: ExpoConfig = {
    name: 'Rollby',
    slug: 'rollby',
    scheme: 'rollby',
    description: 'Log train sightings and watch them on a live track map.',
    version: '0.3.1',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: getSetting('GOOGLE_SERVICES_FILE'),
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: LIGHT_COLORS.primary,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      '@sentry/react-native',
      ...getGoogleSignInPlugins(),
      ...getPermissionPlugins(),
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: getSetting('GOOGLE_MAPS_IOS_KEY'),
          androidGoogleMapsApiKey:
            getSetting('GOOGLE_MAPS_ANDROID_KEY') ?? INVALID_MAPS_KEY,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: LIGHT_COLORS.primary,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: splashImage,
          imageWidth: 168,
          backgroundColor: LIGHT_COLORS.background,
          dark: { image: splashImage, backgroundColor: DARK_COLORS.background },
        },
      ],
    ],
    extra: {
      apiUrl: getSetting('API_URL'),
      supportEmail: getSetting('SUPPORT_EMAIL'),
      sentryDsn: getSetting('SENTRY_DSN'),
      googleWebClientId: getSetting('GOOGLE_WEB_CLIENT_ID'),
      googleIosClientId: getSetting('GOOGLE_IOS_CLIENT_ID'),
      hasIosMapsKey: getSetting('GOOGLE_MAPS_IOS_KEY') !== undefined,
      usesAppleSignIn,
      eas: { projectId: getSetting('EAS_PROJECT_ID') },
    },
  };
  return withOptionalAppleSignIn(
    withAccentColor(withLeftToRightLayout(config))
  );
}

export default createAppConfig('./assets');
