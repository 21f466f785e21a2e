/** Compares the parts that the outbox names with their baselines, and writes the differences as versions. */
import { findTargetRank } from '../../domain/comments/ranks';
import { isStroke } from '../../domain/items/itemOperations';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { insertOutboxRows, type OutboxPart } from '../../storage/database/outbox';
import { sql } from '../../storage/database/sql';
import type { SyncContext } from '../../storage/startup/syncContext';
import { hashDocumentFiles } from '../replica/fileRefs';
import {
  ENTRY_KEYS,
  ENTRY_PREFIX,
  getContentKey,
  getPageFieldKey,
  isContentKey,
  ITEM_PREFIX,
  NOTE_PREFIX,
  PAGE_LIST_KEY,
  PAGE_PREFIX,
  parseKey,
} from '../replica/keys';
import { matchPrefix, PURGED_VALUE, type Replica } from '../replica/Replica';
import { encodeValue, type LocalValues } from '../replica/values';
import { adoptEntry } from './adoptEntry';
import { readClipValues } from './clipValues';
import {
  isDocument,
  listEntryValues,
  readLocalEntry,
  type LocalDocument,
  type LocalEntry,
} from './entryValues';
import { decodeItem } from './itemValues';
import { listContentPageIds } from './listContentPageIds';
import { getSharedPageId } from './localPages';
import { encodePaper, readPageListValues, readShownLayout } from './pageValues';
import { readItemValues } from './readItemValues';
import { findParentId } from './repairItems';
import { ScopeContext } from './ScopeContext';

/** A transaction takes no further page beyond either. They bound the time for which a save waits. */
const MAX_BATCH_VALUE_COUNT = 300;
const MAX_BATCH_PAGE_COUNT = 20;

/** One transaction of capturing one scope. */
class ScopeCapture {
  private readonly replica: Replica;
  private hasContentEdit = false;
  /** True after an edit of an item or a bookmark, which a concurrent new version cannot place. */
  private hasPageEdit = false;

  constructor(private readonly context: ScopeContext) {
    this.replica = context.replica;
  }

  async captureEntry(entry: LocalEntry, parts: ReadonlySet<OutboxPart>): Promise<void> {
    const { replica } = this;
    if (isDocument(entry)) await this.captureDocument(entry, parts);
    await replica.loadRegisters(matchPrefix(ENTRY_PREFIX));
    const values = listEntryValues(entry);
    const changedKeys = await this.captureValues(values);
    const { name, parent, trash } = ENTRY_KEYS;
    if ([name, parent, trash].some((key) => changedKeys.includes(key)))
      replica.scope.state = 'pending';
    if (this.hasContentEdit && isDocument(entry)) {
      replica.writeValue(ENTRY_KEYS.modified, encodeValue(entry.modifiedAt));
    }
    if (!entry.trash) {
      const isRestored = changedKeys.includes(trash);
      const layout = this.hasPageEdit ? await readShownLayout(replica) : null;
      if (this.hasContentEdit || isRestored) replica.writeMarker(layout?.generation);
    } else if (changedKeys.includes(trash)) {
      await replica.deleteSeenMarkers();
    } else if (this.hasContentEdit) {
      // The new version outlasts a concurrent permanent deletion, which has not seen the edit.
      replica.writeValue(trash, values.get(trash)!);
    }
  }

  private async captureDocument(
    document: LocalDocument,
    parts: ReadonlySet<OutboxPart>,
  ): Promise<void> {
    const { context, replica } = this;
    const isWhole = parts.has('all') || parts.has('version');
    const pageIds = [...(isWhole ? await listContentPageIds(context) : [])];
    if (isWhole || parts.has('pages')) {
      const isNewVersion = parts.has('version');
      if (isNewVersion) await replica.deleteSeenMarkers();
      const { values, pageList, removedPageIds } = await readPageListValues(
        context,
        document,
        isNewVersion,
      );
      const removedIds = new Set(removedPageIds);
      await this.captureValues(
        values,
        (key) => key.endsWith('/exists') && removedIds.has(parseKey(key).id),
      );
      replica.getRegister(PAGE_LIST_KEY).markApplied(pageList);
    }
    if (isWhole || parts.has('clips')) await this.captureValues(await readClipValues(context));
    await insertOutboxRows(
      context.transaction,
      pageIds.map((id) => [context.scopeId, 'page', id]),
    );
    await this.captureListedPages();
  }

