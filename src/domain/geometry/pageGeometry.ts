/**
 * Converts between the four coordinate spaces of a page.
 *
 * - User space: the PDF's own coordinates, y up.
 * - Page points: origin at the top left of the unrotated crop box, y down, UserUnit applied.
 *   All stored geometry and all engine results use this space.
 * - Displayed points: page points after the page's clockwise rotation.
 * - Content points: origin at the top left of an `OrientedRect`'s upright content.
 */
import type { Rect, Size } from './geometry';
import { invertMatrix, multiplyMatrices, type Matrix } from './matrix';

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** The unrotated size of a page, and the rotation at which it is displayed. */
export interface PageGeometry {
  readonly widthPt: number;
  readonly heightPt: number;
  readonly rotation: Rotation;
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

export function getFrameGeometry({ cropBox, userUnit, rotation }: PdfPageFrame): PageGeometry {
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

export function getDisplayedSize({ widthPt, heightPt, rotation }: PageGeometry): Size {
  'worklet';
  return rotation % 180 === 0
    ? { width: widthPt, height: heightPt }
    : { width: heightPt, height: widthPt };
}

export function getPageToDisplayMatrix({ widthPt, heightPt, rotation }: PageGeometry): Matrix {
  'worklet';
  switch (rotation) {
    case 0:
      return [1, 0, 0, 1, 0, 0];
    case 90:
      return [0, 1, -1, 0, heightPt, 0];
    case 180:
      return [-1, 0, 0, -1, widthPt, heightPt];
    case 270:
      return [0, -1, 1, 0, 0, widthPt];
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

export function getPageRect({ widthPt, heightPt }: PageGeometry): Rect {
  'worklet';
  return { x: 0, y: 0, width: widthPt, height: heightPt };
}
