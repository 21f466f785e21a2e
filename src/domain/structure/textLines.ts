/** The only step of the analysis that visits each glyph. All later ones work on lines. */
import type { Rect } from '../geometry/geometry';
import { transformRect, type Matrix } from '../geometry/matrix';
import { getUprightMatrix, normaliseRotation, type Rotation } from '../geometry/pageGeometry';
import type { TextRange } from '../text/foldText';
import type { TextLayout, TextStyle } from '../text/textLayout';
import { toBox, type Box } from './box';

/** Text on one baseline without a wide gap. Its box ignores tall symbols and superscripts. */
export interface TextLine extends Box {
  readonly range: TextRange;
  readonly text: string;
  /** Contains every glyph, in page points. */
  readonly pageRect: Rect;
  readonly sizePt: number;
  /** True if `sizePt` comes from the glyphs' boxes, because the font is unknown. */
  readonly isSizeEstimated: boolean;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  readonly isMonospace: boolean;
  readonly mathGlyphCount: number;
  /** Whether `text` lacks part of a formula: a symbol is not decoded, or a bar is drawn in it. */
  readonly isIncomplete: boolean;
  /** False for a line that runs in another direction than most of the page's text. */
  readonly isUpright: boolean;
}

export interface PageLines {
  readonly lines: readonly TextLine[];
  /** The page rotation at which most lines run from left to right. */
  readonly direction: Rotation;
  /** The page rotation at which most glyphs are upright. Vertical text differs in `direction`. */
  readonly rotation: Rotation;
}

/** In glyph heights. A wider gap separates columns or cells. */
const MAX_WORD_GAP = 1.3;
const HEIGHT_PER_FONT_SIZE = 1.15;
const DEFAULT_SIZE_PT = 10;
const MIN_BODY_LINE_LENGTH = 30;
const MIN_BODY_SIZE_PT = 6.5;

/** Returns the value with the greatest total weight. `entries` must not be empty. */
function findDominantValue<Value>(entries: readonly (readonly [Value, number])[]): Value {
  const weights = new Map<Value, number>();
  for (const [value, weight] of entries) weights.set(value, (weights.get(value) ?? 0) + weight);
  return [...weights].reduce((first, second) => (second[1] > first[1] ? second : first))[0];
}

/** Splits the text at line breaks and wide gaps. Each range starts and ends with a glyph. */
function splitLineRanges({ text, boxes, rotations }: TextLayout): TextRange[] {
  const ranges: { start: number; end: number }[] = [];
  let previous = -1;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    if (code === 10) previous = -1;
    const index = 4 * offset;
    if (code <= 32 || code === 0xa0 || !(boxes[index + 2] > 0 && boxes[index + 3] > 0)) continue;
    let isAdjacent = previous >= 0 && rotations[previous] === rotations[offset];
    if (isAdjacent) {
      const other = 4 * previous;
      const gapX = Math.max(
        boxes[index] - boxes[other] - boxes[other + 2],
        boxes[other] - boxes[index] - boxes[index + 2],
      );
      const gapY = Math.max(
        boxes[index + 1] - boxes[other + 1] - boxes[other + 3],
        boxes[other + 1] - boxes[index + 1] - boxes[index + 3],
      );
      const across = rotations[offset] % 180 === 0 ? 3 : 2;
      const maxGapPt = MAX_WORD_GAP * Math.min(boxes[index + across], boxes[other + across]);
      isAdjacent = gapX < maxGapPt && gapY < maxGapPt && (gapX < 0 || gapY < 0);
    }
    if (isAdjacent) ranges[ranges.length - 1].end = offset + 1;
    else ranges.push({ start: offset, end: offset + 1 });
    previous = offset;
  }
  return ranges;
}

export function isMathStyle(style: TextStyle | null): boolean {
  return style?.face === 'math' || style?.face === 'symbol';
}

interface StyledRange extends TextRange {
  readonly style: TextStyle | null;
}

/** Returns the parts into which the style runs divide `range`. */
export function splitByStyle({ styleRuns = [] }: TextLayout, range: TextRange): StyledRange[] {
  let low = 0;
  for (let high = styleRuns.length; low < high;) {
    const middle = (low + high) >> 1;
    if (styleRuns[middle].start <= range.start) low = middle + 1;
    else high = middle;
  }
  const parts: StyledRange[] = [];
  for (let start = range.start; start < range.end; low++) {
    const end = Math.min(range.end, styleRuns[low]?.start ?? range.end);
    parts.push({ start, end, style: styleRuns[low - 1]?.style ?? null });
    start = end;
  }
  return parts;
}

