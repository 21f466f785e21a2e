import { hasPageChanges } from '../../domain/changes/changeSet';
import type { Unsubscribe } from '../../domain/task';
import type { CommittedChange } from '../../storage/api/commits';
import type { Storage } from '../../storage/api/Storage';

function listChangedIds(change: CommittedChange): readonly string[] {
  // A restore renames an entry whose name is taken.
  if (change.type === 'entries')
    return change.action === 'updated' || change.action === 'restored' ? change.entryIds : [];
  const isPageChange =
    change.type === 'pages' || (change.type === 'content' && hasPageChanges(change.changeSet));
  return isPageChange ? [change.documentId] : [];
}

/** Updates the excerpts' captions when their PDF is renamed or its pages move. */
export function startSourceTracking(
  storage: Pick<Storage, 'excerpts' | 'subscribe'>,
  reportError: (error: unknown) => void,
): Unsubscribe {
  return storage.subscribe(({ changes, isRemote }) => {
    const documentIds = changes.flatMap(listChangedIds);
    // The device that made a change has updated the captions too.
    if (isRemote || documentIds.length === 0) return;
    const hasNewVersion = changes.some(({ type }) => type === 'version');
    storage.excerpts.refreshSources(documentIds, hasNewVersion).catch(reportError);
  });
}
