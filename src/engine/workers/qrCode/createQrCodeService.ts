import { fromBase64 } from '@exodus/bytes/base64.js';
import { decodeQR, type Image } from 'qr/decode.js';
import type { QrCodeMethods } from '../../rpc/qrCodeMethods';

/** The default suits video. Here a frame takes far longer to arrive, so it gets more attempts. */
const TIME_LIMIT_MS = 200;

export function createQrCodeService(
  decodeImage: (bytes: Uint8Array<ArrayBuffer>) => Promise<Image>,
): QrCodeMethods {
  return {
    async decodeQrCode({ base64 }) {
      const { width, height, data } = await decodeImage(fromBase64(base64));
      try {
        return decodeQR({ width, height, data }, { timeLimit: TIME_LIMIT_MS });
      } catch {
        return null;
      }
    },
  };
}
