import type { Document, Page } from '../../domain/entities';
import { getLocationKey } from '../../domain/forms/findEnteredValue';
import { groupBy } from '../../domain/groupBy';
import { filterItems } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { excludeLinkedNotebooks } from '../../domain/redaction/redactItems';
import { redactLines } from '../../domain/redaction/redactLines';
import { TextRedactor } from '../../domain/redaction/TextRedactor';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import type { RecognisedLine } from '../../domain/text/recognisedText';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { RedactionJob } from '../../engine/rpc/writeJob';
import { createMemoryStore } from '../../search/createMemoryStore';
import { FileTextSource } from '../../search/FileTextSource';
import type { StoredFile } from '../../storage/api/files';
import type { RedactedPageContent } from '../../storage/api/pages';
import type { PdfSession } from '../PdfSessions';
import type { RedactionRequest } from './buildRedactionJob';
import { CoverResolver } from './CoverResolver';
import type { RedactionServices } from './redactionServices';
import { redactPageItems } from './redactPageItems';
import { redactPictures } from './redactPictures';

/** A PDF and everything that the library holds of its pages, with the redaction marks applied. */
export interface RedactedCopy {
  /** The source, with the ID of `file`. */
  readonly document: Document;
  /** Temporary, and verified. */
  readonly file: StoredFile;
  /** Of `file`. Its `release` does nothing. */
  readonly session: PdfSession;
  /** One for each page of the document, in order. */
  readonly pages: readonly RedactedPageContent[];
  readonly texts: TextRedactor;
  readonly removedItemCount: number;
  /** Closes `session`, and deletes `file` and the redacted pictures unless a document has taken them. */
  release(): Promise<void>;
}

type LinesByPdfIndex = ReadonlyMap<number, readonly RecognisedLine[]>;

async function redactRecognisedText(
  { textSource }: PdfSession,
  job: RedactionJob,
): Promise<LinesByPdfIndex> {
  const linesByPdfIndex = new Map(await textSource.listRecognisedPages());
  for (const { pageIndex, rects, unmarkedRects } of job.pages) {
    const lines = linesByPdfIndex.get(pageIndex);
    if (lines) linesByPdfIndex.set(pageIndex, redactLines(lines, [...rects, ...unmarkedRects]));
  }
  return linesByPdfIndex;
}

function createSession(
  pdf: PdfDocument,
  lines: LinesByPdfIndex,
  closeSignal: AbortSignal,
): PdfSession {
  const textSource = new FileTextSource(pdf, {
    ...createMemoryStore(pdf.pageCount),
    getRecognisedLines: async (pageIndex) => lines.get(pageIndex) ?? [],
    listRecognisedPages: async () => lines,
  });
  return { pdf, source: pdf.source, textSource, closeSignal, release: () => undefined };
}

/** The writer removes every widget of a covered field, and an entered value is removed with them. */
async function dropOrphanedValues(
  items: readonly PageItem[],
  pages: readonly Page[],
  redactedPdf: PdfDocument,
): Promise<readonly PageItem[]> {
  if (filterItems(items, 'formValue').length === 0) return items;
  const pageIdsByPdfIndex = new Map(pages.map(({ id, pdfPageIndex }) => [pdfPageIndex, id]));
  const widgets = (await redactedPdf.readForm()).fields.flatMap((field) => field.widgets);
  const keys = new Set(
    widgets.map(({ pageIndex, rect }) => getLocationKey(pageIdsByPdfIndex.get(pageIndex), rect)),
  );
  return items.filter(
    (item) => item.kind !== 'formValue' || keys.has(getLocationKey(item.pageId, item.rect)),
  );
}

/** A mark, an anchor and the deletion of a comment are no notes of the user's. */
function countRemovedItems(
  items: readonly PageItem[],
  pages: readonly RedactedPageContent[],
): number {
  const keptIds = new Set(pages.flatMap((page) => page.items).map(({ id }) => id));
  return items.filter(
    ({ id, kind }) =>
      !['redaction', 'excerptAnchor', 'embeddedEdit'].includes(kind) && !keptIds.has(id),
  ).length;
}

