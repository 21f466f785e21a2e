import { router } from 'expo-router';
import type { Document } from '../../domain/entities';
import { closeSheets } from '../../ui';

export function openDocument(
  document: Document,
  target?: { pageIndex: number; query?: string },
): void {
  const pathname = document.kind === 'pdf' ? '/reader/[documentId]' : '/notebook/[documentId]';
  // A file from another app can arrive while a sheet of the previous document is open.
  closeSheets();
  // A singular route keeps a double tap from opening two editors of one document.
  router.push(
    { pathname, params: { documentId: document.id, ...target } },
    { dangerouslySingular: true },
  );
}
