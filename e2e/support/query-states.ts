import { expect } from '@playwright/test';

import { type Account, getDemoAccount } from './accounts';
import { captureScreen } from './capture';
import { test } from './fixtures';
import { failResponse, holdResponse, replaceResponse } from './responses';

interface QueryScreen {
  /** The captures are `<name>-loading`, `<name>-error` and `<name>-empty`. */
  readonly name: string;
  readonly path: string | ((account: Account) => string);
  /** The request that the screen's content waits for. */
  readonly apiPath: string | RegExp;
  readonly role?: 'user' | 'moderator';
  /** Without it, the empty state is not captured. */
  readonly emptyText?: string;
}

/** Declares one test for each state that a screen has without content. */
export function testQueryStates({
  name,
  path,
  apiPath,
  role,
  emptyText,
}: QueryScreen): void {
  const states = [
    { state: 'loading', interceptResponse: holdResponse, expectedText: null },
    {
      state: 'error',
      interceptResponse: failResponse,
      expectedText: 'Try again',
    },
    ...(emptyText
      ? [
          {
            state: 'empty',
            interceptResponse: replaceResponse,
            expectedText: emptyText,
          },
        ]
      : []),
  ];
  for (const { state, interceptResponse, expectedText } of states) {
    test(`${name} ${state}`, async ({ createDevice }) => {
      const account = await getDemoAccount(role);
      const page = await createDevice({ account });
      await interceptResponse(page, apiPath);
      await page.goto(typeof path === 'string' ? path : path(account));
      const content = expectedText
        ? page.getByText(expectedText)
        : page.getByRole('progressbar', { name: 'Loading' });
      await expect(content.first()).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}
