import type { ReactElement } from 'react';
import { View } from 'react-native';
import { collapseToLevel } from '../../domain/chart/collapsing';
import { setCollapsed } from '../../domain/editing/setCollapsed';
import { extractSubtree } from '../../domain/records/positionTree';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useEdits } from '../../hooks/common/useEdits';
import { useCloseSheet, useReplaceSheet } from '../../hooks/common/useSheets';
import { chartScreenStyles } from '../../styles/chart/chartScreen.styles';
import { formatCount } from '../../utils/text';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SummarySheet } from './SummarySheet';

const LEVEL_OPTIONS = [1, 2, 3, 4, 5, 6];

/** The chart's own part of the organization menu. Levels count from `rootId`, the focused branch. */
export function ChartMenuRows({
  organizationId,
  rootId,
}: {
  organizationId: string;
  rootId: string | null;
}): ReactElement {
  const styles = useStyles(chartScreenStyles);
  const { tree } = useOrganizationData(organizationId);
  const { applyEdit } = useEdits();
  const closeSheet = useCloseSheet();
  const replaceSheet = useReplaceSheet();
  const { levelCount } = getTreeStatistics(extractSubtree(tree, rootId));
  const levelOptions = LEVEL_OPTIONS.filter((option) => option < levelCount);

  function showLevels(visibleLevelCount: number): void {
    closeSheet();
    void applyEdit(setCollapsed, collapseToLevel(tree, rootId, visibleLevelCount));
  }

  return (
    <RowGroup>
      <Row
        icon="chart-box-outline"
        label="Summary"
        hasChevron
        onPress={() => replaceSheet(<SummarySheet organizationId={organizationId} />)}
      />
      {levelCount > 1 && <Row icon="unfold-more-horizontal" label="Expand all" onPress={() => showLevels(Infinity)} />}
      {levelCount > 1 && (
        <View>
          <Row icon="unfold-less-horizontal" label="Collapse to" />
          <View style={styles.levelOptions}>
            {levelOptions.map((option) => (
              <Chip
                key={option}
                label={formatCount(option, 'level')}
                accessibilityHint="Hides the levels below"
                onPress={() => showLevels(option)}
              />
            ))}
          </View>
        </View>
      )}
    </RowGroup>
  );
}
