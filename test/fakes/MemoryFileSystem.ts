import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type {
  DigestAlgorithm,
  FileReader,
  FileSystem,
  FileWriter,
} from '../../src/platform/FileSystem';

async function readUri(uri: string): Promise<Uint8Array> {
  if (uri.startsWith('file:')) return readFile(new URL(uri));
  return (await fetch(uri)).bytes();
}

export class MemoryFileSystem implements FileSystem {
  /** File contents by path. Tests may read and replace entries. */
  readonly files: Map<string, Uint8Array>;

  constructor(initialFiles: Iterable<[string, Uint8Array]> = []) {
    this.files = new Map(initialFiles);
  }

  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: path ${path} does not exist`);
    return bytes;
  }

  /** Accepts `file:`, `blob:` and `data:` URIs. */
  async importFile(sourceUri: string, path: string): Promise<void> {
    this.files.set(path, new Uint8Array(await readUri(sourceUri)));
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = this.readFile(path);
    return {
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
      close: async () => {},
    };
  }

  async readBase64(path: string, offset: number, length: number): Promise<string> {
    return Buffer.from(this.readFile(path).subarray(offset, offset + length)).toString('base64');
  }

  async openWriter(path: string): Promise<FileWriter> {
    if (!this.files.has(path)) this.files.set(path, new Uint8Array());
    const appendBytes = async (bytes: Uint8Array) => {
      this.files.set(path, new Uint8Array(Buffer.concat([this.readFile(path), bytes])));
    };
    return {
      appendBytes,
      appendBase64: (base64) => appendBytes(Buffer.from(base64, 'base64')),
      close: async () => {},
    };
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, this.readFile(sourcePath));
  }

  async syncFile(path: string): Promise<void> {
    this.readFile(path);
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of [path, ...(await this.listFiles(path))]) this.files.delete(filePath);
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async getFileUrl(path: string): Promise<string> {
    return URL.createObjectURL(new Blob([new Uint8Array(this.readFile(path))]));
  }

  async computeDigest(path: string, algorithm: DigestAlgorithm): Promise<string> {
    return createHash(algorithm.replace('-', '')).update(this.readFile(path)).digest('hex');
  }
}
