import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listChildren, type PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import type { ChartCommands } from '../../hooks/chart/useChartScreen';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { usePositionActions } from '../../hooks/positions/usePositionActions';
import type { PositionEditor } from '../../hooks/positions/usePositionEditor';
import { positionSheetStyles } from '../../styles/positions/positionSheet.styles';
import { RoundButton } from '../common/RoundButton';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { AddPeopleSheet } from '../teams/AddPeopleSheet';
import { EmailTeamSheet } from '../teams/EmailTeamSheet';
import { NewPositionSheet } from './NewPositionSheet';

interface PositionActionRowsProps {
  tree: PositionTree;
  position: Position;
  chart: ChartCommands;
  /** An action that leaves the sheet saves the form first, so that nothing typed is lost. */
  saveAndClose: PositionEditor['saveAndClose'];
}

export function TeamRows({ tree, position, chart, saveAndClose }: PositionActionRowsProps): ReactElement {
  const openSheet = useOpenSheet();
  const { id, orgId } = position;
  const hasReports = listChildren(tree, id).length > 0;
  const saveAndOpen = (sheet: ReactElement): void => saveAndClose(() => openSheet(sheet));
  return (
    <RowGroup>
      <Row
        icon="arrow-right-bottom"
        label="Add subordinate"
        hasChevron
        onPress={() => saveAndOpen(<NewPositionSheet organizationId={orgId} parentId={id} chart={chart} />)}
      />
      <Row
        icon="account-multiple-plus-outline"
        label="Add people"
        hasChevron
        onPress={() => saveAndOpen(<AddPeopleSheet organizationId={orgId} parentId={id} />)}
      />
      {hasReports && (
        <Row
          icon="image-filter-center-focus"
          label="Focus on this branch"
          onPress={() => saveAndClose(() => chart.focusBranch(id))}
        />
      )}
      {hasReports && (
        <Row
          icon="email-outline"
          tone="info"
          label="Email team"
          hasChevron
          onPress={() => saveAndOpen(<EmailTeamSheet organizationId={orgId} rootId={id} />)}
        />
      )}
    </RowGroup>
  );
}

export function StructureRows({ tree, position, chart, saveAndClose }: PositionActionRowsProps): ReactElement {
  const styles = useStyles(positionSheetStyles);
  const openSheet = useOpenSheet();
  const { moveAmongSiblings, addDuplicate, deleteWithConfirmation } = usePositionActions(tree, position, chart);
  const siblings = listChildren(tree, position.parentId);
  const rank = siblings.indexOf(position) + 1;

  function insertManager(): void {
    saveAndClose(({ parentId }) =>
      openSheet(
        <NewPositionSheet
          organizationId={position.orgId}
          parentId={parentId}
          subordinateId={position.id}
          chart={chart}
        />,
      ),
    );
  }

  return (
    <RowGroup heading="Structure">
      {siblings.length > 1 && (
        <Row
          icon="swap-horizontal"
          label="Order in team"
          detail={`${rank} of ${siblings.length}`}
          trailing={
            <View style={styles.buttons}>
              <RoundButton
                icon="arrow-left"
                label="Move left"
                disabled={rank === 1}
                onPress={() => moveAmongSiblings(-1)}
              />
              <RoundButton
                icon="arrow-right"
                label="Move right"
                disabled={rank === siblings.length}
                onPress={() => moveAmongSiblings(1)}
              />
            </View>
          }
        />
      )}
      <Row icon="arrow-collapse-up" label="Insert manager above" hasChevron onPress={insertManager} />
      <Row icon="content-duplicate" label="Duplicate" onPress={() => saveAndClose(addDuplicate)} />
      <Row icon="trash-can-outline" tone="danger" label="Delete position" onPress={deleteWithConfirmation} />
    </RowGroup>
  );
}
