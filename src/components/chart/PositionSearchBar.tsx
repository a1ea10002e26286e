import type { ReactElement } from 'react';
import type { PositionSearch } from '../../hooks/chart/usePositionSearch';
import { formatNumber } from '../../utils/text';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';

export function PositionSearchBar({
  search,
  autoFocus,
}: {
  search: PositionSearch;
  autoFocus?: boolean;
}): ReactElement {
  return (
    <SearchField
      label="Name, title or department"
      query={search.query}
      onChange={search.setQuery}
      autoFocus={autoFocus}
      trailing={
        <Chip
          label={`Open ${formatNumber(search.openCount)}`}
          accessibilityHint="Lists only open positions"
          isSelected={search.isOpenOnly}
          onPress={() => search.setIsOpenOnly(!search.isOpenOnly)}
        />
      }
    />
  );
}

export function NoMatchingPositions({ search }: { search: PositionSearch }): ReactElement {
  if (search.isOpenOnly && search.openCount === 0) {
    return (
      <EmptyState
        graphic="account-check-outline"
        title="No open positions"
        message="Every position has someone assigned."
      />
    );
  }
  const message = search.isOpenOnly
    ? 'Try other words, or switch off the Open filter.'
    : 'Try another name, title or department.';
  return <EmptyState graphic="magnify" tone="neutral" title="No matches" message={message} />;
}
