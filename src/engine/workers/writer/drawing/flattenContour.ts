import type { Contour } from '../../../../domain/ink/contour';

/** Returns the `x, y` pairs of a polyline within `tolerance` of `contour` multiplied by `scale`. */
export function flattenContour(contour: Contour, scale: number, tolerance: number): number[] {
  const samples = [scale * contour[0], scale * contour[1]];
  for (let offset = 0; offset + 5 < contour.length; offset += 4) {
    const startX = scale * contour[offset];
    const startY = scale * contour[offset + 1];
    const linearX = 2 * (scale * contour[offset + 2] - startX);
    const linearY = 2 * (scale * contour[offset + 3] - startY);
    const quadraticX = scale * contour[offset + 4] - startX - linearX;
    const quadraticY = scale * contour[offset + 5] - startY - linearY;
    // With n equal steps, a chord is at most |quadratic| / (4 n²) from the curve.
    const magnitude = Math.sqrt(quadraticX * quadraticX + quadraticY * quadraticY);
    const stepCount = Math.ceil(Math.sqrt(magnitude / (4 * tolerance)));
    for (let step = 1; step < stepCount; step++) {
      const t = step / stepCount;
      samples.push(
        startX + t * (linearX + t * quadraticX),
        startY + t * (linearY + t * quadraticY),
      );
    }
    samples.push(scale * contour[offset + 4], scale * contour[offset + 5]);
  }
  return samples;
}
