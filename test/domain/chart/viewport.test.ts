import { generateOrganization } from '../../../dev/sample-data/generateOrganization';
import {
  CHART_METRICS,
  MAX_MOUNTED_CARDS,
  MAX_STACK_SIZE,
  MIN_DETAIL_SCALE,
  READING_SCALE,
} from '../../../src/config/chart';
import { anchorLayout } from '../../../src/domain/chart/anchorLayout';
import { getCullingWindow, isCullingWindowValid, selectVisibleNodes } from '../../../src/domain/chart/culling';
import { getFitTransform, getOpeningTransform } from '../../../src/domain/chart/framing';
import { findNode, hasContentInRect, listNodesInRect } from '../../../src/domain/chart/hitTesting';
import { alignPoints, clampTransform, getEdgePanSpeed, getVisibleRect } from '../../../src/domain/chart/viewport';
import { containsRect, getCenter } from '../../../src/domain/layout/geometry';
import { getCardRect } from '../../../src/domain/layout/treeLayout';
import { buildChain, buildTeam, layOutPositions } from '../../builders/trees';

const PHONE = { width: 390, height: 700 };
const TABLET = { width: 1366, height: 1024 };
const IDENTITY = { x: 0, y: 0, scale: 1, scaleY: 1 };

test('a wide chart opens at reading zoom with its root in view', () => {
  const layout = layOutPositions(buildTeam(90));

  const transform = getOpeningTransform(layout, PHONE);

  expect(transform.scale).toBe(READING_SCALE);
  expect(containsRect(getVisibleRect(transform, PHONE), getCardRect(layout.nodes[0], CHART_METRICS))).toBe(true);
});

test.each([
  ['small', buildTeam(2)],
  ['wide', buildTeam(500)],
  ['deep', buildChain(500)],
])('fit to screen shows all of a %s chart', (_shape, positions) => {
  const { bounds } = layOutPositions(positions);

  expect(containsRect(getVisibleRect(getFitTransform(bounds, PHONE), PHONE), bounds)).toBe(true);
});

test('the overview of a wide chart keeps its height', () => {
  expect(getFitTransform(layOutPositions(buildTeam(500)).bounds, PHONE).scaleY).toBe(MIN_DETAIL_SCALE);
});

test.each([-1e6, 1e6])('a pan of %d points leaves a single card in view', (distance) => {
  const { bounds } = layOutPositions(buildChain(1));

  const transform = clampTransform({ ...IDENTITY, x: distance, y: distance }, bounds, PHONE);

  expect(containsRect(getVisibleRect(transform, PHONE), bounds)).toBe(true);
});

test('the top corner of a wide chart has no content', () => {
  const layout = layOutPositions(buildTeam(20));

  expect(hasContentInRect(layout, { x: layout.bounds.x, y: -200, width: 390, height: 300 })).toBe(false);
});

test.each([
  [5, 1],
  [195, 0],
  [385, -1],
])('a drag at x = %d pans in direction %d', (x, expectedDirection) => {
  expect(Math.sign(getEdgePanSpeed(x, PHONE.width))).toBe(expectedDirection);
});

test.each([
  ['a short pan', { ...IDENTITY, x: 40 }, true],
  ['a pan to the edge of the window', { ...IDENTITY, x: 95 }, false],
  ['zooming out', { ...IDENTITY, scale: 0.6, scaleY: 0.6 }, false],
])('validity of the culling window after %s', (_move, transform, expected) => {
  expect(isCullingWindowValid(IDENTITY, transform, PHONE)).toBe(expected);
});

describe('10,000 positions in the compact layout on a tablet', () => {
  const layout = layOutPositions(generateOrganization(10_000).positions, { maxStackSize: MAX_STACK_SIZE });
  const getWindow = (scale: number) =>
    getCullingWindow(alignPoints(getCenter(layout.bounds), { x: 683, y: 512 }, { scale, scaleY: scale }), TABLET);

  test.each([0.001, 0.2, MIN_DETAIL_SCALE, 0.5, 1])('at zoom %d, at most 150 cards are mounted', (scale) => {
    expect(selectVisibleNodes(layout, getWindow(scale), scale).cardNodes.length).toBeLessThanOrEqual(MAX_MOUNTED_CARDS);
  });

  test('the cards over the limit are drawn as shapes', () => {
    const cullingWindow = getWindow(MIN_DETAIL_SCALE);

    const { shapeNodes } = selectVisibleNodes(layout, cullingWindow, MIN_DETAIL_SCALE);

    expect(shapeNodes).toHaveLength(listNodesInRect(layout, cullingWindow).length - MAX_MOUNTED_CARDS);
  });
});

test('anchorLayout keeps the nearest remaining card still when no visible card remains', () => {
  const positions = buildTeam(10);
  const previousLayout = layOutPositions(positions);
  const [neighbor, removedNode] = previousLayout.nodes.slice(-2);

  const layout = anchorLayout(
    layOutPositions(positions.slice(0, -1).filter((_, index) => index !== 1)),
    previousLayout,
    getCardRect(removedNode, CHART_METRICS),
    removedNode.position.id,
  );

  expect(findNode(layout, neighbor.position.id)?.x).toBe(neighbor.x);
});
