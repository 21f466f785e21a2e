/** Each limit at its value and one past it. Names and recordings are tested with their features. */
import { PDFName } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { DocumentModel } from '../../src/documents/DocumentModel';
import {
  MAX_IMPORT_SIZE_BYTES,
  MAX_OUTLINE_DEPTH,
  MAX_PAGE_COUNT,
  MAX_PAGE_SIDE_PT,
  PageLimitError,
} from '../../src/domain/limits';
import { importFiles } from '../../src/documents/import/importFiles';
import { duplicatePage, insertPage } from '../../src/documents/notebooks/notebookPages';
import { OrganiserStore } from '../../src/screens/organiser/state/OrganiserStore';
import { describeError } from '../../src/ui/errorMessages/describeError';
import { buildPdfDocument, createPdf, type FixtureOutlineItem } from '../fixtures/pdf';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { createNodeEngine, decodeImage, openPdfBytes } from '../support/nodeEngine';
import { buildSourcePages } from '../support/pagePlanJobs';
import { createTestStorage } from '../support/testStorage';
import { readPageTexts } from '../support/pageTexts';

/** The file system reports `sizeBytes` for every file, so that no test allocates that much. */
async function createServicesWithFileSize(sizeBytes: number) {
  const testStorage = await createTestStorage();
  testStorage.fileSystem.getFileSize = async () => sizeBytes;
  return { ...testStorage, pdfEngine: createNodeEngine(testStorage.fileSystem) };
}

/** Adds the pages to the tree directly, because pdf-lib's `addPage` takes linear time. */
async function createLongPdf(pageCount: number) {
  const document = await buildPdfDocument({ pages: [{ lines: ['Last'] }] });
  const { context, catalog } = document;
  const lastPage = document.getPage(0);
  const blankPage = { Type: 'Page', Parent: catalog.get(PDFName.of('Pages')) };
  const kids = Array.from({ length: pageCount - 1 }, () =>
    context.register(context.obj(blankPage)),
  );
  catalog.Pages().set(PDFName.of('Kids'), context.obj([...kids, lastPage.ref]));
  catalog.Pages().set(PDFName.of('Count'), context.obj(pageCount));
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

it('imports MAX_IMPORT_SIZE_BYTES and rejects one byte more', async () => {
  const uri = `data:;base64,${Buffer.from(await createPdf({ pages: 1 })).toString('base64')}`;
  const importWithSize = async (sizeBytes: number) =>
    importFiles(
      await createServicesWithFileSize(sizeBytes),
      [{ uri, name: 'Large.pdf', sizeBytes: null, release: async () => {} }],
      { folderId: null, allowsDuplicates: true },
    );
  expect((await importWithSize(MAX_IMPORT_SIZE_BYTES)).documents).toHaveLength(1);
  const { documents, failures } = await importWithSize(MAX_IMPORT_SIZE_BYTES + 1);
  expect(documents).toEqual([]);
  expect(failures.map(({ error }) => describeError(error))).toEqual([
    expect.stringContaining('over the limit'),
  ]);
});

it('edits MAX_IMPORT_SIZE_BYTES and rejects one byte more', async () => {
  async function editWithSize(sizeBytes: number) {
    const { pdfEngine, writeTemporaryFile } = await createServicesWithFileSize(sizeBytes);
    const { path } = await writeTemporaryFile('pdf', await createPdf({ pages: 2 }));
    const sources = [{ path, password: null }];
    await pdfEngine.writePdf(
      { type: 'pagePlan', sources, pages: buildSourcePages([1]) },
      'output.pdf',
    );
    const output = await pdfEngine.openDocument({ path: 'output.pdf', password: null });
    return readPageTexts(output, 0, 2);
  }
  expect(await editWithSize(MAX_IMPORT_SIZE_BYTES)).toEqual(['Page 2']);
  await expect(editWithSize(MAX_IMPORT_SIZE_BYTES + 1)).rejects.toMatchObject({
    code: 'FILE_TOO_LARGE',
  });
});

describe('MAX_PAGE_COUNT', () => {
  it('reads the last page of a PDF at the limit and rejects one page more', async () => {
    const pdf = await openPdfBytes(await createLongPdf(MAX_PAGE_COUNT));
    expect(await readPageTexts(pdf, MAX_PAGE_COUNT - 1, 1)).toEqual(['Last']);
    await expect(openPdfBytes(await createLongPdf(MAX_PAGE_COUNT + 1))).rejects.toMatchObject({
      code: 'TOO_MANY_PAGES',
    });
  });

  it('accepts a notebook at the limit, and rejects one page more from the editor or the organiser', async () => {
    const { storage, fileSystem } = await createTestStorage();
    const pages = buildPaperPages(MAX_PAGE_COUNT - 1);
    const { id } = await storage.library.createNotebook('Notes', null, pages);
    const model = new DocumentModel(id, pages, storage.items);
    insertPage(model, pages.length, pages[0]);
    expect(() => insertPage(model, 0, pages[0])).toThrow(PageLimitError);
    await expect(duplicatePage(model, pages[0])).rejects.toThrow(PageLimitError);
    await model.saveQueue.flush();
    expect((await storage.library.getDocument(id))?.pageCount).toBe(MAX_PAGE_COUNT);

    const organiser = await OrganiserStore.open(
      {
        storage,
        fileSystem,
        pdfEngine: createNodeEngine(fileSystem),
        pdfSessions: { openSession: async () => null },
        documents: {
          runPageEdit: (_, editPages) => editPages(),
          holdRemoteChanges: () => () => {},
        },
      },
      id,
    );
    await expect(organiser?.insertPaper('blank')).rejects.toThrow(PageLimitError);
  });
});

it('renders a page of MAX_PAGE_SIDE_PT and rejects one point more', async () => {
  const pages = [0, 1].map((excessPt) => ({
    widthPt: MAX_PAGE_SIDE_PT,
    heightPt: MAX_PAGE_SIDE_PT + excessPt,
  }));
  const pdf = await openPdfBytes(await createPdf({ pages }));
  expect(decodeImage(await pdf.renderThumbnail(0, 100))).toMatchObject({ width: 100, height: 100 });
  await expect(pdf.renderThumbnail(1, 100)).rejects.toMatchObject({ code: 'PAGE_TOO_LARGE' });
});

it('nests MAX_OUTLINE_DEPTH levels and lists a deeper item at the last level', async () => {
  let outline: FixtureOutlineItem[] = [];
  for (let depth = 0; depth <= MAX_OUTLINE_DEPTH; depth++)
    outline = [{ title: 'Item', pageIndex: 0, children: outline }];
  const items = await (await openPdfBytes(await createPdf({ pages: 1, outline }))).getOutline();
  expect(items.slice(-3).map(({ depth }) => MAX_OUTLINE_DEPTH - depth)).toEqual([2, 1, 1]);
});
