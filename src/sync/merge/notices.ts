import type { Database } from '../../storage/database/Database';
import { sql } from '../../storage/database/sql';
import type { SyncNotice } from '../api/SyncEngine';

/** Omits a notice whose document is in the trash, or whose copy is gone. */
export function listNotices(database: Database): Promise<SyncNotice[]> {
  return database.selectRows(sql`
    SELECT json_object('id', notice.id, 'kind', notice.kind, 'documentId', document.id,
      'documentName', document.name, 'copyId', copy.id, 'copyName', copy.name)
    FROM sync_notices AS notice CROSS JOIN documents AS document ON document.id = document_id
    LEFT JOIN documents AS copy ON copy.id = copy_id AND copy.deleted_at IS NULL
    WHERE iif(copy_id = '', document.deleted_at IS NULL, copy.id NOT NULL) ORDER BY notice.id`);
}

export function deleteNotices(database: Database, noticeIds: readonly number[]): Promise<void> {
  return database.writeBookkeeping((session) =>
    session.runStatement(
      sql`DELETE FROM sync_notices WHERE id IN (SELECT value FROM json_each(${noticeIds}))`,
    ),
  );
}
