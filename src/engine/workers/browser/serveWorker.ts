import type { AssetReader } from '../../rpc/assets';
import type { RpcPort } from '../../rpc/createRpc';
import type { FontScript } from '../../rpc/fonts';
import { PdfError } from '../../rpc/types';
import { installFallbackFonts } from '../pdfium/fallbackFonts';
import { Pdfium } from '../pdfium/Pdfium';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { connectWorker, type WorkerSetup } from './connectWorker';
import { encodeImage } from './encodeImage';
import { requestBytes, UrlSource } from './UrlSource';

export async function createEnvironment({
  wasmModule,
  fontUrls,
}: WorkerSetup): Promise<WorkerEnvironment> {
  if (!wasmModule) throw new PdfError('WEBASSEMBLY_DISABLED', 'the page has no WebAssembly object');
  const pdfium = await Pdfium.instantiateModule(wasmModule);
  const readFont = (script: FontScript): Uint8Array => requestBytes(fontUrls[script]);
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
