/** Corrects the cases in which PDFium's lines of upright text differ from the logical text. */
import { getRectCenter, type Rect } from '../../../domain/geometry/geometry';
import { NO_GLYPH, type PageCharacter, type TextPage } from './TextPage';

type Line = PageCharacter[];

export const GENERATED_SPACE: PageCharacter = { text: ' ', glyphIndex: NO_GLYPH };
/** As a fraction of the line height. */
export const MIN_SPACE_WIDTH_RATIO = 0.15;
const MAX_KERNING_RATIO = 0.03;
export const CASED_LETTER = /[\p{Ll}\p{Lu}]/u;
const LIGATURE_ENDINGS = new Set('fb ff fh fi fj fk fl ft Th ct sp st ti tt'.split(' '));
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;
const CJK_PATTERN =
  /[\u3000\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
/** Opening brackets have even indexes. */
const BRACKETS = '()[]{}';

/** The comparison skips `pattern` for Latin, Greek and Cyrillic text. */
function containsScript(line: Line, pattern: RegExp): boolean {
  return line.some(({ text }) => text.charCodeAt(0) >= 0x0590 && pattern.test(text));
}

/** PDFium starts a new line where text returns to the baseline after a superscript or subscript. */
export function joinSplitLines(textPage: TextPage, lines: readonly Line[]): Line[] {
  const joinedLines = lines.slice(0, 1);
  for (const line of lines.slice(1)) {
    const previousLine = joinedLines[joinedLines.length - 1];
    const end = textPage.getBox(previousLine[previousLine.length - 1].glyphIndex);
    const start = textPage.getBox(line[0].glyphIndex);
    const overlap = Math.min(end.y + end.height, start.y + start.height) - Math.max(end.y, start.y);
    const relativeGap = (start.x - end.x - end.width) / Math.max(end.height, start.height);
    const isContinuation =
      overlap > Math.min(end.height, start.height) / 2 &&
      start.x > getRectCenter(end).x &&
      relativeGap < 1;
    if (isContinuation) {
      if (relativeGap > MIN_SPACE_WIDTH_RATIO) previousLine.push(GENERATED_SPACE);
      for (const character of line) previousLine.push(character);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function isSpaceUnderLigature(textPage: TextPage, line: Line, index: number): boolean {
  if (line[index].text !== ' ' || index < 2 || index === line.length - 1) return false;
  if (!LIGATURE_ENDINGS.has(line[index - 2].text + line[index - 1].text)) return false;
  const [penultimate, last] = [-2, -1].map((offset) =>
    textPage.getBox(line[index + offset].glyphIndex),
  );
  const gap = textPage.getOriginX(line[index + 1].glyphIndex) - last.x - last.width;
  // The letters of a ligature share one box.
  return penultimate.x === last.x && gap < MAX_KERNING_RATIO * last.height;
}

/** InDesign pads a ligature with a space glyph that lies under it, in the middle of a word. */
export function removeLigaturePadding(textPage: TextPage, line: Line): Line {
  return line.filter((_, index) => !isSpaceUnderLigature(textPage, line, index));
}

function followsThinSpace(textPage: TextPage, line: Line, index: number): boolean {
  const previous = line[index - 1];
  const isDigitOrComma = previous.text <= '9' && (previous.text >= '0' || previous.text === ',');
  if (!isDigitOrComma || !CASED_LETTER.test(line[index].text)) return false;
  const end = textPage.getBox(previous.glyphIndex);
  const start = textPage.getBox(line[index].glyphIndex);
  return start.x - end.x - end.width > MIN_SPACE_WIDTH_RATIO * Math.min(end.height, start.height);
}

/** PDFium omits the thin space after a footnote's number, or after a comma in a formula. */
export function insertThinSpaces(textPage: TextPage, line: Line): Line {
  const spacedLine = line.slice(0, 1);
  for (let index = 1; index < line.length; index++) {
    if (followsThinSpace(textPage, line, index)) spacedLine.push(GENERATED_SPACE);
    spacedLine.push(line[index]);
  }
  return spacedLine;
}

function hasBalancedBrackets(line: Line): boolean {
  let depth = 0;
  for (const { text } of line) {
    const index = BRACKETS.indexOf(text);
    if (index >= 0) depth += index % 2 === 0 ? 1 : -1;
    if (depth < 0) return false;
  }
  return depth === 0;
}

/** PDFium mirrors brackets in right-to-left text, also where the file already has logical ones. */
export function unmirrorBrackets(line: Line): Line {
  if (!containsScript(line, RIGHT_TO_LEFT_PATTERN)) return line;
  const mirroredLine = line.map((character) => {
    const index = BRACKETS.indexOf(character.text);
    return index < 0 ? character : { ...character, text: BRACKETS[index ^ 1] };
  });
  return hasBalancedBrackets(mirroredLine) ? mirroredLine : line;
}

/** A line, with the box of its first glyph if it is a column of vertical writing. */
interface Column {
  readonly characters: Line;
  readonly firstBox: Rect | null;
}

function splitColumns(textPage: TextPage, line: Line): Column[] {
  const horizontalLine = [{ characters: line, firstBox: null }];
  if (!containsScript(line, CJK_PATTERN)) return horizontalLine;
  const glyphs = line.filter(({ glyphIndex }) => !textPage.isGenerated(glyphIndex));
  const columns: (Column & { firstBox: Rect })[] = [];
  for (const character of glyphs) {
    const box = textPage.getBox(character.glyphIndex);
    const column = columns.at(-1);
    if (column && Math.abs(box.x - column.firstBox.x) <= column.firstBox.width / 2) {
      column.characters.push(character);
    } else {
      columns.push({ characters: [character], firstBox: box });
    }
  }
  const isStacked = columns.length === 1 || 2 * columns.length < glyphs.length;
  return isStacked ? columns : horizontalLine;
}

/** PDFium reads vertical columns that start at one height from the left, not from the right. */
export function orderVerticalColumns(textPage: TextPage, lines: readonly Line[]): Line[] {
  const groups: Line[][] = [];
  let previousBox: Rect | null = null;
  for (const { characters, firstBox } of lines.flatMap((line) => splitColumns(textPage, line))) {
    const isReversed =
      previousBox &&
      firstBox &&
      firstBox.x > previousBox.x &&
      Math.abs(firstBox.y - previousBox.y) < firstBox.width;
    if (isReversed) groups[groups.length - 1].push(characters);
    else groups.push([characters]);
    previousBox = firstBox;
  }
  return groups.flatMap((group) => group.reverse());
}
