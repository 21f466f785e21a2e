import type { Size } from '../../domain/geometry/geometry';
import type { Corners, ScanFilter } from '../../domain/scan/scanSettings';
import type { PageImageFormat } from './writeJob';
import type { FileCallbacks } from './writingMethods';

export interface SheetDetection {
  /** Null if the photo shows no sheet, or the sheet fills it. */
  readonly corners: Corners | null;
  /** Whether the content within the corners, or else the whole photo, looks like paper. */
  readonly isPaper: boolean;
}

export interface ScanRequest {
  readonly path: string;
  readonly corners: Corners;
  readonly filter: ScanFilter;
}

export interface ScannedPage extends PageImageFormat {
  readonly base64: string;
  /** A JPEG for the screen. */
  readonly previewBase64: string;
}

/** Each method reads the immutable photo at `path`, and may reject with an `IMAGE_` code. */
export interface ScanMethods {
  warmUp(parameters: null): Promise<void>;
  detectSheet(path: string, callbacks: FileCallbacks): Promise<SheetDetection>;
  /** Returns an upright JPEG of the whole photo. */
  previewPhoto(path: string, callbacks: FileCallbacks): Promise<Size & { base64: string }>;
  scanPage(request: ScanRequest, callbacks: FileCallbacks): Promise<ScannedPage>;
}
