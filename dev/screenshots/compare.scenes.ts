import { copyAsDraft, removeLevel } from '../browser/draftPage';
import { openPreview, tapButton } from '../browser/previewPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

test('a draft with changes', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await tapButton(page, 'Compare, Spring reorg');
  await captureScreen(page, 'compare');
  await tapButton(page, 'View');
  await captureScreen(page, 'compare-people');
  await tapButton(page, 'Close');
  await tapButton(page, /^Moved:/);
  await captureScreen(page, 'compare-after');
  await page.getByRole('radio', { name: 'Before' }).tap();
  await captureScreen(page, 'compare-before');
  await page.getByRole('radio', { name: 'Changes' }).tap();
  await tapButton(page, 'Apply to Harbor & Finch');
  await captureScreen(page, 'compare-apply');
  await tapButton(page, /^Apply( anyway)?$/);
  await captureScreen(page, 'compare-applied');
});

test('no differences', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await copyAsDraft(page, 'Harbor & Finch');
  await tapButton(page, 'Compare');
  await captureScreen(page, 'compare-no-differences');
  await tapButton(page, 'Compare with…');
  await captureScreen(page, 'compare-with');
});

test('large figures', async ({ page }) => {
  await openPreview(page, 'seed=1000');
  await copyAsDraft(page, 'Company of 1000');
  await removeLevel(page, 'Head of Finance');
  await tapButton(page, 'Compare');
  await captureScreen(page, 'compare-large');
  await page.getByRole('radio', { name: 'After' }).tap();
  await captureScreen(page, 'compare-large-after');
});

test('deleted source', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await tapButton(page, 'More, Harbor & Finch');
  await tapButton(page, 'Delete organization');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Compare, Spring reorg');
  await captureScreen(page, 'compare-source-deleted');
});

test('no other organization', async ({ page }) => {
  await openPreview(page, 'seed=edge-cases');
  await tapButton(page, /^More,/);
  await tapButton(page, 'Compare with…');
  await captureScreen(page, 'compare-with-empty');
});
