import type { PagePointer } from '../../../canvas/input/pagePointer';
import type { PageContent } from '../../../documents/PageContent';
import type { AudioClip } from '../../../domain/entities';
import { getDistanceToStroke } from '../../../domain/ink/strokeGeometry';
import type { Stroke } from '../../../domain/items/pageItems';

const TAP_RADIUS_DP = 22;

/** Returns the stroke nearest to a tap, among those written during one of `clips`. */
export function findTappedStroke(
  content: PageContent,
  { point, scale }: PagePointer,
  clips: readonly AudioClip[],
): Stroke | undefined {
  const segment = { start: point, end: point };
  // To the centre line, so that a wide highlight does not mask the word under it.
  const getDistancePt = (stroke: Stroke): number =>
    getDistanceToStroke(stroke, segment) + stroke.widthPt / 2;
  return content.strokeIndex
    .findIntersectingStrokes(segment, TAP_RADIUS_DP / scale)
    .filter(({ audioClipId }) => clips.some(({ id }) => id === audioClipId))
    .sort((first, second) => getDistancePt(first) - getDistancePt(second))
    .at(0);
}
