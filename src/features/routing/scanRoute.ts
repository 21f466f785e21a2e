import { router } from 'expo-router';
import { IncomingFileQueue } from '../../platform/IncomingFileQueue';
import type { ExternalFile } from '../../platform/DocumentInput';
import { closeSheets } from '../../ui';

/** The scan screen takes these images, whether it is open already or opens next. */
export const scanImageQueue = new IncomingFileQueue();

/** Opens the camera, or with `imageFiles` their pages. The screen releases the files. */
export function openScan(folderId: string | null, imageFiles: ExternalFile[] = []): void {
  closeSheets();
  if (imageFiles.length > 0) scanImageQueue.addFiles(imageFiles);
  router.push(
    { pathname: '/scan', params: folderId === null ? {} : { folderId } },
    { dangerouslySingular: true },
  );
}
