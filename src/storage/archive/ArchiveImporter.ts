import { repairName } from '../../domain/library/names';
import { splitIntoBatches } from '../database/batches';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { ChunkProducer } from '../fileContent';
import { upsertClips } from '../rows/clipRows';
import { ASSIGN_TOTALS, insertDocuments, type NewDocument } from '../rows/documentRows';
import { insertFolder } from '../rows/folderRows';
import { insertRecord } from '../rows/recordRows';
import type { StoredFile } from '../api/files';
import { DEVICE_SETTING_PREFIX, type ArchivedDocument, type Manifest } from './archiveFormat';
import { PageImporter } from './PageImporter';
import { mapEntryId, type ImportPlan } from './planImport';

interface ImportSummary {
  readonly addedCount: number;
  /** The archive's IDs of the documents that lack a file or have an invalid item. */
  readonly incompleteIds: ReadonlySet<string>;
  readonly incompleteNames: readonly string[];
}

/** Adds an archive's rows within one transaction. It changes no existing row. */
export class ArchiveImporter {
  private readonly importedIds = new Set<string>();
  private readonly pageImporter: PageImporter;

  /** `files` is keyed by the archive's file IDs. A PDF, clip or image without its file is skipped. */
  constructor(
    private readonly transaction: Transaction,
    private readonly plan: ImportPlan,
    private readonly files: ReadonlyMap<string, StoredFile>,
    private readonly openPagesFile: (document: ArchivedDocument) => ChunkProducer,
  ) {
    this.pageImporter = new PageImporter(transaction, { plan, files });
  }

  async importArchive(manifest: Manifest): Promise<ImportSummary> {
    for (const folder of this.plan.folders) {
      const name = repairName(folder.name, 'folder');
      const ids = { id: this.mapId(folder.id), parentId: this.mapId(folder.parentId) };
      await insertFolder(
        this.transaction,
        { ...folder, ...ids, name },
        this.mapId(folder.trashRootId),
      );
    }
    // Notebooks come first, because the items of PDFs link to them.
    const documents = [
      ...this.plan.documents.filter(({ kind }) => kind === 'notebook'),
      ...this.plan.documents.filter(({ fileId }) => fileId && this.files.has(fileId)),
    ];
    for (const batch of splitIntoBatches(documents, ({ pageCount }) => 1 + pageCount)) {
      await this.importDocuments(batch);
    }
    await this.pageImporter.flushPages();
    await this.importClips(manifest);
    await this.importRecords(manifest);
    await this.assignProvenance(sql`folders`, this.plan.folders);
    await this.assignProvenance(sql`documents`, documents);
    await this.assignVersions(documents);
    const incompleteDocuments = this.plan.documents.filter(
      ({ id }) => this.pageImporter.incompleteIds.has(id) || !this.importedIds.has(id),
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
    await this.transaction.runStatement(sql`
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
      this.pageImporter.readingPositions.get(id),
    ]);
    await this.transaction.runStatement(sql`
      WITH imported (imported_id, fields) AS MATERIALIZED (
        SELECT value ->> 0, value FROM json_each(${rows}))
      UPDATE documents SET ${ASSIGN_TOTALS},
        revision = fields ->> 1, repair_count = fields ->> 2, page_origin = fields ->> 3,
        reading_position = fields ->> 4
      FROM imported WHERE id = imported_id`);
  }

  private async importDocuments(documents: readonly ArchivedDocument[]): Promise<void> {
    await insertDocuments(
      this.transaction,
      documents.map((document) => this.mapDocument(document)),
    );
    for (const document of documents) {
      await this.pageImporter.importPages(document, this.openPagesFile(document));
      this.importedIds.add(document.id);
    }
  }

  private mapDocument(archived: ArchivedDocument): NewDocument {
    return {
      ...archived,
      id: this.mapId(archived.id),
      folderId: this.mapId(archived.folderId),
      trashRootId: this.mapId(archived.trashRootId),
      fileId: (archived.fileId && this.files.get(archived.fileId)?.id) ?? null,
      sizeBytes: 0,
      readingPosition: null,
    };
  }

  private async importClips({ clips }: Manifest): Promise<void> {
    for (const clip of clips) {
      const fileId = this.files.get(clip.fileId)?.id;
      if (!fileId) this.pageImporter.incompleteIds.add(clip.documentId);
      if (!fileId || !this.importedIds.has(clip.documentId)) continue;
      const pageVisits = clip.pageVisits.map((visit) => ({
        ...visit,
        pageId: this.pageImporter.mapPageId(clip.documentId, visit.pageId),
      }));
      const documentId = this.mapId(clip.documentId);
      await upsertClips(this.transaction, [{ ...clip, documentId, fileId, pageVisits }]);
    }
  }

  private async importRecords({ signatures, settings }: Manifest): Promise<void> {
    for (const signature of signatures) {
      await insertRecord(this.transaction, 'signature', [signature.id, signature], 'keep');
    }
    for (const [key, value] of Object.entries(settings)) {
      if (key.startsWith(DEVICE_SETTING_PREFIX)) continue;
      await insertRecord(this.transaction, 'setting', [key, value], 'keep');
    }
  }
}
