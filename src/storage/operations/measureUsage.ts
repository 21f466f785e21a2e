import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { StorageUsage } from '../api/Storage';

export async function measureUsage(session: Session): Promise<StorageUsage> {
  const sumFileSizes = (condition: Query): Promise<number> =>
    session.selectNumber(sql`SELECT sum(size_bytes) FROM files WHERE ${condition}`);
  const isOutsideTrash = sql`document_id IN (SELECT id FROM documents WHERE deleted_at IS NULL)`;
  const pdfBytes = await sumFileSizes(
    sql`id IN (SELECT file_id FROM documents WHERE deleted_at IS NULL)`,
  );
  const audioBytes = await sumFileSizes(
    sql`id IN (SELECT file_id FROM clips WHERE ${isOutsideTrash})`,
  );
  const imageBytes = await sumFileSizes(sql`id IN (
    SELECT file_id FROM items CROSS JOIN pages USING (page_key)
    WHERE file_id IS NOT NULL AND ${isOutsideTrash})`);
  const fileBytes = await sumFileSizes(sql`state = 'stored'`);
  const databaseBytes = await session.selectNumber(
    sql`SELECT page_count * page_size FROM pragma_page_count, pragma_page_size`,
  );
  return {
    pdfBytes,
    audioBytes,
    noteBytes: imageBytes + databaseBytes,
    trashBytes: fileBytes - pdfBytes - audioBytes - imageBytes,
    totalBytes: fileBytes + databaseBytes,
  };
}
