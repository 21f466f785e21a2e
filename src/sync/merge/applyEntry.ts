/** Creates, updates and deletes the row of a folder, document or signature. */
import { z } from 'zod';
import type { PageItem } from '../../domain/items/pageItems';
import { INSERT_ERASURE_MARKER } from '../../storage/database/erasureMarker';
import { sql } from '../../storage/database/sql';
import { deleteEntries } from '../../storage/operations/purgeEntries';
import { buildDocument, insertDocuments, recomputeTotals } from '../../storage/rows/documentRows';
import { insertFolder, resolveParentId } from '../../storage/rows/folderRows';
import { insertRecord } from '../../storage/rows/recordRows';
import type { SyncContext } from '../../storage/startup/syncContext';
import { ENTRY_KEYS, getContentKey, ITEM_PREFIX, NOTE_PREFIX } from '../replica/keys';
import { PURGED_VALUE, Replica } from '../replica/Replica';
import { getValue } from '../replica/values';
import {
  encodePosition,
  listEntryValues,
  originSchema,
  positionSchema,
  readLocalEntry,
  resolvePlacement,
  signatureSchema,
  type LocalDocument,
  type LocalEntry,
} from './entryValues';
import { findLocalPage, getSharedPageId } from './localPages';
import { resolveLayout } from './pageValues';
import type { EditGuard, ScopeContext } from './ScopeContext';

const timeSchema = z.number();

/** Whether the user may be about to add to the document, which must then stay out of the trash. */
export async function isInUse(context: ScopeContext, guard: EditGuard): Promise<boolean> {
  const { transaction, scopeId } = context;
  if (guard.isOpen(scopeId) || guard.isBusy(scopeId, false)) return true;
  return !!(await transaction.selectNumber(
    sql`SELECT 1 FROM clips WHERE document_id = ${scopeId} AND duration_ms IS NULL LIMIT 1`,
  ));
}

/** Returns false if a record or the file is missing. `placeEntries` corrects the placement later. */
async function insertEntry(context: ScopeContext): Promise<boolean> {
  const { transaction, replica, scopeId: id } = context;
  const origin = getValue(originSchema, replica.getRegister(ENTRY_KEYS.origin));
  if (!origin) return false;
  const { kind, createdAt } = origin;
  if (kind === 'signature') {
    const drawing = getValue(signatureSchema, replica.getRegister(ENTRY_KEYS.signature));
    if (drawing) await insertRecord(transaction, kind, [id, { ...drawing, id, createdAt }], 'keep');
    return drawing !== null;
  }
  const placement = await resolvePlacement(replica, kind);
  if (!placement) return false;
  const { name, trash } = placement;
  const parentId = await resolveParentId(transaction, placement.parentId);
  const [deletedAt, trashRootId] = trash ? [trash.deletedAt, id] : [null, null];
  if (kind === 'folder') {
    await insertFolder(transaction, { id, name, parentId, createdAt, deletedAt }, trashRootId);
  } else {
    const layout = kind === 'pdf' ? await resolveLayout(replica) : null;
    const fileId = layout && (await context.findFile(layout.fileId));
    if (kind === 'pdf' && fileId === null) return false;
    const encrypted = layout?.encrypted ?? false;
    const document = buildDocument({ name, folderId: parentId, fileId, encrypted });
    await insertDocuments(transaction, [
      { ...document, id, createdAt, modifiedAt: createdAt, deletedAt, trashRootId },
    ]);
    await recomputeTotals(transaction, id);
  }
  if (!trash) return true;
  await transaction.runStatement(
    kind === 'folder'
      ? sql`UPDATE folders SET imported_at = ${Date.now()} WHERE id = ${id}`
      : sql`UPDATE documents SET imported_at = ${Date.now()}, page_origin = ${trash.pageOrigin}
          WHERE id = ${id}`,
  );
  return true;
}

/** A document has no pages yet. Returns null if the entry cannot be created yet. */
export async function createEntry(context: ScopeContext): Promise<LocalEntry | null> {
  const { transaction, replica, scopeId } = context;
  if (!(await insertEntry(context))) return null;
  const entry = (await readLocalEntry(transaction, scopeId))!;
  if (!entry.trash && replica.getRegister(ENTRY_KEYS.trash).baseline.value === PURGED_VALUE) {
    await context.addNotice('restoredDocument');
  }
  for (const [key, value] of listEntryValues(entry)) {
    replica.getRegister(key).markApplied(value);
    if (key === ENTRY_KEYS.favourite || key === ENTRY_KEYS.position) {
      replica.getRegister(key).markPending();
    }
  }
  replica.scope.isAttached = true;
  return entry;
}

