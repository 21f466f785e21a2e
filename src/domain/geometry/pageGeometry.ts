/**
 * Converts between the five coordinate spaces of a page.
 *
 * - User space: the PDF's own coordinates, y up.
 * - Source points: origin at the top left of the unrotated crop box or paper, y down, UserUnit
 *   applied. The engine uses this space.
 * - Page points: source points with the page's gaps inserted. The origin is the same, so a left or
 *   top margin has negative coordinates. Items and tools use this space.
 * - Displayed points: origin at the top left of the writable rectangle after the page's rotation.
 * - Content points: origin at the top left of an `OrientedRect`'s upright content.
 */
import type { Point, Rect, Size } from './geometry';
import { invertMatrix, multiplyMatrices, type Matrix } from './matrix';

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** The unrotated size of a PDF page or of paper, and the rotation at which it is displayed. */
export interface SourceGeometry {
  readonly widthPt: number;
  readonly heightPt: number;
  readonly rotation: Rotation;
}

/** Between `startPt` and `endPt` on the other axis, a gap begins `shiftPt` later. */
export interface GapDetour {
  readonly startPt: number;
  readonly endPt: number;
  readonly shiftPt: number;
}

/** Moves the source from `offsetPt` on, in source points, by `sizePt` along `axis`. */
export interface PageGap {
  readonly axis: 'x' | 'y';
  readonly offsetPt: number;
  readonly sizePt: number;
  /** They avoid cutting a line in a column whose baselines differ from the adjacent column's. */
  readonly detours?: readonly GapDetour[];
}

/** Clockwise. */
export const PAGE_SIDES = ['left', 'top', 'right', 'bottom'] as const;

export type PageSide = (typeof PAGE_SIDES)[number];

/** Writable area that is added to a source. Sides and axes are those of the unrotated page. */
export interface PageSpace {
  readonly marginsPt: Readonly<Record<PageSide, number>>;
  readonly gaps: readonly PageGap[];
}

/** `widthPt` and `heightPt` exclude `space`: the page's extent is `getWritableRect`. */
export interface PageGeometry extends SourceGeometry {
  readonly space?: PageSpace;
}

/** A rectangle in page points whose content is upright when the page is shown at `rotation`. */
export interface OrientedRect extends Rect {
  readonly rotation: Rotation;
}

export interface PdfPageFrame {
  /** The normalised intersection of CropBox and MediaBox, in user space. */
  readonly cropBox: { left: number; bottom: number; right: number; top: number };
  readonly userUnit: number;
  readonly rotation: Rotation;
}

/** Rounds `degrees` to the nearest quarter turn in [0, 360). */
export function normaliseRotation(degrees: number): Rotation {
  return ((((Math.round(degrees / 90) % 4) + 4) % 4) * 90) as Rotation;
}

export function getFrameGeometry({ cropBox, userUnit, rotation }: PdfPageFrame): SourceGeometry {
  return {
    widthPt: (cropBox.right - cropBox.left) * userUnit,
    heightPt: (cropBox.top - cropBox.bottom) * userUnit,
    rotation,
  };
}

export function getUserToPageMatrix({ cropBox, userUnit }: PdfPageFrame): Matrix {
  return [userUnit, 0, 0, -userUnit, -cropBox.left * userUnit, cropBox.top * userUnit];
}

export function getPageToUserMatrix(frame: PdfPageFrame): Matrix {
  return invertMatrix(getUserToPageMatrix(frame));
}

/** Returns the crop box or the paper, in source points. */
export function getSourceRect({ widthPt, heightPt }: SourceGeometry): Rect {
  'worklet';
  return { x: 0, y: 0, width: widthPt, height: heightPt };
}

/** Returns the page's bounds, with its margins and gaps, in page points. */
export function getWritableRect(geometry: PageGeometry): Rect {
  'worklet';
  if (!geometry.space) return getSourceRect(geometry);
  const { left, top, right, bottom } = geometry.space.marginsPt;
  const size = { x: left + geometry.widthPt + right, y: top + geometry.heightPt + bottom };
  for (const { axis, sizePt } of geometry.space.gaps) size[axis] += sizePt;
  return { x: 0 - left, y: 0 - top, width: size.x, height: size.y };
}

/** Returns the distance from the top left of the writable rectangle to the origin of page points. */
export function getMarginOffset(space?: PageSpace | null): Point {
  return { x: space?.marginsPt.left ?? 0, y: space?.marginsPt.top ?? 0 };
}

export function getDisplayedSize(geometry: PageGeometry): Size {
  'worklet';
  const { width, height } = getWritableRect(geometry);
  return geometry.rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function getPageToDisplayMatrix(geometry: PageGeometry): Matrix {
  'worklet';
  const { x, y, width, height } = getWritableRect(geometry);
  // Subtraction from 0 avoids the -0 that negation produces.
  switch (geometry.rotation) {
    case 0:
      return [1, 0, 0, 1, 0 - x, 0 - y];
    case 90:
      return [0, 1, -1, 0, y + height, 0 - x];
    case 180:
      return [-1, 0, 0, -1, x + width, y + height];
    case 270:
      return [0, -1, 1, 0, 0 - y, x + width];
  }
}

function getRectGeometry({ width, height, rotation }: OrientedRect): PageGeometry {
  return { widthPt: width, heightPt: height, rotation };
}

export function getContentSize(rect: OrientedRect): Size {
  return getDisplayedSize(getRectGeometry(rect));
}

export function getContentToPageMatrix(rect: OrientedRect): Matrix {
  const contentToRect = invertMatrix(getPageToDisplayMatrix(getRectGeometry(rect)));
  return multiplyMatrices(contentToRect, [1, 0, 0, 1, rect.x, rect.y]);
}

/** Returns the matrix from page points to upright points, which has no translation. */
export function getUprightMatrix(rotation: Rotation): Matrix {
  return getPageToDisplayMatrix({ widthPt: 0, heightPt: 0, rotation });
}
