import { LRUCache } from 'lru-cache';
import { createRpc, type RpcPort } from '../../rpc/createRpc';
import type { WorkerHostApi } from '../../rpc/engineApi';
import type { DocumentDescriptor } from '../../rpc/protocol';
import type { ReadCall } from '../../rpc/readMethods';
import { createServiceCaller, type ServiceCaller } from '../serveMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { createReadMethods } from './createReadMethods';
import { omitImageData } from '../reader/omitImageData';
import { PageLoader } from '../reader/PageLoader';
import { warmUpReader } from './warmUpReader';

const MAX_OPEN_DOCUMENT_COUNT = 4;

/** The API of a reading worker. It opens a document at the first call that names it. */
export class ReadingService {
  private readonly loaders = new LRUCache<number, PageLoader>({
    max: MAX_OPEN_DOCUMENT_COUNT,
    dispose: (loader) => loader.close(),
  });
  private readonly callService: ServiceCaller;

  constructor(
    port: RpcPort,
    private readonly environment: Promise<WorkerEnvironment>,
  ) {
    this.callService = createServiceCaller(createRpc<WorkerHostApi>(port, this));
  }

  async warmUp(): Promise<void> {
    await warmUpReader(await this.environment);
  }

  /** `isBackground` is the same for all calls to one worker, and promises that none renders. */
  async readDocument(
    document: DocumentDescriptor,
    call: ReadCall,
    isBackground: boolean,
  ): Promise<unknown> {
    const environment = await this.environment;
    let loader = this.loaders.get(document.documentId);
    if (!loader) {
      const source = environment.openSource(document);
      loader = new PageLoader(
        environment.pdfium,
        isBackground ? omitImageData(source) : source,
        document.password,
      );
      this.loaders.set(document.documentId, loader);
    }
    loader.oversizedPageIndexes = document.oversizedPageIndexes ?? [];
    const methods = createReadMethods(loader, environment.encodeImage, (request) =>
      this.callService('layout', 'layoutFieldText', request),
    );
    return methods[call.method](call.parameters as never);
  }

  /** Returns the size of the WebAssembly heap, which never shrinks, if no document remains open. */
  async closeDocument(documentId: number): Promise<{ unusedHeapSizeBytes: number }> {
    const { pdfium } = await this.environment;
    this.loaders.delete(documentId);
    return { unusedHeapSizeBytes: this.loaders.size === 0 ? pdfium.runtime.HEAPU8.length : 0 };
  }
}
