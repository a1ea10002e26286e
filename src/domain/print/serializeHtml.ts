import type { PageDrawing, Shape, Stroke } from './drawing';
import type { PageFormat } from './pageFormat';
import type { PrintDocument } from './printDocument';
import { normalizeText, PRINT_FONT_FAMILY } from './textLayout';

/** The drawing is shorter than the paper, so that rounding in a print engine cannot add a blank page. */
const DRAWING_HEIGHT_RATIO = 0.98;

type Attributes = Record<string, string | number | undefined>;

function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeElement(name: string, attributes: Attributes, innerMarkup: string = ''): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (typeof value === 'number') markup += ` ${key}="${Math.round(value * 100) / 100}"`;
    if (typeof value === 'string') markup += ` ${key}="${escapeMarkup(value)}"`;
  }
  return `${markup}>${innerMarkup}</${name}>`;
}

function getStrokeAttributes(stroke: Stroke | undefined): Attributes {
  return { stroke: stroke?.color, 'stroke-width': stroke?.width, 'stroke-dasharray': stroke?.dashArray };
}

function serializeShape(shape: Shape): string {
  switch (shape.type) {
    case 'rect': {
      const { x, y, width, height, radius, fill, stroke } = shape;
      return serializeElement('rect', { x, y, width, height, rx: radius, fill, ...getStrokeAttributes(stroke) });
    }
    case 'path':
      return serializeElement('path', { d: shape.data, fill: 'none', ...getStrokeAttributes(shape.stroke) });
    case 'text': {
      const { x, y, text, font, color, anchor } = shape;
      const style = { fill: color, 'font-size': font.size, 'font-weight': font.weight, 'text-anchor': anchor };
      return serializeElement('text', { x, y, ...style }, escapeMarkup(text));
    }
    case 'group': {
      const transform = `translate(${shape.x} ${shape.y}) scale(${shape.scale})`;
      return serializeElement('g', { transform }, shape.shapes.map(serializeShape).join(''));
    }
  }
}

function serializePage(page: PageDrawing, { width, height }: PageFormat): string {
  const viewBox = `0 0 ${width} ${Math.floor(height * DRAWING_HEIGHT_RATIO)}`;
  return serializeElement('svg', { viewBox }, page.map(serializeShape).join('\n'));
}

/**
 * Returns a self-contained HTML document with one SVG for each page. Each SVG fills the page width, so the result does
 * not depend on the print engine's ratio of CSS pixels to points.
 */
export function serializeHtml({ title, format, pages }: PrintDocument): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(normalizeText(title))}</title>
<style>
@page { size: ${format.width}pt ${format.height}pt; margin: 0; }
body { margin: 0; font-family: ${PRINT_FONT_FAMILY}; font-variant-ligatures: no-common-ligatures; }
svg { display: block; width: 100%; height: auto; break-inside: avoid; text-rendering: geometricPrecision; }
svg + svg { break-before: page; }
text { unicode-bidi: plaintext; }
</style>
</head>
<body>
${pages.map((page) => serializePage(page, format)).join('\n')}
</body>
</html>
`;
}
