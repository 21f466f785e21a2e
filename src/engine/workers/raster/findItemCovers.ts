import { getPointBounds, getRectUnion, type Rect } from '../../../domain/geometry/geometry';
import { getItemBounds, isStroke, listDrawCommands } from '../../../domain/items/itemOperations';
import type { PageItem } from '../../../domain/items/pageItems';
import { MIN_COVER_THICKNESS_PT } from '../../../domain/items/ItemDefinition';
import type { CanvasRuntime } from './CanvasRuntime';
import { CoverMask } from './CoverMask';

/** Handwriting and a strike-through are thinner. The search for hidden words covers those. */
const MIN_INK_THICKNESS_PT = 8;
const PIXELS_PER_POINT = 1;

/** A frame that has grown with its text exceeds the bounds of its item. */
function listPaintedBounds(item: PageItem): Rect[] {
  const polylines = listDrawCommands(item).flatMap((command) =>
    command.kind === 'path' ? command.polylines : [],
  );
  return [getItemBounds(item), ...polylines.map(getPointBounds)];
}

/** Returns the parts of the page, in page points, that `items` hide. */
export async function findItemCovers(
  items: readonly PageItem[],
  canvas: CanvasRuntime,
  readImage: (fileId: string) => Promise<Uint8Array>,
): Promise<Rect[]> {
  const findRects = async (group: PageItem[], minThicknessPt: number): Promise<Rect[]> => {
    if (group.length === 0) return [];
    const area = getRectUnion(group.flatMap(listPaintedBounds));
    const mask = await CoverMask.render(group, [area], canvas, readImage, PIXELS_PER_POINT);
    return mask.listSolidRects(minThicknessPt);
  };
  return [
    ...(await findRects(items.filter(isStroke), MIN_INK_THICKNESS_PT)),
    ...(await findRects(
      items.filter((item) => !isStroke(item)),
      MIN_COVER_THICKNESS_PT,
    )),
  ];
}
