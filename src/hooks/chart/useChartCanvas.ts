import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { CHART_METRICS, LONG_PRESS_DURATION_MS, MAX_STACK_SIZE } from '../../config/chart';
import { showsDetail } from '../../domain/chart/culling';
import { findCardAt, findToggleAt } from '../../domain/chart/hitTesting';
import { toChartPoint, type Transform } from '../../domain/chart/viewport';
import type { Point, Size } from '../../domain/layout/geometry';
import { computeTreeLayout, type TreeLayout } from '../../domain/layout/treeLayout';
import { listChildren, type PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import { useCardDrag, type CardDrag, type DropHandler } from './useCardDrag';
import { useChartFraming, type RevealRequest } from './useChartFraming';
import { useChartViewport } from './useChartViewport';
import { usePanZoomGesture } from './usePanZoomGesture';
import type { Viewport } from './useViewport';

const MAX_TAP_DISTANCE = 10;

/** The functions must keep their identity between renders; otherwise the layout and every card are computed again. */
export interface ChartCanvasOptions {
  tree: PositionTree;
  /** Limits the chart to this position's branch. */
  rootId?: string | null;
  isCompact: boolean;
  isExpanded: (position: Position) => boolean;
  revealRequest: RevealRequest | null;
  /** Height of the controls that cover the bottom of the canvas. */
  bottomInset: number;
  onPressCard: (position: Position) => void;
  onToggleCard: (position: Position) => void;
  /** Enables drag-and-drop. */
  onDrop?: DropHandler;
}

interface ChartCanvasState {
  layout: TreeLayout;
  viewport: Viewport;
  renderedTransform: Transform;
  gesture: ComposedGesture;
  drag: CardDrag;
  fitToScreen: () => void;
}

/** Connects the layout, the viewport and the gestures of one chart. */
export function useChartCanvas(options: ChartCanvasOptions, canvasSize: Size): ChartCanvasState {
  const { tree, rootId, isCompact, isExpanded, revealRequest, bottomInset, onPressCard, onToggleCard, onDrop } =
    options;
  const [touchedId, setTouchedId] = useState<string | null>(null);

  const sourceLayout = useMemo(() => {
    const maxStackSize = isCompact ? MAX_STACK_SIZE : undefined;
    return computeTreeLayout(tree, { metrics: CHART_METRICS, rootId, isExpanded, maxStackSize });
  }, [tree, rootId, isExpanded, isCompact]);
  const unobscuredSize = useMemo(
    () => ({ width: canvasSize.width, height: Math.max(canvasSize.height - bottomInset, canvasSize.height / 2) }),
    [canvasSize, bottomInset],
  );
  const initialPositionId = revealRequest?.alignment === 'center' ? revealRequest.positionId : null;
  const { layout, viewport, renderedTransform } = useChartViewport({
    sourceLayout,
    canvasSize,
    unobscuredSize,
    initialPositionId,
    touchedId,
  });
  const { fitToScreen, zoomToNearestCard, keepContentInView } = useChartFraming(layout, viewport, revealRequest);

  const handleDrop = useMemo((): DropHandler | undefined => {
    if (!onDrop) return undefined;
    return (positionId, targetId) => {
      setTouchedId(targetId);
      onDrop(positionId, targetId);
    };
  }, [onDrop]);
  const drag = useCardDrag(tree, layout, viewport, canvasSize, handleDrop);
  const panZoomGesture = usePanZoomGesture(viewport, drag, keepContentInView);

  const { getTransform } = viewport;
  const gesture = useMemo(() => {
    function handleTap(chartPoint: Point, scale: number): void {
      if (!showsDetail(scale)) {
        zoomToNearestCard(chartPoint);
        return;
      }
      const manager = findToggleAt(layout, chartPoint)?.position;
      const isToggle = manager !== undefined && listChildren(tree, manager.id).length > 0;
      const position = isToggle ? manager : findCardAt(layout, chartPoint)?.position;
      if (!position) return;
      setTouchedId(position.id);
      if (isToggle) onToggleCard(position);
      else onPressCard(position);
    }

    const tapGesture = Gesture.Tap()
      .withTestId('chart-tap')
      .maxDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => {
        const transform = getTransform();
        scheduleOnRN(handleTap, toChartPoint(event, transform), transform.scale);
      });
    return Gesture.Race(tapGesture, drag.gesture, panZoomGesture);
  }, [tree, layout, getTransform, zoomToNearestCard, onPressCard, onToggleCard, panZoomGesture, drag.gesture]);

  return { layout, viewport, renderedTransform, gesture, drag, fitToScreen };
}
