import type { FileReader } from '../../platform/FileSystem';
import type { DriveFileSystem } from './DriveProtocol';

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => {},
  };
}

export async function runWithReader<Result>(
  fileSystem: DriveFileSystem,
  path: string,
  operation: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(path);
  return operation(reader).finally(() => reader.close());
}

export async function visitBlocks(
  reader: FileReader,
  blockSizeBytes: number,
  visitBlock: (block: Uint8Array, offset: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < reader.sizeBytes; offset += blockSizeBytes) {
    await visitBlock(await reader.readBytes(offset, blockSizeBytes), offset);
  }
}
