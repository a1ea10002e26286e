import type { ReactElement } from 'react';
import type { LayoutNode } from '../../domain/layout/treeLayout';
import { listChildren } from '../../domain/records/positionTree';
import { getHolder, type PeopleById } from '../../domain/records/resolveDataset';
import type { CardDrag } from '../../hooks/chart/useCardDrag';
import type { ChartCanvasOptions } from '../../hooks/chart/useChartCanvas';
import type { Tone } from '../../styles/theme';
import type { TagProps } from '../common/Tag';
import { ChartCard } from './ChartCard';
import { LiftedCard } from './LiftedCard';
import { PlacedCard } from './PlacedCard';

export interface ChartContent extends ChartCanvasOptions {
  people: PeopleById;
  /** Tags by position id, each drawn on its card with a border of the same tone. */
  marks?: ReadonlyMap<string, TagProps>;
}

interface CardLayerProps {
  content: ChartContent;
  nodes: readonly LayoutNode[];
  drag: CardDrag;
  highlightAllOpen: boolean;
}

export function CardLayer({ content, nodes, drag, highlightAllOpen }: CardLayerProps): ReactElement {
  const { tree, people, marks, revealRequest, isExpanded, onPressCard, onToggleCard } = content;
  const { activeDrag, dragOffset } = drag;
  const liftedNode = activeDrag?.node;

  function getHaloTone(positionId: string): Tone | undefined {
    if (!activeDrag)
      return positionId === revealRequest?.positionId ? (marks?.get(positionId)?.tone ?? 'accent') : undefined;
    if (positionId !== activeDrag.target?.id) return undefined;
    return activeDrag.subtreeIds.has(positionId) ? 'danger' : 'accent';
  }

  return (
    <>
      {nodes.map(({ position, x, y }) => (
        <PlacedCard
          key={position.id}
          position={position}
          holder={getHolder(people, position)}
          x={x}
          y={y}
          reportCount={listChildren(tree, position.id).length}
          isExpanded={isExpanded(position)}
          highlightAllOpen={highlightAllOpen}
          haloTone={getHaloTone(position.id)}
          isDimmed={activeDrag?.subtreeIds.has(position.id) ?? false}
          mark={marks?.get(position.id)}
          onPress={onPressCard}
          onToggle={onToggleCard}
        />
      ))}
      {liftedNode && (
        <LiftedCard x={liftedNode.x} y={liftedNode.y} dragOffset={dragOffset}>
          <ChartCard
            title={liftedNode.position.title}
            holder={getHolder(people, liftedNode.position)}
            positionStyle={liftedNode.position.style}
            highlightAllOpen={highlightAllOpen}
            reportCount={listChildren(tree, liftedNode.position.id).length}
          />
        </LiftedCard>
      )}
    </>
  );
}
