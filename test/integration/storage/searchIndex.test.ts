import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPageText } from '../../../src/domain/text/pageText';
import { findMatches, foldQuery } from '../../../src/domain/text/textSearch';
import { createDiskStore } from '../../../src/search/createDocumentStore';
import { createMemoryStore } from '../../../src/search/createMemoryStore';
import { LibraryIndexer } from '../../../src/search/LibraryIndexer';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { selectIndexCandidates } from '../../../src/storage/rows/pageTextIndex';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import { sampleFileInspector } from '../../fixtures/sampleLibrary';
import { getEntryRef, getRawDatabase } from '../../support/libraryState';
import { addTextPdf, buildSearchIndex, savePageTexts } from '../../support/searchIndex';
import { createTestStorage, restartTestStorage, type TestStorage } from '../../support/testStorage';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const FRAGMENTS = [...'aabbAéßﬁ1 \n-–\u00ad"*(:^中文字ก𠮷', '-\n', ' OR '];
const textArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 12 });

async function listHits({ storage }: TestStorage, query: string, documentLimit = 100) {
  const hits = await storage.search.searchPageTexts(query, documentLimit, 100);
  return hits.map(({ document, pageIndex }) => `${document.name} ${pageIndex}`);
}

function countCandidates(device: TestStorage, foldedQuery: string) {
  const { text, parameters } = selectIndexCandidates(foldedQuery);
  return getRawDatabase(device)
    .prepare(text)
    .all(...parameters).length;
}

/** Includes each line-end hyphen as a user would type it, without its line break. */
function listSubstrings(text: string) {
  const characters = Array.from(text.replaceAll('-\n', '-'));
  return characters.flatMap((_, start) =>
    [2, 3, 6].map((length) => characters.slice(start, start + length).join('')),
  );
}

it('finds the pages and counts that a scan with findMatches finds', async () => {
  const pagesArbitrary = fc.array(textArbitrary, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(
    fc.record({
      purgedTexts: pagesArbitrary,
      initialTexts: pagesArbitrary,
      replacementText: textArbitrary,
      isReplacementIndexed: fc.boolean(),
    }),
    async ({ purgedTexts, initialTexts, replacementText, isReplacementIndexed }) => {
      const device = await createTestStorage();
      // The second document reuses the page keys of the purged one.
      const purged = [getEntryRef(await addTextPdf(device, 'Purged.pdf', purgedTexts))];
      await buildSearchIndex(device);
      await device.storage.trash.trashEntries(purged);
      await device.storage.trash.purgeEntries(purged);
      const document = await addTextPdf(device, 'Kept.pdf', initialTexts);
      await buildSearchIndex(device);
      await savePageTexts(device, document.id, [replacementText]);
      if (isReplacementIndexed) await buildSearchIndex(device);

      const texts = initialTexts.with(0, replacementText);
      const memoryStore = createMemoryStore(texts.length);
      await memoryStore.savePageTexts(
        0,
        texts.map((text) => createPageText('pdfium', text)),
      );
      const stores = [memoryStore, createDiskStore(device.storage, document)];
      for (const query of new Set(
        [...texts, purgedTexts[0], initialTexts[0]].flatMap(listSubstrings),
      )) {
        const foldedQuery = foldQuery(query);
        if (foldedQuery === null) continue;
        const expected = texts
          .map((text, pageIndex) => ({
            pageIndex,
            hitCount: findMatches(text, foldedQuery).length,
          }))
          .filter(({ hitCount }) => hitCount > 0);
        expect(await listHits(device, query), query).toEqual(
          expected.map(({ pageIndex }) => `Kept.pdf ${pageIndex}`),
        );
        for (const store of stores) {
          expect(await store.countMatches(foldedQuery, 0, texts.length), query).toEqual(expected);
        }
      }
    },
  );
  await fc.assert(property, { seed: 18, numRuns: 50 });
}, 60_000);

it('excludes pages without the query once LibraryIndexer has run', async () => {
  const device = await createTestStorage();
  const texts = Array.from({ length: 300 }, (_, index) => (index === 7 ? 'quince 中文' : 'plum'));
  await addTextPdf(device, 'Fruit.pdf', texts);
  expect(countCandidates(device, 'quince')).toBe(texts.length);
  const options = { ...device, pdfEngine: { openDocument: vi.fn() }, isPaused: () => false };
  onTestFinished(new LibraryIndexer(options, 0).startIndexing());
  await expect.poll(() => countCandidates(device, 'quince'), { timeout: 20_000 }).toBe(1);
  expect(['qu', '中文', 'zz'].map((query) => countCandidates(device, query))).toEqual([1, 1, 0]);
});

it('finds older documents, each once, when thousands of pages have the trigrams of the query', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const device = await createTestStorage();
  for (const [index, text] of ['abcd', 'abcd', '', '', '', 'abcd', ''].entries()) {
    vi.advanceTimersByTime(1000);
    await addTextPdf(device, `${index}.pdf`, [text, ...Array<string>(600).fill('abc bcd')]);
  }
  await buildSearchIndex(device);
  expect(await listHits(device, 'abcd', 1)).toEqual(['5.pdf 0']);
  expect(await listHits(device, 'abcd', 2)).toEqual(['5.pdf 0', '1.pdf 0']);
});

