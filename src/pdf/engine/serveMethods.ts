import { createRpc, type RpcPort } from '../rpc/createRpc';
import type { CallbackApi } from '../rpc/protocol';

type Method = (parameters: unknown, callbacks: object) => unknown;

/** What the worker of any service offers to the engine page. */
export interface ServiceWorkerApi {
  runMethod(requestId: number, method: string, parametersJson: string): Promise<unknown>;
}

/** Answers the calls of one service on `port`. */
export function serveMethods(port: RpcPort, methods: object): void {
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
  const page = createRpc<CallbackApi>(port, api);
}
