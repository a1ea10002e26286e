import type { Page } from '@playwright/test';
import { tapCard } from '../browser/chartPage';
import { fillField, openChart, openPreview, tapButton } from '../browser/previewPage';
import { captureScreen } from './capture';
import { test } from './sceneTest';

const SEARCH_LABEL = 'Search or type a new name';

async function createTemporaryOrganization(page: Page): Promise<void> {
  await tapButton(page, 'New organization');
  await fillField(page, 'Name', 'Summer fair');
  await page.getByRole('radio', { name: 'Temporary' }).tap();
  await tapButton(page, 'Create');
}

async function openEmailTeam(page: Page, organizationName: string): Promise<void> {
  await tapButton(page, `More, ${organizationName}`);
  await tapButton(page, 'Email team');
}

test('team setup', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await createTemporaryOrganization(page);
  await captureScreen(page, 'team-lead');
  await page.getByRole('radio', { name: 'Amara Okafor' }).tap();
  await fillField(page, SEARCH_LABEL, 'Noor Bakker');
  await captureScreen(page, 'team-new-person');
  await tapButton(page, 'Add Noor Bakker, New person');
  for (const name of ['Aiden', 'Ben Adler']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'team-members');
  await tapButton(page, 'Create team of 4');
  await captureScreen(page, 'team-chart');
  await tapButton(page, 'Back');
  await openEmailTeam(page, 'Summer fair');
  await captureScreen(page, 'team-email');
});

test('add people', async ({ page }) => {
  await openPreview(page, 'seed=sample');
  await openChart(page, 'Charity run crew');
  await tapCard(page, 'Race Director');
  await tapButton(page, 'Add people');
  for (const name of ['Aiden', 'Anaïs']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'team-add-people');
  await tapButton(page, 'Add 2 people');
  await captureScreen(page, 'team-people-added');
});

test('team without people', async ({ page }) => {
  await openPreview(page);
  await createTemporaryOrganization(page);
  await captureScreen(page, 'team-lead-empty');
  await tapButton(page, 'Skip for now');
  await tapButton(page, 'Back');
  await openEmailTeam(page, 'Summer fair');
  await captureScreen(page, 'team-email-empty');
});

test('team over the recipient limit', async ({ page }) => {
  await openPreview(page, 'seed=1000');
  await openEmailTeam(page, 'Company of 1000');
  await captureScreen(page, 'team-email-limit');
});
