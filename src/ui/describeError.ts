import { MAX_EDIT_SIZE_BYTES, MAX_PAGE_COUNT, PageLimitError } from '../domain/limits';
import { MAX_NAME_LENGTH, NameError, type NameErrorCode } from '../domain/names';
import { PdfError, type PdfErrorCode } from '../pdf/rpc/types';
import { getStorageErrorCode, type StorageErrorCode } from '../storage/StorageError';
import { formatCount, formatSize } from './format';

/** An error whose `message` is already in the user's words. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

const PDF_ERROR_MESSAGES: Record<PdfErrorCode, string> = {
  EMPTY_FILE: 'The file is empty. Download it again, or ask for a new copy.',
  NOT_PDF: 'The file is not a PDF. Save or print it as a PDF first.',
  DAMAGED: 'The PDF is damaged and can’t be read. Download it again, or ask for a new copy.',
  PASSWORD_REQUIRED: 'The PDF needs its password. Open it and enter the password first.',
  UNSUPPORTED_SECURITY:
    'The PDF is protected in a way that this app can’t open. Ask for a copy with an ordinary password.',
  PAGE_FAILED: 'This page is damaged and can’t be shown.',
  FILE_TOO_LARGE: `This works on PDFs of up to ${formatSize(MAX_EDIT_SIZE_BYTES)} in total.`,
  TOO_MANY_PAGES: `A PDF can have up to ${formatCount(MAX_PAGE_COUNT, 'page')}. Split it into smaller files.`,
  PAGE_TOO_LARGE: 'A page of this PDF is too large to show.',
  VERIFICATION_FAILED: 'The new PDF didn’t pass its check, so nothing was changed.',
  ENGINE_FAILED: 'The PDF couldn’t be processed. Close other apps and try again.',
};

const NAME_ERROR_MESSAGES: Record<NameErrorCode, string> = {
  NAME_EMPTY: 'Enter a name.',
  NAME_HAS_SLASH: 'A name can’t contain “/”.',
  NAME_TOO_LONG: `A name can have up to ${MAX_NAME_LENGTH} characters.`,
};

const STORAGE_ERROR_MESSAGES: Record<StorageErrorCode, string> = {
  DISK_FULL: 'This device is out of storage space. Free some space, then try again.',
  NOT_FOUND: 'It is no longer in the library.',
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

/** Says what happened and what to do, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof PdfError) return PDF_ERROR_MESSAGES[error.code];
  if (error instanceof NameError) return NAME_ERROR_MESSAGES[error.code];
  if (error instanceof PageLimitError)
    return `A document can have up to ${formatCount(MAX_PAGE_COUNT, 'page')}. Continue in a new one.`;
  const storageErrorCode = getStorageErrorCode(error);
  if (storageErrorCode !== null) return STORAGE_ERROR_MESSAGES[storageErrorCode];
  // The device log is the only record of an unexpected error, because nothing is reported.
  console.warn(error);
  return 'Something went wrong. Try again, and restart the app if it keeps happening.';
}
