import type { Contour } from '../../../../domain/ink/contour';

/** Reused, because a page has hundreds of thousands of samples. */
let samples = new Float64Array(1024);

/**
 * Returns the `x, y` pairs of a polyline within `tolerance` of `contour` multiplied by `scale`.
 * The result is valid until the next call.
 */
export function flattenContour(contour: Contour, scale: number, tolerance: number): Float64Array {
  samples[0] = scale * contour[0];
  samples[1] = scale * contour[1];
  let length = 2;
  for (let offset = 0; offset + 5 < contour.length; offset += 4) {
    const startX = scale * contour[offset];
    const startY = scale * contour[offset + 1];
    const linearX = 2 * (scale * contour[offset + 2] - startX);
    const linearY = 2 * (scale * contour[offset + 3] - startY);
    const quadraticX = scale * contour[offset + 4] - startX - linearX;
    const quadraticY = scale * contour[offset + 5] - startY - linearY;
    // With n equal steps, a chord is at most |quadratic| / (4 n²) from the curve.
    const magnitude = Math.sqrt(quadraticX * quadraticX + quadraticY * quadraticY);
    const stepCount = Math.ceil(Math.sqrt(magnitude / (4 * tolerance))) || 1;
    if (length + 2 * stepCount > samples.length) {
      const grownSamples = new Float64Array(2 * (length + 2 * stepCount));
      grownSamples.set(samples);
      samples = grownSamples;
    }
    for (let step = 1; step < stepCount; step++) {
      const t = step / stepCount;
      samples[length++] = startX + t * (linearX + t * quadraticX);
      samples[length++] = startY + t * (linearY + t * quadraticY);
    }
    samples[length++] = scale * contour[offset + 4];
    samples[length++] = scale * contour[offset + 5];
  }
  return samples.subarray(0, length);
}
