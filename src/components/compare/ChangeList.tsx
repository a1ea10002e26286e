import type { ReactElement, ReactNode } from 'react';
import { CHANGE_KIND_DISPLAY } from '../../domain/compare/changeKinds';
import { describeChange } from '../../domain/compare/changeText';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { formatChangeHeading, groupEffectsByKind } from '../../domain/compare/comparisonSummary';
import { getChangedPosition, type Change } from '../../domain/compare/listChanges';
import { summarizePersonEffects } from '../../domain/compare/personEffectText';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { RowList } from '../common/RowList';
import { CompareWithButton } from './CompareWithButton';
import { PersonEffectsSheet } from './PersonEffectsSheet';

function PersonEffectsBanner({ comparison }: { comparison: Comparison }): ReactElement {
  const { organization, baseline } = comparison;
  const openSheet = useOpenSheet();
  const hasUnassigned = groupEffectsByKind(comparison).has('unassigned');
  return (
    <Banner
      tone={hasUnassigned ? 'warning' : 'info'}
      icon={hasUnassigned ? 'account-alert-outline' : 'account-group-outline'}
      message={summarizePersonEffects(comparison)}
      action={{
        label: 'View',
        onPress: () => openSheet(<PersonEffectsSheet organizationId={organization.id} baselineId={baseline.id} />),
      }}
    />
  );
}

function NoChanges({ comparison }: { comparison: Comparison }): ReactElement {
  const { organization, isIdentical } = comparison;
  return (
    <EmptyState
      graphic="equal"
      title={isIdentical ? 'No differences yet' : 'Same structure and people'}
      message={
        isIdentical
          ? `Move, add or reassign positions in ${organization.name}, and the changes will be listed here.`
          : 'Only formatting, notes or the order within a team differ.'
      }
    >
      <CompareWithButton organizationId={organization.id} variant="secondary" />
    </EmptyState>
  );
}

interface ChangeListProps {
  comparison: Comparison;
  /** Scrolls with the list, above the effect on people. */
  header: ReactNode;
  onSelect: (change: Change) => void;
}

export function ChangeList({ comparison, header, onSelect }: ChangeListProps): ReactElement {
  const { organization, changes, personEffects } = comparison;
  if (changes.length === 0) return <NoChanges comparison={comparison} />;

  function renderRow(change: Change): ReactElement {
    const { label: kindLabel, icon, tone } = CHANGE_KIND_DISPLAY[change.kind];
    const { label, detail } = describeChange(comparison, change);
    return (
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        label={label}
        detail={detail}
        accessibilityLabel={`${kindLabel}: ${label}, ${detail}`}
        hasChevron
        onPress={() => onSelect(change)}
      />
    );
  }

  const banner = personEffects.length > 0 && <PersonEffectsBanner comparison={comparison} />;
  const listHeader = (
    <>
      {header}
      {banner}
    </>
  );
  return (
    <RowList
      items={changes}
      getKey={(change) => `${change.kind}:${getChangedPosition(change).id}`}
      getHeading={({ kind }) => formatChangeHeading(comparison, kind)}
      renderRow={renderRow}
      header={header || banner ? listHeader : undefined}
      footer={<CompareWithButton organizationId={organization.id} variant="secondary" />}
    />
  );
}
