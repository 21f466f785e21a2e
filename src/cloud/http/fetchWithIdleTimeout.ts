import { DecodeUTF8 } from 'fflate';
import { AbortError, throwIfAborted } from '../../domain/task';
import type { FetchFunction } from '../../platform/CloudPlatform';
import { CloudError } from '../CloudError';
import type { HttpResponse, ResponseHead } from './response';

export interface HttpRequest {
  readonly url: string;
  /** Defaults to GET. */
  readonly method?: 'POST' | 'PUT' | 'DELETE';
  readonly headers?: Readonly<Record<string, string>>;
  readonly json?: unknown;
  readonly body?: string | Uint8Array;
  readonly signal?: AbortSignal;
  /** The URL carries its own credentials, and its server rejects a bearer token. */
  readonly isPreauthenticated?: boolean;
  /** The server accepts only a token that was issued for this origin. */
  readonly resourceOrigin?: string;
  /** The statuses that the caller handles, besides success. */
  readonly acceptedStatuses?: readonly number[];
  /** Multiplies the idle timeout, for a large body: `fetch` reports no upload progress. */
  readonly timeoutFactor?: number;
  /** Returns the consumer of a 200 or 206 response's body, which then is not in `HttpResponse.text`. */
  readonly openBody?: (head: ResponseHead) => (chunk: Uint8Array) => Promise<void>;
}

function buildHeaders({ headers, json, body }: HttpRequest): Record<string, string> {
  return {
    // The system's HTTP cache would keep documents and request headers on disk.
    'Cache-Control': 'no-store',
    ...(json !== undefined && { 'Content-Type': 'application/json' }),
    // iOS labels an untyped body as a form.
    ...(body !== undefined && { 'Content-Type': 'application/octet-stream' }),
    ...headers,
  };
}

/** Sends one request. Fails with `TIMEOUT` when nothing arrives for `idleTimeoutMs`. */
export async function fetchWithIdleTimeout(
  fetch: FetchFunction,
  request: HttpRequest,
  idleTimeoutMs: number,
): Promise<HttpResponse> {
  const { url, method = 'GET', json, signal, timeoutFactor = 1, openBody } = request;
  throwIfAborted(signal);
  const timeoutMs = idleTimeoutMs * timeoutFactor;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();

  async function waitForNetwork<Result>(operation: Promise<Result>): Promise<Result> {
    const timer = setTimeout(abortRequest, timeoutMs);
    try {
      return await operation;
    } catch {
      // The cause is dropped because a native error can quote a pre-authenticated URL.
      if (signal?.aborted) throw new AbortError();
      throw controller.signal.aborted
        ? new CloudError('TIMEOUT', `${method} request made no progress for ${timeoutMs} ms`)
        : new CloudError('NETWORK', `${method} request lost its connection`);
    } finally {
      clearTimeout(timer);
    }
  }

  signal?.addEventListener('abort', abortRequest);
  try {
    const { status, headers, body } = await waitForNetwork(
      fetch(url, {
        method,
        headers: buildHeaders(request),
        body:
          json === undefined
            ? (request.body as string | Uint8Array<ArrayBuffer> | undefined)
            : JSON.stringify(json),
        credentials: 'omit',
        signal: controller.signal,
      }),
    );
    const consumeChunk = status === 200 || status === 206 ? openBody?.({ status, headers }) : null;
    let text = '';
    const decoder = new DecodeUTF8((decodedText) => (text += decodedText));
    const reader = body?.getReader();
    while (reader) {
      const { value: chunk } = await waitForNetwork(reader.read());
      if (!chunk) break;
      if (consumeChunk) await consumeChunk(chunk);
      else decoder.push(chunk);
    }
    return { status, headers, text };
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}
