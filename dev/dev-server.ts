/** @param hostname - The host of the bundler, which also runs the server. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;
}
