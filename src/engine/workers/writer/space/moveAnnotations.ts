import {
  getPointBounds,
  getRectCenter,
  getRectIntersection,
  getRectUnion,
  translateRect,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { drawAppearance, findAppearance } from '../content/appearances';
import { ContentStream, createContentStream, createFormDict } from '../content/ContentStream';
import { toBoxArray, toNumberArray, toPoints } from '../content/operators';
import type { FileEditor } from '../editing/FileEditor';
import { CosDict, createDict, type CosValue } from '../objects/model';
import { readBox, readNumbers, resolveNumbers } from '../objects/pageFrame';
import { sliceContent } from './ContentSlicer';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** A rectangle usually reaches this far past its line of text, and is not divided for that. */
const MAX_OVERHANG_UNITS = 4;
const COORDINATES_PER_QUAD = 8;
const POINT_LIST_KEYS = ['Vertices', 'L', 'CL'];
const UNDIVIDED_SUBTYPE = /^\/(Widget|Text|Popup|FileAttachment|Sound|Screen|Movie|RichMedia|3D)$/;

type OffsetGetter = (point: Point) => Point;

function moveCoordinates(coordinates: readonly number[], getOffset: OffsetGetter): string[] {
  return toPoints(coordinates).flatMap((point) => {
    const { x, y } = getOffset(point);
    return toNumberArray([point.x + x, point.y + y]);
  });
}

/** Moves the geometry from which readers edit or redraw `annotation`. A quad stays on its line. */
function moveGeometry(annotation: CosDict, getOffset: OffsetGetter): void {
  const replaceEntry = (key: string, value: CosValue[]): void => {
    if (value.length > 0) annotation.set(key, value);
  };
  const quadPoints = readNumbers(annotation, 'QuadPoints');
  const quads = Array.from({ length: Math.floor(quadPoints.length / COORDINATES_PER_QUAD) }, () =>
    quadPoints.splice(0, COORDINATES_PER_QUAD),
  );
  const moveQuad = (quad: number[]): string[] =>
    moveCoordinates(quad, () => getOffset(getRectCenter(getPointBounds(toPoints(quad)))));
  replaceEntry('QuadPoints', quads.flatMap(moveQuad));
  replaceEntry(
    'InkList',
    annotation.getArray('InkList').map((list) => moveCoordinates(resolveNumbers(list), getOffset)),
  );
  for (const key of POINT_LIST_KEYS) {
    replaceEntry(key, moveCoordinates(readNumbers(annotation, key), getOffset));
  }
}

/** Returns the parts into which the gaps divide `rect`, each at its new position. */
function listMovedParts(rect: Rect, gaps: UserSpaceGaps): Rect[] {
  const isOverhang = (part: Rect): boolean =>
    (['width', 'height'] as const).some(
      (side) => part[side] < Math.min(MAX_OVERHANG_UNITS, rect[side] / 2),
    );
  return gaps.slices.flatMap(({ rects, offset }) => {
    const pieces = rects.flatMap((sliceRect) => getRectIntersection(rect, sliceRect) ?? []);
    const part = pieces.length > 0 && getRectUnion(pieces);
    return part && !isOverhang(part) ? translateRect(part, offset) : [];
  });
}

function sliceAppearance(annotation: CosDict, movedRect: Rect, gaps: UserSpaceGaps): void {
  const appearance = findAppearance(annotation);
  if (!appearance) return;
  const content = new ContentStream();
  drawAppearance(content, annotation, appearance);
  const { data, resources } = sliceContent(content.takeBytes(), content.resources, gaps);
  const form = createContentStream(data, createFormDict(movedRect, resources.toReference()));
  annotation.set('AP', createDict({ N: form.toReference() }));
}

/** Returns the further annotations that a divided link needs, so that the gap is not clickable. */
function moveAnnotation(annotation: CosDict, gaps: UserSpaceGaps): CosDict[] {
  const rect = readBox(annotation, 'Rect');
  if (!rect) return [];
  const subtype = String(annotation.get('Subtype'));
  const parts = UNDIVIDED_SUBTYPE.test(subtype) ? [] : listMovedParts(rect, gaps);
  if (parts.length < 2) {
    const offset = gaps.getOffset(getRectCenter(rect));
    moveGeometry(annotation, () => offset);
    annotation.set('Rect', toBoxArray(translateRect(rect, offset)));
    return [];
  }
  moveGeometry(annotation, (point) => gaps.getOffset(point));
  if (subtype !== '/Link') {
    sliceAppearance(annotation, getRectUnion(parts), gaps);
    annotation.set('Rect', toBoxArray(getRectUnion(parts)));
    return [];
  }
  annotation.deleteKeys('QuadPoints');
  const copies = parts.slice(1).map(() => new CosDict(new Map(annotation.entries)));
  for (const copy of copies) copy.deleteKeys('StructParent', 'NM');
  [annotation, ...copies].forEach((link, index) => link.set('Rect', toBoxArray(parts[index])));
  return copies;
}

/** Keeps the links, form fields and comments of `page` on the content that `gaps` moves. */
export function moveAnnotations(editor: FileEditor, page: CosDict, gaps: UserSpaceGaps): void {
  const annotations = [...new Set(page.getDicts('Annots'))];
  if (annotations.length === 0) return;
  editor.markAnnotationsModified(page, annotations);
  editor.addAnnotations(
    page,
    annotations.flatMap((annotation) => moveAnnotation(annotation, gaps)),
  );
}
