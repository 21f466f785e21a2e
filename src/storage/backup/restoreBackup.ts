import { repairName } from '../../domain/library/names';
import { throwIfAborted } from '../../domain/task';
import type { RestoreOptions, RestoreSummary } from '../api/backups';
import type { StoredFile } from '../api/files';
import type { ArchivedDocument, Manifest } from '../archive/archiveFormat';
import { ArchiveImporter } from '../archive/ArchiveImporter';
import { planImport } from '../archive/planImport';
import type { ChunkProducer } from '../fileContent';
import type { StorageContext } from '../repositories/StorageContext';
import { repairDocuments, rewriteLostFiles } from './applyRepair';
import { getPagesEntryName } from './backupLayout';
import { BackupZip } from './BackupZip';
import { ExtractedPages, extractManifest } from './extractTexts';
import { planRepair } from './planRepair';

/** The part of the progress bar that each phase fills. */
const PHASE_PROGRESS_RANGES = {
  extractPages: [0, 0.05],
  validatePages: [0.05, 0.2],
  extractFiles: [0.2, 0.75],
  importRows: [0.75, 1],
};

type Phase = keyof typeof PHASE_PROGRESS_RANGES;

function listNames(documents: readonly ArchivedDocument[]): string[] {
  return documents.map(({ name, kind }) => repairName(name, kind));
}

class BackupRestorer {
  readonly temporaryFiles: StoredFile[] = [];

  constructor(
    private readonly context: StorageContext,
    private readonly zip: BackupZip,
    private readonly manifest: Manifest,
    private readonly options: RestoreOptions,
  ) {}

  async restoreContent(scratchPath: string): Promise<RestoreSummary> {
    const targets = this.manifest.documents
      .filter(({ hasPagesFile }) => hasPagesFile)
      .map((document) => ({ name: getPagesEntryName(document), path: scratchPath }));
    const onProgress = this.trackPhase('extractPages');
    const ranges = await this.zip.extractEntries(targets, { onProgress });
    const reader = await this.context.fileSystem.openReader(scratchPath);
    return this.importContent(
      (phase) => new ExtractedPages(reader, ranges, this.trackPhase(phase)),
    ).finally(() => reader.close());
  }

  private async importContent(
    openPages: (phase: Phase) => ExtractedPages,
  ): Promise<RestoreSummary> {
    const { manifest } = this;
    const { database, files: fileStore, fileSystem } = this.context;
    const inventories = await openPages('validatePages').listInventories(manifest.documents);
    // A PDF is still useful without its notes. A notebook consists only of its pages.
    const documents = manifest.documents.flatMap((document) => {
      if (inventories.has(document.id)) return document;
      return document.kind === 'pdf' ? { ...document, hasPagesFile: false } : [];
    });
    const plan = await database.runTask((session) =>
      planImport(session, { ...manifest, documents }),
    );
    const repair = await database.runTask((session) =>
      planRepair(session, fileSystem, manifest, plan, inventories),
    );

    const addedIds = new Set(plan.documents.map(({ id }) => id));
    const addedClips = manifest.clips.filter(({ documentId }) => addedIds.has(documentId));
    const files = await this.extractFiles([
      ...[...plan.documents, ...addedClips, ...repair.clips].map(({ fileId }) => fileId),
      ...[...plan.documents, ...repair.documents].flatMap(({ id }) => [
        ...(inventories.get(id)?.fileIdsByItemId.values() ?? []),
      ]),
      ...repair.lostFiles.map(({ archivedFileId }) => archivedFileId),
    ]);
    const rewrittenIds = await rewriteLostFiles(fileSystem, repair.lostFiles, files);

    const pages = openPages('importRows');
    const openPagesFile = (document: ArchivedDocument): ChunkProducer =>
      pages.openPagesFile(document);
    const { addedCount, incompleteIds, repairedIds } = await database.commitOperation(
      async (transaction) => {
        for (const file of files.values()) await fileStore.recordFileSize(transaction, file.id);
        const importer = new ArchiveImporter(transaction, plan, files, openPagesFile);
        return {
          ...(await importer.importArchive(manifest)),
          repairedIds: await repairDocuments(transaction, { plan, files }, repair, openPagesFile),
        };
      },
    );

    const lockedIds = this.findLockedDocumentIds();
    const isIncomplete = ({ id }: ArchivedDocument): boolean =>
      !lockedIds.has(id) && (incompleteIds.has(id) || !inventories.has(id));
    return {
      addedCount,
      unchangedCount: plan.unchangedDocuments.length,
      repairedCount: new Set([...repairedIds, ...rewrittenIds]).size,
      incompleteNames: listNames(manifest.documents.filter(isIncomplete)),
      lockedNames: listNames(manifest.documents.filter(({ id }) => lockedIds.has(id))),
    };
  }

  /** Returns the intact ones of `fileIds`, keyed by those IDs. */
  private async extractFiles(
    fileIds: readonly (string | null)[],
  ): Promise<Map<string, StoredFile>> {
    const requiredIds = new Set(fileIds);
    const extractions: { id: string; name: string; file: StoredFile }[] = [];
    // The file store chooses each path, so no name in the zip can affect where a file is written.
    for (const { id, path: name } of this.manifest.files) {
      if (!requiredIds.has(id)) continue;
      throwIfAborted(this.options.signal);
      const file = await this.context.files.createTemporaryFile(name.slice(name.lastIndexOf('.')));
      this.temporaryFiles.push(file);
      extractions.push({ id, name, file });
    }
    const ranges = await this.zip.extractEntries(
      extractions.map(({ name, file }) => ({ name, path: file.path })),
      { onProgress: this.trackPhase('extractFiles') },
    );
    return new Map(
      extractions.filter(({ name }) => ranges.has(name)).map(({ id, file }) => [id, file]),
    );
  }

  private findLockedDocumentIds(): Set<string> {
    const { zip, manifest } = this;
    const lockedFiles = manifest.files.filter(({ path }) => zip.isEntryLocked(path));
    const lockedFileIds = new Set(lockedFiles.map(({ id }) => id));
    return new Set([
      ...manifest.documents
        .filter((document) => zip.isEntryLocked(getPagesEntryName(document)))
        .map(({ id }) => id),
      ...manifest.clips
        .filter(({ fileId }) => lockedFileIds.has(fileId))
        .map(({ documentId }) => documentId),
    ]);
  }

  /** Returns a function that reports a fraction of `phase`, and throws after a cancellation. */
  private trackPhase(phase: Phase): (fraction: number) => void {
    const [start, end] = PHASE_PROGRESS_RANGES[phase];
    return (fraction) => {
      this.options.onProgress?.(start + fraction * (end - start));
      throwIfAborted(this.options.signal);
    };
  }
}

export async function restoreBackup(
  context: StorageContext,
  path: string,
  options: RestoreOptions,
): Promise<RestoreSummary> {
  const { files, fileSystem } = context;
  const zip = await BackupZip.open(fileSystem, path, options);
  const scratchFile = await files.createOutgoingFile('rows.jsonl');
  let restorer: BackupRestorer | undefined;
  try {
    await zip.unlockEntries(scratchFile.path);
    const manifest = await extractManifest(zip, fileSystem, scratchFile.path);
    restorer = new BackupRestorer(context, zip, manifest, options);
    return await restorer.restoreContent(scratchFile.path);
  } finally {
    // The files that the transaction referred to are no longer temporary, and stay.
    for (const file of [scratchFile, ...(restorer?.temporaryFiles ?? [])]) {
      await files.discardTemporaryFile(file);
    }
  }
}