  /** Leaves in the outbox what exceeds one batch. */
  private async captureListedPages(): Promise<void> {
    const { transaction, scopeId } = this.context;
    const isContentRow = sql`scope_id = ${scopeId} AND part IN ('item', 'page')`;
    const pages = await transaction.selectRows<[pageId: string, itemKeys: string[]]>(sql`
      SELECT json_array(page_id, json_group_array(item_key)) FROM sync_outbox WHERE ${isContentRow}
      GROUP BY page_id LIMIT ${MAX_BATCH_PAGE_COUNT}`);
    const capturedIds: string[] = [];
    let rowCount = 0;
    for (const [pageId, itemKeys] of pages) {
      if (rowCount >= MAX_BATCH_VALUE_COUNT) break;
      const isWhole = itemKeys.includes('');
      rowCount += await this.captureItems(getSharedPageId(pageId), isWhole ? undefined : itemKeys);
      capturedIds.push(pageId);
    }
    await transaction.runStatement(sql`
      DELETE FROM sync_outbox
      WHERE ${isContentRow} AND page_id IN (SELECT value FROM json_each(${capturedIds}))`);
  }

  /** Returns the number of compared values. */
  private async captureItems(pageId: string, itemKeys?: readonly string[]): Promise<number> {
    const { context, replica } = this;
    const { values, page, itemsByKey } = await readItemValues(context, pageId, itemKeys);
    const oldValues = new Map<string, string | null>();
    await visitInTimeSlices(values, ({ 0: key, 1: value }) => {
      const oldValue = replica.getRegister(key).baseline.value;
      if (value !== oldValue && key.startsWith(ITEM_PREFIX)) oldValues.set(key, oldValue);
    });
    const changedKeys = await this.captureValues(values, () => page === null);
    // A new text needs a new version of its item, or a concurrent deletion would take both.
    for (const noteKey of changedKeys.filter((key) => key.startsWith(NOTE_PREFIX))) {
      const key = getContentKey(ITEM_PREFIX, pageId, parseKey(noteKey).rest);
      const value = values.get(key);
      if (value) replica.writeValue(key, value);
    }
    if (oldValues.size === 0) return values.size;
    this.hasPageEdit = true;
    if (!page) return values.size;

    const repairableIds = new Set<string>();
    const answeredIds = new Set<string>();
    await visitInTimeSlices(oldValues, ({ 0: key, 1: oldValue }) => {
      const itemKey = parseKey(key).rest;
      const item = itemsByKey.get(itemKey);
      for (const version of [item, oldValue && decodeItem(oldValue, page.id, itemKey)?.item]) {
        const parentId = version && findParentId(version);
        if (parentId) repairableIds.add(parentId);
      }
      if (!item || isStroke(item)) return;
      if (item.kind === 'reply') answeredIds.add(item.parentId);
      if (page.paperStyle && findTargetRank(item) !== null) repairableIds.add(itemKey);
      // The text is written with each version of its item, so no device receives only the item.
      replica.getRegister(getContentKey(NOTE_PREFIX, pageId, itemKey)).markUnpublished();
    });
    const getKey = (itemKey: string): string => getContentKey(ITEM_PREFIX, pageId, itemKey);
    const paperKey = getPageFieldKey(pageId, 'paper');
    await replica.loadKeys([paperKey, ...[...repairableIds].map(getKey)]);
    // An undo can leave a group that no longer fits the members that another device has added.
    for (const id of repairableIds) replica.getRegister(getKey(id)).markPending();
    if (repairableIds.size > 0) replica.scope.state = 'pending';
    // A new version of the parent outlasts its concurrent deletion.
    for (const key of [...answeredIds].map(getKey)) {
      const { value } = replica.getRegister(key).baseline;
      if (value !== null) replica.writeValue(key, value);
    }
    // If another device deletes this page of the PDF, its items appear on paper of its size.
    if (page.geometry && replica.getRegister(paperKey).value === null && page.paperStyle === null) {
      replica.writeValue(paperKey, encodePaper(page));
    }
    return values.size;
  }

