import { File } from 'expo-file-system';
import type { ExternalFile } from '../DocumentInput';

/** `uri` is either a `file:` copy made for the app, or the user's own `content:` document. */
export function createExternalFile(
  uri: string,
  name: string,
  sizeBytes: number | undefined,
): ExternalFile {
  return {
    uri,
    name,
    sizeBytes: sizeBytes ?? null,
    async release() {
      if (!uri.startsWith('file:')) return;
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  };
}
