import { useDeferredValue, useMemo, useState } from 'react';
import { listSubtree, type PositionTree } from '../../domain/records/positionTree';
import { searchPositions } from '../../domain/records/recordSearch';
import type { PeopleById } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';

export interface PositionSearch {
  query: string;
  setQuery: (query: string) => void;
  isOpenOnly: boolean;
  setIsOpenOnly: (isOpenOnly: boolean) => void;
  openCount: number;
  hasFilter: boolean;
  /** The matching positions in outline order. */
  results: readonly Position[];
}

export function usePositionSearch(tree: PositionTree, people: PeopleById, rootId: string | null): PositionSearch {
  const [query, setQuery] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const positions = useMemo(() => listSubtree(tree, rootId), [tree, rootId]);
  const openPositions = useMemo(() => positions.filter(({ personId }) => personId === null), [positions]);
  const results = useMemo(
    () => searchPositions(isOpenOnly ? openPositions : positions, people, deferredQuery),
    [isOpenOnly, openPositions, positions, people, deferredQuery],
  );
  const hasFilter = isOpenOnly || deferredQuery.trim() !== '';
  return { query, setQuery, isOpenOnly, setIsOpenOnly, openCount: openPositions.length, hasFilter, results };
}
