import type { Locator, Page } from '@playwright/test';

// Playwright actions that the end-to-end tests, the screenshots and the benchmarks share.

/** Opens the preview with `query`, such as `seed=sample`, and waits for the first screen. */
export async function openPreview(page: Page, query: string = ''): Promise<void> {
  await page.goto(`/?frame=off&${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).first().tap();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens a chart from the Organizations tab. */
export async function openChart(page: Page, organizationName: string): Promise<void> {
  await page.getByRole('button', { name: `Open ${organizationName},` }).tap();
}
