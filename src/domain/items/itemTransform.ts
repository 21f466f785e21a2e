/** Moves, scales and copies page items. Every matrix is a uniform scale with a translation and quarter turns. */
import { getRectCenter, getRectUnion, type Point, type Rect } from '../geometry/geometry';
import { multiplyMatrices, transformRect, type Matrix } from '../geometry/matrix';
import {
  getUprightMatrix,
  getWritableRect,
  normaliseRotation,
  type PageGeometry,
  type Rotation,
} from '../geometry/pageGeometry';
import { createId } from '../id';
import { confineToPage } from './confineToPage';
import {
  getDefinition,
  getItemBounds,
  isSelectableItem,
  mapItemReferences,
  transformItem,
} from './itemOperations';
import type { PageItem } from './pageItems';

/** Items taken from a page that was shown at `rotation`. */
export interface ItemGroup {
  readonly items: readonly PageItem[];
  readonly rotation: Rotation;
}

export interface ItemDestination {
  readonly pageId: string;
  readonly geometry: PageGeometry;
  readonly center: Point;
  readonly firstZIndex: number;
}

const MIN_DIAGONAL_PT = 12;

/** A group item is excluded: it may span strokes that are not among `items`. */
export function getGroupBounds(items: readonly PageItem[]): Rect {
  return getRectUnion(items.filter(isSelectableItem).map(getItemBounds));
}

/** Returns the smallest scale from which `items` can be enlarged again with their shape intact. */
export function getMinScale(items: readonly PageItem[]): number {
  const { width, height } = getGroupBounds(items);
  const minScale = items.reduce(
    (scale, item) => Math.max(scale, getDefinition(item).getMinScale?.(item) ?? 0),
    MIN_DIAGONAL_PT / Math.hypot(width, height),
  );
  return Math.min(1, minScale);
}

export function getScalingMatrix(scale: number, { x, y }: Point): Matrix {
  return [scale, 0, 0, scale, x * (1 - scale), y * (1 - scale)];
}

/** Returns copies with new IDs, upright as they were, and reduced if the page is too small for them. */
export function copyItems(
  { items, rotation }: ItemGroup,
  { pageId, geometry, center, firstZIndex }: ItemDestination,
): PageItem[] {
  const bounds = getGroupBounds(items);
  const rotationMatrix = getUprightMatrix(normaliseRotation(rotation - geometry.rotation));
  const rotatedBounds = transformRect(rotationMatrix, bounds);
  const page = getWritableRect(geometry);
  const scale = Math.min(1, page.width / rotatedBounds.width, page.height / rotatedBounds.height);
  const { x, y } = getRectCenter(rotatedBounds);
  const placementMatrix = multiplyMatrices(rotationMatrix, [
    scale,
    0,
    0,
    scale,
    center.x - scale * x,
    center.y - scale * y,
  ]);
  const matrix = confineToPage(placementMatrix, bounds, geometry);
  const newIds = items.map(createId);
  const newIdsById = new Map(items.map(({ id }, index) => [id, newIds[index]]));
  const copies = items.map((item, index) => ({
    ...transformItem(item, matrix),
    id: newIds[index],
    pageId,
    zIndex: firstZIndex + index,
  }));
  return mapItemReferences(copies, { mapItemId: (itemId) => newIdsById.get(itemId) ?? null });
}
