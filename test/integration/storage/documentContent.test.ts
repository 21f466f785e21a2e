import { describe, expect, it } from 'vitest';
import { invertChangeSet } from '../../../src/domain/changes/changeSet';
import { createPageText } from '../../../src/domain/text/pageText';
import { encodePoints } from '../../../src/domain/ink/pointCodec';
import { buildAnnotation, buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { openSampleLibrary } from '../../support/sampleStorage';
import { getRawDatabase } from '../../support/libraryState';
import { restartTestStorage } from '../../support/testStorage';

function buildStrokes(pageId: string, strokeCount: number) {
  return Array.from({ length: strokeCount }, (_, index) =>
    buildStroke(pageId, { zIndex: 10 + index }),
  );
}

describe('commitChange', () => {
  it('stores items exactly, and its inverse restores the previous items, pages and size', async () => {
    const { storage, notebook, notebookPages, clip } = await openSampleLibrary();
    const readContent = async () => ({
      pages: await storage.pages.listPages(notebook.id),
      items: await storage.items.listDocumentItems(notebook.id),
      sizeBytes: (await storage.library.getDocument(notebook.id))!.sizeBytes,
    });
    const before = await readContent();
    const [page] = buildPaperPages(1);
    const change = {
      removed: await storage.items.listPageItems(notebookPages[1].id),
      removedPages: [{ page: notebookPages[1], pageIndex: 1 }],
      insertedPages: [{ page, pageIndex: 0 }],
      added: [
        buildStroke(page.id, {
          createdAt: 5,
          widthPt: 1 / 3,
          audioClipId: clip.id,
          audioOffsetMs: 0,
        }),
        buildAnnotation(page.id, { type: 'sticky', zIndex: 1, noteText: `'"\\\0\n); مرحبا 🙂` }),
        buildStroke(page.id, { id: 'Not hexadecimal', zIndex: 2 }),
      ],
    };
    await storage.items.commitChange(notebook.id, change);
    expect(await storage.items.listPageItems(page.id)).toEqual(change.added);
    expect(await storage.pages.listPages(notebook.id)).toEqual([page, notebookPages[0]]);
    expect(await storage.checkIntegrity()).toEqual([]);

    await storage.items.commitChange(notebook.id, invertChangeSet(change));
    expect(await readContent()).toEqual(before);
  });

  it('writes as many rows for one stroke on a page of 10,000 as on a page of 10', async () => {
    const library = await openSampleLibrary();
    const commitStrokes = async (strokeCount: number) => {
      const countChanges = () =>
        Number(getRawDatabase(library).prepare('SELECT total_changes() AS count').get()!.count);
      const initialCount = countChanges();
      const added = buildStrokes(library.notebookPages[0].id, strokeCount);
      await library.storage.items.commitChange(library.notebook.id, { added, removed: [] });
      return countChanges() - initialCount;
    };
    await commitStrokes(10);
    // The stroke, its document, and its page in the handwriting queue.
    expect(await commitStrokes(1)).toBe(3);
    await commitStrokes(10_000);
    expect(await commitStrokes(1)).toBe(3);
  });

  it('grows the database by under 6.9 bytes per point', async () => {
    const { storage } = await openSampleLibrary();
    const [page] = buildPaperPages(1);
    const notebook = await storage.library.createNotebook('Ink', null, [page]);
    const points = Array.from({ length: 18 }, (_, index) => ({
      x: 300 + index,
      y: 500 - index,
      pressure: 0.5,
      timeMs: 16 * index,
    }));
    const added = buildStrokes(page.id, 3000).map((stroke, index) => ({
      ...stroke,
      createdAt: stroke.createdAt + 900 * index,
      encodedPoints: encodePoints(points),
    }));
    const before = await storage.getUsage();
    await storage.items.commitChange(notebook.id, { added, removed: [] });
    const growthBytes = (await storage.getUsage()).noteBytes - before.noteBytes;
    expect(growthBytes / (added.length * points.length)).toBeLessThan(6.9);
  });

  it('rejects with DISK_FULL on a full disk, and stores the same change when space is available', async () => {
    const library = await openSampleLibrary();
    const { storage, notebook, notebookPages } = library;
    const change = { added: buildStrokes(notebookPages[0].id, 500), removed: [] };
    getRawDatabase(library).exec('PRAGMA max_page_count = 1');
    await expect(storage.items.commitChange(notebook.id, change)).rejects.toMatchObject({
      code: 'DISK_FULL',
    });
    expect(await storage.items.listPageItems(notebookPages[0].id)).toHaveLength(1);
    getRawDatabase(library).exec('PRAGMA max_page_count = 100000');
    await storage.items.commitChange(notebook.id, change);
    expect(await storage.items.listPageItems(notebookPages[0].id)).toHaveLength(501);
  });

  it('keeps the file of a cut image for a paste, and releases an erased one at the next start', async () => {
    const library = await openSampleLibrary();
    const { storage, fileSystem, notebook, pdf, pdfPages } = library;
    const [image] = await storage.items.listDocumentItems(notebook.id, ['image']);
    const path = await storage.files.getFilePath(image.fileId);
    const paste = { added: [{ ...image, pageId: pdfPages[0].id }], removed: [] };
    await storage.items.commitChange(notebook.id, { added: [], removed: [image] });
    await storage.clips.deleteClip(library.clip);
    await storage.files.discardTemporaryFile({ id: image.fileId, path });
    await storage.items.commitChange(pdf.id, paste);
    const restarted = await restartTestStorage(library);
    await restarted.storage.items.commitChange(pdf.id, invertChangeSet(paste));
    expect(fileSystem.files.has(path)).toBe(true);
    await restartTestStorage(restarted);
    expect(fileSystem.files.has(path)).toBe(false);
  });
});

it('opens a page that has undecodable rows, and reports them in the integrity check', async () => {
  const library = await openSampleLibrary();
  getRawDatabase(library).exec(`
    UPDATE strokes SET points = x'ffffffffffffff';
    UPDATE stroke_styles SET style = '{"tool' WHERE style LIKE '%marker%';
    UPDATE items SET data = '{"kind' WHERE kind = 'textBox';`);
  const items = await library.storage.items.listPageItems(library.notebookPages[1].id);
  expect(items.map(({ kind }) => kind)).toEqual([
    'stroke',
    'image',
    'tape',
    'outlineEntry',
    'excerpt',
  ]);
  expect(await library.storage.checkIntegrity()).toEqual([
    expect.stringContaining('size_bytes'),
    expect.stringContaining('missing page or style'),
    expect.stringContaining('invalid JSON'),
  ]);
});

it.each([
  [
    "UPDATE files SET path = 'files/other.m4a' WHERE path LIKE '%.m4a'",
    /missing file.*unrecorded file/,
  ],
  ["UPDATE files SET state = 'released'", /state inconsistent/],
  ['UPDATE folders SET file_count = 9', /wrong file_count/],
  ['UPDATE folders SET parent_id = id', /unreachable/],
  ['UPDATE folders SET deleted_at = NULL, trash_root_id = NULL', /trash_root_id inconsistent/],
  ["UPDATE documents SET name_key = 'work'", /duplicate name/],
  ['UPDATE documents SET page_count = 9', /wrong page_count/],
  ['UPDATE documents SET is_encrypted = 1', /derived content/],
  [`UPDATE documents SET reading_position = '{"pageId":"x"}'`, /dangling reading_position/],
  ['UPDATE pages SET base_index = 2 * base_index', /page indexes inconsistent/],
  ['PRAGMA foreign_keys = OFF; DELETE FROM pages', /dangling foreign key/],
])('checkIntegrity reports the fault injected by %s', async (script, expectedProblem) => {
  const library = await openSampleLibrary();
  getRawDatabase(library).exec(script);
  expect((await library.storage.checkIntegrity()).join()).toMatch(expectedProblem);
});

it('stores nothing derived from the content of an encrypted document', async () => {
  const library = await openSampleLibrary();
  const { storage, lockedPdf } = library;
  await storage.pages.ensurePdfPages(lockedPdf.id, 2);
  await storage.pages.ensurePdfPages(lockedPdf.id, 2);
  const pages = await storage.pages.listPages(lockedPdf.id);
  const highlight = buildAnnotation(pages[0].id, { type: 'highlight', quotedText: 'classified' });
  const geometry = { widthPt: 100, heightPt: 100, rotation: 0 } as const;
  await storage.items.commitChange(lockedPdf.id, { added: [highlight], removed: [] });
  await storage.pageTexts.savePageTexts(lockedPdf.id, [
    { pageId: pages[0].id, ...createPageText('pdfium', 'classified') },
  ]);
  await storage.thumbnails.saveThumbnail(
    { document: lockedPdf, pageId: pages[0].id, sizePx: 64 },
    'classified',
  );
  await storage.pages.savePageGeometries(lockedPdf, [{ id: pages[0].id, geometry }]);

  expect(await storage.pages.listPages(lockedPdf.id)).toMatchObject([
    { geometry: null },
    { geometry: null },
  ]);
  expect(await storage.items.listPageItems(pages[0].id)).toEqual([
    { ...highlight, quotedText: null },
  ]);
  expect(Buffer.from(getRawDatabase(library).serialize()).includes('classified')).toBe(false);
});

it('commits a stroke before waiting cache writes, and before a later read of its page', async () => {
  const { storage, pdf } = await openSampleLibrary();
  const [{ id: pageId }] = await storage.pages.listPages(pdf.id);
  const stroke = buildStroke(pageId);
  let savedTextCount = 0;
  const textWrites = Array.from({ length: 5 }, () =>
    storage.pageTexts
      .savePageTexts(pdf.id, [{ pageId, ...createPageText('pdfium', '') }])
      .then(() => savedTextCount++),
  );
  const commit = storage.items.commitChange(pdf.id, { added: [stroke], removed: [] });
  const read = storage.items.listPageItems(pageId);
  await commit;
  expect(savedTextCount).toBeLessThan(2);
  expect(await read).toContainEqual(stroke);
  await Promise.all(textWrites);
});
