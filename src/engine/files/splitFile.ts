import { strToU8 } from 'fflate';
import type { FileSystem } from '../../platform/FileSystem';
import { PART_SIZE_BYTES, type FileLocation } from '../rpc/protocol';

/** Stores `bytes` where the engine can read them, and returns their URL. */
export type PartWriter = (bytes: Uint8Array, name: string) => Promise<string>;

export async function writeFile(
  fileSystem: Pick<FileSystem, 'openWriter'>,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  await writer.appendBytes(bytes).finally(() => writer.close());
}

/** Copies the file at `path` to a series of parts, and an index of their URLs. */
export async function splitFile(
  fileSystem: Pick<FileSystem, 'openReader'>,
  path: string,
  writePart: PartWriter,
): Promise<FileLocation> {
  const reader = await fileSystem.openReader(path);
  const { sizeBytes } = reader;
  const urls: string[] = [];
  try {
    for (let offset = 0; offset < sizeBytes; offset += PART_SIZE_BYTES) {
      urls.push(await writePart(await reader.readBytes(offset, PART_SIZE_BYTES), `${urls.length}`));
    }
  } finally {
    await reader.close();
  }
  const url = await writePart(strToU8(JSON.stringify(urls)), 'index');
  return { url, sizeBytes, isSplit: true };
}
