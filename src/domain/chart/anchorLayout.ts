import { getCenter, type Point, type Rect } from '../layout/geometry';
import type { LayoutNode, TreeLayout } from '../layout/treeLayout';
import { findNearestNode, findNode, listNodesInRect } from './hitTesting';

function translateLayout({ nodes, bounds, metrics }: TreeLayout, offset: Point): TreeLayout {
  const copies = new Map<LayoutNode, LayoutNode>();
  const getCopy = (node: LayoutNode): LayoutNode => copies.get(node) ?? node;
  // In reverse breadth-first order, children are copied before their parent.
  for (const node of [...nodes].reverse()) {
    const { position, x, y, children, isStacked } = node;
    copies.set(node, { position, x: x + offset.x, y: y + offset.y, children: children.map(getCopy), isStacked });
  }
  return { nodes: nodes.map(getCopy), bounds: { ...bounds, x: bounds.x + offset.x, y: bounds.y + offset.y }, metrics };
}

function selectAnchor(
  layout: TreeLayout,
  previousLayout: TreeLayout,
  visibleRect: Rect,
  touchedId: string | null,
): LayoutNode | undefined {
  const remainingIds = new Set(layout.nodes.map((node) => node.position.id));
  const isRemaining = (node: LayoutNode): boolean => remainingIds.has(node.position.id);
  const visibleNodes = listNodesInRect(previousLayout, visibleRect).filter(isRemaining);
  return (
    visibleNodes.find((node) => node.position.id === touchedId) ??
    visibleNodes[0] ??
    findNearestNode(previousLayout, getCenter(visibleRect), previousLayout.nodes.filter(isRemaining))
  );
}

/**
 * Translates `layout` so that one card keeps its coordinates from `previousLayout`, and therefore stays still on the
 * screen: `touchedId` if it is in `visibleRect`, or else the highest card there, or else the nearest one.
 */
export function anchorLayout(
  layout: TreeLayout,
  previousLayout: TreeLayout,
  visibleRect: Rect,
  touchedId: string | null,
): TreeLayout {
  const previousNode = selectAnchor(layout, previousLayout, visibleRect, touchedId);
  const node = findNode(layout, previousNode?.position.id ?? null);
  if (!previousNode || !node) return layout;
  return translateLayout(layout, { x: previousNode.x - node.x, y: previousNode.y - node.y });
}