it('leaves no trigram of a purged or encrypted document on disk', async () => {
  const trigram = '秘密裡';
  const directory = createTemporaryDirectory();
  const isOnDisk = () =>
    readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(trigram));
  const device = await createTestStorage({ sqlDriver: new NodeSqlDriver(directory) });
  const { storage } = device;
  await addTextPdf(device, 'Kept.pdf', ['plum']);
  const plain = await addTextPdf(device, 'Plain.pdf', [trigram]);
  const encrypted = await device.addPdf(Buffer.from('%PDF'), { encrypted: true });
  await savePageTexts(device, encrypted.id, [trigram]);
  await storage.pages.applyPagePlan(
    {
      sourceDocumentIds: [plain.id, encrypted.id],
      pages: [0, 1].map((sourceIndex) => ({
        type: 'source',
        sourceIndex,
        pageIndex: 0,
        addedRotation: 0,
      })),
      target: { type: 'create', name: 'Merged.pdf', folderId: null },
    },
    await device.writeTemporaryFile('pdf', Buffer.from('%PDF merged')),
  );
  await buildSearchIndex(device);
  expect(isOnDisk()).toBe(true);

  await storage.trash.trashEntries([getEntryRef(plain)]);
  expect(await listHits(device, trigram)).toEqual([]);
  await storage.trash.purgeEntries([getEntryRef(plain)]);
  expect(isOnDisk()).toBe(false);
  expect(await listHits(device, 'plum')).toEqual(['Kept.pdf 0']);
  await storage.close();
});

it.each([
  'DELETE FROM page_text_index_data WHERE id > 10',
  "UPDATE page_text_index_data SET block = x'ffffffffffffffffff' WHERE id = 10",
  "UPDATE page_text_index_config SET v = 99 WHERE k = 'version'",
])('recovers the library after the index is damaged by: %s', async (statement) => {
  const original = await createTestStorage({
    sqlDriver: new NodeSqlDriver(createTemporaryDirectory()),
  });
  const { id } = await addTextPdf(original, 'Fruit.pdf', ['plum']);
  await buildSearchIndex(original);
  getRawDatabase(original).exec(statement);
  const damaged = await restartTestStorage(original);
  await expect(listHits(damaged, 'plum')).rejects.toMatchObject({ code: 'DATABASE_DAMAGED' });
  await expect
    .poll(() => damaged.fileSystem.listFiles('database'))
    .toContain('database/check-required');
  await expect(restartTestStorage(damaged)).rejects.toMatchObject({ code: 'DATABASE_DAMAGED' });

  await recoverLibrary(damaged, sampleFileInspector);
  const recovered = await createTestStorage(damaged);
  expect(await recovered.storage.pageTexts.listUnindexedDocuments(2)).toMatchObject([{ id }]);
  await savePageTexts(recovered, id, ['plum']);
  await buildSearchIndex(recovered);
  expect(await listHits(recovered, 'plum')).toEqual(['Fruit.pdf 0']);
  await recovered.storage.close();
});
