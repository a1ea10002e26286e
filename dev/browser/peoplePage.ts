import type { Page } from '@playwright/test';
import { openPreview } from './previewPage';

export async function openPeopleTab(page: Page, query?: string): Promise<void> {
  await openPreview(page, query);
  await page.getByRole('tab', { name: 'People' }).tap();
}
