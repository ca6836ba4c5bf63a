// Generates the native projects in a temporary directory, then exports the
// production entry for iOS and Android to dist/ and checks both bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, stat, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

const MAX_BYTECODE_BYTES = 10_000_000;
const DEV_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|server)\/|node_modules\/(rollby-dev|maplibre-gl)\//;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const STYLES_PATH = 'android/app/src/main/res/values/styles.xml';
const ENTITLEMENTS_PATH = 'ios/Rollby/Rollby.entitlements';
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'src/core/theme/colors.ts',
];
const BUILD_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  API_URL: 'https://api.example.com',
  APPLE_SIGN_IN: 'true',
  GOOGLE_MAPS_IOS_KEY: 'example-key',
  GOOGLE_MAPS_ANDROID_KEY: 'example-key',
  GOOGLE_IOS_CLIENT_ID: 'example.apps.googleusercontent.com',
};

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({ bundle: z.string() })
  ),
});
const linkingSchema = z.object({ dependencies: z.looseObject({}) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runExpo(args: string[], cwd = '.', env = BUILD_ENVIRONMENT): void {
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: 'inherit' });
}

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function checkBundle(platform: string, path: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(await readJson(`${path}.map`));
  assert(
    sources.includes('/src/app-root.tsx'),
    `The ${platform} source map does not list /src/app-root.tsx`
  );
  const devSources = sources.filter((source) =>
    DEV_SOURCE_PATTERN.test(source)
  );
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle holds dev code: ${devSources.join(', ')}`
  );

  const { size } = await stat(path);
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`
  );
}

async function checkExport(directory: string): Promise<void> {
  runExpo(['export', '--source-maps', '--output-dir', directory]);
  const { fileMetadata } = metadataSchema.parse(
    await readJson(join(directory, 'metadata.json'))
  );
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    await checkBundle(platform, join(directory, bundle));
  }
}

async function checkPrebuild(directory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(name, join(directory, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
  const manifest = await readFile(join(directory, MANIFEST_PATH), 'utf8');
  assert(
    manifest.includes('android:supportsRtl="false"'),
    `${MANIFEST_PATH} does not set android:supportsRtl to false`
  );
  const styles = await readFile(join(directory, STYLES_PATH), 'utf8');
  assert(
    styles.includes('@color/colorAccent'),
    `${STYLES_PATH} does not set colorAccent`
  );
}

async function checkAppleEntitlement(
  directory: string,
  { isEnabled }: { readonly isEnabled: boolean }
): Promise<void> {
  runExpo(['prebuild', '--no-install', '--platform', 'ios'], directory, {
    ...BUILD_ENVIRONMENT,
    APPLE_SIGN_IN: String(isEnabled),
  });
  const entitlements = await readFile(
    join(directory, ENTITLEMENTS_PATH),
    'utf8'
  );
  assert.equal(
    entitlements.includes('com.apple.developer.applesignin'),
    isEnabled,
    `${ENTITLEMENTS_PATH} does not match APPLE_SIGN_IN=${isEnabled}`
  );
}

function listNativeModules(cwd: string): string[] {
  const json = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--json'],
    { cwd, encoding: 'utf8' }
  );
  return Object.keys(linkingSchema.parse(JSON.parse(json)).dependencies).sort();
}

assert.deepEqual(
  listNativeModules('dev'),
  listNativeModules('.'),
  'The development build links other native modules than the release'
);

const prebuildDirectory = await mkdtemp(join(tmpdir(), 'rollby-prebuild-'));
try {
  await checkPrebuild(prebuildDirectory);
  await checkAppleEntitlement(prebuildDirectory, { isEnabled: false });
  await checkAppleEntitlement(prebuildDirectory, { isEnabled: true });
} finally {
  await rm(prebuildDirectory, { recursive: true });
}
await checkExport('dist');