function getGlyphBounds({ text, boxes }: TextLayout, { start, end }: TextRange): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let offset = start, index = 4 * start; offset < end; offset++, index += 4) {
    if (!(boxes[index + 3] > 0) || (offset > start && text[offset] === ' ')) continue;
    if (boxes[index] < left) left = boxes[index];
    if (boxes[index + 1] < top) top = boxes[index + 1];
    if (boxes[index] + boxes[index + 2] > right) right = boxes[index] + boxes[index + 2];
    if (boxes[index + 1] + boxes[index + 3] > bottom) bottom = boxes[index + 1] + boxes[index + 3];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function getLineDirection(layout: TextLayout, range: TextRange, bounds: Rect): Rotation {
  const rotation = layout.rotations[range.start];
  const [length, thickness] =
    rotation % 180 === 0 ? [bounds.width, bounds.height] : [bounds.height, bounds.width];
  const isVertical = range.end - range.start > 2 && thickness > 2.5 * length;
  return isVertical && layout.text.charCodeAt(range.start) >= 0x3000
    ? normaliseRotation(rotation - 90)
    : rotation;
}

function createLine(
  layout: TextLayout,
  range: TextRange,
  pageRect: Rect,
  matrix: Matrix,
  isUpright: boolean,
): TextLine {
  const parts = splitByStyle(layout, range);
  const textParts = parts.filter(({ style }) => !isMathStyle(style));
  const countGlyphs = (isMatch: (style: TextStyle) => boolean): number =>
    parts.reduce(
      (sum, { start, end, style }) => sum + (style && isMatch(style) ? end - start : 0),
      0,
    );
  const { start, end, style } = (textParts.length > 0 ? textParts : parts).reduce(
    (first, second) => (second.end - second.start > first.end - first.start ? second : first),
  );
  const bounds = toBox(transformRect(matrix, pageRect));
  const { top, bottom } =
    isUpright && parts.length > 1
      ? toBox(transformRect(matrix, getGlyphBounds(layout, { start, end })))
      : bounds;
  const text = layout.text.slice(range.start, range.end);
  // Small capitals are often capitals of a smaller size.
  const sizeStyle = /\p{Ll}/u.test(text) || textParts.length === 0 ? style : textParts[0].style;
  const heightPt = isUpright ? bottom - top : bounds.right - bounds.left;
  // The size of a Type 3 font is in arbitrary units.
  const hasSize = style !== null && style.sizePt > heightPt / 4 && style.sizePt < 2 * heightPt;
  const mathGlyphCount = countGlyphs(isMathStyle);
  const minCount = Math.max(1, 0.85 * (range.end - range.start - mathGlyphCount));
  return {
    ...bounds,
    ...(Number.isFinite(heightPt) && { top, bottom }),
    range,
    text,
    pageRect,
    sizePt: hasSize
      ? Math.max(style.sizePt, Math.min(sizeStyle?.sizePt ?? 0, 1.4 * style.sizePt))
      : (bounds.bottom - bounds.top) / HEIGHT_PER_FONT_SIZE,
    isSizeEstimated: !hasSize,
    isBold: countGlyphs(({ isBold }) => isBold) >= minCount,
    isItalic: countGlyphs((part) => part.isItalic && !isMathStyle(part)) >= minCount,
    isMonospace: countGlyphs(({ face }) => face === 'monospace') >= minCount,
    mathGlyphCount,
    isIncomplete: parts.some(
      (part) =>
        part.style?.face === 'symbol' && /[\da-z]/.test(layout.text.slice(part.start, part.end)),
    ),
    isUpright,
  };
}

export function readPageLines(layout: TextLayout): PageLines {
  const spans = splitLineRanges(layout).map((range) => {
    const pageRect = getGlyphBounds(layout, range);
    const direction = getLineDirection(layout, range, pageRect);
    return { range, pageRect, direction, length: range.end - range.start };
  });
  if (spans.length === 0) return { lines: [], direction: 0, rotation: 0 };
  const direction = findDominantValue(spans.map((span) => [span.direction, span.length]));
  const rotation = findDominantValue(
    spans.map(({ range, length }) => [layout.rotations[range.start], length]),
  );
  const matrix = getUprightMatrix(direction);
  const lines = spans.map((span) =>
    // Two glyphs do not show that a line is vertical.
    createLine(
      layout,
      span.range,
      span.pageRect,
      matrix,
      span.direction === direction || (span.length <= 2 && span.direction === rotation),
    ),
  );
  return { lines, direction, rotation };
}

/** The style of most of the text. */
export interface BodyStyle {
  readonly sizePt: number;
  readonly isBold: boolean;
  readonly isMonospace: boolean;
}

export function getBodyStyle(allLines: readonly TextLine[]): BodyStyle {
  // The labels of a diagram can outnumber the text around it.
  const longLines = allLines.filter(
    ({ text, sizePt }) => text.length >= MIN_BODY_LINE_LENGTH && sizePt >= MIN_BODY_SIZE_PT,
  );
  const lines = longLines.length > 2 ? longLines : allLines;
  const sortedLines = [...lines].sort((first, second) => first.sizePt - second.sizePt);
  let remainingLength = lines.reduce((sum, { text }) => sum + text.length, 0) / 2;
  const medianLine = sortedLines.find(({ text }) => (remainingLength -= text.length) <= 0);
  const isMajorityStyle = (key: 'isBold' | 'isMonospace'): boolean =>
    lines.reduce((sum, line) => sum + line.text.length * (line[key] ? 1 : -1), 0) > 0;
  return {
    sizePt: medianLine?.sizePt ?? DEFAULT_SIZE_PT,
    isBold: isMajorityStyle('isBold'),
    isMonospace: isMajorityStyle('isMonospace'),
  };
}

const WORD = /[\p{L}\p{M}]{2,}/gu;
const UNSPACED_TEXT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]{8}/;

/** Whether `line` looks like running text, as opposed to a label, a cell or a formula. */
export function isProse(line: TextLine): boolean {
  if (!line.isUpright || line.right - line.left < 8 * line.sizePt) return false;
  const words = line.text.match(WORD) ?? [];
  return (
    (words.length >= 3 && words.join('').length > 0.45 * line.text.length) ||
    UNSPACED_TEXT.test(line.text)
  );
}
