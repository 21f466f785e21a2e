import { reaction } from 'mobx';
import type { DocumentRegistry } from '../../documents/DocumentRegistry';
import type { SyncController } from '../../sync/drive/SyncController';
import { showToast } from '../../ui';
import { describeSyncNotice } from './describeSyncNotice';

const TOAST_DURATION_MS = 10_000;

/** Reports a conflict in an open document at once, because the library's banner is covered. */
export function announceNotices(controller: SyncController, documents: DocumentRegistry): void {
  let latestId = 0;
  reaction(
    () => controller.engine?.notices ?? [],
    (notices) => {
      const notice = notices.findLast(
        ({ id, documentId }) => id > latestId && documents.isOpen(documentId),
      );
      latestId = Math.max(latestId, notices.at(-1)?.id ?? 0);
      if (notice) showToast(describeSyncNotice(notice), { durationMs: TOAST_DURATION_MS });
    },
  );
}
