/** Keeps each inserted space after the line that it followed. */
import { getRectCenter } from '../../geometry/geometry';
import type { PageGap } from '../../geometry/pageGeometry';
import { getGapShiftPt } from '../../geometry/sourceMapping';
import { getVerticalAxis } from '../../space/gaps';
import { getInterval } from '../../space/pageSpace';
import { fitGapToLines } from '../../space/snapGap';
import type { TextLayout } from '../../text/textLayout';
import { NO_INDEX } from '../alignment/IndexMap';
import type { AnchoringContext } from './AnchoringContext';
import { PageAnchors, type AnchorWord } from './PageAnchors';

/** On a page without a match, a gap farther from any remaining word belongs to none. */
const MAX_DISTANCE_PT = 72;
/** Distance to a word on the far side of the gap counts this much more. */
const FOLLOWING_WORD_PENALTY_PT = 36;
const DETOUR_PENALTY_PT = 24;

export interface GapRelocation {
  readonly oldGap: PageGap;
  readonly pageIndex: number;
  readonly gap: PageGap;
}

function haveEqualBoxes({ boxes }: TextLayout, other: TextLayout): boolean {
  return (
    boxes.length === other.boxes.length &&
    boxes.every((value, index) => value === other.boxes[index])
  );
}

async function relocateGap(
  context: AnchoringContext,
  oldLayout: TextLayout,
  anchors: PageAnchors,
  oldGap: PageGap,
): Promise<GapRelocation | null> {
  const { axis, offsetPt } = oldGap;
  const isBefore = ({ rect }: AnchorWord): boolean =>
    getRectCenter(rect)[axis] < offsetPt + getGapShiftPt(oldGap, getRectCenter(rect));
  let anchor: AnchorWord | null = null;
  let minDistancePt = anchors.matchIndex === NO_INDEX ? MAX_DISTANCE_PT : Infinity;
  for (const word of anchors.words) {
    const center = getRectCenter(word.rect);
    // A detour leads around the column beside the one in which the gap was opened.
    const isBesideDetour = getGapShiftPt(oldGap, center) !== 0;
    const distancePt =
      Math.round(Math.abs(offsetPt - center[axis])) +
      (isBesideDetour ? DETOUR_PENALTY_PT : 0) +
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
  const edge = isBefore(anchor) ? 'endPt' : 'startPt';
  const [oldEdgePt, newEdgePt] = positions.map(({ line }) => getInterval(line, axis)[edge]);
  const { pageIndex, word } = positions[1];
  const { geometry, layout } = await context.loadPage('new', pageIndex);
  const isSamePage = oldEdgePt === newEdgePt && haveEqualBoxes(layout, oldLayout);
  if (isSamePage) return { oldGap, pageIndex, gap: oldGap };
  // A gap at some distance from its line keeps that distance, unless the line has moved.
  const point = { ...getRectCenter(word), [axis]: oldEdgePt === newEdgePt ? offsetPt : newEdgePt };
  const cut =
    getVerticalAxis(geometry).axis === axis
      ? fitGapToLines(geometry, layout, point)
      : { offsetPt: point[axis] };
  return { oldGap, pageIndex, gap: { axis, sizePt: oldGap.sizePt, ...cut } };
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
  const relocations = await Promise.all(
    gaps.map((gap) => relocateGap(context, page.layout, anchors, gap)),
  );
  return relocations.filter((relocation) => relocation !== null);
}
