/** The limits that docs/manual/limits.md states. The error for excess input names the limit. */
const MEGABYTE = 1_000_000;

export const MAX_IMPORT_SIZE_BYTES = 1000 * MEGABYTE;
/** Of one stream of a PDF, such as a page's content or a font, after decompression. */
export const MAX_DECODED_STREAM_SIZE_BYTES = 200 * MEGABYTE;
export const MAX_PAGE_COUNT = 20_000;
/** Five times the 14,400 pt that PDF allows without UserUnit. */
export const MAX_PAGE_SIDE_PT = 72_000;
export const MAX_IMAGE_SIZE_BYTES = 50 * MEGABYTE;
export const MAX_IMAGE_MEGAPIXELS = 65;
export const MAX_SCAN_PAGE_COUNT = 200;
export const MAX_OUTLINE_DEPTH = 64;
export const MAX_RECORDING_DURATION_MS = 8 * 60 * 60 * 1000;
/** In one shared lecture, which is then about 300 MB. A browser holds all of it in memory. */
export const MAX_SHARED_AUDIO_DURATION_MS = 10 * 60 * 60 * 1000;
/** Android passes the addresses of shared files in one message, whose size is limited. */
export const MAX_PAGE_IMAGE_COUNT = 500;
/** PDF readers hash no more of a password than this, in UTF-8. */
export const MAX_PASSWORD_SIZE_BYTES = 127;

export class PageLimitError extends RangeError {
  override readonly name = 'PageLimitError';
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT)
    throw new PageLimitError(`pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
}
