import type { Unsubscribe } from '../../domain/task';
import type { DocumentRegistry } from '../DocumentRegistry';

/** Holds the sessions of protected PDFs, so that a lecture asks for each password once. */
export function createPdfRetainer(documents: Pick<DocumentRegistry, 'openSession'>): {
  retainUnlockedPdf: (documentId: string) => void;
  releasePdfs: Unsubscribe;
} {
  const controllersById = new Map<string, AbortController>();
  return {
    retainUnlockedPdf(documentId) {
      if (controllersById.has(documentId)) return;
      const controller = new AbortController();
      controllersById.set(documentId, controller);
      // After a failure the PDF only asks for its password again.
      documents.openSession(documentId, controller.signal).then(
        ({ document }) => document.encrypted || controller.abort(),
        () => controllersById.delete(documentId),
      );
    },
    releasePdfs: () => controllersById.forEach((controller) => controller.abort()),
  };
}
