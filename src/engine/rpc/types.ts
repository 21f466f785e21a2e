import type { Rect } from '../../domain/geometry/geometry';

export interface PdfSource {
  /** A `FileSystem` path. */
  readonly path: string;
  readonly password: string | null;
}

export interface FormInfo {
  readonly hasForm: boolean;
  /** The number of signature fields that are digitally signed. */
  readonly signatureCount: number;
}

export interface WidgetOverride {
  readonly annotationIndex: number;
  /** The state in which to draw a button, or null to omit the widget. */
  readonly appearanceState: string | null;
}

/** Tiles show the unrotated page; the canvas applies the rotation. */
export interface TileRequest {
  readonly pageIndex: number;
  readonly pixelsPerPoint: number;
  /** Integer pixels from the top left of the page at `pixelsPerPoint`. */
  readonly pixelRect: Rect;
  readonly widgetOverride?: WidgetOverride;
  /** The comments to leave out. */
  readonly hiddenRanks?: readonly number[];
}

export interface EncodedImage {
  readonly mimeType: string;
  readonly base64: string;
}

/** In descending order of urgency. */
export type RequestPriority = 'visible' | 'prefetch' | 'thumbnail' | 'index';

export type PdfErrorCode =
  | 'EMPTY_FILE'
  | 'NOT_PDF'
  | 'DAMAGED'
  /** The password is missing or wrong. */
  | 'PASSWORD_REQUIRED'
  /** The output would lose a digital signature, and the job does not allow that. */
  | 'SIGNATURE_AT_RISK'
  | 'UNSUPPORTED_SECURITY'
  | 'PAGE_FAILED'
  | 'FILE_TOO_LARGE'
  | 'TOO_MANY_PAGES'
  | 'PAGE_TOO_LARGE'
  /** A stream exceeds `MAX_DECODED_STREAM_SIZE_BYTES`, or a page needs as much memory as one. */
  | 'STREAM_TOO_LARGE'
  /** Only between a worker and its queue, which reports it as `STREAM_TOO_LARGE` or retries. */
  | 'HEAP_EXHAUSTED'
  | 'IMAGE_UNREADABLE'
  | 'IMAGE_TOO_LARGE'
  | 'SCAN_TOO_LONG'
  | 'VERIFICATION_FAILED'
  | 'WEBASSEMBLY_DISABLED'
  | 'ENGINE_FAILED';

export class PdfError extends Error {
  override readonly name = 'PdfError';

  constructor(
    readonly code: PdfErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasPdfErrorCode(error: unknown, ...codes: PdfErrorCode[]): boolean {
  return error instanceof PdfError && codes.includes(error.code);
}
