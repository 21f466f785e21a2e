import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../../CloudPlatform';

/** Some iOS releases reject values over 2 KB, and a Microsoft refresh token can be longer. */
const CHUNK_PATTERN = /[^]{1,1800}/g;

/** Stored under the caller's key. Writes alternate between slots, so replacing it is the commit. */
interface ChunkIndex {
  readonly slot: 'a' | 'b';
  readonly chunkCount: number;
}

function listChunkKeys(key: string, { slot, chunkCount }: ChunkIndex): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${slot}${index}`);
}

async function readChunkIndex(key: string): Promise<ChunkIndex | null> {
  const json = await SecureStore.getItemAsync(key);
  return json === null ? null : (JSON.parse(json) as ChunkIndex);
}

/** A rotated token must be writable while the device is locked, and must stay out of backups. */
function writeItem(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

async function deleteChunks(key: string, index: ChunkIndex | null): Promise<void> {
  if (!index) return;
  for (const chunkKey of listChunkKeys(key, index)) await SecureStore.deleteItemAsync(chunkKey);
}

export const expoSecureStorage: SecureStorage = {
  async getSecret(key) {
    const index = await readChunkIndex(key);
    if (!index) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, index).map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  },

  async saveSecret(key, value) {
    const previousIndex = await readChunkIndex(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const index: ChunkIndex = {
      slot: previousIndex?.slot === 'a' ? 'b' : 'a',
      chunkCount: chunks.length,
    };
    for (const [chunkIndex, chunkKey] of listChunkKeys(key, index).entries()) {
      await writeItem(chunkKey, chunks[chunkIndex]);
    }
    await writeItem(key, JSON.stringify(index));
    await deleteChunks(key, previousIndex);
  },

  async deleteSecret(key) {
    await deleteChunks(key, await readChunkIndex(key));
    await SecureStore.deleteItemAsync(key);
  },
};
