/** A fingerprint is the grey levels, row by row, of an unrotated page at a small size. */
export const FINGERPRINT_SIDE_PX = 64;

/** Makes two pages without any edge similar, whatever their noise. */
const NOISE_ENERGY = 400;
/** Pages whose grey levels differ by this much on average have a similarity of 0. */
const MAX_MEAN_DIFFERENCE = 128;

/**
 * Returns at most 1, which is the result for equal images. It compares the differences between
 * neighbouring pixels, since all pages of a book have the same margins and lines.
 */
export function compareFingerprints(first: Uint8Array, second: Uint8Array): number {
  if (first.length !== second.length || first.length === 0) return 0;
  let sharedEnergy = NOISE_ENERGY;
  let totalEnergy = NOISE_ENERGY;
  let totalDifference = 0;
  for (let index = 1; index < first.length; index++) {
    const firstGradient = first[index] - first[index - 1];
    const secondGradient = second[index] - second[index - 1];
    sharedEnergy += 2 * firstGradient * secondGradient;
    totalEnergy += firstGradient * firstGradient + secondGradient * secondGradient;
    totalDifference += Math.abs(first[index] - second[index]);
  }
  return Math.min(
    sharedEnergy / totalEnergy,
    1 - totalDifference / first.length / MAX_MEAN_DIFFERENCE,
  );
}
