import type { TextPage } from './TextPage';

export const NO_GLYPH = -1;

export interface PageCharacter {
  /** One code point. */
  readonly text: string;
  readonly glyphIndex: number;
}

const LINE_BREAK: PageCharacter = { text: '\n', glyphIndex: NO_GLYPH };
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const MAX_CODE_POINT = 0x10ffff;

/** Returns the page's characters in logical order, with "\n" between lines. */
export function readCharacters(textPage: TextPage): PageCharacter[] {
  const characters: PageCharacter[] = [];
  for (let glyphIndex = 0; glyphIndex < textPage.glyphCount; glyphIndex++) {
    const codePoint = textPage.getCodePoint(glyphIndex);
    if (codePoint >= SPACE && codePoint <= MAX_CODE_POINT) {
      characters.push({ text: String.fromCodePoint(codePoint), glyphIndex });
    } else if (textPage.isLineEndHyphen(glyphIndex)) {
      characters.push({ text: '-', glyphIndex }, LINE_BREAK);
    } else if (!textPage.isGenerated(glyphIndex)) {
      // A glyph without a Unicode value stays selectable, so that it can be highlighted.
      const text = /\s/.test(String.fromCharCode(codePoint)) ? ' ' : '\ufffd';
      characters.push({ text, glyphIndex });
    } else if (codePoint === LINE_FEED) {
      characters.push(LINE_BREAK);
    }
  }
  return characters;
}
