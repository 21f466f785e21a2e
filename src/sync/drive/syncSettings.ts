/** The only part of sync that loads while sync is off. Keys that start with "cloud." stay on the device. */
import { z } from 'zod';
import { defineSetting } from '../../domain/settings';

const connectionSchema = z.object({
  provider: z.enum(['dropbox', 'gdrive', 'onedrive', 'box']),
  directoryId: z.string(),
});

export type SyncConnection = z.infer<typeof connectionSchema>;

export const SYNC_SETTINGS = {
  /** Null while sync is off. */
  connection: defineSetting('cloud.sync.connection', connectionSchema.nullable(), null),
  waitsForWifi: defineSetting('cloud.sync.waitsForWifi', z.boolean(), true),
};

/** With `waitsForWifi`, a larger file is not transferred over a cellular connection. */
export const MAX_CELLULAR_SIZE_BYTES = 5_000_000;
