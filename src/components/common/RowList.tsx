import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { rowStyles } from '../../styles/common/rows.styles';
import { RowGroupItem, SectionHeading } from './RowGroup';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same heading form one card. Without it, all items form one card. */
  getHeading?: (item: Item) => string;
  header?: ReactElement;
  footer?: ReactElement;
  /** The list scrolls to the top whenever this value changes. Pass the search query. */
  scrollResetKey?: string;
}

/** A virtualized list that looks like one or more `RowGroup` cards. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  getHeading,
  header,
  footer,
  scrollResetKey,
}: RowListProps<Item>): ReactElement {
  const styles = useStyles(rowStyles);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = getHeading?.(item);
    const isInGroup = (neighbor: Item | undefined): boolean =>
      neighbor !== undefined && getHeading?.(neighbor) === heading;
    const isFirst = !isInGroup(items[index - 1]);
    return (
      <View style={[styles.listCell, isFirst && styles.listSection]}>
        {isFirst && heading !== undefined && <SectionHeading title={heading} />}
        <RowGroupItem isFirst={isFirst} isLast={!isInGroup(items[index + 1])}>
          {renderRow(item)}
        </RowGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header && <View style={[styles.listCell, styles.listHeader]}>{header}</View>}
      ListFooterComponent={<View style={[styles.listCell, styles.listFooter]}>{footer}</View>}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
