import { getRectCenter, type Rect } from '../../../domain/geometry/geometry';
import { CASED_LETTER, GENERATED_SPACE, MIN_SPACE_WIDTH_RATIO } from './repairLines';
import type { PageCharacter, TextPage } from './TextPage';

const SPACING_ACCENTS = '`´^ˆ~˜¯ˉ˘˙¨˚˝ˇ¸˛';
const COMBINING_ACCENTS =
  '\u0300\u0301\u0302\u0302\u0303\u0303\u0304\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328';
const MARKS_BY_CODE_UNIT = new Map(
  Array.from(SPACING_ACCENTS + COMBINING_ACCENTS, (accent, index) => [
    accent.charCodeAt(0),
    COMBINING_ACCENTS[index % COMBINING_ACCENTS.length],
  ]),
);
/** An accent may be drawn after the rest of its line. */
const MAX_BASE_INDEX_DISTANCE = 120;

function isOnSameLine(box: Rect, other: Rect): boolean {
  const distance = Math.abs(getRectCenter(box).y - getRectCenter(other).y);
  return distance < Math.max(box.height, other.height) / 2;
}

/** Returns the index of the letter over or under which the accent at `accentIndex` is drawn. */
function findBaseIndex(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  accentIndex: number,
): number | null {
  const accentBox = textPage.getBox(characters[accentIndex].glyphIndex);
  const accentX = getRectCenter(accentBox).x;
  let baseIndex: number | null = null;
  let minDistance = Infinity;
  for (const step of [-1, 1]) {
    for (let distance = 1; distance <= MAX_BASE_INDEX_DISTANCE; distance++) {
      const index = accentIndex + step * distance;
      if (index < 0 || index >= characters.length) break;
      const { text, glyphIndex } = characters[index];
      if (!CASED_LETTER.test(text)) continue;
      const box = textPage.getBox(glyphIndex);
      const offset = getRectCenter(box).x - accentX;
      if (!isOnSameLine(box, accentBox)) break;
      if (Math.abs(offset) < Math.min(minDistance, box.width / 2)) {
        baseIndex = index;
        minDistance = Math.abs(offset);
      }
      if (step * offset >= 0) break;
    }
  }
  return baseIndex;
}

/** Replaces `separators`, which PDFium inferred from the position of an accent between two glyphs. */
function inferSeparators(
  previousBox: Rect,
  box: Rect,
  separators: readonly PageCharacter[],
): readonly PageCharacter[] {
  if (!isOnSameLine(box, previousBox)) return separators.slice(-1);
  const gap = box.x - previousBox.x - previousBox.width;
  return gap > MIN_SPACE_WIDTH_RATIO * box.height ? [GENERATED_SPACE] : [];
}

/** Merges each accent that is a glyph of its own with the letter that it overlaps. */
export function composeAccents(textPage: TextPage, characters: PageCharacter[]): PageCharacter[] {
  const marksByBaseIndex = new Map<number, string>();
  const accentIndexes = new Set<number>();
  characters.forEach(({ text }, index) => {
    const mark = MARKS_BY_CODE_UNIT.get(text.charCodeAt(0));
    const baseIndex = mark ? findBaseIndex(textPage, characters, index) : null;
    if (baseIndex === null) return;
    marksByBaseIndex.set(baseIndex, (marksByBaseIndex.get(baseIndex) ?? '') + mark);
    accentIndexes.add(index);
  });
  if (accentIndexes.size === 0) return characters;

  const composed: PageCharacter[] = [];
  let separators: readonly PageCharacter[] = [];
  let followsAccent = false;
  for (const [index, character] of characters.entries()) {
    const { text, glyphIndex } = character;
    if (accentIndexes.has(index)) {
      followsAccent = true;
    } else if (text <= ' ' && textPage.isGenerated(glyphIndex)) {
      separators = [...separators, character];
    } else {
      const previous = composed.at(-1);
      if (followsAccent && previous) {
        const previousBox = textPage.getBox(previous.glyphIndex);
        separators = inferSeparators(previousBox, textPage.getBox(glyphIndex), separators);
      }
      const marks = marksByBaseIndex.get(index);
      const letter = marks && (text.replace('ı', 'i') + marks).normalize('NFC');
      composed.push(...separators, letter ? { text: letter, glyphIndex } : character);
      separators = [];
      followsAccent = false;
    }
  }
  return composed;
}
