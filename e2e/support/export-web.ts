import { execSync } from 'node:child_process';

/** Exports the dev entry to dev/dist, unless `SKIP_EXPORT` is set. */
export default function exportWeb(): void {
  if (process.env.SKIP_EXPORT) return;
  execSync('npm run export:web', {
    stdio: 'pipe',
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
