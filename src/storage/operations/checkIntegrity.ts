import type { FileSystem } from '../../platform/FileSystem';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { COMPUTED_PAGE_COUNT, COMPUTED_SIZE_BYTES, selectHasNotes } from '../rows/documentRows';
import { FILES_DIRECTORY, OUTGOING_DIRECTORY } from '../rows/fileRows';
import { SEQUENCE_BIT_COUNT } from '../rows/strokeRows';
import { PAGE_INDEX, PAGE_ORDER } from '../rows/pageOrder';
import { StorageError } from '../StorageError';

const ENTRIES = sql`(
  SELECT id, parent_id, name_key, trash_root_id FROM folders
  UNION ALL SELECT id, parent_id, name_key, trash_root_id FROM documents)`;

/** Each query selects the `id` of every row that has the problem. */
const ROW_CHECKS: Readonly<Record<string, Query>> = {
  'dangling foreign key in table': sql`SELECT "table" AS id FROM pragma_foreign_key_check`,
  'folder unreachable from the root': sql`
    WITH RECURSIVE tree (id) AS (
      SELECT id FROM folders WHERE parent_id IS NULL
      UNION ALL SELECT folders.id FROM tree JOIN folders ON parent_id = tree.id)
    SELECT id FROM folders WHERE id NOT IN tree`,
  'trash_root_id inconsistent with the parent of entry': sql`
    SELECT entry.id FROM ${ENTRIES} AS entry LEFT JOIN folders ON folders.id = entry.parent_id
    WHERE entry.trash_root_id IS NOT entry.id AND entry.trash_root_id IS NOT folders.trash_root_id`,
  'duplicate name of entry': sql`
    SELECT id FROM ${ENTRIES} WHERE trash_root_id IS NULL
    GROUP BY parent_id, name_key HAVING count(*) > 1`,
  'wrong file_count of folder': sql`
    SELECT id FROM folders WHERE file_count !=
      (SELECT count(*) FROM documents WHERE parent_id = folders.id AND deleted_at IS NULL)`,
  'wrong page_count or size_bytes of document': sql`
    SELECT id FROM documents
    WHERE page_count != ${COMPUTED_PAGE_COUNT} OR size_bytes != ${COMPUTED_SIZE_BYTES}`,
  'wrong has_notes of document': sql`SELECT id FROM documents WHERE has_notes != ${selectHasNotes()}`,
  'page indexes inconsistent with the order keys of document': sql`
    SELECT DISTINCT document_id AS id FROM (
      SELECT document_id, ${PAGE_INDEX} AS stored_index,
        row_number() OVER document_pages - 1 AS expected_index,
        order_key = lag(order_key) OVER document_pages AS is_duplicate
      FROM pages WINDOW document_pages AS (PARTITION BY document_id ORDER BY ${PAGE_ORDER}))
    WHERE stored_index != expected_index OR is_duplicate`,
  'dangling reading_position of document': sql`
    SELECT id FROM documents WHERE reading_position IS NOT NULL AND id IS NOT
      (SELECT document_id FROM pages WHERE pages.id = reading_position ->> 'pageId')`,
  'derived content stored for encrypted document': sql`
    SELECT DISTINCT documents.id FROM documents JOIN pages ON document_id = documents.id
    WHERE is_encrypted AND page_key IN (
      SELECT page_key FROM page_texts UNION ALL SELECT page_key FROM folded_page_texts
      UNION ALL SELECT page_key FROM thumbnails UNION ALL SELECT page_key FROM recognised_texts
      UNION ALL SELECT page_key FROM handwritten_lines
      UNION ALL SELECT page_key FROM items WHERE folded_quote IS NOT NULL)`,
  'missing page or style of stroke_key': sql`
    SELECT stroke_key AS id FROM strokes WHERE NOT EXISTS (
      SELECT 1 FROM stroke_styles WHERE page_key = stroke_key >> ${SEQUENCE_BIT_COUNT}
        AND style_index = strokes.style_index AND json_valid(style))`,
  'invalid JSON in item': sql`SELECT id FROM items WHERE NOT json_valid(data)`,
  'state inconsistent with the references to file': sql`
    SELECT id FROM files WHERE (state = 'stored') != (id IN file_references)`,
};

/** Throws DATABASE_DAMAGED unless SQLite finds the database's structure intact. */
export async function assertDatabaseIntact(session: Session): Promise<void> {
  const result = await session.selectRow<string>(
    sql`SELECT json_quote(integrity_check) FROM pragma_integrity_check`,
  );
  if (result !== 'ok') throw new StorageError('DATABASE_DAMAGED', `integrity_check: ${result}`);
}

async function checkFiles(session: Session, fileSystem: FileSystem): Promise<string[]> {
  const problems: string[] = [];
  // The file of an unfinished clip is still growing.
  const storedFiles = await session.selectRows<[path: string, sizeBytes: number]>(sql`
    SELECT json_array(path, size_bytes) FROM files
    WHERE state = 'stored' AND id NOT IN (SELECT file_id FROM clips WHERE duration_ms IS NULL)`);
  for (const [path, expectedBytes] of storedFiles) {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) problems.push(`missing file ${path}`);
    else if (sizeBytes !== expectedBytes) problems.push(`wrong size ${sizeBytes} of file ${path}`);
  }
  const recordedPaths = new Set(await session.selectRows(sql`SELECT json_quote(path) FROM files`));
  for (const directory of [FILES_DIRECTORY, OUTGOING_DIRECTORY]) {
    for (const path of await fileSystem.listFiles(directory)) {
      if (!recordedPaths.has(path)) problems.push(`unrecorded file ${path}`);
    }
  }
  return problems;
}

export async function checkIntegrity(session: Session, fileSystem: FileSystem): Promise<string[]> {
  await assertDatabaseIntact(session);
  const problems = await checkFiles(session, fileSystem);
  for (const [problem, query] of Object.entries(ROW_CHECKS)) {
    const ids = await session.selectRows<string>(sql`SELECT json_quote(id) FROM (${query})`);
    for (const id of ids) problems.push(`${problem} ${id}`);
  }
  return problems;
}