/** The handwritten inserts that went with their notebook are no edit, and return if it does. */
async function hideItems(replica: Replica, items: readonly PageItem[]): Promise<void> {
  if (!replica.scope.isAttached) return;
  const keys = [ITEM_PREFIX, NOTE_PREFIX].flatMap((prefix) =>
    items.map(({ pageId, id }) => getContentKey(prefix, getSharedPageId(pageId), id)),
  );
  await replica.loadKeys(keys);
  for (const register of keys.map((key) => replica.getRegister(key))) {
    register.setBaseline({ ...register.baseline, value: null });
    register.markPending();
  }
  if (replica.scope.state === 'applied') replica.scope.state = 'partial';
  await replica.saveScope();
}

/** A folder must have no child that is to survive. */
export async function deleteEntry(
  storage: SyncContext,
  { transaction, replica, scopeId: id }: ScopeContext,
  kind: LocalEntry['kind'],
): Promise<void> {
  if (kind === 'signature') {
    transaction.recordChange({ type: 'signature', signatureId: id });
    await transaction.runStatement(sql`DELETE FROM signatures WHERE id = ${id}`);
  } else if (kind === 'folder') {
    transaction.recordChange({ type: 'entries', action: 'purged', entryIds: [id] });
    await transaction.runStatement(sql`DELETE FROM folders WHERE id = ${id}`);
    await transaction.runStatement(INSERT_ERASURE_MARKER);
  } else {
    await transaction.runStatement(sql`
      UPDATE documents SET deleted_at = ${Date.now()}, trash_root_id = id WHERE id = ${id}`);
    const changeCount = transaction.changes.length;
    await deleteEntries(transaction, [{ type: 'document', id }]);
    for (const change of transaction.changes.slice(changeCount)) {
      if (change.type !== 'content' || change.documentId === id) continue;
      await hideItems(
        await Replica.open(storage, transaction, change.documentId),
        change.changeSet.removed,
      );
    }
  }
  await transaction.runStatement(sql`DELETE FROM sync_outbox WHERE scope_id = ${id}`);
  replica.getRegister(ENTRY_KEYS.trash).markApplied(null);
  replica.scope.isAttached = false;
  await replica.saveScope();
  storage.scheduleErasure();
}

async function applyPosition(context: ScopeContext): Promise<void> {
  const { transaction, replica, scopeId: documentId } = context;
  const register = replica.getRegister(ENTRY_KEYS.position);
  const value = getValue(positionSchema, register);
  if (!register.isPending || !value) return;
  const page =
    value.position && (await findLocalPage(transaction, documentId, value.position.pageId));
  transaction.recordChange({ type: 'readingPosition', documentId });
  await transaction.runStatement(sql`
    UPDATE documents SET last_opened_at = ${value.lastOpenedAt},
      reading_position = coalesce(${page && { ...value.position, pageId: page.id }}, reading_position)
    WHERE id = ${documentId}`);
  // The position is applied again when its page arrives.
  if (page || !value.position) register.markApplied(register.baseline.value);
}

/** Call it after the content, with the row as it was before. An open document keeps its position. */
export async function applyDocumentFields(
  context: ScopeContext,
  document: LocalDocument,
  { isOpen, hasNewContent }: { readonly isOpen: boolean; readonly hasNewContent: boolean },
): Promise<void> {
  const { transaction, replica, scopeId: id } = context;
  if (!isOpen) await applyPosition(context);
  const favourite = replica.getRegister(ENTRY_KEYS.favourite);
  const modified = replica.getRegister(ENTRY_KEYS.modified);
  const isFavourite = favourite.value !== null;
  // Thumbnails and prepared updates compare `modifiedAt`, so new content always changes it.
  const modifiedAt = Math.max(
    document.modifiedAt + Number(hasNewContent),
    (modified.isPending && getValue(timeSchema, modified)) || 0,
  );
  if (modifiedAt !== document.modifiedAt || isFavourite !== !!document.isFavourite) {
    transaction.recordChange({ type: 'entries', action: 'updated', entryIds: [id] });
    await transaction.runStatement(sql`
      UPDATE documents SET modified_at = ${modifiedAt}, is_favourite = ${isFavourite} WHERE id = ${id}`);
  }
  favourite.markApplied(isFavourite ? 'true' : null);
  modified.markApplied(modified.value);
  // Deleting a page also moves the position, which is no edit.
  const position = replica.getRegister(ENTRY_KEYS.position);
  const value = encodePosition((await readLocalEntry(transaction, id)) as LocalDocument);
  if (value !== position.baseline.value) position.setBaseline({ ...position.baseline, value });
}
