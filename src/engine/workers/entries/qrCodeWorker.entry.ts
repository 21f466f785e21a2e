import { connectWorker } from '../browser/connectWorker';
import { createCanvasContext } from '../browser/renderCanvas';
import { createQrCodeService } from '../qrCode/createQrCodeService';
import { serveMethods } from '../serveMethods';

async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageData> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const context = createCanvasContext(bitmap);
  context.drawImage(bitmap, 0, 0);
  const image = context.getImageData(0, 0, bitmap.width, bitmap.height);
  bitmap.close();
  // WebKit counts a canvas against a fixed memory limit until it is collected or emptied.
  context.canvas.width = 0;
  return image;
}

serveMethods(connectWorker().port, createQrCodeService(decodeImage));
