import type { PlatformServices } from '../../platform/PlatformServices';
import type { Storage } from '../../storage/api/Storage';
import type { StoredFile } from '../../storage/api/files';
import { discardOnFailure } from '../discardOnFailure';
import { runSystemUi } from './runSystemUi';

/** Another app can take this long to upload a large file. The next start deletes it in any case. */
const SENT_FILE_LIFETIME_MS = 60 * 60 * 1000;

type FileStorage = Pick<Storage, 'files'>;

interface ShareServices extends Pick<PlatformServices, 'documentOutput' | 'lifecycle'> {
  readonly storage: FileStorage;
}

export function discardInBackground({ files }: FileStorage, file: StoredFile): void {
  // After a failure the file is still recorded as temporary, so the next start deletes it.
  files.discardTemporaryFile(file).catch(console.warn);
}

/** Passes `files` to the system. They are deleted later, or at once after a failure. */
export async function sendTemporaryFiles(
  { storage, lifecycle }: ShareServices,
  files: readonly StoredFile[],
  openSystemUi: () => Promise<void>,
): Promise<void> {
  try {
    await runSystemUi(lifecycle, openSystemUi, {
      delayMs: SENT_FILE_LIFETIME_MS,
      onIdle: () => files.forEach((file) => discardInBackground(storage, file)),
    });
  } catch (error) {
    for (const file of files) await storage.files.discardTemporaryFile(file);
    throw error;
  }
}

/** Shares the file that `writeFile` creates. */
export async function shareTemporaryFile(
  services: ShareServices,
  { name, mimeType }: { name: string; mimeType: string },
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const { storage, documentOutput } = services;
  const file = await storage.files.createOutgoingFile(name);
  const { path } = file;
  await discardOnFailure(storage, file, () => writeFile(path));
  await sendTemporaryFiles(services, [file], () => documentOutput.shareFile({ path, mimeType }));
}
