import { removeEmbeddedRanks } from '../../domain/comments/ranks';
import type { Document, Page } from '../../domain/entities';
import { getLocationKey } from '../../domain/forms/findEnteredValue';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { groupBy } from '../../domain/groupBy';
import { filterItems } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { clearQuotes, redactItems } from '../../domain/redaction/redactItems';
import { redactLines } from '../../domain/redaction/redactLines';
import { TextRedactor } from '../../domain/redaction/TextRedactor';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import type { RecognisedLine } from '../../domain/text/recognisedText';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { RedactionJob } from '../../engine/rpc/writeJob';
import { createMemoryStore } from '../../search/createMemoryStore';
import { FileTextSource } from '../../search/FileTextSource';
import type { StoredFile } from '../../storage/api/files';
import type { RedactedPageContent } from '../../storage/api/pages';
import type { Storage } from '../../storage/api/Storage';
import { discardOnFailure } from '../discardOnFailure';
import type { PdfSession, PdfSessions } from '../PdfSessions';
import { buildRedactionJob, type RedactionRequest } from './buildRedactionJob';

export interface RedactionServices {
  readonly storage: Pick<
    Storage,
    'bookmarks' | 'excerpts' | 'files' | 'items' | 'library' | 'pages' | 'settings'
  >;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument' | 'writePdf'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession'>;
  /** Tells the user which pages, by the document's indexes, have become images. */
  reportRasterisedPages?(document: Document, pageIndexes: readonly number[]): Promise<void>;
}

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
  /** Closes `session`, and deletes `file` unless a document has taken it. */
  release(): Promise<void>;
}

type LinesByPdfIndex = ReadonlyMap<number, readonly RecognisedLine[]>;

export async function hasRedactionMarks(
  { items }: Pick<Storage, 'items'>,
  { id, kind }: Document,
): Promise<boolean> {
  return kind === 'pdf' && (await items.listDocumentItems(id, ['redaction'])).length > 0;
}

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

async function writeCopy(
  services: RedactionServices,
  document: Document,
  sourceSession: PdfSession,
  options: RedactionRequest & TaskOptions,
): Promise<RedactedCopy> {
  const { storage, pdfEngine } = services;
  const { signal, onProgress } = options;
  const pages = await storage.pages.listPages(document.id);
  const items = await storage.items.listDocumentItems(document.id);
  const bookmarks = await storage.bookmarks.listBookmarks(document.id);
  const storedItems = groupBy(items, ({ pageId }) => pageId);
  const job = await buildRedactionJob(sourceSession, pages, storedItems, options);
  const lines = await redactRecognisedText(sourceSession, job);
  const texts = new TextRedactor(job.terms);
  const file = await storage.files.createTemporaryFile('pdf');
  const closeController = new AbortController();
  return discardOnFailure(storage, file, async () => {
    const { redaction } = await pdfEngine.writePdf(job, file.path, { signal, onProgress });
    const { rasterisedPageIndexes = [], removedComments = [] } = redaction ?? {};
    const removedRanks = new Map(removedComments);
    const pdf = await pdfEngine.openDocument({ ...job.source, path: file.path });
    closeController.signal.addEventListener('abort', () => pdf.close());
    const remainingItems = groupBy(
      await dropOrphanedValues(items, pages, pdf),
      ({ pageId }) => pageId,
    );
    const labelsByPageId = new Map(bookmarks.map(({ pageId, label }) => [pageId, label]));
    const erasedRectsByPdfIndex = new Map(
      job.pages.map((page) => [page.pageIndex, page.unmarkedRects]),
    );
    const contents = pages.map(({ id: pageId, pdfPageIndex, space }): RedactedPageContent => {
      const oldItems = storedItems.get(pageId) ?? [];
      const ranks = removedRanks.get(pdfPageIndex ?? -1) ?? [];
      const erasedRects = erasedRectsByPdfIndex.get(pdfPageIndex ?? -1) ?? [];
      const pageItems = clearQuotes(
        remainingItems.get(pageId) ?? [],
        erasedRects.flatMap((rect) => splitSourceRect({ space }, rect)),
      );
      const newItems = redactItems(
        ranks.length > 0 ? removeEmbeddedRanks(pageItems, ranks) : pageItems,
        texts,
        { space },
      );
      const label = labelsByPageId.get(pageId);
      return {
        pageId,
        items: newItems,
        hasChangedItems: oldItems.some((item, index) => item !== newItems[index]),
        recognisedLines: lines.get(pdfPageIndex ?? -1) ?? null,
        bookmarkLabel: label === undefined ? null : texts.redactQuote(label),
      };
    });
    throwIfAborted(signal);
    const rasterisedIndexes = pages.flatMap(({ pdfPageIndex }, index) =>
      rasterisedPageIndexes.includes(pdfPageIndex ?? -1) ? index : [],
    );
    if (rasterisedIndexes.length > 0)
      await services.reportRasterisedPages?.(document, rasterisedIndexes);
    const keptIds = new Set(contents.flatMap((content) => content.items).map(({ id }) => id));
    const isRemoved = ({ id, kind }: PageItem): boolean =>
      kind !== 'redaction' && kind !== 'excerptAnchor' && !keptIds.has(id);
    return {
      document: { ...document, fileId: file.id },
      file,
      session: createSession(pdf, lines, closeController.signal),
      pages: contents,
      texts,
      removedItemCount: items.filter(isRemoved).length,
      release: async () => {
        closeController.abort();
        await storage.files.discardTemporaryFile(file);
      },
    };
  }).catch((error: unknown) => {
    closeController.abort();
    throw error;
  });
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
