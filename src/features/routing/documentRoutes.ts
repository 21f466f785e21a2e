import { router } from 'expo-router';
import { action, observable } from 'mobx';
import type { Document } from '../../domain/entities';
import type { Unsubscribe } from '../../domain/task';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { closeSheets } from '../../ui';

export type RouteTarget = Pick<DocumentTarget, 'pageIndex' | 'query' | 'fieldName'>;

interface MountedWorkspace {
  /** Observable. Whether it covers the navigator, or is about to. */
  readonly isActive: boolean;
  openDocument(document: Document, target?: RouteTarget): void;
}

/** Has two entries while Android relaunches the activity, which unmounts the previous root last. */
const mountedWorkspaces = observable.array<MountedWorkspace>([], { deep: false });

/** Until the result is called, `openDocument` leaves the navigation to `workspace`. */
export const registerWorkspace = action((workspace: MountedWorkspace): Unsubscribe => {
  mountedWorkspaces.push(workspace);
  return action(() => void mountedWorkspaces.remove(workspace));
});

/** Observable. */
export function isWorkspaceActive(): boolean {
  return mountedWorkspaces.at(-1)?.isActive ?? false;
}

export function pushDocumentRoute(document: Document, target?: RouteTarget): void {
  const pathname = document.kind === 'pdf' ? '/reader/[documentId]' : '/notebook/[documentId]';
  // A singular route keeps a double tap from adding two routes.
  router.push(
    { pathname, params: { documentId: document.id, ...target } },
    { dangerouslySingular: true },
  );
}

/** Shows `document` in the workspace, from any screen. */
export function openDocument(document: Document, target?: RouteTarget): void {
  // A file from another app can arrive while a sheet of the previous document is open.
  closeSheets();
  const workspace = mountedWorkspaces.at(-1);
  if (workspace) workspace.openDocument(document, target);
  else pushDocumentRoute(document, target);
}
