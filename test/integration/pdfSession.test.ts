import { when } from 'mobx';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { FAILED_PAGE_TEXT } from '../../src/domain/text/pageText';
import { holdUserActivity } from '../../src/domain/userActivity';
import { PdfSessions, type PdfSession } from '../../src/documents/PdfSessions';
import type { PasswordPrompt } from '../../src/documents/unlockPdf';
import { createPageTextHitSource } from '../../src/features/search/pageTextHits';
import { SearchStore } from '../../src/features/search/SearchStore';
import type { PdfEngine } from '../../src/engine/PdfEngine';
import { createMemoryStore } from '../../src/search/createMemoryStore';
import { FileTextSource } from '../../src/search/FileTextSource';
import { LibraryIndexer } from '../../src/search/LibraryIndexer';
import { StorageError } from '../../src/storage/StorageError';
import { createPdf } from '../fixtures/pdf';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';
import { readPageTexts } from '../support/pageTexts';
import { PanelStore } from '../../src/editor/reader/PanelStore';
import type { DocumentModel } from '../../src/documents/DocumentModel';

const PASSWORD = 'pässwörd';
const { signal } = new AbortController();

async function createServices() {
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const nodeEngine = createNodeEngine(fileSystem);
  const onExtract = vi.fn<(startIndex: number, count: number) => unknown>();
  const failingTexts = new Set<string>();
  const pdfEngine: Pick<PdfEngine, 'openDocument'> = {
    async openDocument(source) {
      const pdf = await nodeEngine.openDocument(source);
      return {
        ...pdf,
        async extractPageTexts(startIndex, count) {
          await onExtract(startIndex, count);
          const pages = await pdf.extractPageTexts(startIndex, count);
          return pages.map((page) => (failingTexts.has(page.text) ? FAILED_PAGE_TEXT : page));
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
    failingTexts,
    countExtractedPages: () => onExtract.mock.calls.reduce((sum, [, count]) => sum + count, 0),
    addPlainPdf: async (linesByPage: string[][]) =>
      addPdf(await createPdf({ pages: linesByPage.map((lines) => ({ lines })) }), {
        pageCount: linesByPage.length,
      }),
    addEncryptedPdf: async () =>
      addPdf(await createPdf({ pages: 2, password: PASSWORD }), { pageCount: 0, encrypted: true }),
  };
}

function createSearchStore({ textSource }: PdfSession, currentPageIndex = 0) {
  const navigation = {
    currentPageIndex,
    returnCount: 0,
    getPageLabel: String,
    revealRect: vi.fn(async () => {}),
  };
  const reader = {
    textSource,
    navigation,
    panels: new PanelStore(),
    textSelection: { clearSelection: vi.fn() },
    reportError: (error: unknown) => expect.unreachable(String(error)),
  };
  const model = { subscribe: () => () => {} } as unknown as DocumentModel;
  const search = new SearchStore(reader, 'pdf', [createPageTextHitSource(textSource, model)]);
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
  it('prompts for a password once while any session is open, and again after the last release', async () => {
    const { pdfSessions, showPrompt, storage, addEncryptedPdf } = await createServices();
    const document = await addEncryptedPdf();
    const [first, second] = await Promise.all([
      pdfSessions.openSession(document),
      pdfSessions.openSession(document),
    ]);
    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(await storage.pages.listPages(document.id)).toHaveLength(2);
    first!.release();
    first!.release();
    expect(await readPageTexts(second!.pdf, 0, 1)).toEqual(['Page 1']);
    second!.release();
    expect(second!.closeSignal.aborted).toBe(true);

    showPrompt.mockImplementationOnce(async (_, verifyPassword) =>
      expect(await verifyPassword('wrong')).toBe(false),
    );
    expect(await pdfSessions.openSession(document)).toBeNull();
    expect(pdfSessions.sessionCount).toBe(0);
  });

  it('caches no text of an encrypted PDF', async () => {
    const { pdfSessions, storage, addEncryptedPdf } = await createServices();
    const document = await addEncryptedPdf();
    const session = (await pdfSessions.openSession(document))!;
    expect((await createSearchStore(session).runSearch('page')).hitCount).toBe(2);
    expect(await storage.pageTexts.hasText(document.id)).toBe(false);
  });
});

describe('SearchStore', () => {
  it('finds a match across a page break in the stored text, past the running lines', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const bodies = ['one', 'two', 'three', 'four', 'it starts here', 'and ends there', 'seven'];
    const document = await addPlainPdf(bodies.map((body, index) => ['Report', body, `${index}`]));
    const { textSource } = (await pdfSessions.openSession(document))!;
    await textSource.indexMissingPages(new AbortController().signal);
    expect(await textSource.findPageBreakMatches('here and ends')).toMatchObject([
      { pageIndex: 4, nextPageIndex: 5, snippet: { match: 'here and ends' } },
    ]);
    expect(await textSource.findPageBreakMatches('four and ends')).toEqual([]);
  });

  it('finds a word that is hyphenated across a page break, on disk and in memory', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const document = await addPlainPdf([
      ['an inter-', '1'],
      ['national one', '2'],
    ]);
    const { pdf, textSource } = (await pdfSessions.openSession(document))!;
    for (const source of [textSource, new FileTextSource(pdf, createMemoryStore(2))]) {
      await source.indexMissingPages(signal);
      expect(await source.findPageBreakMatches('international')).toMatchObject([{ pageIndex: 0 }]);
    }
  });

  it('streams hits, drops a replaced query and extracts each page once', async () => {
    const { pdfSessions, addPlainPdf, onExtract, countExtractedPages } = await createServices();
    const document = await addPlainPdf(createNumberedPages(70));
    const session = (await pdfSessions.openSession(document))!;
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
    const reopened = createSearchStore((await pdfSessions.openSession(document))!);
    expect((await reopened.runSearch('SHEET')).hitCount).toBe(140);
    expect(countExtractedPages()).toBe(70);
  });

  it('steps from the current page and wraps around', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const document = await addPlainPdf([['a well-', 'known fact'], ['wellknown'], ['Well-known']]);
    const { search, runSearch, navigation } = createSearchStore(
      (await pdfSessions.openSession(document))!,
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
      (await pdfSessions.openSession(await addPlainPdf([['text']])))!,
    );
    onExtract.mockRejectedValueOnce(new Error('injected failure'));
    expect((await runSearch('absent')).status).toBe('failed');
    search.restartSearch();
    expect(await runSearch('absent')).toMatchObject({ status: 'complete', hitCount: 0 });
  });

  it('persists a page failure across sessions, and extracts it again on request', async () => {
    const { pdfSessions, addPlainPdf, failingTexts, countExtractedPages } = await createServices();
    const document = await addPlainPdf([['first word'], ['second word']]);
    failingTexts.add('second word');
    const session = (await pdfSessions.openSession(document))!;
    await session.textSource.indexMissingPages(signal);
    session.release();

    failingTexts.clear();
    const { search, runSearch } = createSearchStore((await pdfSessions.openSession(document))!);
    const results = await runSearch('word');
    expect(results).toMatchObject({ status: 'complete', hitCount: 1, failedPageCount: 1 });
    expect(countExtractedPages()).toBe(2);
    search.retryFailedPages();
    await when(() => search.results !== results);
    expect(await runSearch('word')).toMatchObject({ hitCount: 2, failedPageCount: 0 });
  });

  it('searches the pages that a full disk cannot store', async () => {
    const { storage, pdfSessions, addPlainPdf } = await createServices();
    const session = (await pdfSessions.openSession(await addPlainPdf(createNumberedPages(20))))!;
    vi.spyOn(storage.pageTexts, 'savePageTexts').mockRejectedValueOnce(
      new StorageError('DISK_FULL', 'injected failure'),
    );
    const results = await createSearchStore(session).runSearch('sheet');
    expect(results).toMatchObject({ status: 'complete', hitCount: 40 });
    expect((await results.loadSnippet(results.getHit(0))).after).toBe(' 0 sheet');
    expect((await results.loadSnippet(results.getHit(38))).after).toBe(' 19 sheet');
  });

  it('reports noText for a PDF without a text layer', async () => {
    const { pdfSessions, addPlainPdf } = await createServices();
    const { runSearch } = createSearchStore(
      (await pdfSessions.openSession(await addPlainPdf([[], []])))!,
    );
    expect((await runSearch('text')).status).toBe('noText');
  });
});

