import { ImportSizeError } from '../../documents/import/importSizeLimit';
import { MAX_IMPORT_SIZE_BYTES, MAX_PAGE_COUNT, PageLimitError } from '../../domain/limits';
import { MAX_NAME_LENGTH, NameError, type NameErrorCode } from '../../domain/library/names';
import { PdfError } from '../../engine/rpc/types';
import { getStorageErrorCode } from '../../storage/StorageError';
import { PDF_ERROR_MESSAGES } from './pdfErrorMessages';
import { STORAGE_ERROR_MESSAGES } from './storageErrorMessages';
import { formatCount, formatSize } from '../formatting/format';

/** An error whose `message` is user-facing text. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

const NAME_ERROR_MESSAGES: Record<NameErrorCode, string> = {
  NAME_EMPTY: 'Enter a name.',
  NAME_HAS_SLASH: 'A name can’t contain “/”.',
  NAME_TOO_LONG: `A name can have up to ${MAX_NAME_LENGTH} characters.`,
};

/** Returns the user-facing message for `error`: its cause and the next action. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof PdfError) return PDF_ERROR_MESSAGES[error.code];
  if (error instanceof NameError) return NAME_ERROR_MESSAGES[error.code];
  if (error instanceof PageLimitError)
    return `A document can have up to ${formatCount(MAX_PAGE_COUNT, 'page')}. Continue in a new one.`;
  if (error instanceof ImportSizeError)
    return `The file is ${formatSize(error.sizeBytes)}, which is over the limit of ${formatSize(MAX_IMPORT_SIZE_BYTES)}.`;
  const storageErrorCode = getStorageErrorCode(error);
  if (storageErrorCode !== null) return STORAGE_ERROR_MESSAGES[storageErrorCode];
  // The device log is the only record of an unexpected error, because nothing is reported.
  console.warn(error);
  return 'Something went wrong. Try again, and restart the app if it keeps happening.';
}
