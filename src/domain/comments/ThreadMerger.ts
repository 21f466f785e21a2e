/** Adds the threads of returned copies to a document, and of those that it has only what is new. */
import type { ChangeSet } from '../changes/changeSet';
import { getDistance, getRectCenter, getRectUnion, type Rect } from '../geometry/geometry';
import { groupBy } from '../groupBy';
import { createId } from '../id';
import { filterItems, getItemGroupId, isAnnotation, isStroke } from '../items/itemOperations';
import type { MarkType } from '../items/markTypes';
import type { Annotation, PageItem, Reply } from '../items/pageItems';
import type { EmbeddedAnnotation } from '../pdfContent';
import { matchesOriginal } from '../text/redactedText';
import { getThreadId } from './convertThread';
import { createMark, indexEdits } from './embeddedMark';
import { getAuthorName, listThreads, type Message, type Thread } from './threads';

/** Apps round and pad a rectangle differently when they save it. */
const MAX_CENTER_DISTANCE_PT = 3;
/** A date in a PDF has whole seconds. */
const DATE_PRECISION_MS = 1000;
const ICON_TYPES: readonly MarkType[] = ['handwrittenInsert', 'detachedMark'];

export interface DocumentPage {
  readonly pageId: string;
  readonly items: readonly PageItem[];
  /** In page points. */
  readonly annotations: readonly EmbeddedAnnotation[];
}

/** One version of a mark: as the file has it, or as the user sees it. */
interface MarkVersion extends Pick<Thread, 'type' | 'noteText' | 'author'> {
  readonly rects: readonly Rect[];
}

interface MessageText {
  readonly author: string | null;
  readonly noteText: string | null;
}

interface KnownThread {
  /** Null for what takes no replies: a deleted comment, or an image. */
  readonly thread: Thread | null;
  readonly versions: readonly MarkVersion[];
  /** Every text that it has or had. */
  readonly messageTexts: MessageText[];
  stateChangedAt: number;
}

/** A returned copy may be a redacted one. */
function isSameMessage(message: MessageText, original: MessageText): boolean {
  return (
    matchesOriginal(message.noteText, original.noteText) &&
    matchesOriginal(message.author, original.author)
  );
}

export class ThreadMerger {
  commentCount = 0;
  replyCount = 0;
  private readonly added: PageItem[] = [];
  private readonly removed: PageItem[] = [];
  private readonly threadsById = new Map<string, KnownThread>();
  private readonly threadsByPageId = new Map<string, KnownThread[]>();
  private readonly replyIds = new Set<string | null>();

  constructor(
    pages: readonly DocumentPage[],
    private readonly userName: string | null,
  ) {
    for (const page of pages) this.indexPage(page);
  }

  get change(): ChangeSet {
    return { added: this.added, removed: this.removed };
  }

  hasThread(id: string): boolean {
    return this.threadsById.has(id);
  }

  /** `items` are annotations with their strokes and replies. A known one may be on any page. */
  mergeItems(items: readonly PageItem[]): void {
    const getOwnerId = (item: PageItem): string =>
      item.kind === 'reply' ? item.parentId : (getItemGroupId(item) ?? item.id);
    for (const threadItems of groupBy(items, getOwnerId).values()) {
      const annotation = threadItems.find(isAnnotation);
      if (!annotation) continue;
      const known = this.threadsById.get(annotation.id) ?? this.findEqualThread(annotation);
      if (known) {
        this.mergeNote(known, annotation);
        for (const reply of filterItems(threadItems, 'reply')) this.mergeReply(known, reply);
        continue;
      }
      this.commentCount++;
      this.added.push(...threadItems);
      this.indexPage({ pageId: annotation.pageId, items: threadItems, annotations: [] });
    }
  }

