import pRetry from 'p-retry';
import { AbortError } from '../../domain/task';
import type { FetchFunction } from '../../platform/CloudPlatform';
import { CloudError, hasErrorCode, type CloudErrorCode } from '../CloudError';
import { fetchWithIdleTimeout, type HttpRequest } from './fetchWithIdleTimeout';
import { createResponseError, type HttpResponse } from './response';

const MAX_RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
/** A longer `Retry-After` fails the request, so that the user sees an error instead of a stall. */
const MAX_RETRY_AFTER_MS = 300_000;
const SUCCESS_STATUSES = [200, 201, 204, 206];

export interface HttpTiming {
  readonly idleTimeoutMs: number;
  waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void>;
}

export const DEFAULT_HTTP_TIMING: HttpTiming = {
  idleTimeoutMs: 30_000,
  waitForDelay: (delayMs, signal) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, delayMs);
      signal?.addEventListener('abort', () => {
        clearTimeout(timer);
        reject(new AbortError());
      });
    }),
};

export interface AccessTokenSource {
  /** Returns a token other than `rejectedToken`. */
  getAccessToken(resourceOrigin: string | undefined, rejectedToken?: string): Promise<string>;
}

interface RetryOptions {
  readonly signal: AbortSignal | undefined;
  readonly extraCodes?: readonly CloudErrorCode[];
  readonly maxRetryCount?: number;
}

/** Errors whose retries are exhausted. An enclosing retry loop must not multiply them. */
const exhaustedErrors = new WeakSet<Error>();

/** Adds the bearer token, one refresh after a 401, the idle timeout and retries to `fetch`. */
export class HttpClient {
  /** The `Date` header of the latest response. */
  serverTimeMs: number | null = null;

  constructor(
    private readonly fetch: FetchFunction,
    private readonly timing: HttpTiming,
    private readonly tokenSource?: AccessTokenSource,
  ) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.runWithRetries(() => this.sendRequestOnce(request), { signal: request.signal });
  }

  async sendRequestOnce(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.fetchWithAuthorization(request);
    this.serverTimeMs = Date.parse(response.headers.get('Date') ?? '') || null;
    if (
      SUCCESS_STATUSES.includes(response.status) ||
      request.acceptedStatuses?.includes(response.status)
    ) {
      return response;
    }
    if (response.status === 401 && request.isPreauthenticated) {
      throw new CloudError('UNAVAILABLE', 'pre-authenticated URL has expired');
    }
    throw createResponseError(response);
  }

  /** Retries lost connections, throttling, server errors and `extraCodes`. */
  runWithRetries<Result>(
    operation: (isRetry: boolean) => Promise<Result>,
    { signal, extraCodes = [], maxRetryCount = MAX_RETRY_COUNT }: RetryOptions,
  ): Promise<Result> {
    const isRetryable = (error: Error): error is CloudError =>
      error instanceof CloudError &&
      hasErrorCode(error, 'NETWORK', 'UNAVAILABLE', ...extraCodes) &&
      error.retryAfterMs <= MAX_RETRY_AFTER_MS &&
      !exhaustedErrors.has(error);
    return pRetry((attemptNumber) => operation(attemptNumber > 1), {
      retries: maxRetryCount,
      minTimeout: 0,
      shouldRetry: ({ error }) => isRetryable(error),
      onFailedAttempt: async ({ error, retriesLeft, retriesConsumed }) => {
        if (!isRetryable(error)) return;
        const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** retriesConsumed, MAX_BACKOFF_MS);
        const delayMs = Math.max(error.retryAfterMs, backoffMs);
        if (retriesLeft === 0) exhaustedErrors.add(error);
        else await this.timing.waitForDelay(delayMs, signal);
      },
    });
  }

  private async fetchWithAuthorization(request: HttpRequest): Promise<HttpResponse> {
    const { fetch, timing, tokenSource } = this;
    if (!tokenSource || request.isPreauthenticated) {
      return fetchWithIdleTimeout(fetch, request, timing.idleTimeoutMs);
    }
    const fetchWithToken = (token: string): Promise<HttpResponse> => {
      const headers = { ...request.headers, Authorization: `Bearer ${token}` };
      return fetchWithIdleTimeout(fetch, { ...request, headers }, timing.idleTimeoutMs);
    };
    const token = await tokenSource.getAccessToken(request.resourceOrigin);
    const response = await fetchWithToken(token);
    if (response.status !== 401) return response;
    return fetchWithToken(await tokenSource.getAccessToken(request.resourceOrigin, token));
  }
}
