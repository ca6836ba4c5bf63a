// Expo compiles only the config file itself; tsx compiles what it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const baseConfig = createAppConfig('../assets');

export default {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
  extra: { ...baseConfig.extra, devServerPort: process.env.PORT ?? '3000' },
} satisfies ExpoConfig;
