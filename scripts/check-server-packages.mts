import { existsSync } from 'node:fs';

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error(
    "The server's packages are missing. Run: npm ci --prefix server"
  );
  process.exit(1);
}
