/**
 * The edge directions that pass within the tolerance of the samples so far, one cone per sample:
 * `x, y` at the lowest and at the highest angle. It is reused, so it holds only the current edge's.
 */
const cones: number[] = [];

/**
 * Fills `cones` for the edges from the last of `vertices`, and returns the offset of the last
 * sample that one can reach. Each sample narrows the cone, so the cost is linear.
 */
function narrowCones(
  vertices: readonly number[],
  samples: ArrayLike<number>,
  firstOffset: number,
  tolerance: number,
): number {
  const originX = vertices[vertices.length - 2];
  const originY = vertices[vertices.length - 1];
  const toleranceSquared = tolerance * tolerance;
  // Zero vectors admit every direction.
  let lowX = 0;
  let lowY = 0;
  let highX = 0;
  let highY = 0;
  let maxDistanceSquared = 0;
  let offset = firstOffset;
  for (; offset < samples.length; offset += 2) {
    const x = samples[offset] - originX;
    const y = samples[offset + 1] - originY;
    const distanceSquared = x * x + y * y;
    if (distanceSquared < maxDistanceSquared) break;
    if (distanceSquared > toleranceSquared) {
      maxDistanceSquared = distanceSquared;
      // The tangents to the circle of radius `tolerance` around the sample.
      const tangentLength = Math.sqrt(distanceSquared - toleranceSquared);
      const lowTangentX = x * tangentLength + y * tolerance;
      const lowTangentY = y * tangentLength - x * tolerance;
      if (lowX * lowTangentY >= lowY * lowTangentX) {
        lowX = lowTangentX;
        lowY = lowTangentY;
      }
      const highTangentX = x * tangentLength - y * tolerance;
      const highTangentY = y * tangentLength + x * tolerance;
      if (highX * highTangentY <= highY * highTangentX) {
        highX = highTangentX;
        highY = highTangentY;
      }
      if (lowX * highY < lowY * highX) break;
    }
    const coneOffset = 2 * (offset - firstOffset);
    cones[coneOffset] = lowX;
    cones[coneOffset + 1] = lowY;
    cones[coneOffset + 2] = highX;
    cones[coneOffset + 3] = highY;
  }
  return offset - 2;
}

/** Appends an integer vertex within `tolerance` of the sample at `offset` and in its cone, if any. */
function appendVertexInCone(
  vertices: number[],
  samples: ArrayLike<number>,
  offset: number,
  coneOffset: number,
  tolerance: number,
): boolean {
  const originX = vertices[vertices.length - 2];
  const originY = vertices[vertices.length - 1];
  const sampleX = samples[offset] - originX;
  const sampleY = samples[offset + 1] - originY;
  const previousX = samples[offset - 2] - originX;
  const previousY = samples[offset - 1] - originY;
  const minLengthSquared = previousX * previousX + previousY * previousY;
  const lowX = cones[coneOffset];
  const lowY = cones[coneOffset + 1];
  const highX = cones[coneOffset + 2];
  const highY = cones[coneOffset + 3];
  // The last vertex is the rounded last sample.
  const radius = offset === samples.length - 2 ? 0 : Math.round(tolerance);
  const centerX = Math.round(sampleX);
  const centerY = Math.round(sampleY);
  let maxLengthSquared = -1;
  let edgeX = 0;
  let edgeY = 0;
  for (let x = centerX - radius; x <= centerX + radius; x++) {
    for (let y = centerY - radius; y <= centerY + radius; y++) {
      if (lowX * y < lowY * x || highX * y > highY * x) continue;
      const lengthSquared = x * x + y * y;
      const isLongest =
        lengthSquared > maxLengthSquared &&
        lengthSquared >= minLengthSquared &&
        (x - sampleX) * (x - sampleX) + (y - sampleY) * (y - sampleY) <= tolerance * tolerance;
      if (!isLongest) continue;
      maxLengthSquared = lengthSquared;
      edgeX = x;
      edgeY = y;
    }
  }
  if (maxLengthSquared >= 0) vertices.push(originX + edgeX, originY + edgeY);
  return maxLengthSquared >= 0;
}

/** Appends the end of the longest edge that starts before `firstOffset`, and returns its sample's offset. */
function appendLongestEdge(
  vertices: number[],
  samples: ArrayLike<number>,
  firstOffset: number,
  tolerance: number,
): number {
  const lastOffset = narrowCones(vertices, samples, firstOffset, tolerance);
  for (let offset = lastOffset; offset > firstOffset; offset -= 2) {
    if (appendVertexInCone(vertices, samples, offset, 2 * (offset - firstOffset), tolerance))
      return offset;
  }
  vertices.push(Math.round(samples[firstOffset]), Math.round(samples[firstOffset + 1]));
  return firstOffset;
}

/**
 * Returns a polyline with few, integer vertices that passes within `tolerance` of each sample.
 * Both polylines are `x, y` pairs, with the same ends after rounding. `tolerance` must exceed the
 * rounding error of 0.71.
 */
export function simplifyPolyline(samples: ArrayLike<number>, tolerance: number): number[] {
  const vertices = [Math.round(samples[0]), Math.round(samples[1])];
  for (let offset = 0; offset < samples.length - 2;) {
    offset = appendLongestEdge(vertices, samples, offset + 2, tolerance);
  }
  return vertices;
}
