import type { RpcPort } from '../../rpc/createRpc';

/** Sent once to each worker. All other messages are RPC messages. */
export interface WorkerSetup {
  /** Null where WebAssembly is disabled. */
  readonly wasmModule: WebAssembly.Module | null;
  readonly fontUrls: Readonly<Record<string, string>>;
}

/** Returns the current worker's connection to the engine page. */
export function connectWorker(): { port: RpcPort; setup: Promise<WorkerSetup> } {
  let receiveSetup: (setup: WorkerSetup) => void;
  const setup = new Promise<WorkerSetup>((resolve) => (receiveSetup = resolve));
  const port: RpcPort = {
    postMessage: (message) => self.postMessage(message),
    setListener: (listener) => {
      self.onmessage = ({ data }: MessageEvent<object>) =>
        'wasmModule' in data ? receiveSetup(data as WorkerSetup) : listener(data);
    },
  };
  return { port, setup };
}
