import type { Contour } from '../../../../domain/ink/contour';

const FLATTENING_TOLERANCE_PT = 0.015;
const SIMPLIFICATION_TOLERANCE_PT = 0.048;

/** Returns `x, y` pairs along the quadratic Béziers of `contour`, both ends included. */
function sampleContour(contour: Contour): number[] {
  const samples = [contour[0], contour[1]];
  for (let offset = 0; offset + 5 < contour.length; offset += 4) {
    const startX = contour[offset];
    const startY = contour[offset + 1];
    const linearX = 2 * (contour[offset + 2] - startX);
    const linearY = 2 * (contour[offset + 3] - startY);
    const quadraticX = contour[offset + 4] - startX - linearX;
    const quadraticY = contour[offset + 5] - startY - linearY;
    // With n equal steps, a chord is at most |quadratic| / (4 n²) from the curve.
    const magnitude = Math.sqrt(quadraticX * quadraticX + quadraticY * quadraticY);
    const stepCount = Math.ceil(Math.sqrt(magnitude / (4 * FLATTENING_TOLERANCE_PT))) || 1;
    for (let step = 1; step <= stepCount; step++) {
      const t = step / stepCount;
      samples.push(
        startX + t * (linearX + t * quadraticX),
        startY + t * (linearY + t * quadraticY),
      );
    }
  }
  return samples;
}

/** Douglas–Peucker: appends the retained samples in [`startOffset`, `endOffset`) to `vertices`. */
function appendSimplified(
  vertices: number[],
  samples: readonly number[],
  startOffset: number,
  endOffset: number,
  tolerancePt: number,
): void {
  const startX = samples[startOffset];
  const startY = samples[startOffset + 1];
  const chordX = samples[endOffset] - startX;
  const chordY = samples[endOffset + 1] - startY;
  const inverseLengthSquared = 1 / (chordX * chordX + chordY * chordY || Infinity);
  let maxDistanceSquared = tolerancePt * tolerancePt;
  let splitOffset = -1;
  for (let offset = startOffset + 2; offset < endOffset; offset += 2) {
    const x = samples[offset] - startX;
    const y = samples[offset + 1] - startY;
    const projection = (x * chordX + y * chordY) * inverseLengthSquared;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const errorX = x - fraction * chordX;
    const errorY = y - fraction * chordY;
    const distanceSquared = errorX * errorX + errorY * errorY;
    if (distanceSquared > maxDistanceSquared) {
      maxDistanceSquared = distanceSquared;
      splitOffset = offset;
    }
  }
  if (splitOffset < 0) {
    vertices.push(startX, startY);
    return;
  }
  appendSimplified(vertices, samples, startOffset, splitOffset, tolerancePt);
  appendSimplified(vertices, samples, splitOffset, endOffset, tolerancePt);
}

/** Takes and returns `x, y` pairs. Both ends are kept, and a single point is returned twice. */
export function simplifyPolyline(samples: readonly number[], tolerancePt: number): number[] {
  const vertices: number[] = [];
  const endOffset = samples.length - 2;
  appendSimplified(vertices, samples, 0, endOffset, tolerancePt);
  vertices.push(samples[endOffset], samples[endOffset + 1]);
  return vertices;
}

/** Returns the `x, y` pairs of a polygon within 0.063 pt of `contour`. The last repeats the first. */
export function flattenContour(contour: Contour): number[] {
  return simplifyPolyline(sampleContour(contour), SIMPLIFICATION_TOLERANCE_PT);
}
