import { Reader, ZipReader, ZipWriter, type FileEntry } from '@zip.js/zip.js/index-native.js';
import type { FileRange, ZipCodec } from '../../../domain/zip';
import { BufferedFiles } from './BufferedFiles';

class RangeReader extends Reader<FileRange> {
  constructor(
    private readonly files: BufferedFiles,
    private readonly range: FileRange,
  ) {
    super();
    this.size = range.sizeBytes;
  }

  override readUint8Array(index: number, length: number): Promise<Uint8Array> {
    return this.files.readBytes(this.range, index, length);
  }
}

/** Resolves to null if `operation` fails because of the zip's content. */
async function catchCorruptionError<Result>(
  files: BufferedFiles,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch {
    files.throwIfAccessFailed();
    return null;
  }
}

async function readEntries(files: BufferedFiles, zip: FileRange): Promise<FileEntry[]> {
  const reader = new ZipReader(new RangeReader(files, zip), {
    useWebWorkers: false,
    checkCrc32: true,
    // An entry whose data matches the central directory is intact, whatever its local header says.
    checkLocalDirectory: false,
    // No entry's name is ever used as a path.
    filenameValidation: 'tolerant',
  });
  return (await reader.getEntries()).filter((entry) => !entry.directory);
}

/** Streams between files, in memory that does not grow with their size. */
export const zipService: ZipCodec = {
  async writeZip({ path, inputs }, access) {
    const files = new BufferedFiles(access);
    const writer = new ZipWriter((await files.openOutput(path)).stream, { useWebWorkers: false });
    for (const { name, source, isCompressed, password } of inputs) {
      await writer.add(name, new RangeReader(files, source), {
        level: isCompressed ? undefined : 0,
        password,
        encryptionStrength: 3,
      });
    }
    await writer.close();
    await files.flushOutput();
  },

  async listEntries({ zip }, access) {
    const files = new BufferedFiles(access);
    const entries = await catchCorruptionError(files, readEntries(files, zip));
    if (!entries) return null;
    return entries.map((entry) => ({
      name: entry.filename,
      sizeBytes: entry.uncompressedSize,
      compressedSizeBytes: entry.compressedSize,
      isEncrypted: entry.encrypted,
    }));
  },

  async extractEntries({ zip, targets, password }, access) {
    const files = new BufferedFiles(access);
    const entries = await readEntries(files, zip);
    const entriesByName = new Map(entries.map((entry) => [entry.filename, entry]));
    const ranges: (FileRange | null)[] = [];
    for (const { name, path } of targets) {
      const entry = entriesByName.get(name);
      if (!entry) throw new RangeError(`name ${name} is not an entry of ${zip.path}`);
      const { stream, offset } = await files.openOutput(path);
      const range = { path, offset, sizeBytes: entry.uncompressedSize };
      const extraction = entry.getData(stream, { password }).then(() => range);
      ranges.push(await catchCorruptionError(files, extraction));
    }
    await files.flushOutput();
    return ranges;
  },
};
