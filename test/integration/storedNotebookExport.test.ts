import { expect, it, vi } from 'vitest';
import { exportNotebookToLibrary } from '../../src/documents/export/exportDocument';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { StorageError } from '../../src/storage/StorageError';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { buildTextBox } from '../fixtures/textBox';
import { createNodeEngine } from '../support/nodeEngine';
import { readPdfPages } from '../support/pdfReader';
import { createTestStorage } from '../support/testStorage';

const PAGE_TEXTS = ['first', 'second', 'third'];

async function createHarness() {
  const { storage, fileSystem } = await createTestStorage();
  const pages = buildPaperPages(PAGE_TEXTS.length);
  const notebook = await storage.library.createNotebook('Lecture', null, pages);
  const added = pages.map(({ id, geometry }, index) =>
    buildTextBox(geometry!, { pageId: id, text: PAGE_TEXTS[index] }),
  );
  await storage.items.commitChange(notebook.id, { added, removed: [] });
  const pdfEngine = createNodeEngine(fileSystem);
  const services = {
    storage,
    fileSystem,
    pdfEngine,
    pdfSessions: new PdfSessions(storage, pdfEngine, vi.fn()),
  };
  return { storage, fileSystem, exportNotebook: () => exportNotebookToLibrary(services, notebook) };
}

it('writes the stored items of each page onto that page', async () => {
  const { storage, fileSystem, exportNotebook } = await createHarness();
  const { fileId } = await exportNotebook();
  const pages = await readPdfPages(fileSystem.readFile(await storage.files.getFilePath(fileId!)));
  expect(pages.map(({ text }) => text.trim())).toEqual(PAGE_TEXTS);
});

it('rejects with the storage error and leaves no file when a page cannot be read', async () => {
  const { storage, fileSystem, exportNotebook } = await createHarness();
  const error = new StorageError('DATABASE_DAMAGED', 'injected');
  vi.spyOn(storage.items, 'listPageItems').mockResolvedValueOnce([]).mockRejectedValue(error);
  await expect(exportNotebook()).rejects.toBe(error);
  expect(await fileSystem.listFiles('files')).toEqual([]);
});
