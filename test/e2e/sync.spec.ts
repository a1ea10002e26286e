import { expect, test, type Browser, type Page } from '@playwright/test';
import { dragCard, getCard, tapCard } from '../../dev/browser/chartPage';
import { fillField, getButton, openChart, openPreview, tapButton } from '../../dev/browser/previewPage';
import { connectDropbox } from '../../dev/browser/syncPage';
import { DEFAULT_ACCOUNT_ID, FakeDropbox } from '../../dev/fakes/dropbox/FakeDropbox';
import { BRIDGE_FUNCTION_NAME, createBridgeFunction } from '../../dev/fakes/dropbox/requestBridge';
import { getCurrentVersion } from '../../dev/fakes/dropbox/state';

/** Connects a new browser context to `dropbox`, opens a sample chart and goes offline. */
async function openOfflineChart(browser: Browser, dropbox: FakeDropbox, query = '') {
  const page = await browser.newPage();
  await page.exposeFunction(
    BRIDGE_FUNCTION_NAME,
    createBridgeFunction((request) => dropbox.handleRequest(request)),
  );
  await openPreview(page, query);
  await connectDropbox(page);
  await tapButton(page, 'Back');
  await openChart(page, 'Charity run crew');
  await page.context().setOffline(true);
  return page;
}

function listCardLabels(page: Page) {
  return page.getByTestId('chart-card').evaluateAll((cards) => cards.map((card) => card.ariaLabel).sort());
}

test('two devices that made opposite moves offline converge on one valid chart', async ({ browser }) => {
  const dropbox = new FakeDropbox();
  const first = await openOfflineChart(browser, dropbox, 'seed=sample');
  const second = await openOfflineChart(browser, dropbox);

  await dragCard(first, 'Route Marshal', 'Volunteer Lead');
  await expect(getCard(first, 'Volunteer Lead')).toHaveAccessibleName(/2 direct reports/);
  await tapCard(first, 'Water Station');
  await fillField(first, 'Title', 'First Aid');
  await tapButton(first, 'Save');
  await dragCard(second, 'Volunteer Lead', 'Route Marshal');
  await expect(getCard(second, 'Route Marshal')).toHaveAccessibleName(/1 direct report/);

  await first.context().setOffline(false);
  await expect.poll(() => getCurrentVersion(dropbox.state, DEFAULT_ACCOUNT_ID)?.text).toContain('First Aid');
  const versionCount = dropbox.state.files[DEFAULT_ACCOUNT_ID].versions.length;
  await second.context().setOffline(false);
  await expect.poll(() => dropbox.state.files[DEFAULT_ACCOUNT_ID].versions).toHaveLength(versionCount + 1);
  await tapButton(first, 'Back');
  await tapButton(first, 'Settings');
  await tapButton(first, 'Sync now');
  await tapButton(first, 'Back');
  await openChart(first, 'Charity run crew');

  // Each of the two positions is stored as the other's subordinate. The one with the smaller id becomes a root.
  for (const page of [first, second]) {
    await expect
      .poll(() => listCardLabels(page))
      .toEqual([
        'First Aid, Sam Reyes',
        'Race Director, Bianca Rossi',
        'Route Marshal, Mei Tanaka',
        'Volunteer Lead, Ben Adler, 2 direct reports',
      ]);
    await page.close();
  }
});

test('the connection and the revisions of the preview survive a reload', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await connectDropbox(page);

  await openPreview(page, 'seed=edge-cases');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Restore from backup');

  await expect(getButton(page, /Earlier version/)).toBeVisible();
});
