import { MAX_MOUNTED_CARDS, MIN_DETAIL_SCALE } from '../../config/chart';
import { containsRect, expandRect, getCenter, type Rect, type Size } from '../layout/geometry';
import type { LayoutNode, TreeLayout } from '../layout/treeLayout';
import { getSquaredDistance, listNodesInRect } from './hitTesting';
import { getVisibleRect, type Transform } from './viewport';

/** The culling window is this many viewports wide and high. */
const CULLING_WINDOW_RATIO = 1.5;
/** The window is replaced once this slightly larger viewport leaves it, which is before its edge becomes visible. */
const LOOKAHEAD_RATIO = 1.12;
/** Zooming in enlarges the window's SVG bitmap. Beyond this factor it is drawn again. */
const MAX_MAGNIFICATION = 1.4;

export function showsDetail(scale: number): boolean {
  'worklet';
  return scale >= MIN_DETAIL_SCALE;
}

function getEnlargedVisibleRect(transform: Transform, size: Size, ratio: number): Rect {
  'worklet';
  const rect = getVisibleRect(transform, size);
  return expandRect(rect, (rect.width * (ratio - 1)) / 2, (rect.height * (ratio - 1)) / 2);
}

/** Returns the part of the chart that is rendered for `transform`. */
export function getCullingWindow(transform: Transform, size: Size): Rect {
  'worklet';
  return getEnlargedVisibleRect(transform, size, CULLING_WINDOW_RATIO);
}

/** Returns true if what was rendered for the transform `rendered` still serves for `current`. */
export function isCullingWindowValid(rendered: Transform, current: Transform, size: Size): boolean {
  'worklet';
  return (
    showsDetail(current.scale) === showsDetail(rendered.scale) &&
    current.scale <= rendered.scale * MAX_MAGNIFICATION &&
    containsRect(getCullingWindow(rendered, size), getEnlargedVisibleRect(current, size, LOOKAHEAD_RATIO))
  );
}

export interface VisibleNodes {
  /** Mounted as cards, in layout order. */
  cardNodes: readonly LayoutNode[];
  /** Drawn as plain shapes. */
  shapeNodes: readonly LayoutNode[];
}

/** Splits the nodes in `cullingWindow`. If there are too many to mount, those nearest to its center become cards. */
export function selectVisibleNodes(layout: TreeLayout, cullingWindow: Rect, scale: number): VisibleNodes {
  const nodes = listNodesInRect(layout, cullingWindow);
  if (!showsDetail(scale)) return { cardNodes: [], shapeNodes: nodes };
  if (nodes.length <= MAX_MOUNTED_CARDS) return { cardNodes: nodes, shapeNodes: [] };

  const center = getCenter(cullingWindow);
  const getDistance = (node: LayoutNode): number => getSquaredDistance(layout, node, center);
  const shapeNodes = [...nodes].sort((left, right) => getDistance(left) - getDistance(right)).slice(MAX_MOUNTED_CARDS);
  const shapeNodeSet = new Set(shapeNodes);
  return { cardNodes: nodes.filter((node) => !shapeNodeSet.has(node)), shapeNodes };
}
