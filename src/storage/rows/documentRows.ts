import type { Document } from '../../domain/entities';
import { createId } from '../../domain/id';
import { repairName } from '../../domain/library/names';
import { isStroke, listItemFileIds, NOTE_ITEM_KINDS } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { PAGE_ORDER } from './pageOrder';
import { requireRow } from '../StorageError';
import {
  findAvailableName,
  findStoredSiblingKeys,
  getSiblingKey,
  listNameValues,
  NAME_COLUMNS,
  type Entry,
} from './entryRows';
import { findUntrashedFolderIds } from './folderRows';
import { IS_PAGE_INDEXED } from './pageTextRows';
import { IS_PAGE_STROKE } from './strokeRows';

export type NewDocument = Omit<Document, 'hasNotes' | 'hasRecording'> & {
  readonly trashRootId?: string | null;
};

/** Typical stored sizes: a stroke's row without its points, and the row of any other item. */
const STROKE_OVERHEAD_BYTES = 38;
const ITEM_SIZE_BYTES = 400;

const HAS_RECORDING = sql`EXISTS (SELECT 1 FROM clips WHERE clips.document_id = documents.id)`;

function selectBoolean(condition: Query): Query {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}

export const DOCUMENT_FIELDS = sql`
  'id', documents.id, 'kind', documents.kind, 'name', documents.name,
  'folderId', documents.parent_id, 'fileId', documents.file_id, 'sizeBytes', documents.size_bytes,
  'createdAt', documents.created_at, 'modifiedAt', modified_at, 'lastOpenedAt', last_opened_at,
  'readingPosition', json(reading_position), 'pageCount', page_count,
  'encrypted', ${selectBoolean(sql`is_encrypted`)}, 'deletedAt', documents.deleted_at,
  'isFavourite', ${selectBoolean(sql`is_favourite`)}, 'hasNotes', ${selectBoolean(sql`has_notes`)},
  'hasRecording', ${selectBoolean(HAS_RECORDING)}`;

export const SELECT_DOCUMENTS = sql`SELECT json_object(${DOCUMENT_FIELDS}) FROM documents`;

export function findDocument(session: Session, documentId: string): Promise<Document | null> {
  return session.selectRow(sql`${SELECT_DOCUMENTS} WHERE id = ${documentId}`);
}

export async function readDocument(session: Session, documentId: string): Promise<Document> {
  return requireRow(await findDocument(session, documentId), `documentId ${documentId}`);
}

export function buildDocument(
  fields: Pick<Document, 'name' | 'folderId' | 'fileId' | 'encrypted'>,
): Document {
  const now = Date.now();
  return {
    ...fields,
    id: createId(),
    kind: fields.fileId === null ? 'notebook' : 'pdf',
    sizeBytes: 0,
    createdAt: now,
    modifiedAt: now,
    lastOpenedAt: null,
    readingPosition: null,
    pageCount: 0,
    isFavourite: false,
    hasNotes: false,
    hasRecording: false,
    deletedAt: null,
  };
}

async function insertDocumentRows(
  transaction: Transaction,
  entries: readonly (NewDocument & Entry)[],
): Promise<void> {
  if (entries.length === 0) return;
  transaction.recordChange({
    type: 'entries',
    action: 'created',
    entryIds: entries.map(({ id }) => id),
  });
  const rows = entries.map((entry) => ({
    ...entry,
    names: listNameValues(entry.name, entry.kind),
  }));
  await transaction.runStatement(sql`
    INSERT INTO documents (id, parent_id, ${NAME_COLUMNS}, created_at, deleted_at, trash_root_id,
      kind, file_id, size_bytes, modified_at, last_opened_at, page_count, is_encrypted,
      reading_position, is_favourite)
    SELECT value ->> 'id', value ->> 'parentId', value ->> '$.names[0]', value ->> '$.names[1]',
      value ->> '$.names[2]', value ->> '$.names[3]', value ->> 'createdAt', value ->> 'deletedAt',
      value ->> 'trashRootId', value ->> 'kind', value ->> 'fileId', value ->> 'sizeBytes',
      value ->> 'modifiedAt', value ->> 'lastOpenedAt', value ->> 'pageCount',
      value ->> 'encrypted', value ->> 'readingPosition', value ->> 'isFavourite'
    FROM json_each(${rows})`);
}

