import { test, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 600;

/** Writes `screenshots/<project>/<name>.png` once animations have ended. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
