import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PositionSearch } from '../../hooks/chart/usePositionSearch';
import { useStyles } from '../../hooks/common/useAppTheme';
import { outlineStyles } from '../../styles/chart/outline.styles';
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
  const styles = useStyles(outlineStyles);
  return (
    <View style={styles.searchBar}>
      <View style={styles.fill}>
        <SearchField
          label="Name, title or department"
          query={search.query}
          onChange={search.setQuery}
          autoFocus={autoFocus}
        />
      </View>
      <Chip
        label={`Open ${formatNumber(search.openCount)}`}
        isSelected={search.isOpenOnly}
        onPress={() => search.setIsOpenOnly(!search.isOpenOnly)}
      />
    </View>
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
