import { connectWorker } from '../browser/connectWorker';
import { createImageData } from '../browser/encodeImage';
import { photoCodec } from '../browser/photoCodec';
import { createQrCodeService } from '../qrCode/createQrCodeService';
import { serveMethods } from '../serveMethods';

async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageData> {
  return createImageData(await photoCodec.decodeImage(bytes, Infinity));
}

serveMethods(connectWorker().port, createQrCodeService(decodeImage));
