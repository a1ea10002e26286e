import type { ReactElement } from 'react';
import type { ImportOptions, ImportPlan } from '../../domain/import/spreadsheet/planImport';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { formatCount, formatNumber } from '../../utils/text';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

interface MatchingGroupProps {
  plan: ImportPlan;
  options: ImportOptions;
  onChange: (changedOptions: Partial<ImportOptions>) => void;
}

/** Shows how rows were matched to people and managers, with a switch for each rule that affects this file. */
export function MatchingGroup({ plan, options, onChange }: MatchingGroupProps): ReactElement | null {
  const { tree, newPeople, equalNameCount, zeroPaddedCount } = plan;
  const existingPersonCount = getTreeStatistics(tree).personCount - newPeople.size;
  if (existingPersonCount === 0 && equalNameCount === 0 && zeroPaddedCount === 0) return null;
  return (
    <RowGroup heading="Matching">
      {existingPersonCount > 0 && (
        <Row
          icon="account-check-outline"
          label={`${formatNumber(existingPersonCount)} already in your People list`}
          detail="They won't be added again"
        />
      )}
      {equalNameCount > 0 && (
        <SwitchRow
          icon="account-multiple-outline"
          label="Same name, same person"
          detail={`For ${formatCount(equalNameCount, 'row')} with a repeated name and no email`}
          isOn={options.mergeEqualNames}
          onChange={(mergeEqualNames) => onChange({ mergeEqualNames })}
        />
      )}
      {zeroPaddedCount > 0 && (
        <SwitchRow
          icon="numeric"
          label="Match ID 007 with 7"
          detail={`Finds the manager for ${formatCount(zeroPaddedCount, 'more row')}`}
          isOn={options.ignoreLeadingZeros}
          onChange={(ignoreLeadingZeros) => onChange({ ignoreLeadingZeros })}
        />
      )}
    </RowGroup>
  );
}
