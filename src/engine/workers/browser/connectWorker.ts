import type { AssetReader } from '../../rpc/assets';
import type { RpcPort } from '../../rpc/createRpc';
import { PdfError } from '../../rpc/types';
import { requestBytes } from './UrlSource';

/** Sent once to each worker. All other messages are RPC messages. */
export interface WorkerSetup {
  /** Null where WebAssembly is disabled. */
  readonly wasmModule: WebAssembly.Module | null;
  readonly fontUrls: Readonly<Record<string, string>>;
  /** The assets of this worker's service. */
  readonly assetUrls: Readonly<Record<string, string>>;
}

interface WorkerConnection {
  readonly port: RpcPort;
  readonly setup: Promise<WorkerSetup>;
  readonly readAsset: Promise<AssetReader>;
}

export function requireWasmModule({ wasmModule }: WorkerSetup): WebAssembly.Module {
  if (!wasmModule) throw new PdfError('WEBASSEMBLY_DISABLED', 'the page has no WebAssembly object');
  return wasmModule;
}

/** Returns the current worker's connection to the engine page. */
export function connectWorker(): WorkerConnection {
  let receiveSetup: (setup: WorkerSetup) => void;
  const setup = new Promise<WorkerSetup>((resolve) => (receiveSetup = resolve));
  const port: RpcPort = {
    postMessage: (message) => self.postMessage(message),
    setListener: (listener) => {
      self.onmessage = ({ data }: MessageEvent<object>) =>
        'wasmModule' in data ? receiveSetup(data as WorkerSetup) : listener(data);
    },
  };
  const readAsset = setup.then<AssetReader>(
    ({ assetUrls }) =>
      (name) =>
        requestBytes(assetUrls[name]),
  );
  return { port, setup, readAsset };
}
