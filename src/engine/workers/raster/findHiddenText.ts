import {
  containsPoint,
  getRectUnion,
  inflateRect,
  intersectsRect,
  type Point,
  type Rect,
} from '../../../domain/geometry/geometry';
import type { OrientedRect } from '../../../domain/geometry/pageGeometry';
import { mapSourceRect } from '../../../domain/geometry/sourceMapping';
import { getItemBounds } from '../../../domain/items/itemOperations';
import { coversGlyph, overlapsObject } from '../../../domain/redaction/coverage';
import { getGlyphRect, getRangeRects } from '../../../domain/text/textGeometry';
import type { TextLayout } from '../../../domain/text/textLayout';
import type { HiddenText, HiddenWordRequest } from '../../rpc/rasterMethods';
import type { LoadedPage } from '../reader/PageLoader';
import { renderTile } from '../rendering/renderPage';
import type { CanvasRuntime } from './CanvasRuntime';
import { CoverMask } from './CoverMask';
import {
  getBand,
  listContrastingPoints,
  listGlyphPoints,
  trimToGlyphs,
  type PageRendering,
} from './glyphPixels';

/** Of a word's glyph pixels. The tip of a descender may show. */
const MIN_HIDDEN_COVERAGE = 0.9;
/** Of a glyph's core band. A page on which none has this much is not rendered. */
const MIN_CANDIDATE_COVERAGE = 0.75;
/** A hidden part of a longer word counts from this length, as do the first digits of a card number. */
const MIN_HIDDEN_RUN_LENGTH = 4;
/** Excludes the border of a form field or text box. */
const BLOCK_INSET_PT = 2.5;
/** Scripts without spaces have no word boundaries, so each of their characters is a word. */
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{M}\p{N}\ufffd])+/gu;

interface HiddenTextContext {
  readonly canvas: CanvasRuntime;
  readImage(fileId: string): Promise<Uint8Array>;
  visitPage<Result>(visitor: (page: LoadedPage) => Result): Promise<Result>;
}

interface Word {
  readonly start: number;
  /** In source points, one per code unit. */
  readonly glyphRects: readonly OrientedRect[];
  readonly rect: OrientedRect;
}

/** Returns the covered fraction of `points`, which lie in `sourceRect`. */
type CoverageFunction = (points: readonly Point[], sourceRect: OrientedRect) => number;

function listWords(layout: TextLayout): Word[] {
  return [...layout.text.matchAll(WORD)].flatMap(({ 0: text, index: start }) => {
    const rects = Array.from({ length: text.length }, (_, index) =>
      getGlyphRect(layout, start + index),
    );
    const firstRect = rects.find((rect) => rect !== null);
    if (!firstRect) return [];
    const glyphRects = rects.map((rect) => rect ?? firstRect);
    return { start, glyphRects, rect: { ...firstRect, ...getRectUnion(glyphRects) } };
  });
}

function renderArea(page: LoadedPage, area: Rect, pixelsPerPoint: number): PageRendering {
  const [x, y, width, height] = [area.x, area.y, area.width, area.height].map((valuePt) =>
    Math.ceil(valuePt * pixelsPerPoint),
  );
  const pixelRect = { x, y, width, height };
  return { bitmap: renderTile(page, { pixelsPerPoint, pixelRect }), pixelRect, pixelsPerPoint };
}

/** Returns "1" for each hidden code unit of `word`, and "0" for the others. */
function classifyGlyphs(
  word: Word,
  rendering: PageRendering,
  measureCoverage: CoverageFunction,
): string {
  const points = listGlyphPoints(rendering, word.rect);
  const isHidden = (rect: OrientedRect): boolean =>
    measureCoverage(
      points.filter((point) => containsPoint(rect, point)),
      rect,
    ) >= MIN_HIDDEN_COVERAGE;
  if (isHidden(word.rect)) return '1'.repeat(word.glyphRects.length);
  return word.glyphRects
    .map((rect) => Number(isHidden(rect)))
    .join('')
    .replace(/1+/g, (run) => (run.length < MIN_HIDDEN_RUN_LENGTH ? '0'.repeat(run.length) : run));
}

