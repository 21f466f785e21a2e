/** Draws an annotation's appearance stream as page content. */
import type { Rect } from '../../../../domain/geometry/geometry';
import {
  createRotationMatrix,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../../../domain/geometry/matrix';
import type { PdfPageFrame } from '../../../../domain/geometry/pageGeometry';
import type { ContentStream } from './ContentStream';
import { formatTransform } from './operators';
import { CosDict, CosStream, createDict } from '../objects/model';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { readBox, readNumbers } from '../objects/pageFrame';

export function hasFlag(annotation: CosDict, mask: number): boolean {
  return ((annotation.getNumber('F') ?? 0) & mask) !== 0;
}

export function isHidden(annotation: CosDict): boolean {
  return hasFlag(annotation, ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView);
}

export function findAppearance(annotation: CosDict): CosStream | null {
  const normal = annotation.getDict('AP')?.getDict('N');
  if (normal instanceof CosStream) return normal;
  const state = annotation.get('AS');
  const appearance = typeof state === 'string' && normal?.getDict(state.slice(1));
  return appearance instanceof CosStream ? appearance : null;
}

/** Maps the appearance's transformed bounding box onto `rect` (ISO 32000-2, 12.5.5). */
function getAppearanceMatrix(appearance: CosDict, rect: Rect): Matrix | null {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readNumbers(appearance, 'Matrix');
  const box = readBox(appearance, 'BBox');
  if (!box || a * d === b * c) return null;
  const { x, y, width, height } = transformRect([a, b, c, d, e, f], box);
  const [scaleX, scaleY] = [rect.width / width, rect.height / height];
  return [scaleX, 0, 0, scaleY, rect.x - x * scaleX, rect.y - y * scaleY];
}

/** Cancels the page's rotation about the top left corner of `rect`. */
function getUprightMatrix(rect: Rect, { rotation }: PdfPageFrame): Matrix {
  const [left, top] = [rect.x, rect.y + rect.height];
  return multiplyMatrices([1, 0, 0, 1, -left, -top], createRotationMatrix(rotation, left, top));
}

/** Applies the annotation's layer, orientation and blend mode. Returns the operations that end them. */
export function beginAnnotation(
  content: ContentStream,
  annotation: CosDict,
  frame: PdfPageFrame,
): string {
  const subtype = annotation.get('Subtype');
  const rect = readBox(annotation, 'Rect');
  const layer = annotation.getDict('OC');
  if (layer) content.writeText(`/OC ${content.addResource('Properties', layer)} BDC\n`);
  content.writeText('q\n');
  if (rect && (subtype === '/Text' || hasFlag(annotation, ANNOTATION_FLAGS.noRotate))) {
    content.writeText(formatTransform(getUprightMatrix(rect, frame)));
  }
  // Some apps write an opaque appearance for a highlight and leave the blending to the reader.
  const blendMode = annotation.get('BM') ?? (subtype === '/Highlight' ? '/Multiply' : null);
  if (blendMode) content.writeGraphicsState(createDict({ BM: blendMode }));
  return layer ? 'Q\nEMC\n' : 'Q\n';
}

/** Draws `appearance` in the annotation's rectangle, in user space. */
export function drawAppearance(
  content: ContentStream,
  annotation: CosDict,
  appearance: CosStream,
): void {
  const rect = readBox(annotation, 'Rect');
  const matrix = rect && getAppearanceMatrix(appearance, rect);
  if (!matrix) return;
  content.writeText(formatTransform(matrix));
  if (appearance.get('Subtype') === '/Form') return content.writeXObject(appearance);
  // Readers require /Subtype of an XObject, but not of an appearance.
  const dict = new CosDict(new Map([...appearance.entries, ['Subtype', '/Form']]));
  content.writeXObject(new CosStream(dict, () => appearance.readData()));
}
