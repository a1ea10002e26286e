import fc from 'fast-check';
import { generateOrganization } from '../../../dev/sample-data/generateOrganization';
import { MAX_LENGTH } from '../../../src/config/limits';
import { PAGE_SIZE_NAMES, type PageSizeName } from '../../../src/config/pageSizes';
import { containsRect, expandRect, intersectsBox } from '../../../src/domain/layout/geometry';
import { drawChartPages, type ChartPageOptions, type ChartPages } from '../../../src/domain/print/chartPages';
import { getContentArea } from '../../../src/domain/print/pageFrame';
import type { RecordLists } from '../../../src/domain/records/dataset';
import { getPropertyOptions } from '../../builders/arbitraries';
import { buildChartRecords, EXTREME_CHARTS } from '../../builders/chartRecords';
import { buildOrganizationContent } from '../../builders/organizationContent';
import { getTextBounds, listLines, listRectShapes, listTextShapes } from '../../support/pageDrawing';

const ROUNDING_TOLERANCE = 1e-6;
/** A "Continues on" badge can be wider than its card, and then reaches this many points into the side margin. */
const MAX_BADGE_PROTRUSION = 5;

function drawChart(records: RecordLists, options: Partial<ChartPageOptions> = {}) {
  const { tree, people } = buildOrganizationContent(records);
  return drawChartPages(tree, people, { pageSize: 'A4', highlightOpen: true, ...options });
}

/** Forests of any shape in which every 25th position has a generated title of up to the maximum length. */
const recordsArbitrary = fc
  .record({
    parentChoices: fc.array(fc.nat(), { minLength: 1, maxLength: 250, size: 'max' }),
    title: fc.string({ unit: fc.constantFrom(...'Wim 김م-'), minLength: 1, maxLength: MAX_LENGTH.title, size: 'max' }),
  })
  .map(({ parentChoices, title }): RecordLists => {
    const records = buildChartRecords(parentChoices.length, (index) => ((parentChoices[index] ?? 0) % (index + 1)) - 1);
    const positions = records.positions.map((position, index) =>
      index % 25 === 0 ? { ...position, title } : position,
    );
    return { ...records, positions };
  });

/** Runs `assertChart` on `EXTREME_CHARTS` and on generated forests, with both layouts and both page sizes. */
function assertForAllCharts(assertChart: (chart: ChartPages, records: RecordLists) => void) {
  const examples = EXTREME_CHARTS.flatMap(([, records]): [RecordLists, PageSizeName, boolean][] => [
    [records, 'A4', true],
    [records, 'Letter', false],
  ]);
  fc.assert(
    fc.property(recordsArbitrary, fc.constantFrom(...PAGE_SIZE_NAMES), fc.boolean(), (records, pageSize, isCompact) =>
      assertChart(drawChart(records, { pageSize, isCompact }), records),
    ),
    { ...getPropertyOptions(30), examples },
  );
}

/** Lists each reference that starts with `prefix` as its page number and the page number that it names. */
function listReferences({ pages }: ChartPages, prefix: string) {
  return pages.flatMap((page, pageIndex) =>
    listLines(page)
      .filter((line) => line.startsWith(prefix))
      .map((line) => [pageIndex + 1, Number(/\d+$/.exec(line)?.[0] ?? pageIndex + 1)]),
  );
}

