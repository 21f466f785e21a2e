import type { AssetReader } from '../../rpc/assets';
import type { RpcPort } from '../../rpc/createRpc';
import type { FontScript } from '../../rpc/fonts';
import { installFallbackFonts } from '../pdfium/fallbackFonts';
import { Pdfium } from '../pdfium/Pdfium';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { connectWorker, requireWasmModule, type WorkerSetup } from './connectWorker';
import { encodeImage } from './encodeImage';
import { requestBytes, UrlSource } from './UrlSource';

export async function createEnvironment(setup: WorkerSetup): Promise<WorkerEnvironment> {
  const pdfium = await Pdfium.instantiateModule(requireWasmModule(setup));
  const readFont = (script: FontScript): Uint8Array => requestBytes(setup.fontUrls[script]);
  installFallbackFonts(pdfium, readFont);
  return {
    pdfium,
    encodeImage,
    openSource: (location) => new UrlSource(location),
    readFont,
  };
}

/** Connects a service that needs PDFium to the global scope of the current worker. */
export function serveWorker(
  startService: (
    port: RpcPort,
    environment: Promise<WorkerEnvironment>,
    readAsset: Promise<AssetReader>,
  ) => unknown,
): void {
  const { port, setup, readAsset } = connectWorker();
  startService(port, setup.then(createEnvironment), readAsset);
}
