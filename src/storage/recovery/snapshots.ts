import PQueue from 'p-queue';
import type { FileSystem } from '../../platform/FileSystem';
import { parseManifest, type ArchivedDocument, type Manifest } from '../archive/archiveFormat';
import { openPagesFiles, readManifest } from '../archive/exportArchive';
import { BACKGROUND_PRIORITY, type Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { readText, streamFile, streamText, writeFile } from '../fileContent';
import { getStorageErrorCode } from '../StorageError';

export const SNAPSHOT_DIRECTORY = 'snapshot';

/** Snapshots alternate between two manifests, so an interrupted one leaves the last one intact. */
const MANIFEST_PATHS = ['a', 'b'].map((slot) => `${SNAPSHOT_DIRECTORY}/manifest-${slot}.json`);

interface Snapshot {
  readonly manifestPath: string;
  readonly manifest: Manifest;
}

export function getSnapshotPagesPath({ id, modifiedAt, revision }: ArchivedDocument): string {
  return `${SNAPSHOT_DIRECTORY}/${id}-${modifiedAt}-${revision}.jsonl`;
}

export async function readSnapshot(fileSystem: FileSystem): Promise<Snapshot | null> {
  const snapshots: Snapshot[] = [];
  for (const manifestPath of MANIFEST_PATHS) {
    if ((await fileSystem.getFileSize(manifestPath)) === null) continue;
    try {
      const manifest = parseManifest(await readText(streamFile(fileSystem, manifestPath)));
      snapshots.push({ manifestPath, manifest });
    } catch (error) {
      if (getStorageErrorCode(error) !== 'BACKUP_INVALID') throw error;
    }
  }
  snapshots.sort((first, second) => second.manifest.createdAt - first.manifest.createdAt);
  return snapshots[0] ?? null;
}

function listPagesPaths(manifest: Manifest | undefined): string[] {
  return (
    manifest?.documents.filter(({ hasPagesFile }) => hasPagesFile).map(getSnapshotPagesPath) ?? []
  );
}

/** Keeps a copy of the library's rows outside the database. It rewrites only changed documents. */
export class SnapshotWriter {
  private readonly queue = new PQueue({ concurrency: 1 });
  private lastSnapshot: Snapshot | null = null;

  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem,
  ) {}

  updateSnapshot(): Promise<void> {
    return this.queue.add(async () => {
      const previous = this.lastSnapshot ?? (await readSnapshot(this.fileSystem));
      const existingPaths = new Set(await this.fileSystem.listFiles(SNAPSHOT_DIRECTORY));
      const durablePaths = new Set(
        listPagesPaths(previous?.manifest).filter((path) => existingPaths.has(path)),
      );
      const manifest = await this.writeChangedDocuments(new Set(durablePaths));
      for (const path of listPagesPaths(manifest)) {
        if (!durablePaths.has(path)) await this.fileSystem.syncFile(path);
      }
      const manifestPath = MANIFEST_PATHS[previous?.manifestPath === MANIFEST_PATHS[0] ? 1 : 0];
      await writeFile(this.fileSystem, manifestPath, streamText(JSON.stringify(manifest)));
      await this.fileSystem.syncFile(manifestPath);
      this.lastSnapshot = { manifestPath, manifest };
      if (previous) await this.fileSystem.deletePath(previous.manifestPath);
      const currentPaths = new Set([manifestPath, ...listPagesPaths(manifest)]);
      for (const path of await this.fileSystem.listFiles(SNAPSHOT_DIRECTORY)) {
        if (!currentPaths.has(path)) await this.fileSystem.deletePath(path);
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.onIdle();
  }

  /** Returns a manifest whose pages files are all complete. */
  private async writeChangedDocuments(completePaths: Set<string>): Promise<Manifest> {
    const listChangedDocuments = ({ documents }: Manifest): ArchivedDocument[] =>
      documents.filter(
        (document) => document.hasPagesFile && !completePaths.has(getSnapshotPagesPath(document)),
      );
    const writeDocument = async (session: Session, document: ArchivedDocument): Promise<void> => {
      const query = sql`SELECT revision FROM documents WHERE id = ${document.id}`;
      if ((await session.selectRow(query)) !== document.revision) return;
      const path = getSnapshotPagesPath(document);
      const [pagesFile] = await openPagesFiles(session, [document]);
      await writeFile(this.fileSystem, path, pagesFile);
      completePaths.add(path);
    };
    // One task per document lets strokes commit in between.
    const manifest = await this.database.runTask(readManifest, BACKGROUND_PRIORITY);
    for (const document of listChangedDocuments(manifest)) {
      await this.database.runTask(
        (session) => writeDocument(session, document),
        BACKGROUND_PRIORITY,
      );
    }
    if (listChangedDocuments(manifest).length === 0) return manifest;
    // A document changed meanwhile. One task writes the remainder, so the snapshot terminates.
    return this.database.runTask(async (session) => {
      const currentManifest = await readManifest(session);
      for (const document of listChangedDocuments(currentManifest))
        await writeDocument(session, document);
      return currentManifest;
    }, BACKGROUND_PRIORITY);
  }
}
