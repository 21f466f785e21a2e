import { PDFDict, PDFName, PDFString } from 'pdf-lib';
import { expect, it } from 'vitest';
import { SETTINGS } from '../../src/domain/settings';
import { enlargeMargins } from '../../src/documents/pageMargins';
import { createCommentedPdf } from '../fixtures/commentedPdf';
import { createMark } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { buildItemBase } from '../fixtures/sampleLibrary';
import {
  addReply,
  dumpAllRevisions,
  findThread,
  listTexts,
  openForReview,
  readAnnotationEntries,
} from '../support/comments';

const original = await createCommentedPdf();
const originalEntries = await readAnnotationEntries(original);

it('imports every type once, and exports it with its author and name', async () => {
  const review = await openForReview(await createCommentedPdf({ hasComments: false }));
  await review.loadThreads();
  expect(await review.importCopy(original)).toEqual({
    commentCount: 8,
    replyCount: 0,
    skippedCount: 0,
  });
  expect(await review.importCopy(original)).toEqual({
    commentCount: 0,
    replyCount: 0,
    skippedCount: 0,
  });
  const bytes = await review.exportBytes();
  const listComments = (list: Record<string, string>[]) =>
    list
      .filter(({ NM }) => NM)
      .map(({ NM, T, Subtype, Contents, IRT }) => [NM, T, Subtype, Contents, IRT].join())
      .sort();
  expect(listComments(await readAnnotationEntries(bytes))).toEqual(listComments(originalEntries));
  expect(await review.importCopy(bytes)).toEqual({
    commentCount: 0,
    replyCount: 0,
    skippedCount: 0,
  });
});

it('adds only what is new in an export with a margin, and restores no deleted comment', async () => {
  const review = await openForReview(original);
  await review.session.pageMeasurer!.measurePage(0);
  enlargeMargins(review.model, { side: 'left', pageId: null }, 100);
  const colleague = await openForReview(await review.exportBytes());
  await colleague.storage.settings.saveSetting(SETTINGS.userName, 'Cy');
  await addReply(colleague, 'caret', 'No, gross');
  const rect = { x: 30, y: 100, width: 20, height: 20, rotation: 0 } as const;
  colleague.model.applyChange({
    added: createMark('sticky', rect, { pageId: colleague.model.pages[0].id, noteText: 'New' }),
    removed: [],
  });
  review.store.deleteThread(await findThread(review, 'sticky'));
  expect(await review.importCopy(await colleague.exportBytes())).toEqual({
    commentCount: 1,
    replyCount: 1,
    skippedCount: 0,
  });
  const threads = await review.loadThreads();
  expect(await listTexts(review)).toEqual([
    'Which source? > The annual report',
    '',
    'Typed words',
    '',
    '',
    'net > No, gross',
    'Final',
    'New',
  ]);
  expect(threads.at(-1)).toMatchObject({ author: 'Cy', rects: [{ x: -70, y: 100 }] });
});

it('finds nothing new in a redacted export, also without names', async () => {
  const createNote = (author: string, text: string) => ({
    entries: {
      Subtype: 'Text',
      Rect: [300, 20, 320, 40],
      T: PDFString.of(author),
      Contents: PDFString.of(text),
    },
  });
  const review = await openForReview(
    await createRawPdf({
      content: 'BT /F 12 Tf 20 260 Td (Jansen wrote this) Tj ET',
      annotations: [createNote('Ann', 'Ask Jansen, or Jansen Ltd'), createNote('Jansen', 'Done')],
      editDocument(pdf) {
        const annotations = pdf.getPage(0).node.Annots()!;
        annotations.lookup(1, PDFDict).set(PDFName.of('IRT'), annotations.get(0));
      },
    }),
  );
  await review.loadThreads();
  const rects = [{ x: 19, y: 28, width: 42, height: 16, rotation: 0 }] as const;
  const fields = { kind: 'redaction', origin: 'search', rects, quotedText: 'jansen' } as const;
  const added = [{ ...buildItemBase(review.model.pages[0].id), ...fields }];
  review.model.applyChange({ added, removed: [] });
  const bytes = await review.exportBytes();
  expect(await dumpAllRevisions(bytes)).not.toContain('Jansen');
  expect(await review.importCopy(bytes)).toMatchObject({ commentCount: 0, replyCount: 0 });
});

it('anchors the comments of another revision to their text', async () => {
  const review = await openForReview(await createCommentedPdf({ hasComments: false, textY: 240 }));
  await review.importCopy(original);
  const thread = (await review.loadThreads()).find(({ type }) => type === 'highlight')!;
  expect(thread).toMatchObject({
    quotedText: 'Revenue',
    author: 'Ann',
    replies: [{ author: 'Bob' }],
  });
  expect(thread.rects[0].y).toBeGreaterThan(44);
});
