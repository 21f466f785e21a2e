import { router } from 'expo-router';
import type { Document } from '../../domain/entities';
import type { Unsubscribe } from '../../domain/task';
import type { DocumentTarget, Workspace } from '../../editor/reader/Workspace';
import { closeSheets } from '../../ui';

let openTab: Workspace['openTab'] | null = null;

/** While the workspace is in the stack, `openDocument` calls `handler` instead of adding a screen. */
export function setOpenTabHandler(handler: Workspace['openTab']): Unsubscribe {
  openTab = handler;
  return () => {
    if (openTab === handler) openTab = null;
  };
}

/** Shows `document` in the workspace, from any screen. */
export function openDocument(
  document: Document,
  target?: Pick<DocumentTarget, 'pageIndex' | 'query' | 'fieldName'>,
): void {
  // A file from another app can arrive while a sheet of the previous document is open.
  closeSheets();
  if (openTab) return openTab(document.id, target);
  const pathname = document.kind === 'pdf' ? '/reader/[documentId]' : '/notebook/[documentId]';
  // A singular route keeps a double tap from opening two workspaces.
  router.push(
    { pathname, params: { documentId: document.id, ...target } },
    { dangerouslySingular: true },
  );
}
