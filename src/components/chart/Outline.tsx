import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { isPositionExpanded } from '../../domain/chart/collapsing';
import {
  getParent,
  listChildren,
  traverseTree,
  type PositionTree,
  type TreeEntry,
} from '../../domain/records/positionTree';
import { getHolder, type PeopleById } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';
import type { RevealRequest } from '../../hooks/chart/useChartFraming';
import { usePositionSearch } from '../../hooks/chart/usePositionSearch';
import { useStyles } from '../../hooks/common/useAppTheme';
import { outlineStyles } from '../../styles/chart/outline.styles';
import { OutlineRow } from './OutlineRow';
import { NoMatchingPositions, PositionSearchBar } from './PositionSearchBar';

interface OutlineProps {
  tree: PositionTree;
  people: PeopleById;
  rootId: string | null;
  revealRequest: RevealRequest | null;
  bottomInset: number;
  onPress: (position: Position) => void;
  onToggle: (position: Position) => void;
  onAddSubordinate: (position: Position) => void;
}

/** The organization as an indented list. While a search or filter is active, it lists the matches without indentation. */
export function Outline({
  tree,
  people,
  rootId,
  revealRequest,
  bottomInset,
  onToggle,
  ...handlers
}: OutlineProps): ReactElement {
  const styles = useStyles(outlineStyles);
  const search = usePositionSearch(tree, people, rootId);
  const { hasFilter, results } = search;
  const entries = useMemo(
    () =>
      hasFilter
        ? results.map((position) => ({ position, depth: 0 }))
        : traverseTree(tree, { rootId, isExpanded: isPositionExpanded }),
    [hasFilter, results, tree, rootId],
  );

  const listRef = useRef<FlashListRef<TreeEntry>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [search.query, search.isOpenOnly]);

  const handledRequestRef = useRef(revealRequest);
  useEffect(() => {
    if (!revealRequest || revealRequest === handledRequestRef.current) return;
    const index = entries.findIndex(({ position }) => position.id === revealRequest.positionId);
    if (index === -1) return;
    handledRequestRef.current = revealRequest;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.4 });
  }, [revealRequest, entries]);

  return (
    <>
      <View style={styles.searchArea}>
        <View style={styles.searchColumn}>
          <PositionSearchBar search={search} />
        </View>
      </View>
      {entries.length === 0 ? (
        <NoMatchingPositions search={search} />
      ) : (
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={({ position }) => position.id}
          renderItem={({ item: { position, depth } }) => (
            <OutlineRow
              {...handlers}
              position={position}
              holder={getHolder(people, position)}
              manager={getParent(tree, position)}
              depth={depth}
              reportCount={listChildren(tree, position.id).length}
              isMarked={position.id === revealRequest?.positionId}
              onToggle={hasFilter ? undefined : onToggle}
            />
          )}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}
