import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import type { ThumbnailCache, ThumbnailKey } from '../api/thumbnails';

/** About 30 MB. The oldest entries are evicted first. */
const MAX_THUMBNAIL_COUNT = 1500;

function getVersion({ document }: ThumbnailKey): string {
  return document.fileId ?? String(document.modifiedAt);
}

export function createThumbnailCache(database: Database): ThumbnailCache {
  return {
    getThumbnail: (key) =>
      database.selectRow(sql`
        SELECT json_quote(image) FROM pages JOIN thumbnails USING (page_key)
        WHERE document_id = ${key.document.id} AND page_index = ${key.pageIndex}
          AND size_px = ${key.sizePx} AND version = ${getVersion(key)}`),

    saveThumbnail: (key, image) =>
      database.writeCache(async (session) => {
        await session.runStatement(sql`
          INSERT OR REPLACE INTO thumbnails (page_key, size_px, version, image)
          SELECT page_key, ${key.sizePx}, ${getVersion(key)}, ${image}
          FROM documents JOIN pages ON document_id = documents.id
          WHERE documents.id = ${key.document.id} AND file_id IS ${key.document.fileId}
            AND page_index = ${key.pageIndex} AND NOT is_encrypted`);
        await session.runStatement(sql`
          DELETE FROM thumbnails
          WHERE sequence <= (SELECT max(sequence) FROM thumbnails) - ${MAX_THUMBNAIL_COUNT}`);
      }),
  };
}
