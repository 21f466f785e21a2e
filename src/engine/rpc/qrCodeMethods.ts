import type { EncodedImage } from './types';

export interface QrCodeMethods {
  /** Returns the text of a QR code in `image`, or null if it shows none that can be read. */
  decodeQrCode(image: EncodedImage): Promise<string | null>;
}
