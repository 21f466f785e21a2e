import { groupBy } from '../../../domain/groupBy';
import type { EmbeddedAnnotation, EmbeddedMessage } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { readNoteText, readTextEntry } from './annotationEntries';
import { findOwner, type CommentNode } from './commentNodes';

const DATE = /^(?:D:)?(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?(?:([+-])(\d\d)'?(\d\d)?)?/;
const RESOLVED_STATES = ['Completed', 'Accepted', 'Cancelled'];
const LOCKING_FLAGS = ANNOTATION_FLAGS.locked | ANNOTATION_FLAGS.readOnly;

type Conversation = Pick<EmbeddedAnnotation, 'replies' | 'review' | 'groupRanks'>;

/** A date without a time zone is in UTC (ISO 32000-2, 7.9.4). */
function parseDate(text: string | null): number | null {
  const match = DATE.exec(text ?? '');
  if (!match) return null;
  const getField = (index: number, fallback = 0): number => Number(match.at(index) ?? fallback);
  const offsetMinutes = (match[7] === '-' ? -1 : 1) * (60 * getField(8) + getField(9));
  const time = [getField(4), getField(5) - offsetMinutes, getField(6)];
  return Date.UTC(getField(1), getField(2, 1) - 1, getField(3, 1), ...time);
}

export function readMessage(pdfium: Pdfium, { handle, rank, flags }: CommentNode): EmbeddedMessage {
  const updatedAt = parseDate(readTextEntry(pdfium, handle, 'M'));
  return {
    rank,
    name: readTextEntry(pdfium, handle, 'NM'),
    noteText: readNoteText(pdfium, handle),
    author: readTextEntry(pdfium, handle, 'T'),
    createdAt: parseDate(readTextEntry(pdfium, handle, 'CreationDate')) ?? updatedAt,
    updatedAt,
    isLocked: (flags & LOCKING_FLAGS) !== 0,
    isNoteLocked: (flags & (LOCKING_FLAGS | ANNOTATION_FLAGS.lockedContents)) !== 0,
  };
}

/** The file's order applies unless every message has a date. */
function sortByDate<Message extends EmbeddedMessage>(messages: Message[]): Message[] {
  return messages.every(({ createdAt }) => createdAt !== null)
    ? messages.sort((first, second) => (first.createdAt ?? 0) - (second.createdAt ?? 0))
    : messages;
}

function readConversation(pdfium: Pdfium, dependents: readonly CommentNode[]): Conversation {
  const listNodes = (role: CommentNode['role']): CommentNode[] =>
    dependents.filter((node) => node.role === role);
  const reviews = listNodes('state')
    .filter(({ handle }) => readTextEntry(pdfium, handle, 'StateModel') === 'Review')
    .map((node) => {
      const isResolved = RESOLVED_STATES.includes(
        readTextEntry(pdfium, node.handle, 'State') ?? '',
      );
      return { ...readMessage(pdfium, node), state: isResolved ? 'resolved' : 'reopened' } as const;
    });
  return {
    replies: sortByDate(listNodes('reply').map((node) => readMessage(pdfium, node))),
    review: sortByDate(reviews).at(-1) ?? null,
    groupRanks: listNodes('mark')
      .filter(({ isGrouped }) => isGrouped)
      .map(({ rank }) => rank),
  };
}

/** Returns a function that reads the replies, the state and the group of one of `nodes`. */
export function createConversationReader(
  pdfium: Pdfium,
  nodes: readonly CommentNode[],
): (mark: CommentNode) => Conversation {
  const dependentsByOwner = groupBy(nodes, (node) => findOwner(node) !== node && findOwner(node));
  return (mark) => readConversation(pdfium, dependentsByOwner.get(mark) ?? []);
}
