import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { anchorLayout } from '../../domain/chart/anchorLayout';
import { getCullingWindow, isCullingWindowValid } from '../../domain/chart/culling';
import { getCenteredTransform, getOpeningTransform } from '../../domain/chart/framing';
import { findNode } from '../../domain/chart/hitTesting';
import type { Transform } from '../../domain/chart/viewport';
import { getCenter, type Size } from '../../domain/layout/geometry';
import { getCardRect, type TreeLayout } from '../../domain/layout/treeLayout';
import { useViewport, type Viewport } from './useViewport';

interface ChartViewportOptions {
  sourceLayout: TreeLayout;
  canvasSize: Size;
  /** `canvasSize` without the area that the toolbar covers. */
  unobscuredSize: Size;
  /** The card on which the chart opens. */
  initialPositionId: string | null;
  /** The card that stays still when the layout changes. */
  touchedId: string | null;
}

interface ChartViewport {
  /** `sourceLayout`, translated to continue from the previous layout. */
  layout: TreeLayout;
  viewport: Viewport;
  /** The transform for which React renders. It follows the viewport only when that leaves the culling window. */
  renderedTransform: Transform;
}

function getInitialTransform(layout: TreeLayout, size: Size, positionId: string | null): Transform {
  const transform = getOpeningTransform(layout, size);
  const node = findNode(layout, positionId);
  return node ? getCenteredTransform(getCenter(getCardRect(node, layout.metrics)), size, transform.scale) : transform;
}

export function useChartViewport(options: ChartViewportOptions): ChartViewport {
  const { sourceLayout, canvasSize, unobscuredSize, initialPositionId, touchedId } = options;
  const [renderedTransform, setRenderedTransform] = useState(() =>
    getInitialTransform(sourceLayout, unobscuredSize, initialPositionId),
  );

  const [anchored, setAnchored] = useState({ sourceLayout, layout: sourceLayout });
  if (anchored.sourceLayout !== sourceLayout) {
    const cullingWindow = getCullingWindow(renderedTransform, canvasSize);
    setAnchored({ sourceLayout, layout: anchorLayout(sourceLayout, anchored.layout, cullingWindow, touchedId) });
  }

  const viewport = useViewport(unobscuredSize, anchored.layout.bounds, renderedTransform);
  const { transform } = viewport;
  const requestedTransform = useSharedValue(renderedTransform);
  useAnimatedReaction(
    () => transform.get(),
    (current) => {
      if (isCullingWindowValid(requestedTransform.get(), current, canvasSize)) return;
      requestedTransform.set(current);
      scheduleOnRN(setRenderedTransform, current);
    },
  );

  return { layout: anchored.layout, viewport, renderedTransform };
}
