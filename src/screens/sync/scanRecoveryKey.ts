import { throwIfAborted } from '../../domain/task';
import type { CameraHandle } from '../../platform/Camera';
import type { AppServices } from '../../services/AppServices';
import { parseRecoveryKey, RecoveryKeyError } from '../../sync/drive/recoveryKey';

interface ScanOptions {
  readonly signal: AbortSignal;
  readonly onOtherCode: () => void;
}

async function decodeFrame(
  { storage, fileSystem, pdfEngine }: AppServices,
  camera: CameraHandle,
): Promise<string | null> {
  const file = await storage.files.createTemporaryFile('jpg');
  try {
    const photo = await camera.takePhoto();
    await fileSystem.importFile(photo.uri, file.path).finally(() => photo.release());
    const sizeBytes = (await fileSystem.getFileSize(file.path)) ?? 0;
    const base64 = await fileSystem.readBase64(file.path, 0, sizeBytes);
    return await pdfEngine.callService('qrCode', 'decodeQrCode', {
      mimeType: 'image/jpeg',
      base64,
    });
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}

/** Decodes camera frames, one at a time, until one shows a recovery key. */
export async function scanRecoveryKey(
  services: AppServices,
  camera: CameraHandle,
  { signal, onOtherCode }: ScanOptions,
): Promise<string> {
  for (;;) {
    const text = await decodeFrame(services, camera);
    throwIfAborted(signal);
    try {
      if (text !== null) return await parseRecoveryKey(services.cloudPlatform, text);
    } catch (error) {
      if (!(error instanceof RecoveryKeyError)) throw error;
      onOtherCode();
    }
  }
}
