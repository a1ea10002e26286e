import { useState, type ReactElement } from 'react';
import {
  getColumnLabel,
  MAPPING_FIELDS,
  type ColumnMapping,
  type MappingField,
} from '../../domain/import/spreadsheet/columnMapping';
import type { Spreadsheet } from '../../domain/import/spreadsheet/parseSpreadsheet';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { ColumnPickerSheet } from './ColumnPickerSheet';

const FIELD_DISPLAY: Record<MappingField, { icon: IconName; label: string; hint: string }> = {
  title: { icon: 'card-text-outline', label: 'Title', hint: 'The job title of each position' },
  name: { icon: 'account-outline', label: 'Person', hint: 'The full name, or the first name' },
  lastName: { icon: 'account-details-outline', label: 'Last name', hint: 'Only if it has its own column' },
  manager: { icon: 'sitemap-outline', label: 'Reports to', hint: "The manager's ID, name or email" },
  department: { icon: 'domain', label: 'Department', hint: 'The department, unit or team' },
  email: { icon: 'email-outline', label: 'Email', hint: "Each person's own email" },
  id: { icon: 'pound', label: 'ID', hint: 'The ID that "Reports to" refers to' },
  phone: { icon: 'phone-outline', label: 'Phone', hint: "Each person's phone number" },
  notes: { icon: 'note-text-outline', label: 'Notes', hint: 'Kept with each position' },
};

const PRIMARY_FIELDS: readonly MappingField[] = ['title', 'name', 'manager', 'department', 'email'];

interface ColumnMappingGroupProps {
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
  onChange: (field: MappingField, columnIndex: number | null) => void;
}

export function ColumnMappingGroup({ spreadsheet, mapping, onChange }: ColumnMappingGroupProps): ReactElement {
  const openSheet = useOpenSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFields = MAPPING_FIELDS.filter(
    (field) => isExpanded || PRIMARY_FIELDS.includes(field) || mapping[field] !== null,
  );
  const { rowNumber } = spreadsheet.header;

  function renderField(field: MappingField): ReactElement {
    const display = FIELD_DISPLAY[field];
    const columnIndex = mapping[field];
    const picker = (
      <ColumnPickerSheet
        {...display}
        spreadsheet={spreadsheet}
        selectedIndex={columnIndex}
        onSelect={(selectedIndex) => onChange(field, selectedIndex)}
      />
    );
    return (
      <Row
        key={field}
        icon={display.icon}
        label={display.label}
        value={columnIndex === null ? 'None' : getColumnLabel(spreadsheet, columnIndex)}
        hasChevron
        onPress={() => openSheet(picker)}
      />
    );
  }

  return (
    <RowGroup
      heading="Columns"
      footnote={rowNumber > 1 ? `The column names are in row ${rowNumber}. Rows above it are left out.` : undefined}
    >
      {visibleFields.map(renderField)}
      {visibleFields.length < MAPPING_FIELDS.length && (
        <Row
          icon="dots-horizontal"
          label="More columns"
          trailing={<Icon name="chevron-down" color="onSurfaceMuted" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
