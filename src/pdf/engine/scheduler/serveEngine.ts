import { throwIfAborted } from '../../../domain/task';
import { createJsonPort, createRpc, type Rpc, type RpcPort } from '../../rpc/createRpc';
import {
  READY_MESSAGE,
  type CallbackApi,
  type EngineApi,
  type WriteCallbacks,
  type WriteRequest,
} from '../../rpc/protocol';
import { SERVICE_NAMES, type ServiceName, type WorkerName } from '../../rpc/services';
import type { WritingService } from '../output/WritingService';
import { ReadScheduler } from './ReadScheduler';
import { ServicePool } from './ServicePool';
import { runSpeculatively, WorkerQueue, type WorkerFactory } from './WorkerQueue';

const WRITE_TIMEOUT_MS = 300_000;
const QUERY_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 30_000;
/** From this input size, a write gets the memory of the reading workers. */
const LARGE_WRITE_SIZE_BYTES = 32_000_000;

export interface EngineRuntime {
  getWorkerFactory(name: WorkerName): WorkerFactory;
  readonly backgroundWorkerCount: number;
  readonly configure: EngineApi['configure'];
}

/** Answers the app's `EngineApi` calls on `port`. */
export function serveEngine(port: RpcPort<string>, runtime: EngineRuntime): void {
  const abortControllers = new Map<number, AbortController>();
  const readScheduler = new ReadScheduler(
    runtime.getWorkerFactory('reading'),
    runtime.backgroundWorkerCount,
  );

  const api: EngineApi = {
    configure: runtime.configure,
    checkLiveness: () => undefined,
    readDocument: (requestId, request) =>
      trackRequest(requestId, async (signal) => {
        const result = await readScheduler.readDocument(request, signal);
        // A fast scroll cancels tiles while they render. Their images need not cross the bridge.
        throwIfAborted(signal);
        return result;
      }),
    callService: (requestId, call) =>
      trackRequest(requestId, (signal) => pools[call.service].runCall(requestId, call, signal)),
    prepareWriter: () =>
      runSpeculatively(writeQueue.runCall((rpc) => rpc.warmUp(), { timeoutMs: QUERY_TIMEOUT_MS })),
    writePdf: (requestId, request) =>
      trackRequest(requestId, (signal) => runWrite(requestId, request, signal)),
    readFormFields: (requestId, source) =>
      queryWriter(requestId, (rpc) => rpc.readFormFields(source)),
    cancelRequest: (requestId) => abortControllers.get(requestId)?.abort(),
    closeDocument: (documentId) => readScheduler.closeDocument(documentId),
  };
  const app = createRpc<WriteCallbacks & CallbackApi>(createJsonPort(port), api);
  const pools = Object.fromEntries(
    SERVICE_NAMES.map((name) => [
      name,
      new ServicePool(name, runtime.getWorkerFactory(name), runtime.backgroundWorkerCount, app),
    ]),
  ) as Record<ServiceName, ServicePool>;
  const { locateFile, readPageItems, reportProgress, startOutput, appendOutput } = app;
  const writerHandlers: Record<keyof WriteCallbacks | 'encodeInk', unknown> = {
    locateFile,
    readPageItems,
    reportProgress,
    startOutput,
    appendOutput,
    encodeInk: (parametersJson: string): Promise<unknown> =>
      pools.ink.runCall(0, {
        service: 'ink',
        method: 'encodeInk',
        parametersJson,
        priority: 'index',
      }),
  };
  const writeQueue = new WorkerQueue<WritingService>({
    createWorker: runtime.getWorkerFactory('writing'),
    handlers: writerHandlers,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
  });
  port.postMessage(READY_MESSAGE);

  function trackRequest<Result>(
    requestId: number,
    runRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    abortControllers.set(requestId, controller);
    return runRequest(controller.signal).finally(() => abortControllers.delete(requestId));
  }

  function queryWriter<Result>(
    requestId: number,
    startCall: (rpc: Rpc<WritingService>) => Promise<Result>,
  ): Promise<Result> {
    return trackRequest(requestId, (signal) =>
      writeQueue.runCall(startCall, { timeoutMs: QUERY_TIMEOUT_MS, priority: 1, signal }),
    );
  }

  function runWrite(
    requestId: number,
    { jobJson, inputSizeBytes }: WriteRequest,
    signal: AbortSignal,
  ): Promise<{ pageCount: number }> {
    return writeQueue.runCall(
      async (rpc) => {
        if (inputSizeBytes < LARGE_WRITE_SIZE_BYTES) {
          const write = rpc.writePdf(requestId, jobJson);
          // The user waits for the write, with which indexing competes for cores and the bridge.
          readScheduler.pauseBackgroundWork(Promise.allSettled([write]));
          return write;
        }
        let resumeReading = (): void => undefined;
        await readScheduler.suspendUntil(new Promise((resolve) => (resumeReading = resolve)));
        try {
          return await rpc.writePdf(requestId, jobJson);
        } finally {
          writeQueue.stopWorker();
          resumeReading();
        }
      },
      { timeoutMs: WRITE_TIMEOUT_MS, signal, isInterruptible: true },
    );
  }
}
