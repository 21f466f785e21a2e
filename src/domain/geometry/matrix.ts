import { getPointBounds, getRectCorners, toRadians, type Point, type Rect } from './geometry';

/** An affine transform in PDF operand order: x' = a x + c y + e, y' = b x + d y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  'worklet';
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}

/** Returns the bounding box of the transformed `rect`. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  return getPointBounds(getRectCorners(rect).map((corner) => transformPoint(matrix, corner)));
}

/** Returns the transform that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  'worklet';
  const [a, b, c, d, e, f] = second;
  return [
    first[0] * a + first[1] * c,
    first[0] * b + first[1] * d,
    first[2] * a + first[3] * c,
    first[2] * b + first[3] * d,
    first[4] * a + first[5] * c + e,
    first[4] * b + first[5] * d + f,
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  'worklet';
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/** Rotates from the x axis towards the y axis, and then translates by `x` and `y`. */
export function createRotationMatrix(angleDegrees: number, x = 0, y = 0): Matrix {
  const angle = toRadians(angleDegrees);
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), x, y];
}

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];
