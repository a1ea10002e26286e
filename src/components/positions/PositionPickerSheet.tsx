import { useMemo, type ReactElement } from 'react';
import type { Position } from '../../domain/records/schemas';
import { usePositionSearch } from '../../hooks/chart/usePositionSearch';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheet, useCloseSheetWhen } from '../../hooks/common/useSheets';
import { NoMatchingPositions } from '../chart/PositionSearchBar';
import { RowGroup } from '../common/RowGroup';
import { RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { SelectableRow } from '../common/SelectableRow';
import { Sheet } from '../common/Sheet';
import { getPositionRowProps } from './positionRowProps';

interface PositionPickerSheetProps {
  organizationId: string;
  title: string;
  /** The label of the first row, which selects `null`. */
  noneLabel: string;
  selectedId: string | null;
  isSelectable: (position: Position) => boolean;
  onSelect: (positionId: string | null) => void;
}

export function PositionPickerSheet(props: PositionPickerSheetProps): ReactElement {
  const { organizationId, title, noneLabel, selectedId, isSelectable, onSelect } = props;
  const { organization, tree, people } = useOrganizationData(organizationId);
  const search = usePositionSearch(tree, people, null);
  const positions = useMemo(() => search.results.filter(isSelectable), [search.results, isSelectable]);
  const closeSheet = useCloseSheet();
  useCloseSheetWhen(!organization);

  function selectPosition(positionId: string | null): void {
    onSelect(positionId);
    closeSheet();
  }

  const noneRow = (
    <RowGroup>
      <SelectableRow
        role="radio"
        icon="sitemap-outline"
        label={noneLabel}
        isChecked={selectedId === null}
        onPress={() => selectPosition(null)}
      />
    </RowGroup>
  );

  return (
    <Sheet
      icon="file-tree-outline"
      title={title}
      subtitle={organization?.name}
      isFullHeight
      headerContent={<SearchField label="Name, title or department" query={search.query} onChange={search.setQuery} />}
    >
      {search.hasFilter && positions.length === 0 ? (
        <NoMatchingPositions search={search} />
      ) : (
        <RowList
          scrollResetKey={search.query}
          header={search.hasFilter ? undefined : noneRow}
          items={positions}
          getKey={({ id }) => id}
          renderRow={(position) => (
            <SelectableRow
              {...getPositionRowProps(position, people)}
              role="radio"
              isChecked={position.id === selectedId}
              onPress={() => selectPosition(position.id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
