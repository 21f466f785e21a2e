/** A page's items in a form that is only good for drawing, and much smaller as JSON. */
import { isStroke } from '../../domain/items/itemOperations';
import type { PageItem, Stroke } from '../../domain/items/pageItems';

export interface ItemRun {
  readonly item: PageItem;
  /** The `encodedPoints` of the strokes that directly follow `item` and have its style. */
  readonly followingPaths: string[];
}

function hasSameStyle(first: Stroke, second: Stroke): boolean {
  return (
    first.tool === second.tool && first.color === second.color && first.widthPt === second.widthPt
  );
}

/** `items` must be ascending by `zIndex`. */
export function groupStrokeRuns(items: readonly PageItem[]): ItemRun[] {
  const runs: ItemRun[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isStroke(run.item) && isStroke(item) && hasSameStyle(run.item, item))
      run.followingPaths.push(item.encodedPoints);
    else runs.push({ item, followingPaths: [] });
  }
  return runs;
}

/** The strokes of a run share its first stroke's `id` and `zIndex`, so a stable sort keeps their order. */
export function expandStrokeRuns(runs: readonly ItemRun[]): PageItem[] {
  return runs.flatMap(({ item, followingPaths }) => [
    item,
    ...followingPaths.map((encodedPoints) => ({ ...item, encodedPoints })),
  ]);
}
