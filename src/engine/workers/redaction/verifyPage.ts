/** Checks a redacted page by what PDFium extracts and renders. It shares no interpreter with the writer. */
import {
  UNIT_SQUARE,
  containsPoint,
  getDistance,
  getRectCenter,
  getRectUnion,
  inflateRect,
  intersectsRect,
  type Point,
  type Rect,
} from '../../../domain/geometry/geometry';
import {
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformPoint,
  transformRect,
  type Matrix,
} from '../../../domain/geometry/matrix';
import { getPageToUserMatrix, getUserToPageMatrix } from '../../../domain/geometry/pageGeometry';
import type { RedactedPage } from '../../rpc/writeJob';
import type { LoadedPage } from '../reader/PageLoader';
import { getScratchMatrix } from '../reader/TextPage';
import { isGlyphHidden, readPageGlyphs, type PageGlyph } from './probes/readPageGlyphs';
import { renderSourcePage, type PageRaster } from './renderPixels';

const OBJECT_TYPES = { path: 2, image: 3, form: 5 };
const FPDF_ANNOT_POPUP = 16;
const MAX_GLYPH_SHIFT_UNITS = 0.5;
/** A cut path keeps the points at which it crosses an area's edge. */
const PATH_EDGE_UNITS = 0.25;
/** An image with larger pixels is a background, whose pixels are all visible outside a mark. */
const MAX_CHECKED_PIXEL_UNITS = 6;
/** Leaves out the antialiased edge of an area. */
const EDGE_PT = 2;
const COMPARISON_SCALE = { pixelsPerPoint: 1, maxSidePx: 1500 };
const INSPECTION_SCALE = { pixelsPerPoint: 2, maxSidePx: 3000 };
/** PDFium snaps glyphs and thin lines to pixels, so only the means of blocks are comparable. */
const BLOCK_SIDE_PX = 8;
const MAX_BLOCK_DIFFERENCE = 40;
/** Allows for JPEG's noise in an even area. */
const MAX_LEVEL_DIFFERENCE = 40;

interface LeafObject {
  readonly handle: number;
  readonly type: number;
  /** To user space. */
  readonly matrix: Matrix;
}

function listLeafObjects({ pdfium, handle: page }: LoadedPage): LeafObject[] {
  const { api } = pdfium;
  const listLeaves = (handle: number, parentMatrix: Matrix): LeafObject[] => {
    const type = api.FPDFPageObj_GetType(handle);
    api.FPDFPageObj_GetMatrix(handle, pdfium.scratch);
    const matrix = multiplyMatrices(getScratchMatrix(pdfium), parentMatrix);
    if (type !== OBJECT_TYPES.form) return [{ handle, type, matrix }];
    return Array.from({ length: api.FPDFFormObj_CountObjects(handle) }, (_, index) =>
      listLeaves(api.FPDFFormObj_GetObject(handle, index), matrix),
    ).flat();
  };
  return Array.from({ length: api.FPDFPage_CountObjects(page) }, (_, index) =>
    listLeaves(api.FPDFPage_GetObject(page, index), IDENTITY_MATRIX),
  ).flat();
}

/** Only an annotation without quadrilaterals is known to fill its rectangle. */
function hasCoveredAnnotation({ pdfium, handle }: LoadedPage, areas: readonly Rect[]): boolean {
  const { api } = pdfium;
  return Array.from({ length: api.FPDFPage_GetAnnotCount(handle) }, (_, index) => {
    const annotation = api.FPDFPage_GetAnnot(handle, index);
    const isSolid =
      api.FPDFAnnot_GetSubtype(annotation) !== FPDF_ANNOT_POPUP &&
      !api.FPDFAnnot_HasKey(annotation, 'QuadPoints') &&
      api.FPDFAnnot_GetRect(annotation, pdfium.scratch);
    const center = getRectCenter(pdfium.getScratchRect());
    api.FPDFPage_CloseAnnot(annotation);
    return isSolid && areas.some((area) => containsPoint(area, center));
  }).includes(true);
}

function hasCoveredVertex(
  { pdfium }: LoadedPage,
  path: LeafObject,
  areas: readonly Rect[],
): boolean {
  const { api, scratch } = pdfium;
  const isCovered = (point: Point, margin: number): boolean[] =>
    areas.map((area) => containsPoint(inflateRect(area, margin), point));
  // A curve has three points, of which only the last lies on it.
  let curvePointCount = 0;
  for (let index = 0; index < api.FPDFPath_CountSegments(path.handle); index++) {
    const segment = api.FPDFPath_GetPathSegment(path.handle, index);
    if (api.FPDFPathSegment_GetType(segment) === 1 && ++curvePointCount % 3 !== 0) continue;
    api.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    const point = transformPoint(path.matrix, {
      x: pdfium.getScratchFloat(0),
      y: pdfium.getScratchFloat(1),
    });
    const isInside = isCovered(point, -PATH_EDGE_UNITS);
    if (!isInside.includes(true)) continue;
    // The edge of one area can lie inside another.
    const isNear = isCovered(point, PATH_EDGE_UNITS);
    if (isNear.every((value, areaIndex) => value === isInside[areaIndex])) return true;
  }
  return false;
}

function hasLevel(
  raster: PageRaster,
  rects: readonly Rect[],
  marginPt: number,
  level: number,
): boolean {
  return rects
    .flatMap((rect) => raster.listRowRanges(inflateRect(rect, -marginPt)))
    .every(([start, end]) =>
      raster.pixels
        .subarray(start, end)
        .every((value) => Math.abs(value - level) <= MAX_LEVEL_DIFFERENCE),
    );
}

