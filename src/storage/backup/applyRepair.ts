import type { FileSystem } from '../../platform/FileSystem';
import type { StoredFile } from '../api/files';
import type { ArchivedDocument } from '../archive/archiveFormat';
import { mapPageItems, type ArchiveMapping } from '../archive/mapPageItems';
import { mapEntryId } from '../archive/planImport';
import { readPages as readArchivedPages } from '../archive/readPages';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { ChunkProducer } from '../fileContent';
import { upsertClips } from '../rows/clipRows';
import { recomputeTotals } from '../rows/documentRows';
import { insertItems, readItems } from '../rows/itemRows';
import { readPages } from '../rows/pageRows';
import { addRecognisedPage } from '../rows/recognisedTextRows';
import { countContentRows, type LostFile, type RepairPlan } from './planRepair';

/** Returns true if it added a row. */
async function addMissingRows(
  transaction: Transaction,
  mapping: ArchiveMapping,
  document: ArchivedDocument,
  pagesFile: ChunkProducer,
): Promise<boolean> {
  const documentId = mapEntryId(mapping.plan, document.id);
  const pages = await readPages(transaction, documentId);
  const [oldRowCount] = await countContentRows(transaction, [documentId]);
  let recognisedPageCount = 0;
  await readArchivedPages(document, pagesFile, async (page) => {
    const pageId = pages.at(page.pageIndex)?.id;
    if (pageId === undefined) return;
    const storedItems = await readItems(transaction, sql`pages.id = ${pageId}`);
    const storedIds = new Set(storedItems.map(({ id }) => id));
    const items = mapPageItems(mapping, page, pageId).filter(({ id }) => !storedIds.has(id));
    if (items.length > 0) {
      transaction.recordChange({
        type: 'content',
        documentId,
        changeSet: { added: items, removed: [] },
      });
      await insertItems(transaction, items);
    }
    const lines = page.recognisedLines;
    if (lines && (await addRecognisedPage(transaction, documentId, [pageId, lines]))) {
      recognisedPageCount++;
    }
    const label = page.bookmarkLabel;
    if (label === null) return;
    const rowCount = await transaction.runStatement(sql`
      UPDATE pages SET bookmark_label = ${label} WHERE id = ${pageId} AND bookmark_label IS NULL`);
    if (rowCount > 0) transaction.recordChange({ type: 'bookmark', documentId, pageId, label });
  });
  const [newRowCount] = await countContentRows(transaction, [documentId]);
  return newRowCount + recognisedPageCount > oldRowCount;
}

/** Adds the missing rows, and returns the IDs of their documents. */
export async function repairDocuments(
  transaction: Transaction,
  mapping: ArchiveMapping,
  { documents, clips }: RepairPlan,
  openPagesFile: (document: ArchivedDocument) => ChunkProducer,
): Promise<Set<string>> {
  const repairedIds = new Set<string>();
  for (const document of documents) {
    if (await addMissingRows(transaction, mapping, document, openPagesFile(document))) {
      repairedIds.add(mapEntryId(mapping.plan, document.id));
    }
  }
  for (const clip of clips) {
    const file = mapping.files.get(clip.fileId);
    if (!file) continue;
    const documentId = mapEntryId(mapping.plan, clip.documentId);
    transaction.recordChange({ type: 'clip', documentId, clipId: clip.id });
    await upsertClips(transaction, [{ ...clip, documentId, fileId: file.id }]);
    repairedIds.add(documentId);
  }
  for (const id of repairedIds) {
    await recomputeTotals(transaction, id);
    await transaction.runStatement(
      sql`UPDATE documents SET repair_count = repair_count + 1 WHERE id = ${id}`,
    );
  }
  return repairedIds;
}

/**
 * Returns the IDs of the documents that regained a file. It needs no transaction: an interrupted
 * copy has the wrong size, so its file still counts as lost.
 */
export async function rewriteLostFiles(
  fileSystem: FileSystem,
  lostFiles: readonly LostFile[],
  extractedFiles: ReadonlyMap<string, StoredFile>,
): Promise<string[]> {
  const repairedIds: string[] = [];
  for (const { path, sizeBytes, archivedFileId, documentIds } of lostFiles) {
    const source = extractedFiles.get(archivedFileId);
    if (!source || (await fileSystem.getFileSize(source.path)) !== sizeBytes) continue;
    await fileSystem.copyFile(source.path, path);
    await fileSystem.syncFile(path);
    repairedIds.push(...documentIds);
  }
  return repairedIds;
}
