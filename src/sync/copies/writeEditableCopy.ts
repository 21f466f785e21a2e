import { strToU8 } from 'fflate';
import { throwIfAborted } from '../../domain/task';
import type { ZipInput } from '../../domain/zip';
import type { Storage } from '../../storage/api/Storage';
import { runWithFileAccess } from '../../storage/backup/runWithFileAccess';
import { sql } from '../../storage/database/sql';
import { writeFile } from '../../storage/fileContent';
import { readDocument } from '../../storage/rows/documentRows';
import { getSyncContext, type SyncContext } from '../../storage/startup/syncContext';
import { StorageError } from '../../storage/StorageError';
import { readShownLayout, resolveLayout } from '../merge/pageValues';
import { findLocalFile, parseFileRef } from '../replica/fileRefs';
import { isPersonalKey } from '../replica/keys';
import { Replica } from '../replica/Replica';
import { formatSegment, readStoredRecords } from '../replica/segments';
import { captureDocument } from './captureDocuments';
import {
  COPY_FORMAT,
  COPY_MANIFEST_NAME,
  COPY_VERSION,
  getFileEntryName,
  getSegmentEntryName,
  type CopyManifest,
  type CopyOptions,
} from './copyFormat';

interface WriteOptions extends CopyOptions {
  /** A protected PDF's, which encrypts all that was added to it. Null for any other document. */
  readonly password: string | null;
}

/** Concatenates the segments and the manifest in the file at `path`. */
function stageTexts(
  { database, fileSystem }: SyncContext,
  documentIds: readonly string[],
  path: string,
  { signal, password }: WriteOptions,
): Promise<ZipInput[]> {
  return writeFile(fileSystem, path, async (writeChunk) => {
    const inputs: ZipInput[] = [];
    let offset = 0;
    async function addText(name: string, text: string): Promise<void> {
      throwIfAborted(signal);
      const bytes = strToU8(text);
      inputs.push({ name, source: { path, offset, sizeBytes: bytes.length }, isCompressed: true });
      offset += bytes.length;
      await writeChunk(bytes);
    }
    const documents: CopyManifest['documents'] = [];
    for (const id of documentIds) {
      let segmentCount = 0;
      for (let lastKey = ''; ;) {
        const records = await readStoredRecords(
          database,
          sql`SELECT key, entries FROM sync_registers
            WHERE scope_id = ${id} AND key > ${lastKey} AND entries != '{}' ORDER BY key`,
        );
        if (records.length === 0) break;
        lastKey = records[records.length - 1][0];
        const sharedRecords = records.filter((record) => !isPersonalKey(record[0]));
        await addText(getSegmentEntryName(id, segmentCount++), formatSegment(id, sharedRecords));
      }
      documents.push({ id, segmentCount });
    }
    const version = password === null ? 1 : COPY_VERSION;
    const manifest: CopyManifest = { format: COPY_FORMAT, version, documents };
    await addText(COPY_MANIFEST_NAME, JSON.stringify(manifest));
    return inputs;
  });
}

async function listFileInputs(
  { database, fileSystem }: SyncContext,
  documentIds: readonly string[],
): Promise<ZipInput[]> {
  const selectIds = sql`SELECT value FROM json_each(${documentIds})`;
  // Only what the documents show: a concurrent version's PDF may have pages that the sender deleted.
  const fileRefs = await database.selectRows<string>(sql`
    SELECT DISTINCT json_quote(file_ref.value) FROM sync_registers, json_each(file_refs) AS file_ref
    WHERE scope_id IN (${selectIds}) AND file_refs IS NOT NULL AND EXISTS (
      SELECT 1 FROM files WHERE instr(sha256, substr(file_ref.value, 1, instr(file_ref.value, '-') - 1))
        AND files.id IN (
          SELECT file_id FROM documents WHERE id IN (${selectIds})
          UNION SELECT file_id FROM clips WHERE document_id IN (${selectIds})
          UNION SELECT file_id FROM pages CROSS JOIN items USING (page_key) WHERE document_id IN (${selectIds})))`);
  const inputs: ZipInput[] = [];
  for (const fileRef of fileRefs) {
    const file = await findLocalFile(database, fileSystem, fileRef);
    if (!file) continue;
    const source = { path: file.path, offset: 0, sizeBytes: parseFileRef(fileRef).sizeBytes };
    inputs.push({ name: getFileEntryName(fileRef), source, isCompressed: false });
  }
  return inputs;
}

/** The manifest has only IDs, and the PDF has its own encryption. */
function assignPassword(input: ZipInput, password: string | null): ZipInput {
  const isExempt = input.name === COPY_MANIFEST_NAME || input.name.endsWith('-pdf');
  return password === null || isExempt ? input : { ...input, password };
}

/**
 * Writes the stored document and its linked notebooks to `path`. Rejects with
 * DOCUMENT_CHANGED while sync has yet to download a PDF that replaces the document's.
 */
export async function writeEditableCopy(
  publicStorage: Storage,
  documentId: string,
  path: string,
  options: WriteOptions,
): Promise<void> {
  const { zipCodec, password, signal, onProgress } = options;
  const storage = getSyncContext(publicStorage);
  const { database, files, fileSystem } = storage;
  const { fileId, encrypted } = await database.runTask((session) =>
    readDocument(session, documentId),
  );
  if (encrypted && !password) throw new RangeError(`documentId ${documentId} requires a password`);
  // Rejects if the disk has lost the PDF, without which the copy could not be opened.
  if (fileId !== null) await (await fileSystem.openReader(await files.getFilePath(fileId))).close();
  const notebookIds = await database.selectRows<string>(sql`
    SELECT DISTINCT json_quote(linked_notebook_id) FROM pages CROSS JOIN items USING (page_key)
    CROSS JOIN documents AS notebook ON notebook.id = linked_notebook_id
    WHERE document_id = ${documentId} AND notebook.id != ${documentId} AND notebook.deleted_at IS NULL`);
  const documentIds = [documentId, ...notebookIds];
  for (const id of documentIds) await captureDocument(storage, id);
  const isCurrent = await database.commitMerge(async (transaction) => {
    const replica = await Replica.open(storage, transaction, documentId);
    return (await resolveLayout(replica))?.fileId === (await readShownLayout(replica))?.fileId;
  });
  if (!isCurrent) {
    throw new StorageError('DOCUMENT_CHANGED', `documentId ${documentId} has a PDF to download`);
  }
  const stagingFile = await files.createOutgoingFile('segments.json');
  try {
    const inputs = [
      ...(await stageTexts(storage, documentIds, stagingFile.path, options)),
      ...(await listFileInputs(storage, documentIds)),
    ].map((input) => assignPassword(input, password));
    const totalBytes = inputs.reduce((sum, { source }) => sum + source.sizeBytes, 0);
    const onRead = (readBytes: number): void => onProgress?.(Math.min(1, readBytes / totalBytes));
    await runWithFileAccess(fileSystem, { signal, onRead }, (access) =>
      zipCodec.writeZip({ path, inputs }, access),
    );
  } finally {
    await files.discardTemporaryFile(stagingFile);
  }
}
