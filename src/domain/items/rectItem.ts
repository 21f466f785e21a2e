/** The geometry that the definitions of rectangular items share. */
import * as z from 'zod/mini';
import {
  containsPoint,
  getRectCenter,
  inflateRect,
  type Point,
  type Rect,
} from '../geometry/geometry';
import { transformRect, type Matrix } from '../geometry/matrix';
import { normaliseRotation, type OrientedRect } from '../geometry/pageGeometry';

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

export function transformOrientedRect(matrix: Matrix, rect: OrientedRect): OrientedRect {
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

/** For an item that only adds text to a comment. Its rectangle locates that comment. */
export const UNDRAWN_RECT_DEFAULTS = {
  ...RECT_GEOMETRY,
  isHit: (): boolean => false,
  isEnclosed: null,
  getLayer: () => 'objects' as const,
  listDrawCommands: (): [] => [],
  getCoverage: () => 'sparse' as const,
  getNote: ({ rect, noteText }: RectItem & { readonly noteText: string | null }) =>
    ({ type: 'other', color: null, rects: [rect], quotedText: null, noteText }) as const,
  getFileId: null,
};
