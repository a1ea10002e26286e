import { execFileSync } from 'node:child_process';
import { expect, test, type Page } from '@playwright/test';
import { generateOrganization } from '../../dev/sample-data/generateOrganization';
import { createSeedRecords } from '../../dev/sample-data/seeds';
import { PAGE_SIZE_NAMES, type PageSizeName } from '../../src/config/pageSizes';
import { buildChartDocument } from '../../src/domain/print/chartDocument';
import { serializeHtml } from '../../src/domain/print/serializeHtml';
import type { RecordLists } from '../../src/domain/records/dataset';
import { formatPersonName } from '../../src/domain/records/personName';
import { EXTREME_CHARTS } from '../builders/chartRecords';
import { buildOrganizationContent } from '../builders/organizationContent';

const CHARTS: [name: string, records: RecordLists][] = [
  ['30 positions', generateOrganization(30)],
  ['1,000 positions', generateOrganization(1000)],
  ['long text, markup, Arabic and Korean', createSeedRecords('edge-cases')],
  ...EXTREME_CHARTS,
];

async function loadDocument(page: Page, records: RecordLists, pageSize?: PageSizeName) {
  const document = buildChartDocument(buildOrganizationContent(records), { printedAt: Date.now(), pageSize });
  await page.setContent(serializeHtml(document));
  return document;
}

/** Prints `page` to PDF and returns the text of each PDF page. `flags` are passed to pdftotext. */
async function extractPageTexts(page: Page, flags: string[] = []) {
  const input = await page.pdf({ preferCSSPageSize: true });
  return execFileSync('pdftotext', [...flags, '-', '-'], { input, encoding: 'utf8', timeout: 45_000 })
    .split('\f')
    .slice(0, -1);
}

/** Removes white space, which depends on line wrapping, and the direction marks that pdftotext adds. */
function removeSeparators(text: string) {
  return text.replace(/[\s\p{Cf}]/gu, '');
}

for (const [name, records] of CHARTS) {
  test(`the PDF of ${name} contains each name and title`, async ({ page }) => {
    await loadDocument(page, records);

    // `-raw` keeps the lines of a card together, and the default mode keeps right-to-left words in reading order.
    const pageTexts = [...(await extractPageTexts(page, ['-raw'])), ...(await extractPageTexts(page))];
    const pdfText = removeSeparators(pageTexts.join(''));

    const expectedTexts = [...records.people.map(formatPersonName), ...records.positions.map(({ title }) => title)];
    expect(expectedTexts.filter((text) => !pdfText.includes(removeSeparators(text)))).toEqual([]);
  });
}

for (const pageSize of PAGE_SIZE_NAMES) {
  test(`no ${pageSize} PDF has a blank page`, async ({ page }) => {
    for (const [, records] of CHARTS) {
      const { pages } = await loadDocument(page, records, pageSize);

      expect(await extractPageTexts(page)).toEqual(
        pages.map((_, index) => expect.stringContaining(`Page ${index + 1} of ${pages.length}`)),
      );
    }
  });
}

test('rendered text stays inside its card', async ({ page }) => {
  for (const records of [generateOrganization(30), createSeedRecords('edge-cases')]) {
    await loadDocument(page, records);

    // In document order, the lines of a card follow its rectangle.
    const overflowingLines = await page.locator('g > rect, g > text').evaluateAll((elements) => {
      let card = new DOMRect();
      return elements.flatMap((element) => {
        const box = element.getBoundingClientRect();
        if (element.tagName === 'rect') card = box;
        const isInside =
          box.left >= card.left && box.right <= card.right && box.top >= card.top && box.bottom <= card.bottom;
        return isInside ? [] : [element.textContent];
      });
    });

    expect(overflowingLines).toEqual([]);
  }
});
