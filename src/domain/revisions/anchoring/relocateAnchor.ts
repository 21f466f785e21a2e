import { getRectUnion } from '../../geometry/geometry';
import { excerptAnchor } from '../../items/excerptAnchor';
import type { ExcerptAnchor } from '../../items/pageItems';
import { findRangesInRects, getRangeRects } from '../../text/textGeometry';
import type { AnchoringContext, Placement } from './AnchoringContext';
import { locateText } from './locateText';
import { PageAnchors } from './PageAnchors';

/** Moves an anchor to its text, or else with what surrounded it. Null if its page is gone. */
export async function relocateAnchor(
  context: AnchoringContext,
  oldPageIndex: number,
  anchor: ExcerptAnchor,
): Promise<Placement | null> {
  const page = await context.loadPage('old', oldPageIndex);
  const oldRanges = anchor.target === 'text' ? findRangesInRects(page.layout, anchor.rects) : [];
  const ranges = oldRanges.length > 0 ? locateText(context.alignment, oldPageIndex, oldRanges) : [];
  if (ranges.length > 0) {
    const { pageIndex } = ranges[0];
    const { layout } = await context.loadPage('new', pageIndex);
    const rects = ranges
      .filter((range) => range.pageIndex === pageIndex)
      .flatMap((range) => getRangeRects(layout, range));
    if (rects.length > 0) return { pageIndex, items: [{ ...anchor, rects }] };
  }
  // An anchor is in source points, which are those of a page without gaps.
  const anchors = new PageAnchors({ ...context, getSpace: () => undefined }, oldPageIndex, page);
  const transform = await anchors.findTransform(getRectUnion(anchor.rects));
  if (!transform) return null;
  const { pageIndex, matrix } = transform;
  const isOnImage = context.alignment.words.new.texts[pageIndex].trim() === '';
  const target = oldRanges.length > 0 && !isOnImage ? 'removedText' : anchor.target;
  return { pageIndex, items: [{ ...excerptAnchor.applyMatrix(anchor, matrix), target }] };
}
