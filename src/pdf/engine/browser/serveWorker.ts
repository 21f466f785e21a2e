import type { RpcPort } from '../../rpc/createRpc';
import type { FontScript } from '../../rpc/protocol';
import { installFallbackFonts } from '../pdfium/fallbackFonts';
import { Pdfium } from '../pdfium/Pdfium';
import type { WorkerEnvironment } from '../WorkerEnvironment';
import { encodeBase64 } from './encodeBase64';
import { encodeImage } from './encodeImage';
import { readWholeFile, requestBytes, UrlSource } from './UrlSource';

/** Sent once to each worker. All other messages are RPC messages. */
export interface WorkerSetup {
  readonly wasmModule: WebAssembly.Module;
  readonly fontUrls: Readonly<Record<string, string>>;
}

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
  let receiveSetup: (setup: WorkerSetup) => void;
  const setup = new Promise<WorkerSetup>((resolve) => (receiveSetup = resolve));
  const port: RpcPort = {
    postMessage: (message) => self.postMessage(message),
    setListener: (listener) => {
      self.onmessage = ({ data }: MessageEvent<object>) =>
        'wasmModule' in data ? receiveSetup(data as WorkerSetup) : listener(data);
    },
  };
  new Service(port, setup.then(createEnvironment));
}
