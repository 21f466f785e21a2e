import type { Signature } from '../../domain/entities';

export interface SignatureRepository {
  listSignatures(): Promise<Signature[]>;
  saveSignature(signature: Signature): Promise<void>;
  deleteSignature(signatureId: string): Promise<void>;
}

/** Values are JSON. Keys that start with "cloud." stay out of backups and snapshots. */
export interface SettingsRepository {
  /** Settings are loaded when the storage opens. */
  getSetting<Value>(key: string, defaultValue: Value): Value;
  saveSetting(key: string, value: unknown): Promise<void>;
}
