import type { ReadingPosition } from '../../domain/entities';
import { repairName } from '../../domain/library/names';
import type { PageItem } from '../../domain/items/pageItems';
import { BATCH_ROW_COUNT, splitIntoBatches } from '../database/batches';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { ChunkProducer } from '../fileContent';
import { upsertClip } from '../rows/clipRows';
import { ASSIGN_TOTALS, insertDocuments, type NewDocument } from '../rows/documentRows';
import { insertFolder } from '../rows/folderRows';
import { insertItems } from '../rows/itemRows';
import { createPageIds, upsertPageRows, type PageRow } from '../rows/pageRows';
import { insertMissingRecord } from '../rows/recordRows';
import type { StoredFile } from '../api/files';
import {
  DEVICE_SETTING_PREFIX,
  type ArchivedDocument,
  type ArchivedPage,
  type Manifest,
} from './archiveFormat';
import { mapPageItems } from './mapPageItems';
import { mapEntryId, type ImportPlan } from './planImport';
import { readPages } from './readPages';

interface ImportSummary {
  readonly addedCount: number;
  /** The archive's IDs of the documents that lack a file or have an invalid item. */
  readonly incompleteIds: ReadonlySet<string>;
  readonly incompleteNames: readonly string[];
}

function convertReadingPosition(
  { readingPosition }: ArchivedDocument,
  pageIds: readonly string[],
): ReadingPosition | null {
  if (!readingPosition || readingPosition.pageIndex >= pageIds.length) return null;
  const { pageIndex, ...view } = readingPosition;
  return { pageId: pageIds[pageIndex], ...view };
}

/** Adds an archive's rows within one transaction. It changes no existing row. */
export class ArchiveImporter {
  private readonly importedIds = new Set<string>();
  private readonly incompleteIds = new Set<string>();
  private readonly pendingPages: PageRow[] = [];
  private readonly pendingItems: PageItem[] = [];

  /** `files` is keyed by the archive's file IDs. A PDF, clip or image without its file is skipped. */
  constructor(
    private readonly session: Session,
    private readonly plan: ImportPlan,
    private readonly files: ReadonlyMap<string, StoredFile>,
    private readonly openPagesFile: (document: ArchivedDocument) => ChunkProducer,
  ) {}

  async importArchive(manifest: Manifest): Promise<ImportSummary> {
    for (const folder of this.plan.folders) {
      const name = repairName(folder.name, 'folder');
      const ids = { id: this.mapId(folder.id), parentId: this.mapId(folder.parentId) };
      await insertFolder(this.session, { ...folder, ...ids, name }, this.mapId(folder.trashRootId));
    }
    // Notebooks come first, because the items of PDFs link to them.
    const documents = [
      ...this.plan.documents.filter(({ kind }) => kind === 'notebook'),
      ...this.plan.documents.filter(({ fileId }) => fileId && this.files.has(fileId)),
    ];
    for (const batch of splitIntoBatches(documents, ({ pageCount }) => 1 + pageCount)) {
      await this.importDocuments(batch);
    }
    await this.flushRows();
    await this.importClips(manifest);
    await this.importRecords(manifest);
    await this.assignProvenance(sql`folders`, this.plan.folders);
    await this.assignProvenance(sql`documents`, documents);
    await this.assignVersions(documents);
    const incompleteDocuments = this.plan.documents.filter(
      ({ id }) => this.incompleteIds.has(id) || !this.importedIds.has(id),
    );
    return {
      addedCount: this.importedIds.size,
      incompleteIds: new Set(incompleteDocuments.map(({ id }) => id)),
      incompleteNames: incompleteDocuments.map(({ name, kind }) => repairName(name, kind)),
    };
  }

  private mapId<Id extends string | null>(id: Id): string | Id {
    return mapEntryId(this.plan, id);
  }

  private async assignProvenance(
    table: Query,
    entries: readonly Pick<ArchivedDocument, 'id' | 'originalId'>[],
  ): Promise<void> {
    const idPairs = entries.map(({ id, originalId }) => [this.mapId(id), originalId ?? id]);
    await this.session.runStatement(sql`
      WITH imported (imported_id, source_id) AS MATERIALIZED (
        SELECT value ->> 0, value ->> 1 FROM json_each(${idPairs}))
      UPDATE ${table} SET original_id = nullif(source_id, id),
        imported_at = iif(deleted_at IS NULL, NULL, ${Date.now()})
      FROM imported WHERE id = imported_id`);
  }

