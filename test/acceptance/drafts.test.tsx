import { getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import { buildCompany } from '../builders/company';
import { ORGANIZATION_ID } from '../builders/records';
import { getControl, pressButton, pressControl, renderApp } from '../support/app';
import { layOutCanvas, tapCard } from '../support/chart';

const { dataset } = buildCompany();

/** Copies Acme as a draft, and moves Mei Tanaka from Manager to Accountant there. */
async function reassignInDraft() {
  const app = await renderApp(dataset);
  await pressButton('More, Acme');
  await pressButton('Copy as draft');
  await layOutCanvas();
  await tapCard('Accountant');
  await pressButton('Assign person');
  await pressButton(/^Mei Tanaka/);
  await pressButton('Move here');
  await pressButton('Save');
  return app;
}

test('check 8: reassigning people in a draft leaves the original unchanged', async () => {
  const app = await reassignInDraft();

  expect(getTree(await app.readStoredData(), ORGANIZATION_ID)).toEqual(
    getTree(resolveDataset(dataset), ORGANIZATION_ID),
  );
});

test("check 8: a person's detail lists their positions in the original and in the draft", async () => {
  await reassignInDraft();

  await pressButton('Back');
  await pressControl('tab', 'People');
  await pressButton(/^Mei Tanaka/);

  expect(getControl('button', /^Manager, Acme\b/)).toBeOnTheScreen();
  expect(getControl('button', /^Accountant, Acme \(draft\)/)).toBeOnTheScreen();
});
