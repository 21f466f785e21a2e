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

/** Whether the point is inside `polygon` by the nonzero rule, or within the tolerance of an edge. */
function coversPoint(polygon: Polygon, x: number, y: number): boolean {
  let windingNumber = 0;
  for (let offset = 0; offset < polygon.length - 2; offset += 2) {
    const pointX = x - polygon[offset];
    const pointY = y - polygon[offset + 1];
    const edgeX = polygon[offset + 2] - polygon[offset];
    const edgeY = polygon[offset + 3] - polygon[offset + 1];
    const projection = (pointX * edgeX + pointY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const distanceSquared = (pointX - fraction * edgeX) ** 2 + (pointY - fraction * edgeY) ** 2;
    if (distanceSquared <= SIMPLIFICATION_TOLERANCE ** 2) return true;
    const crossProduct = edgeX * pointY - pointX * edgeY;
    if (pointY >= 0 && pointY < edgeY && crossProduct > 0) windingNumber++;
    else if (pointY < 0 && pointY >= edgeY && crossProduct < 0) windingNumber--;
  }
  return windingNumber !== 0;
}

function coversSamples(polygon: Polygon, samples: readonly number[]): boolean {
  for (let offset = 0; offset < samples.length; offset += 2) {
    if (!coversPoint(polygon, samples[offset], samples[offset + 1])) return false;
  }
  return true;
}

/** A repeated point gives a contour whose sides have no length. */
function isDot(contour: Contour): boolean {
  return contour[0] === contour[4] && contour[1] === contour[5];
}

/**
 * Returns polygons whose union is within 0.1 pt of that of `contours`. They omit each dot and each
 * cap at a corner that another polygon covers. `scale` is the number of units per unit of `contours`.
 */
export function traceOutline(contours: readonly Contour[], scale: number): Polygon[] {
  const listSamples = (contour: Contour): number[] =>
    flattenContour(contour, scale, FLATTENING_TOLERANCE);
  const polygons: Polygon[] = [];
  for (const contour of contours) {
    if (isDot(contour)) continue;
    const previous = polygons.at(-1);
    const hasCoveredCap =
      previous && coversSamples(previous, listSamples(contour.slice(-START_CAP_LENGTH)));
    const samples = listSamples(hasCoveredCap ? contour.slice(0, 2 - START_CAP_LENGTH) : contour);
    if (hasCoveredCap) samples.push(samples[0], samples[1]);
    polygons.push(simplifyPolyline(samples, SIMPLIFICATION_TOLERANCE));
  }
  for (const samples of contours.filter(isDot).map(listSamples)) {
    if (polygons.some((polygon) => coversSamples(polygon, samples))) continue;
    polygons.push(simplifyPolyline(samples, SIMPLIFICATION_TOLERANCE));
  }
  return polygons;
}
