/** The engine page's script. The build embeds PDFium and most workers as data blocks. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { clampValue } from '../../../domain/geometry/geometry';
import type { RpcPort } from '../../rpc/createRpc';
import type { WorkerSetup } from '../browser/connectWorker';
import { createWorkerFactory } from '../browser/createWorkerFactory';
import { probeFileAccess } from '../browser/probeFileAccess';
import { serveEngine } from '../scheduler/serveEngine';

/** react-native-webview adds this to the window, and the browser's host to the iframe element. */
interface BridgeOwner {
  readonly ReactNativeWebView: { postMessage(message: string): void };
}

const MAX_BACKGROUND_WORKER_COUNT = 3;

/** Decodes a base64 data block and removes it, so that the page does not keep its text. */
function takeDataBlock(id: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(id);
  if (!element) throw new Error(`the engine page has no element with id ${id}`);
  element.remove();
  return fromBase64(element.textContent);
}

const bridgeOwner = (window.frameElement ?? window) as unknown as BridgeOwner;
const hostPort: RpcPort<string> = {
  postMessage: (message) => bridgeOwner.ReactNativeWebView.postMessage(message),
  setListener: (listener) => {
    const handleMessage = ({ data, source }: MessageEvent<unknown>): void => {
      // A WebView's message has no source.
      if (typeof data === 'string' && source === null) listener(data);
    };
    // Android dispatches on `document` and iOS on `window`; the capture phase receives both.
    window.addEventListener('message', handleMessage, { capture: true });
  },
};

let receiveFontUrls: (fontUrls: WorkerSetup['fontUrls']) => void;
const workerSetup = Promise.all([
  // iOS Lockdown Mode removes WebAssembly. The workers without PDFium still run.
  'WebAssembly' in window ? WebAssembly.compile(takeDataBlock('pdfium')) : null,
  new Promise<WorkerSetup['fontUrls']>((resolve) => (receiveFontUrls = resolve)),
]).then(([wasmModule, fontUrls]) => ({ wasmModule, fontUrls }));

serveEngine(hostPort, {
  getWorkerFactory: (name, assets) =>
    createWorkerFactory(name, { ...assets, setup: workerSetup, takeDataBlock }),
  backgroundWorkerCount: clampValue(
    navigator.hardwareConcurrency - 1,
    1,
    MAX_BACKGROUND_WORKER_COUNT,
  ),
  pageMethods: {
    configure: (fontUrls) => receiveFontUrls(fontUrls),
    probeFileAccess,
    createBlobUrl: (base64) => URL.createObjectURL(new Blob([fromBase64(base64)])),
    revokeBlobUrls: (urls) => urls.forEach((url) => URL.revokeObjectURL(url)),
  },
});
