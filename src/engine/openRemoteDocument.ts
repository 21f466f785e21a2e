import type { Form } from '../domain/forms/formField';
import type { PdfDocument, RemoteReadMethods, RequestOptions } from './PdfDocument';
import { READ_METHODS, type ReadCall, type ReadMethodOptions } from './rpc/readMethods';
import type { RecognisedPage, RecognitionRequest } from './rpc/recognitionMethods';
import type { PdfSource, RequestPriority } from './rpc/types';

interface DocumentTransport {
  sendCall(call: ReadCall, priority: RequestPriority, signal?: AbortSignal): Promise<unknown>;
  readForm(source: PdfSource): Promise<Form>;
  recognisePage(request: RecognitionRequest, signal?: AbortSignal): Promise<RecognisedPage>;
  close(): void;
}

function toParameters(names: readonly string[] | undefined, args: unknown[]): unknown {
  if (!names) return args[0];
  if (names.length === 0) return null;
  return Object.fromEntries(names.map((name, index) => [name, args[index]]));
}

function createRemoteMethods(transport: DocumentTransport): RemoteReadMethods {
  const entries = Object.entries<ReadMethodOptions>(READ_METHODS).map(
    ([method, { argumentNames, priority }]) => [
      method,
      (...args: unknown[]): Promise<unknown> => {
        const call = { method, parameters: toParameters(argumentNames, args) } as ReadCall;
        const options = args[argumentNames?.length ?? 1] as RequestOptions | undefined;
        return transport.sendCall(call, options?.priority ?? priority, options?.signal);
      },
    ],
  );
  return Object.fromEntries(entries) as RemoteReadMethods;
}

/** Opens the file at `path` and maps each `PdfDocument` method to a call on `transport`. */
export async function openRemoteDocument(
  path: string,
  knownPageCount: number | undefined,
  transport: DocumentTransport,
): Promise<PdfDocument> {
  const { getInfo, ...methods } = createRemoteMethods(transport);
  const infoRequest = getInfo();
  infoRequest.catch(() => {
    // With `knownPageCount`, the caller closes the document, and each of its calls rejects too.
    if (knownPageCount === undefined) transport.close();
  });
  const info =
    knownPageCount === undefined
      ? await infoRequest
      : { pageCount: knownPageCount, acceptedPassword: null };
  const source = { path, password: info.acceptedPassword };
  return {
    ...methods,
    pageCount: info.pageCount,
    source,
    getFormInfo: () => infoRequest,
    readForm: () => transport.readForm(source),
    recognisePage: (request, signal) => transport.recognisePage({ ...request, source }, signal),
    close: () => transport.close(),
  };
}
