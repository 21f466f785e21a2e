import { toBase64 } from '@exodus/bytes/base64.js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import PQueue from 'p-queue';
import type { FileReader, FileSystem, FileWriter } from '../../FileSystem';
import { fileSyncModule } from './fileSyncModule';

const DATA_DIRECTORY = 'library';
const RESERVED_SPACE_BYTES = 8 * 1024 * 1024;
/** On Android, `position` is a 32-bit integer. Only a backup can be larger. */
const MAX_NATIVE_POSITION = 2 ** 31 - 1;

/** Android passes a URL to `java.net.URI`, which rejects the `[`, `]` and `|` that `Paths.join` leaves. */
export function resolveFileUrl(path: string): string {
  const segments = [DATA_DIRECTORY, ...path.split('/').filter(Boolean)].map(encodeURIComponent);
  return [Paths.document.uri.replace(/\/$/, ''), ...segments].join('/');
}

export function convertUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice('file://'.length));
}

function getFile(path: string): File {
  return new File(resolveFileUrl(path));
}

async function copyToPath(source: File, path: string): Promise<void> {
  new Directory(resolveFileUrl(path.replace(/[^/]*$/, ''))).create({
    intermediates: true,
    idempotent: true,
  });
  await source.copy(getFile(path), { overwrite: true });
}

async function openReader(path: string): Promise<FileReader> {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  // A handle has one offset, and a read uses it later on another thread.
  const queue = new PQueue({ concurrency: 1 });
  return {
    sizeBytes: file.size,
    readBytes: (offset, length) =>
      queue.add(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => queue.add(async () => handle.close()),
  };
}

/** `File.base64` cannot read a byte range. */
async function readBase64(path: string, position: number, length: number): Promise<string> {
  if (position <= MAX_NATIVE_POSITION) {
    return readAsStringAsync(resolveFileUrl(path), { encoding: 'base64', position, length });
  }
  const reader = await openReader(path);
  return toBase64(await reader.readBytes(position, length).finally(() => reader.close()));
}

async function openWriter(path: string): Promise<FileWriter> {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  const queue = new PQueue({ concurrency: 1 });
  return {
    appendBytes: (bytes) =>
      queue.add(async () => {
        // `File.write` ignores a short write on Android; a handle loops until it completes or throws.
        const handle = file.open(FileMode.Append);
        try {
          await handle.writeBytes(bytes);
        } finally {
          handle.close();
        }
      }),
    appendBase64: (base64) =>
      queue.add(async () => {
        // On a full disk, iOS's append raises an Objective-C exception, which ends the process.
        if (Paths.availableDiskSpace < base64.length + RESERVED_SPACE_BYTES) {
          throw new Error(`ENOSPC: no space left on device to append to ${path}`);
        }
        await file.write(base64, { encoding: 'base64', append: true });
      }),
    close: () => queue.onIdle(),
  };
}

function listFiles(directoryPath: string): string[] {
  const directory = new Directory(resolveFileUrl(directoryPath));
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = [...directoryPath.split('/').filter(Boolean), entry.name].join('/');
    return entry instanceof Directory ? listFiles(path) : [path];
  });
}

export const expoFileSystem: FileSystem = {
  openReader,
  readBase64,
  openWriter,
  importFile: async (sourceUri, path) => copyToPath(new File(sourceUri), path),
  copyFile: async (sourcePath, targetPath) => copyToPath(getFile(sourcePath), targetPath),
  async syncFile(path) {
    const absolutePath = convertUrlToPath(resolveFileUrl(path));
    await fileSyncModule.syncPath(absolutePath);
    await fileSyncModule.syncPath(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  },
  async deletePath(path) {
    const file = getFile(path);
    const entry = file.exists ? file : new Directory(resolveFileUrl(path));
    if (entry.exists) entry.delete();
  },
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFiles: async (directory) => listFiles(directory),
  getFileUrl: async (path) => resolveFileUrl(path),
  computeDigest: async (path, algorithm) => getFile(path).digest(algorithm),
};
