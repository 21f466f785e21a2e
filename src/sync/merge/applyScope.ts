/** Writes the merged values of one scope into the library, in transactions of bounded size. */
import type { CommittedChange } from '../../storage/api/commits';
import { sql, type Query } from '../../storage/database/sql';
import type { SyncContext } from '../../storage/startup/syncContext';
import {
  ENTRY_KEYS,
  ENTRY_PREFIX,
  ITEM_PREFIX,
  parseKey,
  RECOGNITION_PREFIX,
} from '../replica/keys';
import { matchPrefix, type Replica, type ScopeState } from '../replica/Replica';
import { selectSegmentRows } from '../replica/segments';
import { applyDocumentFields, createEntry, deleteEntry, isInUse } from './applyEntry';
import { applyItems, applyRecognition } from './applyItems';
import { applyPages } from './applyPages';
import { captureScope } from './captureScope';
import { applyClips } from './clipValues';
import {
  haveEqualPlacements,
  isDocument,
  markPlacementApplied,
  readLocalEntry,
  resolvePlacement,
  type LocalDocument,
  type LocalEntry,
} from './entryValues';
import { findLocalPage } from './localPages';
import { ScopeContext, type EditGuard } from './ScopeContext';

/** `pending` means that the user is working in the document, so that nothing more was changed. */
interface ApplyResult {
  readonly state: ScopeState;
  readonly missingFileRefs: readonly string[];
}

/** These bound the time for which a save or a page's load waits. */
const MAX_BATCH_KEY_COUNT = 300;
const MAX_BATCH_PAGE_COUNT = 20;
/** The changes that leave what a page shows as it is. */
const PASSIVE_CHANGE_TYPES: readonly CommittedChange['type'][] = [
  'entries',
  'readingPosition',
  'recognisedText',
  'clipField',
];

/** Rolls the transaction back. */
class RollbackError extends Error {
  override readonly name = 'RollbackError';

  constructor(readonly state: 'pending' | 'blocked') {
    super(`the scope stays in state ${state}`);
  }
}

async function updateIsPlaced(replica: Replica, entry: LocalEntry): Promise<void> {
  if (entry.kind === 'signature') return;
  const placement = await resolvePlacement(replica, entry.kind);
  replica.scope.isPlaced = placement !== null && haveEqualPlacements(placement, entry);
  if (replica.scope.isPlaced) markPlacementApplied(replica, entry);
}

class ScopeApplier {
  private readonly missingFileRefs = new Set<string>();
  /** The last content key that was tried. Empty until the page list is applied, and after an edit. */
  private lastKey = '';

  constructor(
    private readonly storage: SyncContext,
    private readonly guard: EditGuard,
    private readonly scopeId: string,
  ) {}

  async applyScope(betweenBatches?: () => Promise<unknown>): Promise<ApplyResult> {
    const { storage, scopeId } = this;
    for (;;) {
      const step = await storage.database
        .commitMerge(async (transaction) =>
          this.applyBatch(await ScopeContext.open(storage, transaction, scopeId)),
        )
        .catch((error: unknown) => this.handleRollback(error));
      if (step === 'capture') {
        await captureScope(storage, scopeId, betweenBatches);
        this.lastKey = '';
      } else if (step !== 'continue') {
        return { state: step, missingFileRefs: [...this.missingFileRefs] };
      }
      await betweenBatches?.();
    }
  }

  private async handleRollback(error: unknown): Promise<ScopeState> {
    if (!(error instanceof RollbackError)) throw error;
    await this.storage.database.writeBookkeeping((session) =>
      session.runStatement(sql`
        UPDATE sync_scopes SET state = ${error.state}, missing_files = ${[...this.missingFileRefs]}
        WHERE id = ${this.scopeId}`),
    );
    return error.state;
  }

  private async applyBatch(context: ScopeContext): Promise<ScopeState | 'capture' | 'continue'> {
    const { transaction, replica, scopeId } = context;
    const storedEntry = await readLocalEntry(transaction, scopeId);
    // An edit that is not captured would be overwritten.
    const hasOutboxRow = await transaction.selectNumber(
      sql`SELECT 1 FROM sync_outbox WHERE scope_id = ${scopeId} LIMIT 1`,
    );
    if (hasOutboxRow || (storedEntry && !replica.scope.isAttached)) return 'capture';
    await replica.loadRegisters(matchPrefix(ENTRY_PREFIX));
    if (await replica.isPurged()) return this.applyPurge(context, storedEntry);

    const entry = storedEntry ?? (await createEntry(context));
    const state = entry && isDocument(entry) ? await this.applyDocument(context, entry) : 'applied';
    for (const fileRef of context.missingFileRefs) this.missingFileRefs.add(fileRef);
    if (!entry || (!storedEntry && state === 'blocked')) throw new RollbackError('blocked');
    await updateIsPlaced(replica, entry);
    const isComplete =
      state !== 'blocked' && state !== 'continue' && this.missingFileRefs.size === 0;
    if (isComplete && !entry.trash) await replica.markEditsSeen();
    if (entry.kind === 'signature') replica.getRegister(ENTRY_KEYS.trash).markApplied(null);
    replica.scope.state = state === 'continue' ? 'pending' : state;
    replica.scope.missingFileRefs = [...this.missingFileRefs];
    await replica.saveScope();
    // Checked last, so that only the commit itself can overlap the start of an edit.
    const types = transaction.changes.map(({ type }) => type);
    const isVisible = types.some((type) => !PASSIVE_CHANGE_TYPES.includes(type));
    if (isVisible && this.guard.isBusy(scopeId, types.includes('pages')))
      throw new RollbackError('pending');
    return state;
  }

