/** An address that `server/dev/e2e-main.ts` printed at start-up. */
export function getServerUrl(name: 'API' | 'WEB' | 'DATABASE'): string {
  const url = process.env[`E2E_${name}_URL`];
  if (!url) throw new Error(`E2E_${name}_URL is not set`);
  return url;
}
