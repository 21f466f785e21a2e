/** Converts a stroke's outline to polygons with few, integer vertices. */
import type { Contour } from '../../../../domain/ink/contour';
import { flattenContour } from './flattenContour';
import { simplifyPolyline } from './simplifyPolyline';

/** The unit of the vertices. */
export const UNIT_PT = 0.1;
/** In units. Together the two stay below 0.1 pt. Dense samples give the longest edges. */
const FLATTENING_TOLERANCE = 0.02;
const SIMPLIFICATION_TOLERANCE = 0.979;
/** A contour ends with the cap at its start: a point and three quadratic segments. */
const START_CAP_LENGTH = 14;

/** `x, y` pairs, of which the last equals the first. */
export type Polygon = readonly number[];

/** Returns the offsets of the edges that can contain, or be near, a point at the height of a sample. */
function listLevelEdges(polygon: Polygon, samples: Float64Array): number[] {
  let top = Infinity;
  let bottom = -Infinity;
  for (let offset = 1; offset < samples.length; offset += 2) {
    if (samples[offset] < top) top = samples[offset];
    if (samples[offset] > bottom) bottom = samples[offset];
  }
  top -= SIMPLIFICATION_TOLERANCE;
  bottom += SIMPLIFICATION_TOLERANCE;
  const offsets: number[] = [];
  for (let offset = 0; offset < polygon.length - 2; offset += 2) {
    const startY = polygon[offset + 1];
    const endY = polygon[offset + 3];
    if ((startY >= top || endY >= top) && (startY <= bottom || endY <= bottom))
      offsets.push(offset);
  }
  return offsets;
}

/** By the nonzero rule. */
function containsPoint(polygon: Polygon, edges: readonly number[], x: number, y: number): boolean {
  let windingNumber = 0;
  for (const offset of edges) {
    const startY = polygon[offset + 1] - y;
    const endY = polygon[offset + 3] - y;
    if (startY > 0 === endY > 0) continue;
    const crossProduct = (polygon[offset] - x) * endY - (polygon[offset + 2] - x) * startY;
    if (crossProduct > 0 === endY > 0) windingNumber += endY > 0 ? 1 : -1;
  }
  return windingNumber !== 0;
}

function isNearEdge(polygon: Polygon, edges: readonly number[], x: number, y: number): boolean {
  for (const offset of edges) {
    const pointX = x - polygon[offset];
    const pointY = y - polygon[offset + 1];
    const edgeX = polygon[offset + 2] - polygon[offset];
    const edgeY = polygon[offset + 3] - polygon[offset + 1];
    const projection = (pointX * edgeX + pointY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const errorX = pointX - fraction * edgeX;
    const errorY = pointY - fraction * edgeY;
    if (errorX * errorX + errorY * errorY <= SIMPLIFICATION_TOLERANCE ** 2) return true;
  }
  return false;
}

function coversSamples(polygon: Polygon, samples: Float64Array): boolean {
  const edges = listLevelEdges(polygon, samples);
  for (let offset = 0; offset < samples.length; offset += 2) {
    const x = samples[offset];
    const y = samples[offset + 1];
    if (!containsPoint(polygon, edges, x, y) && !isNearEdge(polygon, edges, x, y)) return false;
  }
  return true;
}

/** A repeated point gives a contour whose sides have no length. */
function isDot(contour: Contour): boolean {
  return contour[0] === contour[4] && contour[1] === contour[5];
}

/** Closes `contour` with a straight segment instead. */
function replaceStartCap(contour: Contour): Contour {
  const sides = contour.slice(0, 2 - START_CAP_LENGTH);
  const [endX, endY] = sides.slice(-2);
  sides.push((endX + contour[0]) / 2, (endY + contour[1]) / 2, contour[0], contour[1]);
  return sides;
}

/**
 * Returns polygons whose union is within 0.1 pt of that of `contours`. They omit each dot and each
 * cap at a corner that another polygon covers. `scale` is the number of units per unit of `contours`.
 */
export function traceOutline(contours: readonly Contour[], scale: number): Polygon[] {
  const listSamples = (contour: Contour): Float64Array =>
    flattenContour(contour, scale, FLATTENING_TOLERANCE);
  const polygons: Polygon[] = [];
  for (const contour of contours) {
    if (isDot(contour)) continue;
    const previous = polygons.at(-1);
    const hasCoveredCap =
      previous && coversSamples(previous, listSamples(contour.slice(-START_CAP_LENGTH)));
    const samples = listSamples(hasCoveredCap ? replaceStartCap(contour) : contour);
    polygons.push(simplifyPolyline(samples, SIMPLIFICATION_TOLERANCE));
  }
  for (const dot of contours.filter(isDot)) {
    const samples = listSamples(dot);
    if (polygons.some((polygon) => coversSamples(polygon, samples))) continue;
    polygons.push(simplifyPolyline(samples, SIMPLIFICATION_TOLERANCE));
  }
  return polygons;
}
