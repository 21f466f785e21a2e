/** Applies merged names, folders and trash states. They are interdependent, so form one batch. */
import { sql } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';
import { bindNameValues, ENTRY_TABLES, NAME_COLUMNS } from '../../storage/rows/entryRows';
import type { SyncContext } from '../../storage/startup/syncContext';
import { ENTRY_KEYS } from '../replica/keys';
import { deleteEntry, isInUse } from './applyEntry';
import {
  haveEqualPlacements,
  listPlacementValues,
  markPlacementApplied,
  readTreeEntries,
  resolvePlacement,
  type Placement,
  type TreeEntry,
} from './entryValues';
import { resolveTree } from './resolveTree';
import { ScopeContext, type EditGuard } from './ScopeContext';

interface Candidate {
  readonly context: ScopeContext;
  readonly placement: Placement | 'purged';
}

async function openScope(
  storage: SyncContext,
  transaction: Transaction,
  scopeId: string,
): Promise<ScopeContext> {
  const context = await ScopeContext.open(storage, transaction, scopeId);
  await context.replica.loadKeys([ENTRY_KEYS.name, ENTRY_KEYS.parent, ENTRY_KEYS.trash]);
  return context;
}

async function updateRow(
  transaction: Transaction,
  old: TreeEntry,
  entry: TreeEntry,
): Promise<void> {
  const { id, kind, name, parentId, trash, trashRootId } = entry;
  const isMoved = !old.trash === !trash;
  const action = isMoved ? 'updated' : trash ? 'trashed' : 'restored';
  transaction.recordChange({ type: 'entries', action, entryIds: [id] });
  // The retention period starts on arrival, because the other device's clock may be wrong.
  await transaction.runStatement(sql`
    UPDATE ${ENTRY_TABLES[kind === 'folder' ? 'folder' : 'document']}
    SET parent_id = ${parentId}, (${NAME_COLUMNS}) = (${bindNameValues(name, kind)}),
      deleted_at = ${trash?.deletedAt ?? null}, trash_root_id = ${trashRootId},
      imported_at = ${trash ? Date.now() : null}
      ${kind === 'folder' ? sql`` : sql`, page_origin = ${trash?.pageOrigin ?? null}`}
    WHERE id = ${id}`);
}

async function finishCandidate(
  context: ScopeContext,
  [old, merged, shown]: readonly Placement[],
): Promise<void> {
  const { replica } = context;
  const isRevived =
    old.trash && !shown.trash && replica.getRegister(ENTRY_KEYS.trash).value !== null;
  if (isRevived) await context.addNotice('restoredDocument');
  // Even if a file is still missing: the user must be able to delete the document after all.
  if (old.trash && !shown.trash && ['applied', 'partial'].includes(replica.scope.state)) {
    await replica.markEditsSeen();
  }
  markPlacementApplied(replica, shown);
  replica.scope.isPlaced = haveEqualPlacements(merged, shown);
  await replica.saveScope();
}

/** Keeps a repair of an entry that has no merged change from counting as the user's edit. */
async function recordRepair(
  context: ScopeContext,
  old: Placement,
  shown: Placement,
): Promise<void> {
  const { replica } = context;
  if (!replica.scope.isAttached) return;
  const oldValues = listPlacementValues(old);
  for (const [key, value] of listPlacementValues(shown)) {
    const register = replica.getRegister(key);
    const { clocks, value: baselineValue } = register.baseline;
    if (baselineValue === oldValues.get(key)) register.setBaseline({ clocks, value });
  }
  replica.scope.isPlaced = false;
  await replica.saveScope();
}

/** `scopeIds` limits the scopes whose merged placement is read. */
export function placeEntries(
  storage: SyncContext,
  guard: EditGuard,
  scopeIds?: readonly string[],
): Promise<void> {
  return storage.database.commitMerge(async (transaction) => {
    const unplacedIds = new Set(
      await transaction.selectRows<string>(sql`
        SELECT json_quote(id) FROM sync_scopes
        WHERE NOT is_placed AND is_attached AND state != 'pending'
          AND NOT EXISTS (SELECT 1 FROM sync_outbox WHERE scope_id = sync_scopes.id)
          ${scopeIds ? sql`AND id IN (SELECT value FROM json_each(${scopeIds}))` : sql``}`),
    );
    if (unplacedIds.size === 0) return;
    const storedEntries = await readTreeEntries(transaction);
    const candidates = new Map<string, Candidate>();
    for (const { id, kind, trash } of storedEntries.filter((entry) => unplacedIds.has(entry.id))) {
      const context = await openScope(storage, transaction, id);
      const isPurged = await context.replica.isPurged();
      const placement = isPurged ? 'purged' : await resolvePlacement(context.replica, kind);
      // `applyScope` deletes a purged document.
      if (!placement || (isPurged && kind !== 'folder')) continue;
      const isTrashed = placement !== 'purged' && placement.trash && !trash;
      if (!isTrashed || !(await isInUse(context, guard)))
        candidates.set(id, { context, placement });
    }
    const oldEntries = storedEntries.filter(({ id }) => candidates.get(id)?.placement !== 'purged');
    const mergedEntries = oldEntries.map((entry) => {
      const placement = candidates.get(entry.id)?.placement;
      return typeof placement === 'object' ? { ...entry, ...placement } : entry;
    });
    for (const [index, shown] of (await resolveTree(mergedEntries)).entries()) {
      const old = oldEntries[index];
      const context = candidates.get(old.id)?.context;
      const isChanged = !haveEqualPlacements(old, shown);
      if (isChanged || old.trashRootId !== shown.trashRootId)
        await updateRow(transaction, old, shown);
      if (context) await finishCandidate(context, [old, mergedEntries[index], shown]);
      else if (isChanged)
        await recordRepair(await openScope(storage, transaction, old.id), old, shown);
    }
    for (const { context, placement } of candidates.values()) {
      if (placement === 'purged') await deleteEntry(storage, context, 'folder');
    }
  });
}
