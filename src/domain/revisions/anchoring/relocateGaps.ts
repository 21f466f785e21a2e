/** Keeps each inserted space after the line that it followed. */
import { getRectCenter, type Rect } from '../../geometry/geometry';
import type { PageGap } from '../../geometry/pageGeometry';
import { NO_INDEX } from '../alignment/IndexMap';
import type { AnchoringContext } from './AnchoringContext';
import { PageAnchors, type AnchorWord } from './PageAnchors';

/** On a page without a match, a gap farther from any remaining word belongs to none. */
const MAX_DISTANCE_PT = 72;
/** Distance to a word on the far side of the gap counts this much more. */
const FOLLOWING_WORD_PENALTY_PT = 36;

export interface GapRelocation {
  readonly oldGap: PageGap;
  readonly pageIndex: number;
  readonly gap: PageGap;
}

function getEdge(rect: Rect, axis: PageGap['axis'], isEnd: boolean): number {
  return rect[axis] + (isEnd ? rect[axis === 'x' ? 'width' : 'height'] : 0);
}

async function relocateGap(anchors: PageAnchors, oldGap: PageGap): Promise<GapRelocation | null> {
  const { axis, offsetPt } = oldGap;
  const isBefore = ({ rect }: AnchorWord): boolean => getRectCenter(rect)[axis] < offsetPt;
  let anchor: AnchorWord | null = null;
  let minDistancePt = anchors.matchIndex === NO_INDEX ? MAX_DISTANCE_PT : Infinity;
  for (const word of anchors.words) {
    const distancePt =
      Math.round(Math.abs(offsetPt - getRectCenter(word.rect)[axis])) +
      (isBefore(word) ? 0 : FOLLOWING_WORD_PENALTY_PT);
    // The last word of the line before the gap, or else the first of the line after it.
    if (distancePt < minDistancePt || (distancePt === minDistancePt && isBefore(word)))
      [anchor, minDistancePt] = [word, distancePt];
  }
  const positions = anchor && (await anchors.loadPositions(anchor));
  if (!anchor || !positions) {
    const pageIndex = anchors.matchIndex;
    return pageIndex === NO_INDEX ? null : { oldGap, pageIndex, gap: oldGap };
  }
  const isEnd = isBefore(anchor);
  const [oldEdgePt, newEdgePt] = positions.map(({ line }) => getEdge(line, axis, isEnd));
  // At its old distance from a line that has moved, the gap could divide the next line.
  const gap = oldEdgePt === newEdgePt ? oldGap : { ...oldGap, offsetPt: newEdgePt };
  return { oldGap, pageIndex: positions[1].pageIndex, gap };
}

/** Omits a gap that has no position in the new version. It reads no space of a new page. */
export async function relocateGaps(
  context: AnchoringContext,
  oldPageIndex: number,
): Promise<GapRelocation[]> {
  const gaps = context.getSpace('old', oldPageIndex)?.gaps ?? [];
  if (gaps.length === 0) return [];
  const page = await context.loadPage('old', oldPageIndex);
  const anchors = new PageAnchors(context, oldPageIndex, page);
  const relocations = await Promise.all(gaps.map((gap) => relocateGap(anchors, gap)));
  return relocations.filter((relocation) => relocation !== null);
}
