/**
 * Reads a zip through its central directory. fflate's streaming reader instead searches the data
 * for a signature, which a stored PDF can contain, and checks neither sizes nor checksums.
 */
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import type { FileReader } from '../../platform/FileSystem';
import { assertValidArchive } from '../archive/archiveFormat';
import { CHUNK_SIZE_BYTES, type ChunkConsumer } from '../fileContent';
import { StorageError } from '../StorageError';

interface ZipEntry {
  readonly method: number;
  readonly checksum: number;
  readonly sizeBytes: number;
  readonly compressedSizeBytes: number;
  readonly headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const ZIP64_END_RECORD_SIZE_BYTES = 56;
const LOCAL_HEADER_SIZE_BYTES = 30;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const METHOD_STORE = 0;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const MAX_DIRECTORY_SIZE_BYTES = 64_000_000;
/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const DEFLATED_CHUNK_SIZE_BYTES = 1 << 14;
const READ_AHEAD_SIZE_BYTES = 1 << 15;

function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  assertValidArchive(offset + byteCount <= bytes.length, 'a zip record is truncated');
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--) value = value * 256 + bytes[offset + index];
  return value;
}

function readRange(file: FileReader, offset: number, length: number): Promise<Uint8Array> {
  assertValidArchive(offset + length <= file.sizeBytes, `offset ${offset} is outside the zip`);
  return file.readBytes(offset, length);
}

/** Each read is a native call, and a small entry needs two. */
function addReadAhead(file: FileReader): FileReader {
  let block: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };
  return {
    sizeBytes: file.sizeBytes,
    async readBytes(offset, length) {
      if (offset < block.offset || offset + length > block.offset + block.bytes.length) {
        const bytes = await file.readBytes(offset, Math.max(length, READ_AHEAD_SIZE_BYTES));
        block = { offset, bytes };
      }
      return block.bytes.subarray(offset - block.offset, offset - block.offset + length);
    },
    close: () => file.close(),
  };
}

async function readDirectory(file: FileReader): Promise<Uint8Array> {
  const maxTailLength = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES;
  const tailLength = Math.min(file.sizeBytes, maxTailLength);
  const tail = await readRange(file, file.sizeBytes - tailLength, tailLength);
  let endOffset = tail.length - END_RECORD.sizeBytes;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_RECORD.signature) endOffset--;
  assertValidArchive(endOffset >= 0, 'the file has no end of central directory record');
  let sizeBytes = readUint(tail, endOffset + 12, 4);
  let offset = readUint(tail, endOffset + 16, 4);
  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset >= 0 && readUint(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const recordOffset = readUint(tail, locatorOffset + 8, 8);
    const record = await readRange(file, recordOffset, ZIP64_END_RECORD_SIZE_BYTES);
    sizeBytes = readUint(record, 40, 8);
    offset = readUint(record, 48, 8);
  }
  assertValidArchive(sizeBytes <= MAX_DIRECTORY_SIZE_BYTES, `the directory has ${sizeBytes} bytes`);
  return readRange(file, offset, sizeBytes);
}

/** Replaces each `ZIP64_MARKER` in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(values: readonly number[], extra: Uint8Array): readonly number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let fieldOffset = 0;
  while (readUint(extra, fieldOffset, 2) !== ZIP64_EXTRA_ID) {
    fieldOffset += 4 + readUint(extra, fieldOffset + 2, 2);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? readUint(extra, fieldOffset + 4 + 8 * valueIndex++, 8) : value,
  );
}

function parseDirectory(directory: Uint8Array): Map<string, ZipEntry> {
  const entries = new Map<string, ZipEntry>();
  for (let header = directory; header.length > 0;) {
    const signature = readUint(header, 0, 4);
    assertValidArchive(signature === DIRECTORY_HEADER.signature, 'the directory is damaged');
    const nameEnd = DIRECTORY_HEADER.sizeBytes + readUint(header, 28, 2);
    const extraEnd = nameEnd + readUint(header, 30, 2);
    const [sizeBytes, compressedSizeBytes, headerOffset] = resolveZip64Values(
      [readUint(header, 24, 4), readUint(header, 20, 4), readUint(header, 42, 4)],
      header.subarray(nameEnd, extraEnd),
    );
    entries.set(strFromU8(header.subarray(DIRECTORY_HEADER.sizeBytes, nameEnd)), {
      method: readUint(header, 10, 2),
      checksum: readUint(header, 16, 4),
      sizeBytes,
      compressedSizeBytes,
      headerOffset,
    });
    header = header.subarray(extraEnd + readUint(header, 32, 2));
  }
  return entries;
}

function createInflater(name: string): (chunk: Uint8Array, isFinal: boolean) => Uint8Array[] {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk, isFinal) => {
    try {
      inflate.push(chunk, isFinal);
    } catch (error) {
      throw new StorageError('BACKUP_INVALID', `entry ${name} does not inflate`, { cause: error });
    }
    return outputChunks.splice(0);
  };
}

export class ZipReader {
  static async open(file: FileReader): Promise<ZipReader> {
    return new ZipReader(addReadAhead(file), parseDirectory(await readDirectory(file)));
  }

  private constructor(
    private readonly file: FileReader,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
  ) {}

  getEntry(name: string): ZipEntry {
    const entry = this.entries.get(name);
    assertValidArchive(entry, `entry ${name} is missing`);
    return entry;
  }

  /** Never yields more than the declared size. Rejects unless the size and checksum both match. */
  async readEntry(name: string, handleChunk: ChunkConsumer): Promise<void> {
    const { method, checksum, sizeBytes, compressedSizeBytes, headerOffset } = this.getEntry(name);
    const header = await readRange(this.file, headerOffset, LOCAL_HEADER_SIZE_BYTES);
    const start = headerOffset + header.length + readUint(header, 26, 2) + readUint(header, 28, 2);
    const end = start + compressedSizeBytes;
    const inflateChunk = method === METHOD_STORE ? null : createInflater(name);
    const stepBytes = inflateChunk ? DEFLATED_CHUNK_SIZE_BYTES : CHUNK_SIZE_BYTES;
    // fflate exposes its CRC-32 only through this class.
    const meter = new ZipPassThrough(name);
    meter.ondata = () => {};
    for (let offset = start; offset < end; offset += stepBytes) {
      const input = await readRange(this.file, offset, Math.min(stepBytes, end - offset));
      for (const chunk of inflateChunk?.(input, offset + stepBytes >= end) ?? [input]) {
        meter.push(chunk);
        assertValidArchive(meter.size <= sizeBytes, `entry ${name} exceeds ${sizeBytes} bytes`);
        await handleChunk(chunk);
      }
    }
    meter.push(new Uint8Array(), true);
    const isIntact = meter.size === sizeBytes && meter.crc >>> 0 === checksum;
    assertValidArchive(isIntact, `entry ${name} does not match its declared size and checksum`);
  }
}
