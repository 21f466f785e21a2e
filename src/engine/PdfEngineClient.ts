import { observable, runInAction } from 'mobx';
import type { Form } from '../domain/forms/formField';
import { AbortError, throwIfAborted } from '../domain/task';
import type { FileSystem } from '../platform/FileSystem';
import { EngineChannel } from './EngineChannel';
import { FileLocator, type FileLease } from './files/FileLocator';
import { OversizedPages } from './files/OversizedPages';
import { openRemoteDocument } from './openRemoteDocument';
import { OutputFile } from './OutputFile';
import type { PdfDocument } from './PdfDocument';
import type { PdfEngine, ServiceCallOptions, WriteOptions } from './PdfEngine';
import type { Rpc } from './rpc/createRpc';
import type { EngineApi } from './rpc/engineApi';
import type { DocumentDescriptor } from './rpc/protocol';
import { getOnlyPageIndex } from './rpc/getOnlyPageIndex';
import type { MethodName, MethodTypes, ServiceName } from './rpc/services';
import { groupStrokeRuns } from './rpc/strokeRuns';
import { hasPdfErrorCode, type PdfSource, type RequestPriority } from './rpc/types';
import type { PagePlanJob, RedactionJob, WriteJob, WriteResult } from './rpc/writeJob';
import type { FileCallbacks, OutputCallbacks } from './rpc/writingMethods';
import { ServiceCallbacks } from './ServiceCallbacks';
import { verifyAllPages } from './verifyAllPages';

interface DocumentLease {
  getDescriptor(): Promise<DocumentDescriptor>;
  release(): void;
}

/**
 * An idle worker starts the first request that it receives. Of the requests that one task makes,
 * these microtasks send the visible ones first, and none that the task has aborted again.
 */
async function deferRequest(priority: RequestPriority): Promise<void> {
  if (priority !== 'visible') await Promise.resolve();
}

/** The app's side of the engine. `PdfEngineMount` hosts the page that serves its requests. */
export class PdfEngineClient implements PdfEngine {
  private nextId = 1;
  private readonly serviceCallbacks = new ServiceCallbacks();
  private readonly files: FileLocator;
  private readonly oversizedPages: OversizedPages;
  private shouldSendAssets = false;
  private readonly currentChannel = observable.box(this.createChannel(), { deep: false });

  constructor(private readonly fileSystem: FileSystem) {
    this.oversizedPages = new OversizedPages(fileSystem);
    this.files = new FileLocator(fileSystem, {
      getChannelId: () => this.channel.channelId,
      probeFileAccess: (url) => this.sendRequest(undefined, (rpc) => rpc.probeFileAccess(url)),
      createBlobUrl: (base64) => this.sendRequest(undefined, (rpc) => rpc.createBlobUrl(base64)),
      revokeBlobUrls: (urls) => this.sendRequest(undefined, (rpc) => rpc.revokeBlobUrls(urls)),
    });
  }

  /** Observable. The first request after a termination replaces it. */
  get channel(): EngineChannel {
    return this.currentChannel.get();
  }

  /** Call it once, at start-up. Until then, workers are assumed to read files by range. */
  async probeHost(): Promise<void> {
    if ((await this.files.probeAccess()) !== 'none') return;
    // The running page was configured with font URLs that its workers cannot read.
    this.shouldSendAssets = true;
    this.channel.close('the workers cannot read files');
    this.replaceClosedChannel();
  }

  async openDocument(source: PdfSource, knownPageCount?: number): Promise<PdfDocument> {
    const documentId = this.nextId++;
    const { getDescriptor, release } = await this.leaseDocument(source, documentId);
    let isClosed = false;
    return openRemoteDocument(source.path, knownPageCount, {
      sendCall: async (call, priority, signal) => {
        await deferRequest(priority);
        return this.sendRequest(signal, async (rpc, requestId) => {
          const document = await getDescriptor();
          if (isClosed || signal?.aborted) throw new AbortError();
          return rpc.readDocument(requestId, { document, call, priority });
        }).catch(async (error: unknown) => {
          const pageIndex = getOnlyPageIndex(call);
          if (pageIndex !== null && hasPdfErrorCode(error, 'STREAM_TOO_LARGE')) {
            await this.oversizedPages.addPage(source, pageIndex);
          }
          throw isClosed ? new AbortError() : error;
        });
      },
      readForm: (openedSource) => this.readFormFields(openedSource),
      recognisePage: (request, signal) =>
        this.serveFiles((callbacks) =>
          this.callService('recognition', 'recognisePage', request, { signal, callbacks }),
        ),
      close: () => {
        isClosed = true;
        release();
        const { channel } = this;
        if (!channel.isClosed) void channel.rpc.closeDocument.asEvent(documentId);
      },
    });
  }

