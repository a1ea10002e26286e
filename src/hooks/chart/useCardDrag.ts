import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LONG_PRESS_DURATION_MS } from '../../config/chart';
import { findCardAt, findNode } from '../../domain/chart/hitTesting';
import { toChartPoint } from '../../domain/chart/viewport';
import type { Point, Size } from '../../domain/layout/geometry';
import type { LayoutNode, TreeLayout } from '../../domain/layout/treeLayout';
import { listSubtree, type PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import { useServices } from '../common/useSession';
import { useEdgePan } from './useEdgePan';
import type { Viewport } from './useViewport';

const ORIGIN: Point = { x: 0, y: 0 };
/** A smaller movement is a resting finger. Ignoring it keeps a card lifted near an edge from starting an edge pan. */
const MOVE_THRESHOLD = 6;

export interface ActiveDrag {
  node: LayoutNode;
  /** The dragged position and its descendants. */
  subtreeIds: ReadonlySet<string>;
  /** The other card under the finger. */
  target: Position | undefined;
}

export interface CardDrag {
  gesture: PanGesture;
  draggedId: SharedValue<string | null>;
  /** Distance from the point at which the card was lifted, in chart coordinates. */
  dragOffset: DerivedValue<Point>;
  activeDrag: ActiveDrag | null;
}

export type DropHandler = (positionId: string, targetId: string) => void;

/**
 * Long-press drag of a card. The lifted card follows the finger on the UI thread; hit testing runs on the JavaScript
 * thread, which holds the layout. Without `onDrop` the gesture is disabled.
 */
export function useCardDrag(
  tree: PositionTree,
  layout: TreeLayout,
  viewport: Viewport,
  canvasSize: Size,
  onDrop: DropHandler | undefined,
): CardDrag {
  const { haptics } = useServices();
  const { transform, getTransform } = viewport;
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const [hoveredId, setHoveredId] = useState<string | null>(null);
  const draggedId = useSharedValue<string | null>(null);
  const liftPoint = useSharedValue(ORIGIN);
  /** The finger's screen coordinates, or `null` until it moves. */
  const pointer = useSharedValue<Point | null>(null);

  const gesture = useMemo(() => {
    function setDraggedCard(positionId: string | null): void {
      draggedId.set(positionId);
      setLiftedId(positionId);
      setHoveredId(null);
    }
    function liftCard(chartPoint: Point): void {
      const node = findCardAt(layout, chartPoint);
      if (!node) return;
      haptics.playFeedback('lift');
      setDraggedCard(node.position.id);
    }
    function dropCard(chartPoint: Point, isCompleted: boolean): void {
      const positionId = draggedId.get();
      const targetId = findCardAt(layout, chartPoint)?.position.id;
      setDraggedCard(null);
      if (isCompleted && positionId !== null && targetId !== undefined && targetId !== positionId)
        onDrop?.(positionId, targetId);
    }

    return Gesture.Pan()
      .withTestId('chart-drag')
      .enabled(onDrop !== undefined)
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart((event) => {
        const chartPoint = toChartPoint(event, getTransform());
        liftPoint.set(chartPoint);
        scheduleOnRN(liftCard, chartPoint);
      })
      .onUpdate((event) => {
        const hasMoved = pointer.get() !== null || Math.hypot(event.translationX, event.translationY) > MOVE_THRESHOLD;
        if (hasMoved) pointer.set({ x: event.x, y: event.y });
      })
      .onEnd((event, isCompleted) => {
        pointer.set(null);
        scheduleOnRN(dropCard, toChartPoint(event, getTransform()), isCompleted);
      });
  }, [layout, haptics, onDrop, getTransform, draggedId, liftPoint, pointer]);

  const pointerInChart = useDerivedValue(() => {
    const screenPoint = pointer.get();
    return screenPoint && toChartPoint(screenPoint, transform.get());
  });
  const dragOffset = useDerivedValue(() => {
    const start = liftPoint.get();
    const current = pointerInChart.get() ?? start;
    return { x: current.x - start.x, y: current.y - start.y };
  });

  const updateHoveredCard = useCallback(
    (chartPoint: Point) => setHoveredId(findCardAt(layout, chartPoint)?.position.id ?? null),
    [layout],
  );
  useAnimatedReaction(
    () => pointerInChart.get(),
    (chartPoint) => {
      if (chartPoint && draggedId.get() !== null) scheduleOnRN(updateHoveredCard, chartPoint);
    },
  );
  useEdgePan(viewport, canvasSize, pointer, liftedId !== null);

  const lifted = useMemo(() => {
    const node = liftedId === null ? undefined : findNode(layout, liftedId);
    return node && { node, subtreeIds: new Set(listSubtree(tree, liftedId).map(({ id }) => id)) };
  }, [tree, layout, liftedId]);
  const target = lifted && hoveredId !== null && hoveredId !== liftedId ? tree.positions.get(hoveredId) : undefined;
  useEffect(() => {
    if (target) haptics.playFeedback('hover');
  }, [target, haptics]);

  return { gesture, draggedId, dragOffset, activeDrag: lifted ? { ...lifted, target } : null };
}
