import { createId } from '../../domain/id';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { splitIntoBatches } from '../../storage/database/batches';
import { sql, type Query } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';
import type { SyncContext } from '../../storage/startup/syncContext';
import { listFileRefs } from './fileRefs';
import { ENTRY_KEYS, isSharedKey, MARKER_PREFIX } from './keys';
import { Register, SHARED_ACTOR, type Baseline, type Entries } from './Register';

/**
 * `pending` has changes to apply. `partial` shows all but some images, recordings or links, and
 * `blocked` lacks its PDF or its first records.
 */
export type ScopeState = 'applied' | 'pending' | 'partial' | 'blocked';

/** A scope is one folder, document or signature, and has its ID. */
interface Scope {
  /** The highest clock of its versions. */
  clock: number;
  state: ScopeState;
  missingFileRefs: readonly string[];
  /** True while the baselines describe a row of the library. */
  isAttached: boolean;
  /** True while a permanent deletion has left only its trash register and its markers. */
  isErased: boolean;
  /** False while its name, folder or trash state may differ from the merged one. */
  isPlaced: boolean;
}

export type RegisterRecord = readonly [key: string, entries: Entries];

type RegisterRow = readonly [string, Entries, Baseline | null, number, number];

export const PURGED_VALUE = '"purged"';

const ACTOR_LENGTH = 12;

/** A new actor for each start means that a cloned device never writes as its original. */
const actorsByContext = new WeakMap<SyncContext, string>();

export function matchPrefix(prefix: string): Query {
  return sql`key >= ${prefix} AND key < ${`${prefix}\u{10ffff}`}`;
}

/** Merges every segment of the scopes again, and then publishes whatever none of them had. */
export async function auditScopes(
  transaction: Pick<Transaction, 'runStatement'>,
  scopeIds: readonly string[],
): Promise<void> {
  if (scopeIds.length === 0) return;
  await transaction.runStatement(sql`
    UPDATE sync_registers SET is_published = 0
    WHERE scope_id IN (SELECT value FROM json_each(${scopeIds})) AND entries != '{}'`);
  await transaction.runStatement(sql`
    UPDATE sync_remote_files SET state = 'unread'
    WHERE owner IN (SELECT 's.' || value FROM json_each(${scopeIds})) AND state = 'stored'`);
}

/** One scope's registers within one transaction. A register must be loaded before it is read. */
export class Replica {
  private readonly registersByKey = new Map<string, Register>();
  /** All of the transaction's writes have one clock, so one device wins all of a selection. */
  private writeClock: number | null = null;

  private constructor(
    readonly transaction: Transaction,
    private readonly actor: string,
    readonly scopeId: string,
    readonly scope: Scope,
    private storedScopeText: string,
  ) {}

  static async open(
    context: SyncContext,
    transaction: Transaction,
    scopeId: string,
  ): Promise<Replica> {
    const actor = actorsByContext.get(context) ?? createId().slice(0, ACTOR_LENGTH);
    actorsByContext.set(context, actor);
    const row = await transaction.selectRow<[number, ScopeState, string[], ...number[]]>(sql`
      SELECT json_array(clock, state, json(missing_files), is_attached, is_erased, is_placed)
      FROM sync_scopes WHERE id = ${scopeId}`);
    const [clock, state, missingFileRefs, ...flags] = row ?? [0, 'applied', [], 0, 0, 1];
    const [isAttached, isErased, isPlaced] = flags.map(Boolean);
    const scope = { clock, state, missingFileRefs, isAttached, isErased, isPlaced };
    return new Replica(transaction, actor, scopeId, scope, JSON.stringify(scope));
  }

  getRegister(key: string): Register {
    const register = this.registersByKey.get(key) ?? new Register(key);
    this.registersByKey.set(key, register);
    return register;
  }

  async loadKeys(keys: readonly string[]): Promise<void> {
    const newKeys = keys.filter((key) => !this.registersByKey.has(key));
    if (newKeys.length === 0) return;
    await this.loadRegisters(sql`key IN (SELECT value FROM json_each(${newKeys}))`);
  }

  /** Returns the stored registers that match `condition`. */
  async loadRegisters(condition: Query): Promise<Register[]> {
    const rows = await this.transaction.selectRows<RegisterRow>(sql`
      SELECT json_array(key, json(entries), json(baseline), is_pending, is_published)
      FROM sync_registers WHERE scope_id = ${this.scopeId} AND ${condition}`);
    const registers: Register[] = [];
    await visitInTimeSlices(rows, (row) => {
      const register =
        this.registersByKey.get(row[0]) ?? new Register(row[0], row[1], row[2], !!row[3], !!row[4]);
      this.registersByKey.set(register.key, register);
      registers.push(register);
    });
    return registers;
  }

  async hasRegister(condition: Query): Promise<boolean> {
    await this.saveRegisters();
    return !!(await this.transaction.selectNumber(sql`
      SELECT 1 FROM sync_registers WHERE scope_id = ${this.scopeId} AND ${condition} LIMIT 1`));
  }

  /** Whether an edit exists that no move to the trash has seen. */
  hasLiveMarker(): Promise<boolean> {
    return this.hasRegister(sql`${matchPrefix(MARKER_PREFIX)} AND is_live`);
  }

