import { clampValue } from '../../../domain/geometry/geometry';
import type { Mat, MatScope } from './openCv';

const SIDE_PX = 512;
/** Wider than a line of text at `SIDE_PX`. */
const PRINT_SIDE_PX = 7;
const PAPER_PERCENTILE = 0.85;

/** A small copy of a photo without print and fine texture, in which a sheet is a plain shape. */
export class SheetImage {
  readonly mat: Mat;
  readonly width: number;
  readonly height: number;
  private readonly colors: Uint8Array;
  private readonly paperLevel: number;

  constructor(scope: MatScope, photo: Mat) {
    const { cv } = scope;
    const reducedPhoto = scope.reduceImage(photo, SIDE_PX);
    const closedPhoto = scope.applyMorphology(reducedPhoto, cv.MORPH_CLOSE, PRINT_SIDE_PX);
    this.mat = scope.createMat((target) => cv.medianBlur(closedPhoto, target, 5));
    this.width = this.mat.cols;
    this.height = this.mat.rows;
    this.colors = this.mat.data.slice();
    const centralLevels = Uint8Array.from({ length: 32 * 32 }, (_, index) =>
      this.getGreyLevel(
        this.width * (0.2 + (0.6 * (index % 32)) / 32),
        this.height * (0.2 + (0.6 * (index >> 5)) / 32),
      ),
    ).sort();
    this.paperLevel = centralLevels[Math.floor(PAPER_PERCENTILE * centralLevels.length)] || 1;
  }

  /** A position outside the image has the level of the nearest pixel. */
  getLevel(x: number, y: number, channel: number): number {
    const column = clampValue(Math.round(x), 0, this.width - 1);
    const row = clampValue(Math.round(y), 0, this.height - 1);
    return this.colors[3 * (row * this.width + column) + channel];
  }

  /** The darkest channel, which is low for dark and for coloured surfaces. */
  getGreyLevel(x: number, y: number): number {
    return Math.min(this.getLevel(x, y, 0), this.getLevel(x, y, 1), this.getLevel(x, y, 2));
  }

  /** In [0, 1]: 1 where the surface is as light as the paper in the middle of the photo. */
  getLightness(x: number, y: number): number {
    return Math.min(1, this.getGreyLevel(x, y) / this.paperLevel);
  }
}
