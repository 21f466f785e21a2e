import { describe, expect, it } from 'vitest';
import { getRectCenter, type Rect } from '../geometry/geometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import { getPageToDisplayMatrix, type Rotation } from '../geometry/pageGeometry';
import { getGlyphRect, getRangeRects } from './textGeometry';
import type { TextLayout } from './textLayout';
import {
  extendRangeToPoint,
  findWordAtPoint,
  getQuotedText,
  getRangeCaret,
  getRangeText,
} from './textSelection';

const getLeftToRightRect = (column: number, line: number) => ({
  x: 10 * column,
  y: 20 * line,
  width: 10,
  height: 16,
});
const getRightToLeftRect = (column: number, line: number) => getLeftToRightRect(30 - column, line);
const getVerticalRect = (row: number, line: number) => ({
  x: 300 - 20 * line,
  y: 16 * row,
  width: 16,
  height: 16,
});

function getDisplayMatrix(rotation: Rotation) {
  return getPageToDisplayMatrix({ widthPt: 600, heightPt: 800, rotation });
}

function createLayout(
  text: string,
  getDisplayedRect: (column: number, line: number) => Rect = getLeftToRightRect,
  rotation: Rotation = 0,
): TextLayout {
  const displayToPage = invertMatrix(getDisplayMatrix(rotation));
  const boxes = text.split('\n').flatMap((lineText, line) =>
    `${lineText} `.split('').flatMap((unit, column) => {
      const { x, y, width, height } = transformRect(displayToPage, getDisplayedRect(column, line));
      return unit === ' ' ? [0, 0, 0, 0] : [x, y, width, height];
    }),
  );
  return { text, boxes, rotations: new Array<Rotation>(text.length).fill(rotation) };
}

function getGlyphCenter(layout: TextLayout, substring: string) {
  return getRectCenter(getGlyphRect(layout, layout.text.indexOf(substring))!);
}

describe('getRangeRects', () => {
  it.each([0, 90, 180, 270] as const)(
    'returns one rectangle per line at rotation %i',
    (rotation) => {
      const layout = createLayout('one two\nthree four', getLeftToRightRect, rotation);
      const rects = getRangeRects(layout, { start: 2, end: 13 });
      expect(rects.map((rect) => transformRect(getDisplayMatrix(rotation), rect))).toEqual([
        { x: 20, y: 0, width: 50, height: 16 },
        { x: 0, y: 20, width: 50, height: 16 },
      ]);
      expect(rects.map((rect) => rect.rotation)).toEqual([rotation, rotation]);
      expect(getQuotedText(layout, rects)).toBe('e two three');
    },
  );

  it('returns one rectangle per line of vertical text', () => {
    const layout = createLayout('わたくし\nという', getVerticalRect);
    expect(getRangeRects(layout, { start: 0, end: 8 })).toMatchObject([
      { x: 300, y: 0, width: 16, height: 64 },
      { x: 280, y: 0, width: 16, height: 48 },
    ]);
  });

  it('excludes the gap between table cells', () => {
    expect(getRangeRects(createLayout('ab        cd'), { start: 0, end: 12 })).toHaveLength(2);
  });
});

describe('findWordAtPoint', () => {
  it.each([
    ['say (hello), world', 'll', 'hello'],
    ['it doesn’t work', 'oe', 'doesn’t'],
    ['pi is 3.14.', '1', '3.14'],
    ['an inter-\nnational law', 'tio', 'inter-\nnational'],
    ['שלום עולם', 'ע', 'עולם'],
    ['PDFファイルを開く', 'イ', 'ファイル'],
    ['a 😀 b', '😀', '😀'],
  ])('selects the word in %j at %j', (text, substring, expected) => {
    const layout = createLayout(text);
    expect(
      getRangeText(layout, findWordAtPoint(layout, getGlyphCenter(layout, substring), 5)!),
    ).toBe(expected);
  });

  it('returns null beyond maxDistancePt', () => {
    expect(findWordAtPoint(createLayout('word'), { x: 100, y: 8 }, 12)).toBeNull();
  });
});

describe('extendRangeToPoint', () => {
  it('extends in both directions, and stays on a short line past its end', () => {
    const layout = createLayout('one two three\nend\nfive six seven');
    const anchor = { start: 4, end: 7 };
    expect(getRangeText(layout, extendRangeToPoint(layout, anchor, { x: -5, y: 8 }))).toBe(
      'one two',
    );
    expect(getRangeText(layout, extendRangeToPoint(layout, anchor, { x: 90, y: 28 }))).toBe(
      'two three\nend',
    );
  });

  it('follows reading order into the next column', () => {
    const layout = createLayout('aa\nbb\ncc\ndd', (column, line) =>
      getLeftToRightRect(column + 20 * Math.floor(line / 2), line % 2),
    );
    const range = extendRangeToPoint(layout, { start: 3, end: 5 }, getGlyphCenter(layout, 'c'));
    expect(getRangeText(layout, range)).toBe('bb\nc');
  });
});

describe('getRangeCaret', () => {
  it('puts the start of right-to-left text on the right', () => {
    const layout = createLayout('שלום', getRightToLeftRect);
    const range = { start: 0, end: 4 };
    expect(getRangeRects(layout, range)).toMatchObject([{ x: 270, width: 40 }]);
    expect(getRangeCaret(layout, range, 'start')).toEqual({
      start: { x: 310, y: 0 },
      end: { x: 310, y: 16 },
    });
    expect(getRangeCaret(layout, range, 'end')?.start.x).toBe(270);
  });
});

describe('getRangeText', () => {
  it('expands ligatures and keeps superscripts', () => {
    expect(getRangeText(createLayout('ﬁx m²'), { start: 0, end: 5 })).toBe('fix m²');
  });
});
