import type { Locator, Page } from '@playwright/test';
import { tapCard } from './chartPage';
import { fillField, tapButton } from './previewPage';

// Playwright actions for the steps of a reorganization. Each `title` must be unique in its chart.

async function waitUntilSheetsClose(page: Page): Promise<void> {
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
}

/** Starts on the Organizations tab, and ends in the chart of the new draft. */
export async function copyAsDraft(page: Page, organizationName: string): Promise<void> {
  await tapButton(page, `More, ${organizationName}`);
  await tapButton(page, 'Copy as draft');
  await waitUntilSheetsClose(page);
}

async function openPosition(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Find');
  await fillField(page, 'Name, title or department', title);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${title},` })
    .first()
    .tap();
  await waitUntilSheetsClose(page);
  await tapCard(page, `${title},`);
}

export async function moveBranch(page: Page, title: string, parentTitle: string): Promise<void> {
  await openPosition(page, title);
  await tapButton(page, /^Reports to/);
  await fillField(page, 'Name, title or department', parentTitle);
  await page
    .getByRole('radio', { name: `${parentTitle},` })
    .first()
    .tap();
  await tapButton(page, 'Save');
  await waitUntilSheetsClose(page);
}

export async function removeLevel(page: Page, title: string): Promise<void> {
  await openPosition(page, title);
  await tapButton(page, 'Delete position');
  await tapButton(page, 'Move children up');
  await waitUntilSheetsClose(page);
}

/** Swaps the holder of `title` with the person named `personName`. */
export async function swapHolders(page: Page, title: string, personName: string): Promise<void> {
  await openPosition(page, title);
  await tapButton(page, 'Change');
  await fillField(page, 'Search or type a new name', personName);
  await tapButton(page, new RegExp(`^${personName},`));
  await tapButton(page, /^Swap with/);
  await tapButton(page, 'Save');
  await waitUntilSheetsClose(page);
}

export function getChangeRows(page: Page): Locator {
  return page.getByRole('button', { name: /^(Moved|Added|Removed|Renamed|Department changed|Reassigned):/ });
}
