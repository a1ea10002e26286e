import { stratify, tree as createD3Tree } from 'd3-hierarchy';
import fc from 'fast-check';
import { CHART_METRICS, MAX_STACK_SIZE } from '../../../src/config/chart';
import { buildConnectorPath } from '../../../src/domain/layout/connectorPath';
import { containsRect, expandRect, intersectsBox, type Point } from '../../../src/domain/layout/geometry';
import { getCardRect, type TreeLayout } from '../../../src/domain/layout/treeLayout';
import { createForestArbitrary, getPropertyOptions } from '../../builders/arbitraries';
import { buildChain, buildTeam, layOutPositions } from '../../builders/trees';

const { cardWidth, cardHeight, siblingGap, levelGap } = CHART_METRICS;
const TOLERANCE = 1e-6;

function assertForLayouts(maxStackSize: number | undefined, assertLayout: (layout: TreeLayout) => void) {
  const property = fc.property(createForestArbitrary(60), (positions) =>
    assertLayout(layOutPositions(positions, { maxStackSize })),
  );
  fc.assert(property, { ...getPropertyOptions(), examples: [[buildTeam(90)]] });
}

function listOverlappingNodes({ nodes }: TreeLayout) {
  return nodes.filter((node) =>
    nodes.some(
      (other) =>
        other !== node &&
        Math.abs(other.x - node.x) < cardWidth + siblingGap - TOLERANCE &&
        Math.abs(other.y - node.y) <= cardHeight,
    ),
  );
}

/** Returns the end points of each line and curve in `path`. */
function parseSegments(path: string) {
  const segments: [Point, Point][] = [];
  let start = { x: 0, y: 0 };
  for (const [, command, operands] of path.matchAll(/([MHVQ])([^MHVQ]+)/g)) {
    const [first, second] = operands.split(' ').map(Number).slice(-2);
    const end = { H: { ...start, x: first }, V: { ...start, y: first } }[command] ?? { x: first, y: second };
    if (command !== 'M') segments.push([start, end]);
    start = end;
  }
  return segments;
}

describe.each([
  ['tree layout', undefined],
  ['compact layout', MAX_STACK_SIZE],
  ['compact layout with columns of two', 2],
])('%s', (_name, maxStackSize) => {
  test('cards do not overlap', () => {
    assertForLayouts(maxStackSize, (layout) => expect(listOverlappingNodes(layout)).toHaveLength(0));
  });

  test('the bounds contain every card', () => {
    assertForLayouts(maxStackSize, ({ nodes, bounds }) => {
      const area = expandRect(bounds, TOLERANCE, TOLERANCE);
      expect(nodes.every((node) => containsRect(area, getCardRect(node, CHART_METRICS)))).toBe(true);
    });
  });

  test('no connector passes through a card', () => {
    assertForLayouts(maxStackSize, (layout) => {
      const interiors = layout.nodes.map((node) => expandRect(getCardRect(node, CHART_METRICS), -0.1, -0.1));
      const crossingSegments = parseSegments(buildConnectorPath(layout)).filter(([start, end]) =>
        interiors.some((rect) =>
          intersectsBox(
            rect,
            Math.min(start.x, end.x),
            Math.min(start.y, end.y),
            Math.max(start.x, end.x),
            Math.max(start.y, end.y),
          ),
        ),
      );
      expect(crossingSegments).toEqual([]);
    });
  });

  test('a connector ends at each card that has a manager', () => {
    assertForLayouts(maxStackSize, (layout) => {
      const ends = parseSegments(buildConnectorPath(layout)).map(([, end]) => end);
      const ports = layout.nodes
        .filter(({ position }) => position.parentId !== null)
        .map(({ x, y, isStacked }) => (isStacked ? { x: x - cardWidth / 2, y: y + cardHeight / 2 } : { x, y }));
      expect(
        ports.filter((port) => !ends.some((end) => Math.hypot(end.x - port.x, end.y - port.y) < TOLERANCE)),
      ).toEqual([]);
    });
  });
});

test('a parent is centered over its first and last child', () => {
  assertForLayouts(undefined, ({ nodes }) => {
    for (const { x, children } of nodes.filter((node) => node.children.length > 0)) {
      expect(x).toBeCloseTo((children[0].x + children[children.length - 1].x) / 2);
    }
  });
});

test('siblings run from left to right in sortIndex order', () => {
  assertForLayouts(undefined, ({ nodes }) => {
    for (const { children } of nodes) {
      const sortIndexes = [...children]
        .sort((left, right) => left.x - right.x)
        .map(({ position }) => position.sortIndex);
      expect(sortIndexes).toEqual([...sortIndexes].sort((left, right) => left - right));
    }
  });
});

test('coordinates equal those of d3-hierarchy', () => {
  const property = fc.property(createForestArbitrary(120), (positions) => {
    const rows = [{ id: 'root' }, ...positions.map(({ id, parentId }) => ({ id, parentId: parentId ?? 'root' }))];
    const layOutWithD3 = createD3Tree()
      .nodeSize([cardWidth + siblingGap, cardHeight + levelGap])
      .separation(() => 1);
    const expectedNodes = layOutWithD3(stratify()(rows)).descendants().slice(1);

    const { nodes } = layOutPositions(positions);

    expect(nodes.map(({ position }) => position.id)).toEqual(expectedNodes.map(({ id }) => id));
    const errors = nodes.map(({ x, y }, index) =>
      Math.hypot(
        x - nodes[0].x - (expectedNodes[index].x - expectedNodes[0].x),
        y - (expectedNodes[index].y - expectedNodes[0].y),
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE);
  });
  fc.assert(property, getPropertyOptions(300));
});

test('a chain of 2,000 positions is one column', () => {
  expect(layOutPositions(buildChain(2000)).bounds).toMatchObject({
    width: cardWidth,
    height: 2000 * cardHeight + 1999 * levelGap,
  });
});

test('a team of 2,000 positions is one row', () => {
  expect(layOutPositions(buildTeam(2000)).bounds.width).toBe(2000 * cardWidth + 1999 * siblingGap);
});

test('a compact team wraps into balanced columns in sibling order', () => {
  const positions = buildTeam(5);

  const [manager] = layOutPositions(positions, { maxStackSize: 4 }).nodes;

  expect(manager.children.map(({ position }) => position)).toEqual([positions[1], positions[4]]);
});

test('the descendants of a collapsed position are left out', () => {
  const positions = buildChain(4);

  const { nodes } = layOutPositions(positions, { isExpanded: (position) => position !== positions[1] });

  expect(nodes.map(({ position }) => position)).toEqual(positions.slice(0, 2));
});

test('rootId limits the layout to one branch', () => {
  const positions = buildChain(4);

  const { nodes } = layOutPositions(positions, { rootId: positions[2].id });

  expect(nodes.map(({ position }) => position)).toEqual(positions.slice(2));
});
