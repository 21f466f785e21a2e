import { describe, expect, it } from 'vitest';
import { buildSummary } from '../../src/documents/export/exportSummary';
import { getStrokeBounds } from '../../src/domain/ink/strokeGeometry';
import { encodePoints } from '../../src/domain/ink/pointCodec';
import { transformItem } from '../../src/domain/items/itemOperations';
import { SETTINGS } from '../../src/domain/settings';
import { eraseAlongSegment } from '../../src/domain/tools/eraser';
import { createCommentedPdf, RANKS } from '../fixtures/commentedPdf';
import { createMark, createPolylineStroke } from '../fixtures/marks';
import { startsWithBytes } from '../support/annotatedExport';
import {
  addReply,
  dumpAllRevisions,
  findThread,
  listTexts,
  openForReview,
  readAnnotationEntries,
  rewriteNote,
  type Review,
} from '../support/comments';
import { decodeImage, findInkBounds, openPdfBytes } from '../support/nodeEngine';
import { TASK_OPTIONS } from '../support/versionUpdate';

const original = await createCommentedPdf();
const originalEntries = await readAnnotationEntries(original);

async function moveThread(review: Review, name: string, x: number, y: number) {
  const { item } = await findThread(review, name);
  review.model.applyChange({ removed: [item], added: [transformItem(item, [1, 0, 0, 1, x, y])] });
}

function eraseAt({ model }: Review, x: number, y: number) {
  const index = model.embeddedMarks.getStrokeIndex(model.pages[0].id)!;
  const options = { mode: 'stroke', isMarkerOnly: false, radiusPt: 3 } as const;
  model.applyChange(eraseAlongSegment(index, { start: { x, y }, end: { x, y } }, options));
}

