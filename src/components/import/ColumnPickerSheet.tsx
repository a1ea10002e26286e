import { useMemo, type ReactElement } from 'react';
import { describeColumns } from '../../domain/import/spreadsheet/columnMapping';
import type { Spreadsheet } from '../../domain/import/spreadsheet/parseSpreadsheet';
import { useCloseSheet } from '../../hooks/common/useSheets';
import type { IconName } from '../common/Icon';
import { RowList } from '../common/RowList';
import { SelectableRow } from '../common/SelectableRow';
import { Sheet } from '../common/Sheet';

interface ColumnOption {
  columnIndex: number | null;
  label: string;
  detail: string;
}

interface ColumnPickerSheetProps {
  icon: IconName;
  label: string;
  hint: string;
  spreadsheet: Spreadsheet;
  selectedIndex: number | null;
  onSelect: (columnIndex: number | null) => void;
}

function listColumnOptions(spreadsheet: Spreadsheet): ColumnOption[] {
  const columns = describeColumns(spreadsheet).map(({ examples, ...column }) => ({
    ...column,
    detail: examples.join(' · ') || 'Empty',
  }));
  return [{ columnIndex: null, label: 'None', detail: 'Leave this out' }, ...columns];
}

/** Lists the columns of `spreadsheet` with example values. */
export function ColumnPickerSheet(props: ColumnPickerSheetProps): ReactElement {
  const { icon, label, hint, spreadsheet, selectedIndex, onSelect } = props;
  const closeSheet = useCloseSheet();
  const options = useMemo(() => listColumnOptions(spreadsheet), [spreadsheet]);

  function selectColumn(columnIndex: number | null): void {
    closeSheet();
    if (columnIndex !== selectedIndex) onSelect(columnIndex);
  }

  return (
    <Sheet icon={icon} title={label} subtitle={hint} isFullHeight>
      <RowList
        items={options}
        getKey={({ columnIndex }) => String(columnIndex)}
        renderRow={({ columnIndex, ...text }) => (
          <SelectableRow
            {...text}
            icon={columnIndex === null ? 'minus' : 'table-column'}
            role="radio"
            maxLines={1}
            isChecked={columnIndex === selectedIndex}
            onPress={() => selectColumn(columnIndex)}
          />
        )}
      />
    </Sheet>
  );
}
