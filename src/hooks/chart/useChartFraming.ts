import { useCallback, useEffect, useRef } from 'react';
import { showsDetail } from '../../domain/chart/culling';
import { getCenteredTransform, getFitTransform, panIntoView } from '../../domain/chart/framing';
import { findNearestNode, findNode, hasContentInRect } from '../../domain/chart/hitTesting';
import { getVisibleRect } from '../../domain/chart/viewport';
import { getCenter, type Point } from '../../domain/layout/geometry';
import { getCardRect, type TreeLayout } from '../../domain/layout/treeLayout';
import type { Viewport } from './useViewport';

/** Asks the chart to show and mark one card. Each new object is one request. */
export interface RevealRequest {
  positionId: string;
  /** `nearest` pans only as far as needed, as the DOM's `scrollIntoView` does. */
  alignment: 'center' | 'nearest';
}

interface ChartFraming {
  fitToScreen: () => void;
  zoomToNearestCard: (chartPoint: Point) => void;
  /** Pans to the nearest card if the viewport shows an empty corner of the chart's bounds. */
  keepContentInView: () => void;
}

/** The viewport moves that the app makes, as opposed to the user's fingers. */
export function useChartFraming(
  layout: TreeLayout,
  { size, getTransform, animateTo }: Viewport,
  revealRequest: RevealRequest | null,
): ChartFraming {
  const keepContentInView = useCallback(() => {
    const transform = getTransform();
    const visibleRect = getVisibleRect(transform, size);
    if (hasContentInRect(layout, visibleRect)) return;
    const node = findNearestNode(layout, getCenter(visibleRect));
    if (node) animateTo(panIntoView(getCardRect(node, layout.metrics), size, transform));
  }, [layout, size, getTransform, animateTo]);

  const zoomToNearestCard = useCallback(
    (chartPoint: Point) => {
      const node = findNearestNode(layout, chartPoint);
      if (node)
        animateTo(getCenteredTransform(getCenter(getCardRect(node, layout.metrics)), size, getTransform().scale));
    },
    [layout, size, getTransform, animateTo],
  );

  // A request stays pending until its card is in the layout, because expanding its ancestors takes a write.
  const handledRequestRef = useRef<RevealRequest | null>(null);
  useEffect(() => {
    const isPending = revealRequest !== null && revealRequest !== handledRequestRef.current;
    const node = isPending ? findNode(layout, revealRequest.positionId) : undefined;
    if (!node) {
      keepContentInView();
      return;
    }
    handledRequestRef.current = revealRequest;
    const rect = getCardRect(node, layout.metrics);
    const transform = getTransform();
    const shouldCenter = revealRequest?.alignment === 'center' || !showsDetail(transform.scale);
    animateTo(
      shouldCenter ? getCenteredTransform(getCenter(rect), size, transform.scale) : panIntoView(rect, size, transform),
    );
  }, [revealRequest, layout, size, getTransform, animateTo, keepContentInView]);

  return { fitToScreen: () => animateTo(getFitTransform(layout.bounds, size)), zoomToNearestCard, keepContentInView };
}
