import { throwIfAborted } from '../../../domain/task';
import { createJsonPort, createRpc, type RpcPort } from '../../rpc/createRpc';
import {
  READY_MESSAGE,
  type AssetApi,
  type CallbackApi,
  type EngineApi,
  type WorkerHostApi,
} from '../../rpc/engineApi';
import { SERVICE_NAMES, type ServiceName, type WorkerName } from '../../rpc/services';
import { ReadScheduler } from './ReadScheduler';
import { ServicePool } from './ServicePool';
import type { WorkerFactory } from './WorkerQueue';

export interface EngineRuntime {
  getWorkerFactory(name: WorkerName, assets: AssetApi): WorkerFactory;
  readonly backgroundWorkerCount: number;
  readonly pageMethods: Pick<
    EngineApi,
    'configure' | 'probeFileAccess' | 'createBlobUrl' | 'revokeBlobUrls'
  >;
}

/** Handles the app's `EngineApi` calls on `port`. */
export function serveEngine(port: RpcPort<string>, runtime: EngineRuntime): void {
  const abortControllers = new Map<number, AbortController>();
  const workerHost: WorkerHostApi = { callService: (call) => pools[call.service].runCall(0, call) };
  const assets: AssetApi = { locateAssets: (names) => app.locateAssets(names) };

  const api: EngineApi = {
    ...runtime.pageMethods,
    checkLiveness: () => undefined,
    readDocument: (requestId, request) =>
      trackRequest(requestId, async (signal) => {
        const result = await readScheduler.readDocument(request, signal);
        // A fast scroll cancels tiles while they render. Their images need not cross the bridge.
        throwIfAborted(signal);
        return result;
      }),
    callService: (requestId, call) =>
      trackRequest(requestId, (signal) => {
        const result = pools[call.service].runCall(requestId, call, signal);
        // The user waits for a write, with which indexing competes for cores and the bridge.
        if (call.method === 'writePdf')
          readScheduler.pauseBackgroundWork(Promise.allSettled([result]));
        return result;
      }),
    cancelRequest: (requestId) => abortControllers.get(requestId)?.abort(),
    closeDocument: (documentId) => readScheduler.closeDocument(documentId),
  };
  const app = createRpc<CallbackApi & AssetApi>(createJsonPort(port), api);
  const pools = Object.fromEntries(
    SERVICE_NAMES.map((name) => [
      name,
      new ServicePool(
        name,
        runtime.getWorkerFactory(name, assets),
        runtime.backgroundWorkerCount,
        app,
        workerHost,
      ),
    ]),
  ) as Record<ServiceName, ServicePool>;
  port.postMessage(READY_MESSAGE);
  // Last, because its render worker starts at once and calls the app.
  const readScheduler = new ReadScheduler(
    runtime.getWorkerFactory('reading', assets),
    runtime.backgroundWorkerCount,
    workerHost,
  );

  function trackRequest<Result>(
    requestId: number,
    runRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    abortControllers.set(requestId, controller);
    return runRequest(controller.signal).finally(() => abortControllers.delete(requestId));
  }
}
