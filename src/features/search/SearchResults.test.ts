import { expect, it } from 'vitest';
import { buildPaperPages } from '../../../test/fixtures/sampleLibrary';
import { buildTextBox } from '../../../test/fixtures/textBox';
import { createTestStorage } from '../../../test/support/testStorage';
import { DocumentModel } from '../../documents/DocumentModel';
import { insertPage } from '../../documents/notebooks/notebookPages';
import type { HitSource } from './HitSource';
import { SearchResults } from './SearchResults';
import { createTextBoxHitSource } from './textBoxHits';

/** Reports one page at a time, in the given order. A hit's snippet names its source and index. */
function createFakeSource(name: string, pages: [pageIndex: number, hitCount: number][]): HitSource {
  return {
    subscribe: null,
    createSearch: () => ({
      async searchPages(_signal, onProgress) {
        for (const [pageIndex, hitCount] of pages) {
          await Promise.resolve();
          onProgress({ pages: [{ pageIndex, hitCount }], fraction: 1 });
        }
        return { hasText: true, failedPageCount: 0 };
      },
      loadSnippet: async (_, index) => ({ before: '', match: `${name}${index}`, after: '' }),
      loadHitRects: async () => [],
    }),
  };
}

async function listHits(sources: HitSource[], foldedQuery: string) {
  const results = new SearchResults(sources, foldedQuery);
  await results.runSearch(new AbortController().signal);
  const hits = Array.from({ length: results.hitCount }, (_, index) => results.getHit(index));
  return Promise.all(
    hits.map(async (hit) => `${hit.pageIndex} ${(await results.loadSnippet(hit)).match}`),
  );
}

it('merges sources in page order, whatever the order of their reports', async () => {
  const sources = [
    createFakeSource('a', [
      [4, 1],
      [2, 2],
    ]),
    createFakeSource('b', [
      [2, 1],
      [7, 1],
      [0, 2],
    ]),
  ];
  expect(await listHits(sources, 'query')).toEqual([
    '0 b0',
    '0 b1',
    '2 a0',
    '2 a1',
    '2 b0',
    '4 a0',
    '7 b0',
  ]);
});

it('finds saved and unsaved text boxes, and reports a change of their pages', async () => {
  const { storage } = await createTestStorage();
  const pages = buildPaperPages(2);
  const { id } = await storage.library.createNotebook('Notes', null, pages);
  const model = new DocumentModel(id, pages, storage.items);
  const addTextBox = (pageIndex: number, text: string) =>
    model.applyChange({
      added: [buildTextBox(pages[0].geometry!, { text, pageId: pages[pageIndex].id })],
      removed: [],
    });
  const source = createTextBoxHitSource(model, storage.items);
  addTextBox(1, 'Résumé and resume');
  await model.saveQueue.flush();
  addTextBox(0, 'RESUME');
  expect(await listHits([source], 'resume')).toEqual(['0 RESUME', '1 Résumé', '1 resume']);

  let changeCount = 0;
  source.subscribe?.(() => changeCount++);
  insertPage(model, 1, pages[0]);
  expect(changeCount).toBe(1);
  expect(await listHits([source], 'resume')).toEqual(['0 RESUME', '2 Résumé', '2 resume']);
});
