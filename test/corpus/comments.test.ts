import { describe, expect, it } from 'vitest';
import { findChangedBounds } from '../support/bitmap';
import { openForReview, rewriteNote } from '../support/comments';
import { openPdfBytes } from '../support/nodeEngine';
import { runWithPdfJs } from '../support/pdfReader';
import { listQpdfProblems, renderWithPoppler } from '../support/pdfTools';
import { CORPUS, readCorpusFile } from './manifest';
import type { DocumentModel } from '../../src/documents/DocumentModel';
import type { Thread } from '../../src/domain/comments/threads';
import { intersectsRect } from '../../src/domain/geometry/geometry';
import { getWritableRect } from '../../src/domain/geometry/pageGeometry';
import { getPageGeometry } from '../../src/domain/pages/page';

const NON_COMMENT_SUBTYPE = /^(Link|Popup|Widget)$/;
const MIN_THREAD_COUNT = 3;
const EDITED_TEXT = 'Edited note';
const REPLY_TEXT = 'New reply';

const ANNOTATED_FILES = CORPUS.filter(({ annotationCounts = {} }) =>
  Object.keys(annotationCounts).some((subtype) => !NON_COMMENT_SUBTYPE.test(subtype)),
);

/** Returns what pdf.js reads of each comment. A rewrite renumbers objects, so it omits their IDs. */
function readComments(bytes: Uint8Array, password: string | null) {
  return runWithPdfJs(
    bytes,
    async (document) => {
      const comments: Record<string, unknown>[] = [];
      for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
        const annotations = await (await document.getPage(pageNumber)).getAnnotations();
        const getText = (annotation): string => annotation?.contentsObj?.str ?? '';
        for (const annotation of annotations) {
          const {
            subtype,
            rect,
            color,
            quadPoints,
            inkLists,
            modificationDate,
            inReplyTo,
            replyType,
          } = annotation;
          if (NON_COMMENT_SUBTYPE.test(subtype)) continue;
          comments.push({
            ...{ pageNumber, subtype, rect, color, quadPoints, inkLists },
            author: annotation.titleObj?.str,
            // A member of a group repeats the text and the date of the group's first annotation.
            ...(replyType !== 'Group' && { modificationDate, text: getText(annotation) }),
            parentText: inReplyTo && getText(annotations.find(({ id }) => id === inReplyTo)),
          });
        }
      }
      return comments;
    },
    password,
  );
}

function isOnPage(model: DocumentModel, { item, rects }: Thread): boolean {
  const geometry = getPageGeometry(model.pages[model.getPageIndex(item.pageId)])!;
  return intersectsRect(getWritableRect(geometry), rects[0]);
}

function subtractLists<Value>(first: readonly Value[], second: readonly Value[]): Value[] {
  const keys = second.map((value) => JSON.stringify(value));
  return first.filter((value) => {
    const index = keys.indexOf(JSON.stringify(value));
    if (index >= 0) keys.splice(index, 1);
    return index < 0;
  });
}

describe.each(ANNOTATED_FILES)('$file', ({ file, password, pageCount }) => {
  it('exports one edit, one deletion and one reply, and no other change', async () => {
    const original = readCorpusFile(file);
    const review = await openForReview(original, password ? [password] : []);
    const annotations = await (
      await openPdfBytes(original, password)
    ).getEmbeddedAnnotations(0, pageCount);
    const threads: Thread[] = [];
    for (const pageIndex of new Set(annotations.map((annotation) => annotation.pageIndex))) {
      if (threads.length >= MIN_THREAD_COUNT) break;
      await review.session.pageMeasurer!.measurePage(pageIndex);
      threads.push(...(await review.loadThreads(pageIndex)).filter(({ isLocked }) => !isLocked));
    }
    const edited = threads.find(({ noteText }) => noteText !== null) ?? threads[0];
    // A comment outside the CropBox is not rendered, so its deletion would change no pixel.
    const deleted = threads.findLast(
      (thread) => thread !== edited && isOnPage(review.model, thread),
    );
    rewriteNote(review, edited, EDITED_TEXT);
    review.store.addReply(edited, { noteText: REPLY_TEXT, state: null });
    if (deleted) review.store.deleteThread(deleted);
    const bytes = await review.exportBytes();

    const [before, after] = [
      await readComments(original, password),
      await readComments(bytes, password),
    ];
    const isEarlierReply = ({ parentText, text }: (typeof after)[number]) =>
      text !== REPLY_TEXT && parentText === EDITED_TEXT;
    const added = subtractLists(after, before);
    expect(added.filter((comment) => !isEarlierReply(comment))).toMatchObject([
      { text: EDITED_TEXT },
      { text: REPLY_TEXT, parentText: EDITED_TEXT },
    ]);
    const removedCount = deleted ? 1 + deleted.replies.length : 0;
    expect(after).toHaveLength(before.length + 1 - removedCount);
    if (listQpdfProblems(original, password).length === 0)
      expect(listQpdfProblems(bytes, password)).toEqual([]);

    if (!deleted) return;
    const options = {
      pageIndex: review.model.getPageIndex(deleted.item.pageId),
      maxSidePx: 600,
      password,
    };
    const [oldImage, newImage] = [
      await renderWithPoppler(original, options),
      await renderWithPoppler(bytes, options),
    ];
    expect(findChangedBounds(oldImage, newImage, { ...oldImage, x: 0, y: 0 })).not.toBeNull();
  });
});
