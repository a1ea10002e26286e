import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import type { ComparisonSide } from '../../domain/compare/listChanges';
import type { ComparisonView } from '../../hooks/compare/useComparisonView';
import { useMarkedChart } from '../../hooks/compare/useMarkedChart';
import { GUTTER } from '../../styles/metrics';
import { ChartCanvas } from '../chart/ChartCanvas';
import { EmptyState } from '../common/EmptyState';
import { ChangeStepper } from './ChangeStepper';

interface MarkedChartProps {
  comparison: Comparison;
  side: ComparisonSide;
  view: ComparisonView;
}

export function MarkedChart({ comparison, side, view }: MarkedChartProps): ReactElement {
  const chart = useMarkedChart(comparison, side, view);
  const insets = useSafeAreaInsets();
  const { name } = side === 'before' ? comparison.baseline : comparison.organization;
  const hasChanges = comparison.changes.length > 0;
  return (
    <>
      {chart.tree.positions.size === 0 ? (
        <EmptyState graphic="sitemap-outline" tone="neutral" title="No positions" message={`${name} is empty.`} />
      ) : (
        <ChartCanvas {...chart} people={comparison.people} bottomInset={GUTTER + (hasChanges ? 0 : insets.bottom)} />
      )}
      {hasChanges && <ChangeStepper comparison={comparison} view={view} />}
    </>
  );
}
