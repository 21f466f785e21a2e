import { createId } from '../../domain/id';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { readDocument } from '../rows/documentRows';
import { readEntry } from '../rows/entryRows';
import { assertValidTarget, buildFolder, insertFolder } from '../rows/folderRows';
import type { EntryRef } from '../Storage';
import { copyDocument } from './copyContent';

/** The copies made so far, by the ID of their source. */
type DocumentCopies = Map<string, { readonly id: string; readonly folderId: string | null }>;

async function addDocumentCopy(
  session: Session,
  copies: DocumentCopies,
  sourceId: string,
  folderId: string | null,
): Promise<string> {
  const source = await readDocument(session, sourceId);
  const copy = { ...source, id: createId(), folderId, createdAt: Date.now(), lastOpenedAt: null };
  await copyDocument(session, sourceId, copy);
  copies.set(sourceId, copy);
  return copy.id;
}

function listChildren(session: Session, folderId: string): Promise<EntryRef[]> {
  const isChild = sql`parent_id = ${folderId} AND deleted_at IS NULL`;
  return session.selectRows(sql`
    SELECT json_object('type', 'folder', 'id', id) FROM folders WHERE ${isChild}
    UNION ALL SELECT json_object('type', 'document', 'id', id) FROM documents WHERE ${isChild}`);
}

/** Points each copied insert at a copy of its notebook, made beside the PDF if there is none yet. */
async function relinkNotebooks(session: Session, copies: DocumentCopies): Promise<void> {
  for (const copy of copies.values()) {
    const isInCopy = sql`page_key IN (SELECT page_key FROM pages WHERE document_id = ${copy.id})`;
    const notebookIds = await session.selectRows<string>(sql`
      SELECT DISTINCT json_quote(linked_notebook_id) FROM items
      WHERE ${isInCopy} AND linked_notebook_id IS NOT NULL`);
    for (const notebookId of notebookIds) {
      const notebookCopyId =
        copies.get(notebookId)?.id ??
        (await addDocumentCopy(session, copies, notebookId, copy.folderId));
      await session.runStatement(sql`
        UPDATE items SET linked_notebook_id = ${notebookCopyId},
          data = json_set(data, '$.linkedNotebookId', ${notebookCopyId})
        WHERE ${isInCopy} AND linked_notebook_id = ${notebookId}`);
    }
  }
}

export async function copyEntries(
  session: Session,
  entries: readonly EntryRef[],
  folderId: string | null,
): Promise<void> {
  await assertValidTarget(session, entries, folderId);
  const copies: DocumentCopies = new Map();
  // A breadth-first queue: the loop also visits the entries that it appends.
  const queue = entries.map((entry) => ({ entry, parentId: folderId }));
  for (const { entry, parentId } of queue) {
    if (entry.type === 'document') {
      await addDocumentCopy(session, copies, entry.id, parentId);
      continue;
    }
    const { name } = await readEntry(session, entry);
    const folder = await insertFolder(session, buildFolder(name, parentId));
    for (const child of await listChildren(session, entry.id)) {
      queue.push({ entry: child, parentId: folder.id });
    }
  }
  await relinkNotebooks(session, copies);
}
