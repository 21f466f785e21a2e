/**
 * Tools change the file's annotations as they change any item: through the edits and the strokes
 * that `EmbeddedMark` presents. This module turns such a change into one of stored items.
 */
import type { ChangeSet } from '../changes/changeSet';
import { filterItems, isStroke } from '../items/itemOperations';
import type { EmbeddedEdit, PageItem } from '../items/pageItems';
import { getStrokeId } from './convertAnnotation';
import { createEdit, getErasedRect, listMarkStrokes, type EmbeddedMark } from './embeddedMark';
import { parseEmbeddedId } from './ranks';
import { listThreads } from './threads';

export interface PageMarks {
  readonly marks: readonly EmbeddedMark[];
  /** The page's items other than strokes. */
  readonly objects: readonly PageItem[];
  getItem(itemId: string): PageItem | undefined;
}

/** Keeps nothing that the user had typed. */
export function createDeletion(edit: EmbeddedEdit): EmbeddedEdit {
  return { ...edit, isDeleted: true, isMoved: false, color: null, noteText: null };
}

/** A mark is removed with its replies, and with the marks that are grouped under it. */
function listDeletions(edit: EmbeddedEdit, marks: readonly EmbeddedMark[]): EmbeddedEdit[] {
  const annotation = marks.find((mark) => mark.edit.id === edit.id)?.annotation;
  const members = marks.filter((mark) => annotation?.groupRanks.includes(mark.edit.rank));
  const replies = [annotation, ...members.map((mark) => mark.annotation)]
    .flatMap((parent) => parent?.replies ?? [])
    .map((reply) => createEdit(edit.pageId, reply, 'sticky', edit.rect));
  return [edit, ...members.map((mark) => mark.edit), ...replies].map(createDeletion);
}

/** A shape is erased whole. As with the user's own drawings, a note remains without strokes. */
function eraseStrokes(
  mark: EmbeddedMark,
  strokeIds: ReadonlySet<string>,
  { marks, objects }: PageMarks,
): EmbeddedEdit[] {
  const { annotation, edit } = mark;
  const indexes = annotation.paths
    ? [...annotation.paths.keys()].filter((index) => strokeIds.has(getStrokeId(edit.id, index)))
    : [0];
  const erasedStrokeIndexes = [...edit.erasedStrokeIndexes, ...indexes];
  if (annotation.paths && listMarkStrokes(mark).some(({ id }) => !strokeIds.has(id)))
    return [{ ...edit, erasedStrokeIndexes }];
  const [{ noteText, replies }] = listThreads(objects, [mark]);
  if (noteText === null && replies.length === 0) return listDeletions(edit, marks);
  const rect = getErasedRect(edit.rect);
  return [{ ...edit, erasedStrokeIndexes, isErased: true, color: null, rect }];
}

/** Whether `item` may represent an object in the file. */
export function isEmbeddedItem(item: PageItem): boolean {
  if (item.kind === 'embeddedEdit') return true;
  return (
    isStroke(item) && item.annotationId !== null && parseEmbeddedId(item.annotationId) !== null
  );
}

/** `change` has only items of `page`. A stroke that it adds back becomes the user's own. */
export function translateChange(change: ChangeSet, page: PageMarks): ChangeSet {
  const erasedStrokes = change.removed
    .filter(isStroke)
    .filter((stroke) => isEmbeddedItem(stroke) && !page.getItem(stroke.id));
  const erasedIds = new Set(erasedStrokes.map(({ id }) => id));
  const erasedMarkIds = new Set(erasedStrokes.map(({ annotationId }) => annotationId));
  const updatedEdits = filterItems(change.added, 'embeddedEdit');
  const deletedEdits = filterItems(change.removed, 'embeddedEdit').filter(
    ({ id }) => !updatedEdits.some((edit) => edit.id === id),
  );
  const edits = [
    ...updatedEdits,
    ...page.marks
      .filter(({ edit }) => erasedMarkIds.has(edit.id))
      .flatMap((mark) => eraseStrokes(mark, erasedIds, page)),
    ...deletedEdits.flatMap((edit) => listDeletions(edit, page.marks)),
  ];
  const updatedAt = Date.now();
  const editsById = new Map(
    edits.map((edit) => [edit.id, { ...edit, createdAt: edit.createdAt || updatedAt, updatedAt }]),
  );
  const isStored = ({ kind, id }: PageItem): boolean =>
    kind !== 'embeddedEdit' && !erasedIds.has(id);
  return {
    removed: [
      ...change.removed.filter(isStored),
      ...[...editsById.keys()].flatMap((id) => page.getItem(id) ?? []),
    ],
    added: [...change.added.filter(({ kind }) => kind !== 'embeddedEdit'), ...editsById.values()],
  };
}
