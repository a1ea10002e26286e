import type { Rect } from '../../src/domain/layout/geometry';
import type { PageDrawing, RectShape, Shape, TextShape } from '../../src/domain/print/drawing';
import { measureText } from '../../src/domain/print/textLayout';

// Queries on a page drawing. Results are in page coordinates, with each group's transform applied.

const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };
const ASCENT_EM = 0.8;

function listTransformedShapes(page: PageDrawing) {
  return page.flatMap((shape): { shape: Shape; x: number; y: number; scale: number }[] =>
    shape.type === 'group'
      ? shape.shapes.map((child) => ({ shape: child, x: shape.x, y: shape.y, scale: shape.scale }))
      : [{ shape, x: 0, y: 0, scale: 1 }],
  );
}

export function listTextShapes(page: PageDrawing): TextShape[] {
  return listTransformedShapes(page).flatMap(({ shape, x, y, scale }) => {
    if (shape.type !== 'text') return [];
    const font = { ...shape.font, size: shape.font.size * scale };
    return { ...shape, x: x + shape.x * scale, y: y + shape.y * scale, font };
  });
}

export function listRectShapes(page: PageDrawing): RectShape[] {
  return listTransformedShapes(page).flatMap(({ shape, x, y, scale }) => {
    if (shape.type !== 'rect') return [];
    const size = { width: shape.width * scale, height: shape.height * scale };
    return { ...shape, x: x + shape.x * scale, y: y + shape.y * scale, ...size };
  });
}

export function listLines(page: PageDrawing): string[] {
  return listTextShapes(page).map(({ text }) => text);
}

export function getTextBounds({ text, font, x, y, anchor }: TextShape): Rect {
  const width = measureText(text, font);
  return { x: x - width * ANCHOR_OFFSETS[anchor], y: y - font.size * ASCENT_EM, width, height: font.size };
}
