import type { Point, Rect, Size } from '../layout/geometry';

// These functions also run on the UI thread. A worklet must be defined before the worklets that call it.

/** Maps chart coordinates to the screen: `screen = chart * scale + (x, y)`. */
export interface Transform extends Point {
  readonly scale: number;
}

export type Range = [min: number, max: number];

/** The part of the viewport, in each dimension, that the chart's bounds must still reach into. */
const MIN_OVERLAP_RATIO = 0.4;
const EDGE_PAN_ZONE = 56;
/** In points per millisecond. */
const MAX_EDGE_PAN_SPEED = 0.9;

export function clampToRange(value: number, range: Range): number {
  'worklet';
  return Math.min(Math.max(value, range[0]), range[1]);
}

export function toChartPoint(screenPoint: Point, transform: Transform): Point {
  'worklet';
  return { x: (screenPoint.x - transform.x) / transform.scale, y: (screenPoint.y - transform.y) / transform.scale };
}

/** Returns the part of the chart that a viewport of `size` shows. */
export function getVisibleRect(transform: Transform, size: Size): Rect {
  'worklet';
  const origin = toChartPoint({ x: 0, y: 0 }, transform);
  return { x: origin.x, y: origin.y, width: size.width / transform.scale, height: size.height / transform.scale };
}

/** Returns the transform with zoom `scale` that shows `chartPoint` at `screenPoint`. */
export function alignPoints(chartPoint: Point, screenPoint: Point, scale: number): Transform {
  'worklet';
  return { x: screenPoint.x - chartPoint.x * scale, y: screenPoint.y - chartPoint.y * scale, scale };
}

function getAxisPanRange(start: number, length: number, viewportLength: number): Range {
  'worklet';
  const overlap = Math.min(length, viewportLength * MIN_OVERLAP_RATIO);
  return [overlap - start - length, viewportLength - overlap - start];
}

/** Returns the translations at which `bounds` stays in a viewport of `size`. */
export function getPanRanges(bounds: Rect, size: Size, scale: number): { x: Range; y: Range } {
  'worklet';
  return {
    x: getAxisPanRange(bounds.x * scale, bounds.width * scale, size.width),
    y: getAxisPanRange(bounds.y * scale, bounds.height * scale, size.height),
  };
}

export function clampTransform(transform: Transform, bounds: Rect, size: Size): Transform {
  'worklet';
  const ranges = getPanRanges(bounds, size, transform.scale);
  return { x: clampToRange(transform.x, ranges.x), y: clampToRange(transform.y, ranges.y), scale: transform.scale };
}

/** Returns the speed, in points per millisecond, at which a drag at `coordinate` pans the chart along one axis. */
export function getEdgePanSpeed(coordinate: number, viewportLength: number): number {
  'worklet';
  const startDepth = clampToRange((EDGE_PAN_ZONE - coordinate) / EDGE_PAN_ZONE, [0, 1]);
  const endDepth = clampToRange((coordinate - viewportLength + EDGE_PAN_ZONE) / EDGE_PAN_ZONE, [0, 1]);
  return (startDepth ** 2 - endDepth ** 2) * MAX_EDGE_PAN_SPEED;
}
