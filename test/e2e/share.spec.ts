import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { openPreview, tapButton } from '../../dev/browser/previewPage';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await tapButton(page, 'Share, Harbor & Finch');
});

test('the share sheet previews the page', async ({ page }) => {
  await expect(page.getByRole('img', { name: 'Preview of page 1' })).toContainText('Amara Okafor');
});

test('sharing a PDF opens the print view', async ({ page }) => {
  const popupPromise = page.waitForEvent('popup');

  await tapButton(page, 'Share PDF');

  await expect((await popupPromise).getByText('Amara Okafor')).toBeVisible();
});

test('sharing a CSV downloads it', async ({ page }) => {
  await page.getByRole('radio', { name: 'CSV' }).tap();
  const downloadPromise = page.waitForEvent('download');

  await tapButton(page, 'Share CSV');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Harbor Finch \d{4}-\d\d-\d\d\.csv$/);
  expect(readFileSync(await download.path(), 'utf8')).toContain('Managing Director,Executive,,Amara Okafor');
});
