import { expect, test } from '@playwright/test';
import { openPeopleTab } from '../../dev/browser/peoplePage';
import { fillField, getButton, tapButton } from '../../dev/browser/previewPage';

test('imported contacts stay marked after a reload', async ({ page }) => {
  await openPeopleTab(page);
  await tapButton(page, 'Import contacts');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Import 16 contacts');
  await expect(page.getByText('16 people imported')).toBeVisible();

  await openPeopleTab(page);
  await tapButton(page, 'Import contacts');

  await expect(page.getByText('16 contacts · 16 imported')).toBeVisible();
});

test('a search in a scrolled list shows its first result', async ({ page }) => {
  await openPeopleTab(page, 'seed=1000');
  const firstHeading = page.getByRole('heading', { name: 'A', exact: true });
  await getButton(page, /^Aiden/)
    .nth(12)
    .evaluate((row) => row.scrollIntoView());
  await expect(firstHeading).not.toBeInViewport();

  await fillField(page, 'Search people', 'ai');

  await expect(firstHeading).toBeInViewport();
});

test('the people list stays virtualized behind another screen', async ({ page }) => {
  await openPeopleTab(page, 'seed=1000');

  await tapButton(page, /^Aiden/);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Close');

  expect(await page.getByLabel(/, 1 position$/).count()).toBeLessThan(50);
});
