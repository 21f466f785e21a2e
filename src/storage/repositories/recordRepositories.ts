import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { Setting } from '../../domain/settings';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { insertRecord, SELECT_SETTING_ENTRIES, SELECT_SIGNATURES } from '../rows/recordRows';
import type { SettingsRepository, SignatureRepository } from '../api/records';

export function createSignatureRepository(database: Database): SignatureRepository {
  return {
    listSignatures: () => database.selectRows(SELECT_SIGNATURES),
    saveSignature: (signature) =>
      database.commitOperation(
        (transaction) =>
          insertRecord(transaction, 'signature', [signature.id, signature], 'replace'),
        { reservePurpose: 'save' },
      ),
    deleteSignature: (signatureId) =>
      database.commitOperation(
        async (transaction) => {
          transaction.recordChange({ type: 'signature', signatureId });
          await transaction.runStatement(sql`DELETE FROM signatures WHERE id = ${signatureId}`);
        },
        { reservePurpose: 'deletion' },
      ),
  };
}

export class SqlSettingsRepository implements SettingsRepository {
  /** A stored value is validated when it is first read, because only its reader has the schema. */
  private readonly entries = observable.map<string, { value: unknown; isValidated: boolean }>([], {
    deep: false,
  });

  constructor(private readonly database: Database) {
    database.subscribe(({ changes }) => {
      for (const change of changes) {
        if (change.type === 'setting') this.addStoredValue(change.key, change.value);
      }
    });
  }

  async loadSettings(): Promise<void> {
    const rows = await this.database.selectRows<[string, unknown]>(SELECT_SETTING_ENTRIES);
    for (const [key, value] of rows) this.addStoredValue(key, value);
  }

  getSetting<Value>({ key, schema, defaultValue }: Setting<Value>): Value {
    const entry = this.entries.get(key);
    if (!entry) return defaultValue;
    if (!entry.isValidated) {
      const result = z.safeParse(schema, entry.value);
      entry.value = result.success ? result.data : defaultValue;
      entry.isValidated = true;
    }
    return entry.value as Value;
  }

  saveSetting<Value>({ key }: Setting<Value>, value: Value): Promise<void> {
    runInAction(() => this.entries.set(key, { value, isValidated: true }));
    return this.database.commitOperation((transaction) =>
      insertRecord(transaction, 'setting', [key, value], 'replace'),
    );
  }

  /** A value in memory is never older than the stored one, because a restore replaces none. */
  private addStoredValue(key: string, value: unknown): void {
    runInAction(() => {
      if (!this.entries.has(key)) this.entries.set(key, { value, isValidated: false });
    });
  }
}
