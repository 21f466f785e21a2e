import { strFromU8 } from 'fflate';
import type { DocumentRegistry } from '../../documents/DocumentRegistry';
import type { Document } from '../../domain/entities';
import type { FileRange } from '../../domain/zip';
import type { PasswordRequest, RestoreOptions } from '../../storage/api/backups';
import type { StoredFile } from '../../storage/api/files';
import type { Storage } from '../../storage/api/Storage';
import { assertValidArchive } from '../../storage/archive/archiveFormat';
import { BackupZip } from '../../storage/backup/BackupZip';
import { sql } from '../../storage/database/sql';
import { findDocument } from '../../storage/rows/documentRows';
import { getStorageErrorCode, StorageError } from '../../storage/StorageError';
import { getSyncContext, type SyncContext } from '../../storage/startup/syncContext';
import { RemoteError } from '../api/RemoteStore';
import type { SyncNotice } from '../api/SyncEngine';
import { applyScope } from '../merge/applyScope';
import { createEditGuard } from '../merge/createEditGuard';
import { encodeParent, originSchema } from '../merge/entryValues';
import { deleteNotices, listNotices } from '../merge/notices';
import { placeEntries } from '../merge/placeEntries';
import type { EditGuard } from '../merge/ScopeContext';
import { findLocalFile, listFileRefs, parseFileRef, registerFile } from '../replica/fileRefs';
import { ENTRY_KEYS, isPersonalKey, LAYOUT_KEY } from '../replica/keys';
import { Register } from '../replica/Register';
import { Replica, type RegisterRecord } from '../replica/Replica';
import { parseSegment } from '../replica/segments';
import { decodeValue, listValues } from '../replica/values';
import { captureDocument, runWithOutbox } from './captureDocuments';
import {
  COPY_MANIFEST_NAME,
  COPY_VERSION,
  copyHeaderSchema,
  copyManifestSchema,
  getFileEntryName,
  getSegmentEntryName,
  type CopyManifest,
  type CopyOptions,
} from './copyFormat';

interface OpenedCopy {
  readonly document: Document;
  /** True if the library had the document, into which the copy was merged. */
  readonly isUpdate: boolean;
  readonly notices: readonly SyncNotice[];
}

interface OpenOptions extends CopyOptions {
  /** Receives a document that is new to the library. */
  readonly folderId: string | null;
  /** Called for the copy of a protected PDF. It rejects if the user cancels. */
  readonly requestPassword: (request: PasswordRequest) => Promise<string>;
}

/** Far above a full segment with one long record. */
const MAX_TEXT_SIZE_BYTES = 32_000_000;
const BUSY_RETRY_DELAY_MS = 200;
const MAX_BUSY_RETRY_COUNT = 50;

function openZip(
  { fileSystem }: SyncContext,
  path: string,
  options: RestoreOptions,
): Promise<BackupZip> {
  return BackupZip.open(fileSystem, path, options, [COPY_MANIFEST_NAME]);
}

class CopyImporter {
  readonly temporaryFiles: StoredFile[] = [];
  private segmentRanges = new Map<string, FileRange>();

  constructor(
    private readonly storage: SyncContext,
    private readonly zip: BackupZip,
    private readonly options: OpenOptions,
  ) {}

