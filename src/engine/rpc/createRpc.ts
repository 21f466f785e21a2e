import { createBirpc, type BirpcReturn } from 'birpc';
import { hasPdfErrorCode, PdfError, type PdfErrorCode } from './types';

export interface RpcPort<Message = unknown> {
  postMessage(message: Message): void;
  setListener(listener: (message: Message) => void): void;
}

export type Rpc<Remote extends object> = BirpcReturn<Remote, object>;

interface SerialisedError {
  readonly code: PdfErrorCode;
  readonly message: string;
}

function serialiseError(error: unknown): SerialisedError {
  return error instanceof PdfError
    ? { code: error.code, message: error.message }
    : { code: 'ENGINE_FAILED', message: String(error) };
}

/** Carries messages as strings, the only type that a WebView's bridge accepts. */
export function createJsonPort(port: RpcPort<string>): RpcPort {
  return {
    postMessage: (message) => port.postMessage(JSON.stringify(message)),
    setListener: (listener) => port.setListener((message) => listener(JSON.parse(message))),
  };
}

/** A remote call rejects with a `PdfError`; any other remote exception has code ENGINE_FAILED. */
export function createRpc<Remote extends object>(port: RpcPort, handlers: object): Rpc<Remote> {
  return createBirpc<Remote, object>(handlers, {
    post: (message: unknown) => port.postMessage(message),
    on: (listener) => port.setListener(listener),
    // birpc keeps a rejection in the field `e`.
    serialize: (message: { e?: unknown }) =>
      message.e ? { ...message, e: serialiseError(message.e) } : message,
    deserialize: (message: { e?: SerialisedError }) =>
      message.e ? { ...message, e: new PdfError(message.e.code, message.e.message) } : message,
    bind: 'functions',
    timeout: -1,
  });
}

/** True for a crash, timeout or termination, after which the same call may succeed. */
export function isEngineFailure(error: unknown): error is PdfError {
  return hasPdfErrorCode(error, 'ENGINE_FAILED');
}
