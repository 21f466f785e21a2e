import type { Document } from '../../domain/entities';
import { getRectCenter, type Rect } from '../../domain/geometry/geometry';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import { findGlyphOffset } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import { getQuotedText } from '../../domain/text/textSelection';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { Storage } from '../../storage/api/Storage';
import { isTextMarkupType } from '../../editor/annotationTypes';
import { openSession, reloadDocument, type ExportServices } from './exportDocument';
import { formatSummary, type SummaryEntry, type SummaryPage } from './formatSummary';

const PAGE_BATCH_SIZE = 100;

interface Mark extends SummaryEntry {
  readonly rects: readonly Rect[];
  /** True for text markup in an encrypted document, or on a page that only pdf.js decodes. */
  readonly needsQuotedText?: boolean;
}

/** Returns, for each page index, the user's marks and those that other apps left in the file. */
async function listPageMarks(
  storage: Storage,
  documentId: string,
  pdf: PdfDocument,
  signal: AbortSignal | undefined,
): Promise<Mark[][]> {
  const pages = await storage.pages.listPages(documentId);
  const marksByPageId = new Map(pages.map((page) => [page.id, [] as Mark[]]));
  for (const annotation of await storage.items.listDocumentItems(documentId, ['annotation'])) {
    const needsQuotedText = 'quotedText' in annotation && annotation.quotedText === null;
    const mark = { quotedText: null, ...annotation, author: null, needsQuotedText };
    marksByPageId.get(annotation.pageId)?.push(mark);
  }
  for (const box of await storage.items.listDocumentItems(documentId, ['textBox'])) {
    const fields = { rects: [box.rect], noteText: box.text, quotedText: null, author: null };
    marksByPageId.get(box.pageId)?.push({ type: 'freeText', ...fields });
  }
  const pageMarks = [...marksByPageId.values()];
  for (let startIndex = 0; startIndex < pdf.pageCount; startIndex += PAGE_BATCH_SIZE) {
    const count = Math.min(PAGE_BATCH_SIZE, pdf.pageCount - startIndex);
    for (const annotation of await pdf.getEmbeddedAnnotations(startIndex, count, { signal })) {
      const needsQuotedText = isTextMarkupType(annotation.type) && annotation.quotedText === null;
      pageMarks[annotation.pageIndex].push({ ...annotation, needsQuotedText });
    }
  }
  return pageMarks.map((marks) =>
    marks.filter((mark) => mark.quotedText || mark.needsQuotedText || mark.noteText?.trim()),
  );
}

/** Orders marks by their nearest character, so that columns are listed one after the other. */
function buildEntries(marks: readonly Mark[], layout: TextLayout): SummaryEntry[] {
  return marks
    .map((mark) => ({
      ...mark,
      quotedText: mark.needsQuotedText ? getQuotedText(layout, mark.rects) : mark.quotedText,
      textOffset: findGlyphOffset(layout, getRectCenter(mark.rects[0])) ?? 0,
    }))
    .sort(
      (first, second) =>
        first.textOffset - second.textOffset || first.rects[0].y - second.rects[0].y,
    );
}

async function listSummaryPages(
  services: ExportServices,
  document: Document,
  { signal, onProgress }: TaskOptions,
): Promise<SummaryPage[]> {
  const { pdf, textSource, release } = await openSession(services, document);
  try {
    const pageLabels = await pdf.getPageLabels();
    const pageMarks = await listPageMarks(services.storage, document.id, pdf, signal);
    const pages: SummaryPage[] = [];
    for (const [pageIndex, marks] of pageMarks.entries()) {
      if (marks.length === 0) continue;
      throwIfAborted(signal);
      const entries = buildEntries(marks, await textSource.loadLayout(pageIndex));
      pages.push({ pageIndex, pageLabel: pageLabels?.[pageIndex], entries });
      onProgress?.(pageIndex / pageMarks.length);
    }
    return pages;
  } finally {
    release();
  }
}

/** Returns a PDF's highlights and notes as Markdown, or null when it has none. */
export async function buildSummary(
  services: ExportServices,
  requestedDocument: Document,
  taskOptions: TaskOptions = {},
): Promise<{ name: string; markdown: string } | null> {
  const document = await reloadDocument(services.storage, requestedDocument);
  const pages = await listSummaryPages(services, document, taskOptions);
  if (pages.length === 0) return null;
  const title = document.name.replace(/\.pdf$/i, '');
  return { name: `${title}.md`, markdown: formatSummary(title, pages) };
}
