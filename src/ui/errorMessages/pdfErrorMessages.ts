import {
  MAX_DECODED_STREAM_SIZE_BYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGE_SIZE_BYTES,
  MAX_IMPORT_SIZE_BYTES,
  MAX_PAGE_COUNT,
  MAX_SCAN_PAGE_COUNT,
} from '../../domain/limits';
import type { PdfErrorCode } from '../../engine/rpc/types';
import { formatCount, formatSize } from '../formatting/format';

export const PDF_ERROR_MESSAGES: Record<PdfErrorCode, string> = {
  EMPTY_FILE: 'The file is empty. Download it again, or ask for a new copy.',
  NOT_PDF: 'The file is not a PDF. Save or print it as a PDF first.',
  DAMAGED: 'The PDF is damaged and can’t be read. Download it again, or ask for a new copy.',
  PASSWORD_REQUIRED: 'The PDF needs its password. Open it and enter the password first.',
  SIGNATURE_AT_RISK: 'This would remove the PDF’s digital signature.',
  UNSUPPORTED_SECURITY:
    'The PDF is protected in a way that this app can’t open. Ask for a copy with an ordinary password.',
  PAGE_FAILED: 'This page is damaged and can’t be shown.',
  FILE_TOO_LARGE: `A PDF can be up to ${formatSize(MAX_IMPORT_SIZE_BYTES)}.`,
  TOO_MANY_PAGES: `A PDF can have up to ${formatCount(MAX_PAGE_COUNT, 'page')}. Split it into smaller files.`,
  PAGE_TOO_LARGE: 'A page of this PDF is too large to show.',
  STREAM_TOO_LARGE: `A page of this PDF holds too much data. The limit is ${formatSize(MAX_DECODED_STREAM_SIZE_BYTES)} once unpacked.`,
  HEAP_EXHAUSTED: 'A page of this PDF holds too much data.',
  IMAGE_UNREADABLE: 'The file is damaged or isn’t a JPEG, PNG, HEIC, WebP or GIF image.',
  IMAGE_TOO_LARGE: `An image can be up to ${formatSize(MAX_IMAGE_SIZE_BYTES)} and ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller copy.`,
  SCAN_TOO_LONG: `A scan can have up to ${formatCount(MAX_SCAN_PAGE_COUNT, 'page')}. Save it, and merge it with the next one.`,
  WEBASSEMBLY_DISABLED:
    'Lockdown Mode stops this app from opening PDFs. In Settings, go to Privacy & Security, Lockdown Mode, Configure Web Browsing, and turn it off for this app. Then restart the app.',
  VERIFICATION_FAILED: 'The new PDF didn’t pass its check, so nothing was changed.',
  ENGINE_FAILED: 'The PDF couldn’t be processed. Close other apps and try again.',
};
