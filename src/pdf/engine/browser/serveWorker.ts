import type { RpcPort } from '../../rpc/createRpc';
import type { FontScript } from '../../rpc/fonts';
import { installFallbackFonts } from '../pdfium/fallbackFonts';
import { Pdfium } from '../pdfium/Pdfium';
import type { WorkerEnvironment } from '../WorkerEnvironment';
import { connectWorker, type WorkerSetup } from './connectWorker';
import { encodeBase64 } from './encodeBase64';
import { encodeImage } from './encodeImage';
import { readWholeFile, requestBytes, UrlSource } from './UrlSource';

async function createEnvironment({
  wasmModule,
  fontUrls,
}: WorkerSetup): Promise<WorkerEnvironment> {
  const pdfium = await Pdfium.instantiate(wasmModule);
  const readFont = (script: FontScript): Uint8Array => requestBytes(fontUrls[script]);
  installFallbackFonts(pdfium, readFont);
  return {
    pdfium,
    encodeImage,
    openSource: (location) => new UrlSource(location),
    readFile: readWholeFile,
    readFont,
    encodeBase64,
  };
}

/** Connects `Service` to the global scope of the current worker. */
export function serveWorker(
  Service: new (port: RpcPort, environment: Promise<WorkerEnvironment>) => unknown,
): void {
  const { port, setup } = connectWorker();
  new Service(port, setup.then(createEnvironment));
}
