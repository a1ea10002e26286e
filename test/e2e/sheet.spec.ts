import { expect, test } from '@playwright/test';
import { openPeopleTab } from '../../dev/browser/peoplePage';
import { tapButton } from '../../dev/browser/previewPage';

const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 400 };
const BACKDROP_POINT = { x: 195, y: 40 };

test.beforeEach(async ({ page }) => {
  await openPeopleTab(page);
  await tapButton(page, 'Add a person');
  await page.getByRole('dialog').waitFor();
});

test('the focused field stays in view when the sheet gets shorter', async ({ page }) => {
  const phoneField = page.getByRole('textbox', { name: 'Phone' });
  await phoneField.tap();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(phoneField).toBeInViewport({ ratio: 1 });
});

test('a tap on the backdrop closes the sheet', async ({ page }) => {
  // The backdrop ignores taps until the opening animation has ended, so the tap is retried.
  await expect(async () => {
    await page.touchscreen.tap(BACKDROP_POINT.x, BACKDROP_POINT.y);
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 500 });
  }).toPass();
});
