/** Sizes the cards of an excerpt for a page. */
import type { Size } from '../geometry/geometry';
import {
  MAX_TEXT_BOX_LENGTH,
  type TextBoxLayout,
  type TextBoxLayoutRequest,
} from '../items/textBox';
import { getCardSize, getContentRect, MIN_CARD_WIDTH_EM } from '../items/excerptLayout';

const FONT_SIZE_PT = 13;
/** Keeps the rounded width of a card's text above the width of its longest line. */
const WRAP_TOLERANCE_EM = 0.02;
const SPLIT_SAFETY_FRACTION = 0.97;
/** A paragraph break in this last part of a card's text ends the card. */
const PARAGRAPH_SEARCH_FRACTION = 0.8;

interface Card {
  readonly sizePt: Size;
  readonly fontSizePt: number;
  readonly text: string;
  /** Where `text` begins in the whole excerpt. */
  readonly textOffset: number;
  readonly pictureWidthEm?: number;
}

function getFontSizePt(maxSizePt: Size): number {
  return Math.min(FONT_SIZE_PT, Math.min(maxSizePt.width, maxSizePt.height) / MIN_CARD_WIDTH_EM);
}

function getMaxContentSize(maxSizePt: Size, fontSizePt: number): Size {
  return getContentRect(scaleSize(maxSizePt, 1 / fontSizePt));
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Returns an offset of at most `maxOffset` between paragraphs, else words, else characters. */
function findSplitOffset(text: string, maxOffset: number): number {
  const minOffset = PARAGRAPH_SEARCH_FRACTION * maxOffset;
  const breakOffset = ['\n', ' ']
    .map((separator) => text.lastIndexOf(separator, maxOffset))
    .find((offset) => offset > minOffset);
  const isInsidePair = /[\udc00-\udfff]/.test(text[maxOffset]);
  return Math.max(1, breakOffset ?? maxOffset - Number(isInsidePair));
}

/** Text that is too long for one card of `maxSizePt` continues on further ones. */
export async function measureTextCards(
  text: string,
  maxSizePt: Size,
  loadLayout: (request: TextBoxLayoutRequest) => Promise<Pick<TextBoxLayout, 'sizeEm'>>,
): Promise<Card[]> {
  const fontSizePt = getFontSizePt(maxSizePt);
  const maxContent = getMaxContentSize(maxSizePt, fontSizePt);
  const maxWidthEm = maxContent.width - WRAP_TOLERANCE_EM;
  const cards: Card[] = [];
  for (let rest = text; rest !== '';) {
    const isLong = rest.length > MAX_TEXT_BOX_LENGTH;
    let part = isLong ? rest.slice(0, findSplitOffset(rest, MAX_TEXT_BOX_LENGTH)) : rest;
    let { sizeEm } = await loadLayout({ text: part, maxWidthEm });
    while (sizeEm.height > maxContent.height && part.length > 1) {
      const fraction = (SPLIT_SAFETY_FRACTION * maxContent.height) / sizeEm.height;
      part = part.slice(0, findSplitOffset(part, Math.floor(fraction * part.length)));
      ({ sizeEm } = await loadLayout({ text: part, maxWidthEm }));
    }
    const cardSize = getCardSize({ ...sizeEm, width: sizeEm.width + WRAP_TOLERANCE_EM });
    const textOffset = text.length - rest.length;
    cards.push({ sizePt: scaleSize(cardSize, fontSizePt), fontSizePt, text: part, textOffset });
    rest = rest.slice(part.length).trimStart();
  }
  return cards;
}

/** The picture has its size in the PDF, or is reduced to fit. */
export function measurePictureCard(pictureSizePt: Size, text: string, maxSizePt: Size): Card {
  const fontSizePt = getFontSizePt(maxSizePt);
  const maxContent = getMaxContentSize(maxSizePt, fontSizePt);
  const { width, height } = pictureSizePt;
  const scale = Math.min(1 / fontSizePt, maxContent.width / width, maxContent.height / height);
  const content = scaleSize(pictureSizePt, scale);
  const sizePt = scaleSize(getCardSize(content), fontSizePt);
  return { sizePt, fontSizePt, text, textOffset: 0, pictureWidthEm: content.width };
}
