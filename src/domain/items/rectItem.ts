/** The geometry that the definitions of rectangular items share. */
import * as z from 'zod/mini';
import {
  containsPoint,
  getRectCenter,
  getRectUnion,
  inflateRect,
  type Point,
  type Rect,
} from '../geometry/geometry';
import { transformRect, type Matrix } from '../geometry/matrix';
import { normaliseRotation, type OrientedRect } from '../geometry/pageGeometry';
import { UNDRAWN_DEFAULTS } from './ItemDefinition';

interface RectListItem {
  readonly rects: readonly OrientedRect[];
}

interface RectItem {
  readonly rect: OrientedRect;
}

export const rotationSchema = z.literal([0, 90, 180, 270]);

export const orientedRectSchema: z.ZodMiniType<OrientedRect> = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  rotation: rotationSchema,
});

/** Points in the unit square of an `OrientedRect`'s upright content, which move with it. */
export const verticesSchema = z.readonly(z.array(z.object({ x: z.number(), y: z.number() })));

export function getMatrixScale(matrix: Matrix): number {
  return Math.hypot(matrix[0], matrix[1]);
}

function transformOrientedRect(matrix: Matrix, rect: OrientedRect): OrientedRect {
  const rotationDegrees = (Math.atan2(matrix[1], matrix[0]) * 180) / Math.PI;
  return {
    ...transformRect(matrix, rect),
    rotation: normaliseRotation(rect.rotation - rotationDegrees),
  };
}

export function isAnyRectHit(rects: readonly Rect[], point: Point, tolerancePt: number): boolean {
  return rects.some((rect) => containsPoint(inflateRect(rect, tolerancePt), point));
}

export const RECT_GEOMETRY = {
  isGroup: false,
  getBounds: ({ rect }: RectItem): Rect => rect,
  listPartBounds: ({ rect }: RectItem): Rect[] => [rect],
  isHit: ({ rect }: RectItem, point: Point, tolerancePt: number): boolean =>
    isAnyRectHit([rect], point, tolerancePt),
  isEnclosed: ({ rect }: RectItem, isInside: (point: Point) => boolean): boolean =>
    isInside(getRectCenter(rect)),
  applyMatrix: <Item extends RectItem>(item: Item, matrix: Matrix): Item => ({
    ...item,
    rect: transformOrientedRect(matrix, item.rect),
  }),
  getMinScale: null,
  getGroupId: null,
};

export const RECT_LIST_GEOMETRY = {
  getBounds: ({ rects }: RectListItem): Rect => getRectUnion(rects),
  listPartBounds: ({ rects }: RectListItem): readonly Rect[] => rects,
  isHit: ({ rects }: RectListItem, point: Point, tolerancePt: number): boolean =>
    isAnyRectHit(rects, point, tolerancePt),
  applyMatrix: <Item extends RectListItem>(item: Item, matrix: Matrix): Item => ({
    ...item,
    rects: item.rects.map((rect) => transformOrientedRect(matrix, rect)),
  }),
};

/** For an item that only adds text to a comment. Its rectangle locates that comment. */
export const UNDRAWN_RECT_DEFAULTS = {
  ...RECT_GEOMETRY,
  ...UNDRAWN_DEFAULTS,
  isEnclosed: null,
  getNote: ({ rect, noteText }: RectItem & { readonly noteText: string | null }) =>
    ({ type: 'other', color: null, rects: [rect], quotedText: null, noteText }) as const,
  getFileId: null,
};
