import { insertOutboxRows } from '../../storage/database/outbox';
import type { SyncContext } from '../../storage/startup/syncContext';
import { captureScope } from '../merge/captureScope';

/** Records every edit while `task` runs, also with sync off. */
export function runWithOutbox<Result>(
  { database }: SyncContext,
  task: () => Promise<Result>,
): Promise<Result> {
  database.outboxUserCount++;
  return task().finally(() => database.outboxUserCount--);
}

/** Compares all of the document, because nothing has recorded its edits while sync was off. */
export async function captureDocument(storage: SyncContext, documentId: string): Promise<void> {
  await storage.database.commitMerge((transaction) =>
    insertOutboxRows(transaction, [[documentId, 'all']]),
  );
  await captureScope(storage, documentId);
}
