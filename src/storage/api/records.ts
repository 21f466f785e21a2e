import type { Signature } from '../../domain/entities';
import type { Setting } from '../../domain/settings';

export interface SignatureRepository {
  listSignatures(): Promise<Signature[]>;
  saveSignature(signature: Signature): Promise<void>;
  deleteSignature(signatureId: string): Promise<void>;
}

/** Values are JSON. Keys that start with "cloud." stay out of backups and snapshots. */
export interface SettingsRepository {
  /** Observable. The result keeps its identity until the setting changes. */
  getSetting<Value>(setting: Setting<Value>): Value;
  /** The value applies at once, and until the next start even if the write fails. */
  saveSetting<Value>(setting: Setting<Value>, value: NoInfer<Value>): Promise<void>;
}
