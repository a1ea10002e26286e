import { MAX_LENGTH } from '../../../config/limits';
import { formatNumber, truncateText } from '../../../utils/text';

export const PLACEHOLDER_TITLE = 'Untitled position';

export type LimitedField = 'title' | 'department' | 'name' | 'phone';

/** A way in which a position differs from its row, or may not be what the row meant. */
export type RowIssue = { rowNumber: number } & (
  | { code: 'cycle' | 'missingTitle' | 'notesTooLong' | 'extraCells' }
  | { code: 'managerNotFound' | 'invalidEmail'; value: string }
  /** `targetRowNumber` is the row that `value` was taken to mean. */
  | { code: 'ambiguousManager' | 'repeatedId'; value: string; targetRowNumber: number }
  | { code: 'textTooLong'; field: LimitedField }
);

const MAX_QUOTED_LENGTH = 40;

function quoteValue(value: string): string {
  return `"${truncateText(value, MAX_QUOTED_LENGTH)}"`;
}

function getIssueTexts(issue: RowIssue): [problem: string, outcome: string] {
  switch (issue.code) {
    case 'managerNotFound':
      return ['manager not found', `No row matches ${quoteValue(issue.value)}; placed at the top of the chart`];
    case 'cycle':
      return ['ends up reporting to itself', 'Placed at the top of the chart'];
    case 'ambiguousManager':
      return ['several managers match', `Reports to ${quoteValue(issue.value)} in row ${issue.targetRowNumber}`];
    case 'repeatedId':
      return [
        'ID is repeated',
        `Anyone who reports to ${quoteValue(issue.value)} goes under row ${issue.targetRowNumber}`,
      ];
    case 'extraCells':
      return ['more cells than columns', 'Some values may be in the wrong column'];
    case 'missingTitle':
      return ['no title', `Named "${PLACEHOLDER_TITLE}"`];
    case 'invalidEmail':
      return ["email isn't valid", `${quoteValue(issue.value)} was left out`];
    case 'textTooLong':
      return [`${issue.field} is too long`, `Shortened; the full ${issue.field} is in Notes`];
    case 'notesTooLong':
      return ['too much text for Notes', `Only the first ${formatNumber(MAX_LENGTH.notes)} characters are kept`];
  }
}

/** Tells the user what is wrong with the row and what the import does about it. */
export function describeRowIssue(issue: RowIssue): { label: string; detail: string } {
  const [problem, outcome] = getIssueTexts(issue);
  return { label: `Row ${issue.rowNumber}: ${problem}`, detail: outcome };
}
