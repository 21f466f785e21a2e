import type { Document, Page } from '../../domain/entities';
import { groupBy } from '../../domain/groupBy';
import type { PageItem } from '../../domain/items/pageItems';
import { getBaseName } from '../../domain/library/names';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { SETTINGS } from '../../domain/settings';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import {
  createPageEntries,
  lacksQuotedText,
  needsLayout,
  orderEntries,
  readEmbeddedBatches,
  readNoteItems,
  type EmbeddedNoteSource,
  type NoteEntry,
} from '../notes/noteEntry';
import { PdfPageAdapter } from '../PdfPageAdapter';
import { runWithRedactions } from '../redaction/runWithRedactions';
import { requirePdfSession, reloadDocument, type ExportServices } from './exportServices';
import { listErasedRegions } from './listErasedRegions';
import { formatSummary, type SummaryPage } from './formatSummary';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from './shareOptions';

function hasText(entry: NoteEntry): boolean {
  const { quotedText, noteText, replies } = entry;
  return !!(quotedText || noteText?.trim()) || lacksQuotedText(entry) || replies.length > 0;
}

/** Returns the entries that have a quote, a note or a reply, by page index. */
async function readPageEntries(
  pages: readonly Page[],
  items: readonly PageItem[],
  pdf: EmbeddedNoteSource,
  signal: AbortSignal | undefined,
): Promise<NoteEntry[][]> {
  const itemsByPageId = groupBy(items, ({ pageId }) => pageId);
  const annotationsByPage: EmbeddedAnnotation[][] = pages.map(() => []);
  await readEmbeddedBatches(pdf, signal, (batch) =>
    batch.forEach((annotations, pageIndex) => (annotationsByPage[pageIndex] = annotations)),
  );
  return pages.map(({ id: pageId }, pageIndex) => {
    const page = { pageId, pageIndex, annotations: annotationsByPage[pageIndex] };
    return createPageEntries({ ...page, items: itemsByPageId.get(pageId) ?? [] }).filter(hasText);
  });
}

async function listSummaryPages(
  services: ExportServices,
  document: Document,
  { signal, onProgress }: TaskOptions,
): Promise<SummaryPage[]> {
  const session = await requirePdfSession(services, document);
  try {
    const storedPages = await services.storage.pages.listPages(document.id);
    const { pdf, textSource } = new PdfPageAdapter(session, storedPages);
    const pageLabels = await pdf.getPageLabels();
    const items = await readNoteItems(services.storage.items, document.id);
    const entriesByPage = await readPageEntries(storedPages, items, pdf, signal);
    const pages: SummaryPage[] = [];
    for (const [pageIndex, pageEntries] of entriesByPage.entries()) {
      if (pageEntries.length === 0) continue;
      throwIfAborted(signal);
      const entries = needsLayout(pageEntries)
        ? orderEntries(pageEntries, await textSource.loadLayout(pageIndex))
        : pageEntries;
      pages.push({ pageIndex, pageLabel: pageLabels?.[pageIndex], entries });
      onProgress?.(pageIndex / entriesByPage.length);
    }
    return pages;
  } finally {
    session.release();
  }
}

/** Returns the highlights and notes on the pages of `options` as Markdown, or null without any. */
export async function buildSummary(
  services: ExportServices,
  requestedDocument: Document,
  options: ShareOptions = DEFAULT_SHARE_OPTIONS,
  taskOptions: TaskOptions = {},
): Promise<{ name: string; markdown: string } | null> {
  const document = await reloadDocument(services.storage, requestedDocument);
  // One session spans the steps, so that a locked file prompts once.
  const session = await requirePdfSession(services, document);
  const allPages = await listErasedRegions(services, document, options, taskOptions.signal)
    .then((erasedRegions) =>
      runWithRedactions(services, [document], { ...taskOptions, erasedRegions }, (view, task) =>
        listSummaryPages(view, document, task),
      ),
    )
    .finally(() => session.release());
  const pages = allPages.filter(
    ({ pageIndex }) => options.pageIndexes?.includes(pageIndex) ?? true,
  );
  if (pages.length === 0) return null;
  const title = getBaseName(document.name, 'pdf');
  const userName = services.storage.settings.getSetting(SETTINGS.userName);
  return { name: `${title}.md`, markdown: formatSummary(title, pages, userName) };
}
