import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { countByDepartment, getMedianTeamSize, type DepartmentCounts } from '../../domain/chart/chartSummary';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import { summarySheetStyles } from '../../styles/chart/summarySheet.styles';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';
import { StatStrip } from '../common/StatStrip';

/** `maxCount` is the number of positions that fills the whole bar. */
function DepartmentBar({
  department,
  filledCount,
  openCount,
  maxCount,
}: DepartmentCounts & { maxCount: number }): ReactElement {
  const styles = useStyles(summarySheetStyles);
  const name = department || 'No department';
  const counts = `${formatNumber(filledCount)} filled · ${formatNumber(openCount)} open`;
  return (
    <View accessible aria-label={`${name}: ${counts}`} style={styles.department}>
      <IconTile icon="domain" tone={department ? 'accent' : 'neutral'} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="detail" color="onSurfaceMuted">
            {counts}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.filledBar, { width: `${(100 * filledCount) / maxCount}%` }]} />
          <View style={[styles.openBar, { width: `${(100 * openCount) / maxCount}%` }]} />
        </View>
      </View>
    </View>
  );
}

export function SummarySheet({ organizationId }: { organizationId: string }): ReactElement {
  const { organization, tree } = useOrganizationData(organizationId);
  const { positionCount, personCount, openCount, levelCount, largestTeamSize } = getTreeStatistics(tree);
  const departments = useMemo(() => countByDepartment(tree), [tree]);
  const maxCount = departments[0] ? departments[0].filledCount + departments[0].openCount : 0;
  useCloseSheetWhen(!organization);

  const figures = (
    <>
      <StatStrip
        stats={[
          { label: 'Positions', value: formatNumber(positionCount) },
          { label: 'People', value: formatNumber(personCount) },
          { label: 'Open', value: formatNumber(openCount), color: 'warning' },
        ]}
      />
      <StatStrip
        stats={[
          { label: 'Levels', value: formatNumber(levelCount) },
          { label: 'Largest team', value: formatNumber(largestTeamSize) },
          { label: 'Median team', value: String(getMedianTeamSize(tree)) },
        ]}
      />
    </>
  );

  return (
    <Sheet icon="chart-box-outline" title="Summary" subtitle={organization?.name} isFullHeight>
      <RowList
        header={figures}
        items={departments}
        getKey={({ department }) => `department:${department}`}
        getHeading={() => 'By department'}
        renderRow={(counts) => <DepartmentBar {...counts} maxCount={maxCount} />}
      />
    </Sheet>
  );
}
