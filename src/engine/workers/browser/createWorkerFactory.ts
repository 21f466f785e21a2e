import { getScriptName, listAssetNames } from '../../rpc/assets';
import type { AssetApi } from '../../rpc/engineApi';
import type { WorkerName } from '../../rpc/services';
import type { EngineWorker, WorkerFactory } from '../scheduler/WorkerQueue';
import type { WorkerSetup } from './connectWorker';

export interface PageResources extends AssetApi {
  readonly setup: Promise<Omit<WorkerSetup, 'assetUrls'>>;
  takeDataBlock(id: string): BlobPart;
}

interface WorkerFiles extends Pick<WorkerSetup, 'assetUrls'> {
  readonly scriptUrl: string;
}

/** `fetch` does not read `file:` URLs. */
function requestAsset(url: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      // A `file:` response has status 0 in WebKit.
      if (request.response && request.status < 400) resolve(request.response as ArrayBuffer);
      else reject(new Error(`GET ${url} failed with status ${request.status}`));
    };
    request.send();
  });
}

async function loadWorkerFiles(name: WorkerName, page: PageResources): Promise<WorkerFiles> {
  const scriptName = getScriptName(name);
  const assetNames = listAssetNames(name);
  const isEmbedded = assetNames.length === 0;
  const assetUrls = isEmbedded ? {} : await page.locateAssets(assetNames);
  const script = isEmbedded
    ? page.takeDataBlock(scriptName)
    : await requestAsset(assetUrls[scriptName]);
  const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  return { scriptUrl, assetUrls };
}

/** The files are loaded for the first worker, so an unused service costs nothing at start-up. */
export function createWorkerFactory(name: WorkerName, page: PageResources): WorkerFactory {
  let files: Promise<WorkerFiles> | null = null;
  return (onError): EngineWorker => {
    const reportError = (error: unknown): void => onError(String(error));
    files ??= loadWorkerFiles(name, page).catch((error: unknown) => {
      files = null;
      throw error;
    });
    const startedWorker = files.then(({ scriptUrl, assetUrls }) => {
      const worker = new Worker(scriptUrl, { name: getScriptName(name) });
      worker.onerror = (event) => onError(event.message);
      page.setup.then((setup) => worker.postMessage({ ...setup, assetUrls })).catch(reportError);
      return worker;
    });
    // The callbacks of one promise run in the order of these calls.
    const runWhenStarted = (operation: (worker: Worker) => unknown): void =>
      void startedWorker.then(operation).catch(reportError);
    return {
      postMessage: (message) => runWhenStarted((worker) => worker.postMessage(message)),
      setListener: (listener) =>
        runWhenStarted((worker) => (worker.onmessage = ({ data }) => listener(data))),
      terminate: () => runWhenStarted((worker) => worker.terminate()),
    };
  };
}
