import { imageDimensionsFromData } from 'image-dimensions';
import { MAX_IMAGE_SIZE_BYTES } from '../../domain/limits';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';
import { discardOnFailure } from '../discardOnFailure';

/** A JPEG states its size only after its metadata. */
const HEADER_SIZE_BYTES = 1_000_000;

/** Returns a temporary copy of `source` that outlives its release, or null if it is no image. */
export async function retainImageFile(
  { storage, fileSystem }: { storage: Pick<Storage, 'files'>; fileSystem: FileSystem },
  source: ExternalFile,
): Promise<ExternalFile | null> {
  if ((source.sizeBytes ?? 0) > MAX_IMAGE_SIZE_BYTES) return null;
  const copy = await storage.files.createTemporaryFile('tmp');
  const release = (): Promise<void> => storage.files.discardTemporaryFile(copy);
  return discardOnFailure(storage, copy, async () => {
    await fileSystem.importFile(source.uri, copy.path);
    const reader = await fileSystem.openReader(copy.path);
    const header = await reader.readBytes(0, HEADER_SIZE_BYTES).finally(() => reader.close());
    if (!imageDimensionsFromData(header)) {
      await release();
      return null;
    }
    const uri = await fileSystem.getFileUrl(copy.path);
    return { uri, name: source.name, sizeBytes: reader.sizeBytes, release };
  });
}
