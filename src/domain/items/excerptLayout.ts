/** The layout of an excerpt's card. It is in ems, so moving or scaling a card never changes it. */
import type { Rect, Size } from '../geometry/geometry';

export const BAR_WIDTH_EM = 0.22;
export const CAPTION_SCALE = 0.85;
export const MIN_CARD_WIDTH_EM = 17;

const INSETS_EM = { left: 0.75, top: 0.4, right: 0.5, bottom: 1.8 };
const ARROW_SIDE_EM = 0.5;
/** Upper bounds, so that a caption can be shortened without the engine's fonts. */
const CHARACTER_WIDTHS_EM = [
  [/[ .,:;'!()ijlftr-]/, 0.42],
  [/[mwMW@%]/, 0.95],
  [/[a-z\d_]/, 0.62],
  [/[\u0021-\u052f]/, 0.8],
  [/\p{Extended_Pictographic}/u, 1.3],
] as const;
const DEFAULT_CHARACTER_WIDTH_EM = 1.05;

export function getCardSize(content: Size): Size {
  return {
    width: Math.max(MIN_CARD_WIDTH_EM, INSETS_EM.left + content.width + INSETS_EM.right),
    height: INSETS_EM.top + content.height + INSETS_EM.bottom,
  };
}

export function getContentRect(card: Size): Rect {
  return {
    x: INSETS_EM.left,
    y: INSETS_EM.top,
    // Rounding removes the floating-point error of a resize, which could change a line break.
    width: Math.round(100 * (card.width - INSETS_EM.left - INSETS_EM.right)) / 100,
    height: card.height - INSETS_EM.top - INSETS_EM.bottom,
  };
}

/** The caption's line, and before it the square of an arrow that shows it to be a link. */
export function getCaptionRects(card: Size): Record<'arrow' | 'text', Rect> {
  const content = getContentRect(card);
  const y = content.y + content.height;
  const x = content.x + 2 * ARROW_SIDE_EM;
  return {
    arrow: { x: content.x + 0.25, y: y + 0.55, width: ARROW_SIDE_EM, height: ARROW_SIDE_EM },
    text: { x, y, width: content.x + content.width - x, height: INSETS_EM.bottom },
  };
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce(
    (widthEm, character) =>
      widthEm +
      (CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_CHARACTER_WIDTH_EM),
    0,
  );
}

/** Returns `name` followed by `suffix`, with the end of `name` cut so that both fit on the card. */
export function fitCaption(card: Size, name: string, suffix: string): string {
  const maxWidthEm = getCaptionRects(card).text.width / CAPTION_SCALE;
  if (estimateWidthEm(name + suffix) <= maxWidthEm) return name + suffix;
  const characters = Array.from(name);
  const getCaption = (): string => `${characters.join('').trimEnd()}…${suffix}`;
  while (characters.length > 0 && estimateWidthEm(getCaption()) > maxWidthEm) characters.pop();
  return getCaption();
}
