import { LIGHT_COLORS } from '../../../src/config/colorTokens';
import { MAX_LENGTH } from '../../../src/config/limits';
import { DEPARTMENT_COLORS } from '../../../src/domain/formatting/departmentLegend';
import { containsRect } from '../../../src/domain/layout/geometry';
import { buildChartDocument, type ChartDocumentOptions } from '../../../src/domain/print/chartDocument';
import { serializeHtml } from '../../../src/domain/print/serializeHtml';
import type { RecordLists } from '../../../src/domain/records/dataset';
import { DEFAULT_POSITION_STYLE } from '../../../src/domain/records/defaults';
import { buildChartRecords } from '../../builders/chartRecords';
import { buildOrganizationContent } from '../../builders/organizationContent';
import { buildOrganization, buildPerson, buildPosition, ORGANIZATION_ID } from '../../builders/records';
import { getTextBounds, listLines, listRectShapes, listTextShapes } from '../../support/pageDrawing';

const PRINTED_AT = new Date(2027, 0, 8, 12).getTime();

function buildDocument(records: Partial<RecordLists>, options: Partial<ChartDocumentOptions> = {}) {
  return buildChartDocument(buildOrganizationContent(records), { printedAt: PRINTED_AT, ...options });
}

function buildTeam(positionCount: number) {
  return buildChartRecords(positionCount, (index) => (index === 0 ? -1 : 0));
}

describe('page frame', () => {
  test('each page has the name, the date and its number', () => {
    expect(buildDocument(buildTeam(150)).pages.map(listLines)).toEqual([
      expect.arrayContaining(['Acme', 'Jan 8, 2027', 'Page 1 of 2']),
      expect.arrayContaining(['Acme', 'Jan 8, 2027', 'Page 2 of 2']),
    ]);
  });

  test.each([
    ['draft', true],
    ['standard', false],
  ] as const)('each page of a %s organization says Draft: %s', (kind, isExpected) => {
    const organizations = [buildOrganization({ id: ORGANIZATION_ID, kind })];

    const { pages } = buildDocument({ ...buildTeam(150), organizations });

    expect(pages.map((page) => listLines(page).includes('Draft'))).toEqual([isExpected, isExpected]);
  });

  test('the longest organization name stays on the page', () => {
    const name = '김'.repeat(MAX_LENGTH.organizationName);

    const { format, pages } = buildDocument({ organizations: [buildOrganization({ name })] });

    const title = pages.flatMap(listTextShapes).find(({ text }) => text === name);
    expect(containsRect({ x: 0, y: 0, ...format }, getTextBounds(title!))).toBe(true);
  });

  test('an empty organization has one page', () => {
    expect(buildDocument({}).pages.map(listLines)).toEqual([['Acme', '0 positions', 'Jan 8, 2027', 'Page 1 of 1']]);
  });
});

describe('layout', () => {
  test('a wide chart is landscape', () => {
    expect(buildDocument(buildTeam(8)).format).toMatchObject({ orientation: 'landscape', width: 842, height: 595 });
  });

  test('a tall chart is portrait', () => {
    const { format } = buildDocument(
      buildChartRecords(8, (index) => index - 1),
      { pageSize: 'Letter' },
    );

    expect(format).toMatchObject({ orientation: 'portrait', width: 612, height: 792 });
  });

  test('the layout is plain if the plain tree fits one page', () => {
    expect(buildDocument(buildTeam(8)).isCompact).toBe(false);
  });

  test('the layout is compact if the plain tree would be split', () => {
    expect(buildDocument(buildTeam(20)).isCompact).toBe(true);
  });

  test('a collapsed branch is included', () => {
    const manager = buildPosition({ collapsed: true });
    const positions = [manager, buildPosition({ title: 'Analyst', parentId: manager.id })];

    expect(buildDocument({ positions }).pages.flatMap(listLines)).toContain('Analyst');
  });

  test('rootId limits the document to that subtree', () => {
    const records = buildChartRecords(3, (index) => index - 1);

    const lines = buildDocument(records, { rootId: records.positions[1]?.id }).pages.flatMap(listLines);

    expect(lines.filter((line) => line.includes('Position'))).toEqual([
      'Branch: Position 1 · 2 positions',
      'Position 1',
      'Position 2',
    ]);
  });
});

describe('cards', () => {
  test('a card has the colors of its position', () => {
    const style = { ...DEFAULT_POSITION_STYLE, fill: '#1864ab', border: '#000000' };

    const { pages } = buildDocument({ positions: [buildPosition({ style })] }, { highlightOpen: false });

    expect(pages.flatMap(listRectShapes)).toMatchObject([
      { fill: '#1864ab', stroke: { color: '#000000', dashArray: undefined } },
    ]);
  });

  test('a highlighted open card is dashed and shaded', () => {
    const { pages } = buildDocument({ positions: [buildPosition()] });

    expect(pages.flatMap(listRectShapes)).toMatchObject([
      { fill: LIGHT_COLORS.warningContainer, stroke: { dashArray: expect.any(String) } },
    ]);
  });

  test('a card contains the whole of the longest title and name', () => {
    const title = 'W'.repeat(MAX_LENGTH.title);
    const name = '김'.repeat(MAX_LENGTH.personName);
    const person = buildPerson({ firstName: name, lastName: name });

    const { pages } = buildDocument({ positions: [buildPosition({ title, personId: person.id })], people: [person] });

    const [card] = pages.flatMap(listRectShapes);
    const cardLines = pages.flatMap(listTextShapes).filter((line) => containsRect(card!, getTextBounds(line)));
    expect(cardLines.map(({ text }) => text.replace(' ', '')).join('')).toBe(`${title}${name}${name}`);
  });
});

describe('department legend', () => {
  const style = { ...DEFAULT_POSITION_STYLE, ...DEPARTMENT_COLORS[0] };
  const team = buildTeam(150);

  test('each page lists the departments below the chart', () => {
    const positions = team.positions.map((position) => ({ ...position, department: 'Finance', style }));

    const { pages } = buildDocument({ ...team, positions });

    const linesFromTop = pages.map((page) =>
      listTextShapes(page)
        .sort((left, right) => left.y - right.y)
        .map(({ text }) => text),
    );
    expect(linesFromTop.map((lines) => lines.slice(-3))).toEqual([
      ['Finance', 'Jan 8, 2027', 'Page 1 of 2'],
      ['Finance', 'Jan 8, 2027', 'Page 2 of 2'],
    ]);
  });

  test('a chart without department colors has no legend', () => {
    const positions = [buildPosition({ department: 'Finance' })];

    expect(buildDocument({ positions }).pages.flatMap(listLines)).not.toContain('Finance');
  });
});

describe('serializeHtml', () => {
  function serializeWithText(text: string) {
    const organizations = [buildOrganization({ id: ORGANIZATION_ID, name: text })];
    return serializeHtml(buildDocument({ organizations, positions: [buildPosition({ title: text })] }));
  }

  test('escapes markup in the document title, the header and the card', () => {
    expect(serializeWithText('R&D <EU>').match(/R&#38;D &#60;EU&#62;/g)).toHaveLength(3);
  });

  test('replaces control characters and unpaired surrogates with a space', () => {
    expect(serializeWithText('A\u0000B\r\nC\ud800D 🚀').match(/>A B C D 🚀</g)).toHaveLength(3);
  });
});
