import { useMemo, type ReactElement } from 'react';
import { formatPositionWithHolder } from '../../domain/records/positionText';
import { listSubtree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { OptionPicker } from '../common/OptionPicker';
import { SelectField } from '../common/SelectField';
import { PositionPickerSheet } from './PositionPickerSheet';

const LABEL = 'Reports to';
const NO_MANAGER_LABEL = 'No one (top of the chart)';
/** The system picker cannot hold `null`. */
const NO_MANAGER_VALUE = 'none';
/** With more positions to choose from, a searchable sheet replaces the system picker. */
const MAX_SYSTEM_PICKER_COUNT = 8;

interface ReportsToFieldProps {
  organizationId: string;
  /** This position and its descendants are not offered. */
  excludedRootId: string | undefined;
  parentId: string | null;
  onChange: (parentId: string | null) => void;
}

export function ReportsToField({
  organizationId,
  excludedRootId,
  parentId,
  onChange,
}: ReportsToFieldProps): ReactElement {
  const { tree, people } = useOrganizationData(organizationId);
  const openSheet = useOpenSheet();
  const excludedIds = useMemo(
    () => new Set(excludedRootId === undefined ? [] : listSubtree(tree, excludedRootId).map(({ id }) => id)),
    [tree, excludedRootId],
  );
  const isSelectable = ({ id }: Position): boolean => !excludedIds.has(id);

  function getValueText(): string {
    if (parentId === null) return NO_MANAGER_LABEL;
    const parent = tree.positions.get(parentId);
    return parent ? formatPositionWithHolder(parent, people) : 'A deleted position';
  }
  const renderField = (onPress: () => void): ReactElement => (
    <SelectField label={LABEL} value={getValueText()} onPress={onPress} />
  );

  if (tree.positions.size - excludedIds.size > MAX_SYSTEM_PICKER_COUNT) {
    return renderField(() =>
      openSheet(
        <PositionPickerSheet
          organizationId={organizationId}
          title={LABEL}
          noneLabel={NO_MANAGER_LABEL}
          selectedId={parentId}
          isSelectable={isSelectable}
          onSelect={onChange}
        />,
      ),
    );
  }

  const managerOptions = listSubtree(tree, null)
    .filter(isSelectable)
    .map((position) => ({ value: position.id, label: formatPositionWithHolder(position, people) }));
  return (
    <OptionPicker
      label={LABEL}
      options={[{ value: NO_MANAGER_VALUE, label: NO_MANAGER_LABEL }, ...managerOptions]}
      value={parentId ?? NO_MANAGER_VALUE}
      onChange={(value) => onChange(value === NO_MANAGER_VALUE ? null : value)}
      renderTrigger={renderField}
    />
  );
}
