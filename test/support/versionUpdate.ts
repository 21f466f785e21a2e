/** Runs "Update to new version" below the UI, with the real storage and engine. */
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { importPdf } from '../../src/documents/import/importPdf';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { applyUpdate } from '../../src/documents/revisions/applyUpdate';
import { prepareUpdate } from '../../src/documents/revisions/prepareUpdate';
import type { Document } from '../../src/domain/entities';
import {
  createRevisionMarks,
  createRevisionPdf,
  scoreRevision,
  type Revision,
} from '../fixtures/revisions';
import { createNodeEngine } from './nodeEngine';
import { createTestStorage } from './testStorage';

export const TASK_OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

/** Each password prompt takes the next of `passwords`. */
export async function createUpdateServices(passwords: string[] = []) {
  const testStorage = await createTestStorage();
  const { storage, fileSystem, writeTemporaryFile } = testStorage;
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verifyPassword) =>
    verifyPassword(passwords.shift()!),
  );
  const documents = new DocumentRegistry({ storage, pdfSessions });
  const services = { ...testStorage, pdfEngine, pdfSessions, documents };

  async function importBytes(bytes: Uint8Array, name = 'Slides.pdf') {
    const file = await writeTemporaryFile('pdf', bytes);
    return importPdf(services, { file, name, folderId: null });
  }

  async function updateDocument({ id }: Document, bytes: Uint8Array) {
    const newVersion = { document: await importBytes(bytes, 'New.pdf'), isImported: true };
    const update = await prepareUpdate(services, id, newVersion, TASK_OPTIONS);
    const document = await applyUpdate(services, update).finally(update.release);
    const pages = await storage.pages.listPages(id);
    const itemsByPage = await Promise.all(
      pages.map((page) => storage.items.listPageItems(page.id)),
    );
    return { document, plan: update.plan, pages, itemsByPage };
  }

  return { ...services, importBytes, updateDocument };
}

/** Highlights the old version of `revision`, updates it and scores where the highlights are. */
export async function measureAnchoring(revision: Revision) {
  const { storage, importBytes, updateDocument } = await createUpdateServices();
  const document = await importBytes(await createRevisionPdf(revision.oldPages));
  const pageIds = (await storage.pages.listPages(document.id)).map(({ id }) => id);
  const added = createRevisionMarks(revision, pageIds);
  await storage.items.commitChange(document.id, { added, removed: [] });
  const newBytes = await createRevisionPdf(revision.newPages);
  const { plan, itemsByPage } = await updateDocument(document, newBytes);
  await storage.close();
  return scoreRevision(
    revision,
    itemsByPage.filter((_, index) => plan.filePages[index].version === 'new'),
  );
}
