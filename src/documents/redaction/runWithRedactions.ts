/** Whatever copies a document runs on services that show it redacted, and so needs no rule of its own. */
import type { Document } from '../../domain/entities';
import type { PageItem } from '../../domain/items/pageItems';
import { redactItemTexts } from '../../domain/redaction/redactItems';
import { AbortError, type TaskOptions } from '../../domain/task';
import type { ItemRepository } from '../../storage/api/items';
import type { RedactionRequest } from './buildRedactionJob';
import { createRedactedCopy, type RedactedCopy } from './createRedactedCopy';
import {
  hasRedactionMarks,
  hasReplacedComments,
  type RedactionServices,
} from './redactionServices';
import { redactExcerpts } from './redactExcerpts';

/** The fraction of the progress that redaction takes, if any document needs it. */
const REDACTION_PROGRESS_FRACTION = 0.6;

export interface RedactionChoiceServices {
  readonly storage: Pick<RedactionServices['storage'], 'items'>;
  /** Resolves to true for the redacted copy, and to null on cancel. Without it, that copy is sent. */
  promptForRedactedCopy?(document: Document): Promise<boolean | null>;
}

/**
 * For a copy that would hold the stored bytes: asks if the document has marks, and resolves to
 * whether the redacted copy must replace them. Rejects with `AbortError` if the user cancels.
 */
export async function shouldSendRedactedCopy(
  services: RedactionChoiceServices,
  document: Document,
): Promise<boolean> {
  if (!(await hasRedactionMarks(services.storage, document))) return false;
  const choice = services.promptForRedactedCopy
    ? await services.promptForRedactedCopy(document)
    : true;
  if (choice === null) throw new AbortError();
  return choice;
}

/** Whether `document` has marks or comments that a copy for `request` must not have. */
export async function needsRedactedCopy(
  { storage }: RedactionChoiceServices,
  document: Document,
  { keepsMarks, omitsReplacedComments }: RedactionRequest,
): Promise<boolean> {
  return (
    (!keepsMarks && (await hasRedactionMarks(storage, document))) ||
    (!!omitsReplacedComments && hasReplacedComments(storage, document))
  );
}

/** Any other document, such as a linked notebook, may quote the redacted text. */
function createItemView(items: ItemRepository, copies: readonly RedactedCopy[]): ItemRepository {
  const itemsByPageId = new Map(
    copies.flatMap(({ pages }) => pages).map((page) => [page.pageId, page.items]),
  );
  const redactTexts = (storedItems: PageItem[]): PageItem[] =>
    copies.reduce((result, { texts }) => redactItemTexts(result, texts), storedItems);
  return {
    ...items,
    listPageItems: async (pageId) =>
      itemsByPageId.get(pageId)?.slice() ?? redactTexts(await items.listPageItems(pageId)),
    async listDocumentItems<Kind extends PageItem['kind']>(
      documentId: string,
      kinds?: readonly Kind[],
    ) {
      const copy = copies.find(({ document }) => document.id === documentId);
      const result =
        copy?.pages.flatMap((page) => page.items) ??
        redactTexts(await items.listDocumentItems(documentId, kinds));
      return result.filter(
        (item): item is Extract<PageItem, { kind: Kind }> =>
          kinds?.includes(item.kind as Kind) ?? true,
      );
    },
  };
}

function createServiceView<Services extends RedactionServices>(
  services: Services,
  copies: readonly RedactedCopy[],
): Services {
  const { storage, pdfSessions } = services;
  const findCopy = (id: string): RedactedCopy | undefined =>
    copies.find(({ document }) => document.id === id);
  const getDocument = async (id: string): Promise<Document | null> =>
    findCopy(id)?.document ?? storage.library.getDocument(id);
  return {
    ...services,
    storage: {
      ...storage,
      items: createItemView(storage.items, copies),
      library: { ...storage.library, getDocument },
    },
    pdfSessions: {
      openSession: async (document: Document) =>
        findCopy(document.id)?.session ?? pdfSessions.openSession(document),
    },
  };
}

/**
 * Runs `runTask` on services in which `documents` have their marks applied: their items, their
 * `fileId` from `library.getDocument`, and their sessions. Of `pdfSessions`, only `openSession`
 * remains. `erasedRegions` are those of the first document.
 */
export async function runWithRedactions<Services extends RedactionServices, Result>(
  storedServices: Services,
  documents: readonly Pick<Document, 'id'>[],
  { signal, onProgress, erasedRegions, ...request }: RedactionRequest & TaskOptions,
  runTask: (
    services: Services,
    options: TaskOptions,
    copies: readonly RedactedCopy[],
  ) => Promise<Result>,
): Promise<Result> {
  const services = redactExcerpts(storedServices);
  const getErasedRegions = (id: string): typeof erasedRegions =>
    id === documents[0].id ? erasedRegions : [];
  const markedDocuments: Document[] = [];
  for (const { id } of documents) {
    const document = await services.storage.library.getDocument(id);
    if (!document) throw new RangeError(`document ${id} does not exist`);
    const needsCopy =
      !!getErasedRegions(id)?.length || (await needsRedactedCopy(services, document, request));
    if (needsCopy) markedDocuments.push(document);
  }
  if (markedDocuments.length === 0) return runTask(services, { signal, onProgress }, []);
  const copies: RedactedCopy[] = [];
  const createOptions = (start: number, length: number): TaskOptions => ({
    signal,
    onProgress: (fraction) => onProgress?.(start + fraction * length),
  });
  try {
    const step = REDACTION_PROGRESS_FRACTION / markedDocuments.length;
    for (const [index, document] of markedDocuments.entries()) {
      copies.push(
        await createRedactedCopy(services, document, {
          ...request,
          erasedRegions: getErasedRegions(document.id),
          ...createOptions(index * step, step),
        }),
      );
    }
    const options = createOptions(REDACTION_PROGRESS_FRACTION, 1 - REDACTION_PROGRESS_FRACTION);
    return await runTask(createServiceView(services, copies), options, copies);
  } finally {
    // The next start deletes a temporary file that is left.
    await Promise.allSettled(copies.map((copy) => copy.release()));
  }
}
