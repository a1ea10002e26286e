import type { ColorTokens } from '../../config/colorTokens';
import { getCardAppearance } from '../formatting/cardAppearance';
import { intersectsBox, type Point, type Rect } from '../layout/geometry';
import type { LayoutMetrics, LayoutNode, TreeLayout } from '../layout/treeLayout';
import type { Position } from '../records/schemas';
import type { Zoom } from './viewport';

// SVG path data for a chart that is too small for text. Coordinates are screen points from the corner of `area`, so
// lines keep their width although the two axes have different scales.

/** Keeps a card of a very wide chart visible. */
const MIN_SHAPE_SIZE = 1;

export interface Projection extends Zoom {
  area: Rect;
}

function projectPoint(x: number, y: number, { area, scale, scaleY }: Projection): Point {
  return { x: Math.round((x - area.x) * scale * 4) / 4, y: Math.round((y - area.y) * scaleY * 4) / 4 };
}

/** A pale fill disappears against the page at a small size, so such cards take a stronger color. */
export function getShapeColor(position: Position, highlightAllOpen: boolean, colors: ColorTokens): string {
  const { fill, border, isDashed } = getCardAppearance(position, highlightAllOpen, colors);
  if (isDashed) return border;
  return fill === colors.surface ? colors.accent : fill;
}

/** Returns one path of rectangles for each color that `getColor` gives to `nodes`. */
export function buildShapePaths(
  nodes: readonly LayoutNode[],
  { cardWidth, cardHeight }: LayoutMetrics,
  projection: Projection,
  getColor: (position: Position) => string,
): Map<string, string> {
  const width = Math.max(MIN_SHAPE_SIZE, cardWidth * projection.scale).toFixed(2);
  const height = Math.max(MIN_SHAPE_SIZE, cardHeight * projection.scaleY).toFixed(2);
  const pathsByColor = new Map<string, string>();
  for (const node of nodes) {
    const color = getColor(node.position);
    const { x, y } = projectPoint(node.x - cardWidth / 2, node.y, projection);
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${x} ${y}h${width}v${height}h-${width}z`);
  }
  return pathsByColor;
}

/** Returns the reporting lines with square corners. */
export function buildOverviewConnectorPath({ nodes, metrics }: TreeLayout, projection: Projection): string {
  let path = '';
  for (const { x, y, children } of nodes) {
    const firstChild = children[0];
    const lastChild = children.at(-1);
    if (!firstChild || !lastChild || !intersectsBox(projection.area, firstChild.x, y, lastChild.x, lastChild.y))
      continue;
    const start = projectPoint(x, y + metrics.cardHeight, projection);
    const ends = children.map((child) => projectPoint(child.x, child.y, projection));
    const [leftEnd = start] = ends;
    const lineY = (start.y + leftEnd.y) / 2;
    path += `M${start.x} ${start.y}V${lineY}M${leftEnd.x} ${lineY}`;
    for (const end of ends) path += `H${end.x}V${end.y}M${end.x} ${lineY}`;
  }
  return path;
}
