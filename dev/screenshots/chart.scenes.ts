import type { Page } from '@playwright/test';
import { getCardRect, tapCard } from '../browser/chartPage';
import { fillField, getButton, openChart, openPreview, tapButton } from '../browser/previewPage';
import { startTouch, type Touch } from '../browser/touch';
import { captureScreen } from './capture';
import { test } from './sceneTest';

async function openSampleChart(page: Page): Promise<void> {
  await openPreview(page, 'seed=sample');
  await openChart(page, 'Harbor & Finch');
  await tapButton(page, 'Got it');
}

/** Holds both cards near their top edge, because in landscape their centers are in the edge pan zone. */
async function holdCardOverTarget(page: Page, title: string, targetTitle: string): Promise<Touch> {
  const card = await getCardRect(page, title);
  const target = await getCardRect(page, targetTitle);
  const touch = await startTouch(page, [{ x: card.x + 20, y: card.y + 4 }]);
  await page.getByText('Drop on the new manager').waitFor();
  await touch.moveTo([{ x: target.x + target.width - 20, y: target.y + 10 }]);
  return touch;
}

test('chart and drag', async ({ page }) => {
  await openSampleChart(page);
  await tapButton(page, 'Outline');
  for (const title of ['Head of Finance', 'Design Lead', 'Head of Sales']) await tapButton(page, `Collapse ${title}`);
  await captureScreen(page, 'chart-outline');
  await tapButton(page, 'Chart');
  await captureScreen(page, 'chart');

  const touch = await holdCardOverTarget(page, 'Head of Sales', 'Head of Product');
  await captureScreen(page, 'chart-drag');
  await touch.release();
  await tapButton(page, 'Undo');
  await getButton(page, 'Redo').waitFor();
  await captureScreen(page, 'chart-redo');
});

test('refused drag', async ({ page }) => {
  await openSampleChart(page);
  const touch = await holdCardOverTarget(page, 'Managing Director', 'Head of Product');
  await touch.release();
  await captureScreen(page, 'chart-drag-refused');
});

test('find and focus', async ({ page }) => {
  await openSampleChart(page);
  await tapButton(page, 'Find');
  await fillField(page, 'Name, title or department', 'zz');
  await captureScreen(page, 'chart-find-no-results');
  await fillField(page, 'Name, title or department', 'eng');
  await captureScreen(page, 'chart-find');
  await tapButton(page, /^Engineering Manager/);
  await captureScreen(page, 'chart-found');
  await tapCard(page, 'Engineering Manager');
  await tapButton(page, 'Focus on this branch');
  await captureScreen(page, 'chart-focus');
});

test('format and summary', async ({ page }) => {
  await openPreview(page, 'seed=30');
  await openChart(page, 'Company of 30');
  await captureScreen(page, 'chart-hint');
  await tapButton(page, 'Got it');
  await tapButton(page, 'Format');
  await page.getByRole('radio', { name: 'By department' }).tap();
  await page.getByRole('switch', { name: 'Compact layout' }).tap();
  await captureScreen(page, 'chart-format');
  await tapButton(page, 'Close');
  await captureScreen(page, 'chart-compact');
  await tapButton(page, 'More');
  await captureScreen(page, 'chart-menu');
  await tapButton(page, 'Summary');
  await captureScreen(page, 'chart-summary');
});

test('large chart', async ({ page }) => {
  await openPreview(page, 'seed=150');
  await openChart(page, 'Company of 150');
  await tapButton(page, 'Got it');
  await captureScreen(page, 'chart-large');
  await tapButton(page, 'Fit to screen');
  await captureScreen(page, 'chart-large-overview');
});

test('long and non-Latin text', async ({ page }) => {
  await openPreview(page, 'seed=edge-cases');
  await tapButton(page, /^Open The International/);
  await tapButton(page, 'Got it');
  await captureScreen(page, 'chart-long-text');
  await tapButton(page, 'Outline');
  await captureScreen(page, 'chart-outline-long-text');
  await tapButton(page, /^Deputy Director/);
  await captureScreen(page, 'position-long-text');
});

test('empty chart', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Create organization');
  await fillField(page, 'Name', 'Northside Clinic');
  await tapButton(page, 'Create');
  await captureScreen(page, 'chart-empty');
  await tapButton(page, 'Add first position');
  await captureScreen(page, 'position-new');
  await tapButton(page, 'Assign person');
  await captureScreen(page, 'position-assign-empty');
  await fillField(page, 'Search or type a new name', 'Ann Lee');
  await tapButton(page, 'Add Ann Lee, New person');
  await tapButton(page, 'Save');
  await captureScreen(page, 'position-form-error');
  await fillField(page, 'Title', 'Director');
  await tapButton(page, 'Close');
  await captureScreen(page, 'position-discard');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await captureScreen(page, 'chart-first-position');
  await tapButton(page, 'Find');
  await tapButton(page, 'Open 0');
  await captureScreen(page, 'chart-find-none-open');
});

test('draft chart', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await openChart(page, 'Spring reorg');
  await captureScreen(page, 'chart-draft');
});

test('position sheet', async ({ page }) => {
  await openSampleChart(page);
  await tapButton(page, 'Outline');
  await tapButton(page, /^Engineering Manager/);
  await captureScreen(page, 'position');
  await tapButton(page, /^Reports to/);
  await captureScreen(page, 'position-reports-to');
  await tapButton(page, 'Close');
  await tapButton(page, 'Change');
  await fillField(page, 'Search or type a new name', 'An');
  await captureScreen(page, 'position-assign');
  await tapButton(page, /^Aiden Clarke/);
  await captureScreen(page, 'position-transfer');
  await tapButton(page, 'Move here');
  await page.getByRole('radio', { name: 'Blue', exact: true }).tap();
  await captureScreen(page, 'position-formatting');
  await page.getByRole('radio', { name: 'Custom color' }).tap();
  await captureScreen(page, 'position-custom-color');
  await tapButton(page, 'Delete position');
  await captureScreen(page, 'position-delete');
  await tapButton(page, 'Cancel');
  await captureScreen(page, 'position-structure');
});