describe('LibraryIndexer', () => {
  function startIndexer(services: Awaited<ReturnType<typeof createServices>>) {
    const indexer = new LibraryIndexer({ ...services, isPaused: () => false }, 0);
    onTestFinished(indexer.startIndexing());
    /** Checks only after a report, as the library's search does. */
    async function waitForFinalStatus() {
      const { revision } = indexer;
      const status = await indexer.getStatus();
      if (!status.isIndexing) return status;
      await when(() => indexer.revision > revision);
      return waitForFinalStatus();
    }
    return { indexer, waitForFinalStatus };
  }

  it('continues past a document that fails, reports its error and retries on request', async () => {
    const services = await createServices();
    const { storage, addPlainPdf, onExtract } = services;
    await addPlainPdf(createNumberedPages(40));
    const { id } = await addPlainPdf([['unreadable']]);
    const error = new Error('injected failure');
    onExtract.mockImplementation((_, count) => count === 1 && Promise.reject(error));
    const { indexer, waitForFinalStatus } = startIndexer(services);
    expect(await waitForFinalStatus()).toMatchObject({ failedDocuments: [{ id }], error });
    expect(await storage.search.searchPageTexts('sheet 39', 5, 5)).toMatchObject([
      { pageIndex: 39 },
    ]);

    onExtract.mockReset();
    await indexer.retryFailures();
    expect((await waitForFinalStatus()).failedDocuments).toEqual([]);
    expect(await storage.search.searchPageTexts('unreadable', 5, 5)).toHaveLength(1);
  });

  it('extracts nothing while the user scrolls', async () => {
    const services = await createServices();
    await services.addPlainPdf(createNumberedPages(40));
    const releaseActivity = holdUserActivity();
    onTestFinished(releaseActivity);
    const { indexer, waitForFinalStatus } = startIndexer(services);
    await when(() => indexer.revision > 0);
    expect((await indexer.getStatus()).isIndexing).toBe(true);
    expect(services.onExtract).not.toHaveBeenCalled();
    releaseActivity();
    expect((await waitForFinalStatus()).failedDocuments).toEqual([]);
  });

  it('reports a failed page, and does not extract it again at the next start', async () => {
    const services = await createServices();
    const { id } = await services.addPlainPdf([['readable'], ['unreadable']]);
    services.failingTexts.add('unreadable');
    await startIndexer(services).waitForFinalStatus();
    const { indexer, waitForFinalStatus } = startIndexer(services);
    await when(() => indexer.revision > 0);
    expect(await waitForFinalStatus()).toMatchObject({ failedDocuments: [{ id }] });
    expect(services.countExtractedPages()).toBe(2);
  });
});
