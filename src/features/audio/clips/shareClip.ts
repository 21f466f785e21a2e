import type { AudioClip } from '../../../domain/entities';
import { getBaseName } from '../../../domain/library/names';
import { readDocument } from '../../../documents/DocumentSession';
import { shareTemporaryFile } from '../../../documents/export/shareTemporaryFile';
import type { AppServices } from '../../../services/AppServices';

/** Shares a copy named after its document and `title`. A clip that could not be finished is shared as it was recorded. */
export async function shareClip(
  services: Pick<AppServices, 'storage' | 'fileSystem' | 'documentOutput' | 'lifecycle'>,
  clip: AudioClip,
  title: string,
): Promise<void> {
  const { name, kind } = await readDocument(services.storage, clip.documentId);
  const baseName = `${getBaseName(name, kind)} - ${title}`;
  const sourcePath = await services.storage.files.getFilePath(clip.fileId);
  const extension = sourcePath.slice(sourcePath.lastIndexOf('.') + 1);
  const mimeType = `audio/${extension === 'm4a' ? 'mp4' : extension}`;
  await shareTemporaryFile(services, { name: `${baseName}.${extension}`, mimeType }, (path) =>
    services.fileSystem.copyFile(sourcePath, path),
  );
}