  /** Whether it was deleted forever by a device that had seen all of its versions. */
  async isPurged(): Promise<boolean> {
    await this.loadKeys([ENTRY_KEYS.trash]);
    const versions = this.getRegister(ENTRY_KEYS.trash).listVersions();
    return (
      versions.length > 0 &&
      versions.every(({ value }) => value === PURGED_VALUE) &&
      !(await this.hasLiveMarker())
    );
  }

  /** Returns false if no version was added or superseded. */
  writeValue(key: string, value: string | null): boolean {
    const actor = isSharedKey(key) ? SHARED_ACTOR : this.actor;
    return this.getRegister(key).writeValue(actor, this.getWriteClock(), value);
  }

  /** `generation` is that of the PDF on which items or bookmarks were edited, or else -1. */
  writeMarker(generation = -1): void {
    this.writeValue(`${MARKER_PREFIX}${this.actor}${this.getWriteClock()}`, String(generation));
  }

  /** Deletes the markers of the edits that this device has shown. */
  async deleteSeenMarkers(): Promise<void> {
    const markers = await this.loadRegisters(sql`${matchPrefix(MARKER_PREFIX)} AND is_live`);
    await visitInTimeSlices(markers, ({ key }) => this.writeValue(key, null));
  }

  async markEditsSeen(): Promise<void> {
    const markers = await this.loadRegisters(sql`${matchPrefix(MARKER_PREFIX)} AND is_pending`);
    await visitInTimeSlices(markers, (marker) => marker.markApplied(marker.value));
  }

  async markPrefixPending(prefix: string): Promise<void> {
    await this.transaction.runStatement(sql`
      UPDATE sync_registers SET is_pending = 1
      WHERE scope_id = ${this.scopeId} AND ${matchPrefix(prefix)} AND is_live`);
    for (const [key, register] of this.registersByKey) {
      if (key.startsWith(prefix)) register.markPending();
    }
  }

  /** Returns false if nothing in `records` was new. */
  async mergeRecords(records: readonly RegisterRecord[], isOnDrive: boolean): Promise<boolean> {
    await this.loadKeys(records.map((record) => record[0]));
    let changedCount = 0;
    await visitInTimeSlices(records, ({ 0: key, 1: entries }) => {
      if (!this.getRegister(key).mergeEntries(entries, isOnDrive)) return;
      changedCount++;
      for (const actor in entries)
        this.scope.clock = Math.max(this.scope.clock, entries[actor]![0]);
    });
    if (changedCount > 0) this.scope.state = 'pending';
    return changedCount > 0;
  }

  /** Frees the memory of the loaded registers. */
  async unloadRegisters(): Promise<void> {
    await this.saveRegisters();
    this.registersByKey.clear();
  }

  /** Call it last. It also erases a purged scope, and audits one that an unseen edit has revived. */
  async saveScope(): Promise<void> {
    const { transaction, scopeId, scope } = this;
    await this.saveRegisters();
    if (!scope.isAttached && (await this.isPurged())) {
      await transaction.runStatement(sql`
        DELETE FROM sync_registers WHERE scope_id = ${scopeId}
          AND key != ${ENTRY_KEYS.trash} AND NOT (${matchPrefix(MARKER_PREFIX)})`);
      Object.assign(scope, {
        isErased: true,
        isPlaced: true,
        state: 'applied',
        missingFileRefs: [],
      });
    } else if (scope.isErased) {
      await auditScopes(transaction, [scopeId]);
      scope.isErased = false;
    }
    const scopeText = JSON.stringify(scope);
    if (scopeText === this.storedScopeText) return;
    this.storedScopeText = scopeText;
    await transaction.runStatement(sql`
      INSERT OR REPLACE INTO sync_scopes VALUES (${scopeId}, ${scope.clock}, ${scope.state},
        ${scope.missingFileRefs}, ${scope.isAttached}, ${scope.isErased}, ${scope.isPlaced})`);
  }

  async saveRegisters(): Promise<void> {
    const registers = [...this.registersByKey.values()].filter(({ isModified }) => isModified);
    for (const batch of splitIntoBatches(registers, () => 1)) {
      const rows: unknown[] = [];
      await visitInTimeSlices(batch, (register) => {
        const { key, value, isPending, isPublished, storedBaseline, entries } = register;
        const fileRefs = listFileRefs(register);
        const storedRefs = fileRefs.length > 0 ? fileRefs : null;
        rows.push([
          key,
          value !== null,
          isPending,
          isPublished,
          storedRefs,
          storedBaseline,
          entries,
        ]);
        register.isModified = false;
      });
      await this.transaction.runStatement(sql`
        INSERT OR REPLACE INTO sync_registers
        SELECT ${this.scopeId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
          value ->> 5, value ->> 6
        FROM json_each(${rows})`);
    }
  }

  /** A hybrid clock: a wrong time can change which concurrent version wins, and nothing else. */
  private getWriteClock(): number {
    this.writeClock ??= Math.max(Date.now(), this.scope.clock + 1);
    this.scope.clock = Math.max(this.scope.clock, this.writeClock);
    return this.writeClock;
  }
}
