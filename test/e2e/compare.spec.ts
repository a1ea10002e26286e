import { expect, test, type Page } from '@playwright/test';
import { copyAsDraft, getChangeRows, moveBranch, removeLevel, swapHolders } from '../../dev/browser/draftPage';
import { getButton, openPreview, tapButton } from '../../dev/browser/previewPage';
import { createSeedRecords } from '../../dev/sample-data/seeds';
import { formatHolderName } from '../../src/domain/records/positionText';

const SEED = '150';
const SOURCE_NAME = 'Company of 150';
const { positions, people } = createSeedRecords(SEED);

function getHolderName(title: string) {
  const personId = positions.find((position) => position.title === title)?.personId;
  return formatHolderName(people.find(({ id }) => id === personId));
}

async function applyDraft(page: Page) {
  await tapButton(page, `Apply to ${SOURCE_NAME}`);
  await tapButton(page, 'Apply');
  await expect(page.getByText(`Draft applied to ${SOURCE_NAME}`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, `seed=${SEED}`);
  await copyAsDraft(page, SOURCE_NAME);
  await moveBranch(page, 'Head of Sales', 'Head of Product');
  await removeLevel(page, 'Head of Finance');
  await swapHolders(page, 'Head of Product', getHolderName('Managing Director'));
  await tapButton(page, 'Compare');
});

test('a reorganization is compared, shared and applied', async ({ page }) => {
  await test.step('the list names exactly the edits', async () => {
    const [directorName, headName] = ['Managing Director', 'Head of Product'].map(getHolderName);
    await expect(getChangeRows(page)).toHaveText([
      /Head of Sales and \d+ reports.*Managing Director → Head of Product/,
      /Head of Finance.*\d+ reports move up to Managing Director/,
      new RegExp(`Managing Director.*${directorName} → ${headName}`),
      new RegExp(`Head of Product.*${headName} → ${directorName}`),
    ]);
  });

  await test.step('the PDF has the change list', async () => {
    const popupPromise = page.waitForEvent('popup');
    await tapButton(page, 'Share as PDF');
    const printView = await popupPromise;
    await expect(printView.getByText('Managing Director → Head of Product')).toBeVisible();
    await printView.close();
  });

  await test.step('the stored source matches the draft', async () => {
    await applyDraft(page);
    await openPreview(page);
    await tapButton(page, `Compare, ${SOURCE_NAME} (draft)`);
    await expect(page.getByText('No differences yet')).toBeVisible();
  });
});

test('undo restores the source and removes the dated draft', async ({ page }) => {
  await applyDraft(page);

  await getButton(page, 'Undo').last().tap();

  await expect(getButton(page, 'Redo')).toBeVisible();
  await openPreview(page);
  await expect(getButton(page, /^Open Company of 150, Standard, 150 positions/)).toBeVisible();
  await expect(getButton(page, /^Open Company of 150/)).toHaveCount(2);
});