async function writeCopy(
  services: RedactionServices,
  document: Document,
  sourceSession: PdfSession,
  options: RedactionRequest & TaskOptions,
): Promise<RedactedCopy> {
  const { storage, pdfEngine } = services;
  const { signal, onProgress } = options;
  const pages = await storage.pages.listPages(document.id);
  const allItems = await storage.items.listDocumentItems(document.id);
  const isKeptMark = ({ kind }: PageItem): boolean => !!options.keepsMarks && kind === 'redaction';
  const items = allItems.filter((item) => !isKeptMark(item));
  const keptMarks = groupBy(allItems.filter(isKeptMark), ({ pageId }) => pageId);
  const bookmarks = await storage.bookmarks.listBookmarks(document.id);
  const file = await storage.files.createTemporaryFile('pdf');
  const closeController = new AbortController();
  const temporaryFiles = [file];
  const release = async (): Promise<void> => {
    closeController.abort();
    for (const other of temporaryFiles) await storage.files.discardTemporaryFile(other);
  };
  try {
    const resolver = new CoverResolver(services, sourceSession, pages, items, options);
    const job = await resolver.buildJob();
    const markedItems = resolver.items;
    const { redaction: report } = await pdfEngine.writePdf(job, file.path, { signal, onProgress });
    const storedItems = groupBy(markedItems, ({ pageId }) => pageId);
    const lines = await redactRecognisedText(sourceSession, job);
    const texts = new TextRedactor(job.terms);
    const { rasterisedPageIndexes = [], removedComments = [] } = report ?? {};
    const ranksByPdfIndex = new Map(removedComments);
    const pdf = await pdfEngine.openDocument({ ...job.source, path: file.path });
    closeController.signal.addEventListener('abort', () => pdf.close());
    const hasMarks = filterItems(items, 'redaction').length > 0;
    const remainingItems = groupBy(
      await dropOrphanedValues(
        hasMarks ? excludeLinkedNotebooks(markedItems) : markedItems,
        pages,
        pdf,
      ),
      ({ pageId }) => pageId,
    );
    const labelsByPageId = new Map(bookmarks.map(({ pageId, label }) => [pageId, label]));
    const jobPagesByPdfIndex = new Map(job.pages.map((page) => [page.pageIndex, page]));
    const addFile = (picture: StoredFile): void => void temporaryFiles.push(picture);
    const contents: RedactedPageContent[] = [];
    for (const page of pages) {
      const [pageId, pdfIndex] = [page.id, page.pdfPageIndex ?? -1];
      const pageItems = remainingItems.get(pageId) ?? [];
      const newItems = await redactPageItems(page, pageItems, {
        pdf,
        texts,
        removedRanks: ranksByPdfIndex.get(pdfIndex) ?? [],
        erasedRects: jobPagesByPdfIndex.get(pdfIndex)?.unmarkedRects ?? [],
        pictureFileIds: await redactPictures(services, pageItems, addFile, signal),
      });
      const label = labelsByPageId.get(pageId);
      contents.push({
        pageId,
        items: [...newItems, ...(keptMarks.get(pageId) ?? [])],
        hasChangedItems: !!storedItems.get(pageId)?.some((item, index) => item !== newItems[index]),
        recognisedLines: lines.get(pdfIndex) ?? null,
        bookmarkLabel: label === undefined ? null : texts.redactQuote(label),
      });
    }
    throwIfAborted(signal);
    const rasterisedIndexes = pages.flatMap(({ pdfPageIndex }, index) =>
      rasterisedPageIndexes.includes(pdfPageIndex ?? -1) ? index : [],
    );
    if (rasterisedIndexes.length > 0)
      await services.reportRasterisedPages?.(document, rasterisedIndexes);
    return {
      document: { ...document, fileId: file.id },
      file,
      session: createSession(pdf, lines, closeController.signal),
      pages: contents,
      texts,
      removedItemCount: countRemovedItems(items, contents),
      release,
    };
  } catch (error) {
    await release();
    throw error;
  }
}

/** Prompts for any password, and rejects with `AbortError` if the user declines. */
export async function createRedactedCopy(
  services: RedactionServices,
  document: Document,
  options: RedactionRequest & TaskOptions,
): Promise<RedactedCopy> {
  const session = await services.pdfSessions.openSession(document);
  if (!session) throw new AbortError();
  return writeCopy(services, document, session, options).finally(() => session.release());
}