/** Renders the images alone, and so without the black boxes. It leaves the other objects hidden. */
function hasCoveredPixel(
  page: LoadedPage,
  objects: readonly LeafObject[],
  rects: readonly Rect[],
): boolean {
  const { pdfium } = page;
  const userToPage = getUserToPageMatrix(page.getFrame());
  let maxPixelSide = 0;
  for (const { handle, type, matrix } of objects) {
    const bounds = transformRect(multiplyMatrices(matrix, userToPage), UNIT_SQUARE);
    let pixelSide = Infinity;
    if (type === OBJECT_TYPES.image && rects.some((rect) => intersectsRect(rect, bounds))) {
      pdfium.api.FPDFImageObj_GetImagePixelSize(handle, pdfium.scratch, pdfium.scratch + 4);
      const [a, b, c, d] = matrix;
      pixelSide = Math.max(
        Math.hypot(a, b) / pdfium.getScratchInteger(0),
        Math.hypot(c, d) / pdfium.getScratchInteger(1),
      );
    }
    if (pixelSide <= MAX_CHECKED_PIXEL_UNITS) maxPixelSide = Math.max(maxPixelSide, pixelSide);
    else pdfium.api.FPDFPageObj_SetIsActive(handle, false);
  }
  if (maxPixelSide === 0) return false;
  return !hasLevel(
    renderSourcePage(page, INSPECTION_SCALE, 1),
    rects,
    EDGE_PT + 1.5 * maxPixelSide,
    255,
  );
}

function hasLostGlyph(expectedGlyphs: readonly PageGlyph[], glyphs: readonly PageGlyph[]): boolean {
  const getRow = ({ origin }: PageGlyph): number => Math.floor(origin.y / MAX_GLYPH_SHIFT_UNITS);
  const originsByRow = new Map<number, Point[]>();
  for (const glyph of glyphs) {
    const origins = originsByRow.get(getRow(glyph)) ?? [];
    origins.push(glyph.origin);
    originsByRow.set(getRow(glyph), origins);
  }
  return !expectedGlyphs.every((glyph) =>
    [0, -1, 1].some((rowOffset) =>
      originsByRow
        .get(getRow(glyph) + rowOffset)
        ?.some((origin) => getDistance(origin, glyph.origin) <= MAX_GLYPH_SHIFT_UNITS),
    ),
  );
}

function hasChangedBlock(
  expected: PageRaster,
  actual: PageRaster,
  ignoredRects: readonly Rect[],
): boolean {
  const { width, height, pixels } = expected;
  for (const [start, end] of ignoredRects.flatMap((rect) =>
    actual.listRowRanges(inflateRect(rect, EDGE_PT)),
  )) {
    pixels.set(actual.pixels.subarray(start, end), start);
  }
  for (let top = 0; top < height; top += BLOCK_SIDE_PX) {
    const sums = new Int32Array(Math.ceil(width / BLOCK_SIDE_PX));
    for (let y = top; y < Math.min(top + BLOCK_SIDE_PX, height); y++) {
      for (let x = 0, offset = y * width; x < width; x++, offset++) {
        sums[Math.floor(x / BLOCK_SIDE_PX)] += pixels[offset] - actual.pixels[offset];
      }
    }
    if (sums.some((sum) => Math.abs(sum) > MAX_BLOCK_DIFFERENCE * BLOCK_SIDE_PX ** 2)) return true;
  }
  return false;
}

/**
 * Returns the first fault of `page`, or null. With `source`, everything outside the areas must be
 * as it was there. Neither page is usable afterwards.
 */
export function findPageFault(
  page: LoadedPage,
  source: LoadedPage | null,
  { rects, unmarkedRects }: RedactedPage,
): string | null {
  const frame = page.getFrame();
  const allRects = [...rects, ...unmarkedRects];
  const areas = allRects.map((rect) => transformRect(getPageToUserMatrix(frame), rect));
  const glyphs = readPageGlyphs(page);
  if (glyphs.some((glyph) => isGlyphHidden(glyph, areas))) return 'a covered glyph remains';
  if (hasCoveredAnnotation(page, areas)) return 'a covered annotation remains';
  const raster = renderSourcePage(page, COMPARISON_SCALE, 1);
  const edgePt =
    EDGE_PT *
    Math.max(1, (frame.userUnit * (frame.cropBox.right - frame.cropBox.left)) / raster.width);
  if (!hasLevel(raster, rects, edgePt, 0)) return 'an area is not black';
  if (source) {
    const sourceGlyphs = readPageGlyphs(source);
    const getBounds = ({ box, outlineBox }: PageGlyph): Rect => getRectUnion([box, outlineBox]);
    const isNear = (glyph: PageGlyph): boolean => {
      const bounds = getBounds(glyph);
      return areas.some((area) => intersectsRect(area, bounds));
    };
    const expectedGlyphs = sourceGlyphs.filter((glyph) => !glyph.isReplacement && !isNear(glyph));
    if (hasLostGlyph(expectedGlyphs, glyphs))
      return 'a glyph outside the areas is lost or has moved';
    const glyphRects = sourceGlyphs
      .filter(isNear)
      .map((glyph) => transformRect(getUserToPageMatrix(frame), getBounds(glyph)));
    const sourceRaster = renderSourcePage(source, COMPARISON_SCALE, 1);
    if (hasChangedBlock(sourceRaster, raster, [...allRects, ...glyphRects]))
      return 'the page differs outside the areas';
  }
  const objects = listLeafObjects(page);
  // The corners of the black boxes lie on the edges of the areas.
  if (
    objects.some(
      (object) => object.type === OBJECT_TYPES.path && hasCoveredVertex(page, object, areas),
    )
  ) {
    return 'a covered path remains';
  }
  return hasCoveredPixel(page, objects, allRects) ? 'covered pixels remain' : null;
}
