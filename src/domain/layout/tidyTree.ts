// The linear-time tidy tree of Buchheim, Jünger and Leipert, "Improving Walker's Algorithm to Run in Linear Time"
// (2002). Field and function names follow the paper.

export interface TidyNode {
  readonly parent: TidyNode | null;
  readonly children: readonly TidyNode[];
  readonly siblingIndex: number;
  /** Minimum distance in `x` from the node on its left in the same level. */
  readonly separation: number;
  /** A preliminary coordinate during the first walk, and the result after the second. */
  x: number;
  /** Offset that applies to every descendant. */
  modifier: number;
  shift: number;
  change: number;
  /** The next node of the left contour: the first child, or else a thread into another subtree. */
  nextLeft: TidyNode | null;
  /** The next node of the right contour: the last child, or else a thread into another subtree. */
  nextRight: TidyNode | null;
  ancestor: TidyNode | null;
}

/** Moves the subtree of `right` by `distance`, and records how the subtrees between `left` and `right` spread. */
function moveSubtree(left: TidyNode, right: TidyNode, distance: number): void {
  const distancePerSubtree = distance / (right.siblingIndex - left.siblingIndex);
  left.change += distancePerSubtree;
  right.change -= distancePerSubtree;
  right.shift += distance;
  right.x += distance;
  right.modifier += distance;
}

/** Moves the subtree of `node` clear of the subtrees of its left siblings, and returns the next default ancestor. */
function apportion(node: TidyNode, leftSibling: TidyNode, firstSibling: TidyNode, defaultAncestor: TidyNode): TidyNode {
  // The inner contours face each other. Each sum accumulates the modifiers along its contour.
  let outerLeft = firstSibling;
  let innerLeft = leftSibling;
  let innerRight = node;
  let outerRight = node;
  let outerLeftSum = outerLeft.modifier;
  let innerLeftSum = innerLeft.modifier;
  let innerRightSum = innerRight.modifier;
  let outerRightSum = outerRight.modifier;

  while (innerLeft.nextRight && innerRight.nextLeft && outerLeft.nextLeft && outerRight.nextRight) {
    outerLeft = outerLeft.nextLeft;
    innerLeft = innerLeft.nextRight;
    innerRight = innerRight.nextLeft;
    outerRight = outerRight.nextRight;
    outerRight.ancestor = node;

    const overlap = innerLeft.x + innerLeftSum + innerRight.separation - (innerRight.x + innerRightSum);
    if (overlap > 0) {
      const conflictingSibling = innerLeft.ancestor?.parent === node.parent ? innerLeft.ancestor : defaultAncestor;
      moveSubtree(conflictingSibling, node, overlap);
      innerRightSum += overlap;
      outerRightSum += overlap;
    }
    outerLeftSum += outerLeft.modifier;
    innerLeftSum += innerLeft.modifier;
    innerRightSum += innerRight.modifier;
    outerRightSum += outerRight.modifier;
  }

  if (innerLeft.nextRight && !outerRight.nextRight) {
    outerRight.nextLeft = outerRight.nextRight = innerLeft.nextRight;
    outerRight.modifier += innerLeftSum - outerRightSum;
  }
  if (innerRight.nextLeft && !outerLeft.nextLeft) {
    outerLeft.nextLeft = outerLeft.nextRight = innerRight.nextLeft;
    outerLeft.modifier += innerRightSum - outerLeftSum;
    return node;
  }
  return defaultAncestor;
}

/** Applies the spreading that `moveSubtree` recorded, from right to left. */
function executeShifts(siblings: readonly TidyNode[]): void {
  let shift = 0;
  let change = 0;
  for (const sibling of siblings.slice().reverse()) {
    sibling.x += shift;
    sibling.modifier += shift;
    change += sibling.change;
    shift += sibling.shift + change;
  }
}

/** Places the already arranged subtrees of `parent` side by side, and centers `parent` over them. */
function arrangeChildren(parent: TidyNode): void {
  const { children } = parent;
  const firstChild = children[0];
  if (!firstChild) return;
  let leftSibling = firstChild;
  let defaultAncestor = firstChild;
  let hasGrandchildren = false;
  for (let child = children[1]; child; child = children[child.siblingIndex + 1]) {
    const x = leftSibling.x + child.separation;
    child.modifier = x - child.x;
    child.x = x;
    if (leftSibling.nextRight || child.nextLeft) {
      defaultAncestor = apportion(child, leftSibling, firstChild, defaultAncestor);
      hasGrandchildren = true;
    }
    leftSibling = child;
  }
  if (hasGrandchildren) executeShifts(children);
  parent.nextLeft = firstChild;
  parent.nextRight = leftSibling;
  parent.x = (firstChild.x + leftSibling.x) / 2;
}

/** Sets `x` on each node of one tree. `parents` lists the nodes that have children, each before its descendants. */
export function arrangeTidyTree(parents: readonly TidyNode[]): void {
  for (const parent of parents.slice().reverse()) arrangeChildren(parent);
  for (const node of parents) {
    const offset = node.modifier + (node.parent?.modifier ?? 0);
    node.modifier = offset;
    node.children.forEach((child) => {
      child.x += offset;
    });
  }
}
