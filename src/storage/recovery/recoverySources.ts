import { strToU8 } from 'fflate';
import type { FileSystem } from '../../platform/FileSystem';
import type { ArchivedDocument, ArchivedPage, Manifest } from '../archive/archiveFormat';
import { readPages } from '../archive/readPages';
import { streamFile, type ChunkProducer } from '../fileContent';
import { getStorageErrorCode } from '../StorageError';
import { repairManifest, type RepairContext } from './salvage/repairManifest';
import { salvagePages } from './salvage/salvagePages';
import { getSnapshotPagesPath } from './snapshots';

/** An archive that a new database is built from. */
export interface RecoverySource {
  readonly manifest: Manifest;
  readonly openPagesFile: (document: ArchivedDocument) => ChunkProducer;
  /** The documents that lack content. Reading a pages file can add to it. */
  readonly incompleteNames: readonly string[];
}

/** Resolves to false if the pages file of `document` is missing or invalid. */
async function readSnapshotPages(
  fileSystem: FileSystem,
  document: ArchivedDocument,
  handlePage: (page: ArchivedPage) => void = () => {},
): Promise<boolean> {
  const path = getSnapshotPagesPath(document);
  if (document.hasPagesFile && (await fileSystem.getFileSize(path)) === null) return false;
  try {
    await readPages(document, streamFile(fileSystem, path), handlePage);
    return true;
  } catch (error) {
    if (getStorageErrorCode(error) === 'BACKUP_INVALID') return false;
    throw error;
  }
}

/** The snapshot alone, for a database that SQLite cannot open. */
export async function openSnapshotSource(
  fileSystem: FileSystem,
  snapshot: Manifest,
): Promise<RecoverySource> {
  const documents: ArchivedDocument[] = [];
  const incompleteNames: string[] = [];
  for (const document of snapshot.documents) {
    if (await readSnapshotPages(fileSystem, document)) documents.push(document);
    else {
      incompleteNames.push(document.name);
      if (document.kind === 'pdf') documents.push({ ...document, hasPagesFile: false });
    }
  }
  return {
    manifest: { ...snapshot, documents },
    openPagesFile: (document) => streamFile(fileSystem, getSnapshotPagesPath(document)),
    incompleteNames,
  };
}

/** The readable rows of a damaged database, with the gaps filled from the snapshot. */
export async function openSalvageSource(
  fileSystem: FileSystem,
  context: RepairContext,
): Promise<RecoverySource> {
  const manifest = await repairManifest(context);
  const archivedById = new Map(context.snapshot?.documents.map((entry) => [entry.id, entry]));
  const incompleteNames: string[] = [];

  async function listPages(document: ArchivedDocument): Promise<readonly ArchivedPage[]> {
    const archived = archivedById.get(document.id);
    const snapshotPages: ArchivedPage[] = [];
    if (archived?.kind === document.kind) {
      const path = getSnapshotPagesPath(archived);
      const isValid = await readSnapshotPages(
        fileSystem,
        archived,
        (page) => void snapshotPages.push(page),
      );
      if (isValid && path === getSnapshotPagesPath(document)) return snapshotPages;
    }
    const { pages, isComplete } = await salvagePages(context, document, snapshotPages);
    if (!isComplete) incompleteNames.push(document.name);
    return pages;
  }

  // A PDF without a readable item may have some in the snapshot.
  const documents = manifest.documents.map((document) => ({ ...document, hasPagesFile: true }));
  return {
    manifest: { ...manifest, documents },
    openPagesFile: (document) => async (writeChunk) => {
      for (const page of await listPages(document)) {
        await writeChunk(strToU8(`${JSON.stringify(page)}\n`));
      }
    },
    incompleteNames,
  };
}
