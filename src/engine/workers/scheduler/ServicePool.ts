import type { CallbackApi, ServiceCall, WorkerHostApi } from '../../rpc/engineApi';
import { SERVICE_OPTIONS, type ServiceName } from '../../rpc/services';
import type { ServiceWorkerApi } from '../serveMethods';
import { PRIORITIES, selectShortestQueue, WorkerQueue, type WorkerFactory } from './WorkerQueue';

const IDLE_TIMEOUT_MS = 30_000;

/** The workers of one service. Each starts at its first call and stops when it is idle. */
export class ServicePool {
  private readonly queues: readonly WorkerQueue<ServiceWorkerApi>[];

  constructor(
    service: ServiceName,
    createWorker: WorkerFactory,
    backgroundWorkerCount: number,
    app: CallbackApi,
    workerHost: WorkerHostApi,
  ) {
    const length = SERVICE_OPTIONS[service].isParallel ? backgroundWorkerCount : 1;
    this.queues = Array.from({ length }, () => {
      const handlers: CallbackApi & WorkerHostApi = {
        ...workerHost,
        invokeCallback: (...args) => {
          queue.restartTimeout();
          return app.invokeCallback(...args);
        },
      };
      const queue = new WorkerQueue<ServiceWorkerApi>({
        createWorker,
        handlers,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
      });
      return queue;
    });
  }

  runCall(requestId: number, call: ServiceCall, signal?: AbortSignal): Promise<unknown> {
    const options = SERVICE_OPTIONS[call.service];
    const isStandby = call.method === options.standbyMethod;
    return selectShortestQueue(this.queues).runCall(
      (rpc) => rpc.runMethod(requestId, call.method, call.parametersJson),
      { ...options, priority: PRIORITIES[call.priority], signal, isStandby },
    );
  }
}
