import type { PagePointer } from '../../../canvas/input/pagePointer';
import type { DocumentModel } from '../../../documents/DocumentModel';
import type { PageContent } from '../../../documents/PageContent';
import type { AudioClip } from '../../../domain/entities';
import { getDistanceToStroke } from '../../../domain/ink/strokeGeometry';
import { getAudioLink, type AudioPosition } from '../../../domain/items/audioLink';
import { isItemHit } from '../../../domain/items/itemOperations';
import type { PageItem, Stroke } from '../../../domain/items/pageItems';
import { sortInDrawingOrder } from '../../../domain/rendering/displayList';
import { INPUT_PRIORITY } from '../../../editor/tools/InputHandler';
import type { Tool } from '../../../editor/tools/Tool';

interface ReviewedAudio {
  readonly clips: readonly AudioClip[];
  playItem(link: AudioPosition, pageId: string): void;
}

/** A stroke within the first radius precedes the mark or photo beneath it. */
const TAP_RADII_DP = [8, 22];

/** Returns the item nearest to a tap, among those added during one of `clips`. */
function findTappedItem(
  content: PageContent,
  { point, scale }: PagePointer,
  clips: readonly AudioClip[],
): PageItem | undefined {
  const segment = { start: point, end: point };
  const hasAudio = (item: PageItem): boolean => {
    const link = getAudioLink(item);
    return clips.some(({ id }) => id === link?.clipId);
  };
  // To the centre line, so that a wide highlight does not mask the word under it.
  const getDistancePt = (stroke: Stroke): number =>
    getDistanceToStroke(stroke, segment) + stroke.widthPt / 2;
  const objects = sortInDrawingOrder(content.objects.filter(hasAudio));
  for (const radiusDp of TAP_RADII_DP) {
    const item =
      content.strokeIndex
        .findIntersectingStrokes(segment, radiusDp / scale)
        .filter(hasAudio)
        .sort((first, second) => getDistancePt(first) - getDistancePt(second))
        .at(0) ??
      objects.findLast((object) => isItemHit(object, point, (radiusDp - TAP_RADII_DP[0]) / scale));
    if (item) return item;
  }
  return undefined;
}

/** Plays the recording from the time at which a tapped item was added. */
export class ReviewTool implements Tool {
  readonly input = 'none';
  readonly priority = INPUT_PRIORITY.tool;
  readonly targets = { annotations: 'activateIcons' } as const;

  constructor(
    private readonly model: DocumentModel,
    private readonly audio: ReviewedAudio,
  ) {}

  handleTap(pointer: PagePointer): boolean {
    const content = this.model.contents.getContent(pointer.pageId);
    const item = content && findTappedItem(content, pointer, this.audio.clips);
    const link = item && getAudioLink(item);
    if (link) this.audio.playItem(link, pointer.pageId);
    return !!link;
  }
}
