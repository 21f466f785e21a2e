import { requireNativeModule } from 'expo';

interface FileSyncModule {
  /** Flushes the file or directory at an absolute path to permanent storage. */
  syncPath(path: string): Promise<void>;
}

/** `modules/file-sync` implements it, because expo-file-system never syncs. */
export const fileSyncModule = requireNativeModule<FileSyncModule>('FileSync');
