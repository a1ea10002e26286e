import { screen } from '@testing-library/react-native';
import { deleteOrganization } from '../../src/domain/editing/organizationEdits';
import { updatePosition } from '../../src/domain/editing/positionEdits';
import { setCollapsed } from '../../src/domain/editing/setCollapsed';
import { getTree } from '../../src/domain/records/resolveDataset';
import { buildCompany } from '../builders/company';
import { DraftScenario } from '../builders/drafts';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../builders/records';
import { fillField, getControl, pressButton, pressControl, renderApp } from '../support/app';
import { layOutCanvas, listCardLabels, openChart, tapCard, toggleCard } from '../support/chart';
import { renderConnectedApp } from '../support/sync';

let scenario: DraftScenario;
beforeEach(() => {
  scenario = new DraftScenario();
});

async function openComparison() {
  const app = await renderApp(scenario.dataset);
  await pressButton('Compare, Acme (draft)');
  return app;
}

describe('states', () => {
  test('a fresh draft has nothing to apply', async () => {
    await openComparison();

    expect(screen.getByText('No differences yet')).toBeVisible();
    expect(screen.queryByLabelText('Apply to Acme')).toBeNull();
  });

  test('a draft that differs only in notes can be applied', async () => {
    scenario.updatePosition('Manager', { notes: 'Part time' });
    await openComparison();

    await pressButton('Apply to Acme');

    expect(screen.getByText(/^Only formatting, notes or order will change/)).toBeOnTheScreen();
  });

  test('a deleted source is explained', async () => {
    scenario.runEdit(deleteOrganization, { organizationId: ORGANIZATION_ID });

    await openComparison();

    expect(screen.getByText('The original was deleted')).toBeVisible();
  });

  test('a draft without a source is compared with a chosen organization, and cannot be applied to it', async () => {
    const draft = buildOrganization({ name: 'Acme (draft)', kind: 'draft' });
    const organizations = [buildOrganization({ id: ORGANIZATION_ID }), draft];
    scenario.dataset = buildDataset({
      organizations,
      positions: [buildPosition({ title: 'Founder', orgId: draft.id })],
    });
    await openComparison();

    await pressButton('Compare with…');
    await pressButton(/^Acme, Standard/);

    expect(getControl('button', 'Added: Founder, Open')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Apply to Acme')).toBeNull();
  });

  test('the only organization offers a draft instead of a comparison', async () => {
    const app = await renderApp(buildCompany().dataset);
    await pressButton('More, Acme');
    await pressButton('Compare with…');

    await pressButton('Copy as draft');

    expect((await app.readStoredData()).organizations.size).toBe(2);
  });
});

describe('a draft with changes', () => {
  beforeEach(() => {
    scenario.deletePosition('Accountant');
    scenario.assignPerson('Engineer', 'Sam');
  });

  async function openAfterChart() {
    const app = await openComparison();
    await pressControl('radio', 'After');
    await layOutCanvas();
    return app;
  }

  test('a removed position is shown in the Before chart', async () => {
    await openComparison();

    await pressButton('Removed: Accountant, Was open');
    await layOutCanvas();

    expect(listCardLabels()).toContain('Accountant, Open, Removed');
  });

  test('a collapsed branch does not hide a changed card', async () => {
    scenario.runEdit(setCollapsed, new Map([[scenario.getPositionId('Manager'), true]]));

    await openAfterChart();

    expect(listCardLabels()).toContain('Engineer, Sam Reyes, Reassigned');
  });

  test('the next change expands a branch that the user collapsed', async () => {
    await openComparison();
    await pressButton('Removed: Accountant, Was open');
    await layOutCanvas();
    await toggleCard('Manager');
    expect(listCardLabels()).not.toContain('Engineer, Open, Reassigned');

    await pressButton('Next change');

    expect(listCardLabels()).toContain('Engineer, Open, Reassigned');
  });

  test('tapping a marked card describes its change', async () => {
    await openAfterChart();

    await tapCard('Engineer');

    expect(screen.getByText('Open → Sam Reyes')).toBeVisible();
  });

  test('the banner opens the effect on people', async () => {
    await openComparison();

    await pressButton('View');

    expect(screen.getByText('New people · 1')).toBeOnTheScreen();
  });

  test('the comparison is shared as a PDF', async () => {
    const { services } = await openComparison();

    await pressButton('Share as PDF');

    const expectedFile = { mimeType: 'application/pdf', content: expect.stringContaining('Open → Sam Reyes') };
    expect(services.fileExporter.sharedFiles).toMatchObject([expectedFile]);
  });

  test('the confirmation gives the counts', async () => {
    await openComparison();

    await pressButton('Apply to Acme');

    expect(screen.getByText(/^2 changes: 1 removed, 1 reassigned\.\s+The current structure/)).toBeOnTheScreen();
  });

  test('Back leads to the list after applying a draft that was opened from its source', async () => {
    await renderApp(buildCompany().dataset);
    await openChart();
    await pressButton('More');
    await pressButton('Copy as draft');
    await layOutCanvas();
    await pressButton('Add position');
    await fillField('Title', 'Advisor');
    await pressButton('Save');
    await pressButton('Compare');
    await pressButton('Apply to Acme');
    await pressButton('Apply');

    await pressButton('Back');

    expect(getControl('tab', 'Organizations')).toBeOnTheScreen();
  });

  test('the confirmation says that the source was edited', async () => {
    scenario.updatePosition('Manager', { notes: 'Part time' }, ORGANIZATION_ID);
    await openComparison();

    await pressButton('Apply to Acme');

    expect(screen.getByText(/Acme was edited after this draft was made/)).toBeOnTheScreen();
  });

  test('an edit that arrives while the confirmation is open is not reverted', async () => {
    const { otherDevice, receiveRemoteEdits, readStoredData } = await renderConnectedApp(scenario.dataset);
    await pressButton('Back');
    await pressButton('Compare, Acme (draft)');
    await pressButton('Apply to Acme');
    const positionId = scenario.getPositionId('Manager', ORGANIZATION_ID);
    await otherDevice.store.applyEdit(updatePosition, { positionId, fields: { title: 'Lead' } });
    await receiveRemoteEdits();

    await pressButton('Apply');

    expect(screen.getByText(/^Acme was just edited on another device/)).toBeOnTheScreen();
    expect(getTree(await readStoredData(), ORGANIZATION_ID).positions.get(positionId)?.title).toBe('Lead');
  });

  test.each([
    ['Apply', 3],
    ['Cancel', 4],
  ])('after "%s", the source has %i positions', async (buttonLabel, expectedCount) => {
    const app = await openComparison();
    await pressButton('Apply to Acme');

    await pressButton(buttonLabel);

    expect(getTree(await app.readStoredData(), ORGANIZATION_ID).positions.size).toBe(expectedCount);
  });
});
