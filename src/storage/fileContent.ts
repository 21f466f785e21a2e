import type { FileSystem } from '../platform/FileSystem';

const CHUNK_SIZE_BYTES = 1 << 20;

async function haveEqualBytes(
  fileSystem: FileSystem,
  firstPath: string,
  secondPath: string,
): Promise<boolean> {
  const first = await fileSystem.openReader(firstPath);
  const second = await fileSystem.openReader(secondPath);
  try {
    for (let offset = 0; offset < first.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      const firstChunk = await first.readBytes(offset, CHUNK_SIZE_BYTES);
      const secondChunk = await second.readBytes(offset, CHUNK_SIZE_BYTES);
      for (let index = 0; index < firstChunk.length; index++) {
        if (firstChunk[index] !== secondChunk[index]) return false;
      }
    }
    return true;
  } finally {
    await Promise.all([first.close(), second.close()]);
  }
}

export async function haveEqualContent(
  fileSystem: FileSystem,
  firstPath: string,
  secondPath: string,
): Promise<boolean> {
  const paths = [firstPath, secondPath];
  const sizes = await Promise.all(paths.map((path) => fileSystem.getFileSize(path)));
  if (sizes[0] !== sizes[1]) return false;
  const digests = await Promise.all(paths.map((path) => fileSystem.computeDigest(path, 'SHA-256')));
  if (digests.includes(null)) return haveEqualBytes(fileSystem, firstPath, secondPath);
  return digests[0] === digests[1];
}
