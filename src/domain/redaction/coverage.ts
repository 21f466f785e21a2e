/** Decides what redaction areas cover. The file and the user's items follow the same rules. */
import {
  containsPoint,
  inflateRect,
  intersectsRect,
  subtractRect,
  type Rect,
} from '../geometry/geometry';
import { transformPoint, transformRect, type Matrix } from '../geometry/matrix';

const SAMPLE_FRACTIONS = [0.125, 0.375, 0.625, 0.875];
/** A glyph that is hidden less stays legible, so keeping it reveals nothing. */
const MIN_GLYPH_COVERAGE = 0.35;
/** A mark on a line of text overlaps what lies on the next line by up to this part of its height. */
const EDGE_FRACTION = 0.25;
const MAX_EDGE_PT = 4;

/** Samples the fraction of `rect`, transformed by `matrix`, that lies in any of `areas`. */
export function measureCoverage(
  areas: readonly Rect[],
  rect: Rect,
  matrix: Matrix = [1, 0, 0, 1, 0, 0],
): number {
  const bounds = transformRect(matrix, rect);
  const nearAreas = areas.filter((area) => intersectsRect(area, bounds));
  if (nearAreas.length === 0) return 0;
  const samples = SAMPLE_FRACTIONS.flatMap((u) =>
    SAMPLE_FRACTIONS.map((v) =>
      transformPoint(matrix, { x: rect.x + u * rect.width, y: rect.y + v * rect.height }),
    ),
  );
  const coveredSamples = samples.filter((point) =>
    nearAreas.some((area) => containsPoint(area, point)),
  );
  return coveredSamples.length / samples.length;
}

export function coversGlyph(areas: readonly Rect[], rect: Rect, matrix?: Matrix): boolean {
  return measureCoverage(areas, rect, matrix) >= MIN_GLYPH_COVERAGE;
}

export function listUncoveredParts(areas: readonly Rect[], rect: Rect): Rect[] {
  return areas.reduce((parts, area) => parts.flatMap((part) => subtractRect(part, area)), [rect]);
}

/** For what is removed whole, such as an annotation: an overlap of more than its edge. */
export function overlapsObject(areas: readonly Rect[], bounds: Rect): boolean {
  const edgePt = Math.min(MAX_EDGE_PT, EDGE_FRACTION * Math.min(bounds.width, bounds.height));
  const interior = inflateRect(bounds, -edgePt);
  return areas.some((area) => intersectsRect(area, interior));
}
