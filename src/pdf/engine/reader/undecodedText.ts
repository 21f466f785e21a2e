import type { PageCharacter, TextPage } from './TextPage';

const LETTER = /\p{L}/u;
/** A font subset numbers its glyphs in order of first use, often from the code of "!". */
const RAW_SUBSET_CODES = /!"[!"\s]*#/;

/**
 * Whether PDFium failed to decode part of a word. An isolated symbol, such as a large bracket in a
 * formula, does not count: no extractor has a searchable value for it.
 */
export function containsUndecodedText(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  text: string,
): boolean {
  let unmappedCount = 0;
  for (let index = 0; index < characters.length; index++) {
    const { glyphIndex } = characters[index];
    if (!isUndecoded(textPage, characters[index])) continue;
    unmappedCount++;
    const isInWord = [characters[index - 1], characters[index + 1]].some(
      (neighbour: PageCharacter | undefined) =>
        neighbour !== undefined &&
        (LETTER.test(neighbour.text) || isUndecoded(textPage, neighbour)) &&
        textPage.getFontHandle(neighbour.glyphIndex) === textPage.getFontHandle(glyphIndex),
    );
    if (isInWord) return true;
  }
  return 3 * unmappedCount > characters.length || RAW_SUBSET_CODES.test(text);
}

function isUndecoded(textPage: TextPage, { text, glyphIndex }: PageCharacter): boolean {
  return text === '\ufffd' || textPage.isUnmapped(glyphIndex);
}
