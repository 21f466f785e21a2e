import PQueue from 'p-queue';
import { useEffect } from 'react';
import type { ExternalFile } from '../../platform/DocumentInput';
import { showConfirmDialog, showError } from '../../ui';
import { useServices, type AppServices } from '../../services/AppServices';
import { runImport } from './runImport';
import type { Document } from '../../domain/entities';

/** Sequential, so that a file delivered twice is recognised as a duplicate. */
const deliveryQueue = new PQueue({ concurrency: 1 });

async function receiveFiles(
  services: AppServices,
  files: ExternalFile[],
  openDocument: (document: Document) => void,
): Promise<void> {
  const { documents, failureMessage } = await runImport(services, files, null, openDocument);
  if (failureMessage !== null) {
    await showConfirmDialog({
      title: 'Not imported',
      message: failureMessage,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  } else if (files.length === 1 && documents.length === 1) {
    openDocument(documents[0]);
  }
}

/** Imports files from other apps into the library root, and opens the file of a single-file delivery. */
export function IncomingFilesListener({
  onOpenDocument,
}: {
  readonly onOpenDocument: (document: Document) => void;
}): null {
  const services = useServices();
  useEffect(
    () =>
      services.incomingFiles.subscribe((files) => {
        deliveryQueue.add(() => receiveFiles(services, files, onOpenDocument)).catch(showError);
      }),
    [services, onOpenDocument],
  );
  return null;
}
