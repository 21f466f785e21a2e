import { throwIfAborted } from '../../domain/task';
import type { ZipFileAccess } from '../../domain/zip';
import type { FileSystem, FileWriter } from '../../platform/FileSystem';

interface FileAccessOptions {
  readonly signal?: AbortSignal;
  /** Receives the number of bytes that the codec has read so far, with base64's padding. */
  readonly onRead?: (totalBytes: number) => void;
}

/** Serves the file requests of one call of the zip codec. */
export async function runWithFileAccess<Result>(
  fileSystem: FileSystem,
  { signal, onRead }: FileAccessOptions,
  callCodec: (access: ZipFileAccess) => Promise<Result>,
): Promise<Result> {
  let writer: FileWriter | null = null;
  let lastAppend = Promise.resolve();
  let totalBytes = 0;
  const closeWriter = async (): Promise<void> => {
    const openWriter = writer;
    writer = null;
    // A failed call can leave an append running.
    await lastAppend.finally(() => openWriter?.close());
  };
  return callCodec({
    async readBase64({ path, offset, sizeBytes }) {
      throwIfAborted(signal);
      const base64 = await fileSystem.readBase64(path, offset, sizeBytes);
      onRead?.((totalBytes += (base64.length / 4) * 3));
      return base64;
    },
    async startFile(path) {
      throwIfAborted(signal);
      await closeWriter();
      await fileSystem.deletePath(path);
      writer = await fileSystem.openWriter(path);
    },
    async appendBase64(base64) {
      throwIfAborted(signal);
      if (!writer) throw new Error('appendBase64 was called without an open file');
      await (lastAppend = writer.appendBase64(base64));
    },
  }).finally(closeWriter);
}
