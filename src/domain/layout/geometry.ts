export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `x` and `y` locate the top left corner. */
export interface Rect extends Point, Size {}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Moves each edge of `rect` outward by `marginX` or `marginY`. */
export function expandRect(rect: Rect, marginX: number, marginY: number): Rect {
  'worklet';
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns true if `rect` touches the box with the given edges. */
export function intersectsBox(rect: Rect, left: number, top: number, right: number, bottom: number): boolean {
  return right >= rect.x && left <= rect.x + rect.width && bottom >= rect.y && top <= rect.y + rect.height;
}

/** Formats `rect` as an SVG `viewBox` attribute. */
export function formatViewBox({ x, y, width, height }: Rect): string {
  return `${x} ${y} ${width} ${height}`;
}
