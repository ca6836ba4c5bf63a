import type { Page, Route } from '@playwright/test';

import { getServerUrl } from './environment';

/** A whole API path without its query, or a pattern for one. */
export type ApiPath = string | RegExp;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function interceptRequests(
  page: Page,
  path: ApiPath,
  handleRoute: (route: Route) => Promise<void>
): Promise<void> {
  await page.route(
    ({ origin, pathname }) =>
      origin === getServerUrl('api') &&
      (typeof path === 'string' ? pathname === path : path.test(pathname)),
    handleRoute
  );
}

/** Never responds, for a loading state. */
export function holdResponse(page: Page, path: ApiPath): Promise<void> {
  return interceptRequests(page, path, async () => {});
}

export function failResponse(
  page: Page,
  path: ApiPath,
  { status = 500, code = 'internal_error' } = {}
): Promise<void> {
  return interceptRequests(page, path, (route) =>
    route.fulfill({
      status,
      headers: CORS_HEADERS,
      json: { code, message: 'Simulated failure' },
    })
  );
}

/** Responds with `json`, which defaults to an empty list. */
export function replaceResponse(
  page: Page,
  path: ApiPath,
  json: object = { items: [], nextCursor: null }
): Promise<void> {
  return interceptRequests(page, path, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json })
  );
}

/**
 * Responds with the server's response, also on an offline device. It replaces
 * the browser's HTTP cache, which Playwright disables while it routes requests.
 */
export function forwardResponse(page: Page, path: ApiPath): Promise<void> {
  return interceptRequests(page, path, async (route) =>
    route.fulfill({ response: await route.fetch() })
  );
}

/** Responds with a changed copy of the server's response. */
export function transformResponse<Body>(
  page: Page,
  path: ApiPath,
  transform: (body: Body) => Body
): Promise<void> {
  return interceptRequests(page, path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Responds with a changed copy of each item in the server's list. */
export function transformItems<Item extends object>(
  page: Page,
  path: ApiPath,
  transform: (item: Item, index: number) => Item
): Promise<void> {
  return transformResponse<{ items: Item[] }>(page, path, (body) => ({
    ...body,
    items: body.items.map(transform),
  }));
}
