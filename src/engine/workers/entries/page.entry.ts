/** The engine page's script. It loads PDFium and the workers from the assets beside it. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { clampValue } from '../../../domain/geometry/geometry';
import { PDFIUM_ASSET_NAME } from '../../rpc/assets';
import type { RpcPort } from '../../rpc/createRpc';
import type { AssetApi } from '../../rpc/engineApi';
import type { WorkerSetup } from '../browser/connectWorker';
import { createWorkerFactory, type PageResources } from '../browser/createWorkerFactory';
import { memoiseLoad } from '../../../domain/memoiseLoad';
import { requestAsset } from '../browser/pageAssets';
import { probeFileAccess } from '../browser/probeFileAccess';
import { serveEngine } from '../scheduler/serveEngine';

/** react-native-webview adds this to the window, and the browser's host to the iframe element. */
interface BridgeOwner {
  readonly ReactNativeWebView: { postMessage(message: string): void };
}

const MAX_BACKGROUND_WORKER_COUNT = 3;

async function compilePdfium(app: AssetApi): Promise<WebAssembly.Module | null> {
  // iOS Lockdown Mode removes WebAssembly. The workers without PDFium still run.
  if (!('WebAssembly' in window)) return null;
  const urls = await app.locateAssets([PDFIUM_ASSET_NAME]);
  return WebAssembly.compile(await requestAsset(urls[PDFIUM_ASSET_NAME]));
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
const fontUrls = new Promise<WorkerSetup['fontUrls']>((resolve) => (receiveFontUrls = resolve));
let loadSetup: PageResources['loadSetup'] | undefined;

serveEngine(hostPort, {
  getWorkerFactory(name, app) {
    loadSetup ??= memoiseLoad(async () => ({
      wasmModule: await compilePdfium(app),
      fontUrls: await fontUrls,
    }));
    return createWorkerFactory(name, { ...app, loadSetup });
  },
  backgroundWorkerCount: clampValue(
    navigator.hardwareConcurrency - 1,
    1,
    MAX_BACKGROUND_WORKER_COUNT,
  ),
  pageMethods: {
    configure: (urls) => receiveFontUrls(urls),
    probeFileAccess,
    createBlobUrl: (base64) => URL.createObjectURL(new Blob([fromBase64(base64)])),
    revokeBlobUrls: (urls) => urls.forEach((url) => URL.revokeObjectURL(url)),
  },
});
