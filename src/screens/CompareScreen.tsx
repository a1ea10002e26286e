import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ComparisonTabs } from '../components/compare/ComparisonTabs';
import { MissingBaseline } from '../components/compare/MissingBaseline';
import { ShareComparisonButton } from '../components/compare/ShareComparisonButton';
import { useComparison } from '../hooks/compare/useComparison';
import type { StackScreenProps } from '../navigation/routes';

export function CompareScreen({ route, navigation }: StackScreenProps<'Compare'>): ReactElement {
  const { organizationId, baselineId } = route.params;
  const state = useComparison(organizationId, baselineId);

  switch (state.status) {
    case 'loading':
      return (
        <Screen header={<ScreenHeader title="Compare" />}>
          <LoadingState message="Comparing…" />
        </Screen>
      );
    case 'organizationDeleted':
      return (
        <Screen header={<ScreenHeader title="Compare" />}>
          <EmptyState
            graphic="trash-can-outline"
            tone="neutral"
            title="This organization was deleted"
            message="There is nothing left to compare."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </Screen>
      );
    case 'missingBaseline':
      return (
        <Screen header={<ScreenHeader title={state.organization.name} subtitle="Compare" />}>
          <MissingBaseline organizationId={organizationId} reason={state.reason} />
        </Screen>
      );
    case 'ready': {
      const { comparison, canApply } = state;
      const header = (
        <ScreenHeader
          title={comparison.organization.name}
          subtitle={`Compared with ${comparison.baseline.name}`}
          actions={comparison.changes.length > 0 && <ShareComparisonButton comparison={comparison} />}
        />
      );
      return (
        <Screen header={header}>
          <ComparisonTabs key={comparison.baseline.id} comparison={comparison} canApply={canApply} />
        </Screen>
      );
    }
  }
}
