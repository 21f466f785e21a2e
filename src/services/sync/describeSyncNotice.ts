import type { SyncNotice, SyncNoticeKind } from '../../sync/api/SyncEngine';

type NoticeContent = Pick<SyncNotice, 'kind' | 'documentName' | 'copyName'>;

export function describeSyncNotice({ kind, documentName, copyName }: NoticeContent): string {
  const messages: Record<SyncNoticeKind, string> = {
    conflictCopy: `Two changes to “${documentName}” couldn’t be combined, so both were kept. The second version is “${copyName}”.`,
    mergedText: `A text in “${documentName}” was changed on two devices. It now shows both versions.`,
    restoredPage: `A deleted page of “${documentName}” is back, because it was written on meanwhile.`,
    detachedItems: `New notes in “${documentName}” are now on a blank page at the end, because their page was deleted or updated meanwhile.`,
    restoredDocument: `“${documentName}” is back in your library, because it was deleted on one device and changed on another.`,
  };
  return messages[kind];
}
