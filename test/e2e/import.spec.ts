import { expect, test } from '@playwright/test';
import { chooseImportFile } from '../../dev/browser/chooseImportFile';
import { getButton, openPreview, tapButton } from '../../dev/browser/previewPage';
import { generateOrganization } from '../../dev/sample-data/generateOrganization';
import { serializeDocument } from '../../src/domain/records/document';

test('an imported spreadsheet survives a reload', async ({ page }) => {
  await openPreview(page);
  await chooseImportFile(page, 'dev/sample-data/staff-list.csv');
  await expect(page.getByText('Row 9: manager not found')).toBeVisible();
  await tapButton(page, 'Import 8 positions');
  await expect(page.getByText('8 positions imported')).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Open Staff list, Standard, 8 positions, 1 open/)).toBeVisible();
});

test('an imported JSON file survives a reload', async ({ page }) => {
  const buffer = Buffer.from(serializeDocument(generateOrganization(150)));
  await openPreview(page);
  await chooseImportFile(page, { name: 'company.json', mimeType: 'application/json', buffer });
  await expect(page.getByText(/^Added 1 organization, 150 positions/)).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Open Company of 150, Standard, 150 positions/)).toBeVisible();
});
