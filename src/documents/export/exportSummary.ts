import type { Document, Page } from '../../domain/entities';
import type { PageItem } from '../../domain/items/pageItems';
import { getBaseName } from '../../domain/library/names';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import {
  createItemEntries,
  lacksQuotedText,
  needsLayout,
  orderEntries,
  readEmbeddedEntries,
  readNoteItems,
  type EmbeddedNoteSource,
  type NoteEntry,
} from '../notes/noteEntry';
import { PdfPageAdapter } from '../PdfPageAdapter';
import { runWithRedactions } from '../redaction/runWithRedactions';
import { requirePdfSession, reloadDocument, type ExportServices } from './exportDocument';
import { formatSummary, type SummaryPage } from './formatSummary';

/** Returns the entries that have a quote or a note, by page index. */
async function readPageEntries(
  pages: readonly Page[],
  items: readonly PageItem[],
  pdf: EmbeddedNoteSource,
  signal: AbortSignal | undefined,
): Promise<NoteEntry[][]> {
  const indexesById = new Map(pages.map(({ id }, pageIndex) => [id, pageIndex]));
  const entriesByPage = pages.map((): NoteEntry[] => []);
  function addEntries(entries: readonly NoteEntry[]): void {
    for (const entry of entries) {
      const hasText = entry.quotedText || lacksQuotedText(entry) || entry.noteText?.trim();
      if (hasText && entry.pageIndex >= 0) entriesByPage[entry.pageIndex].push(entry);
    }
  }
  addEntries(createItemEntries(items, (pageId) => indexesById.get(pageId) ?? -1));
  await readEmbeddedEntries(pdf, signal, addEntries);
  return entriesByPage;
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

/** Returns a PDF's highlights and notes as Markdown, or null when it has none. */
export async function buildSummary(
  services: ExportServices,
  requestedDocument: Document,
  taskOptions: TaskOptions = {},
): Promise<{ name: string; markdown: string } | null> {
  const document = await reloadDocument(services.storage, requestedDocument);
  const pages = await runWithRedactions(services, [document], taskOptions, (view, options) =>
    listSummaryPages(view, document, options),
  );
  if (pages.length === 0) return null;
  const title = getBaseName(document.name, 'pdf');
  return { name: `${title}.md`, markdown: formatSummary(title, pages) };
}
