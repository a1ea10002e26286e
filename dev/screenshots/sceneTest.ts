import { test as baseTest } from '@playwright/test';

export interface SceneOptions {
  /** The space that a phone reserves for its status bar, home indicator and camera cutout. */
  safeAreaInsets: { top?: number; right?: number; bottom?: number; left?: number };
}

/** Playwright's `test`, with a page that emulates the project's `safeAreaInsets`. */
export const test = baseTest.extend<SceneOptions>({
  safeAreaInsets: [{}, { option: true }],
  page: async ({ page, safeAreaInsets }, providePage) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await providePage(page);
  },
});
