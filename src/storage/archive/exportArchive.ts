import { strToU8 } from 'fflate';
import { splitIntoBatches } from '../database/batches';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { ChunkProducer } from '../fileContent';
import { SELECT_CLIPS } from '../rows/clipRows';
import { DOCUMENT_FIELDS } from '../rows/documentRows';
import { SELECT_FILES } from '../rows/fileRows';
import { FOLDER_FIELDS } from '../rows/folderRows';
import { HAS_ITEMS, selectItemsField } from '../rows/itemRows';
import { PAGE_ID_PREFIX } from '../rows/pageIds';
import {
  IS_PAGE_RECOGNISED,
  RECOGNISED_LINES,
  RECOGNISED_PAGE_ROW_COUNT,
} from '../rows/recognisedTextRows';
import { SELECT_SETTING_ENTRIES, SELECT_SIGNATURES } from '../rows/recordRows';
import { IS_PAGE_STROKE, PACKED_STROKE_FIELDS } from '../rows/strokeRows';
import { PAGE_INDEX, PAGE_ORDER } from '../rows/pageOrder';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  DEVICE_SETTING_PREFIX,
  type ArchivedDocument,
  type Manifest,
} from './archiveFormat';

type PageSummary = readonly [pageKey: number, documentIndex: number, rowCount: number];

const SELECT_ARCHIVED_FOLDERS = sql`
  WITH RECURSIVE tree (id, depth) AS (
    SELECT id, 0 FROM folders WHERE parent_id IS NULL
    UNION ALL SELECT folders.id, depth + 1 FROM tree JOIN folders ON parent_id = tree.id)
  SELECT json_object(${FOLDER_FIELDS}, 'trashRootId', trash_root_id, 'originalId', original_id)
  FROM tree CROSS JOIN folders USING (id) ORDER BY depth`;

/** Null unless the document's page list follows from this prefix and its page count. */
const ARCHIVED_ID_PREFIX = sql`iif(has_edited_pages OR kind = 'notebook', NULL, ${PAGE_ID_PREFIX})`;

const SELECT_ARCHIVED_DOCUMENTS = sql`
  WITH marked (id) AS (
    SELECT document_id FROM pages WHERE bookmark_label IS NOT NULL
    UNION SELECT document_id FROM pages
    WHERE page_key IN (SELECT page_key FROM items UNION SELECT page_key FROM stroke_styles
      UNION SELECT page_key FROM recognised_texts))
  SELECT json_set(json_object(${DOCUMENT_FIELDS}),
    '$.trashRootId', trash_root_id, '$.revision', revision, '$.repairCount', repair_count,
    '$.originalId', original_id, '$.pageOrigin', json(page_origin),
    '$.pageIdPrefix', ${ARCHIVED_ID_PREFIX},
    '$.hasPagesFile', json(iif(
      kind = 'notebook' OR has_edited_pages OR documents.id IN marked, 'true', 'false')),
    '$.readingPosition',
      json_set(json_remove(reading_position, '$.pageId'), '$.pageIndex', ${PAGE_INDEX}))
  FROM documents LEFT JOIN pages ON pages.id = reading_position ->> 'pageId'`;

export async function readManifest(session: Session): Promise<Manifest> {
  const settings = await session.selectRows<[string, unknown]>(SELECT_SETTING_ENTRIES);
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    createdAt: Date.now(),
    folders: await session.selectRows(SELECT_ARCHIVED_FOLDERS),
    documents: await session.selectRows(SELECT_ARCHIVED_DOCUMENTS),
    clips: await session.selectRows(SELECT_CLIPS),
    files: await session.selectRows(sql`${SELECT_FILES} WHERE state = 'stored'`),
    signatures: await session.selectRows(SELECT_SIGNATURES),
    settings: Object.fromEntries(
      settings.filter(([key]) => !key.startsWith(DEVICE_SETTING_PREFIX)),
    ),
  };
}

/** Omits the pages of an unedited PDF that have no item, bookmark or recognised text. */
function listArchivedPages(
  session: Session,
  documents: readonly ArchivedDocument[],
): Promise<PageSummary[]> {
  const rows = documents.map(({ id, pageIdPrefix }) => [id, !pageIdPrefix]);
  return session.selectRows(sql`
    WITH listed (key, document_id, lists_all_pages) AS MATERIALIZED (
      SELECT key, value ->> 0, value ->> 1 FROM json_each(${rows}))
    SELECT json_array(page_key, key, 1 + (SELECT count(*) FROM strokes WHERE ${IS_PAGE_STROKE})
      + (SELECT count(*) FROM items WHERE page_key = pages.page_key)
      + ${RECOGNISED_PAGE_ROW_COUNT} * ${IS_PAGE_RECOGNISED})
    FROM listed CROSS JOIN pages USING (document_id)
    WHERE lists_all_pages OR bookmark_label IS NOT NULL OR ${HAS_ITEMS} OR ${IS_PAGE_RECOGNISED}
    ORDER BY key, ${PAGE_ORDER}`);
}

/** Returns one line of JSON per page, joined by document index. */
async function readPageLines(
  session: Session,
  pages: readonly PageSummary[],
): Promise<Map<number, string>> {
  const query = sql`
    SELECT json_object('id', pages.id, 'pageIndex', ${PAGE_INDEX}, 'pdfPageIndex', pdf_page_index,
      'geometry', json(iif(paper_style IS NULL, NULL, geometry)),
      'paperStyle', paper_style, 'space', json(space), 'bookmarkLabel', bookmark_label,
      'recognisedLines', ${RECOGNISED_LINES}, ${PACKED_STROKE_FIELDS}, ${selectItemsField()})
    FROM json_each(${pages}) CROSS JOIN pages ON page_key = value ->> 0`;
  const lines = (await session.selectJoinedText(query, '\n')).split('\n');
  const texts = new Map<number, string>();
  pages.forEach(([, documentIndex], index) =>
    texts.set(documentIndex, `${texts.get(documentIndex) ?? ''}${lines[index]}\n`),
  );
  return texts;
}

/** Returns each document's pages file. Read each once and in order: a query can span several. */
export async function openPagesFiles(
  session: Session,
  documents: readonly ArchivedDocument[],
): Promise<ChunkProducer[]> {
  const batches = splitIntoBatches(await listArchivedPages(session, documents), (page) => page[2]);
  const firstDocumentIndexes = batches.map(([[, documentIndex]]) => documentIndex);
  let nextBatchIndex = 0;
  let texts = new Map<number, string>();
  return documents.map((_, documentIndex) => async (writeChunk) => {
    for (;;) {
      const text = texts.get(documentIndex);
      if (text) await writeChunk(strToU8(text));
      if (firstDocumentIndexes[nextBatchIndex] !== documentIndex) return;
      texts = await readPageLines(session, batches[nextBatchIndex++]);
    }
  });
}
