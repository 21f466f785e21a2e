/** Moves the items of one old page to where their text is in the new version. */
import { getRectCenter, getRectUnion, type Point, type Rect } from '../../geometry/geometry';
import { IDENTITY_MATRIX, transformPoint, transformRect, type Matrix } from '../../geometry/matrix';
import type { PageGap, PageSpace, SourceGeometry } from '../../geometry/pageGeometry';
import { getGapShiftPt, mapSourceRect, unmapSourceRect } from '../../geometry/sourceMapping';
import { createId } from '../../id';
import { confineToPage } from '../../items/confineToPage';
import { getItemType, transformItem } from '../../items/itemOperations';
import { isTextMarkupType } from '../../items/markTypes';
import type { PageItem, RedactionMark, TextMarkupAnnotation } from '../../items/pageItems';
import { getMatrixScale } from '../../items/rectItem';
import { getVerticalAxis } from '../../space/gaps';
import { findRangesInRects, getRangeRects } from '../../text/textGeometry';
import { getQuotedText } from '../../text/textSelection';
import { NO_INDEX } from '../alignment/IndexMap';
import type { AnchoringContext, Placement, Relocation, VersionPage } from './AnchoringContext';
import { createPiece, groupIntoPieces, type Piece } from './groupIntoPieces';
import { locateText } from './locateText';
import { PageAnchors, type PageTransform } from './PageAnchors';
import type { GapRelocation } from './relocateGaps';

const POSITION_TOLERANCE_PT = 0.05;
const IDENTITY_TOLERANCES: Matrix = [1e-4, 1e-4, 1e-4, 1e-4, 0.05, 0.05];

type TextMark = TextMarkupAnnotation | RedactionMark;

function isTextMarkup(item: PageItem): item is TextMark {
  if (item.kind === 'redaction') return item.origin !== 'area';
  return isTextMarkupType(getItemType(item));
}

function isIdentity(matrix: Matrix): boolean {
  return matrix.every(
    (value, index) => Math.abs(value - IDENTITY_MATRIX[index]) <= IDENTITY_TOLERANCES[index],
  );
}

function haveEqualRects(first: readonly Rect[], second: readonly Rect[]): boolean {
  const isEqual = (rect: Rect, index: number): boolean =>
    (['x', 'y', 'width', 'height'] as const).every(
      (key) => Math.abs(rect[key] - second[index][key]) <= POSITION_TOLERANCE_PT,
    );
  return first.length === second.length && first.every(isEqual);
}

function createShift(axis: PageGap['axis'], shiftPt: number): Matrix {
  return axis === 'x' ? [1, 0, 0, 1, shiftPt, 0] : [1, 0, 0, 1, 0, shiftPt];
}

/** Returns where a gap at `offsetPt` begins, in page points. */
function getGapStart(
  space: PageSpace | undefined,
  { axis, offsetPt }: Omit<PageGap, 'sizePt'>,
): number {
  return (space?.gaps ?? [])
    .filter((gap) => gap.axis === axis && gap.offsetPt < offsetPt)
    .reduce((startPt, gap) => startPt + gap.sizePt, offsetPt);
}

/** Returns the bottom right corner of the PDF's own page, in page points. */
function getSourceEnd({ widthPt, heightPt }: SourceGeometry, space: PageSpace | undefined): Point {
  const end = { x: widthPt, y: heightPt };
  for (const { axis, sizePt } of space?.gaps ?? []) end[axis] += sizePt;
  return end;
}

class PageRelocator {
  private readonly anchors: PageAnchors;
  private readonly space: PageSpace | undefined;

  constructor(
    private readonly context: AnchoringContext,
    private readonly pageIndex: number,
    private readonly page: VersionPage,
    private readonly gapRelocations: readonly GapRelocation[],
  ) {
    this.anchors = new PageAnchors(context, pageIndex, page);
    this.space = context.getSpace('old', pageIndex);
  }

  async relocatePiece({ items, bounds }: Piece): Promise<Relocation> {
    const transform = await this.findTransform(bounds);
    if (!transform) return { oldItems: items, placements: [] };
    const { pageIndex } = transform;
    const { geometry } = await this.context.loadPage('new', pageIndex);
    const space = this.context.getSpace('new', pageIndex);
    const isUnmoved =
      isIdentity(transform.matrix) &&
      geometry.widthPt >= this.page.geometry.widthPt &&
      geometry.heightPt >= this.page.geometry.heightPt;
    const matrix = confineToPage(transform.matrix, bounds, { ...geometry, space });
    const newItems = isUnmoved ? items : items.map((item) => transformItem(item, matrix));
    return { oldItems: items, placements: [{ pageIndex, items: newItems }] };
  }

