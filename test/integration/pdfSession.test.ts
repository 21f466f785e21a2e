import { when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { loadThumbnail } from '../../src/features/pdfSession/loadThumbnail';
import { PdfSessions, type PdfSession } from '../../src/documents/PdfSessions';
import { startLibraryIndexing } from '../../src/features/pdfSession/startLibraryIndexing';
import type { PasswordPrompt } from '../../src/documents/unlockPdf';
import { PageCache } from '../../src/features/reader/PageCache';
import { SearchStore } from '../../src/features/reader/search/SearchStore';
import type { PdfEngine } from '../../src/pdf/PdfEngine';
import { createPdf } from '../fixtures/pdf';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';

const PASSWORD = 'pässwörd';
const { signal } = new AbortController();

async function createServices() {
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const nodeEngine = createNodeEngine(fileSystem);
  const onExtract = vi.fn<(startIndex: number, count: number) => unknown>();
  const pdfEngine: Pick<PdfEngine, 'openDocument'> = {
    async openDocument(source) {
      const pdf = await nodeEngine.openDocument(source);
      return {
        ...pdf,
        async getPageTexts(startIndex, count) {
          await onExtract(startIndex, count);
          return pdf.getPageTexts(startIndex, count);
        },
      };
    },
  };
  const showPrompt = vi.fn<PasswordPrompt>((_, verifyPassword) => verifyPassword(PASSWORD));
  const pdfSessions = new PdfSessions(storage, pdfEngine, showPrompt);
  return {
    storage,
    pdfEngine,
    pdfSessions,
    showPrompt,
    onExtract,
    countExtractedPages: () => onExtract.mock.calls.reduce((sum, [, count]) => sum + count, 0),
    addPlainPdf: async (linesByPage: string[][]) =>
      addPdf(await createPdf({ pages: linesByPage.map((lines) => ({ lines })) }), {
        pageCount: linesByPage.length,
      }),
    addEncryptedPdf: async () =>
      addPdf(await createPdf({ pages: 2, password: PASSWORD }), { pageCount: 0, encrypted: true }),
  };
}

function createSearchStore({ pdf, textIndex }: PdfSession, currentPageIndex = 0) {
  const navigation = { currentPageIndex, revealRect: vi.fn(async () => {}) };
  const textLayouts = new PageCache(4, (pageIndex) => pdf.getTextLayout(pageIndex));
  const search = new SearchStore(textIndex, textLayouts, navigation, (error) =>
    expect.unreachable(String(error)),
  );
  async function runSearch(query: string) {
    search.setQuery(query);
    await when(() => search.results!.status !== 'searching');
    return search.results!;
  }
  return { search, navigation, runSearch };
}

const createNumberedPages = (pageCount: number) =>
  Array.from({ length: pageCount }, (_, pageIndex) => [`Sheet ${pageIndex} sheet`]);

describe('PdfSessions', () => {
  it('asks for a password once while any session is open, and again after the last release', async () => {
    const { pdfSessions, showPrompt, storage, addEncryptedPdf } = await createServices();
    const document = await addEncryptedPdf();
    const [first, second] = await Promise.all([
      pdfSessions.open(document),
      pdfSessions.open(document),
    ]);
    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(await storage.pages.listPages(document.id)).toHaveLength(2);
    first!.release();
    first!.release();
    expect(await second!.pdf.getPageTexts(0, 1)).toEqual(['Page 1']);
    second!.release();
    expect(second!.closeSignal.aborted).toBe(true);

    showPrompt.mockImplementationOnce(async (_, verifyPassword) =>
      expect(await verifyPassword('wrong')).toBe(false),
    );
    expect(await pdfSessions.open(document)).toBeNull();
    expect(pdfSessions.sessionCount).toBe(0);
  });

  it('caches neither text nor thumbnails of an encrypted PDF', async () => {
    const services = await createServices();
    const { pdfSessions, storage } = services;
    const request = { document: await services.addEncryptedPdf(), pageIndex: 0, sizePx: 64 };
    expect(await loadThumbnail(services, request, signal)).toBeNull();
    expect(services.showPrompt).not.toHaveBeenCalled();

    const session = (await pdfSessions.open(request.document))!;
    expect((await createSearchStore(session).runSearch('page')).hitCount).toBe(2);
    expect((await loadThumbnail(services, request, signal))?.uri).toMatch(/^data:image/);
    expect(await storage.pageTexts.hasText(request.document.id)).toBe(false);
    expect(await storage.thumbnails.getThumbnail(request)).toBeNull();
  });
});

describe('SearchStore', () => {
  it('streams hits, drops a replaced query and extracts each page once', async () => {
    const { pdfSessions, addPlainPdf, onExtract, countExtractedPages } = await createServices();
    const document = await addPlainPdf(createNumberedPages(70));
    const session = (await pdfSessions.open(document))!;
    const { search, runSearch } = createSearchStore(session);
    const barrier = Promise.withResolvers<void>();
    onExtract.mockImplementation((startIndex) => startIndex > 0 && barrier.promise);
    search.setQuery('sheet');
    const replacedResults = search.results!;
    await when(() => replacedResults.hitCount > 0);
    const partialHitCount = replacedResults.hitCount;
    expect(partialHitCount).toBeLessThan(140);

    const results = runSearch('sheet 6');
    barrier.resolve();
    expect((await results).hitCount).toBe(11);
    expect(replacedResults.hitCount).toBe(partialHitCount);
    session.release();
    const reopened = createSearchStore((await pdfSessions.open(document))!);
    expect((await reopened.runSearch('SHEET')).hitCount).toBe(140);
    expect(countExtractedPages()).toBe(70);
  });

  it('steps from the current page and wraps around', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const document = await addPlainPdf([['a well-', 'known fact'], ['wellknown'], ['Well-known']]);
    const { search, runSearch, navigation } = createSearchStore(
      (await pdfSessions.open(document))!,
      1,
    );
    expect((await runSearch('well-known')).hitCount).toBe(2);
    for (const pageIndex of [2, 0]) {
      search.activateAdjacentHit(1);
      await expect
        .poll(() => navigation.revealRect.mock.lastCall, { timeout: 30_000 })
        .toContain(pageIndex);
    }
  });

  it('reports a failed extraction, and completes on retry', async () => {
    const { pdfSessions, addPlainPdf, onExtract } = await createServices();
    const { search, runSearch } = createSearchStore(
      (await pdfSessions.open(await addPlainPdf([['text']])))!,
    );
    onExtract.mockRejectedValueOnce(new Error('injected failure'));
    expect((await runSearch('absent')).status).toBe('failed');
    search.restartSearch();
    expect(await runSearch('absent')).toMatchObject({ status: 'complete', hitCount: 0 });
  });

  it('reports noText for a PDF without a text layer', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const { runSearch } = createSearchStore((await pdfSessions.open(await addPlainPdf([[], []])))!);
    expect((await runSearch('text')).status).toBe('noText');
  });
});

describe('startLibraryIndexing', () => {
  it('indexes PDFs that were never opened, and continues past one that fails', async () => {
    const services = await createServices();
    const { storage, addPlainPdf, onExtract } = services;
    await addPlainPdf(createNumberedPages(40));
    const failingDocument = await addPlainPdf([['unreadable']]);
    onExtract.mockImplementation(
      (_, count) => count === 1 && Promise.reject(new Error('injected failure')),
    );
    const stopIndexing = startLibraryIndexing(services, 0);
    await expect
      .poll(() => storage.pageTexts.listUnindexedDocuments(5), { timeout: 30_000 })
      .toMatchObject([{ id: failingDocument.id }]);
    stopIndexing();
    expect(await storage.search.searchPageTexts('sheet 39', 5, 5)).toMatchObject([
      { pageIndex: 39 },
    ]);
  });
});
