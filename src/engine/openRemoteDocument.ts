import type { PdfDocument, RequestOptions } from './PdfDocument';
import type { ReadCall, ReadMethod, ReadMethods, ReadResult } from './rpc/readMethods';

interface DocumentTransport {
  sendCall(call: ReadCall, options?: RequestOptions): Promise<unknown>;
  close(): void;
}

/** Opens the file at `path` and maps each `PdfDocument` method to a call on `transport`. */
export async function openRemoteDocument(
  path: string,
  knownPageCount: number | undefined,
  transport: DocumentTransport,
): Promise<PdfDocument> {
  function callMethod<Method extends ReadMethod>(
    method: Method,
    parameters: Parameters<ReadMethods[Method]>[0],
    options?: RequestOptions,
  ): Promise<ReadResult<Method>> {
    const call = { method, parameters } as ReadCall;
    return transport.sendCall(call, options) as Promise<ReadResult<Method>>;
  }

  const infoRequest = callMethod('getInfo', null);
  infoRequest.catch(() => {
    // With `knownPageCount`, the caller closes the document, and each of its calls rejects too.
    if (knownPageCount === undefined) transport.close();
  });
  const info =
    knownPageCount === undefined
      ? await infoRequest
      : { pageCount: knownPageCount, acceptedPassword: null };
  return {
    pageCount: info.pageCount,
    source: { path, password: info.acceptedPassword },
    getFormInfo: () => infoRequest,
    getAttachmentNames: () => callMethod('getAttachmentNames', null),
    getPageGeometries: (startIndex, count, options) =>
      callMethod('getPageGeometries', { startIndex, count }, options),
    getDarkRegions: (pageIndex, options) => callMethod('getDarkRegions', { pageIndex }, options),
    renderTile: (request, options) => callMethod('renderTile', request, options),
    renderThumbnail: (pageIndex, maxSidePx, options) =>
      callMethod('renderThumbnail', { pageIndex, maxSidePx }, options),
    extractPageTexts: (startIndex, count, options) =>
      callMethod('getPageTexts', { startIndex, count }, options),
    getTextLayout: (pageIndex, options) => callMethod('getTextLayout', { pageIndex }, options),
    getOutline: () => callMethod('getOutline', null, { priority: 'prefetch' }),
    getPageLabels: () => callMethod('getPageLabels', null, { priority: 'prefetch' }),
    getLinks: (pageIndex, options) => callMethod('getLinks', { pageIndex }, options),
    getEmbeddedAnnotations: (startIndex, count, options) =>
      callMethod('getEmbeddedAnnotations', { startIndex, count }, options),
    close: () => transport.close(),
  };
}
