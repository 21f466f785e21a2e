import type { Document } from '../../domain/entities';
import { createId } from '../../domain/id';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { readDocument, SELECT_DOCUMENTS } from '../rows/documentRows';
import { readEntry } from '../rows/entryRows';
import { assertValidTarget, buildFolder, insertFolder } from '../rows/folderRows';
import { readPlacements } from '../rows/placementRows';
import type { EntryRef, Placement } from '../api/library';
import { copyDocuments, type DocumentCopy } from './copyContent';

/** The copy is outside the trash even if `source`, a linked notebook, is in it. */
function buildCopy(source: Document, folderId: string | null): DocumentCopy {
  const times = { createdAt: Date.now(), lastOpenedAt: null, deletedAt: null };
  return { ...source, ...times, sourceId: source.id, id: createId(), folderId, isFavourite: false };
}

/** Inserts copies of a folder and its subfolders, and returns the copies to make of their documents. */
async function copyFolderTree(
  transaction: Transaction,
  folderId: string,
  copyId: string,
  parentId: string | null,
): Promise<DocumentCopy[]> {
  const copies: DocumentCopy[] = [];
  // A breadth-first queue: the loop also visits the folders that it appends.
  const queue = [{ id: folderId, copyId, parentId }];
  for (const { id, copyId, parentId } of queue) {
    const { name } = await readEntry(transaction, { type: 'folder', id });
    await insertFolder(transaction, { ...buildFolder(name, parentId), id: copyId });
    const isChild = sql`parent_id = ${id} AND deleted_at IS NULL`;
    const documents = await transaction.selectRows<Document>(
      sql`${SELECT_DOCUMENTS} WHERE ${isChild}`,
    );
    for (const document of documents) copies.push(buildCopy(document, copyId));
    const childIds = await transaction.selectRows<string>(
      sql`SELECT json_quote(id) FROM folders WHERE ${isChild}`,
    );
    for (const childId of childIds)
      queue.push({ id: childId, copyId: createId(), parentId: copyId });
  }
  return copies;
}

/**
 * Points each copied insert at a copy of its notebook. If there is none yet, one is made beside the
 * PDF and added to `copiesBySourceId`.
 */
async function relinkNotebooks(
  transaction: Transaction,
  copies: readonly DocumentCopy[],
  copiesBySourceId: Map<string, DocumentCopy>,
): Promise<void> {
  const links = await transaction.selectRows<[copyIndex: number, notebookId: string]>(sql`
    SELECT DISTINCT json_array(key, linked_notebook_id)
    FROM json_each(${copies.map(({ id }) => id)}) CROSS JOIN pages ON document_id = value
    CROSS JOIN items USING (page_key) WHERE linked_notebook_id IS NOT NULL`);
  for (const [copyIndex, notebookId] of links) {
    const { id: documentId, folderId } = copies[copyIndex];
    let notebookCopy = copiesBySourceId.get(notebookId);
    if (!notebookCopy) {
      notebookCopy = buildCopy(await readDocument(transaction, notebookId), folderId);
      copiesBySourceId.set(notebookId, notebookCopy);
      await copyDocuments(transaction, [notebookCopy]);
    }
    await transaction.runStatement(sql`
      UPDATE items SET linked_notebook_id = ${notebookCopy.id},
        data = json_set(data, '$.linkedNotebookId', ${notebookCopy.id})
      WHERE page_key IN (SELECT page_key FROM pages WHERE document_id = ${documentId})
        AND linked_notebook_id = ${notebookId}`);
  }
}

/** Points each copied excerpt at the copy of its PDF, if the same operation made one. */
async function relinkExcerpts(
  transaction: Transaction,
  copiesBySourceId: ReadonlyMap<string, DocumentCopy>,
): Promise<void> {
  const idPairs = Array.from(copiesBySourceId, ([sourceId, { id }]) => [sourceId, id]);
  await transaction.runStatement(sql`
    WITH pairs (source_id, copy_id) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1 FROM json_each(${idPairs}))
    UPDATE items SET data = json_set(data, '$.source.documentId', copy_id) FROM pairs
    WHERE kind = 'excerpt' AND source_id = iif(json_valid(data), data ->> '$.source.documentId', NULL)
      AND page_key IN (SELECT page_key FROM pairs CROSS JOIN pages ON document_id = copy_id)`);
}

export async function copyEntries(
  transaction: Transaction,
  entries: readonly EntryRef[],
  folderId: string | null,
): Promise<Placement[]> {
  await assertValidTarget(transaction, entries, folderId);
  const copyIds = entries.map(() => createId());
  const copyLists: DocumentCopy[][] = [];
  for (const [index, { type, id }] of entries.entries()) {
    copyLists.push(
      type === 'folder'
        ? await copyFolderTree(transaction, id, copyIds[index], folderId)
        : [{ ...buildCopy(await readDocument(transaction, id), folderId), id: copyIds[index] }],
    );
  }
  const copies = copyLists.flat();
  await copyDocuments(transaction, copies);
  const copiesBySourceId = new Map(copies.map((copy) => [copy.sourceId, copy]));
  await relinkNotebooks(transaction, copies, copiesBySourceId);
  await relinkExcerpts(transaction, copiesBySourceId);
  return readPlacements(transaction, copyIds);
}
