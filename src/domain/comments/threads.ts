/** A thread is a mark with its note and its replies, whoever wrote them and wherever they are stored. */
import { getRectUnion } from '../geometry/geometry';
import { groupBy } from '../groupBy';
import { createId } from '../id';
import type { ItemNote } from '../items/ItemDefinition';
import { filterItems, getItemNote } from '../items/itemOperations';
import type { MarkType } from '../items/markTypes';
import type { EmbeddedEdit, PageItem, Reply } from '../items/pageItems';
import { sticky } from '../items/sticky';
import type { EmbeddedMessage } from '../pdfContent';
import {
  createEdit,
  getEditedNote,
  indexEdits,
  listMarkRects,
  type EmbeddedMark,
} from './embeddedMark';

export interface Message {
  /** What a change of the message removes or updates. For a message of the file, its edit. */
  readonly item: PageItem;
  readonly noteText: string | null;
  /** Undefined for the user, whose name is a setting. Null for an unnamed other person. */
  readonly author: string | null | undefined;
  readonly createdAt: number | null;
  readonly isLocked: boolean;
  readonly isNoteLocked: boolean;
}

export interface Thread extends Message, Omit<ItemNote<PageItem>, 'type'> {
  readonly type: MarkType;
  /** Oldest first. */
  readonly replies: readonly Message[];
  readonly isResolved: boolean;
}

function describeItem(item: PageItem, noteText: string | null): Message {
  const author = 'author' in item ? item.author : undefined;
  const { createdAt } = item;
  return { item, noteText, author, createdAt, isLocked: false, isNoteLocked: false };
}

function describeEmbeddedMessage(message: EmbeddedMessage, edit: EmbeddedEdit): Message {
  const { author, createdAt, isLocked, isNoteLocked } = message;
  const noteText = getEditedNote(message, edit);
  return { item: edit, noteText, author, createdAt, isLocked, isNoteLocked };
}

/** The ID breaks ties, so that two devices show one order. */
export function groupReplies(items: readonly PageItem[]): Map<string, Reply[]> {
  const replies = filterItems(items, 'reply').sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  return groupBy(replies, ({ parentId }) => parentId);
}

export function hasReplies(items: readonly PageItem[], parentId: string): boolean {
  return items.some((item) => item.kind === 'reply' && item.parentId === parentId && item.noteText);
}

/** `replies` are oldest first. What the file holds precedes what the user has added. */
function describeConversation(
  replies: readonly Reply[] = [],
  fileReplies: readonly Message[] = [],
  fileState: Pick<Reply, 'state'> | null = null,
): Pick<Thread, 'replies' | 'isResolved'> {
  const ownReplies = replies
    .filter(({ noteText }) => noteText !== null)
    .map((reply) => describeItem(reply, reply.noteText));
  const latest = replies.findLast(({ state }) => state !== null) ?? fileState;
  return { replies: [...fileReplies, ...ownReplies], isResolved: latest?.state === 'resolved' };
}

function describeMark(
  mark: EmbeddedMark,
  editsByRank: ReadonlyMap<number, EmbeddedEdit>,
  replies: readonly Reply[] | undefined,
): Thread {
  const { annotation, edit } = mark;
  const fileReplies = annotation.replies.flatMap((reply) => {
    const replyEdit =
      editsByRank.get(reply.rank) ?? createEdit(edit.pageId, reply, 'sticky', edit.rect);
    return replyEdit.isDeleted ? [] : describeEmbeddedMessage(reply, replyEdit);
  });
  return {
    ...describeEmbeddedMessage(annotation, edit),
    ...describeConversation(replies, fileReplies, annotation.review),
    type: edit.isErased ? 'sticky' : annotation.type,
    color: edit.color ?? (edit.isErased ? sticky.defaultColor : annotation.color),
    rects: listMarkRects(mark),
    quotedText: annotation.quotedText,
  };
}

/** `items` and `marks` are those of one page. */
export function listThreads(items: readonly PageItem[], marks: readonly EmbeddedMark[]): Thread[] {
  const repliesByParentId = groupReplies(items);
  const editsByRank = indexEdits(items);
  const itemThreads = items.flatMap((item): Thread | [] => {
    const note = item.kind === 'reply' || item.kind === 'embeddedEdit' ? null : getItemNote(item);
    if (!note) return [];
    const { type, color, rects, quotedText, noteText } = note;
    return {
      ...{ type, color, rects, quotedText },
      ...describeItem(item, noteText),
      ...describeConversation(repliesByParentId.get(item.id)),
    };
  });
  return [
    ...marks.map((mark) => describeMark(mark, editsByRank, repliesByParentId.get(mark.edit.id))),
    ...itemThreads,
  ];
}

/** Returns who wrote `message`, or null if that is unknown. */
export function getAuthorName(
  { author }: Pick<Message, 'author'>,
  userName: string | null,
): string | null {
  return author === undefined ? userName || null : author;
}

/** `siblings` are the page's items. The reply sorts last in its thread, whatever the timestamps. */
export function createReply(
  { item, rects }: Pick<Thread, 'item' | 'rects'>,
  content: Pick<Reply, 'noteText' | 'state'>,
  userName: string | null,
  siblings: readonly PageItem[],
): Reply {
  const previous = groupReplies(siblings).get(item.id)?.at(-1);
  const createdAt = Math.max(Date.now(), (previous?.createdAt ?? 0) + 1);
  return {
    kind: 'reply',
    id: createId(),
    pageId: item.pageId,
    zIndex: 0,
    createdAt,
    updatedAt: createdAt,
    parentId: item.id,
    rect: { ...rects[0], ...getRectUnion(rects) },
    ...content,
    ...(userName ? { author: userName } : {}),
  };
}
