import { containsPoint, getRectCenter, type Rect } from '../../geometry/geometry';
import type { OrientedRect } from '../../geometry/pageGeometry';
import { getRangeRects } from '../../text/textGeometry';
import type { TextLayout } from '../../text/textLayout';
import type { WordSequence } from '../alignment/WordSequence';

/** The positions of one page's words, in source points. */
export class PageWords {
  constructor(
    private readonly words: WordSequence,
    private readonly layout: TextLayout,
  ) {}

  /** Returns the first part of a hyphenated word, and null for a word without a glyph. */
  getWordRect(wordIndex: number): OrientedRect | null {
    const range = this.words.getTextRange({ start: wordIndex, end: wordIndex + 1 });
    if (range.end > this.layout.text.length) return null;
    return getRangeRects(this.layout, range).at(0) ?? null;
  }

  /** Returns the line, within its column, and that line's text. */
  getLine(wordIndex: number, wordRect: Rect): { rect: Rect; text: string } {
    const { text } = this.layout;
    const offset = this.words.startOffsets[wordIndex];
    const start = text.lastIndexOf('\n', offset) + 1;
    const end = `${text}\n`.indexOf('\n', offset);
    const rect = getRangeRects(this.layout, { start, end }).find((candidate) =>
      containsPoint(candidate, getRectCenter(wordRect)),
    );
    return { rect: rect ?? wordRect, text: text.slice(start, end) };
  }
}
