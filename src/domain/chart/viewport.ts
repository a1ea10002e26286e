import type { Point, Rect, Size } from '../layout/geometry';

// These functions also run on the UI thread. A worklet must be defined before the worklets that call it.

export interface Zoom {
  readonly scale: number;
  /** Equals `scale`, except in the overview of a wide chart, which would otherwise flatten into a line. */
  readonly scaleY: number;
}

/** Maps chart coordinates to the screen: `screen = chart * (scale, scaleY) + (x, y)`. */
export interface Transform extends Point, Zoom {}

export type Range = [min: number, max: number];

/** The part of the viewport, in each dimension, that the chart's bounds must still reach into. */
const MIN_OVERLAP_RATIO = 0.4;
const EDGE_PAN_ZONE = 64;
/** In points per millisecond. */
const MAX_EDGE_PAN_SPEED = 0.9;

export function clampToRange(value: number, range: Range): number {
  'worklet';
  return Math.min(Math.max(value, range[0]), range[1]);
}

export function toChartPoint(screenPoint: Point, transform: Transform): Point {
  'worklet';
  return { x: (screenPoint.x - transform.x) / transform.scale, y: (screenPoint.y - transform.y) / transform.scaleY };
}

/** Returns the part of the chart that a viewport of `size` shows. */
export function getVisibleRect(transform: Transform, size: Size): Rect {
  'worklet';
  const origin = toChartPoint({ x: 0, y: 0 }, transform);
  return { x: origin.x, y: origin.y, width: size.width / transform.scale, height: size.height / transform.scaleY };
}

/** Returns the transform with `zoom` that shows `chartPoint` at `screenPoint`. */
export function alignPoints(chartPoint: Point, screenPoint: Point, zoom: Zoom): Transform {
  'worklet';
  const { scale, scaleY } = zoom;
  return { x: screenPoint.x - chartPoint.x * scale, y: screenPoint.y - chartPoint.y * scaleY, scale, scaleY };
}

function getAxisPanRange(start: number, length: number, viewportLength: number): Range {
  'worklet';
  const overlap = Math.min(length, viewportLength * MIN_OVERLAP_RATIO);
  return [overlap - start - length, viewportLength - overlap - start];
}

/** Returns the translations at which `bounds` stays in a viewport of `size`. */
export function getPanRanges(bounds: Rect, size: Size, zoom: Zoom): { x: Range; y: Range } {
  'worklet';
  const { scale, scaleY } = zoom;
  return {
    x: getAxisPanRange(bounds.x * scale, bounds.width * scale, size.width),
    y: getAxisPanRange(bounds.y * scaleY, bounds.height * scaleY, size.height),
  };
}

export function clampTransform(transform: Transform, bounds: Rect, size: Size): Transform {
  'worklet';
  const ranges = getPanRanges(bounds, size, transform);
  return { ...transform, x: clampToRange(transform.x, ranges.x), y: clampToRange(transform.y, ranges.y) };
}

/** Returns the speed, in points per millisecond, at which a drag at `coordinate` pans the chart along one axis. */
export function getEdgePanSpeed(coordinate: number, viewportLength: number): number {
  'worklet';
  const startDepth = clampToRange((EDGE_PAN_ZONE - coordinate) / EDGE_PAN_ZONE, [0, 1]);
  const endDepth = clampToRange((coordinate - viewportLength + EDGE_PAN_ZONE) / EDGE_PAN_ZONE, [0, 1]);
  return (startDepth ** 2 - endDepth ** 2) * MAX_EDGE_PAN_SPEED;
}
