/** An annotation of the file together with the user's edit of it. */
import { getRectCenter, getRectUnion, inflateRect, type Point } from '../geometry/geometry';
import type { Matrix } from '../geometry/matrix';
import type { OrientedRect, PageSpace } from '../geometry/pageGeometry';
import { mapSourceRect } from '../geometry/sourceMapping';
import { encodePolyline } from '../ink/encodePolyline';
import { getStrokeBounds } from '../ink/strokeGeometry';
import {
  filterItems,
  isItemHit,
  isStroke,
  recolorItem,
  transformItem,
} from '../items/itemOperations';
import type { EmbeddedEdit, PageItem, Stroke } from '../items/pageItems';
import { isAnyRectHit } from '../items/rectItem';
import { listShapeOutlines } from '../items/shape';
import type { EmbeddedAnnotation, EmbeddedMessage, PageAnnotation } from '../pdfContent';
import { convertAnnotation, createMemberStroke, getStrokeId } from './convertAnnotation';
import { getEmbeddedId, isRestyled } from './ranks';

export interface EmbeddedMark {
  /** In page points. */
  readonly annotation: PageAnnotation;
  /** Not stored until the user changes it. Its `rect` is where the annotation is now. */
  readonly edit: EmbeddedEdit;
}

const ERASED_ICON_RADIUS_PT = 12;
/** Beneath the user's own items, as the file's annotations are. */
const EMBEDDED_Z_INDEX = -1;

const itemsByMark = new WeakMap<EmbeddedMark, PageItem[]>();
const strokesByMark = new WeakMap<EmbeddedMark, Stroke[]>();

/** Converts from source points. Each line and each stroke moves with its own centre. */
export function mapAnnotation<Annotation extends PageAnnotation>(
  space: PageSpace | null | undefined,
  annotation: Annotation,
): Annotation {
  if (!space?.gaps.length) return annotation;
  const identity = { id: '', pageId: '', zIndex: 0, createdAt: 0 };
  const paths = annotation.paths?.map((path) => {
    const bounds = getStrokeBounds(path);
    const { x, y } = mapSourceRect({ space }, bounds);
    const stroke = createMemberStroke(identity, path, 0);
    const moved = transformItem(stroke, [1, 0, 0, 1, x - bounds.x, y - bounds.y]) as Stroke;
    return { ...path, encodedPoints: moved.encodedPoints };
  });
  const rects = annotation.rects.map((rect) => mapSourceRect({ space }, rect));
  return { ...annotation, rects, paths };
}

/** Returns the rectangle of the sticky note that remains of an erased drawing at `rect`. */
export function getErasedRect(rect: OrientedRect): OrientedRect {
  const center = { ...getRectCenter(rect), width: 0, height: 0 };
  return { ...rect, ...inflateRect(center, ERASED_ICON_RADIUS_PT) };
}

/** Returns where the annotation is unless the user moves it. */
function getBaseRect({ rects }: EmbeddedAnnotation, isErased: boolean): OrientedRect {
  const rect = { ...rects[0], ...getRectUnion(rects) };
  return isErased ? getErasedRect(rect) : rect;
}

/** Returns an edit that changes nothing. */
export function createEdit(
  pageId: string,
  { rank, isLocked }: EmbeddedMessage,
  markType: EmbeddedEdit['markType'],
  rect: OrientedRect,
): EmbeddedEdit {
  return {
    ...{ pageId, rank, markType, isLocked, rect },
    kind: 'embeddedEdit',
    id: getEmbeddedId(rank),
    zIndex: 0,
    createdAt: 0,
    updatedAt: 0,
    isMoved: false,
    color: null,
    noteText: null,
    erasedStrokeIndexes: [],
    isErased: false,
    isDeleted: false,
  };
}

export function createMark(
  pageId: string,
  annotation: PageAnnotation,
  storedEdit: EmbeddedEdit | undefined,
): EmbeddedMark {
  const rect = getBaseRect(annotation, storedEdit?.isErased ?? false);
  if (!storedEdit)
    return { annotation, edit: createEdit(pageId, annotation, annotation.type, rect) };
  return { annotation, edit: storedEdit.isMoved ? storedEdit : { ...storedEdit, rect } };
}