/**
 * Repairs the names and resolves their conflicts in order. A document whose folder was deleted
 * meanwhile, as during a download, is inserted at the root.
 */
export async function insertDocuments(
  transaction: Transaction,
  documents: readonly NewDocument[],
): Promise<void> {
  const folderIds = await findUntrashedFolderIds(
    transaction,
    documents.map(({ folderId }) => folderId),
  );
  const entries = documents.map((document) => ({
    ...document,
    name: repairName(document.name, document.kind),
    parentId: document.trashRootId || folderIds.has(document.folderId) ? document.folderId : null,
  }));
  const usedKeys = await findStoredSiblingKeys(transaction, entries);
  let insertedCount = 0;
  for (const [index, entry] of entries.entries()) {
    if (entry.trashRootId) continue;
    if (usedKeys.has(getSiblingKey(entry))) {
      // `findAvailableName` must see the preceding entries.
      await insertDocumentRows(transaction, entries.slice(insertedCount, index));
      insertedCount = index;
      entry.name = await findAvailableName(transaction, entry);
    }
    usedKeys.add(getSiblingKey(entry));
  }
  await insertDocumentRows(transaction, entries.slice(insertedCount));
}

/** Returns an expression for what `items` add to a notebook's size. */
export function sumItemSizes(items: readonly PageItem[]): Query {
  let rowSizeBytes = 0;
  for (const item of items) {
    rowSizeBytes += isStroke(item)
      ? STROKE_OVERHEAD_BYTES + item.encodedPoints.length / 2
      : ITEM_SIZE_BYTES;
  }
  return sql`(
    SELECT ${rowSizeBytes} + total(files.size_bytes)
    FROM json_each(${listItemFileIds(items)}) CROSS JOIN files ON files.id = value)`;
}

/** A PDF's size is that of its file. A notebook's is that of its items and its audio. */
export const COMPUTED_SIZE_BYTES = sql`iif(documents.kind = 'pdf',
  (SELECT files.size_bytes FROM files WHERE files.id = documents.file_id),
  (SELECT total(length(points) + ${STROKE_OVERHEAD_BYTES})
    FROM pages CROSS JOIN strokes ON ${IS_PAGE_STROKE} WHERE document_id = documents.id)
  + (SELECT total(${ITEM_SIZE_BYTES} + coalesce(files.size_bytes, 0))
    FROM pages JOIN items USING (page_key) LEFT JOIN files ON files.id = items.file_id
    WHERE document_id = documents.id)
  + (SELECT total(files.size_bytes) FROM clips JOIN files ON files.id = clips.file_id
    WHERE document_id = documents.id))`;

export const COMPUTED_PAGE_COUNT = sql`(SELECT count(*) FROM pages WHERE document_id = documents.id)`;

/** Text is indexed from the first page on, so a search from the last page ends at once. */
export const COMPUTED_IS_INDEXED = sql`(NOT is_encrypted AND (
  SELECT 1 FROM pages
  WHERE document_id = documents.id AND NOT ${IS_PAGE_INDEXED}
  ORDER BY ${PAGE_ORDER} DESC LIMIT 1) IS NULL)`;

/** Whether a page that matches `pageCondition`, by default one of the current document, has a note. */
export function selectHasNotes(pageCondition = sql`document_id = documents.id`): Query {
  return sql`EXISTS (SELECT 1 FROM pages WHERE ${pageCondition} AND (
    EXISTS (SELECT 1 FROM strokes WHERE ${IS_PAGE_STROKE}) OR EXISTS (
      SELECT 1 FROM items WHERE page_key = pages.page_key
        AND items.kind IN (SELECT value FROM json_each(${NOTE_ITEM_KINDS})))))`;
}

/** Assigns the derived columns of `documents` from all of the document's rows. */
export const ASSIGN_TOTALS = sql`size_bytes = ${COMPUTED_SIZE_BYTES},
  page_count = ${COMPUTED_PAGE_COUNT}, is_indexed = ${COMPUTED_IS_INDEXED},
  has_notes = ${selectHasNotes()}`;

export async function recomputeTotals(
  transaction: Transaction,
  documentId: string,
): Promise<Document> {
  await transaction.runStatement(
    sql`UPDATE documents SET ${ASSIGN_TOTALS}, revision = revision + 1 WHERE id = ${documentId}`,
  );
  return readDocument(transaction, documentId);
}
