import { openPreview, tapButton } from '../browser/previewPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

test('share formats', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await tapButton(page, 'Share, Harbor & Finch');
  await captureScreen(page, 'share-pdf');
  await page.getByRole('radio', { name: 'CSV' }).tap();
  await captureScreen(page, 'share-csv');
  await page.getByRole('radio', { name: 'JSON' }).tap();
  await captureScreen(page, 'share-json');
  await page.getByRole('radio', { name: 'Everything' }).tap();
  await captureScreen(page, 'share-backup');
});

test('share several pages', async ({ page }) => {
  await openPreview(page, 'seed=150');
  await tapButton(page, /^Share, /);
  await tapButton(page, 'Next page');
  await captureScreen(page, 'share-pages');
  await tapButton(page, 'Include, Whole chart');
  await captureScreen(page, 'share-branch-picker');
});

test('share long text', async ({ page }) => {
  await openPreview(page, 'seed=edge-cases');
  await tapButton(page, /^Share, /);
  await tapButton(page, 'Include, Whole chart');
  await page.getByRole('radio', { name: /^Deputy Director/ }).tap();
  await captureScreen(page, 'share-long-text');
  await page.evaluate(() => {
    window.open = () => null;
  });
  await tapButton(page, 'Print');
  await captureScreen(page, 'share-error');
});

test('share an empty organization', async ({ page }) => {
  await openPreview(page, 'seed=0');
  await tapButton(page, /^Share, /);
  await captureScreen(page, 'share-empty');
});
