import { useCallback, useMemo, useState } from 'react';
import { expandAncestors } from '../../domain/chart/collapsing';
import { buildChangeMarks, findUnchangedBranchIds, type ChangeMark } from '../../domain/compare/changeMarks';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import type { ComparisonSide } from '../../domain/compare/listChanges';
import type { Position } from '../../domain/records/schemas';
import type { ChartCanvasOptions } from '../chart/useChartCanvas';
import type { RevealRequest } from '../chart/useChartFraming';
import { useCompactLayout } from '../chart/useCompactLayout';
import type { ComparisonView } from './useComparisonView';

interface MarkedChart extends Omit<ChartCanvasOptions, 'bottomInset'> {
  marks: ReadonlyMap<string, ChangeMark>;
}

/** Returns the canvas props of one side. Collapsing is local state, so a comparison leaves the stored charts alone. */
export function useMarkedChart(comparison: Comparison, side: ComparisonSide, view: ComparisonView): MarkedChart {
  const { changes, counterparts, [side]: tree } = comparison;
  const { selection, selectCard } = view;
  const [isOrganizationCompact] = useCompactLayout(comparison.organization.id);
  const [isBaselineCompact] = useCompactLayout(comparison.baseline.id);
  const marks = useMemo(() => buildChangeMarks(changes, side), [changes, side]);
  const unchangedBranchIds = useMemo(() => findUnchangedBranchIds(tree, marks), [tree, marks]);

  const revealRequest = useMemo((): RevealRequest | null => {
    const position = selection && (tree.positions.get(selection.positionId) ?? counterparts.get(selection.positionId));
    return position ? { positionId: position.id, alignment: 'center' } : null;
  }, [selection, tree, counterparts]);

  const [collapsedOverrides, setCollapsedOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [expandedRequest, setExpandedRequest] = useState<RevealRequest | null>(null);
  if (revealRequest && revealRequest !== expandedRequest) {
    setExpandedRequest(revealRequest);
    setCollapsedOverrides(new Map([...collapsedOverrides, ...expandAncestors(tree, revealRequest.positionId)]));
  }

  const isExpanded = useCallback(
    ({ id }: Position) => !(collapsedOverrides.get(id) ?? unchangedBranchIds.has(id)),
    [collapsedOverrides, unchangedBranchIds],
  );
  const onToggleCard = useCallback(
    (position: Position) =>
      setCollapsedOverrides((overrides) => new Map(overrides).set(position.id, isExpanded(position))),
    [isExpanded],
  );
  const onPressCard = useCallback(
    ({ id }: Position) => selectCard({ positionId: id, changeIndex: marks.get(id)?.changeIndex ?? null }),
    [marks, selectCard],
  );

  const isCompact = isOrganizationCompact || isBaselineCompact;
  return { tree, marks, isCompact, isExpanded, revealRequest, onPressCard, onToggleCard };
}