  /** Extracts and checks everything, and changes nothing in the library. */
  async extractContent(): Promise<CopyManifest> {
    const scratchFile = await this.storage.files.createOutgoingFile('segments.json');
    this.temporaryFiles.push(scratchFile);
    const extractTexts = (names: readonly string[]): Promise<Map<string, FileRange>> =>
      this.zip.extractEntries(names.map((name) => ({ name, path: scratchFile.path })));
    const text = await this.readText(await extractTexts([COPY_MANIFEST_NAME]), COPY_MANIFEST_NAME);
    const version = decodeValue(copyHeaderSchema, text)?.version ?? 0;
    if (version > COPY_VERSION) {
      throw new StorageError('BACKUP_TOO_NEW', `version ${version} exceeds ${COPY_VERSION}`);
    }
    const manifest = decodeValue(copyManifestSchema, text);
    assertValidArchive(manifest, `entry ${COPY_MANIFEST_NAME} is invalid`);
    const sampleFile = await this.storage.files.createOutgoingFile('sample');
    this.temporaryFiles.push(sampleFile);
    await this.zip.unlockEntries(sampleFile.path);
    this.segmentRanges = await extractTexts(manifest.documents.flatMap(listSegmentNames));
    const fileRefs = new Set<string>();
    const pdfRefLists: string[][] = [];
    for (const document of manifest.documents) {
      const kinds: string[] = [];
      await this.visitSegments(document, (records) => {
        for (const register of records.map((record) => new Register(record[0], record[1]))) {
          for (const fileRef of listFileRefs(register)) fileRefs.add(fileRef);
          if (register.key === LAYOUT_KEY) pdfRefLists.push(listFileRefs(register));
          if (register.key !== ENTRY_KEYS.origin) continue;
          kinds.push(...listValues(originSchema, register).map(({ kind }) => kind));
        }
      });
      const isDocument =
        kinds.length > 0 && kinds.every((kind) => kind === 'pdf' || kind === 'notebook');
      assertValidArchive(isDocument, `id ${document.id} is not a document`);
    }
    const hasFile = (fileRef: string): boolean =>
      this.zip.getEntrySize(getFileEntryName(fileRef)) > 0;
    assertValidArchive(
      pdfRefLists.every((refs) => refs.some(hasFile)),
      'the entry of a PDF is missing',
    );
    await this.extractFiles([...fileRefs]);
    return manifest;
  }

  async mergeDocument(document: CopyManifest['documents'][number]): Promise<void> {
    const { storage } = this;
    const commitStep = (step: (replica: Replica) => Promise<unknown>): Promise<void> =>
      storage.database.commitMerge(async (transaction) => {
        const replica = await Replica.open(storage, transaction, document.id);
        await step(replica);
        await replica.saveScope();
      });
    const isAttached = await storage.database.selectNumber(
      sql`SELECT is_attached FROM sync_scopes WHERE id = ${document.id}`,
    );
    if (isAttached) await captureDocument(storage, document.id);
    await commitStep(async (replica) => {
      // Opening the copy brings a deleted document back.
      replica.writeMarker();
      replica.scope.state = 'pending';
      await replica.loadKeys([ENTRY_KEYS.parent]);
      const isStored = await replica.transaction.selectNumber(
        sql`SELECT 1 FROM documents WHERE id = ${document.id}`,
      );
      if (!isStored) replica.writeValue(ENTRY_KEYS.parent, encodeParent(this.options.folderId));
    });
    await this.visitSegments(document, (records) =>
      commitStep((replica) => replica.mergeRecords(records, false)),
    );
  }

  private async readText(ranges: ReadonlyMap<string, FileRange>, name: string): Promise<string> {
    const range = ranges.get(name);
    assertValidArchive(
      range && range.sizeBytes <= MAX_TEXT_SIZE_BYTES,
      `entry ${name} is missing or damaged`,
    );
    const reader = await this.storage.fileSystem.openReader(range.path);
    return strFromU8(
      await reader.readBytes(range.offset, range.sizeBytes).finally(() => reader.close()),
    );
  }

  private async visitSegments(
    document: CopyManifest['documents'][number],
    visitRecords: (records: readonly RegisterRecord[]) => Promise<void> | void,
  ): Promise<void> {
    for (const name of listSegmentNames(document)) {
      const text = await this.readText(this.segmentRanges, name);
      const records = await parseSegment(text, document.id).catch((error: unknown) => {
        if (!(error instanceof RemoteError)) throw error;
        throw new StorageError('BACKUP_INVALID', `entry ${name} is invalid`, { cause: error });
      });
      await visitRecords(records.filter((record) => !isPersonalKey(record[0])));
    }
  }

