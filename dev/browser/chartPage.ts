import type { Locator, Page } from '@playwright/test';
import { getCenter, type Point, type Rect } from '../../src/domain/layout/geometry';
import { startTouch, type Touch } from './touch';

const STABILITY_INTERVAL_MS = 150;

/** Locates the card whose label starts with `title`. Append the holder, as in `Analyst, Mei Tanaka`, if it repeats. */
export function getCard(page: Page, title: string): Locator {
  return page.locator(`[data-testid="chart-card"][aria-label^=${JSON.stringify(title)}]:visible`).first();
}

/** Returns the screen rectangle of a card once it has stopped moving. */
export async function getCardRect(page: Page, title: string): Promise<Rect> {
  const card = getCard(page, title);
  let previousRect = await card.boundingBox();
  for (;;) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const rect = await card.boundingBox();
    if (rect && JSON.stringify(rect) === JSON.stringify(previousRect)) return rect;
    previousRect = rect;
  }
}

export async function getCardCenter(page: Page, title: string): Promise<Point> {
  return getCenter(await getCardRect(page, title));
}

export async function tapCard(page: Page, title: string): Promise<void> {
  const { x, y } = await getCardCenter(page, title);
  await page.touchscreen.tap(x, y);
}

/** Taps the button that collapses or expands the card's branch. */
export async function toggleCard(page: Page, title: string): Promise<void> {
  const { x, y, width, height } = await getCardRect(page, title);
  await page.touchscreen.tap(x + width / 2, y + height);
}

/** Long-presses a card, and returns the finger that still holds it. */
export async function liftCard(page: Page, title: string): Promise<Touch> {
  const touch = await startTouch(page, [await getCardCenter(page, title)]);
  await page.getByText('Drop on the new manager').waitFor();
  return touch;
}

/** Both cards must be on the screen. */
export async function dragCard(page: Page, title: string, targetTitle: string): Promise<void> {
  const touch = await liftCard(page, title);
  await touch.moveTo([await getCardCenter(page, targetTitle)]);
  await touch.release();
}
