import { throwIfAborted } from '../../domain/task';
import type { ZipInput } from '../../domain/zip';
import type { FileSystem } from '../../platform/FileSystem';
import type { BackupOptions, BackupSummary } from '../api/backups';
import { openPagesFiles, readManifest } from '../archive/exportArchive';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { streamText, writeFile, type ChunkProducer } from '../fileContent';
import type { StorageContext } from '../repositories/StorageContext';
import { getPagesEntryName, MANIFEST_COPY_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './backupLayout';
import { runWithFileAccess } from './runWithFileAccess';

interface BackupContent extends BackupSummary {
  readonly inputs: readonly ZipInput[];
  /** The entries that hold what was added to password-protected PDFs. */
  readonly protectedEntryNames: ReadonlySet<string>;
  readonly protectedDocumentNames: readonly string[];
}

/**
 * The images that only password-protected PDFs refer to, and the recordings that any does: viewing
 * another document adds it to a running recording, which must not remove the protection.
 */
const SELECT_PROTECTED_PATHS = sql`
  SELECT json_quote(path)
  FROM (
    SELECT document_id, file_id, 1 AS is_clip FROM clips
    UNION ALL SELECT document_id, file_id, 0 FROM items JOIN pages USING (page_key)
    WHERE file_id IS NOT NULL) AS reference
  JOIN documents ON documents.id = document_id JOIN files ON files.id = reference.file_id
  GROUP BY files.id HAVING min(is_encrypted) OR max(is_encrypted AND is_clip)`;

/** Concatenates the text entries in the file at `path`. */
function stageTexts(
  fileSystem: FileSystem,
  path: string,
  texts: readonly { name: string; produceChunks: ChunkProducer }[],
  signal?: AbortSignal,
): Promise<ZipInput[]> {
  return writeFile(fileSystem, path, async (writeChunk) => {
    const inputs: ZipInput[] = [];
    let endOffset = 0;
    for (const { name, produceChunks } of texts) {
      const offset = endOffset;
      await produceChunks((chunk) => {
        throwIfAborted(signal);
        endOffset += chunk.length;
        return writeChunk(chunk);
      });
      const source = { path, offset, sizeBytes: endOffset - offset };
      inputs.push({ name, source, isCompressed: true });
    }
    return inputs;
  });
}

async function collectContent(
  session: Session,
  fileSystem: FileSystem,
  stagingPath: string,
  signal?: AbortSignal,
): Promise<BackupContent> {
  const manifest = await readManifest(session);
  const files: typeof manifest.files = [];
  const fileInputs: ZipInput[] = [];
  for (const { id, path } of manifest.files) {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) continue;
    files.push({ id, path });
    fileInputs.push({ name: path, source: { path, offset: 0, sizeBytes }, isCompressed: false });
  }
  const documents = manifest.documents.filter(({ hasPagesFile }) => hasPagesFile);
  const pagesFiles = await openPagesFiles(session, documents);
  const texts = [
    {
      name: MANIFEST_ENTRY_NAME,
      produceChunks: streamText(JSON.stringify({ ...manifest, files })),
    },
    ...documents.map((document, index) => ({
      name: getPagesEntryName(document),
      produceChunks: pagesFiles[index],
    })),
  ];
  const textInputs = await stageTexts(fileSystem, stagingPath, texts, signal);
  const recordedIds = new Set(manifest.clips.map(({ documentId }) => documentId));
  const protectedDocuments = manifest.documents.filter(
    ({ id, encrypted, hasPagesFile }) => encrypted && (hasPagesFile || recordedIds.has(id)),
  );
  return {
    inputs: [...textInputs, ...fileInputs, { ...textInputs[0], name: MANIFEST_COPY_ENTRY_NAME }],
    protectedEntryNames: new Set([
      ...protectedDocuments.map(getPagesEntryName),
      ...(await session.selectRows<string>(SELECT_PROTECTED_PATHS)),
    ]),
    protectedDocumentNames: protectedDocuments.map(({ name }) => name),
    missingFileCount: manifest.files.length - files.length,
  };
}

async function assignPassword(
  { inputs, protectedEntryNames, protectedDocumentNames }: BackupContent,
  { encryptsAll = false, requestPassword }: BackupOptions,
): Promise<readonly ZipInput[]> {
  const isEncrypted = ({ name }: ZipInput): boolean => encryptsAll || protectedEntryNames.has(name);
  if (!inputs.some(isEncrypted)) return inputs;
  const password = await requestPassword(protectedDocumentNames);
  if (password === '') throw new RangeError('password is empty, which would disable encryption');
  return inputs.map((input) => (isEncrypted(input) ? { ...input, password } : input));
}

export async function writeBackup(
  { database, files, fileSystem }: StorageContext,
  path: string,
  options: BackupOptions,
): Promise<BackupSummary> {
  const { zipCodec, signal, onProgress } = options;
  const stagingFile = await files.createOutgoingFile('rows.jsonl');
  try {
    // One task reads all rows, so they are consistent. The files are immutable and can follow it.
    const content = await database.runTask((session) =>
      collectContent(session, fileSystem, stagingFile.path, signal),
    );
    const inputs = await assignPassword(content, options);
    const totalBytes = inputs.reduce((sum, { source }) => sum + source.sizeBytes, 0);
    const onRead = (readBytes: number): void => onProgress?.(Math.min(1, readBytes / totalBytes));
    await runWithFileAccess(fileSystem, { signal, onRead }, (access) =>
      zipCodec.writeZip({ path, inputs }, access),
    );
    return { missingFileCount: content.missingFileCount };
  } finally {
    await files.discardTemporaryFile(stagingFile);
  }
}