  /** The sender omits a file that it lacks, such as that of a concurrent version. */
  private async extractFiles(fileRefs: readonly string[]): Promise<void> {
    const { database, fileSystem, files } = this.storage;
    const targets: { fileRef: string; name: string; file: StoredFile }[] = [];
    for (const fileRef of fileRefs) {
      const name = getFileEntryName(fileRef);
      const { sizeBytes, extension } = parseFileRef(fileRef);
      if (
        this.zip.getEntrySize(name) !== sizeBytes ||
        (await findLocalFile(database, fileSystem, fileRef))
      )
        continue;
      const file = await files.createTemporaryFile(extension);
      this.temporaryFiles.push(file);
      targets.push({ fileRef, name, file });
    }
    await this.zip.extractEntries(
      targets.map(({ name, file }) => ({ name, path: file.path })),
      { onProgress: this.options.onProgress },
    );
    for (const { fileRef, name, file } of targets) {
      assertValidArchive(
        await registerFile(this.storage, file, fileRef),
        `entry ${name} is damaged`,
      );
    }
  }
}

function listSegmentNames({ id, segmentCount }: CopyManifest['documents'][number]): string[] {
  return Array.from({ length: segmentCount }, (_, index) => getSegmentEntryName(id, index));
}

async function applyDocument(
  storage: SyncContext,
  guard: EditGuard,
  documentId: string,
): Promise<void> {
  for (let retryCount = 0; retryCount < MAX_BUSY_RETRY_COUNT; retryCount++) {
    const { state, missingFileRefs } = await applyScope(storage, guard, documentId);
    if (state === 'applied' || state === 'partial') return;
    if (state === 'blocked') {
      // The document can be waiting for sync to download a later PDF than the copy's.
      const document = await storage.database.runTask((session) =>
        findDocument(session, documentId),
      );
      assertValidArchive(
        document ?? missingFileRefs.at(0),
        `documentId ${documentId} lacks its pages`,
      );
      break;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, BUSY_RETRY_DELAY_MS));
  }
  throw new StorageError(
    'DOCUMENT_CHANGED',
    `documentId ${documentId} cannot take the changes now`,
  );
}

export async function isEditableCopy(
  storage: Storage,
  path: string,
  options: CopyOptions,
): Promise<boolean> {
  try {
    await openZip(getSyncContext(storage), path, { ...options, requestPassword: async () => null });
    return true;
  } catch (error) {
    if (getStorageErrorCode(error) === 'BACKUP_INVALID') return false;
    throw error;
  }
}

/** Adds the document, or merges the copy into it. Rejects with BACKUP_INVALID or BACKUP_TOO_NEW. */
export async function openEditableCopy(
  services: { readonly storage: Storage; readonly documents: DocumentRegistry },
  path: string,
  options: OpenOptions,
): Promise<OpenedCopy> {
  const storage = getSyncContext(services.storage);
  const { library } = services.storage;
  const guard = createEditGuard(services.documents);
  const importer = new CopyImporter(storage, await openZip(storage, path, options), options);
  try {
    const { documents } = await importer.extractContent();
    const documentIds = documents.map(({ id }) => id);
    const isUpdate = (await library.getDocument(documentIds[0])) !== null;
    await runWithOutbox(storage, async () => {
      // The notebooks come first, because the document's items link to them.
      for (const document of [...documents].reverse()) {
        await importer.mergeDocument(document);
        await applyDocument(storage, guard, document.id);
      }
      await placeEntries(storage, guard, documentIds);
    });
    const notices = (await listNotices(storage.database)).filter(({ documentId }) =>
      documentIds.includes(documentId),
    );
    await deleteNotices(
      storage.database,
      notices.map(({ id }) => id),
    );
    return {
      document: (await library.getDocument(documentIds[0]))!,
      isUpdate,
      notices: notices.filter(({ kind }) => kind !== 'restoredDocument'),
    };
  } finally {
    for (const file of importer.temporaryFiles) await storage.files.discardTemporaryFile(file);
  }
}
