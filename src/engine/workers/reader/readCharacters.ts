import { composeAccents } from './composeAccents';
import {
  insertThinSpaces,
  joinSplitLines,
  orderVerticalColumns,
  removeLigaturePadding,
  unmirrorBrackets,
} from './repairLines';
import { NO_GLYPH, type PageCharacter, type TextPage } from './TextPage';

const LINE_BREAK: PageCharacter = { text: '\n', glyphIndex: NO_GLYPH };
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const MAX_CODE_POINT = 0x10ffff;

function readLines(textPage: TextPage): PageCharacter[][] {
  let line: PageCharacter[] = [];
  const lines = [line];
  for (let glyphIndex = 0; glyphIndex < textPage.glyphCount; glyphIndex++) {
    const codePoint = textPage.getCodePoint(glyphIndex);
    if (codePoint >= SPACE && codePoint <= MAX_CODE_POINT) {
      line.push({ text: String.fromCodePoint(codePoint), glyphIndex });
    } else if (textPage.isGenerated(glyphIndex)) {
      if (codePoint === LINE_FEED) lines.push((line = []));
    } else if (textPage.isLineEndHyphen(glyphIndex)) {
      line.push({ text: '-', glyphIndex });
      lines.push((line = []));
    } else {
      // A glyph without a Unicode value stays selectable, so that it can be highlighted.
      line.push({ text: /\s/.test(String.fromCharCode(codePoint)) ? ' ' : '\ufffd', glyphIndex });
    }
  }
  return lines.filter((characters) => characters.length > 0);
}

/** Returns the page's characters in logical order, with "\n" between lines. */
export function readCharacters(textPage: TextPage): PageCharacter[] {
  const joinedLines = joinSplitLines(textPage, orderVerticalColumns(textPage, readLines(textPage)));
  const lines = joinedLines.map((line) =>
    unmirrorBrackets(insertThinSpaces(textPage, removeLigaturePadding(textPage, line))),
  );
  const characters: PageCharacter[] = [];
  for (const line of lines) {
    if (characters.length > 0) characters.push(LINE_BREAK);
    for (const character of line) characters.push(character);
  }
  return composeAccents(textPage, characters);
}
