import { listRoots, type PositionTree, type TraversalOptions } from '../records/positionTree';
import type { Position } from '../records/schemas';
import type { Rect } from './geometry';
import { groupIntoColumns } from './groupIntoColumns';
import { arrangeTidyTree, type TidyNode } from './tidyTree';

export interface LayoutMetrics {
  readonly cardWidth: number;
  readonly cardHeight: number;
  readonly siblingGap: number;
  readonly levelGap: number;
  /** Vertical gap between stacked cards. It must not exceed `levelGap`. */
  readonly stackGap: number;
  /** Distance from the left edge of a stacked card to the connector that runs along its column. */
  readonly stackIndent: number;
  readonly connectorRadius: number;
}

export interface LayoutOptions extends TraversalOptions {
  metrics: LayoutMetrics;
  /** Selects the compact layout: reports without subordinates stack in columns of at most this many cards. */
  maxStackSize?: number;
}

/** One card. `x` is its horizontal center and `y` is its top edge. */
export interface LayoutNode {
  readonly position: Position;
  readonly x: number;
  readonly y: number;
  /** The cards directly below this one. For a stacked card, that is the next card of its column. */
  readonly children: readonly LayoutNode[];
  readonly isStacked: boolean;
}

export interface TreeLayout {
  /** In breadth-first order. */
  readonly nodes: readonly LayoutNode[];
  readonly bounds: Rect;
  readonly metrics: LayoutMetrics;
}

/** A node during the computation. The virtual root, which joins several roots into one tree, has no position. */
interface WorkingNode<Content = Position> extends TidyNode {
  readonly position: Content;
  readonly y: number;
  readonly isStacked: boolean;
  children: readonly WorkingNode[];
}

type ParentNode = WorkingNode<Position | null>;

const NO_NODES: readonly WorkingNode[] = [];
const EMPTY_BOUNDS: Rect = { x: 0, y: 0, width: 0, height: 0 };

function createNode<Content>(
  position: Content,
  parent: ParentNode | null,
  siblingIndex: number,
  y: number,
  separation: number,
  isStacked: boolean,
): WorkingNode<Content> {
  return {
    position,
    parent,
    siblingIndex,
    y,
    separation,
    isStacked,
    children: NO_NODES,
    x: 0,
    modifier: 0,
    shift: 0,
    change: 0,
    nextLeft: null,
    nextRight: null,
    ancestor: null,
  };
}

/**
 * Creates the nodes of `team` below `parent`. A column becomes a chain of only children, which the tidy tree aligns
 * vertically and keeps clear of its neighbors.
 */
function createTeamNodes(
  tree: PositionTree,
  parent: ParentNode,
  team: readonly Position[],
  options: LayoutOptions,
): WorkingNode[] {
  const { metrics, maxStackSize } = options;
  const y = parent.y + metrics.cardHeight + metrics.levelGap;
  const separation = metrics.cardWidth + metrics.siblingGap;
  if (maxStackSize === undefined || parent.position === null) {
    return team.map((position, index) => createNode(position, parent, index, y, separation, false));
  }
  return groupIntoColumns(tree, team, maxStackSize).map(([topPosition, ...lowerPositions], index) => {
    if (lowerPositions.length === 0) return createNode(topPosition, parent, index, y, separation, false);
    const topNode = createNode(topPosition, parent, index, y, separation + metrics.stackIndent, true);
    let upperNode = topNode;
    for (const position of lowerPositions) {
      const stackedY = upperNode.y + metrics.cardHeight + metrics.stackGap;
      const node = createNode(position, upperNode, 0, stackedY, topNode.separation, true);
      upperNode.children = [node];
      upperNode = node;
    }
    return topNode;
  });
}

/** Only the first and the last card of a team can be outermost, so `parents` are enough to find the bounds. */
function measureBounds(parents: readonly ParentNode[], { cardWidth, cardHeight, stackIndent }: LayoutMetrics): Rect {
  let minX = Infinity;
  let maxX = -Infinity;
  let maxY = 0;
  for (const { children } of parents) {
    const firstChild = children[0];
    const lastChild = children.at(-1);
    if (!firstChild || !lastChild) return EMPTY_BOUNDS;
    minX = Math.min(minX, firstChild.isStacked ? firstChild.x - stackIndent : firstChild.x);
    maxX = Math.max(maxX, lastChild.x);
    maxY = Math.max(maxY, lastChild.y);
  }
  return { x: minX - cardWidth / 2, y: 0, width: maxX - minX + cardWidth, height: maxY + cardHeight };
}

/** Lays out `tree` from the top down, with several roots side by side. `bounds.x` can have any value. */
export function computeTreeLayout(tree: PositionTree, options: LayoutOptions): TreeLayout {
  const { metrics, rootId = null, isExpanded } = options;
  const { childrenByParentId } = tree;
  const virtualRoot = createNode(null, null, 0, -(metrics.cardHeight + metrics.levelGap), 0, false);
  virtualRoot.children = createTeamNodes(tree, virtualRoot, listRoots(tree, rootId), options);

  const parents: ParentNode[] = [virtualRoot];
  const nodes: LayoutNode[] = [];
  // `parents` is also the breadth-first queue: the loop reaches the nodes that it appends.
  for (const parent of parents) {
    parent.children.forEach((node) => {
      nodes.push(node);
      const team = childrenByParentId.get(node.position.id);
      if (team && isExpanded?.(node.position) !== false) node.children = createTeamNodes(tree, node, team, options);
      if (node.children !== NO_NODES) parents.push(node);
    });
  }

  arrangeTidyTree(parents);
  return { nodes, bounds: measureBounds(parents, metrics), metrics };
}

export function getCardRect(node: LayoutNode, { cardWidth, cardHeight }: LayoutMetrics): Rect {
  return { x: node.x - cardWidth / 2, y: node.y, width: cardWidth, height: cardHeight };
}