  private async applyPurge(context: ScopeContext, entry: LocalEntry | null): Promise<ScopeState> {
    const { replica } = context;
    if (entry && entry.kind !== 'folder') {
      if (await isInUse(context, this.guard)) throw new RollbackError('pending');
      await deleteEntry(this.storage, context, entry.kind);
    } else {
      // `placeEntries` deletes a folder, once its children have left it.
      Object.assign(replica.scope, { state: 'applied', isPlaced: !entry });
      await replica.saveScope();
    }
    return 'applied';
  }

  private async applyDocument(
    context: ScopeContext,
    oldDocument: LocalDocument,
  ): Promise<ScopeState | 'continue'> {
    const { transaction, scopeId } = context;
    const hasPages = this.lastKey !== '' || (await applyPages(context, oldDocument));
    const document = (await readLocalEntry(transaction, scopeId)) as LocalDocument;
    const hasMore = hasPages && (await this.applyContent(context, document));
    if (hasPages && !hasMore) await applyClips(context);
    await applyDocumentFields(context, oldDocument, {
      isOpen: this.guard.isOpen(scopeId),
      hasNewContent: transaction.changes.some(({ type }) => !PASSIVE_CHANGE_TYPES.includes(type)),
    });
    if (!hasPages) return 'blocked';
    if (hasMore) return 'continue';
    const hasUnresolvedItem = await context.replica.hasRegister(
      sql`is_pending AND ${matchPrefix(ITEM_PREFIX)}`,
    );
    const isPartial =
      hasUnresolvedItem || this.missingFileRefs.size + context.missingFileRefs.size > 0;
    return isPartial ? 'partial' : 'applied';
  }

  /** Applies one batch of items and recognised text. Returns true if more follow. */
  private async applyContent(context: ScopeContext, document: LocalDocument): Promise<boolean> {
    const { transaction, replica, scopeId } = context;
    await replica.saveRegisters();
    const selectPending = (): Query => sql`
      SELECT key, entries FROM sync_registers INDEXED BY sync_registers_pending
      WHERE scope_id = ${scopeId} AND is_pending AND key > ${this.lastKey || ITEM_PREFIX}
        AND key < ${`${RECOGNITION_PREFIX}\u{10ffff}`} ORDER BY key`;
    const keys = await transaction.selectRows<string>(
      selectSegmentRows(selectPending(), sql`json_quote(key)`, MAX_BATCH_KEY_COUNT),
    );
    if (keys.length === 0) return false;
    const keysByPageId = new Map<string, string[]>();
    for (const key of keys) {
      const { id } = parseKey(key);
      if (!keysByPageId.has(id) && keysByPageId.size === MAX_BATCH_PAGE_COUNT) break;
      if (!keysByPageId.has(id)) keysByPageId.set(id, []);
      keysByPageId.get(id)!.push(key);
      this.lastKey = key;
    }
    for (const [pageId, pageKeys] of keysByPageId)
      await applyPageContent(context, document, pageId, pageKeys);
    return !!(await transaction.selectNumber(sql`SELECT 1 FROM (${selectPending()}) LIMIT 1`));
  }
}

async function applyPageContent(
  context: ScopeContext,
  document: LocalDocument,
  pageId: string,
  keys: readonly string[],
): Promise<void> {
  const { transaction, replica, scopeId } = context;
  const page = await findLocalPage(transaction, scopeId, pageId);
  if (!page) {
    await replica.loadKeys(keys);
    // A live value stays pending until its page exists.
    for (const register of keys.map((key) => replica.getRegister(key))) {
      if (register.value === null) register.markApplied(null);
    }
    return;
  }
  const isRecognition = (key: string): boolean => key.startsWith(RECOGNITION_PREFIX);
  const itemKeys = new Set(keys.flatMap((key) => (isRecognition(key) ? [] : parseKey(key).rest)));
  if (itemKeys.size > 0) await applyItems(context, document, page, [...itemKeys]);
  if (keys.some(isRecognition)) await applyRecognition(context, document, page);
}

export function applyScope(
  storage: SyncContext,
  guard: EditGuard,
  scopeId: string,
  betweenBatches?: () => Promise<unknown>,
): Promise<ApplyResult> {
  return new ScopeApplier(storage, guard, scopeId).applyScope(betweenBatches);
}
