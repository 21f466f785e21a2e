import { observable, runInAction } from 'mobx';
import type { FormField } from '../domain/forms/formField';
import { MAX_EDIT_SIZE_BYTES, MAX_IMPORT_SIZE_BYTES } from '../domain/limits';
import type { PageItem } from '../domain/pageItems';
import { AbortError, throwIfAborted } from '../domain/task';
import type { FileSystem } from '../platform/FileSystem';
import { EngineChannel } from './EngineChannel';
import { openRemoteDocument } from './openRemoteDocument';
import { OutputFile, type OutputFileSystem } from './OutputFile';
import type { PdfDocument } from './PdfDocument';
import type { PdfEngine, ServiceCallOptions, WriteOptions } from './PdfEngine';
import type { Rpc } from './rpc/createRpc';
import type { CallbackApi, EngineApi, FileLocation, WriteCallbacks } from './rpc/protocol';
import type { MethodName, MethodTypes, ServiceName } from './rpc/services';
import { PdfError, type PdfSource, type RequestPriority } from './rpc/types';
import type { WriteJob } from './rpc/writeJob';
import { ServiceCallbacks } from './ServiceCallbacks';

export type EngineFileSystem = OutputFileSystem & Pick<FileSystem, 'getFileSize' | 'getFileUrl'>;

interface ActiveWrite extends WriteOptions {
  readonly output: OutputFile;
  /** The ID of the current attempt. */
  requestId?: number;
  /** The error of `readPageItems`, whose type is lost on its way through the engine. */
  readError?: unknown;
}

async function readPageItems(write: ActiveWrite, pageId: string): Promise<PageItem[]> {
  try {
    if (!write.readPageItems) throw new TypeError(`pageId ${pageId} needs options.readPageItems`);
    return await write.readPageItems(pageId);
  } catch (error) {
    write.readError = error;
    throw error;
  }
}

function getJobSources(job: WriteJob): readonly PdfSource[] {
  if ('sources' in job) return job.sources;
  return 'source' in job ? [job.source] : [];
}

function checkSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new PdfError('FILE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${maxSizeBytes}`);
  }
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
  private readonly activeWrites = new Set<ActiveWrite>();
  private readonly serviceCallbacks = new ServiceCallbacks();
  private readonly callbacks: WriteCallbacks & CallbackApi = {
    invokeCallback: (...args) => this.serviceCallbacks.invokeCallback(...args),
    locateFile: (path) => this.locateFile(path),
    readPageItems: (requestId, pageId) => readPageItems(this.getWrite(requestId), pageId),
    reportProgress: (requestId, fraction) => this.getWrite(requestId).onProgress?.(fraction),
    startOutput: (requestId, prefixPath) => this.getWrite(requestId).output.start(prefixPath),
    appendOutput: (requestId, base64) => this.getWrite(requestId).output.appendBase64(base64),
  };
  private readonly currentChannel = observable.box(this.createChannel(), { deep: false });

  constructor(private readonly fileSystem: EngineFileSystem) {}

  /** Observable. The first request after a termination replaces it. */
  get channel(): EngineChannel {
    return this.currentChannel.get();
  }

  async openDocument({ path, password }: PdfSource, knownPageCount?: number): Promise<PdfDocument> {
    const location = await this.locateFile(path);
    checkSizeLimit(location.sizeBytes, MAX_IMPORT_SIZE_BYTES);
    const document = { ...location, documentId: this.nextId++, password };
    let isClosed = false;
    return openRemoteDocument(path, knownPageCount, {
      sendCall: async (call, { priority = 'visible', signal } = {}) => {
        await deferRequest(priority);
        return this.sendRequest(signal, (rpc, requestId) => {
          if (isClosed) throw new AbortError();
          return rpc.readDocument(requestId, { document, call, priority });
        }).catch((error: unknown) => {
          throw isClosed ? new AbortError() : error;
        });
      },
      close: () => {
        isClosed = true;
        const { channel } = this;
        if (!channel.isClosed) void channel.rpc.closeDocument.asEvent(document.documentId);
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

  async readFormFields(source: PdfSource): Promise<FormField[]> {
    checkSizeLimit((await this.locateFile(source.path)).sizeBytes, MAX_EDIT_SIZE_BYTES);
    return this.sendRequest(undefined, (rpc, requestId) => rpc.readFormFields(requestId, source));
  }

  prepareWriter(): void {
    if (!this.channel.isClosed) void this.channel.rpc.prepareWriter.asEvent();
  }

  async writePdf(
    job: WriteJob,
    outputPath: string,
    options: WriteOptions = {},
  ): Promise<{ pageCount: number }> {
    const inputs = await Promise.all(getJobSources(job).map(({ path }) => this.locateFile(path)));
    const inputSizeBytes = inputs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    checkSizeLimit(inputSizeBytes, MAX_EDIT_SIZE_BYTES);

    const request = { jobJson: JSON.stringify(job), inputSizeBytes };
    const write: ActiveWrite = { ...options, output: new OutputFile(this.fileSystem, outputPath) };
    this.activeWrites.add(write);
    try {
      const result = await this.sendRequest(options.signal, (rpc, requestId) => {
        write.requestId = requestId;
        return rpc.writePdf(requestId, request);
      }).finally(() => this.activeWrites.delete(write));
      await write.output.finish();
      return result;
    } catch (error) {
      await write.output.discard();
      throw write.readError ?? error;
    }
  }

  private createChannel(): EngineChannel {
    return new EngineChannel(this.nextId++, this.callbacks);
  }

  private getWrite(requestId: number): ActiveWrite {
    const write = [...this.activeWrites].find((candidate) => candidate.requestId === requestId);
    if (!write) throw new AbortError();
    return write;
  }

  private async locateFile(path: string): Promise<FileLocation> {
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes === null) throw new PdfError('DAMAGED', `path ${path} does not exist`);
    if (sizeBytes === 0) throw new PdfError('EMPTY_FILE', `path ${path} has 0 bytes`);
    return { url: await this.fileSystem.getFileUrl(path), sizeBytes };
  }

  /** Repeats the request once, on a new engine page, if the page terminates before it replies. */
  private async sendRequest<Result>(
    signal: AbortSignal | undefined,
    startCall: (rpc: Rpc<EngineApi>, requestId: number) => Promise<Result>,
    canRetry = true,
  ): Promise<Result> {
    throwIfAborted(signal);
    if (this.channel.isClosed) runInAction(() => this.currentChannel.set(this.createChannel()));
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
