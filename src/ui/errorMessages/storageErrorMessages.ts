import type { StorageErrorCode } from '../../storage/StorageError';

export const STORAGE_ERROR_MESSAGES: Record<StorageErrorCode, string> = {
  DISK_FULL: 'This device is out of storage space. Free some space, then try again.',
  IO_ERROR:
    'This device’s storage isn’t responding. Try again, and restart the device if it keeps happening.',
  NOT_FOUND: 'It is no longer in the library.',
  DOCUMENT_CHANGED: 'The document has changed in the meantime. Cancel, then try again.',
  FOLDER_CYCLE:
    'A folder can’t be moved or copied into itself or one of its subfolders. Choose another folder.',
  DATABASE_DAMAGED:
    'Your library is damaged. Close the app completely and open it again to recover it.',
  DATABASE_TOO_NEW:
    'This library was saved by a newer version of the app. Update the app to open it.',
  DATABASE_LOCKED: 'The library is open in another tab. Close that tab, then try again.',
  BACKUP_INVALID: 'The file is damaged, or is not a backup made by this app. Nothing was changed.',
  BACKUP_TOO_NEW:
    'This backup was made by a newer version of the app. Update the app to restore it.',
};
