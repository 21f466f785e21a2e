/** Builds write jobs from the database alone, so that pages never shown export like the others. */
import { hasReplies } from '../../domain/comments/threads';
import type { Document, Page } from '../../domain/entities';
import { filterItems, listKindsWithOperation } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { getPageGeometry } from '../../domain/pages/page';
import { SETTINGS } from '../../domain/settings';
import type { PdfSource } from '../../engine/rpc/types';
import type {
  AnnotatedExportPage,
  AnnotatedJob,
  NotebookExportPage,
  NotebookJob,
  PaperExportPage,
} from '../../engine/rpc/writeJob';
import type { Storage } from '../../storage/api/Storage';
import { getImagePaths } from '../getImagePaths';
import { isNotebookIncluded, listLinkedNotebooks, type ExportOptions } from './exportOptions';

type ExportStorage = Pick<Storage, 'files' | 'items' | 'library' | 'pages'>;

async function readPages(
  storage: ExportStorage,
  documentId: string,
): Promise<(Page & { items: PageItem[] })[]> {
  const pages = await storage.pages.listPages(documentId);
  const pagesById = new Map(pages.map((page) => [page.id, { ...page, items: [] as PageItem[] }]));
  for (const item of await storage.items.listDocumentItems(documentId)) {
    if (item.kind === 'redaction')
      throw new TypeError(`document ${documentId} needs runWithRedactions`);
    pagesById.get(item.pageId)?.items.push(item);
  }
  return [...pagesById.values()];
}

function getPaper(page: Page): Omit<NotebookExportPage, 'items'> {
  const { id, paperStyle } = page;
  const geometry = getPageGeometry(page);
  if (!geometry || !paperStyle) throw new TypeError(`page ${id} has no geometry or paperStyle`);
  return { geometry, paperStyle };
}

async function readNotebookPages(
  storage: ExportStorage,
  notebookId: string,
): Promise<NotebookExportPage[]> {
  const pages = await readPages(storage, notebookId);
  return pages.map((page) => ({ ...getPaper(page), items: page.items }));
}

export async function buildNotebookJob(
  storage: ExportStorage,
  notebook: Document,
): Promise<NotebookJob> {
  const storedPages = await storage.pages.listPages(notebook.id);
  const pages = storedPages.map((page) => ({ ...getPaper(page), pageId: page.id }));
  const items = await storage.items.listDocumentItems(
    notebook.id,
    listKindsWithOperation('getFileId'),
  );
  const imagePathsByFileId = await getImagePaths(storage, [{ items }]);
  return { type: 'notebook', title: notebook.name, pages, imagePathsByFileId };
}

function resolveMarkers(
  pageItems: readonly PageItem[],
  pagesByNotebookId: ReadonlyMap<string, NotebookExportPage[]>,
): Pick<AnnotatedExportPage, 'items' | 'insertedPages'> {
  const insertedNotebooks = new Set<NotebookExportPage[]>();
  const replacementsByMarker = new Map<PageItem, PageItem[]>();
  for (const marker of filterItems(pageItems, 'handwrittenInsert')) {
    const notebookPages = pagesByNotebookId.get(marker.linkedNotebookId);
    if (notebookPages) insertedNotebooks.add(notebookPages);
    // A marker without its notebook has no target, so only its note remains.
    else {
      const hasText = marker.noteText || hasReplies(pageItems, marker.id);
      replacementsByMarker.set(marker, hasText ? [{ ...marker, type: 'sticky' }] : []);
    }
  }
  const items = pageItems.flatMap((item) => replacementsByMarker.get(item) ?? item);
  return { items, insertedPages: [...insertedNotebooks].flat() };
}

export async function buildAnnotatedJob(
  storage: ExportStorage & Pick<Storage, 'settings'>,
  documentId: string,
  target: { source: PdfSource; mode: AnnotatedJob['mode'] },
  options: ExportOptions,
): Promise<AnnotatedJob> {
  const pagesByNotebookId = new Map<string, NotebookExportPage[]>();
  for (const link of await listLinkedNotebooks(storage, documentId)) {
    if (!isNotebookIncluded(link, options)) continue;
    pagesByNotebookId.set(link.notebook.id, await readNotebookPages(storage, link.notebook.id));
  }
  const pages: AnnotatedExportPage[] = [];
  const paperPages: PaperExportPage[] = [];
  let pageIndex = -1;
  for (const page of await readPages(storage, documentId)) {
    const content = resolveMarkers(page.items, pagesByNotebookId);
    if (page.paperStyle !== null) {
      paperPages.push({ ...getPaper(page), ...content, precedingPageIndex: pageIndex });
      continue;
    }
    pageIndex = page.pdfPageIndex;
    const { space } = page;
    if (content.items.length > 0 || space) pages.push({ pageIndex, space, ...content });
  }
  const insertedPages = [...pagesByNotebookId.values()].flat();
  const imagePathsByFileId = await getImagePaths(storage, [
    ...pages,
    ...paperPages,
    ...insertedPages,
  ]);
  const userName = storage.settings.getSetting(SETTINGS.userName);
  return { type: 'annotated', ...target, userName, pages, paperPages, imagePathsByFileId };
}
