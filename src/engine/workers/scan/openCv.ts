import type * as OpenCvModule from '@techstark/opencv-js';
import { scalePixelSize, type Size } from '../../../domain/geometry/geometry';

export type OpenCv = typeof OpenCvModule;
export type Mat = OpenCvModule.Mat;

/** Owns the matrices of one operation, which are on OpenCV's heap and are never collected. */
export class MatScope {
  private readonly mats: Mat[] = [];

  constructor(readonly cv: OpenCv) {}

  /** Returns a new matrix that `writeMat` has filled. */
  createMat(writeMat: (target: Mat) => void): Mat {
    const mat = this.addMat(new this.cv.Mat());
    writeMat(mat);
    return mat;
  }

  addMat(mat: Mat): Mat {
    this.mats.push(mat);
    return mat;
  }

  convertColor(source: Mat, code: number): Mat {
    return this.createMat((target) => this.cv.cvtColor(source, target, code));
  }

  resizeImage(source: Mat, { width, height }: Size): Mat {
    const { cv } = this;
    const interpolation = width < source.cols ? cv.INTER_AREA : cv.INTER_LINEAR;
    return this.createMat((target) =>
      cv.resize(source, target, new cv.Size(width, height), 0, 0, interpolation),
    );
  }

  /** Never enlarges. */
  reduceImage(source: Mat, maxSidePx: number): Mat {
    const scale = maxSidePx / Math.max(source.cols, source.rows);
    return scale < 1 ? this.resizeImage(source, scalePixelSize(getMatSize(source), scale)) : source;
  }

  applyMorphology(source: Mat, operation: number, sidePx: number): Mat {
    const { cv } = this;
    const kernel = this.addMat(cv.Mat.ones(sidePx, sidePx, cv.CV_8U));
    return this.createMat((target) => cv.morphologyEx(source, target, operation, kernel));
  }

  blurImage(source: Mat, sigmaPx: number): Mat {
    const { cv } = this;
    return this.createMat((target) => cv.GaussianBlur(source, target, new cv.Size(0, 0), sigmaPx));
  }

  deleteMats(): void {
    for (const mat of this.mats.splice(0)) mat.delete();
  }
}

export function getMatSize(mat: Mat): Size {
  return { width: mat.cols, height: mat.rows };
}
