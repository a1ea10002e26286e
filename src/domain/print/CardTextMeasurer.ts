import { memoizeByIdentity } from '../../utils/memoize';
import type { Size } from '../layout/geometry';
import { formatPersonName } from '../records/personName';
import { getHolder, type PeopleById } from '../records/resolveDataset';
import type { Position } from '../records/schemas';
import { CHART_BOLD_FONT, CHART_FONT, CARD_LINE_HEIGHT, CARD_TEXT_GAP } from './chartMetrics';
import type { Font } from './drawing';
import { findMaximum } from './findMaximum';
import { measureLongestWord, wrapText } from './textLayout';

const MAX_CARD_WIDTH = 220;
const NARROW_CARD_WIDTHS = [106, 124, 160];
const PADDING_X = 5;
const PADDING_Y = 7;
/** Most titles take one or two lines, so this minimum gives most sections the same card height. */
const MIN_LINE_COUNT = 3;
/** A card whose text needs more lines than this becomes wider. */
const PREFERRED_MAX_LINE_COUNT = 5;

export interface CardText {
  titleLines: readonly string[];
  /** The holder's name, or the word "Open". */
  holderLines: readonly string[];
  holderFont: Font;
}

function countLines({ titleLines, holderLines }: CardText): number {
  return titleLines.length + holderLines.length;
}

/** The print fonts have two weights and the title is always bold, so the bold style applies to the name. */
function getHolderFont(position: Position): Font {
  return position.style.bold ? CHART_BOLD_FONT : CHART_FONT;
}

/** Wraps the text of cards and sizes them to hold all of it. Results are cached, as pagination tries many layouts. */
export class CardTextMeasurer {
  private readonly getTextsByCardWidth = memoizeByIdentity((_position: Position) => new Map<number, CardText>());

  private readonly getPreferredWidth = memoizeByIdentity((position: Position): number => {
    const wordWidth = Math.max(
      measureLongestWord(position.title, CHART_BOLD_FONT),
      measureLongestWord(this.getHolderLabel(position), getHolderFont(position)),
    );
    const isWideEnough = (cardWidth: number): boolean =>
      wordWidth <= cardWidth - 2 * PADDING_X &&
      countLines(this.wrapCardText(position, cardWidth)) <= PREFERRED_MAX_LINE_COUNT;
    return NARROW_CARD_WIDTHS.find(isWideEnough) ?? MAX_CARD_WIDTH;
  });

  constructor(private readonly people: PeopleById) {}

  wrapCardText(position: Position, cardWidth: number): CardText {
    const textsByCardWidth = this.getTextsByCardWidth(position);
    const textWidth = cardWidth - 2 * PADDING_X;
    const holderFont = getHolderFont(position);
    const text = textsByCardWidth.get(cardWidth) ?? {
      titleLines: wrapText(position.title, CHART_BOLD_FONT, textWidth),
      holderLines: wrapText(this.getHolderLabel(position), holderFont, textWidth),
      holderFont,
    };
    textsByCardWidth.set(cardWidth, text);
    return text;
  }

  /** Returns the one card size that holds the whole text of each of `positions`. */
  measureCardSize(positions: readonly Position[]): Size {
    const width = findMaximum(positions, this.getPreferredWidth);
    const lineCount = findMaximum(positions, (position) => countLines(this.wrapCardText(position, width)));
    return { width, height: Math.max(lineCount, MIN_LINE_COUNT) * CARD_LINE_HEIGHT + CARD_TEXT_GAP + 2 * PADDING_Y };
  }

  private getHolderLabel(position: Position): string {
    const holder = getHolder(this.people, position);
    return holder ? formatPersonName(holder) : 'Open';
  }
}
