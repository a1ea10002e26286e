import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { listLegendEntries, type LegendEntry } from '../../domain/formatting/departmentLegend';
import type { PositionTree } from '../../domain/records/positionTree';
import { useStyles } from '../../hooks/common/useAppTheme';
import { chartScreenStyles } from '../../styles/chart/chartScreen.styles';
import { AppText } from '../common/AppText';

export function LegendItem({ department, fill, border }: LegendEntry): ReactElement {
  const styles = useStyles(chartScreenStyles);
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.legendSwatch, { backgroundColor: fill, borderColor: border }]} />
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.shrinkingText}>
        {department}
      </AppText>
    </View>
  );
}

/** The strip above a chart that is colored by department. */
export function DepartmentLegend({ tree }: { tree: PositionTree }): ReactElement | null {
  const styles = useStyles(chartScreenStyles);
  const entries = listLegendEntries(tree);
  if (entries.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.legendStrip}
    >
      {entries.map((entry) => (
        <LegendItem key={entry.fill} {...entry} />
      ))}
    </ScrollView>
  );
}
