import { LIGHT_COLORS } from '../../config/colorTokens';
import { getCardAppearance, type CardAppearance } from '../formatting/cardAppearance';
import { buildConnectorPath } from '../layout/connectorPath';
import { getCenter, type Rect } from '../layout/geometry';
import { getCardRect } from '../layout/treeLayout';
import type { Position } from '../records/schemas';
import { drawBadge, type Badge } from './badge';
import type { CardText, CardTextMeasurer } from './CardTextMeasurer';
import {
  BADGE_OVERHANG,
  CARD_LINE_HEIGHT,
  CARD_TEXT_GAP,
  CHART_BOLD_FONT,
  CHART_FONT,
  SOURCE_REFERENCE_HEIGHT,
} from './chartMetrics';
import type { Font, PrimitiveShape, TextShape } from './drawing';
import type { SectionReferences } from './pageReferences';
import type { Section } from './splitIntoSections';
import { getBaseline } from './textLayout';

export interface CardDrawingOptions {
  measurer: CardTextMeasurer;
  highlightOpen: boolean;
  /** A badge for the top edge of a card, by position id. */
  marks?: ReadonlyMap<string, Badge>;
}

const CARD_RADIUS = 7;
const LINE_WIDTH = 1;
const OPEN_DASH_ARRAY = '4 2.5';
/** Keeps the badge on a card's bottom edge clear of the name. */
const CONTINUATION_BADGE_OFFSET = 2;

/** The screen's outline color is too faint on white paper, so default cards are outlined like the connectors. */
const CARD_COLORS = { ...LIGHT_COLORS, outline: LIGHT_COLORS.connector };

function drawCenteredLines(lines: readonly string[], x: number, top: number, font: Font, color: string): TextShape[] {
  return lines.map((text, index) => {
    const y = getBaseline(top + (index + 0.5) * CARD_LINE_HEIGHT, font);
    return { type: 'text', text, x, y, font, color, anchor: 'middle' };
  });
}

function drawCardText(text: CardText, rect: Rect, appearance: CardAppearance): TextShape[] {
  const center = getCenter(rect);
  const titleHeight = text.titleLines.length * CARD_LINE_HEIGHT + CARD_TEXT_GAP;
  const top = center.y - (titleHeight + text.holderLines.length * CARD_LINE_HEIGHT) / 2;
  return [
    ...drawCenteredLines(text.titleLines, center.x, top, CHART_BOLD_FONT, appearance.titleColor),
    ...drawCenteredLines(text.holderLines, center.x, top + titleHeight, text.holderFont, appearance.holderColor),
  ];
}

function drawCard(position: Position, rect: Rect, options: CardDrawingOptions): PrimitiveShape[] {
  const appearance = getCardAppearance(position, options.highlightOpen, CARD_COLORS);
  const dashArray = appearance.isDashed ? OPEN_DASH_ARRAY : undefined;
  const stroke = { color: appearance.border, width: LINE_WIDTH, dashArray };
  const mark = options.marks?.get(position.id);
  return [
    { type: 'rect', ...rect, radius: CARD_RADIUS, fill: appearance.fill, stroke },
    ...drawCardText(options.measurer.wrapCardText(position, rect.width), rect, appearance),
    ...(mark ? drawBadge(mark, { x: getCenter(rect).x, y: rect.y }, CHART_BOLD_FONT) : []),
  ];
}

function drawSourceReference(label: string, card: Rect): PrimitiveShape[] {
  const top = card.y - BADGE_OVERHANG - SOURCE_REFERENCE_HEIGHT;
  return drawCenteredLines([label], getCenter(card).x, top, CHART_FONT, LIGHT_COLORS.accent);
}

function drawContinuationReference(label: string, card: Rect): PrimitiveShape[] {
  const badge = { label, color: LIGHT_COLORS.accent, fill: LIGHT_COLORS.accentContainer };
  return drawBadge(badge, { x: getCenter(card).x, y: card.y + card.height + CONTINUATION_BADGE_OFFSET }, CHART_FONT);
}

/** Draws the connectors, cards and page references of `section` in chart units. */
export function drawSection(
  { root, layout }: Section,
  references: SectionReferences | undefined,
  options: CardDrawingOptions,
): PrimitiveShape[] {
  const stroke = { color: LIGHT_COLORS.connector, width: LINE_WIDTH };
  const shapes: PrimitiveShape[] = [{ type: 'path', data: buildConnectorPath(layout), stroke }];
  for (const node of layout.nodes) {
    const rect = getCardRect(node, layout.metrics);
    const sourceLabel = node.position === root ? references?.sourceLabel : undefined;
    const continuationLabel = references?.continuationLabels.get(node.position.id);
    if (sourceLabel) shapes.push(...drawSourceReference(sourceLabel, rect));
    shapes.push(...drawCard(node.position, rect, options));
    if (continuationLabel) shapes.push(...drawContinuationReference(continuationLabel, rect));
  }
  return shapes;
}