describe('for any chart', () => {
  test('each position is on a page', () => {
    assertForAllCharts(({ pages }, { positions }) => {
      const names = pages.flatMap(listLines).filter((line) => line.startsWith('Person ('));
      expect(new Set(names).size).toBe(positions.length);
    });
  });

  test('a position is repeated only at the top of a continuation', () => {
    assertForAllCharts((chart, { positions }) => {
      const names = chart.pages.flatMap(listLines).filter((line) => line.startsWith('Person ('));
      expect(names).toHaveLength(positions.length + listReferences(chart, 'From ').length);
    });
  });

  test('each card and badge lies inside the content area', () => {
    assertForAllCharts(({ format, pages }) => {
      const area = expandRect(getContentArea(format), MAX_BADGE_PROTRUSION, ROUNDING_TOLERANCE);
      expect(pages.flatMap(listRectShapes).filter((rect) => !containsRect(area, rect))).toEqual([]);
    });
  });

  test('no text is smaller than 6 pt', () => {
    assertForAllCharts(({ pages }) => {
      expect(pages.flatMap(listTextShapes).filter(({ font }) => font.size < 6)).toEqual([]);
    });
  });

  test('no two lines of text overlap', () => {
    assertForAllCharts(({ pages }) => {
      for (const page of pages) {
        const boxes = listTextShapes(page).map(getTextBounds);
        const overlappingBoxes = boxes.filter(({ x, y, width, height }, index) =>
          boxes.slice(0, index).some((other) => intersectsBox(other, x, y, x + width, y + height)),
        );
        expect(overlappingBoxes).toEqual([]);
      }
    });
  });

  test('each "Continues on" reference has a "From" reference back to its page', () => {
    assertForAllCharts((chart) => {
      const reversedSources = listReferences(chart, 'From ').map((pageNumbers) => pageNumbers.reverse());
      expect(listReferences(chart, 'Continues on ').sort()).toEqual(reversedSources.sort());
    });
  });
});

describe.each(PAGE_SIZE_NAMES)('page counts on %s', (pageSize) => {
  function listPageCounts(positionCount: number, seedCount: number) {
    return Array.from({ length: seedCount }, (_, index) => generateOrganization(positionCount, index + 1))
      .map((records) => drawChart(records, { pageSize }).pages.length)
      .sort((left, right) => left - right);
  }

  test('30 positions fit one page for at least 99 of 100 seeds', () => {
    expect(listPageCounts(30, 100)[98]).toBe(1);
  });

  test.each([
    [150, 4],
    [1000, 24],
  ])('the median of 15 seeds for %i positions is at most %i', (positionCount, maxPageCount) => {
    expect(listPageCounts(positionCount, 15)[7]).toBeLessThanOrEqual(maxPageCount);
  });
});

test('small subtrees share a page', () => {
  const thirtyTeams = buildChartRecords(121, (index) => (index % 4 === 1 ? 0 : index - 1));

  const pageNumbers = listReferences(drawChart(thirtyTeams), 'From ').map(([pageNumber]) => pageNumber);

  expect(new Set(pageNumbers).size).toBeLessThan(pageNumbers.length / 5);
});

test('page references count from firstPageNumber', () => {
  const records = buildChartRecords(150, (index) => (index === 0 ? -1 : 0));

  const lines = drawChart(records, { firstPageNumber: 7 }).pages.flatMap(listLines);

  expect(lines.filter((line) => line.includes(' page '))).toEqual(['Continues on page 8', 'From page 7']);
});

test('a mark is drawn with the card of its position', () => {
  const records = buildChartRecords(2, (index) => index - 1);
  const marks = new Map([[records.positions[0]!.id, { label: 'Moved', color: '#1864ab', fill: '#e7f5ff' }]]);

  const lines = drawChart(records, { marks }).pages.flatMap(listLines);

  expect(lines).toEqual(['Position 0', 'Person (0)', 'Moved', 'Position 1', 'Person (1)']);
});

test.each(PAGE_SIZE_NAMES)('a manager and a report with the longest texts share one %s page', (pageSize) => {
  // Each word fills just over half a line, which maximizes the line count.
  const text = `${'김'.repeat(11)} `.repeat(7).slice(0, MAX_LENGTH.title);
  const { organizations, positions, people } = buildChartRecords(2, (index) => index - 1);
  const records = {
    organizations,
    positions: positions.map((position) => ({ ...position, title: text })),
    people: people.map((person) => ({ ...person, firstName: text, lastName: text })),
  };

  expect(drawChart(records, { pageSize }).pages).toHaveLength(1);
});

test('a chain of 10,000 positions prints to its end', () => {
  const { pages } = drawChart(buildChartRecords(10_000, (index) => index - 1));

  expect(pages.flatMap(listLines)).toContain('Person (9999)');
});
