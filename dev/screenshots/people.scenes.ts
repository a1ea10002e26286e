import { openPeopleTab } from '../browser/peoplePage';
import { fillField, tapButton } from '../browser/previewPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

test('first person', async ({ page }) => {
  await openPeopleTab(page);
  await captureScreen(page, 'people-empty');
  await tapButton(page, 'Add a person');
  await fillField(page, 'Email', 'sam@example');
  await tapButton(page, 'Save');
  await captureScreen(page, 'person-form-error');
  await fillField(page, 'First name', 'Sam');
  await fillField(page, 'Email', '');
  await tapButton(page, 'Save');
  await tapButton(page, 'Sam, No position');
  await captureScreen(page, 'person-without-details');
});

test('people list and person detail', async ({ page }) => {
  await openPeopleTab(page, 'seed=sample');
  await captureScreen(page, 'people');
  await fillField(page, 'Search people', 'Zelda');
  await captureScreen(page, 'people-no-results');
  await fillField(page, 'Search people', 'mei');
  await tapButton(page, /^Mei Tanaka/);
  await captureScreen(page, 'person');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'person-form');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete person');
  await captureScreen(page, 'person-delete');
});

test('long and non-Latin names', async ({ page }) => {
  await openPeopleTab(page, 'seed=edge-cases');
  await captureScreen(page, 'people-long-names');
  await tapButton(page, /^Maximiliana/);
  await captureScreen(page, 'person-long-name');
});

test('contact selection', async ({ page }) => {
  await openPeopleTab(page, 'seed=sample');
  await tapButton(page, 'Import contacts');
  for (const name of ['Adaeze', 'Álvaro', 'Callum']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'contacts');
  await fillField(page, 'Search contacts', 'Zelda');
  await captureScreen(page, 'contacts-no-results');
});

for (const state of ['denied', 'empty', 'limited', 'limited-empty', 'loading', 'failure']) {
  test(`contacts ${state}`, async ({ page }) => {
    await openPeopleTab(page, `contacts=${state}`);
    await tapButton(page, 'Import contacts');
    await captureScreen(page, `contacts-${state}`);
  });
}
