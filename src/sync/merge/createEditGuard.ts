import type { DocumentRegistry } from '../../documents/DocumentRegistry';
import { isUserActive } from '../../domain/userActivity';
import type { EditGuard } from './ScopeContext';

export function createEditGuard(documents: DocumentRegistry): EditGuard {
  return {
    isOpen: (documentId) => documents.isOpen(documentId),
    // A stroke in progress refers to its page by index, so only a change of the pages waits for it.
    isBusy: (documentId, changesPages) =>
      documents.isBeingEdited(documentId) ||
      (changesPages && documents.isOpen(documentId) && isUserActive()),
  };
}
