import { MAX_IMPORT_ROWS } from '../../../src/config/limits';
import { parseSpreadsheet } from '../../../src/domain/import/spreadsheet/parseSpreadsheet';
import { importLines, previewLines } from '../../builders/spreadsheets';

const HEADER = 'Name,Title,Manager';
const ROWS = ['Ann Lee,CEO,', 'Bo Chen,Manager,Ann Lee'];
const LINES = [HEADER, ...ROWS];

test.each([
  ['commas', LINES],
  ['semicolons', LINES.map((line) => line.replaceAll(',', ';'))],
  ['tabs', LINES.map((line) => line.replaceAll(',', '\t'))],
  ['spaces around cells', LINES.map((line) => line.replaceAll(',', ' , '))],
  ['quoted cells', LINES.map((line) => `"${line.replaceAll(',', '","')}"`)],
  ['no-break spaces', LINES.map((line) => line.replaceAll(' ', '\u00a0'))],
  ['CRLF line ends', [LINES.join('\r\n')]],
  ['quoted cells and CRLF line ends', LINES.map((line) => `"${line.replaceAll(',', '","')}"\r`)],
  ['CR line ends', [LINES.join('\r')]],
  ['empty rows', LINES.flatMap((line) => ['', line, ',,'])],
  ['a title above the header', ['Staff list; January, 2027', 'Title:,Sales,Manager:,Ann Lee', ...LINES]],
  ['a separator hint', ['sep=,', ...LINES]],
  ['a repeated header', ROWS.flatMap((row) => [HEADER, row])],
])('reads a file with %s', (_, lines) => {
  expect(importLines(lines).outline).toEqual(['CEO: Ann Lee', '  Manager: Bo Chen']);
});

test('numbers rows as a spreadsheet app does', () => {
  const { spreadsheet } = previewLines(['Staff', 'Name,Title', '', 'Ann Lee,"Chief\nExecutive"', 'Bo Chen,CFO']);

  expect(spreadsheet.rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
});

test('does not take a row with the title "Manager" for the header', () => {
  const { spreadsheet } = previewLines(['Kuka;Tehtävä', 'Ann Lee;CEO', 'Bo Chen;Manager']);

  expect(spreadsheet.header.cells).toEqual(['Kuka', 'Tehtävä']);
});

test('does not take a row whose values resemble column names for the header', () => {
  const { spreadsheet } = previewLines([
    'Name,Title,Email,Type,Remote',
    'Bo,Sales Manager,bo@email.example,Employee,No',
  ]);

  expect(spreadsheet.header.rowNumber).toBe(1);
});

test('a CRLF inside a cell becomes a line feed', () => {
  expect(importLines(['Title,Notes', 'CEO,"One\r\nTwo"']).positions).toMatchObject([{ notes: 'One\nTwo' }]);
});

test('composes decomposed accents', () => {
  expect(importLines(['Name,Title', 'Zoe\u0308,CEO']).outline).toEqual(['CEO: Zo\u00eb']);
});

test('reads a single column', () => {
  expect(importLines(['Title', 'CEO', 'CFO']).outline).toEqual(['CEO: (open)', 'CFO: (open)']);
});

test('rejects a header without rows', () => {
  expect(parseSpreadsheet(HEADER)).toEqual({ ok: false, error: { code: 'noDataRows' } });
});

test('rejects an unclosed quote with its row number', () => {
  const result = parseSpreadsheet('Name,Title\nAnn Lee,"CEO\nBo Chen,CFO');

  expect(result).toEqual({ ok: false, error: { code: 'invalidQuotes', rowNumber: 2 } });
});

test('accepts the maximum number of rows', () => {
  expect(parseSpreadsheet(`Name,Title\n${'Ann,CEO\n'.repeat(MAX_IMPORT_ROWS)}`).ok).toBe(true);
});

test('rejects one row more than the maximum', () => {
  const result = parseSpreadsheet(`Name,Title\n${'Ann,CEO\n'.repeat(MAX_IMPORT_ROWS + 1)}`);

  expect(result).toEqual({ ok: false, error: { code: 'tooManyRows' } });
});
