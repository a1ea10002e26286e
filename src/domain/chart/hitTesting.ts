import { CARD_AVATAR_SIZE } from '../../config/chart';
import { intersectsBox, type Point, type Rect } from '../layout/geometry';
import type { LayoutNode, TreeLayout } from '../layout/treeLayout';

/** The touch target of the collapse button, around the middle of a card's bottom edge: 44 points at reading zoom. */
const TOGGLE_TARGET = { halfWidth: 34, above: 16, below: 42 };

export function findNode(layout: TreeLayout, positionId: string | null): LayoutNode | undefined {
  return layout.nodes.find((node) => node.position.id === positionId);
}

export function listNodesInRect({ nodes, metrics }: TreeLayout, rect: Rect): LayoutNode[] {
  const halfWidth = metrics.cardWidth / 2;
  return nodes.filter(({ x, y }) => intersectsBox(rect, x - halfWidth, y, x + halfWidth, y + metrics.cardHeight));
}

/** Returns the card at `point`. The strip that its avatar rises into counts as part of it. */
export function findCardAt({ nodes, metrics }: TreeLayout, point: Point): LayoutNode | undefined {
  return nodes.find(
    ({ x, y }) =>
      Math.abs(point.x - x) <= metrics.cardWidth / 2 &&
      point.y >= y - CARD_AVATAR_SIZE / 2 &&
      point.y <= y + metrics.cardHeight,
  );
}

/** Returns the card that would have its collapse button at `point`. */
export function findToggleAt({ nodes, metrics }: TreeLayout, point: Point): LayoutNode | undefined {
  return nodes.find(({ x, y }) => {
    const offsetY = point.y - (y + metrics.cardHeight);
    return (
      Math.abs(point.x - x) <= TOGGLE_TARGET.halfWidth &&
      offsetY >= -TOGGLE_TARGET.above &&
      offsetY <= TOGGLE_TARGET.below
    );
  });
}

export function getSquaredDistance({ metrics }: TreeLayout, node: LayoutNode, point: Point): number {
  return (node.x - point.x) ** 2 + (node.y + metrics.cardHeight / 2 - point.y) ** 2;
}

export function findNearestNode(
  layout: TreeLayout,
  point: Point,
  candidates: readonly LayoutNode[] = layout.nodes,
): LayoutNode | undefined {
  let nearestNode: LayoutNode | undefined;
  let minDistance = Infinity;
  for (const node of candidates) {
    const distance = getSquaredDistance(layout, node, point);
    if (distance < minDistance) {
      nearestNode = node;
      minDistance = distance;
    }
  }
  return nearestNode;
}

/** Returns true if `rect` shows the center of a card, or part of the horizontal line that joins a team. */
export function hasContentInRect({ nodes, metrics }: TreeLayout, rect: Rect): boolean {
  return nodes.some(({ x, y, children }) => {
    const centerY = y + metrics.cardHeight / 2;
    if (intersectsBox(rect, x, centerY, x, centerY)) return true;
    const firstChild = children[0];
    const lastChild = children.at(-1);
    const lineY = y + metrics.cardHeight + metrics.levelGap / 2;
    return !!firstChild && !!lastChild && intersectsBox(rect, firstChild.x, lineY, lastChild.x, lineY);
  });
}
