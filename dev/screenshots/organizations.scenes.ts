import { openPreview, tapButton } from '../browser/previewPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

test('first launch', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'organizations-empty');
  await tapButton(page, 'Create organization');
  await tapButton(page, 'Create');
  await captureScreen(page, 'organizations-form-error');
});

test('organization list', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await captureScreen(page, 'organizations');
  await tapButton(page, 'More, Harbor & Finch');
  await captureScreen(page, 'organizations-menu');
  await tapButton(page, 'Delete organization');
  await captureScreen(page, 'organizations-delete');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Standard');
  await captureScreen(page, 'organizations-no-results');
});

test('settings', async ({ page }) => {
  await openPreview(page, 'seed=edge-cases');
  await captureScreen(page, 'organizations-long-name');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, 'Help and privacy');
  await tapButton(page, 'Gestures');
  await captureScreen(page, 'help');
});

test('recovery', async ({ page }) => {
  await openPreview(page, 'database=broken');
  await captureScreen(page, 'recovery');
});
