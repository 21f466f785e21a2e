/** Makes a thread of a file independent of that file. Converting it twice gives the same IDs. */
import { getRectUnion } from '../geometry/geometry';
import { filterItems, isStroke } from '../items/itemOperations';
import type { PageItem, Reply } from '../items/pageItems';
import type { EmbeddedAnnotation, EmbeddedMessage } from '../pdfContent';
import { convertAnnotation } from './convertAnnotation';
import { getEditedNote, indexEdits, listMarkItems, type EmbeddedMark } from './embeddedMark';
import { deriveId } from '../id';

/** Some apps number their annotations from 0 on each page. A name of this length is a real ID. */
const MIN_UNIQUE_NAME_LENGTH = 16;

function getMessageId({ name, author, noteText }: EmbeddedMessage, context: unknown): string {
  if (name && name.length >= MIN_UNIQUE_NAME_LENGTH) return name;
  return deriveId(name, author, noteText, context);
}

/** Identifies `annotation` in every copy of its file. */
export function getThreadId(annotation: EmbeddedAnnotation): string {
  const { type, rects, pageIndex } = annotation;
  const { x, y } = getRectUnion(rects);
  return getMessageId(annotation, [type, pageIndex, Math.round(x), Math.round(y)]);
}

function convertReplies(
  { annotation, edit }: EmbeddedMark,
  parentId: string,
  pageItems: readonly PageItem[],
): Reply[] {
  const editsByRank = indexEdits(pageItems);
  let previousTime = 0;
  const convertMessage = (
    message: EmbeddedMessage,
    content: Pick<Reply, 'noteText' | 'state'>,
  ): Reply => {
    const createdAt = message.createdAt ?? Math.max(previousTime + 1, Date.now());
    previousTime = createdAt;
    return {
      ...{ pageId: edit.pageId, rect: edit.rect, parentId, createdAt, ...content },
      kind: 'reply',
      id: getMessageId(message, [parentId, message.createdAt]),
      zIndex: 0,
      updatedAt: message.updatedAt ?? createdAt,
      author: message.author,
    };
  };
  const fileReplies = annotation.replies.flatMap((message) => {
    const replyEdit = editsByRank.get(message.rank);
    const noteText = replyEdit ? getEditedNote(message, replyEdit) : message.noteText;
    return noteText && !replyEdit?.isDeleted
      ? convertMessage(message, { noteText, state: null })
      : [];
  });
  const { review } = annotation;
  return [
    ...fileReplies,
    ...(review ? [convertMessage(review, { noteText: null, state: review.state })] : []),
    ...filterItems(pageItems, 'reply')
      .filter((reply) => reply.parentId === edit.id)
      .map((reply) => ({ ...reply, parentId })),
  ];
}

/**
 * Returns the mark's annotation first, then its strokes and replies, with the edits among
 * `pageItems` applied. See `convertAnnotation` for `pictureFileId`.
 */
export function convertThread(
  mark: EmbeddedMark,
  id: string,
  pageItems: readonly PageItem[],
  pictureFileId?: string,
): PageItem[] {
  const { annotation, edit } = mark;
  const createdAt = annotation.createdAt ?? Date.now();
  const markItems = pictureFileId
    ? convertAnnotation(annotation, edit, pictureFileId)
    : listMarkItems(mark);
  if (markItems.length === 0) return [];
  const updatedAt = annotation.updatedAt ?? createdAt;
  const items = markItems.map((item): PageItem => {
    const fields = { id: id + item.id.slice(edit.id.length), zIndex: annotation.rank, createdAt };
    return { ...item, ...fields, ...(isStroke(item) ? { annotationId: id } : { updatedAt }) };
  });
  return [...items, ...convertReplies(mark, id, pageItems)];
}
