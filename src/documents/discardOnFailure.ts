import type { StoredFile } from '../storage/api/files';
import type { Storage } from '../storage/api/Storage';

/** Discards the temporary `file` if `runTask` rejects. */
export async function discardOnFailure<Result>(
  { files }: Pick<Storage, 'files'>,
  file: StoredFile,
  runTask: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runTask();
  } catch (error) {
    await files.discardTemporaryFile(file);
    throw error;
  }
}
