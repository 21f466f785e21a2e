/**
 * Appends the furthest integer vertex whose edge, from the last of `vertices`, passes within
 * `tolerance` of every intermediate sample. Returns the offset of its last sample.
 * Each sample narrows a cone of the edge's possible directions, so the cost is linear.
 */
function appendLongestEdge(
  vertices: number[],
  samples: readonly number[],
  startOffset: number,
  tolerance: number,
): number {
  const originX = vertices[vertices.length - 2];
  const originY = vertices[vertices.length - 1];
  const toleranceSquared = tolerance * tolerance;
  let endOffset = startOffset + 2;
  let edgeX = Math.round(samples[endOffset] - originX);
  let edgeY = Math.round(samples[endOffset + 1] - originY);
  // The directions at the cone's lowest and highest angle. Zero vectors admit every direction.
  let lowX = 0;
  let lowY = 0;
  let highX = 0;
  let highY = 0;
  let maxDistanceSquared = 0;

  for (let offset = endOffset; offset < samples.length; offset += 2) {
    const x = samples[offset] - originX;
    const y = samples[offset + 1] - originY;
    const distanceSquared = x * x + y * y;
    if (distanceSquared < maxDistanceSquared) break;
    if (distanceSquared <= toleranceSquared) continue;

    // The unit tangents to the circle of radius `tolerance` around the sample.
    const parallelScale = Math.sqrt(distanceSquared - toleranceSquared) / distanceSquared;
    const perpendicularScale = tolerance / distanceSquared;
    if (
      lowX * (y * parallelScale - x * perpendicularScale) >=
      lowY * (x * parallelScale + y * perpendicularScale)
    ) {
      lowX = x * parallelScale + y * perpendicularScale;
      lowY = y * parallelScale - x * perpendicularScale;
    }
    if (
      highX * (y * parallelScale + x * perpendicularScale) <=
      highY * (x * parallelScale - y * perpendicularScale)
    ) {
      highX = x * parallelScale - y * perpendicularScale;
      highY = y * parallelScale + x * perpendicularScale;
    }
    if (lowX * highY < lowY * highX) break;

    // A vertex on the cone's axis, beside the curve, allows longer edges than one on the curve.
    const axisX = lowX + highX;
    const axisY = lowY + highY;
    const fraction = (x * axisX + y * axisY) / (axisX * axisX + axisY * axisY);
    const isLast = offset === samples.length - 2;
    const candidateX = Math.round(isLast ? x : fraction * axisX);
    const candidateY = Math.round(isLast ? y : fraction * axisY);
    const isInCone =
      lowX * candidateY >= lowY * candidateX && highX * candidateY <= highY * candidateX;
    const isNearSample = (candidateX - x) ** 2 + (candidateY - y) ** 2 <= toleranceSquared;
    const passesEarlierSamples = candidateX ** 2 + candidateY ** 2 >= maxDistanceSquared;
    maxDistanceSquared = distanceSquared;
    if (isInCone && isNearSample && passesEarlierSamples) {
      endOffset = offset;
      edgeX = candidateX;
      edgeY = candidateY;
    }
  }
  vertices.push(originX + edgeX, originY + edgeY);
  return endOffset;
}

/**
 * Returns a polyline with few, integer vertices that passes within `tolerance` of each sample.
 * Both polylines are `x, y` pairs, with the same ends after rounding. `tolerance` must exceed the
 * rounding error of 0.71.
 */
export function simplifyPolyline(samples: readonly number[], tolerance: number): number[] {
  const vertices = [Math.round(samples[0]), Math.round(samples[1])];
  for (let offset = 0; offset < samples.length - 2;) {
    offset = appendLongestEdge(vertices, samples, offset, tolerance);
  }
  return vertices;
}