  private indexPage({ pageId, items, annotations }: DocumentPage): void {
    const editsByRank = indexEdits(items);
    const marks = annotations.map((annotation) =>
      createMark(pageId, annotation, editsByRank.get(annotation.rank)),
    );
    const repliesByParentId = groupBy(filterItems(items, 'reply'), ({ parentId }) => parentId);
    const pageThreads = this.threadsByPageId.get(pageId) ?? [];
    this.threadsByPageId.set(pageId, pageThreads);
    listThreads(items, marks).forEach((thread, index) => {
      const { annotation, edit } = marks.at(index) ?? {};
      const replies = repliesByParentId.get(thread.item.id) ?? [];
      const messages: Pick<Message, 'author' | 'noteText'>[] = [thread, ...thread.replies];
      if (annotation) messages.push(annotation, ...annotation.replies);
      const stateTimes = replies.flatMap(({ state, createdAt }) => (state ? createdAt : []));
      const known = {
        thread: edit?.isDeleted ? null : thread,
        versions: annotation ? [thread, annotation] : [thread],
        messageTexts: messages.map((message) => ({
          author: getAuthorName(message, this.userName),
          noteText: message.noteText,
        })),
        stateChangedAt: Math.max(annotation?.review?.createdAt ?? 0, ...stateTimes),
      };
      pageThreads.push(known);
      this.threadsById.set(annotation ? getThreadId(annotation) : thread.item.id, known);
      for (const { id } of replies) this.replyIds.add(id);
      for (const { name } of annotation?.replies ?? []) this.replyIds.add(name);
    });
    for (const item of items) {
      // An export names a part of a drawing after its first stroke.
      const group = isStroke(item) && this.threadsById.get(item.annotationId ?? '');
      if (group) this.threadsById.set(item.id, group);
      if (item.kind !== 'image') continue;
      const versions = [
        { type: 'stamp', rects: [item.rect], noteText: null, author: undefined } as const,
      ];
      const known = { thread: null, versions, messageTexts: [], stateChangedAt: 0 };
      pageThreads.push(known);
      this.threadsById.set(item.id, known);
    }
  }

  /** For a copy whose app has dropped or replaced the names. */
  private findEqualThread({
    pageId,
    type,
    rects,
    noteText,
    author,
  }: Annotation): KnownThread | undefined {
    const center = getRectCenter(getRectUnion(rects));
    const isEqual = (version: MarkVersion): boolean =>
      (version.type === type || (type === 'sticky' && ICON_TYPES.includes(version.type))) &&
      matchesOriginal(noteText, version.noteText) &&
      (!author || matchesOriginal(author, getAuthorName(version, this.userName))) &&
      getDistance(getRectCenter(getRectUnion(version.rects)), center) <= MAX_CENTER_DISTANCE_PT;
    return this.threadsByPageId.get(pageId)?.find(({ versions }) => versions.some(isEqual));
  }

  /** A newer text replaces only an imported one of the same author. Otherwise it becomes a reply. */
  private mergeNote(known: KnownThread, annotation: Annotation): void {
    const { thread, versions } = known;
    const { noteText, author = null, updatedAt, pageId, rects } = annotation;
    if (!thread || !noteText || thread.type === 'detachedMark') return;
    const { item } = thread;
    const knownAt = 'updatedAt' in item ? item.updatedAt : item.createdAt;
    const isNewer = updatedAt > knownAt + DATE_PRECISION_MS;
    if (!isNewer || versions.some((version) => matchesOriginal(noteText, version.noteText))) return;
    if (isAnnotation(item) && item.author === author && !this.added.includes(item)) {
      this.removed.push(item);
      this.added.push({ ...item, noteText, updatedAt });
      this.replyCount++;
      return;
    }
    // A note of the user's that someone else has edited still has the user as its author.
    this.mergeReply(known, {
      ...{ pageId, noteText, updatedAt, createdAt: updatedAt, rect: rects[0] },
      kind: 'reply',
      id: createId(),
      zIndex: 0,
      parentId: item.id,
      state: null,
      author: thread.author === undefined && author === this.userName ? null : author,
    });
  }

  private mergeReply(known: KnownThread, reply: Reply): void {
    const { thread, messageTexts } = known;
    if (!thread || this.replyIds.has(reply.id)) return;
    if (reply.state) {
      const isSameState = (reply.state === 'resolved') === thread.isResolved;
      if (isSameState || reply.createdAt <= known.stateChangedAt) return;
      known.stateChangedAt = reply.createdAt;
    } else {
      const message = { author: reply.author ?? null, noteText: reply.noteText };
      if (messageTexts.some((original) => isSameMessage(message, original))) return;
      messageTexts.push(message);
    }
    const { id: parentId, pageId } = thread.item;
    this.replyIds.add(reply.id);
    this.replyCount++;
    this.added.push({ ...reply, parentId, pageId, rect: thread.rects[0] });
  }
}
