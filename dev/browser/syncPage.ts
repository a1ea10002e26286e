import type { Page } from '@playwright/test';
import { tapButton } from './previewPage';

/** Opens Settings from the Organizations tab, connects to the fake Dropbox and waits for the first sync. */
export async function connectDropbox(page: Page): Promise<void> {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Connect');
  await page.getByText(/^Synced today/).waitFor();
}
