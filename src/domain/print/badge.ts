import type { Point } from '../layout/geometry';
import type { Font, PrimitiveShape } from './drawing';
import { getBaseline, measureText } from './textLayout';

/** A short label in a rounded outline. */
export interface Badge {
  label: string;
  /** Color of the label and the outline. */
  color: string;
  fill: string;
}

const HEIGHT_EM = 1.36;
const PADDING_EM = 0.45;

export function measureBadge(label: string, font: Font): number {
  return measureText(label, font) + 2 * PADDING_EM * font.size;
}

export function drawBadge({ label, color, fill }: Badge, center: Point, font: Font): PrimitiveShape[] {
  const width = measureBadge(label, font);
  const height = HEIGHT_EM * font.size;
  const rect = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return [
    { type: 'rect', ...rect, radius: height / 2, fill, stroke: { color, width: 0.5 } },
    { type: 'text', text: label, x: center.x, y: getBaseline(center.y, font), font, color, anchor: 'middle' },
  ];
}