  async relocateMarkup(markup: TextMark): Promise<Relocation> {
    const { context, space } = this;
    const { alignment } = context;
    const { layout } = this.page;
    const sourceRects = markup.rects.map((rect) => unmapSourceRect({ space }, rect));
    const oldRanges = findRangesInRects(layout, sourceRects);
    const isOnImage = alignment.words.new.texts[this.anchors.matchIndex]?.trim() === '';
    if (oldRanges.length === 0 || isOnImage) return this.relocatePiece(createPiece([markup]));

    const oldRects = oldRanges
      .flatMap((range) => getRangeRects(layout, range))
      .map((rect) => mapSourceRect({ space }, rect));
    const newRanges = locateText(alignment, this.pageIndex, oldRanges);
    const placements: Placement[] = [];
    for (const pageIndex of new Set(newRanges.map((range) => range.pageIndex))) {
      const { layout: newLayout } = await context.loadPage('new', pageIndex);
      const newRects = newRanges
        .filter((range) => range.pageIndex === pageIndex)
        .flatMap((range) => getRangeRects(newLayout, range));
      if (newRects.length === 0) continue;
      const newSpace = context.getSpace('new', pageIndex);
      const pageRects = newRects.map((rect) => mapSourceRect({ space: newSpace }, rect));
      const rects = haveEqualRects(oldRects, pageRects) ? markup.rects : pageRects;
      const quotedText =
        markup.kind === 'redaction' ? markup.quotedText : getQuotedText(newLayout, newRects);
      const isUnchanged = rects === markup.rects && quotedText === markup.quotedText;
      const item = isUnchanged ? markup : { ...markup, rects, quotedText };
      // A mark that now crosses a page break continues as a second mark, without the note.
      const continuation = placements.length > 0 && { ...item, id: createId(), noteText: null };
      placements.push({ pageIndex, items: [continuation || item] });
    }
    if (placements.length > 0) return { oldItems: [markup], placements };
    // What has replaced the marked text is likely to be as private, and no note may quote it.
    if (markup.kind === 'redaction') return this.relocatePiece(createPiece([markup]));
    const quotedText = getQuotedText(layout, sourceRects);
    const position = await this.findFallbackPosition(getRectUnion(markup.rects));
    return { oldItems: [markup], placements, missingText: { quotedText, position } };
  }

  private async findFallbackPosition(
    rect: Rect,
  ): Promise<{ pageIndex: number; rect: Rect } | null> {
    const pageIndex = this.context.alignment.successorIndexes[this.pageIndex];
    if (pageIndex === NO_INDEX) return null;
    const transform = await this.anchors.findTransform(rect);
    return transform
      ? { pageIndex: transform.pageIndex, rect: transformRect(transform.matrix, rect) }
      : { pageIndex, rect };
  }

  /** What is written in a gap moves with that gap, and what is in a margin stays in it. */
  private async findTransform(bounds: Rect): Promise<PageTransform | null> {
    const center = getRectCenter(bounds);
    for (const { oldGap, pageIndex, gap } of this.gapRelocations) {
      const startPt = getGapStart(this.space, oldGap) + getGapShiftPt(oldGap, center);
      if (center[gap.axis] < startPt || center[gap.axis] > startPt + gap.sizePt) continue;
      const newStartPt =
        getGapStart(this.context.getSpace('new', pageIndex), gap) + getGapShiftPt(gap, center);
      return { pageIndex, matrix: createShift(gap.axis, newStartPt - startPt) };
    }
    const oldEnd = getSourceEnd(this.page.geometry, this.space);
    const isInMargin = (axis: PageGap['axis']): boolean =>
      center[axis] < 0 || center[axis] > oldEnd[axis];
    const transform = isInMargin(getVerticalAxis(this.page.geometry).axis)
      ? await this.anchors.getPageTransform()
      : await this.anchors.findTransform(bounds);
    if (!transform || !(isInMargin('x') || isInMargin('y'))) return transform;

    const { pageIndex, matrix } = transform;
    const { geometry } = await this.context.loadPage('new', pageIndex);
    const newEnd = getSourceEnd(geometry, this.context.getSpace('new', pageIndex));
    // A margin keeps its width, so what is in it cannot grow with the page.
    const scale = Math.min(1, getMatrixScale(matrix));
    const getTranslation = (axis: PageGap['axis']): number => {
      if (!isInMargin(axis)) return transformPoint(matrix, center)[axis] - scale * center[axis];
      return center[axis] < 0 ? 0 : newEnd[axis] - scale * oldEnd[axis];
    };
    return { pageIndex, matrix: [scale, 0, 0, scale, getTranslation('x'), getTranslation('y')] };
  }
}

/**
 * Returns one result for each text markup, and one for each piece of the other items. An item keeps
 * its ID. Form values follow their field's name instead: see `relocateFormValues`.
 */
export async function relocateItems(
  context: AnchoringContext,
  oldPageIndex: number,
  items: readonly PageItem[],
  gapRelocations: readonly GapRelocation[] = [],
): Promise<Relocation[]> {
  if (items.length === 0) return [];
  const page = await context.loadPage('old', oldPageIndex);
  const relocator = new PageRelocator(context, oldPageIndex, page, gapRelocations);
  const pieces = groupIntoPieces(items.filter((item) => !isTextMarkup(item)));
  return Promise.all([
    ...items.filter(isTextMarkup).map((markup) => relocator.relocateMarkup(markup)),
    ...pieces.map((piece) => relocator.relocatePiece(piece)),
  ]);
}
