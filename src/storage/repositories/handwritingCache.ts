import { visitInTimeSlices } from '../../domain/timeSlices';
import type { HandwritingCache } from '../api/handwriting';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { WINDOW_BIT_COUNT } from '../database/version4/handwriting';
import { listIndexRows } from '../rows/handwritingIndex';
import { PAGE_ORDER } from '../rows/pageOrder';
import { IS_PAGE_STROKE } from '../rows/strokeRows';
import { createHandwritingSearch } from './handwritingSearch';

/** More than a page adds, so that merging keeps up, and few enough not to delay a stroke's commit. */
const MERGE_BLOCK_COUNT = 32;

const JOIN_DOCUMENTS = sql`
  CROSS JOIN pages USING (page_key) CROSS JOIN documents ON documents.id = document_id`;

export function createHandwritingCache(database: Database): HandwritingCache {
  return {
    ...createHandwritingSearch(database),

    findPendingPageId: (excludedPageIds) =>
      database.selectRow(sql`
        SELECT json_quote(pages.id) FROM handwriting_queue ${JOIN_DOCUMENTS}
        WHERE trash_root_id IS NULL AND NOT is_encrypted
          AND pages.id NOT IN (SELECT value FROM json_each(${excludedPageIds}))
        ORDER BY modified_at DESC, ${PAGE_ORDER} LIMIT 1`),

    listPendingPageIds: (documentId) =>
      database.selectRows(sql`
        SELECT json_quote(id) FROM handwriting_queue CROSS JOIN pages USING (page_key)
        WHERE document_id = ${documentId} ORDER BY ${PAGE_ORDER}`),

    readPageInk: (pageId) =>
      database.selectRow(sql`
        SELECT json_object('inkToken', ink_token,
          'rotation', iif(json_valid(geometry), coalesce(geometry ->> 'rotation', 0), 0),
          'strokes', json((
            SELECT json_group_array(hex(points) ORDER BY z_index, stroke_key) FROM strokes
            WHERE ${IS_PAGE_STROKE} AND style_index IN (
              SELECT style_index FROM stroke_styles
              WHERE page_key = pages.page_key AND json_valid(style) AND style ->> 'tool' = 'pen'))),
          'lines', json((
            SELECT json_group_array(json(data)) FROM handwritten_lines
            WHERE page_key = pages.page_key AND json_valid(data))))
        FROM pages LEFT JOIN handwriting_queue USING (page_key) WHERE id = ${pageId}`),

    async saveLines(pageId, { inkToken, lines: storedLines }, lines) {
      const keys = new Set(lines.map(({ key }) => key));
      const retainedKeys = storedLines.map(({ key }) => key).filter((key) => keys.delete(key));
      const rows: object[] = [];
      await visitInTimeSlices(lines, (line) => {
        if (keys.delete(line.key)) rows.push({ line, indexRows: listIndexRows(line) });
      });
      await database.writeCache(async (session) => {
        const pageKey = await session.selectRow<number>(sql`
          SELECT page_key FROM handwriting_queue ${JOIN_DOCUMENTS}
          WHERE page_key = (SELECT page_key FROM pages WHERE id = ${pageId})
            AND ink_token = ${inkToken} AND NOT is_encrypted`);
        if (pageKey === null) return;
        await session.runStatement(sql`DELETE FROM handwriting_queue WHERE page_key = ${pageKey}`);
        await session.runStatement(sql`
          DELETE FROM handwritten_lines
          WHERE page_key = ${pageKey} AND ink_key NOT IN (SELECT value FROM json_each(${retainedKeys}))`);
        if (rows.length === 0) return;
        await session.runStatement(sql`
          INSERT INTO handwritten_lines (page_key, ink_key, is_joined, data)
          SELECT ${pageKey}, value ->> '$.line.key', value ->> '$.line.isJoined', value -> 'line'
          FROM json_each(${rows})`);
        await session.runStatement(sql`
          INSERT INTO handwriting_index (rowid, terms)
          SELECT (line_key << ${WINDOW_BIT_COUNT}) + terms.key, terms.value
          FROM json_each(${rows}) AS entry CROSS JOIN handwritten_lines
            ON page_key = ${pageKey} AND ink_key = entry.value ->> '$.line.key'
          CROSS JOIN json_each(entry.value -> 'indexRows') AS terms`);
        await session.runStatement(sql`
          INSERT INTO handwriting_index (handwriting_index, rank) VALUES ('merge', ${MERGE_BLOCK_COUNT})`);
      });
    },

    hasJoinedLines: async (documentId) =>
      (await database.selectNumber(sql`
        SELECT 1 FROM handwritten_lines ${JOIN_DOCUMENTS}
        WHERE is_joined AND ${documentId ? sql`document_id = ${documentId}` : sql`trash_root_id IS NULL`}
        LIMIT 1`)) > 0,
  };
}
