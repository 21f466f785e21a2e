/** The outbox names the parts of the library that sync has yet to compare with its replica. */
import type { ChangeSet } from '../../domain/changes/changeSet';
import { getWidgetKey } from '../../domain/forms/formField';
import type { PageItem } from '../../domain/items/pageItems';
import type { CommittedChange } from '../api/commits';
import { sql } from './sql';
import type { Transaction } from './Transaction';

/** `version` and `purge` record an event that no comparison can infer. */
export type OutboxPart =
  'all' | 'entry' | 'pages' | 'clips' | 'page' | 'item' | 'version' | 'purge';

type OutboxRow = readonly [scopeId: string, part: OutboxPart, pageId?: string, itemKey?: string];

/** A larger change names its pages instead of its items. */
const MAX_LISTED_ITEM_COUNT = 200;

/** Identifies an item within its page on every device. Each gives a form value another ID. */
export function getSharedItemKey(item: PageItem): string {
  return item.kind === 'formValue' ? `form ${getWidgetKey(item.rect)}` : item.id;
}

function listContentRows(documentId: string, change: ChangeSet): OutboxRow[] {
  const { added, removed, insertedPages = [], removedPages = [] } = change;
  const items = [...added, ...removed];
  const pageIds = new Set([...insertedPages, ...removedPages].map(({ page }) => page.id));
  const rows: OutboxRow[] = pageIds.size > 0 ? [[documentId, 'pages']] : [];
  for (const item of items) {
    if (items.length > MAX_LISTED_ITEM_COUNT) pageIds.add(item.pageId);
    else rows.push([documentId, 'item', item.pageId, getSharedItemKey(item)]);
  }
  for (const pageId of pageIds) rows.push([documentId, 'page', pageId]);
  return rows;
}

function listRows(change: CommittedChange): OutboxRow[] {
  switch (change.type) {
    case 'content':
      return listContentRows(change.documentId, change.changeSet);
    case 'entries':
      return change.entryIds.map((id) => [id, change.action === 'created' ? 'all' : 'entry']);
    case 'pages':
    case 'file':
      return [[change.documentId, 'all']];
    case 'version':
      return [[change.documentId, 'version']];
    case 'bookmark':
      return [[change.documentId, 'pages']];
    case 'clip':
    case 'clipField':
      return [[change.documentId, 'clips']];
    case 'recognisedText':
      return [[change.documentId, 'page', change.pageId]];
    case 'readingPosition':
      return [[change.documentId, 'entry']];
    case 'signature':
      return [[change.signatureId, 'entry']];
    case 'setting':
    case 'verificationFailure':
      return [];
  }
}

export async function insertOutboxRows(
  transaction: Transaction,
  rows: readonly OutboxRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.runStatement(sql`
    INSERT OR IGNORE INTO sync_outbox
    SELECT value ->> 0, value ->> 1, ifnull(value ->> 2, ''), ifnull(value ->> 3, '')
    FROM json_each(${rows})`);
}

export function enqueueChanges(
  transaction: Transaction,
  changes: readonly CommittedChange[],
): Promise<void> {
  return insertOutboxRows(transaction, changes.flatMap(listRows));
}

/** While sync is off, the next editable copy of a document must still record a new version. */
export async function enqueueVersionChanges(transaction: Transaction): Promise<void> {
  for (const change of transaction.changes) {
    if (change.type !== 'version') continue;
    await transaction.runStatement(sql`
      INSERT OR IGNORE INTO sync_outbox (scope_id, part)
      SELECT id, 'version' FROM sync_scopes WHERE id = ${change.documentId}`);
  }
}
