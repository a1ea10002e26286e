import { describeRowIssue } from '../../../src/domain/import/spreadsheet/rowIssues';
import { previewLines } from '../../builders/spreadsheets';

const HEADER = 'ID,Title,Manager';

function listIssueLabels(lines: readonly string[]) {
  return previewLines(lines).plan.issues.map((issue) => describeRowIssue(issue).label);
}

test.each([
  ['Row 3: manager not found', [HEADER, '1,CEO,N/A', '2,CFO,9']],
  ['Row 2: ends up reporting to itself', [HEADER, '1,CEO,2', '2,CFO,1']],
  ['Row 3: ID is repeated', [HEADER, '1,CEO,', '1,Chair,']],
  ['Row 4: several managers match', ['Name,Title,Manager', 'Ann,CEO,', 'Ann,Chair,', 'Bo,CFO,Ann']],
  ['Row 2: no title', ['Name,Title', 'Ann,']],
  ['Row 2: title is too long', ['Name,Title', `Ann,${'x'.repeat(81)}`]],
  ['Row 2: too much text for Notes', ['Title,Notes', `CEO,${'x'.repeat(1001)}`]],
  ["Row 2: email isn't valid", ['Name,Title,Email', 'Ann,CEO,ALEE']],
  ['Row 2: more cells than columns', ['Name,Title', 'Ann,VP, Sales']],
])('lists %j', (expectedLabel, lines) => {
  expect(listIssueLabels(lines)).toEqual([expectedLabel]);
});

test('lists the issues with reporting lines first', () => {
  expect(listIssueLabels([HEADER, '1,,', '2,CFO,9'])).toEqual(['Row 3: manager not found', 'Row 2: no title']);
});

test('does not list an open position', () => {
  expect(listIssueLabels(['Name,Title', ',CEO', 'Vacant,CFO'])).toEqual([]);
});
