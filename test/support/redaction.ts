/** Marks and redacts documents of a real library, with the real engine. */
import { PdfPageAdapter } from '../../src/documents/PdfPageAdapter';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { applyRedactions } from '../../src/documents/redaction/applyRedactions';
import type { Document } from '../../src/domain/entities';
import type { Rect } from '../../src/domain/geometry/geometry';
import type { PageItem, RedactionMark } from '../../src/domain/items/pageItems';
import { foldText } from '../../src/domain/text/foldText';
import { findMatchRects } from '../../src/domain/text/pageText';
import { buildItemBase } from '../fixtures/sampleLibrary';
import { createNodeEngine } from './nodeEngine';
import { createTestStorage } from './testStorage';

export function buildAreaMark(pageId: string, rect: Rect): RedactionMark {
  const rects = [{ ...rect, rotation: 0 as const }];
  return { kind: 'redaction', ...buildItemBase(pageId), origin: 'area', rects, quotedText: null };
}

export async function createRedactionHarness(
  password: string | null = null,
  overrideEnvironment?: Parameters<typeof createNodeEngine>[1],
) {
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const pdfEngine = createNodeEngine(fileSystem, overrideEnvironment);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verify) => verify(password ?? ''));
  const rasterisedIndexes: number[] = [];
  const services = {
    ...{ storage, fileSystem, pdfEngine, pdfSessions },
    reportRasterisedPages: async (_: Document, pageIndexes: readonly number[]) =>
      void rasterisedIndexes.push(...pageIndexes),
  };
  const readBytes = async ({ fileId }: Document) =>
    fileSystem.readFile(await storage.files.getFilePath(fileId!));

  /** The session stays open, as it does in a tab. */
  async function openPdf(bytes: Uint8Array, pageCount = 1, name = 'A.pdf') {
    const document = await addPdf(bytes, { name, pageCount, encrypted: !!password });
    const session = (await pdfSessions.openSession(document))!;
    const pageIds = (await storage.pages.listPages(document.id)).map(({ id }) => id);
    const addItems = (...added: PageItem[]) =>
      storage.items.commitChange(document.id, { added, removed: [] });
    return {
      ...{ document, session, pageIds, addItems },
      markArea: (rect: Rect, pageIndex = 0) => addItems(buildAreaMark(pageIds[pageIndex], rect)),
      /** Marks every hit, and returns the marks. */
      async markQuery(query: string) {
        const pages = await storage.pages.listPages(document.id);
        const { textSource } = new PdfPageAdapter(session, pages);
        const foldedQuery = foldText(query);
        const pageIndexes: number[] = [];
        await textSource.searchPages(foldedQuery, new AbortController().signal, (progress) =>
          pageIndexes.push(...progress.pages.map(({ pageIndex }) => pageIndex)),
        );
        const marks: RedactionMark[] = [];
        for (const pageIndex of pageIndexes) {
          const { blocks } = await textSource.loadPageText(pageIndex);
          for (const rects of findMatchRects(
            await textSource.loadLayout(pageIndex),
            blocks,
            foldedQuery,
          )) {
            const base = buildItemBase(pages[pageIndex].id);
            marks.push({
              kind: 'redaction',
              ...base,
              origin: 'search',
              rects,
              quotedText: foldedQuery,
            });
          }
        }
        await addItems(...marks);
        return marks;
      },
      async applyMarks(shouldKeepAttachments?: boolean) {
        const result = await applyRedactions(services, document, { shouldKeepAttachments });
        return { ...result, bytes: await readBytes(result.document) };
      },
    };
  }
  return { services, storage, fileSystem, rasterisedIndexes, readBytes, openPdf };
}
