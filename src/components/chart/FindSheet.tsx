import type { ReactElement } from 'react';
import type { Position } from '../../domain/records/schemas';
import type { ChartCommands } from '../../hooks/chart/useChartScreen';
import { usePositionSearch } from '../../hooks/chart/usePositionSearch';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheet, useCloseSheetWhen } from '../../hooks/common/useSheets';
import { formatCount } from '../../utils/text';
import { Row } from '../common/Row';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';
import { getPositionRowProps } from '../positions/positionRowProps';
import { NoMatchingPositions, PositionSearchBar } from './PositionSearchBar';

export function FindSheet({ organizationId, chart }: { organizationId: string; chart: ChartCommands }): ReactElement {
  const { organization, tree, people } = useOrganizationData(organizationId);
  const search = usePositionSearch(tree, people, null);
  const closeSheet = useCloseSheet();
  useCloseSheetWhen(!organization);

  function selectResult({ id }: Position): void {
    closeSheet();
    chart.revealPosition({ positionId: id, alignment: 'center' });
  }

  return (
    <Sheet
      icon="magnify"
      title="Find"
      subtitle={formatCount(search.results.length, 'position')}
      isFullHeight
      headerContent={<PositionSearchBar search={search} autoFocus />}
    >
      {search.results.length === 0 ? (
        <NoMatchingPositions search={search} />
      ) : (
        <RowList
          scrollResetKey={`${search.isOpenOnly}:${search.query}`}
          items={search.results}
          getKey={({ id }) => id}
          renderRow={(position) => (
            <Row {...getPositionRowProps(position, people)} onPress={() => selectResult(position)} />
          )}
        />
      )}
    </Sheet>
  );
}
