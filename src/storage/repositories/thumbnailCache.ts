import type { Database } from '../database/Database';
import { sql, type Query } from '../database/sql';
import type { ThumbnailCache, ThumbnailKey } from '../api/thumbnails';
import { PAGE_ORDER } from '../rows/pageOrder';

/** About 30 MB. The oldest entries are evicted first. */
const MAX_THUMBNAIL_COUNT = 1500;

function getVersion({ document }: ThumbnailKey): string {
  return document.fileId ?? String(document.modifiedAt);
}

function selectPageKey({ document, pageId }: ThumbnailKey): Query {
  return pageId === undefined
    ? sql`SELECT page_key FROM pages WHERE document_id = ${document.id} ORDER BY ${PAGE_ORDER} LIMIT 1`
    : sql`SELECT page_key FROM pages WHERE id = ${pageId} AND document_id = ${document.id}`;
}

export function createThumbnailCache(database: Database): ThumbnailCache {
  return {
    getThumbnail: (key) =>
      database.selectRow(sql`
        SELECT json_quote(image) FROM thumbnails WHERE page_key = (${selectPageKey(key)})
          AND size_px = ${key.sizePx} AND version = ${getVersion(key)}`),

    saveThumbnail: (key, image) =>
      database.writeCache(async (session) => {
        await session.runStatement(sql`
          INSERT OR REPLACE INTO thumbnails (page_key, size_px, version, image)
          SELECT page_key, ${key.sizePx}, ${getVersion(key)}, ${image}
          FROM documents, (${selectPageKey(key)})
          WHERE documents.id = ${key.document.id} AND file_id IS ${key.document.fileId}
            AND NOT is_encrypted`);
        await session.runStatement(sql`
          DELETE FROM thumbnails
          WHERE sequence <= (SELECT max(sequence) FROM thumbnails) - ${MAX_THUMBNAIL_COUNT}`);
      }),
  };
}
