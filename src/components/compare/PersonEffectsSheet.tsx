import type { ReactElement } from 'react';
import { formatEffectHeading } from '../../domain/compare/comparisonSummary';
import { describePersonEffect } from '../../domain/compare/personEffectText';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import { useComparison } from '../../hooks/compare/useComparison';
import { Avatar } from '../common/Avatar';
import { LoadingState } from '../common/LoadingState';
import { Row } from '../common/Row';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';

interface PersonEffectsSheetProps {
  organizationId: string;
  baselineId: string;
}

export function PersonEffectsSheet({ organizationId, baselineId }: PersonEffectsSheetProps): ReactElement {
  const state = useComparison(organizationId, baselineId);
  const comparison = state.status === 'ready' ? state.comparison : undefined;
  useCloseSheetWhen(state.status !== 'loading' && !comparison?.personEffects.length);
  return (
    <Sheet icon="account-group-outline" title="Effect on people" subtitle={comparison?.organization.name} isFullHeight>
      {comparison ? (
        <RowList
          items={comparison.personEffects}
          getKey={({ person }) => person.id}
          getHeading={({ kind }) => formatEffectHeading(comparison, kind)}
          renderRow={(effect) => (
            <Row {...describePersonEffect(comparison, effect)} leading={<Avatar person={effect.person} />} />
          )}
        />
      ) : (
        <LoadingState message="Comparing…" />
      )}
    </Sheet>
  );
}
