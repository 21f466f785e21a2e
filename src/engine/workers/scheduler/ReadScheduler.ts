import { AbortError } from '../../../domain/task';
import { FAILED_PAGE_TEXT } from '../../../domain/text/pageText';
import { isEngineFailure, type Rpc } from '../../rpc/createRpc';
import { getOnlyPageIndex } from '../../rpc/getOnlyPageIndex';
import type { WorkerHostApi } from '../../rpc/engineApi';
import type { ReadRequest } from '../../rpc/protocol';
import {
  READ_METHODS,
  type DocumentInfo,
  type ExtractedLayout,
  type ExtractedPage,
  type PageRange,
  type ReadCall,
} from '../../rpc/readMethods';
import { hasPdfErrorCode, PdfError } from '../../rpc/types';
import { listPageIndexes } from '../listPageIndexes';
import type { ReadingService } from '../reading/ReadingService';
import { createServiceCaller } from '../serveMethods';
import { TextFallback } from '../text/TextFallback';
import {
  PRIORITIES,
  runSpeculatively,
  selectShortestQueue,
  WorkerQueue,
  type WorkerFactory,
} from './WorkerQueue';

const BASE_TIMEOUT_MS = 20_000;
/** Any call may have to open the file, and WebKit then reads all of it. */
const MIN_READ_RATE_BYTES_PER_MS = 4000;
const BACKGROUND_IDLE_TIMEOUT_MS = 5000;
/** A larger file that cannot be read in ranges is held by the render worker only. */
const MAX_DUPLICATED_BUFFER_SIZE_BYTES = 32_000_000;
/** Up to this many page dictionaries take less time to read than a worker takes to start. */
const MAX_FOREGROUND_PAGE_COUNT = 128;
const MAX_UNUSED_HEAP_SIZE_BYTES = 64_000_000;
const INFO_CALL: ReadCall = { method: 'getInfo', parameters: null };
const FAILED_PAGE: ExtractedPage = { pageText: FAILED_PAGE_TEXT, undecodedLayout: null };

type ContentCall = Extract<ReadCall, { method: 'extractPageTexts' | 'getEmbeddedAnnotations' }>;

interface DocumentState {
  info?: DocumentInfo;
  isPageTreeLoaded?: boolean;
  hasRenderedTile?: boolean;
  /** Also for the requests that were already queued when the page failed. */
  oversizedPageIndexes?: readonly number[];
  /** Consecutive crashes and timeouts by method and page. After two, further calls fail at once. */
  readonly failureCounts: Map<string, number>;
  readonly textFallback: TextFallback;
}

function isContentCall(call: ReadCall): call is ContentCall {
  return call.method === 'extractPageTexts' || call.method === 'getEmbeddedAnnotations';
}

function isBackgroundCall(call: ReadCall, { pageCount, bufferedSizeBytes }: DocumentInfo): boolean {
  if (bufferedSizeBytes > MAX_DUPLICATED_BUFFER_SIZE_BYTES) return false;
  const { worker } = READ_METHODS[call.method];
  return worker === 'byPageCount' ? pageCount > MAX_FOREGROUND_PAGE_COUNT : worker === 'background';
}

function needsPageTree(call: ReadCall): boolean {
  if (call.method !== 'getPageGeometries') return call.method === 'getLinks';
  return call.parameters.startIndex + call.parameters.count > MAX_FOREGROUND_PAGE_COUNT;
}

/** Sends single-page calls to the render worker and whole-document work to background workers. */
export class ReadScheduler {
  private readonly renderQueue: WorkerQueue<ReadingService>;
  private readonly backgroundQueues: WorkerQueue<ReadingService>[];
  private readonly documents = new Map<number, DocumentState>();

  /** `handlers` are the functions that the render worker may call. */
  constructor(
    createWorker: WorkerFactory,
    backgroundWorkerCount: number,
    private readonly handlers: WorkerHostApi,
  ) {
    this.renderQueue = new WorkerQueue({ createWorker, handlers });
    this.backgroundQueues = Array.from(
      { length: backgroundWorkerCount },
      () => new WorkerQueue({ createWorker, idleTimeoutMs: BACKGROUND_IDLE_TIMEOUT_MS }),
    );
    runSpeculatively(
      this.renderQueue.runCall((rpc) => rpc.warmUp(), { timeoutMs: BASE_TIMEOUT_MS }),
    );
  }

  private get queues(): WorkerQueue<ReadingService>[] {
    return [this.renderQueue, ...this.backgroundQueues];
  }

  async readDocument(request: ReadRequest, signal: AbortSignal): Promise<unknown> {
    const { document, call } = request;
    const state: DocumentState = this.documents.get(document.documentId) ?? {
      failureCounts: new Map(),
      textFallback: new TextFallback(createServiceCaller(this.handlers)),
    };
    this.documents.set(document.documentId, state);
    if (needsPageTree(call)) await this.loadPageTree(request, signal, state);
    if (call.parameters && 'pageIndex' in call.parameters) {
      const callKey = `${call.method} of pageIndex ${call.parameters.pageIndex}`;
      const result = await this.readPage(request, signal, state, callKey);
      if (call.method === 'renderTile' && !state.hasRenderedTile) {
        // The document is being read, so a jump to a distant page may follow.
        state.hasRenderedTile = true;
        const { priority } = READ_METHODS.preloadPageTree;
        runSpeculatively(this.loadPageTree({ ...request, priority }, signal, state));
      }
      if (call.method !== 'getTextLayout') return result;
      return state.textFallback.completeLayout(
        request,
        call.parameters.pageIndex,
        result as ExtractedLayout,
      );
    }

    const infoRequest = { ...request, call: INFO_CALL };
    state.info ??= (await this.runRequest(this.renderQueue, infoRequest, signal)) as DocumentInfo;
    if (call.method === 'getInfo') return state.info;
    const queue = isBackgroundCall(call, state.info)
      ? selectShortestQueue(this.backgroundQueues)
      : this.renderQueue;
    if (!isContentCall(call)) return this.runRequest(queue, request, signal);
    const { pageCount } = state.info;
    const content = await this.readContent(queue, { ...request, call }, signal, pageCount);
    if (call.method !== 'extractPageTexts') return content;
    const { startIndex } = call.parameters;
    return state.textFallback.completePages(request, startIndex, content as ExtractedPage[]);
  }

