import { clampValue, type Point } from '../../../domain/geometry/geometry';
import { getDotProduct, type Line } from './findLines';
import type { SheetImage } from './SheetImage';

/** Distances from the line at which its two sides are compared. */
const NEAR_PX = 2.5;
const FAR_PX = 6.5;
/** Averaging signed steps along the line cancels texture. */
const WINDOW_RADIUS_PX = 5;
/** Steps between these levels go from no evidence to full evidence. */
const NOISE_STEP = 1.5;
const CLEAR_STEP = 5;
/** Paper is seldom darker than what it lies on. */
const DARKER_SHEET_WEIGHT = 0.7;
/** A dark line, such as a joint of tiles or a printed frame, has the same surface on both sides. */
const DARK_LINE_WEIGHT = 0.5;
const MAX_DARK_LINE_WIDTH_PX = 11;
/** Only a flat scan or a screenshot is this white. A darker shape on it is print. */
const CLIPPED_LEVEL = 252;

/** In [0, 1]: how much the surfaces beside a point of a line suggest paper on a table. */
function getEdgeWeight(image: SheetImage, { x, y }: Point, normal: Point): number {
  const [inside, outside, farOutside] = [4, -3, -MAX_DARK_LINE_WIDTH_PX].map((distancePx) =>
    image.getGreyLevel(x + distancePx * normal.x, y + distancePx * normal.y),
  );
  if (outside >= CLIPPED_LEVEL) return 0;
  const isDarkLine = outside < 0.85 * Math.min(inside, farOutside) && farOutside > 0.8 * inside;
  const lightness = image.getLightness(x + 4 * normal.x, y + 4 * normal.y);
  return Math.sqrt(lightness) * (isDarkLine ? DARK_LINE_WEIGHT : 1);
}

/** A line as a possible side of a sheet, which lies in the direction of its normal. */
export class SheetSide implements Line {
  /** Indexed by position along the line, plus `radiusPx`. */
  private readonly cumulativeEvidence: Float32Array;
  private readonly radiusPx: number;

  /** `fixedEvidence` is for a side of the photo itself, beyond which a sheet may continue. */
  constructor(
    image: SheetImage,
    readonly normal: Point,
    readonly offset: number,
    readonly fixedEvidence: number | null = null,
  ) {
    this.radiusPx = Math.ceil(Math.hypot(image.width, image.height));
    this.cumulativeEvidence = new Float32Array(2 * this.radiusPx + 1);
    if (fixedEvidence === null) this.collectEvidence(image);
  }

  /** Increases clockwise around the sheet. */
  getPosition({ x, y }: Point): number {
    return getDotProduct({ x: -y, y: x }, this.normal);
  }

  /** Sums the evidence, which is up to 1 per pixel, between two positions. */
  sumEvidence(startPosition: number, endPosition: number): number {
    if (this.fixedEvidence !== null) return this.fixedEvidence * (endPosition - startPosition);
    return this.readCumulativeEvidence(endPosition) - this.readCumulativeEvidence(startPosition);
  }

  private readCumulativeEvidence(position: number): number {
    const { cumulativeEvidence, radiusPx } = this;
    return cumulativeEvidence[clampValue(Math.round(position) + radiusPx, 0, 2 * radiusPx)];
  }

  private collectEvidence(image: SheetImage): void {
    const { normal, offset, radiusPx, cumulativeEvidence } = this;
    const { length } = cumulativeEvidence;
    const cumulativeSteps = [0, 1, 2].map(() => new Float32Array(length));
    const weights = new Float32Array(length);
    for (let index = 1; index < length; index++) {
      const x = offset * normal.x + (index - radiusPx) * normal.y;
      const y = offset * normal.y - (index - radiusPx) * normal.x;
      const isVisible = x >= 0 && y >= 0 && x < image.width && y < image.height;
      const getStep = (distancePx: number, channel: number): number =>
        image.getLevel(x + distancePx * normal.x, y + distancePx * normal.y, channel) -
        image.getLevel(x - distancePx * normal.x, y - distancePx * normal.y, channel);
      cumulativeSteps.forEach((steps, channel) => {
        // Subtracting the slope further out leaves nothing of a shadow's soft edge.
        const step = isVisible
          ? 1.625 * getStep(NEAR_PX, channel) - 0.625 * getStep(FAR_PX, channel)
          : 0;
        steps[index] = steps[index - 1] + step;
      });
      if (isVisible) weights[index] = getEdgeWeight(image, { x, y }, normal);
    }
    for (let index = 1; index < length; index++) {
      const start = Math.max(0, index - WINDOW_RADIUS_PX);
      const end = Math.min(length - 1, index + WINDOW_RADIUS_PX);
      let strength = 0;
      for (const steps of cumulativeSteps) {
        const step = (steps[end] - steps[start]) / (end - start);
        const stepConfidence = clampValue(
          (Math.abs(step) - NOISE_STEP) / (CLEAR_STEP - NOISE_STEP),
          0,
          1,
        );
        strength = Math.max(
          strength,
          step > 0 ? stepConfidence : DARKER_SHEET_WEIGHT * stepConfidence,
        );
      }
      cumulativeEvidence[index] = cumulativeEvidence[index - 1] + weights[index] * strength;
    }
  }
}
