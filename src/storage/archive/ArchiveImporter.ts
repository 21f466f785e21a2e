import type { ReadingPosition } from '../../domain/entities';
import { repairName } from '../../domain/names';
import type { PageItem } from '../../domain/pageItems';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { ChunkProducer } from '../fileContent';
import { upsertClip } from '../rows/clipRows';
import { insertDocument, recomputeTotals } from '../rows/documentRows';
import { insertFolder } from '../rows/folderRows';
import { insertItems, readPageTarget } from '../rows/itemRows';
import { unpackStrokes } from '../rows/packedStrokes';
import { buildPdfPages, upsertPages } from '../rows/pageRows';
import { insertMissingRecord } from '../rows/recordRows';
import type { RestoreSummary, StoredFile } from '../Storage';
import {
  DEVICE_SETTING_PREFIX,
  type ArchivedDocument,
  type ArchivedPage,
  type Manifest,
} from './archiveFormat';
import type { ImportPlan } from './planImport';
import { readPages } from './readPages';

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
  private readonly importedDocuments = new Map<string, ArchivedDocument>();
  private readonly incompleteIds = new Set<string>();

  /** `files` is keyed by the archive's file IDs. A PDF, clip or image without its file is skipped. */
  constructor(
    private readonly session: Session,
    private readonly plan: ImportPlan,
    private readonly files: ReadonlyMap<string, StoredFile>,
    private readonly openPagesFile: (document: ArchivedDocument) => ChunkProducer,
  ) {}

  async importArchive(manifest: Manifest): Promise<Omit<RestoreSummary, 'unchangedCount'>> {
    for (const folder of this.plan.folders) {
      const name = repairName(folder.name, 'folder');
      const ids = { id: this.mapId(folder.id), parentId: this.mapId(folder.parentId) };
      await insertFolder(this.session, { ...folder, ...ids, name }, this.mapId(folder.trashRootId));
    }
    // Notebooks come first, because the items of PDFs link to them.
    for (const kind of ['notebook', 'pdf']) {
      for (const document of this.plan.documents) {
        if (document.kind === kind) await this.importDocument(document);
      }
    }
    await this.importClips(manifest);
    await this.importRecords(manifest);
    for (const { id, revision } of this.importedDocuments.values()) {
      await recomputeTotals(this.session, this.mapId(id));
      await this.session.runStatement(
        sql`UPDATE documents SET revision = ${revision} WHERE id = ${this.mapId(id)}`,
      );
    }
    const incompleteNames = this.plan.documents
      .filter(({ id }) => this.incompleteIds.has(id) || !this.importedDocuments.has(id))
      .map(({ name, kind }) => repairName(name, kind));
    return { addedCount: this.importedDocuments.size, incompleteNames };
  }

  private mapId<Id extends string | null>(id: Id): string | Id {
    return id === null ? id : (this.plan.replacementIds.get(id) ?? id);
  }

  private async importDocument(archived: ArchivedDocument): Promise<void> {
    const fileId = archived.fileId && this.files.get(archived.fileId)?.id;
    if (fileId === undefined) return;
    const pages = buildPdfPages(archived.pageCount);
    const pageIds = pages.map(({ page }) => page.id);
    const document = {
      ...archived,
      id: this.mapId(archived.id),
      name: repairName(archived.name, archived.kind),
      folderId: this.mapId(archived.folderId),
      fileId,
      sizeBytes: 0,
      readingPosition: convertReadingPosition(archived, pageIds),
    };
    await insertDocument(this.session, document, this.mapId(archived.trashRootId));
    await upsertPages(this.session, document.id, pages);
    await readPages(archived, this.openPagesFile(archived), (page) =>
      this.importPage(archived.id, pageIds[page.pageIndex], page),
    );
    this.importedDocuments.set(archived.id, archived);
  }

  private async importPage(archivedId: string, pageId: string, page: ArchivedPage): Promise<void> {
    await this.session.runStatement(sql`
      UPDATE pages SET geometry = ${page.geometry}, paper_style = ${page.paperStyle},
        bookmark_label = ${page.bookmarkLabel}
      WHERE id = ${pageId}`);
    const items = page.items.flatMap((item) => (item && this.mapItem({ ...item, pageId })) ?? []);
    if (items.length < page.items.length) this.incompleteIds.add(archivedId);
    const target = await readPageTarget(this.session, this.mapId(archivedId), pageId);
    await insertItems(this.session, target, items.concat(unpackStrokes(pageId, page)));
  }

  private mapItem(item: PageItem): PageItem | null {
    if (item.kind === 'annotation' && item.type === 'handwrittenInsert') {
      return { ...item, linkedNotebookId: this.mapId(item.linkedNotebookId) };
    }
    if (!('fileId' in item)) return item;
    const fileId = this.files.get(item.fileId)?.id;
    return fileId ? { ...item, fileId } : null;
  }

  private async importClips({ clips }: Manifest): Promise<void> {
    for (const clip of clips) {
      const fileId = this.files.get(clip.fileId)?.id;
      if (!fileId) this.incompleteIds.add(clip.documentId);
      if (!fileId || !this.importedDocuments.has(clip.documentId)) continue;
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
