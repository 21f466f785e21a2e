import type { PageCharacter, TextPage } from './TextPage';

const LETTER = /\p{L}/u;
/** A font subset numbers its glyphs in order of first use, often from the code of "!". */
const RAW_SUBSET_CODES = /!"[!"\s]{0,4}#/;
/** Fewer adjacent glyphs are more often the pieces of a symbol than a word. */
const MIN_DISTINCT_CODE_COUNT = 3;
const MAX_SINGLE_BYTE_CODE = 0xff;

function isUndecoded(textPage: TextPage, { text, glyphIndex }: PageCharacter): boolean {
  return text === '\ufffd' || textPage.isUnmapped(glyphIndex);
}

function adjoinsDecodedLetter(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  index: number,
): boolean {
  const fontHandle = textPage.getFontHandle(characters[index].glyphIndex);
  return characters
    .slice(Math.max(index - 1, 0), index + 2)
    .some(
      (neighbour) =>
        LETTER.test(neighbour.text) &&
        !isUndecoded(textPage, neighbour) &&
        textPage.getFontHandle(neighbour.glyphIndex) === fontHandle,
    );
}

/**
 * Whether PDFium failed to decode part of a word. An isolated symbol, such as a large bracket in a
 * formula, does not count: no extractor has a searchable value for it.
 */
export function containsUndecodedText(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  text: string,
): boolean {
  let undecodedCount = 0;
  let previousIndex = -1;
  const adjacentCodes = new Set<number>();
  for (let index = 0; index < characters.length; index++) {
    if (!isUndecoded(textPage, characters[index])) continue;
    if (index > previousIndex + 1) adjacentCodes.clear();
    const code = textPage.getCodePoint(characters[index].glyphIndex);
    adjacentCodes.add(code);
    // Two ideographs make a word.
    const minCodeCount = code > MAX_SINGLE_BYTE_CODE ? 2 : MIN_DISTINCT_CODE_COUNT;
    if (adjacentCodes.size >= minCodeCount || adjoinsDecodedLetter(textPage, characters, index))
      return true;
    undecodedCount++;
    previousIndex = index;
  }
  return 3 * undecodedCount > characters.length || RAW_SUBSET_CODES.test(text);
}
