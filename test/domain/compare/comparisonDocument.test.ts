import { buildComparisonDocument } from '../../../src/domain/compare/comparisonDocument';
import { getContentArea } from '../../../src/domain/print/pageFrame';
import { DraftScenario } from '../../builders/drafts';
import { NOW } from '../../builders/edits';
import { getTextBounds, listLines, listTextShapes } from '../../support/pageDrawing';

const ADDED_COUNT = 120;

function buildDocument(scenario: DraftScenario) {
  return buildComparisonDocument(scenario.getComparison(), { printedAt: NOW, pageSize: 'A4', highlightOpen: true });
}

describe('a comparison with one change', () => {
  const scenario = new DraftScenario();
  scenario.assignPerson('Engineer', 'Sam');
  const [summaryLines, chartLines] = buildDocument(scenario).pages.map(listLines);

  test.each(['Compared with Acme · 1 change', '2→1', 'Reassigned · 1', 'Open → Sam Reyes', 'New people · 1'])(
    'the first page has the line "%s"',
    (line) => {
      expect(summaryLines).toContain(line);
    },
  );

  test('the second page has the marked chart', () => {
    expect(chartLines).toEqual(expect.arrayContaining(['Director', 'Sam Reyes', 'Reassigned']));
  });
});

describe('a change list of several pages', () => {
  const scenario = new DraftScenario();
  for (let index = 0; index < ADDED_COUNT; index += 1)
    scenario.addPosition(`Role${index} ${'W'.repeat(70)}`, 'Manager');
  const { pages, format } = buildDocument(scenario);
  const summaryPages = pages.filter((page) => listLines(page).includes(`Added · ${ADDED_COUNT}`));

  test('each entry is on a page with its heading', () => {
    expect(summaryPages.flatMap(listLines).filter((line) => line.startsWith('Role'))).toHaveLength(ADDED_COUNT);
  });

  test('no entry leaves the content area', () => {
    const area = getContentArea(format);
    const bounds = listTextShapes(summaryPages.flat().filter(({ type }) => type === 'group')).map(getTextBounds);

    expect(Math.max(...bounds.map(({ x, width }) => x + width))).toBeLessThanOrEqual(area.x + area.width);
    expect(Math.max(...bounds.map(({ y, height }) => y + height))).toBeLessThanOrEqual(area.y + area.height);
  });

  test("the chart's page references count the summary pages", () => {
    const references = pages.flatMap(listLines).flatMap((line) => / pages? (\d+)/.exec(line)?.[1] ?? []);

    expect(Math.min(...references.map(Number))).toBe(summaryPages.length + 1);
  });
});