  async closeDocument(documentId: number): Promise<void> {
    this.documents.get(documentId)?.textFallback.stopDecoding();
    this.documents.delete(documentId);
    const options = { timeoutMs: BASE_TIMEOUT_MS, priority: PRIORITIES.visible };
    const closeInWorker = (queue: WorkerQueue<ReadingService>): Promise<void> =>
      queue.runCall(async (rpc) => {
        const { unusedHeapSizeBytes } = await rpc.closeDocument(documentId);
        if (unusedHeapSizeBytes > MAX_UNUSED_HEAP_SIZE_BYTES) queue.stopWorker();
      }, options);
    await Promise.all(this.queues.filter((queue) => queue.hasWorker).map(closeInWorker));
  }

  /** Tiles still render meanwhile. */
  pauseBackgroundWork(resumption: Promise<unknown>): void {
    for (const queue of this.backgroundQueues) queue.pauseUntil(resumption);
  }

  private runRequest(
    queue: WorkerQueue<ReadingService>,
    { document, call, priority }: ReadRequest,
    signal: AbortSignal,
    wrapCall = (sendCall: () => Promise<unknown>): Promise<unknown> => sendCall(),
  ): Promise<unknown> {
    const state = this.documents.get(document.documentId);
    const listOversizedPages = (): readonly number[] =>
      state?.oversizedPageIndexes ?? document.oversizedPageIndexes ?? [];
    const sendCall = (rpc: Rpc<ReadingService>): Promise<unknown> => {
      // A worker would open a closed document again and never release it.
      if (!this.documents.has(document.documentId)) throw new AbortError();
      const descriptor = { ...document, oversizedPageIndexes: listOversizedPages() };
      return wrapCall(() => rpc.readDocument(descriptor, call, queue !== this.renderQueue));
    };
    const recordOversizedPage = (error: unknown): void => {
      const pageIndex = getOnlyPageIndex(call);
      if (state && pageIndex !== null && hasPdfErrorCode(error, 'STREAM_TOO_LARGE')) {
        state.oversizedPageIndexes = [...new Set([...listOversizedPages(), pageIndex])];
      }
    };
    return queue.runCall(sendCall, {
      timeoutMs: BASE_TIMEOUT_MS + Math.round(document.sizeBytes / MIN_READ_RATE_BYTES_PER_MS),
      priority: PRIORITIES[priority],
      signal,
      onError: recordOversizedPage,
    });
  }

  /** Loads in slices, between which tiles render. */
  private async loadPageTree(
    request: ReadRequest,
    signal: AbortSignal,
    state: DocumentState,
  ): Promise<void> {
    const call: ReadCall = { method: 'preloadPageTree', parameters: null };
    while (!state.isPageTreeLoaded) {
      state.isPageTreeLoaded = (await this.runRequest(
        this.renderQueue,
        { ...request, call },
        signal,
      )) as boolean;
    }
  }

  private async readPage(
    request: ReadRequest,
    signal: AbortSignal,
    { failureCounts }: DocumentState,
    callKey: string,
  ): Promise<unknown> {
    const countFailures = async (sendCall: () => Promise<unknown>): Promise<unknown> => {
      const failureCount = failureCounts.get(callKey) ?? 0;
      if (failureCount >= 2) throw new PdfError('PAGE_FAILED', `${callKey} failed twice`);
      try {
        const result = await sendCall();
        failureCounts.delete(callKey);
        return result;
      } catch (error) {
        if (isEngineFailure(error)) failureCounts.set(callKey, failureCount + 1);
        throw error;
      }
    };
    try {
      return await this.runRequest(this.renderQueue, request, signal, countFailures);
    } catch (error) {
      if (!isEngineFailure(error)) throw error;
      throw new PdfError('PAGE_FAILED', `${callKey} failed twice: ${error.message}`);
    }
  }

  /** Reads page by page where tiles share the worker, and to isolate a page that fails. */
  private async readContent(
    queue: WorkerQueue<ReadingService>,
    request: ReadRequest & { call: ContentCall },
    signal: AbortSignal,
    pageCount: number,
  ): Promise<unknown> {
    const { method, parameters } = request.call;
    const readRange = (range: PageRange): Promise<unknown> =>
      this.runRequest(queue, { ...request, call: { method, parameters: range } }, signal).catch(
        (error: unknown) => {
          if (error instanceof PdfError) return null;
          throw error;
        },
      );
    const batchResult = queue === this.renderQueue ? null : await readRange(parameters);
    if (batchResult) return batchResult;

    // Throws if the file itself is unreadable, which must not be reported as failed pages.
    await this.runRequest(queue, { ...request, call: INFO_CALL }, signal);
    const pageResults = await Promise.all(
      listPageIndexes(parameters, pageCount).map((startIndex) =>
        readRange({ startIndex, count: 1 }),
      ),
    );
    return pageResults.flatMap(
      (result) => result ?? (method === 'extractPageTexts' ? [FAILED_PAGE] : []),
    );
  }
}
