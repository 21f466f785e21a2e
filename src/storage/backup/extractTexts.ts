/** Extracts and validates the text entries of a backup. */
import { getItemFileId } from '../../domain/items/itemOperations';
import type { FileRange } from '../../domain/zip';
import type { FileReader, FileSystem } from '../../platform/FileSystem';
import {
  assertValidArchive,
  parseManifest,
  type ArchivedDocument,
  type Manifest,
} from '../archive/archiveFormat';
import { readPages } from '../archive/readPages';
import { CHUNK_SIZE_BYTES, readText, streamFile, type ChunkProducer } from '../fileContent';
import { getStorageErrorCode } from '../StorageError';
import { getPagesEntryName, MANIFEST_COPY_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './backupLayout';
import type { BackupZip } from './BackupZip';

/** About 200,000 documents. */
const MAX_MANIFEST_SIZE_BYTES = 128_000_000;

/** What a valid pages entry holds. */
export interface PagesInventory {
  /** Strokes, other items and bookmarks. */
  rowCount: number;
  recognisedPageCount: number;
  readonly fileIdsByItemId: Map<string, string>;
}

export async function extractManifest(
  zip: BackupZip,
  fileSystem: FileSystem,
  scratchPath: string,
): Promise<Manifest> {
  const readEntry = async (name: string): Promise<Manifest> => {
    const sizeBytes = zip.getEntrySize(name);
    assertValidArchive(
      sizeBytes <= MAX_MANIFEST_SIZE_BYTES,
      `sizeBytes ${sizeBytes} of entry ${name} exceeds ${MAX_MANIFEST_SIZE_BYTES}`,
    );
    const ranges = await zip.extractEntries([{ name, path: scratchPath }]);
    assertValidArchive(ranges.has(name), `entry ${name} is missing or damaged`);
    return parseManifest(await readText(streamFile(fileSystem, scratchPath)));
  };
  try {
    return await readEntry(MANIFEST_ENTRY_NAME);
  } catch (error) {
    const hasCopy = zip.getEntrySize(MANIFEST_COPY_ENTRY_NAME) > 0;
    if (!hasCopy || getStorageErrorCode(error) !== 'BACKUP_INVALID') throw error;
    return readEntry(MANIFEST_COPY_ENTRY_NAME);
  }
}

/** Reads the pages entries that were extracted into one file. */
export class ExtractedPages {
  /** Each read is a native call, so consecutive small entries share one. */
  private block: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };

  /** `onRead` receives the fraction of the file that precedes each read. It may throw to abort. */
  constructor(
    private readonly reader: FileReader,
    private readonly rangesByName: ReadonlyMap<string, FileRange>,
    private readonly onRead: (fraction: number) => void,
  ) {}

  openPagesFile(document: ArchivedDocument): ChunkProducer {
    return async (handleChunk) => {
      const name = getPagesEntryName(document);
      const range = this.rangesByName.get(name);
      assertValidArchive(range, `entry ${name} is missing, damaged or locked`);
      const endOffset = range.offset + range.sizeBytes;
      for (let offset = range.offset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
        await handleChunk(
          await this.readBytes(offset, Math.min(CHUNK_SIZE_BYTES, endOffset - offset)),
        );
      }
    };
  }

  /** Returns inventories by document ID. A document whose pages are unreadable has none. */
  async listInventories(
    documents: readonly ArchivedDocument[],
  ): Promise<Map<string, PagesInventory>> {
    const inventories = new Map<string, PagesInventory>();
    for (const document of documents) {
      const inventory: PagesInventory = {
        rowCount: 0,
        recognisedPageCount: 0,
        fileIdsByItemId: new Map(),
      };
      try {
        await readPages(document, this.openPagesFile(document), (page) => {
          const items = page.items.filter((item) => item !== null);
          inventory.rowCount +=
            page.strokes.length + items.length + Number(page.bookmarkLabel !== null);
          if (page.recognisedLines) inventory.recognisedPageCount++;
          for (const item of items) {
            const fileId = getItemFileId({ ...item, pageId: '' });
            if (fileId !== null) inventory.fileIdsByItemId.set(item.id, fileId);
          }
        });
        inventories.set(document.id, inventory);
      } catch (error) {
        if (getStorageErrorCode(error) !== 'BACKUP_INVALID') throw error;
      }
    }
    return inventories;
  }

  private async readBytes(offset: number, length: number): Promise<Uint8Array> {
    if (
      offset < this.block.offset ||
      offset + length > this.block.offset + this.block.bytes.length
    ) {
      this.onRead(offset / this.reader.sizeBytes);
      this.block = { offset, bytes: await this.reader.readBytes(offset, CHUNK_SIZE_BYTES) };
    }
    const start = offset - this.block.offset;
    return this.block.bytes.subarray(start, start + length);
  }
}