describe('edits of the file’s annotations', () => {
  it('reads threads, dates and the geometry to redraw', async () => {
    const annotations = await (await openPdfBytes(original)).getPageAnnotations(0);
    expect(annotations).toMatchObject([
      {
        type: 'highlight',
        updatedAt: Date.UTC(2026, 2, 1, 11),
        replies: [{ rank: 1, author: 'Bob' }],
      },
      { type: 'sticky', rank: 2 },
      { type: 'ink', paths: [{ color: '#ff0000', widthPt: 3 }, {}] },
      { type: 'freeText', color: '#0000ff', frame: { fontSizePt: 12 } },
      { type: 'shape', geometry: { subtype: 'Line', lineEndings: ['None', 'OpenArrow'] } },
      { type: 'stamp' },
      { type: 'caret' },
      { type: 'shape', isLocked: true },
    ]);
  });

  it('renders a page without its hidden ranks, and one annotation alone', async () => {
    const pdf = await openPdfBytes(original);
    const hiddenRanks = Object.values(RANKS).filter((rank) => rank !== RANKS.reply);
    const page = decodeImage(
      await pdf.renderEditedThumbnail({ pageIndex: 0, maxSidePx: 400, hiddenRanks }),
    );
    expect(findInkBounds(page)!.height).toBeLessThan(14);
    expect(findInkBounds(decodeImage(await pdf.renderThumbnail(0, 400)))!.height).toBeGreaterThan(
      200,
    );
    const stamp = decodeImage(
      await pdf.renderAnnotation({ pageIndex: 0, rank: RANKS.stamp, maxSidePx: 80 }),
    );
    const getPixel = (x: number, y: number) => [
      ...stamp.data.subarray(4 * (80 * y + x), 4 * (80 * y + x + 1)),
    ];
    expect([getPixel(5, 5), getPixel(75, 35), getPixel(75, 5)[3]]).toEqual([
      [255, 0, 255, 255],
      [0, 0, 255, 255],
      0,
    ]);
  });

  it('changes only the edited annotations, in an incremental update', async () => {
    const review = await openForReview(original);
    review.store.recolorThread(await findThread(review, 'highlight'), '#00ff00');
    await moveThread(review, 'arrow', 10, 20);
    const bytes = await review.exportBytes();
    const expected = originalEntries.map((entries) => ({ ...entries }));
    const changed = { M: expect.not.stringContaining('202603'), Rect: expect.any(String) };
    Object.assign(expected[RANKS.highlight], changed, { C: '[ 0 1 0 ]' });
    Object.assign(expected[RANKS.arrow], changed, {
      L: '[ 30 90 130 90 ]',
      Rect: '[ 20 70 140 110 ]',
    });
    expect(await readAnnotationEntries(bytes)).toEqual(expected);
    expect(startsWithBytes(bytes, original)).toBe(true);
  });

  it.each(['notes', 'flattened'] as const)(
    'leaves no deleted or rewritten text in "%s"',
    async (content) => {
      const review = await openForReview(original);
      review.store.deleteThread(await findThread(review, 'sticky'));
      rewriteNote(review, await findThread(review, 'highlight'), 'Cite it');
      rewriteNote(review, await findThread(review, 'freeText'), 'Other text');
      const bytes = await review.exportBytes(content);
      expect(await dumpAllRevisions(bytes)).not.toMatch(/Secret remark|Which source|Typed words/);
      const [{ text, blocks, comments }] = await (await openPdfBytes(bytes)).extractPageTexts(0, 1);
      expect([text, ...blocks.map((block) => block.text)].join()).toContain('Other text');
      expect(comments.includes('Ann: Cite it')).toBe(content === 'notes');
    },
  );

  it('deletes a thread with its replies and pop-up, and restores it on undo', async () => {
    const review = await openForReview(original);
    const texts = await listTexts(review);
    await addReply(review, 'highlight', 'Mine');
    review.store.deleteThread(await findThread(review, 'highlight'));
    const bytes = await review.exportBytes();
    expect(await readAnnotationEntries(bytes)).toEqual([
      ...originalEntries.slice(2, -2),
      originalEntries.at(-1),
    ]);
    expect(await dumpAllRevisions(bytes)).not.toMatch(/annual report|Mine/);
    review.model.undo();
    review.model.undo();
    expect(await listTexts(review)).toEqual(texts);
    expect(await review.exportBytes()).toEqual(original);
  });

  it('needs consent to delete from a signed file, but not to reply', async () => {
    const review = await openForReview(await createCommentedPdf({ isSigned: true }));
    await addReply(review, 'sticky', 'Agreed');
    await review.exportBytes();
    review.store.deleteThread(await findThread(review, 'caret'));
    await expect(review.exportBytes()).rejects.toMatchObject({ code: 'SIGNATURE_AT_RISK' });
  });

  it('erases by stroke, keeps an erased drawing’s thread, and skips a locked shape', async () => {
    const review = await openForReview(original);
    await review.loadThreads();
    eraseAt(review, 60, 100);
    eraseAt(review, 60, 190);
    eraseAt(review, 280, 240);
    const entries = await readAnnotationEntries(await review.exportBytes());
    expect(entries[RANKS.ink]).toMatchObject({ InkList: '[ [ 20 160 120 160 ] ]', T: 'Ann' });
    expect(entries.map(({ Subtype }) => Subtype)).not.toContain('Line');
    expect(entries).toContainEqual(originalEntries[RANKS.locked]);
    await addReply(review, 'ink', 'What is this?');
    eraseAt(review, 60, 140);
    const [, , erased] = await (
      await openPdfBytes(await review.exportBytes())
    ).getPageAnnotations(0);
    expect(erased).toMatchObject({ type: 'sticky', replies: [{ noteText: 'What is this?' }] });
  });

  it('stores none of an annotation’s own text, and searches the edited state', async () => {
    const review = await openForReview(original);
    const { storage, session, document, model } = review;
    await session.pdfPages!.textSource.indexMissingPages(TASK_OPTIONS.signal);
    await moveThread(review, 'caret', 5, 5);
    await addReply(review, 'caret', 'Gross');
    review.store.deleteThread(await findThread(review, 'highlight'));
    rewriteNote(review, await findThread(review, 'sticky'), 'Open remark');
    rewriteNote(review, await findThread(review, 'freeText'), 'Other text');
    await model.saveQueue.flush();
    expect(JSON.stringify(await storage.items.listDocumentItems(document.id))).not.toMatch(
      /net|Ann|Bob|Secret|Which/,
    );
    const countNotes = async (query: string) => (await storage.search.searchItems(query, 9)).length;
    const queries = ['which', 'annual', 'secret', 'open remark', 'gross', 'net'];
    expect(await Promise.all(queries.map(countNotes))).toEqual([0, 0, 0, 1, 1, 1]);
    const countHits = async (query: string) =>
      (await storage.pageTexts.countOccurrences(document.id, query, 0, 1)).length;
    expect([await countHits('typed'), await countHits('other')]).toEqual([0, 1]);
  });

  it('keeps edits on their comments when a redaction removes others', async () => {
    const review = await openForReview(original);
    await addReply(review, 'highlight', 'Under the mark');
    await addReply(review, 'stamp', 'Why?');
    await moveThread(review, 'caret', -170, -10);
    review.store.deleteThread(await findThread(review, 'sticky'));
    const { item } = await findThread(review, 'highlight');
    const { pageId, zIndex, createdAt } = item;
    const rects = [{ x: 10, y: 20, width: 70, height: 30, rotation: 0 } as const];
    const mark = { id: 'mark', pageId, zIndex, createdAt, rects, quotedText: null };
    review.model.applyChange({
      added: [{ ...mark, kind: 'redaction', origin: 'area' }],
      removed: [],
    });
    expect(await listTexts(await openForReview(await review.exportBytes()))).toEqual([
      '',
      'Typed words',
      '',
      ' > Why?',
      'Final',
    ]);
  });
});

