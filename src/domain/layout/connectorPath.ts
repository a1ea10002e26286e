import { intersectsBox, type Rect } from './geometry';
import type { LayoutMetrics, LayoutNode, TreeLayout } from './treeLayout';

/** Returns the `x` of the vertical line that leads from the team's horizontal line to `node`. */
function getBranchX(node: LayoutNode, metrics: LayoutMetrics): number {
  return node.isStacked ? node.x - metrics.cardWidth / 2 - metrics.stackIndent : node.x;
}

/** Continues a path down to the top of `node`, or along its column and into the left edge of each card. */
function buildBranchPath(node: LayoutNode, metrics: LayoutMetrics): string {
  if (!node.isStacked) return `V${node.y}`;
  const x = getBranchX(node, metrics);
  const radius = Math.min(metrics.connectorRadius, metrics.stackIndent);
  let path = '';
  for (let card: LayoutNode | undefined = node; card; card = card.children[0]) {
    const y = card.y + metrics.cardHeight / 2;
    path += `V${y - radius}Q${x} ${y} ${x + radius} ${y}H${x + metrics.stackIndent}M${x} ${y - radius}`;
  }
  return path;
}

function buildTeamPath(manager: LayoutNode, metrics: LayoutMetrics, area: Rect): string {
  const firstChild = manager.children[0];
  const lastChild = manager.children.at(-1);
  if (!firstChild || !lastChild) return '';
  const left = getBranchX(firstChild, metrics);
  const right = Math.max(getBranchX(lastChild, metrics), manager.x);
  const top = manager.y + metrics.cardHeight;
  const bottom = manager.children.some((child) => child.isStacked) ? Infinity : firstChild.y;
  if (!intersectsBox(area, left, top, right, bottom)) return '';

  const y = top + metrics.levelGap / 2;
  const radius = metrics.connectorRadius;
  // The horizontal line has a rounded corner at an end where only one vertical line meets it.
  const endsAtManager = left < manager.x && getBranchX(lastChild, metrics) < manager.x;
  let path = endsAtManager
    ? `M${right} ${top}V${y - radius}Q${right} ${y} ${right - radius} ${y}`
    : `M${manager.x} ${top}V${y}`;
  if (left < right) path += `M${left + radius} ${y}H${right - radius}`;

  for (const child of manager.children) {
    const x = getBranchX(child, metrics);
    if (!intersectsBox(area, x - radius, y, x + radius, bottom)) continue;
    if (left < right && x === left) path += `M${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}`;
    else if (left < right && x === right) path += `M${x - radius} ${y}Q${x} ${y} ${x} ${y + radius}`;
    else path += `M${x} ${y}`;
    path += buildBranchPath(child, metrics);
  }
  return path;
}

/** Returns SVG path data for the reporting lines of `layout`. Lines that lie outside `area` may be left out. */
export function buildConnectorPath(layout: TreeLayout, area: Rect = layout.bounds): string {
  let path = '';
  for (const node of layout.nodes) {
    if (node.children.length > 0 && !node.isStacked) path += buildTeamPath(node, layout.metrics, area);
  }
  return path;
}