function findHiddenRanges(
  layout: TextLayout,
  words: readonly Word[],
  rendering: PageRendering,
  measureCoverage: CoverageFunction,
): HiddenText {
  const ranges: { start: number; end: number }[] = [];
  for (const word of words) {
    for (const { 0: run, index } of classifyGlyphs(word, rendering, measureCoverage).matchAll(
      /1+/g,
    )) {
      const start = word.start + index;
      const previous = ranges.at(-1);
      // The punctuation between two hidden words, as in an email address, is hidden with them.
      const isJoined =
        previous && /^[\p{P}\p{S} ]{0,3}$/u.test(layout.text.slice(previous.end, start));
      if (isJoined) previous.end = start + run.length;
      else ranges.push({ start, end: start + run.length });
    }
  }
  return {
    wordCount: countWords(ranges.map(({ start, end }) => layout.text.slice(start, end))),
    rects: ranges
      .flatMap((range) => getRangeRects(layout, range))
      .map((rect) => trimToGlyphs(rendering, rect)),
  };
}

function countWords(texts: readonly string[]): number {
  return texts.join(' ').match(/\S+/g)?.length ?? 0;
}

/** A strike-through, or handwriting across a line, leaves most pixels of its glyphs uncovered. */
export async function findHiddenText(
  request: HiddenWordRequest,
  { canvas, readImage, visitPage }: HiddenTextContext,
): Promise<HiddenText> {
  const { layout, items, markedRects } = request;
  const toPageRect = <T extends Rect>(sourceRect: T): T => mapSourceRect(request, sourceRect);
  const itemBounds = items.map(getItemBounds);
  const intersectsItems = ({ rect }: { rect: Rect }): boolean => {
    const pageRect = toPageRect(rect);
    return itemBounds.some((bounds) => intersectsRect(bounds, pageRect));
  };
  const overlappedWords = listWords(layout)
    .filter(intersectsItems)
    .filter(
      ({ glyphRects }) => !glyphRects.every((rect) => coversGlyph(markedRects, toPageRect(rect))),
    );
  const blocks = request.blocks.filter(
    (block) =>
      block.text.trim() &&
      intersectsItems(block) &&
      !overlapsObject(markedRects, toPageRect(block.rect)),
  );
  const overlappedRects = [...overlappedWords, ...blocks].map(({ rect }) => toPageRect(rect));
  if (overlappedRects.length === 0) return { wordCount: 0, rects: [] };

  const mask = await CoverMask.render(items, overlappedRects, canvas, readImage);
  const measureBand = (rect: OrientedRect): number =>
    mask.measureCoverage(getBand(toPageRect(rect)));
  const words = overlappedWords.filter(({ glyphRects }) =>
    glyphRects.some((rect) => measureBand(rect) >= MIN_CANDIDATE_COVERAGE),
  );
  if (words.length + blocks.length === 0) return { wordCount: 0, rects: [] };

  const measureCoverage: CoverageFunction = (points, rect) => {
    // Invisible text on a blank background has only its box.
    if (points.length === 0) return measureBand(rect);
    const pageRect = toPageRect(rect);
    const coveredPoints = points.filter(({ x, y }) =>
      mask.isCovered(x + pageRect.x - rect.x, y + pageRect.y - rect.y),
    );
    return coveredPoints.length / points.length;
  };
  return visitPage((page) => {
    const area = getRectUnion([...words, ...blocks].map(({ rect }) => rect));
    const rendering = renderArea(page, area, mask.pixelsPerPoint);
    const { wordCount, rects } = findHiddenRanges(layout, words, rendering, measureCoverage);
    const hiddenBlocks = blocks.filter(({ rect }) => {
      const points = listContrastingPoints(rendering, inflateRect(rect, -BLOCK_INSET_PT));
      return points.length > 0 && measureCoverage(points, rect) >= MIN_HIDDEN_COVERAGE;
    });
    // A field is removed whole, so a small rectangle at its centre preserves the adjacent text.
    const blockRects = hiddenBlocks.map(({ rect }) =>
      inflateRect(rect, -Math.min(rect.width, rect.height) / 3),
    );
    return {
      wordCount: wordCount + countWords(hiddenBlocks.map(({ text }) => text)),
      rects: [...rects, ...blockRects],
    };
  });
}