  /** `isRemoved` selects the keys whose seen versions are removed although they were hidden. */
  private async captureValues(
    values: LocalValues,
    isRemoved: (key: string) => boolean = () => false,
  ): Promise<string[]> {
    const { replica } = this;
    const changedKeys: string[] = [];
    await visitInTimeSlices(values, ({ 0: key, 1: value }) => {
      const isEqual = value === replica.getRegister(key).baseline.value;
      if (isEqual && (value !== null || !isRemoved(key))) return;
      if (!isEqual) changedKeys.push(key);
      if (!replica.writeValue(key, value)) return;
      this.hasContentEdit ||= isContentKey(key);
      this.hasPageEdit ||= value !== null && key.endsWith('/bookmark');
      // These can change which pages are shown.
      if (value === null || key.startsWith(PAGE_PREFIX)) replica.scope.state = 'pending';
    });
    return changedKeys;
  }
}

async function capturePurge(replica: Replica): Promise<void> {
  await replica.loadKeys([ENTRY_KEYS.trash]);
  replica.writeValue(ENTRY_KEYS.trash, PURGED_VALUE);
  await replica.deleteSeenMarkers();
  // An edit that this device has not shown brings the entry back.
  Object.assign(replica.scope, { isAttached: false, state: 'pending' });
}

/** Returns true if the outbox may have more rows of the scope. */
async function captureBatch(context: ScopeContext): Promise<boolean> {
  const { transaction, replica, scopeId } = context;
  const isScopeRow = sql`scope_id = ${scopeId}`;
  const parts = new Set(
    await transaction.selectRows<OutboxPart>(
      sql`SELECT DISTINCT json_quote(part) FROM sync_outbox WHERE ${isScopeRow}`,
    ),
  );
  const entry = await readLocalEntry(transaction, scopeId);
  if (entry && !replica.scope.isAttached) {
    if (await replica.hasRegister(sql`true`)) await adoptEntry(context, entry);
    replica.scope.isAttached = true;
    parts.add('all').delete('version');
  }
  if (parts.size === 0) return false;
  const isCaptured = isDocument(entry) ? sql`part NOT IN ('item', 'page')` : sql`true`;
  await transaction.runStatement(
    sql`DELETE FROM sync_outbox WHERE ${isScopeRow} AND ${isCaptured}`,
  );
  if (entry) await new ScopeCapture(context).captureEntry(entry, parts);
  else if (parts.has('purge')) await capturePurge(replica);
  await replica.saveScope();
  return !!(await transaction.selectNumber(
    sql`SELECT 1 FROM sync_outbox WHERE ${isScopeRow} LIMIT 1`,
  ));
}

/** Empties the scope's outbox. For a scope that is not attached, merge the drive's segments first. */
export async function captureScope(
  storage: SyncContext,
  scopeId: string,
  betweenBatches?: () => Promise<unknown>,
): Promise<void> {
  await hashDocumentFiles(storage, scopeId);
  const commitBatch = (): Promise<boolean> =>
    storage.database.commitMerge(async (transaction) =>
      captureBatch(await ScopeContext.open(storage, transaction, scopeId)),
    );
  while (await commitBatch()) await betweenBatches?.();
}
