import type { Page } from '@playwright/test';
import { fillField, getButton, openPreview, tapButton } from '../browser/previewPage';
import { connectDropbox } from '../browser/syncPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

async function renameOrganization(page: Page, name: string, newName: string): Promise<void> {
  await tapButton(page, `More, ${name}`);
  await tapButton(page, 'Rename or change kind');
  await fillField(page, 'Name', newName);
  await tapButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

test('connection', async ({ page }) => {
  await openPreview(page, 'dropbox=unavailable');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'sync-unavailable');
  await tapButton(page, 'Restore from backup');
  await captureScreen(page, 'restore-empty');
  await openPreview(page, 'seed=sample');
  await connectDropbox(page);
  await captureScreen(page, 'sync-connected');
  await tapButton(page, 'Disconnect');
  await captureScreen(page, 'sync-disconnect');
  await tapButton(page, 'Disconnect Dropbox');
  await captureScreen(page, 'sync-not-connected');
  await openPreview(page, 'dropbox=other-account');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Connect');
  await captureScreen(page, 'sync-other-account');
  await tapButton(page, 'Decide');
  await captureScreen(page, 'sync-other-account-decision');
});

test('sync states', async ({ page }) => {
  await openPreview(page);
  await connectDropbox(page);
  // The seed is written after the first sync, so each round has records to upload.
  for (const scenarioName of ['offline', 'slow', 'busy', 'full', 'newer', 'unreadable', 'revoked']) {
    await openPreview(page, `seed=sample&dropbox=${scenarioName}`);
    await captureScreen(page, `sync-${scenarioName}-header`);
    await tapButton(page, 'Settings');
    await captureScreen(page, `sync-${scenarioName}`);
  }
  await tapButton(page, 'Restore from backup');
  await captureScreen(page, 'restore-error');
});

test('restore', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await connectDropbox(page);
  await openPreview(page, 'seed=edge-cases&dropbox=offline');
  await renameOrganization(page, 'Harbor & Finch', 'Harbor & Finch Ltd');
  await openPreview(page, 'dropbox=renamed');
  await captureScreen(page, 'sync-overwritten-header');
  await tapButton(page, 'Settings');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync-overwritten');
  await openPreview(page);
  await tapButton(page, 'More, Renamed elsewhere 2');
  await tapButton(page, 'Delete organization');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Restore from backup');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'restore');
  await tapButton(page, /Latest version/);
  await captureScreen(page, 'restore-no-changes');
  await tapButton(page, 'Close');
  await page
    .getByRole('button', { name: /Earlier version/ })
    .last()
    .tap();
  await captureScreen(page, 'restore-preview');
  await tapButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
  await captureScreen(page, 'restore-done');
});
