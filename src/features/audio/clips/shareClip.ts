import type { AudioClip } from '../../../domain/entities';
import { runSystemUi } from '../../share/runSystemUi';
import type { Services } from '../../shell/ServicesContext';

/** A receiving app may still read the file after the user has returned. */
const SHARED_FILE_LIFETIME_MS = 30 * 60 * 1000;

/** Shares a copy named `baseName`. A clip that could not be finished is shared as it was recorded. */
export async function shareClip(
  {
    storage: { files },
    fileSystem,
    documentOutput,
    lifecycle,
  }: Pick<Services, 'storage' | 'fileSystem' | 'documentOutput' | 'lifecycle'>,
  clip: AudioClip,
  baseName: string,
): Promise<void> {
  const sourcePath = await files.getFilePath(clip.fileId);
  const extension = sourcePath.slice(sourcePath.lastIndexOf('.') + 1);
  const mimeType = `audio/${extension === 'm4a' ? 'mp4' : extension}`;
  const file = await files.createOutgoingFile(`${baseName}.${extension}`);
  await runSystemUi(
    lifecycle,
    async () => {
      await fileSystem.copyFile(sourcePath, file.path);
      await documentOutput.shareFile({ path: file.path, mimeType });
    },
    { delayMs: SHARED_FILE_LIFETIME_MS, onIdle: () => void files.discardTemporaryFile(file) },
  );
}