  async callService<Service extends ServiceName, Method extends MethodName<Service>>(
    service: Service,
    method: Method,
    parameters: MethodTypes<Service, Method>['parameters'],
    options: ServiceCallOptions<MethodTypes<Service, Method>['callbacks']> = {},
  ): Promise<MethodTypes<Service, Method>['result']> {
    const { priority = 'visible', signal, callbacks } = options;
    const call = { service, method, parametersJson: JSON.stringify(parameters), priority };
    const result = await this.sendRequest(signal, (rpc, requestId) =>
      this.serviceCallbacks.serveCallbacks(requestId, { callbacks, signal }, () =>
        rpc.callService(requestId, call),
      ),
    );
    return result as MethodTypes<Service, Method>['result'];
  }

  readFormFields(source: PdfSource): Promise<Form> {
    return this.serveFiles((callbacks) =>
      this.callService('writing', 'readFormFields', source, { callbacks }),
    );
  }

  prepareWriter(): void {
    // The write that needs the worker reports a failure.
    void Promise.allSettled([this.callService('writing', 'warmUp', null)]);
  }

  async writePdf(
    job: WriteJob | RedactionJob,
    outputPath: string,
    { signal, onProgress, readPageItems }: WriteOptions = {},
  ): Promise<WriteResult> {
    const output = new OutputFile(this.fileSystem, outputPath);
    const createCallbacks = (fileCallbacks: FileCallbacks): OutputCallbacks => ({
      ...fileCallbacks,
      ...output.callbacks,
      readPageItems: async (pageId) => {
        if (!readPageItems) throw new TypeError(`pageId ${pageId} needs options.readPageItems`);
        return groupStrokeRuns(await readPageItems(pageId));
      },
      reportProgress: async (fraction) => onProgress?.(fraction),
    });
    return output.runWrite(() =>
      this.serveFiles((callbacks) =>
        this.callService('writing', 'writePdf', job, {
          signal,
          callbacks: createCallbacks(callbacks),
        }),
      ),
    );
  }

  async verifyAllPages(job: PagePlanJob, outputPath: string): Promise<void> {
    const protectingSources = job.isInsertion ? job.sources.slice(0, 1) : job.sources;
    const password = protectingSources.find((source) => source.password)?.password ?? null;
    const leases: DocumentLease[] = [];
    try {
      for (const source of [...job.sources, { path: outputPath, password }]) {
        leases.push(await this.leaseDocument(source, this.nextId++));
      }
      await verifyAllPages(job, async (pairs) => {
        const documents = await Promise.all(leases.map((lease) => lease.getDescriptor()));
        await this.callService(
          'writing',
          'comparePages',
          { documents, pairs },
          { priority: 'index' },
        );
      });
    } finally {
      for (const lease of leases) lease.release();
    }
  }

  private createChannel(): EngineChannel {
    const sendAsset = (url: string): Promise<string> => this.files.sendAsset(url);
    return new EngineChannel(
      this.nextId++,
      this.serviceCallbacks,
      this.shouldSendAssets ? sendAsset : undefined,
    );
  }

  private replaceClosedChannel(): void {
    if (this.channel.isClosed) runInAction(() => this.currentChannel.set(this.createChannel()));
  }

  private async leaseDocument(
    { path, password }: PdfSource,
    documentId: number,
  ): Promise<DocumentLease> {
    const [lease] = await Promise.all([
      this.files.leaseFile(path),
      this.oversizedPages.loadMarkers(),
    ]);
    return {
      release: lease.release,
      getDescriptor: async () => ({
        ...(await lease.getLocation()),
        documentId,
        password,
        oversizedPageIndexes: this.oversizedPages.listPageIndexes(path),
      }),
    };
  }

  async serveFiles<Result>(
    startCall: (callbacks: FileCallbacks) => Promise<Result>,
  ): Promise<Result> {
    const leases: Promise<FileLease>[] = [];
    try {
      return await startCall({
        locateFile: async (path) => {
          const lease = this.files.leaseFile(path);
          leases.push(lease);
          return (await lease).getLocation();
        },
      });
    } finally {
      await Promise.allSettled(leases.map(async (lease) => (await lease).release()));
    }
  }

  /** Repeats the request once, on a new engine page, if the page terminates before it replies. */
  private async sendRequest<Result>(
    signal: AbortSignal | undefined,
    startCall: (rpc: Rpc<EngineApi>, requestId: number) => Promise<Result>,
    canRetry = true,
  ): Promise<Result> {
    throwIfAborted(signal);
    this.replaceClosedChannel();
    const { channel } = this;
    const requestId = this.nextId++;
    try {
      return await new Promise<Result>((resolve, reject) => {
        const handleAbort = (): void => {
          if (!channel.isClosed) void channel.rpc.cancelRequest.asEvent(requestId);
          reject(new AbortError());
        };
        void channel
          .monitorCall(startCall(channel.rpc, requestId))
          .then(resolve, reject)
          .finally(() => signal?.removeEventListener('abort', handleAbort));
        signal?.addEventListener('abort', handleAbort);
      });
    } catch (error) {
      if (!canRetry || !channel.isClosed) throw error;
      return this.sendRequest(signal, startCall, false);
    }
  }
}
