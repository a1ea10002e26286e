import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useApplyDraft } from '../../hooks/compare/useApplyDraft';
import { useComparisonView, type ComparisonTab } from '../../hooks/compare/useComparisonView';
import { compareStyles } from '../../styles/compare/compare.styles';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { ChangeList } from './ChangeList';
import { ComparisonFigures } from './ComparisonFigures';
import { MarkedChart } from './MarkedChart';

const TABS: readonly Option<ComparisonTab>[] = [
  { value: 'changes', label: 'Changes' },
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

/** In a shorter window, the figures scroll with the change list and leave the room to the charts. */
const MIN_HEIGHT_FOR_PINNED_FIGURES = 660;

export function ComparisonTabs({ comparison, canApply }: { comparison: Comparison; canApply: boolean }): ReactElement {
  const styles = useStyles(compareStyles);
  const view = useComparisonView(comparison);
  const { isApplying, applyWithConfirmation } = useApplyDraft(comparison);
  const { height, fontScale } = useWindowDimensions();
  const hasPinnedFigures = height >= MIN_HEIGHT_FOR_PINNED_FIGURES * fontScale;
  const figures = <ComparisonFigures comparison={comparison} />;
  const { tab } = view;
  const isChartTab = tab !== 'changes';
  return (
    <>
      <View style={styles.controls}>
        {hasPinnedFigures && figures}
        <SegmentedControl label="Comparison view" options={TABS} value={tab} onChange={view.setTab} />
      </View>
      <View style={styles.fill}>
        {/* The list stays mounted below a chart, so that it keeps its scroll offset. */}
        <View aria-hidden={isChartTab} style={styles.fill}>
          <ChangeList comparison={comparison} header={!hasPinnedFigures && figures} onSelect={view.showChange} />
          {canApply && (
            <Footer>
              <Button
                label={`Apply to ${comparison.baseline.name}`}
                icon="check"
                isBusy={isApplying}
                onPress={applyWithConfirmation}
              />
            </Footer>
          )}
        </View>
        {isChartTab && (
          <View style={styles.chartPane}>
            <MarkedChart key={tab} comparison={comparison} side={tab} view={view} />
          </View>
        )}
      </View>
    </>
  );
}
