import { LIGHT_COLORS } from '../../config/colorTokens';
import type { LegendEntry } from '../formatting/departmentLegend';
import type { Rect } from '../layout/geometry';
import type { Font, PageDrawing, PrimitiveShape } from './drawing';
import { getBaseline, measureText, normalizeText } from './textLayout';

const FONT: Font = { size: 8, weight: 'normal' };
const ROW_HEIGHT = 11;
const SWATCH_SIZE = 8;
const LABEL_INSET = 12;
const ENTRY_GAP = 14;
const CHART_GAP = 4;

/** Draws `entries` in rows along the bottom of `area`. `height` is the space that the legend takes from the chart. */
export function drawLegend(entries: readonly LegendEntry[], area: Rect): { drawing: PageDrawing; height: number } {
  if (entries.length === 0) return { drawing: [], height: 0 };
  const shapes: PrimitiveShape[] = [];
  let x = 0;
  let y = 0;
  for (const { department, fill, border } of entries) {
    const text = normalizeText(department);
    const width = LABEL_INSET + measureText(text, FONT);
    if (x > 0 && x + width > area.width) {
      x = 0;
      y += ROW_HEIGHT;
    }
    const stroke = { color: border, width: 0.75 };
    const labelOrigin = { x: x + LABEL_INSET, y: getBaseline(y + SWATCH_SIZE / 2, FONT) };
    shapes.push(
      { type: 'rect', x, y, width: SWATCH_SIZE, height: SWATCH_SIZE, radius: 2, fill, stroke },
      { type: 'text', text, ...labelOrigin, font: FONT, color: LIGHT_COLORS.onSurfaceVariant, anchor: 'start' },
    );
    x += width + ENTRY_GAP;
  }
  const rowsHeight = y + ROW_HEIGHT;
  return {
    drawing: [{ type: 'group', x: area.x, y: area.y + area.height - rowsHeight, scale: 1, shapes }],
    height: rowsHeight + CHART_GAP,
  };
}
