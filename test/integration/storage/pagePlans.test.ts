import { describe, expect, it } from 'vitest';
import { openSampleLibrary } from '../../support/sampleStorage';
import { buildPagePlan, describeLibrary } from '../../support/libraryState';

describe('applyPagePlan', () => {
  it('makes the storage ignore a late measurement of the replaced file', async () => {
    const { storage, pdf, writeTemporaryFile } = await openSampleLibrary();
    const file = await writeTemporaryFile('pdf', Buffer.from('reversed'));
    const document = await storage.pages.applyPagePlan(buildPagePlan([pdf], [[2, 1, 0]]), file);
    const [{ id }] = await storage.pages.listPages(pdf.id);
    const geometry = { widthPt: 100, heightPt: 200, rotation: 0 } as const;
    await storage.pages.savePageGeometries(pdf, [{ id, geometry }]);
    expect(await storage.pages.getFirstPage(pdf.id)).toMatchObject({ geometry: null });
    await storage.pages.savePageGeometries(document, [{ id, geometry }]);
    expect(await storage.pages.getFirstPage(pdf.id)).toMatchObject({ geometry });
  });

  it('moves notes, bookmarks, text and the reading position with their pages, and releases the old file', async () => {
    const library = await openSampleLibrary();
    const { storage, fileSystem, pdf } = library;
    const oldPath = await storage.files.getFilePath(pdf.fileId!);
    const { pages } = (await describeLibrary(library)).documents['/Work/Paper.pdf'];
    const [, { id: pageId }] = await storage.pages.listPages(pdf.id);
    const thumbnailKey = { document: pdf, pageId, sizePx: 64 };
    await storage.thumbnails.saveThumbnail(thumbnailKey, 'image');
    expect(await storage.thumbnails.getThumbnail(thumbnailKey)).toBe('image');

    const file = await library.writeTemporaryFile('pdf', Buffer.from('reversed'));
    const document = await storage.pages.applyPagePlan(buildPagePlan([pdf], [[2, 1, 0]]), file);
    const { documents } = await describeLibrary(library);
    expect(documents['/Work/Paper.pdf']).toMatchObject({ sizeBytes: 8, pages: pages.toReversed() });
    expect(documents['/Work/Paper.pdf [trash]']).toBeUndefined();
    expect(await storage.pageTexts.countOccurrences(pdf.id, 'mitochondria', 0, 3)).toMatchObject([
      { pageIndex: 0, hitCount: 1 },
      { pageIndex: 2, hitCount: 2 },
    ]);
    expect(await storage.thumbnails.getThumbnail({ ...thumbnailKey, document })).toBeNull();
    expect(fileSystem.files.has(oldPath)).toBe(false);
  });

  it('puts the previous document, with its notes, in the trash when it deletes a page', async () => {
    const library = await openSampleLibrary();
    const previous = (await describeLibrary(library)).documents['/Work/Paper.pdf'];
    const file = await library.writeTemporaryFile('pdf', Buffer.from('shorter'));
    const document = await library.storage.pages.applyPagePlan(
      buildPagePlan([library.pdf], [[0, 2]]),
      file,
    );

    expect(document).toMatchObject({
      pageCount: 2,
      readingPosition: { pageId: library.pdfPages[2].id },
    });
    const { documents } = await describeLibrary(library);
    expect(documents['/Work/Paper.pdf [trash]']).toEqual({
      ...previous,
      deletedAt: document.modifiedAt,
    });
    expect(await library.storage.search.searchPageTexts('ribosome', 9, 9)).toEqual([]);
  });

  it('gives an extracted notebook the clips that its strokes use', async () => {
    const { storage, notebook } = await openSampleLibrary();
    const extractPage = (pageIndex: number) =>
      storage.pages.applyPagePlan(buildPagePlan([notebook], [[pageIndex]], 'Extract'), null);
    const [clip] = await storage.clips.listClips((await extractPage(0)).id);
    expect(await storage.clips.listPageTransitions(clip.documentId)).toMatchObject([
      { clipId: clip.id, offsetMs: 5000 },
    ]);
    expect(await storage.clips.listClips((await extractPage(1)).id)).toEqual([]);
  });

  it('drops quoted and cached text when a merge makes the result encrypted', async () => {
    const { storage, pdf, lockedPdf, writeTemporaryFile } = await openSampleLibrary();
    await storage.pages.ensurePdfPages(lockedPdf.id, 1);
    const plan = buildPagePlan([pdf, lockedPdf], [[0, 1, 2], [0]], 'Merged');
    const merged = await storage.pages.applyPagePlan(
      plan,
      await writeTemporaryFile('pdf', Buffer.from('merged')),
    );

    expect(merged).toMatchObject({ name: 'Merged.pdf', encrypted: true, pageCount: 4 });
    const items = await storage.items.listDocumentItems(merged.id);
    expect(items).toHaveLength((await storage.items.listDocumentItems(pdf.id)).length);
    expect(JSON.stringify(items)).not.toContain('Quoted');
    expect(await storage.pageTexts.hasText(merged.id)).toBe(false);
    expect(await storage.checkIntegrity()).toEqual([]);
  });

  it('stores no size for a page inserted into an encrypted PDF', async () => {
    const { storage, lockedPdf, writeTemporaryFile } = await openSampleLibrary();
    await storage.pages.ensurePdfPages(lockedPdf.id, 1);
    const plan = buildPagePlan([lockedPdf], [[0]]);
    const geometry = { widthPt: 300, heightPt: 400, rotation: 0 } as const;
    await storage.pages.applyPagePlan(
      { ...plan, pages: [...plan.pages, { type: 'paper', geometry, paperStyle: 'blank' }] },
      await writeTemporaryFile('pdf', Buffer.from('edited')),
    );
    const pages = await storage.pages.listPages(lockedPdf.id);
    expect(pages.map((page) => page.geometry)).toEqual([null, null]);
  });
});
