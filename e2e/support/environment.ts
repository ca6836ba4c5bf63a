/** An address that `server/dev/e2e-main.ts` printed at start-up. */
export function getServerUrl(name: 'api' | 'web' | 'database'): string {
  const url = {
    api: process.env.E2E_API_URL,
    web: process.env.E2E_WEB_URL,
    database: process.env.E2E_DATABASE_URL,
  }[name];
  if (!url) throw new Error(`The test server reported no ${name} URL`);
  return url;
}
