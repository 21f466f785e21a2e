import { AbortError } from '../domain/task';
import type { ServiceCallOptions } from './PdfEngine';
import type { CallbackApi } from './rpc/engineApi';

interface RunningCall extends ServiceCallOptions<unknown> {
  /** The latest error of a callback, whose type serialisation does not preserve. */
  callbackError?: unknown;
}

/** Routes a worker's callbacks to the caller of its request. */
export class ServiceCallbacks implements CallbackApi {
  private readonly callsByRequestId = new Map<number, RunningCall>();

  async serveCallbacks<Result>(
    requestId: number,
    call: RunningCall,
    startCall: () => Promise<Result>,
  ): Promise<Result> {
    this.callsByRequestId.set(requestId, call);
    try {
      return await startCall();
    } catch (error) {
      throw call.callbackError ?? error;
    } finally {
      this.callsByRequestId.delete(requestId);
    }
  }

  async invokeCallback(requestId: number, name: string, args: unknown[]): Promise<unknown> {
    const call = this.callsByRequestId.get(requestId);
    if (!call || call.signal?.aborted) throw new AbortError();
    try {
      return await (call.callbacks as Record<string, (...args: unknown[]) => unknown>)[name](
        ...args,
      );
    } catch (error) {
      call.callbackError = error;
      throw error;
    }
  }
}
