import type { Point, Rect } from '../layout/geometry';

// The drawing model of a printed page. `serializeHtml` and the share sheet's preview both render it. Units are points.

export interface RectShape extends Rect {
  type: 'rect';
  radius: number;
  fill: string;
  stroke?: Stroke;
}

interface PathShape {
  type: 'path';
  /** SVG path data. */
  data: string;
  stroke: Stroke;
}

/** One line of text. `y` is its baseline. */
export interface TextShape extends Point {
  type: 'text';
  text: string;
  font: Font;
  color: string;
  anchor: 'start' | 'middle' | 'end';
}

/** Draws `shapes` scaled by `scale`, with their origin at `x` and `y`. */
export interface GroupShape extends Point {
  type: 'group';
  scale: number;
  shapes: readonly PrimitiveShape[];
}

export interface Stroke {
  color: string;
  width: number;
  /** An SVG `stroke-dasharray`. */
  dashArray?: string;
}

export interface Font {
  size: number;
  weight: 'normal' | 'bold';
}

export type PrimitiveShape = RectShape | PathShape | TextShape;
export type Shape = PrimitiveShape | GroupShape;

/** The shapes of one page, from back to front. */
export type PageDrawing = readonly Shape[];
