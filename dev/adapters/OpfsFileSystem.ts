import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type {
  DigestAlgorithm,
  FileReader,
  FileSystem,
  FileWriter,
} from '../../src/platform/FileSystem';

const DATA_DIRECTORY = 'library';
const STREAMING_HASHES = { MD5: md5, 'SHA-1': sha1, 'SHA-256': sha256 };
const MAX_BUFFERED_SIZE_BYTES = 256 * 1024 * 1024;
/** Chromium writes to a swap file beside the target, and process termination leaves it there. */
const SWAP_SUFFIX = '.crswap';

function splitPath(path: string): string[] {
  return path.split('/').filter(Boolean);
}

/** Each handle costs a round trip to the browser process. */
let dataDirectory: FileSystemDirectoryHandle | undefined;

async function getDirectoryHandle(
  segments: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  dataDirectory ??= await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(DATA_DIRECTORY, { create: true });
  let directory = dataDirectory;
  for (const segment of segments)
    directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const segments = splitPath(path);
  const parent = await getDirectoryHandle(segments.slice(0, -1), create);
  return parent.getFileHandle(segments.at(-1)!, { create });
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** The swap file of an open stream is locked, and stays. */
async function deleteSwapFile(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
  await directory.removeEntry(name).catch((error: DOMException) => {
    if (error.name !== 'NoModificationAllowedError') ignoreNotFound(error);
  });
}

async function* walkFiles(
  directory: FileSystemDirectoryHandle,
  segments: string[],
): AsyncGenerator<string> {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') yield* walkFiles(entry, [...segments, entry.name]);
    else if (entry.name.endsWith(SWAP_SUFFIX)) await deleteSwapFile(directory, entry.name);
    else yield [...segments, entry.name].join('/');
  }
}

/** Stores files in the origin private file system, so the library survives a reload. */
export class OpfsFileSystem implements FileSystem {
  private readonly urlsByPath = new Map<string, string>();

  async getFile(path: string): Promise<File> {
    return (await getFileHandle(path)).getFile();
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeBlob(path, await (await fetch(sourceUri)).blob());
  }

  async openReader(path: string): Promise<FileReader> {
    const file = await this.getFile(path);
    return {
      sizeBytes: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  }

  async readBase64(path: string, offset: number, length: number): Promise<string> {
    const reader = await this.openReader(path);
    return (await reader.readBytes(offset, length)).toBase64();
  }

  /** The browser commits the appended bytes on `close`. */
  async openWriter(path: string): Promise<FileWriter> {
    const handle = await getFileHandle(path, true);
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.seek((await handle.getFile()).size);
    let isOpen = true;
    const appendBytes = async (bytes: Uint8Array): Promise<void> => {
      try {
        await stream.write(bytes as Uint8Array<ArrayBuffer>);
      } catch (error) {
        // Closing an errored stream throws a TypeError, which would mask this error.
        isOpen = false;
        throw error;
      }
    };
    return {
      appendBytes,
      appendBase64: async (base64) => appendBytes(Uint8Array.fromBase64(base64)),
      close: async () => {
        if (!isOpen) return;
        isOpen = false;
        await stream.close();
        this.revokeUrls(path);
      },
    };
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, await this.getFile(sourcePath));
  }

  /** A page has no call for this: the browser decides when a closed file reaches the disk. */
  async syncFile(): Promise<void> {}

  async deletePath(path: string): Promise<void> {
    const segments = splitPath(path);
    const parent = await getDirectoryHandle(segments.slice(0, -1)).catch(ignoreNotFound);
    if (!parent) return;
    const name = segments.at(-1)!;
    await Promise.all([
      parent.removeEntry(name, { recursive: true }).catch(ignoreNotFound),
      deleteSwapFile(parent, name + SWAP_SUFFIX),
    ]);
    this.revokeUrls(path);
  }

  async getFileSize(path: string): Promise<number | null> {
    return (await this.getFile(path).catch(ignoreNotFound))?.size ?? null;
  }

  async listFiles(directory: string): Promise<string[]> {
    const segments = splitPath(directory);
    const handle = await getDirectoryHandle(segments).catch(ignoreNotFound);
    return handle ? Array.fromAsync(walkFiles(handle, segments)) : [];
  }

  async getFileUrl(path: string): Promise<string> {
    const file = await this.getFile(path);
    const url = this.urlsByPath.get(path) ?? URL.createObjectURL(file);
    this.urlsByPath.set(path, url);
    return url;
  }

  async computeDigest(path: string, algorithm: DigestAlgorithm): Promise<string> {
    const file = await this.getFile(path);
    // Web Crypto is much faster, but it has no MD5 and does not stream.
    if (algorithm !== 'MD5' && file.size <= MAX_BUFFERED_SIZE_BYTES) {
      return new Uint8Array(
        await crypto.subtle.digest(algorithm, await file.arrayBuffer()),
      ).toHex();
    }
    const hash = STREAMING_HASHES[algorithm].create();
    for await (const chunk of file.stream()) hash.update(chunk);
    return hash.digest().toHex();
  }

  private async writeBlob(path: string, blob: Blob): Promise<void> {
    const stream = await (await getFileHandle(path, true)).createWritable();
    await stream.write(blob);
    await stream.close();
    this.revokeUrls(path);
  }

  /** A blob URL refers to one version of a file, so any change at or below `path` invalidates it. */
  private revokeUrls(path: string): void {
    for (const [filePath, url] of this.urlsByPath) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(url);
      this.urlsByPath.delete(filePath);
    }
  }
}
