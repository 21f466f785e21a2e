import {
  getDistance,
  scalePixelSize,
  type Point,
  type Size,
} from '../../../domain/geometry/geometry';
import { isWholePhoto, PHOTO_CORNERS, type Corners } from '../../../domain/scan/scanSettings';
import { getMatSize, type Mat, type MatScope } from './openCv';

/** A4 and US Letter. A sheet of any other shape gets the area of A4. */
const STANDARD_SIZES_PT: readonly Size[] = [
  { width: 595.28, height: 841.89 },
  { width: 612, height: 792 },
];
const MAX_ASPECT_RATIO_ERROR = 0.035;
const MAX_PAGE_SIDE_PT = 14_400;
/** Of a phone's main camera, relative to the long side of its photos. */
const RELATIVE_FOCAL_LENGTH = 0.8;
/** Interpolation smooths the edges of letters up to this factor, and then only adds bytes. */
const MAX_ENLARGEMENT = 1.5;

function createHomography(scope: MatScope, from: readonly Point[], to: readonly Point[]): Mat {
  const { cv } = scope;
  const [source, target] = [from, to].map((points) => {
    const coordinates = points.flatMap(({ x, y }) => [x, y]);
    return scope.addMat(cv.matFromArray(4, 1, cv.CV_32FC2, coordinates));
  });
  return scope.addMat(cv.getPerspectiveTransform(source, target));
}

/** OpenCV's integer coordinates are the centres of pixels. */
function convertToPixels(corners: Corners, { width, height }: Size): Point[] {
  return corners.map(({ x, y }) => ({ x: x * width - 0.5, y: y * height - 0.5 }));
}

/** Undoes foreshortening: the homography's first two columns are the sheet's axes in space. */
function estimateAspectRatio(scope: MatScope, cornersPx: Point[], { width, height }: Size): number {
  const centredCorners = cornersPx.map(({ x, y }) => ({ x: x - width / 2, y: y - height / 2 }));
  const matrix = createHomography(scope, PHOTO_CORNERS, centredCorners).data64F;
  const focalLengthPx = RELATIVE_FOCAL_LENGTH * Math.max(width, height);
  const [sheetWidth, sheetHeight] = [0, 1].map((column) =>
    Math.hypot(matrix[column], matrix[3 + column], focalLengthPx * matrix[6 + column]),
  );
  return sheetWidth / sheetHeight;
}

/** `tolerance` is the relative error of `aspectRatio`. */
function selectPageSize(aspectRatio: number, tolerance: number): Size {
  const standardSize = STANDARD_SIZES_PT.flatMap((size) => [
    size,
    { width: size.height, height: size.width },
  ]).find(({ width, height }) => Math.abs(width / height / aspectRatio - 1) <= tolerance);
  if (standardSize) return standardSize;
  const [a4] = STANDARD_SIZES_PT;
  const height = Math.sqrt((a4.width * a4.height) / aspectRatio);
  const scale = Math.min(1, MAX_PAGE_SIDE_PT / Math.max(height, height * aspectRatio));
  return { width: scale * height * aspectRatio, height: scale * height };
}

/** Returns the sheet within `corners` as seen from straight above, at up to `resolutionDpi`. */
export function rectifySheet(
  scope: MatScope,
  photo: Mat,
  corners: Corners,
  resolutionDpi: number,
): { image: Mat; sizePt: Size } {
  const { cv } = scope;
  const cornersPx = convertToPixels(corners, getMatSize(photo));
  const isUncropped = isWholePhoto(corners);
  const sizePt = selectPageSize(
    estimateAspectRatio(scope, cornersPx, getMatSize(photo)),
    isUncropped ? 0.002 : MAX_ASPECT_RATIO_ERROR,
  );
  const sourcePixelsPerPoint = Math.max(
    ...cornersPx.map(
      (corner, index) =>
        getDistance(corner, cornersPx[(index + 1) % 4]) /
        (index % 2 === 0 ? sizePt.width : sizePt.height),
    ),
  );
  const pixelsPerPoint = Math.min(
    resolutionDpi / 72,
    sourcePixelsPerPoint * (isUncropped ? 1 : MAX_ENLARGEMENT),
  );
  const sizePx = scalePixelSize(sizePt, pixelsPerPoint);
  if (isUncropped) return { image: scope.resizeImage(photo, sizePx), sizePt };
  const homography = createHomography(scope, cornersPx, convertToPixels(PHOTO_CORNERS, sizePx));
  const size = new cv.Size(sizePx.width, sizePx.height);
  const image = scope.createMat((target) =>
    cv.warpPerspective(photo, target, homography, size, cv.INTER_LINEAR, cv.BORDER_REPLICATE),
  );
  return { image, sizePt };
}
