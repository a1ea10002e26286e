import { duplicatePosition } from '../../domain/editing/positionEdits';
import { deletePosition, reorderPosition, type DeleteMode } from '../../domain/editing/structureEdits';
import { getParent, listChildren, listSubtree, type PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import { formatCount, formatNumber } from '../../utils/text';
import type { ChartCommands } from '../chart/useChartScreen';
import { useDialogs, type Dialogs } from '../common/useDialogs';
import { useEdits } from '../common/useEdits';
import { useCloseSheet } from '../common/useSheets';

interface PositionActions {
  moveAmongSiblings: (offset: -1 | 1) => void;
  addDuplicate: () => void;
  deleteWithConfirmation: () => void;
}

function chooseDeleteMode(
  { chooseOption }: Dialogs,
  tree: PositionTree,
  position: Position,
): Promise<DeleteMode | null> {
  const title = `Delete ${position.title}?`;
  const reportCount = listChildren(tree, position.id).length;
  if (reportCount === 0) {
    const message = `1 position will be deleted.${position.personId === null ? '' : ' Its holder stays in your people list.'}`;
    return chooseOption({ title, message, options: [{ label: 'Delete', variant: 'danger', value: 'deleteSubtree' }] });
  }
  const parent = getParent(tree, position);
  const destination = parent ? parent.title : 'the top of the chart';
  const subtreeSize = formatNumber(listSubtree(tree, position.id).length);
  return chooseOption({
    title,
    message:
      `Move its ${formatCount(reportCount, 'direct report')} up to ${destination}, or delete ` +
      `the whole branch of ${subtreeSize} positions. Everyone stays in your people list.`,
    options: [
      { label: 'Move children up', variant: 'primary', value: 'moveChildrenUp' },
      { label: 'Delete subtree', variant: 'danger', value: 'deleteSubtree' },
    ],
  });
}

export function usePositionActions(tree: PositionTree, position: Position, chart: ChartCommands): PositionActions {
  const { id: positionId, orgId } = position;
  const { applyEdit } = useEdits();
  const dialogs = useDialogs();
  const closeSheet = useCloseSheet();
  return {
    moveAmongSiblings: (offset) => applyEdit(reorderPosition, { positionId, offset }, orgId),
    async addDuplicate() {
      const result = await applyEdit(duplicatePosition, { positionId }, orgId);
      if (result.ok) chart.revealPosition({ positionId: result.positionId, alignment: 'nearest' });
    },
    async deleteWithConfirmation() {
      const mode = await chooseDeleteMode(dialogs, tree, position);
      if (mode === null) return;
      const result = await applyEdit(deletePosition, { positionId, mode }, orgId);
      if (result.ok) closeSheet();
    },
  };
}
