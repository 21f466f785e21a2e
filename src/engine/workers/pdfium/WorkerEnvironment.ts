import type { FileLocation } from '../../rpc/protocol';
import type { FontScript } from '../../rpc/fonts';
import type { ByteSource } from './ByteSource';
import type { Pdfium } from './Pdfium';
import type { ImageEncoder } from './Bitmap';

/** What a worker's service needs from its runtime: a browser worker, or Node in tests. */
export interface WorkerEnvironment {
  readonly pdfium: Pdfium;
  readonly encodeImage: ImageEncoder;
  openSource(location: FileLocation): ByteSource;
  readFont(script: FontScript): Uint8Array;
}