it('writes replies and states that it reads back, and lists them in print and in the summary', async () => {
  const review = await openForReview(original);
  await review.storage.settings.saveSetting(SETTINGS.userName, 'Zoë');
  await addReply(review, 'highlight', 'Added');
  review.store.addReply(await findThread(review, 'highlight'), {
    noteText: null,
    state: 'resolved',
  });
  const bytes = await review.exportBytes();
  const entries = await readAnnotationEntries(bytes);
  const common = { IRT: originalEntries[0].NM, T: 'Zoë', Subtype: 'Text' };
  expect(entries.slice(0, -2)).toEqual(originalEntries);
  expect(entries.slice(-2)).toMatchObject([
    { ...common, Contents: 'Added' },
    { ...common, State: 'Completed', StateModel: 'Review' },
  ]);
  expect(await readAnnotationEntries(await review.exportBytes())).toEqual(entries);
  const [thread] = await (await openForReview(bytes)).loadThreads();
  expect(thread).toMatchObject({
    isResolved: true,
    replies: [{ author: 'Bob' }, { author: 'Zoë' }],
  });
  const appendix = await (
    await openPdfBytes(await review.exportBytes('notes', true))
  ).getTextLayout(1);
  expect(appendix.text).toMatch(/Which source\?\s+Bob: The annual report\s+Zoë: Added/);
  expect((await buildSummary(review, review.document))!.markdown).toContain(
    '**Highlight** by Ann (resolved)\n\n> Revenue\n\nWhich source?\n\n- **Bob:** The annual report\n- **Zoë:** Added',
  );
});

it('keeps its own export in place over three round trips, with each stroke’s style', async () => {
  let review = await openForReview(await createCommentedPdf({ hasComments: false }));
  const pageId = review.model.pages[0].id;
  await review.loadThreads();
  const strokes = [0, 1, 2, 3, 4].map((index) => {
    const points = [20, 50, 80].map((x, step) => ({
      x,
      y: 100 + 20 * index + 8 * (step % 2),
      pressure: 0.25,
      timeMs: 0,
    }));
    return createPolylineStroke([], {
      pageId,
      zIndex: index,
      color: `#0000${index}0`,
      widthPt: 1 + index,
      encodedPoints: encodePoints(points),
    });
  });
  const sticky = createMark(
    'sticky',
    { x: 300, y: 100, width: 20, height: 20, rotation: 0 },
    { pageId, noteText: 'Mine' },
  );
  review.model.applyChange({ added: [...strokes, ...sticky], removed: [] });
  for (const index of [0, 1, 2]) {
    review = await openForReview(await review.exportBytes());
    await review.loadThreads();
    eraseAt(review, 20, 100 + 20 * index);
  }
  const [ink, ...others] = await (
    await openPdfBytes(await review.exportBytes())
  ).getPageAnnotations(0);
  expect(others).toMatchObject([{ name: sticky[0].id, rects: [{ x: 300, y: 100 }] }]);
  expect(ink.paths).toMatchObject(
    strokes.slice(3).map(({ color, widthPt }) => ({ color, widthPt: expect.closeTo(widthPt, 1) })),
  );
  ink.paths!.forEach((path, index) => {
    for (const [key, value] of Object.entries(getStrokeBounds(strokes[3 + index])))
      expect(Math.abs(getStrokeBounds(path)[key] - value)).toBeLessThan(0.5);
  });
});
