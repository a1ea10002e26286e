import { expect, test, type Page } from '@playwright/test';
import { dragCard, getCard, getCardCenter, getCardRect, liftCard, toggleCard } from '../../dev/browser/chartPage';
import { openChart, openPreview, tapButton } from '../../dev/browser/previewPage';
import { getPinchPoints, startTouch } from '../../dev/browser/touch';
import { LONG_PRESS_DURATION_MS } from '../../src/config/chart';
import type { Point } from '../../src/domain/layout/geometry';

const ROOT_TITLE = 'Managing Director';

async function openSeededChart(page: Page, seed = 'sample', name = 'Harbor & Finch') {
  await openPreview(page, `seed=${seed}`);
  await openChart(page, name);
  await tapButton(page, 'Got it');
}

async function pinchChart(page: Page, center: Point, startDistance: number, endDistance: number) {
  const touch = await startTouch(page, getPinchPoints(center, startDistance));
  await touch.moveTo(getPinchPoints(center, endDistance));
  await touch.release();
}

async function swipeChart(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, [start]);
  await touch.moveTo([end]);
  await touch.release();
}

async function switchToCompactLayout(page: Page) {
  await tapButton(page, 'Format');
  await page.getByRole('switch', { name: 'Compact layout' }).tap();
  await tapButton(page, 'Close');
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
}

test('a pinch zooms around its focal point', async ({ page }) => {
  await openSeededChart(page);
  const { width } = await getCardRect(page, ROOT_TITLE);
  const focalPoint = await getCardCenter(page, ROOT_TITLE);

  await pinchChart(page, focalPoint, 80, 220);

  const center = await getCardCenter(page, ROOT_TITLE);
  expect((await getCardRect(page, ROOT_TITLE)).width).toBeGreaterThan(1.4 * width);
  expect(Math.hypot(center.x - focalPoint.x, center.y - focalPoint.y)).toBeLessThan(25);
});

test('a pan that starts on a card moves the chart with the finger', async ({ page }) => {
  await openSeededChart(page);
  const start = await getCardCenter(page, ROOT_TITLE);

  const touch = await startTouch(page, [start]);
  await touch.moveTo([{ x: start.x, y: start.y + 200 }], 8);

  const distance = (await getCardCenter(page, ROOT_TITLE)).y - start.y;
  expect(distance).toBeGreaterThan(140);
  expect(distance).toBeLessThanOrEqual(201);
});

test('a pan still works after a long press on empty canvas', async ({ page }) => {
  await openSeededChart(page);
  const start = await getCardCenter(page, ROOT_TITLE);
  const touch = await startTouch(page, [{ x: 40, y: start.y }]);
  await page.waitForTimeout(2 * LONG_PRESS_DURATION_MS);

  await touch.moveTo([{ x: 40, y: start.y + 200 }]);

  expect((await getCardCenter(page, ROOT_TITLE)).y - start.y).toBeGreaterThan(140);
});

test('the chart cannot be panned out of sight', async ({ page }) => {
  await openSeededChart(page);
  await toggleCard(page, ROOT_TITLE);

  for (let count = 0; count < 3; count += 1) await swipeChart(page, { x: 40, y: 150 }, { x: 350, y: 650 });

  await getCardRect(page, ROOT_TITLE);
  await expect(getCard(page, ROOT_TITLE)).toBeInViewport({ ratio: 0.9 });
});

test('a move made while zoomed out is still there after a reload', async ({ page }) => {
  await openSeededChart(page);
  await tapButton(page, 'Fit to screen');

  await dragCard(page, 'Design Lead', 'Head of Sales');
  await expect(getCard(page, 'Head of Sales, Luis Ortega, 2 direct reports')).toBeVisible();
  await page.reload();
  await openChart(page, 'Harbor & Finch');

  await expect(getCard(page, 'Head of Sales, Luis Ortega, 2 direct reports')).toBeVisible();
});

test('a second drag works directly after the first', async ({ page }) => {
  await openSeededChart(page);
  await tapButton(page, 'Fit to screen');
  await dragCard(page, 'Data Engineer', 'Brand Designer');
  await getCard(page, 'Brand Designer, Chloe Park, 1 direct report').waitFor();

  await dragCard(page, 'Data Engineer', 'Design Lead');

  await expect(getCard(page, 'Design Lead, Open, 3 direct reports')).toBeVisible();
});

test('the drop target stays still after a drop', async ({ page }) => {
  await openSeededChart(page, 'sample', 'Charity run crew');
  const expectedCenter = await getCardCenter(page, 'Volunteer Lead');

  await dragCard(page, 'Route Marshal', 'Volunteer Lead');
  await getCard(page, 'Volunteer Lead, Ben Adler, 2 direct reports').waitFor();

  expect((await getCardCenter(page, 'Volunteer Lead')).x).toBeCloseTo(expectedCenter.x, 0);
});

test('the target of a drag is named', async ({ page }) => {
  await openSeededChart(page);
  await tapButton(page, 'Fit to screen');

  const touch = await liftCard(page, 'Design Lead');
  await touch.moveTo([await getCardCenter(page, ROOT_TITLE)]);

  await expect(page.getByText('Move 3 positions under Managing Director')).toBeVisible();
});

test('holding a dragged card at the edge pans the chart', async ({ page }) => {
  await openSeededChart(page);
  const start = await getCardCenter(page, ROOT_TITLE);

  const touch = await liftCard(page, 'Head of Product');
  await touch.moveTo([{ x: 386, y: 400 }]);

  await expect.poll(async () => (await getCardCenter(page, 'Head of Sales')).x).toBeLessThan(start.x);
});

test('drag-and-drop works between stacked cards of the compact layout', async ({ page }) => {
  await openSeededChart(page);
  await switchToCompactLayout(page);
  await tapButton(page, 'Fit to screen');

  await dragCard(page, 'Data Engineer', 'Brand Designer');

  await expect(getCard(page, 'Brand Designer, Chloe Park, 1 direct report')).toBeVisible();
});

test('at most 150 of 10,000 cards are mounted at each zoom', async ({ page }) => {
  await openSeededChart(page, '10000', 'Company of 10000');
  await switchToCompactLayout(page);
  const cardCounts: number[] = [];

  do {
    await pinchChart(page, { x: 195, y: 200 }, 300, 230);
    cardCounts.push(await page.getByTestId('chart-card').count());
  } while (cardCounts.at(-1) !== 0);

  expect(Math.max(...cardCounts)).toBeGreaterThan(20);
  expect(Math.max(...cardCounts)).toBeLessThanOrEqual(150);
});
