import type { ColorTokens } from '../../config/colorTokens';
import { getCardAppearance } from '../formatting/cardAppearance';
import type { LayoutMetrics, LayoutNode } from '../layout/treeLayout';
import type { Position } from '../records/schemas';

interface CardShapes {
  color: string;
  /** SVG path data with one rectangle for each card of this color. */
  path: string;
}

/** A pale fill disappears against the page at a small size, so such cards take a stronger color. */
function getShapeColor(position: Position, highlightAllOpen: boolean, colors: ColorTokens): string {
  const { fill, border, isDashed } = getCardAppearance(position, highlightAllOpen, colors);
  if (isDashed) return border;
  return fill === colors.surface ? colors.onSurfaceMuted : fill;
}

/** Returns the cards of `nodes` as one path for each color. */
export function buildCardShapes(
  nodes: readonly LayoutNode[],
  { cardWidth, cardHeight }: LayoutMetrics,
  highlightAllOpen: boolean,
  colors: ColorTokens,
): CardShapes[] {
  const outline = `h${cardWidth}v${cardHeight}h${-cardWidth}z`;
  const pathsByColor = new Map<string, string>();
  for (const { position, x, y } of nodes) {
    const color = getShapeColor(position, highlightAllOpen, colors);
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${Math.round(x - cardWidth / 2)} ${y}${outline}`);
  }
  return Array.from(pathsByColor, ([color, path]) => ({ color, path }));
}
