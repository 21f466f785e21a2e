import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { Setting } from '../../domain/settings';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { SELECT_SETTING_ENTRIES, SELECT_SIGNATURES, upsertRecord } from '../rows/recordRows';
import type { SettingsRepository, SignatureRepository } from '../api/records';

export function createSignatureRepository(database: Database): SignatureRepository {
  return {
    listSignatures: () => database.selectRows(SELECT_SIGNATURES),
    saveSignature: (signature) =>
      database.runStatement(upsertRecord(sql`signatures`, signature.id, signature)),
    deleteSignature: (signatureId) =>
      database.runStatement(sql`DELETE FROM signatures WHERE id = ${signatureId}`),
  };
}

export class SqlSettingsRepository implements SettingsRepository {
  /** A stored value is validated when it is first read, because only its reader has the schema. */
  private readonly entries = observable.map<string, { value: unknown; isValidated: boolean }>([], {
    deep: false,
  });

  constructor(private readonly database: Database) {}

  /** Loads the settings that have no value yet: all at start-up, and those that a restore adds. */
  async loadSettings(): Promise<void> {
    const rows = await this.database.selectRows<[string, unknown]>(SELECT_SETTING_ENTRIES);
    runInAction(() => {
      for (const [key, value] of rows) {
        if (!this.entries.has(key)) this.entries.set(key, { value, isValidated: false });
      }
    });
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
    return this.database.runStatement(upsertRecord(sql`settings`, key, value));
  }
}
