import PQueue from 'p-queue';
import { useEffect } from 'react';
import type { ExternalFile } from '../../platform/DocumentInput';
import { showConfirmDialog, showError } from '../../ui';
import { useServices, type AppServices } from '../../services/AppServices';
import { runImport } from './runImport';
import type { Document } from '../../domain/entities';

/** Sequential, so that a file delivered twice is recognised as a duplicate. */
const deliveryQueue = new PQueue({ concurrency: 1 });

type ImageHandler = (folderId: null, imageFiles: ExternalFile[]) => void;

async function receiveFiles(
  services: AppServices,
  files: ExternalFile[],
  openDocument: (document: Document) => void,
  scanImages: ImageHandler,
): Promise<void> {
  const { documents, failure } = await runImport(services, files, null, openDocument, {
    isFromOtherApp: true,
  });
  if (failure) {
    const hasImages = failure.imageFiles.length > 0;
    const isConfirmed = await showConfirmDialog({
      title: 'Not imported',
      message: failure.message,
      ...(hasImages ? { confirmLabel: 'Make PDF' } : { confirmLabel: 'OK', cancelLabel: null }),
    });
    if (hasImages && isConfirmed) scanImages(null, failure.imageFiles);
  } else if (files.length === 1 && documents.length === 1) {
    openDocument(documents[0]);
  }
}

/** Imports files from other apps into the library root, and opens the file of a single-file delivery. */
export function IncomingFilesListener({
  onOpenDocument,
  onScanImages,
}: {
  readonly onOpenDocument: (document: Document) => void;
  readonly onScanImages: ImageHandler;
}): null {
  const services = useServices();
  useEffect(
    () =>
      services.incomingFiles.subscribe((files) => {
        deliveryQueue
          .add(() => receiveFiles(services, files, onOpenDocument, onScanImages))
          .catch(showError);
      }),
    [services, onOpenDocument, onScanImages],
  );
  return null;
}
