import { getScriptName, listAssetNames } from '../../rpc/assets';
import type { AssetApi } from '../../rpc/engineApi';
import type { WorkerName } from '../../rpc/services';
import type { EngineWorker, WorkerFactory } from '../scheduler/WorkerQueue';
import type { WorkerSetup } from './connectWorker';
import { memoiseLoad } from '../../../domain/memoiseLoad';
import { requestAsset } from './pageAssets';

export interface PageResources extends AssetApi {
  loadSetup(): Promise<Omit<WorkerSetup, 'assetUrls'>>;
}

interface WorkerFiles extends Pick<WorkerSetup, 'assetUrls'> {
  readonly scriptUrl: string;
}

async function loadWorkerFiles(name: WorkerName, page: PageResources): Promise<WorkerFiles> {
  const assetUrls = await page.locateAssets(listAssetNames(name));
  const script = await requestAsset(assetUrls[getScriptName(name)]);
  const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  return { scriptUrl, assetUrls };
}

/**
 * Moves the fields out of the event's data. An event is freed only by a full garbage collection,
 * and would keep each tile's base64 until then.
 */
function takeMessage({ data }: MessageEvent<Record<string, unknown>>): object {
  const message = { ...data };
  for (const key of Object.keys(data)) data[key] = null;
  return message;
}

/** The files are loaded for the first worker, so an unused service costs nothing at start-up. */
export function createWorkerFactory(name: WorkerName, page: PageResources): WorkerFactory {
  const loadFiles = memoiseLoad(() => loadWorkerFiles(name, page));
  return (onError): EngineWorker => {
    const reportError = (error: unknown): void => onError(String(error));
    const setup = page.loadSetup();
    setup.catch(reportError);
    const startedWorker = loadFiles().then(({ scriptUrl, assetUrls }) => {
      const worker = new Worker(scriptUrl, { name: getScriptName(name) });
      worker.onerror = (event) => onError(event.message);
      setup.then((values) => worker.postMessage({ ...values, assetUrls })).catch(reportError);
      return worker;
    });
    // The callbacks of one promise run in the order of these calls.
    const runWhenStarted = (operation: (worker: Worker) => unknown): void =>
      void startedWorker.then(operation).catch(reportError);
    return {
      postMessage: (message) => runWhenStarted((worker) => worker.postMessage(message)),
      setListener: (listener) =>
        runWhenStarted((worker) => (worker.onmessage = (event) => listener(takeMessage(event)))),
      terminate: () => runWhenStarted((worker) => worker.terminate()),
    };
  };
}
