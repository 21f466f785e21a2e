import { createRpc, type RpcPort } from '../rpc/createRpc';
import type { CallbackApi, WorkerHostApi } from '../rpc/engineApi';
import type { MethodName, MethodTypes, ServiceName } from '../rpc/services';
import type { RequestPriority } from '../rpc/types';

type Method = (parameters: unknown, callbacks: object) => unknown;

/** What the worker of any service offers to the engine page. */
export interface ServiceWorkerApi {
  runMethod(requestId: number, method: string, parametersJson: string): Promise<unknown>;
}

/** Calls a method of another worker's service. That method cannot call back into the app. */
export type ServiceCaller = <Service extends ServiceName, Name extends MethodName<Service>>(
  service: Service,
  method: Name,
  parameters: MethodTypes<Service, Name>['parameters'],
  priority?: RequestPriority,
) => Promise<MethodTypes<Service, Name>['result']>;

export function createServiceCaller(page: WorkerHostApi): ServiceCaller {
  return (service, method, parameters, priority = 'visible') => {
    const parametersJson = JSON.stringify(parameters);
    return page.callService({ service, method, parametersJson, priority }) as Promise<never>;
  };
}

/** Handles the calls of one service on `port`. */
export function serveMethods(port: RpcPort, methods: object): ServiceCaller {
  const api: ServiceWorkerApi = {
    runMethod: async (requestId, method, parametersJson) => {
      const createCallback =
        (name: string) =>
        (...args: unknown[]) =>
          page.invokeCallback(requestId, name, args);
      const callbacks = new Proxy({}, { get: (_, name: string) => createCallback(name) });
      return (methods as Record<string, Method>)[method](JSON.parse(parametersJson), callbacks);
    },
  };
  const page = createRpc<CallbackApi & WorkerHostApi>(port, api);
  return createServiceCaller(page);
}
