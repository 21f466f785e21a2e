import {
  getPointBounds,
  getRectIntersection,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { normaliseRotation, type PdfPageFrame } from '../../../../domain/geometry/pageGeometry';
import { resolveNumber, resolveValue, type CosDict, type CosValue } from './model';

const US_LETTER_BOX: Rect = { x: 0, y: 0, width: 612, height: 792 };

export function resolveNumbers(value: CosValue): number[] {
  const array = resolveValue(value);
  return Array.isArray(array) ? array.map((item) => resolveNumber(item) ?? 0) : [];
}

export function readNumbers(dict: CosDict, key: string): number[] {
  return resolveNumbers(dict.get(key));
}

/** Returns null for a missing or empty box. */
export function readBox(dict: CosDict, key: string): Rect | null {
  const numbers = readNumbers(dict, key);
  if (numbers.length !== 4) return null;
  const box = getPointBounds([0, 2].map((index) => ({ x: numbers[index], y: numbers[index + 1] })));
  return box.width > 0 && box.height > 0 ? box : null;
}

/** Resolves invalid entries as PDFium does, since marks were placed on PDFium's page. */
export function readPageFrame(page: CosDict): PdfPageFrame {
  const media = readBox(page, 'MediaBox') ?? US_LETTER_BOX;
  const crop = getRectIntersection(media, readBox(page, 'CropBox') ?? media) ?? US_LETTER_BOX;
  const userUnit = page.getNumber('UserUnit') ?? 1;
  return {
    cropBox: {
      left: crop.x,
      bottom: crop.y,
      right: crop.x + crop.width,
      top: crop.y + crop.height,
    },
    userUnit: userUnit > 0 ? userUnit : 1,
    rotation: normaliseRotation(Math.trunc((page.getNumber('Rotate') ?? 0) / 90) * 90),
  };
}
