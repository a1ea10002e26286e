import { useMemo, type ReactElement } from 'react';
import { listAncestorIds, listChildren, listSubtree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import type { ChartCommands } from '../../hooks/chart/useChartScreen';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen, useDismissSheet } from '../../hooks/common/useSheets';
import { usePendingHolder } from '../../hooks/positions/usePendingHolder';
import { usePositionEditor } from '../../hooks/positions/usePositionEditor';
import { formatCount } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { StructureRows, TeamRows } from './PositionActionRows';
import { PositionDetailFields } from './PositionDetailFields';
import { StyleEditor } from './StyleEditor';

interface PositionSheetProps {
  /** The position as it was when its card was tapped. */
  initialPosition: Position;
  chart: ChartCommands;
}

export function PositionSheet({ initialPosition, chart }: PositionSheetProps): ReactElement {
  const { id, orgId } = initialPosition;
  const { tree } = useOrganizationData(orgId);
  const isDeleted = !tree.positions.has(id);
  const position = tree.positions.get(id) ?? initialPosition;
  const { form, hasUnsavedChanges, appliesStyleToBranch, setAppliesStyleToBranch, saveAndClose } = usePositionEditor(
    initialPosition,
    position,
  );
  const pendingHolder = usePendingHolder(position, form.assignment);
  const descendantCount = useMemo(() => listSubtree(tree, id).length - 1, [tree, id]);
  const dismissSheet = useDismissSheet();
  // If a sync deletes the position during an edit, the sheet stays open, so that the typed text can be copied.
  useCloseSheetWhen(isDeleted && !hasUnsavedChanges);

  const actionProps = { tree, position, chart, saveAndClose };
  return (
    <Sheet
      icon="card-account-details-outline"
      title={position.title}
      subtitle={`${formatCount(listChildren(tree, id).length, 'direct report')} · level ${listAncestorIds(tree, id).length + 1}`}
      hasUnsavedChanges={hasUnsavedChanges}
      headerContent={
        isDeleted &&
        hasUnsavedChanges && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message="This position has been deleted, so your changes can't be saved."
          />
        )
      }
      footer={
        <ButtonRow>
          <Button label="Cancel" flex={1} variant="secondary" onPress={dismissSheet} />
          <Button label="Save" flex={1} isBusy={form.isSaving} disabled={isDeleted} onPress={() => saveAndClose()} />
        </ButtonRow>
      }
    >
      <PositionDetailFields organizationId={orgId} position={position} form={form} pendingHolder={pendingHolder} />
      <TeamRows {...actionProps} />
      <StyleEditor
        control={form.control}
        holder={pendingHolder.holder}
        branchRow={
          descendantCount > 0 && (
            <SwitchRow
              icon="format-paint"
              label="Apply to this branch"
              detail={`Also restyles ${formatCount(descendantCount, 'position')}`}
              isOn={appliesStyleToBranch}
              onChange={setAppliesStyleToBranch}
            />
          )
        }
      />
      <StructureRows {...actionProps} />
    </Sheet>
  );
}
