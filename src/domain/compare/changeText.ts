import { groupByKey } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatCount } from '../../utils/text';
import { formatHolderName } from '../records/positionText';
import { getParent, type PositionTree } from '../records/positionTree';
import { getHolder } from '../records/resolveDataset';
import type { Position } from '../records/schemas';
import type { Comparison } from './compareOrganizations';
import type { Change, ComparisonSide, PositionPair } from './listChanges';

/** The two lines of a list entry. */
export interface EntryText {
  label: string;
  detail: string;
}

/** Returns `<value before> → <value after>`. */
export function formatTransition(formatValue: (side: ComparisonSide) => string): string {
  return `${formatValue('before')} → ${formatValue('after')}`;
}

const groupByTitle = memoizeByIdentity((tree: PositionTree) =>
  groupByKey(tree.positions.values(), ({ title }) => title),
);

function formatHolder({ people }: Comparison, position: Position): string {
  return formatHolderName(getHolder(people, position));
}

/** Returns the title of `position`, with its holder if that title repeats in either tree. */
function formatPositionName(comparison: Comparison, position: Position): string {
  const { title } = position;
  const isRepeated = [comparison.before, comparison.after].some(
    (tree) => (groupByTitle(tree).get(title)?.length ?? 0) > 1,
  );
  return isRepeated ? `${title} (${formatHolder(comparison, position)})` : title;
}

function formatParentName(comparison: Comparison, side: ComparisonSide, pair: PositionPair): string {
  const parent = getParent(comparison[side], pair[side]);
  return parent ? formatPositionName(comparison, parent) : 'Top of the chart';
}

function describeRemoval(comparison: Comparison, position: Position, movedUpReports: readonly PositionPair[]): string {
  const holderText = position.personId === null ? 'Was open' : `Was held by ${formatHolder(comparison, position)}`;
  const [firstReport] = movedUpReports;
  if (!firstReport) return holderText;
  const isAtTop = firstReport.after.parentId === null;
  const destination = isAtTop ? 'the top of the chart' : formatParentName(comparison, 'after', firstReport);
  return `${holderText} · ${formatCount(movedUpReports.length, 'report moves', 'reports move')} up to ${destination}`;
}

export function describeChange(comparison: Comparison, change: Change): EntryText {
  if (change.kind === 'removed') {
    return { label: change.before.title, detail: describeRemoval(comparison, change.before, change.movedUpReports) };
  }
  const name = formatPositionName(comparison, change.after);
  switch (change.kind) {
    case 'moved':
      return {
        label: change.descendantCount > 0 ? `${name} and ${formatCount(change.descendantCount, 'report')}` : name,
        detail: formatTransition((side) => formatParentName(comparison, side, change)),
      };
    case 'added':
      return { label: change.after.title, detail: formatHolder(comparison, change.after) };
    case 'renamed':
      return { label: name, detail: `Was ${change.before.title}` };
    case 'departmentChanged':
      return { label: name, detail: formatTransition((side) => change[side].department || 'No department') };
    case 'reassigned':
      return { label: change.after.title, detail: formatTransition((side) => formatHolder(comparison, change[side])) };
  }
}
