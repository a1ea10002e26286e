import type { ReactElement } from 'react';
import { formatPositionCounts } from '../../domain/records/positionText';
import { useCloseSheet, useCloseSheetWhen } from '../../hooks/common/useSheets';
import { useStackNavigation } from '../../hooks/common/useStackNavigation';
import { useBaselineCandidates } from '../../hooks/compare/useBaselineCandidates';
import { useOrganizationActions } from '../../hooks/organizations/useOrganizationActions';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { KIND_DISPLAY } from '../organizations/organizationKinds';

export function CompareWithSheet({ organizationId }: { organizationId: string }): ReactElement | null {
  const { organization, candidates } = useBaselineCandidates(organizationId);
  const { isCopying, openDraftCopy } = useOrganizationActions();
  const navigation = useStackNavigation();
  const closeSheet = useCloseSheet();
  useCloseSheetWhen(!organization);
  if (!organization) return null;

  function selectBaseline(baselineId: string): void {
    closeSheet();
    navigation.navigate('Compare', { organizationId, baselineId });
  }

  return (
    <Sheet icon="compare-horizontal" title="Compare with…" subtitle={organization.name}>
      {candidates.length === 0 ? (
        <EmptyState
          graphic="compare-horizontal"
          tone="draft"
          title="Nothing to compare with yet"
          message="This is your only organization. Copy it as a draft, try your changes there, then compare the two."
        >
          <Button
            label="Copy as draft"
            icon="content-copy"
            isBusy={isCopying}
            onPress={() => openDraftCopy(organization).then(closeSheet)}
          />
        </EmptyState>
      ) : (
        <RowGroup footnote={'The one you choose is shown as "Before".'}>
          {candidates.map(({ organization: { id, name, kind }, tree }) => (
            <Row
              key={id}
              icon={KIND_DISPLAY[kind].icon}
              tone={KIND_DISPLAY[kind].tone}
              label={name}
              detail={`${id === organization.sourceOrgId ? 'Original' : KIND_DISPLAY[kind].label} · ${formatPositionCounts(tree)}`}
              maxLines={2}
              hasChevron
              onPress={() => selectBaseline(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
