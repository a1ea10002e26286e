import { useCallback, useState } from 'react';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { getChangedPosition, type Change, type ComparisonSide } from '../../domain/compare/listChanges';

export type ComparisonTab = 'changes' | ComparisonSide;

/** A card, and the index of its entry in the change list, which is `null` if the card is unchanged. */
export interface CardSelection {
  /** An id from either tree. */
  positionId: string;
  changeIndex: number | null;
}

export interface ComparisonView {
  tab: ComparisonTab;
  setTab: (tab: ComparisonTab) => void;
  selection: CardSelection | null;
  selectCard: (selection: CardSelection) => void;
  /** Selects the card of `change`, and switches to a chart that has it. */
  showChange: (change: Change) => void;
}

export function useComparisonView({ changes }: Comparison): ComparisonView {
  const [tab, setTab] = useState<ComparisonTab>('changes');
  // A selection holds an index, so it ends when a sync replaces the list that it was made in.
  const [state, setState] = useState<{ changes: readonly Change[]; selection: CardSelection }>();
  const selectCard = useCallback((selection: CardSelection) => setState({ changes, selection }), [changes]);

  function showChange(change: Change): void {
    selectCard({ positionId: getChangedPosition(change).id, changeIndex: changes.indexOf(change) });
    if (tab === 'changes' || !change[tab]) setTab(change.after ? 'after' : 'before');
  }

  return { tab, setTab, selection: state?.changes === changes ? state.selection : null, selectCard, showChange };
}
