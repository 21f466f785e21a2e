/** Formats numbers and content stream operations. Each operation ends with a line feed. */
import { parseColor } from '../../../../domain/drawing/color';
import type { Point, Rect } from '../../../../domain/geometry/geometry';
import type { Matrix } from '../../../../domain/geometry/matrix';
import type { CosValue } from '../objects/model';

/** With at most six decimals a number never prints in exponent notation, which PDF lacks. */
export function roundNumber(value: number, decimalCount = 3): number {
  return Number(value.toFixed(decimalCount));
}

export function formatOperation(operator: string, ...operands: number[]): string {
  return `${operands.map((operand) => roundNumber(operand)).join(' ')} ${operator}\n`;
}

export function formatTransform(matrix: Matrix): string {
  return `${matrix.map((value) => roundNumber(value, 6)).join(' ')} cm\n`;
}

export function formatFillColor(color: string): string {
  return formatOperation('rg', ...parseColor(color));
}

/** Sets the stroke colour and width, with round caps and joins. */
export function formatStrokeStyle(color: string, widthPt: number): string {
  return `${formatOperation('RG', ...parseColor(color))}${formatOperation('w', widthPt)}1 J 1 j\n`;
}

export interface BorderStyle {
  readonly width: number;
  /** Empty for a solid line. */
  readonly dashPattern: readonly number[];
}

/** Sets the stroke colour, width and dash pattern. */
export function formatBorderStyle(color: string, { width, dashPattern }: BorderStyle): string {
  const dashes = `[${toNumberArray(dashPattern).join(' ')}] 0 d\n`;
  return formatOperation('RG', ...parseColor(color)) + formatOperation('w', width) + dashes;
}

export function formatRect({ x, y, width, height }: Rect): string {
  return formatOperation('re', x, y, width, height);
}

export function formatPolyline(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => formatOperation(index === 0 ? 'm' : 'l', x, y)).join('');
}

export function formatPolygon(points: readonly Point[]): string {
  const isRect =
    points.length === 4 &&
    points.every((point, index) => {
      const axis = index % 2 === 0 ? 'y' : 'x';
      return point[axis] === points[(index + 1) % 4][axis];
    });
  if (!isRect) return formatPolyline(points);
  const [{ x, y }, , opposite] = points;
  return formatRect({ x, y, width: opposite.x - x, height: opposite.y - y });
}

export function toNumberArray(values: readonly number[], decimalCount?: number): string[] {
  return values.map((value) => String(roundNumber(value, decimalCount)));
}

/** Pairs up `x, y` coordinates. */
export function toPoints(coordinates: readonly number[]): Point[] {
  return Array.from({ length: Math.floor(coordinates.length / 2) }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}

export function toBoxArray({ x, y, width, height }: Rect): string[] {
  return toNumberArray([x, y, x + width, y + height]);
}

export function toMatrix([a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: readonly number[]): Matrix {
  return [a, b, c, d, e, f];
}

export function getResourceName([name]: readonly CosValue[]): string {
  return typeof name === 'string' ? name.slice(1) : '';
}
