import type { Page } from '@playwright/test';
import { serializeDocument } from '../../src/domain/records/document';
import { chooseImportFile } from '../browser/chooseImportFile';
import { openPreview, tapButton } from '../browser/previewPage';
import { generateOrganization } from '../sample-data/generateOrganization';
import { captureScreen } from './capture';
import { test } from './sceneTest';

async function importContent(page: Page, name: string, content: string | Uint8Array): Promise<void> {
  await openPreview(page);
  await chooseImportFile(page, { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('spreadsheet preview', async ({ page }) => {
  await openPreview(page);
  await chooseImportFile(page, 'dev/sample-data/staff-list.csv');
  await captureScreen(page, 'import');
  await tapButton(page, 'More columns');
  await page.getByText('was left out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-rows-to-check');
  await tapButton(page, /^Reports to/);
  await captureScreen(page, 'import-column-picker');
});

test('manager name in two columns', async ({ page }) => {
  const lines = ['Name,Title,Manager First Name,Manager Last Name', 'Ann Lee,CEO,N/A,N/A', 'Bo Chen,CFO,Ann,Lee'];
  await importContent(page, 'staff.csv', lines.join('\n'));
  await captureScreen(page, 'import-joined-column');
  await tapButton(page, /^Reports to/);
  await captureScreen(page, 'import-joined-column-picker');
});

test('unrecognized columns', async ({ page }) => {
  await importContent(page, 'henkilöstö.csv', 'Kuka;Tehtävä\nAino Virtanen;Johtaja');
  await captureScreen(page, 'import-no-columns');
});

test('rejected spreadsheet', async ({ page }) => {
  await importContent(page, 'staff.csv', 'Name,Title\nAnn Lee,"CEO');
  await captureScreen(page, 'import-error');
});

test('workbook', async ({ page }) => {
  await importContent(page, 'staff.xlsx', new Uint8Array([0x50, 0x4b, 0x03, 0x04, 0xff]));
  await captureScreen(page, 'import-workbook');
});

test('JSON result', async ({ page }) => {
  await importContent(page, 'company.json', serializeDocument(generateOrganization(30)));
  await captureScreen(page, 'import-complete');
});
