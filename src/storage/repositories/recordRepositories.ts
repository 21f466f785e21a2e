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
  private values = new Map<string, unknown>();

  constructor(private readonly database: Database) {}

  async loadSettings(): Promise<void> {
    this.values = new Map(
      await this.database.selectRows<[string, unknown]>(SELECT_SETTING_ENTRIES),
    );
  }

  getSetting<Value>(key: string, defaultValue: Value): Value {
    return this.values.has(key) ? (this.values.get(key) as Value) : defaultValue;
  }

  /** The value applies at once, and for this session even if the write fails. */
  saveSetting(key: string, value: unknown): Promise<void> {
    this.values.set(key, value);
    return this.database.runStatement(upsertRecord(sql`settings`, key, value));
  }
}
