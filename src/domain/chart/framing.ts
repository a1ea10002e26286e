import { MIN_DETAIL_SCALE, READING_SCALE } from '../../config/chart';
import { expandRect, getCenter, type Point, type Rect, type Size } from '../layout/geometry';
import type { TreeLayout } from '../layout/treeLayout';
import { alignPoints, clampToRange, type Transform, type Zoom } from './viewport';

const MARGIN_X = 12;
const MARGIN_Y = 48;
/** A chart that fits at this zoom or more opens whole. */
const MIN_OPENING_SCALE = 0.6;
/** The share of the free height that lies above a fitted chart. Charts grow downward. */
const TOP_SPACE_RATIO = 0.3;

/** Returns the zoom at which all of `bounds` is visible. The axes differ only where cards show no text. */
export function getFitZoom(bounds: Rect, size: Size): Zoom {
  const heightScale = Math.max(size.height - 2 * MARGIN_Y, size.height / 2) / bounds.height;
  const scale = Math.min(1, (size.width - 2 * MARGIN_X) / bounds.width, heightScale);
  return { scale, scaleY: Math.max(scale, Math.min(heightScale, MIN_DETAIL_SCALE)) };
}

/** Shows the top of `bounds` with `centerX` in the middle of the viewport. */
function frameFromTop(bounds: Rect, centerX: number, size: Size, zoom: Zoom): Transform {
  const top = Math.max(MARGIN_Y, (size.height - bounds.height * zoom.scaleY) * TOP_SPACE_RATIO);
  return alignPoints({ x: centerX, y: bounds.y }, { x: size.width / 2, y: top }, zoom);
}

export function getFitTransform(bounds: Rect, size: Size): Transform {
  return frameFromTop(bounds, getCenter(bounds).x, size, getFitZoom(bounds, size));
}

/** Shows the whole chart if it is legible that way, and otherwise its first root. */
export function getOpeningTransform({ bounds, nodes }: TreeLayout, size: Size): Transform {
  if (getFitZoom(bounds, size).scale >= MIN_OPENING_SCALE) return getFitTransform(bounds, size);
  const fitsWidth = bounds.width * READING_SCALE <= size.width;
  const centerX = fitsWidth ? getCenter(bounds).x : (nodes[0]?.x ?? 0);
  return frameFromTop(bounds, centerX, size, { scale: READING_SCALE, scaleY: READING_SCALE });
}

/** Centers `chartPoint`, and zooms in if `currentScale` is too small to read. */
export function getCenteredTransform(chartPoint: Point, size: Size, currentScale: number): Transform {
  const scale = Math.max(currentScale, READING_SCALE);
  return alignPoints(chartPoint, { x: size.width / 2, y: size.height / 2 }, { scale, scaleY: scale });
}

/** Returns `transform` after the shortest pan that brings all of `rect` into view. */
export function panIntoView(rect: Rect, size: Size, transform: Transform): Transform {
  const { scale, scaleY } = transform;
  const { x, y, width, height } = expandRect(rect, MARGIN_X / scale, MARGIN_Y / scaleY);
  return {
    x: clampToRange(transform.x, [-x * scale, size.width - (x + width) * scale]),
    y: clampToRange(transform.y, [-y * scaleY, size.height - (y + height) * scaleY]),
    scale,
    scaleY,
  };
}
