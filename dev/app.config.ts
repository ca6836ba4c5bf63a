// Expo compiles only the config file itself; tsx compiles what it imports.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function createDevConfig({
  projectRoot,
}: ConfigContext): ExpoConfig {
  const environmentFile = join(projectRoot, '../.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

  return {
    ...createAppConfig('../assets'),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/splash-icon.png' },
  };
}
