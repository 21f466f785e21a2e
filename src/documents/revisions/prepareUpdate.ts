import type { Document } from '../../domain/entities';
import type { PageItem } from '../../domain/items/pageItems';
import { assertPageCount } from '../../domain/limits';
import type { VersionPair } from '../../domain/revisions/alignment/VersionPair';
import type { ItemsByPageId, UpdatePlan } from '../../domain/revisions/updatePlan';
import { AbortError, type TaskOptions } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { StoredFile } from '../../storage/api/files';
import type { Storage } from '../../storage/api/Storage';
import type { DocumentRegistry } from '../DocumentRegistry';
import { readDocument } from '../DocumentSession';
import { copyExternalPdf, type FileImportServices } from '../import/importFiles';
import type { PdfSession, PdfSessions } from '../PdfSessions';
import { carryEmbeddedEdits } from './carryEmbeddedEdits';
import { createVersionReaders } from './createVersionReaders';

/** The fraction of the progress that reading the text takes. */
const TEXT_PROGRESS_FRACTION = 0.8;
const PROGRESS_STEP = 0.05;

export interface UpdateServices extends Pick<FileImportServices, 'fileSystem'> {
  readonly storage: Pick<
    Storage,
    'bookmarks' | 'files' | 'items' | 'library' | 'pages' | 'revisions'
  >;
  readonly pdfEngine: Pick<PdfEngine, 'callService' | 'writePdf'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession' | 'openNewVersion' | 'runWithPassword'>;
  readonly documents: Pick<DocumentRegistry, 'runPageEdit'>;
}

/** A document that `isImported` is a new import, and is trashed after the update. */
export type NewVersion =
  { readonly file: ExternalFile } | { readonly document: Document; readonly isImported: boolean };

/** An update that has changed nothing yet. */
export interface PreparedUpdate {
  readonly document: Document;
  readonly plan: UpdatePlan;
  readonly itemsByPageId: ItemsByPageId;
  readonly pdfs: VersionPair<PdfDocument>;
  readonly newFile: StoredFile;
  readonly importedDocumentId: string | null;
  /** Closes both files, and deletes the new one unless it was committed. */
  readonly release: () => Promise<void>;
}

async function resolveFile(services: UpdateServices, newVersion: NewVersion): Promise<StoredFile> {
  if ('file' in newVersion) return copyExternalPdf(services, newVersion.file);
  const { id, fileId } = newVersion.document;
  if (fileId === null) throw new TypeError(`document ${id} has no fileId`);
  return { id: fileId, path: await services.storage.files.getFilePath(fileId) };
}

async function computePlan(
  { storage, pdfEngine }: UpdateServices,
  documentId: string,
  oldFile: PdfSession,
  newPdf: PdfDocument,
  { signal, onProgress }: Required<TaskOptions>,
): Promise<Pick<PreparedUpdate, 'plan' | 'itemsByPageId'>> {
  const request = {
    pages: await storage.pages.listPages(documentId),
    itemPageIds: await storage.revisions.listItemPageIds(documentId),
    bookmarks: await storage.bookmarks.listBookmarks(documentId),
    canStoreQuotes: oldFile.source.password === null && newPdf.source.password === null,
  };
  const pageCounts = { old: oldFile.pdf.pageCount, new: newPdf.pageCount };
  let readPageCount = 0;
  const pageIds = request.pages.flatMap((page) => (page.paperStyle === null ? page.id : []));
  const listStoredTexts = (startIndex: number, count: number): Promise<string[]> =>
    storage.revisions.listPageTexts(pageIds.slice(startIndex, startIndex + count));
  const files = { old: { ...oldFile, listStoredTexts }, new: { pdf: newPdf } };
  const readers = createVersionReaders(files, signal, (count) => {
    readPageCount += count;
    const fraction = Math.min(1, readPageCount / (pageCounts.old + pageCounts.new));
    onProgress(PROGRESS_STEP * Math.floor((TEXT_PROGRESS_FRACTION * fraction) / PROGRESS_STEP));
  });
  const pdfs = { old: oldFile.pdf, new: newPdf };
  const carried = await carryEmbeddedEdits(storage.items, pdfs, { ...request, documentId }, signal);
  const readPageItems = async (pageId: string): Promise<PageItem[]> =>
    carried.itemsByPageId.get(pageId) ?? storage.items.listPageItems(pageId);
  const receivedItems = new Map<string, readonly PageItem[]>();
  const callbacks = {
    ...readers,
    readPageItems,
    replacePageItems: async (pageId: string, items: readonly PageItem[]) =>
      void receivedItems.set(pageId, items),
  };
  const parameters = { request, pageCounts };
  const plan = await pdfEngine.callService('revision', 'planUpdate', parameters, {
    signal,
    callbacks,
  });
  assertPageCount(plan.pages.length);
  // A call that restarted has also sent the items of pages whose IDs it has since replaced.
  const plannedIds = new Set(plan.pages.map(({ id }) => id));
  const itemsByPageId = new Map(
    [...carried.itemsByPageId, ...receivedItems].filter(([id]) => plannedIds.has(id)),
  );
  const newPages = plan.pages.filter(
    (page) => page.paperStyle === null && plan.filePages[page.pdfPageIndex]!.version === 'new',
  );
  for (const { pageIndex, items } of carried.placements) {
    const pageId = newPages[pageIndex]!.id;
    const pageItems = itemsByPageId.get(pageId) ?? (await readPageItems(pageId));
    itemsByPageId.set(pageId, [...pageItems, ...items.map((item) => ({ ...item, pageId }))]);
  }
  return { plan, itemsByPageId };
}

/** Compares a PDF with its new version. Rejects with `AbortError` if the user declines a password. */
export async function prepareUpdate(
  services: UpdateServices,
  documentId: string,
  newVersion: NewVersion,
  options: Required<TaskOptions>,
): Promise<PreparedUpdate> {
  const { storage, pdfSessions, documents } = services;
  const newFile = await resolveFile(services, newVersion);
  let oldFile: PdfSession | null = null;
  let newPdf: PdfDocument | null = null;
  const release = async (): Promise<void> => {
    oldFile?.release();
    newPdf?.close();
    await storage.files.discardTemporaryFile(newFile);
  };
  try {
    // `runPageEdit` stores the unsaved changes first.
    const document = await documents.runPageEdit(documentId, () =>
      readDocument(storage, documentId),
    );
    oldFile = await pdfSessions.openSession(document);
    const { name } = 'file' in newVersion ? newVersion.file : newVersion.document;
    newPdf = oldFile && (await pdfSessions.openNewVersion(documentId, newFile.path, name));
    if (!oldFile || !newPdf) throw new AbortError();
    return {
      ...(await computePlan(services, documentId, oldFile, newPdf, options)),
      document,
      pdfs: { old: oldFile.pdf, new: newPdf },
      newFile,
      importedDocumentId:
        'document' in newVersion && newVersion.isImported ? newVersion.document.id : null,
      release,
    };
  } catch (error) {
    await release();
    throw error;
  }
}
