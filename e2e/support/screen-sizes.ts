import type { CDPSession, Page } from '@playwright/test';

export const SCREEN_SIZES = {
  regular: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
} as const;

export type ScreenSize = keyof typeof SCREEN_SIZES;

const sessions = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe-area insets of a phone. */
export async function setScreenSize(
  page: Page,
  size: ScreenSize
): Promise<void> {
  const { viewport, insets } = SCREEN_SIZES[size];
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
