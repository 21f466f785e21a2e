import { getPointBounds, type Rect } from '../../../../domain/geometry/geometry';
import type { CosDict } from '../objects/model';
import { readNumbers } from '../objects/pageFrame';
import { toPoints } from './operators';

const QUAD_SUBTYPE = /^\/(Highlight|Underline|Squiggly|StrikeOut|Link|Redact)$/;

/** Returns the bounds of each quad, or else the annotation's rectangle, in user space. */
export function listAnnotationRects(annotation: CosDict): Rect[] {
  const hasQuads = QUAD_SUBTYPE.test(String(annotation.get('Subtype')));
  const corners = toPoints(hasQuads ? readNumbers(annotation, 'QuadPoints') : []);
  const quads = Array.from({ length: Math.floor(corners.length / 4) }, (_, index) =>
    corners.slice(4 * index, 4 * index + 4),
  );
  const shapes = quads.length > 0 ? quads : [toPoints(readNumbers(annotation, 'Rect'))];
  return shapes.filter((points) => points.length > 0).map(getPointBounds);
}