  private async assignVersions(documents: readonly ArchivedDocument[]): Promise<void> {
    const rows = documents.map(({ id, revision, repairCount = 0, trashRootId, pageOrigin }) => [
      this.mapId(id),
      revision,
      repairCount,
      pageOrigin && trashRootId === id
        ? { ...pageOrigin, notebookId: this.mapId(pageOrigin.notebookId) }
        : null,
    ]);
    await this.session.runStatement(sql`
      WITH imported (imported_id, fields) AS MATERIALIZED (
        SELECT value ->> 0, value FROM json_each(${rows}))
      UPDATE documents SET ${ASSIGN_TOTALS},
        revision = fields ->> 1, repair_count = fields ->> 2, page_origin = fields ->> 3
      FROM imported WHERE id = imported_id`);
  }

  private async importDocuments(documents: readonly ArchivedDocument[]): Promise<void> {
    const pageIdLists = documents.map(({ pageCount }) => createPageIds(pageCount));
    await insertDocuments(
      this.session,
      documents.map((document, index) => this.mapDocument(document, pageIdLists[index])),
    );
    for (const [index, document] of documents.entries()) {
      await this.importPages(document, pageIdLists[index]);
      this.importedIds.add(document.id);
    }
  }

  private mapDocument(archived: ArchivedDocument, pageIds: readonly string[]): NewDocument {
    return {
      ...archived,
      id: this.mapId(archived.id),
      folderId: this.mapId(archived.folderId),
      trashRootId: this.mapId(archived.trashRootId),
      fileId: (archived.fileId && this.files.get(archived.fileId)?.id) ?? null,
      sizeBytes: 0,
      readingPosition: convertReadingPosition(archived, pageIds),
    };
  }

  private async importPages(archived: ArchivedDocument, pageIds: readonly string[]): Promise<void> {
    const documentId = this.mapId(archived.id);
    const unlistedIndexes = new Set(pageIds.keys());
    const addPage = (pageIndex: number, page?: ArchivedPage): void => {
      const { geometry = null, paperStyle = null, bookmarkLabel } = page ?? {};
      const id = pageIds[pageIndex];
      this.pendingPages.push({
        documentId,
        pageIndex,
        bookmarkLabel,
        page: { id, geometry, paperStyle },
      });
    };
    await readPages(archived, this.openPagesFile(archived), (page) => {
      const pageId = pageIds[page.pageIndex];
      unlistedIndexes.delete(page.pageIndex);
      addPage(page.pageIndex, page);
      const items = mapPageItems({ plan: this.plan, files: this.files }, page, pageId);
      if (items.length < page.items.length + page.strokes.length)
        this.incompleteIds.add(archived.id);
      for (const item of items) this.pendingItems.push(item);
      return this.flushRows(BATCH_ROW_COUNT);
    });
    for (const pageIndex of unlistedIndexes) addPage(pageIndex);
    await this.flushRows(BATCH_ROW_COUNT);
  }

  private async flushRows(minRowCount = 1): Promise<void> {
    if (this.pendingPages.length + this.pendingItems.length < minRowCount) return;
    await upsertPageRows(this.session, this.pendingPages.splice(0));
    await insertItems(this.session, this.pendingItems.splice(0));
  }

  private async importClips({ clips }: Manifest): Promise<void> {
    for (const clip of clips) {
      const fileId = this.files.get(clip.fileId)?.id;
      if (!fileId) this.incompleteIds.add(clip.documentId);
      if (!fileId || !this.importedIds.has(clip.documentId)) continue;
      await upsertClip(this.session, { ...clip, documentId: this.mapId(clip.documentId), fileId });
    }
  }

  private async importRecords({ signatures, settings }: Manifest): Promise<void> {
    for (const signature of signatures) {
      await this.session.runStatement(
        insertMissingRecord(sql`signatures`, signature.id, signature),
      );
    }
    for (const [key, value] of Object.entries(settings)) {
      if (key.startsWith(DEVICE_SETTING_PREFIX)) continue;
      await this.session.runStatement(insertMissingRecord(sql`settings`, key, value));
    }
  }
}
