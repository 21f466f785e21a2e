import { toBase64 } from '@exodus/bytes/base64.js';
import { concatenateBytes } from '../../../domain/concatenateBytes';
import type { AudioMethods, RemuxCallbacks, RemuxResult } from '../../rpc/audioMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { muxFragments } from './muxFragments';

/** About one MiB of base64: small enough to parse and append without blocking the app's thread. */
const MIN_CHUNK_SIZE_BYTES = 700_000;

export class AudioService implements AudioMethods {
  constructor(private readonly openSource: WorkerEnvironment['openSource']) {}

  /**
   * The index precedes the fragments. A first pass therefore only measures them, which needs
   * neither memory nor disk space in proportion to the recording.
   */
  async remuxRecording(path: string, app: RemuxCallbacks): Promise<RemuxResult> {
    const source = this.openSource(await app.locateFile(path));
    const { header, durationMs, sizeBytes } = await muxFragments(source, () => undefined);
    await app.startOutput(null);
    const boxes = [header];
    const sendBoxes = (): Promise<void> =>
      app.appendOutput(toBase64(concatenateBytes(boxes.splice(0))));
    await muxFragments(source, async (box) => {
      if (boxes.reduce((sum, { length }) => sum + length, 0) >= MIN_CHUNK_SIZE_BYTES)
        await sendBoxes();
      boxes.push(box);
    });
    await sendBoxes();
    return { durationMs, sizeBytes };
  }
}
