/** Prepares the user's edits of the old file's comments, and the replies to them, for a new version. */
import { convertThread, getThreadId } from '../../domain/comments/convertThread';
import { listMarks, mapAnnotation } from '../../domain/comments/embeddedMark';
import { findTargetRank, setTargetRank } from '../../domain/comments/ranks';
import { createDeletion } from '../../domain/comments/translateChange';
import type { Page } from '../../domain/entities';
import { getRectCenter, getRectUnion, translateRect } from '../../domain/geometry/geometry';
import { groupBy } from '../../domain/groupBy';
import { filterItems } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { mapPageRanges } from '../../domain/mapPageRanges';
import type { EmbeddedAnnotation, EmbeddedMessage } from '../../domain/pdfContent';
import type { VersionPair } from '../../domain/revisions/alignment/VersionPair';
import type { Placement } from '../../domain/revisions/anchoring/AnchoringContext';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { ItemRepository } from '../../storage/api/items';

export interface CarriedEdits {
  /** The replacements for the stored items of an old page. */
  readonly itemsByPageId: ReadonlyMap<string, PageItem[]>;
  /** Edits and replies for comments that the new file has too, by page of that file. */
  readonly placements: readonly Placement[];
}

interface CarryRequest {
  readonly documentId: string;
  readonly pages: readonly Page[];
  /** False if either file needs a password, so that nothing of the old one may be stored. */
  readonly canStoreQuotes: boolean;
}

function getMessageKey({ author, noteText, createdAt }: EmbeddedMessage): string {
  return JSON.stringify([author, noteText, createdAt]);
}

/** A comment without a unique name is also found on another page, if its text identifies it. */
function createMatcher(
  annotations: readonly EmbeddedAnnotation[],
): (old: EmbeddedAnnotation) => EmbeddedAnnotation | undefined {
  const annotationsById = new Map(
    annotations.map((annotation) => [getThreadId(annotation), annotation]),
  );
  const annotationsByKey = groupBy(annotations, getMessageKey);
  return (old) => {
    const candidates = (old.noteText && annotationsByKey.get(getMessageKey(old))) || [];
    const match =
      annotationsById.get(getThreadId(old)) ??
      (candidates.length === 1 ? candidates[0] : undefined);
    return match?.type === old.type ? match : undefined;
  };
}

function retargetItems(
  items: readonly PageItem[],
  old: EmbeddedAnnotation,
  match: EmbeddedAnnotation,
): PageItem[] {
  const [from, to] = [old, match].map(({ rects }) => getRectCenter(getRectUnion(rects)));
  const ranks = new Map<number | null, number | undefined>([[old.rank, match.rank]]);
  for (const reply of old.replies)
    ranks.set(
      reply.rank,
      match.replies.find((other) => getMessageKey(other) === getMessageKey(reply))?.rank,
    );
  return items.flatMap((item) => {
    const rank = ranks.get(findTargetRank(item));
    if (rank === undefined || !('rect' in item)) return [];
    const rect = translateRect(item.rect, { x: to.x - from.x, y: to.y - from.y });
    return setTargetRank({ ...item, rect }, rank);
  });
}

/**
 * A thread that the user has touched moves to the same comment in the new file, or else becomes
 * items. Either way it is marked deleted on its old page, in case that is kept. What can do
 * neither stays as it is, and so keeps its old page.
 */
export async function carryEmbeddedEdits(
  repository: Pick<ItemRepository, 'listDocumentItems' | 'listPageItems'>,
  pdfs: VersionPair<PdfDocument>,
  { documentId, pages, canStoreQuotes }: CarryRequest,
  signal: AbortSignal,
): Promise<CarriedEdits> {
  const itemsByPageId = new Map<string, PageItem[]>();
  const placements: Placement[] = [];
  const comments = await repository.listDocumentItems(documentId, ['embeddedEdit', 'reply']);
  const pageIds = new Set(
    comments.filter((item) => findTargetRank(item) !== null).map(({ pageId }) => pageId),
  );
  if (pageIds.size === 0) return { itemsByPageId, placements };
  const findMatch = createMatcher(
    await mapPageRanges(pdfs.new.pageCount, (...range) =>
      pdfs.new.getEmbeddedAnnotations(...range, { signal }),
    ),
  );

  for (const { id, pdfPageIndex = null, space } of pages) {
    if (pdfPageIndex === null || !pageIds.has(id)) continue;
    const storedItems = await repository.listPageItems(id);
    const items = new Set(storedItems);
    const annotations = await pdfs.old.getPageAnnotations(pdfPageIndex, { signal });
    const marks = listMarks(
      id,
      annotations.map((annotation) => mapAnnotation(space, annotation)),
      storedItems,
    );
    for (const old of await pdfs.old.getEmbeddedAnnotations(pdfPageIndex, 1, { signal })) {
      const ranks = new Set<number | null>([old, ...old.replies].map(({ rank }) => rank));
      const threadItems = storedItems.filter((item) => ranks.has(findTargetRank(item)));
      if (threadItems.length === 0) continue;
      const match = findMatch(old);
      if (match)
        placements.push({
          pageIndex: match.pageIndex,
          items: retargetItems(threadItems, old, match),
        });
      const mark = marks.find(({ edit }) => edit.rank === old.rank);
      if (!mark) continue;
      const newItems =
        !match && canStoreQuotes ? convertThread(mark, getThreadId(old), storedItems) : [];
      if (!match && newItems.length === 0) continue;
      for (const item of threadItems) items.delete(item);
      const edits = filterItems(threadItems, 'embeddedEdit').filter(
        ({ rank }) => rank !== old.rank,
      );
      for (const item of [...[mark.edit, ...edits].map(createDeletion), ...newItems])
        items.add(item);
    }
    itemsByPageId.set(id, [...items]);
  }
  return { itemsByPageId, placements };
}