export function indexEdits(items: readonly PageItem[]): Map<number, EmbeddedEdit> {
  return new Map(filterItems(items, 'embeddedEdit').map((edit) => [edit.rank, edit]));
}

/** Omits the deleted annotations. `items` are those of the page. */
export function listMarks(
  pageId: string,
  annotations: readonly PageAnnotation[],
  items: readonly PageItem[],
): EmbeddedMark[] {
  const editsByRank = indexEdits(items);
  return annotations
    .map((annotation) => createMark(pageId, annotation, editsByRank.get(annotation.rank)))
    .filter(({ edit }) => !edit.isDeleted);
}

export function getEditedNote({ noteText }: EmbeddedMessage, edit: EmbeddedEdit): string | null {
  return edit.noteText === null ? noteText : edit.noteText || null;
}

/** From the position of `annotation` to that of `edit`. */
export function getPlacementMatrix({ annotation, edit }: EmbeddedMark): Matrix {
  const baseRect = getBaseRect(annotation, edit.isErased);
  const [base, target] = [baseRect, edit.rect].map(getRectCenter);
  const scale =
    Math.hypot(edit.rect.width, edit.rect.height) / Math.hypot(baseRect.width, baseRect.height) ||
    1;
  return [scale, 0, 0, scale, target.x - scale * base.x, target.y - scale * base.y];
}

/** Returns the items that draw the edited annotation, before `getPlacementMatrix`. */
export function listRestyledItems({ annotation, edit }: EmbeddedMark): PageItem[] {
  const noteText = getEditedNote(annotation, edit);
  const identity = { ...edit, zIndex: EMBEDDED_Z_INDEX, createdAt: annotation.createdAt ?? 0 };
  const stickyFields = edit.isErased && {
    ...{ paths: undefined, geometry: undefined, color: null },
    type: 'sticky' as const,
    rects: [getBaseRect(annotation, true)],
  };
  const erasedIds = new Set(edit.erasedStrokeIndexes.map((index) => getStrokeId(edit.id, index)));
  return convertAnnotation({ ...annotation, noteText, ...stickyFields }, identity)
    .filter(({ id }) => !erasedIds.has(id))
    .map((item) => (edit.color === null ? item : recolorItem(item, edit.color)));
}

/** Returns the edited annotation as items, at its current position. A stamp has none. */
export function listMarkItems(mark: EmbeddedMark): PageItem[] {
  let items = itemsByMark.get(mark);
  if (!items) {
    const matrix = mark.edit.isMoved && getPlacementMatrix(mark);
    items = listRestyledItems(mark).map((item) => (matrix ? transformItem(item, matrix) : item));
    itemsByMark.set(mark, items);
  }
  return items;
}

/** Whether a view draws a moved or restyled mark from its items, instead of from its picture. */
export function isDrawnAsItems({ annotation, edit }: EmbeddedMark): boolean {
  return isRestyled(edit) || annotation.paths !== undefined;
}

/** Returns what an eraser or a lasso can touch: a drawing's strokes, or a shape's outlines. */
export function listMarkStrokes(mark: EmbeddedMark): Stroke[] {
  const { annotation, edit } = mark;
  if (edit.isLocked || !(annotation.paths ?? annotation.geometry)) return [];
  let strokes = strokesByMark.get(mark);
  if (!strokes) {
    const items = listMarkItems(mark);
    const outlineStrokes = filterItems(items, 'shape').flatMap((shape) => {
      const style = { color: shape.color, widthPt: shape.geometry.lineWidthPt };
      return listShapeOutlines(shape).map(({ points }, index) =>
        createMemberStroke(
          shape,
          { ...style, tool: 'pen', encodedPoints: encodePolyline(points) },
          index,
        ),
      );
    });
    strokes = [...items.filter(isStroke), ...outlineStrokes];
    strokesByMark.set(mark, strokes);
  }
  return strokes;
}

export function listMarkRects({ annotation, edit }: EmbeddedMark): readonly OrientedRect[] {
  return edit.isMoved || edit.isErased ? [edit.rect] : annotation.rects;
}

export function isMarkHit(mark: EmbeddedMark, point: Point, tolerancePt: number): boolean {
  if (!isAnyRectHit(listMarkRects(mark), point, tolerancePt)) return false;
  const items = listMarkItems(mark);
  return items.length === 0 || items.some((item) => isItemHit(item, point, tolerancePt));
}
