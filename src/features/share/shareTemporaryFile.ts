import type { PlatformServices } from '../../platform/PlatformServices';
import type { Storage } from '../../storage/Storage';
import { runSystemUi } from './runSystemUi';

/** Another app can take this long to upload a large file. The next start deletes it in any case. */
const SHARED_FILE_LIFETIME_MS = 60 * 60 * 1000;

interface ShareServices extends Pick<PlatformServices, 'documentOutput' | 'lifecycle'> {
  readonly storage: Pick<Storage, 'files'>;
}

/** Shares the file that `writeFile` creates. It is deleted later, or at once after a failure. */
export async function shareTemporaryFile(
  { storage: { files }, documentOutput, lifecycle }: ShareServices,
  { name, mimeType }: { name: string; mimeType: string },
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const file = await files.createOutgoingFile(name);
  try {
    await writeFile(file.path);
    await runSystemUi(lifecycle, () => documentOutput.shareFile({ path: file.path, mimeType }), {
      delayMs: SHARED_FILE_LIFETIME_MS,
      onIdle: () => void files.discardTemporaryFile(file),
    });
  } catch (error) {
    await files.discardTemporaryFile(file);
    throw error;
  }
}
