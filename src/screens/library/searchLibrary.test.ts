import { expect, it } from 'vitest';
import { buildAnnotation } from '../../../test/fixtures/sampleLibrary';
import { createTestStorage, type TestStorage } from '../../../test/support/testStorage';
import { createId } from '../../domain/id';
import type { PageItem } from '../../domain/items/pageItems';
import { createPageText, type PageText } from '../../domain/text/pageText';
import { searchLibrary, type SearchLimits } from './searchLibrary';

async function openLibrary() {
  const { storage, addPdf } = await createTestStorage();
  async function addIndexedPdf(
    pageTexts: Partial<PageText>[],
    fields?: Parameters<TestStorage['addPdf']>[1],
  ) {
    const { id } = await addPdf(new Uint8Array(1), { pageCount: pageTexts.length, ...fields });
    const pageIds = (await storage.pages.listPages(id)).map((page) => page.id);
    const pages = pageIds.map((pageId, index) => ({
      ...createPageText('pdfium', ''),
      ...pageTexts[index],
      pageId,
    }));
    await storage.pageTexts.savePageTexts(id, pages);
    const addItem = (item: PageItem) =>
      storage.items.commitChange(id, { added: [item], removed: [] });
    return { id, pageIds, addItem };
  }
  async function listRows(query: string, limits?: SearchLimits) {
    return (await searchLibrary(storage, query, limits)).rows.map((row) => {
      if (row.type !== 'hit') return row.type === 'heading' ? row.title : row.label;
      return row.target ? `${row.target.pageIndex}: ${row.snippet?.match}` : row.entry.name;
    });
  }
  async function listExpandedRows(query: string) {
    const { rows } = await searchLibrary(storage, query);
    return listRows(query, rows.find((row) => row.type === 'more')?.limits);
  }
  return { storage, addIndexedPdf, listRows, listExpandedRows };
}

it('finds names, notes, comments, bookmarks and page text regardless of case and accents', async () => {
  const { storage, addIndexedPdf, listRows } = await openLibrary();
  await storage.library.createFolder('Résumés', null);
  const { id, pageIds, addItem } = await addIndexedPdf([
    { comments: ['Zoë: shorten the Resumé'], annotationCount: 2 },
    {},
    { text: 'Send a ré-\nsumé today' },
  ]);
  await addItem(buildAnnotation(pageIds[1], { type: 'sticky', noteText: 'Attach the RESUME' }));
  for (const [index, label] of ['Resume here', 'RÉSUMÉ', 'Été'].entries()) {
    await storage.bookmarks.saveBookmark({ pageId: pageIds[index], label });
  }
  expect(await listRows('resume')).toEqual([
    ...['Names', 'Résumés', 'Notes', '0: Resumé', '1: RESUME'],
    ...['Bookmarks', '0: Resume', '1: RÉSUMÉ', 'PDF text', '2: résumé'],
  ]);
  expect(await listRows('r')).toEqual([]);
  expect(await storage.pageTexts.countEmbeddedAnnotations(id)).toBe(2);
  await storage.library.copyEntries([{ type: 'document', id }], null);
  expect(await listRows('zoe')).toEqual(['Notes', '0: Zoë', '0: Zoë']);
});

it('offers the matching pages past the limit of a document', async () => {
  const { addIndexedPdf, listRows, listExpandedRows } = await openLibrary();
  await addIndexedPdf(Array.from({ length: 16 }, () => ({ text: 'Congress' })));
  expect((await listRows('congress')).slice(5)).toEqual(['4: Congress', 'Show 11 more pages']);
  expect((await listExpandedRows('congress')).slice(16)).toEqual(['15: Congress']);
});

it('offers the matching documents past the limit of a section', async () => {
  const { addIndexedPdf, listRows, listExpandedRows } = await openLibrary();
  for (let index = 0; index < 12; index++) await addIndexedPdf([{ text: 'Congress' }]);
  expect((await listRows('congress')).slice(11)).toEqual(['Show more results']);
  expect((await listExpandedRows('congress')).slice(12)).toEqual(['0: Congress']);
});

it('matches a hyphen at a line end, also after more candidates than the limit', async () => {
  const { addIndexedPdf, listRows } = await openLibrary();
  await addIndexedPdf([
    { text: 'a well-\nknown fact' },
    { text: 'wellknown' },
    { text: 'Well-known' },
  ]);
  for (let index = 0; index < 12; index++) await addIndexedPdf([{ text: 'wellknown tal-\nker' }]);
  expect(await listRows('well-known')).toEqual(['PDF text', '0: well-known', '2: Well-known']);
});

it('finds a quote that has lost its hyphen', async () => {
  const { addIndexedPdf, listRows } = await openLibrary();
  const { pageIds, addItem } = await addIndexedPdf([{}]);
  await addItem(
    buildAnnotation(pageIds[0], { type: 'highlight', quotedText: 'a userfriendly app' }),
  );
  expect(await listRows('user-friendly')).toEqual(['Notes', '0: userfriendly']);
});

it('finds the entered value of a field in place of the value in the file', async () => {
  const { storage, addIndexedPdf, listRows } = await openLibrary();
  const rect = { x: 10, y: 10, width: 100, height: 20, rotation: 0 } as const;
  const { id, pageIds, addItem } = await addIndexedPdf([
    { blocks: [{ type: 'field', rect, text: 'Marmalade' }] },
  ]);
  expect(await listRows('marmalade')).toEqual(['PDF text', '0: Marmalade']);
  const fields = { id: createId(), pageId: pageIds[0], zIndex: 0, createdAt: 0, rect };
  await addItem({ ...fields, kind: 'formValue', value: 'Lemon\ncurd' });
  expect(await listRows('marmalade')).toEqual([]);
  expect(await listRows('lemon curd')).toEqual(['PDF text', '0: Lemon curd']);
  expect(await storage.pageTexts.countOccurrences(id, 'curd', 0, 1)).toEqual([
    { pageIndex: 0, hitCount: 1 },
  ]);
});

it('matches the words of a name across separators, and gives its folder', async () => {
  const { storage, addIndexedPdf, listRows } = await openLibrary();
  const work = await storage.library.createFolder('Work', null);
  const forms = await storage.library.createFolder('Forms', work.id);
  await addIndexedPdf([{}], { name: 'form-libreoffice.pdf', folderId: forms.id });
  for (const query of ['form libreoffice', 'libreoffice_form']) {
    expect(await listRows(query)).toEqual(['Names', 'form-libreoffice.pdf']);
  }
  const { folderPaths } = await searchLibrary(storage, 'form libreoffice');
  expect(folderPaths.get(forms.id)).toBe('Work › Forms');
});

it('finds only the name of an encrypted PDF', async () => {
  const { storage, addIndexedPdf, listRows } = await openLibrary();
  const { pageIds, addItem } = await addIndexedPdf(
    [{ text: 'secret', comments: ['secret'], annotationCount: 1 }],
    { name: 'Secret.pdf', encrypted: true },
  );
  await addItem(buildAnnotation(pageIds[0], { type: 'sticky', noteText: 'secret' }));
  await storage.bookmarks.saveBookmark({ pageId: pageIds[0], label: 'secret' });
  expect(await listRows('secret')).toEqual(['Names', 'Secret.pdf']);
});

it('treats the wildcards of a pattern as text', async () => {
  const { addIndexedPdf, listRows } = await openLibrary();
  await addIndexedPdf([{ text: 'x[i] * 2?' }, { text: 'xi and 23' }]);
  for (const query of ['x[i]', 'x[', '] * 2', '2?'])
    expect(await listRows(query)).toEqual(['PDF text', `0: ${query}`]);
});

it('omits the text around a match on a page with tape', async () => {
  const { storage, addIndexedPdf } = await openLibrary();
  const text = 'The capital is Lima';
  const { pageIds, addItem } = await addIndexedPdf([{ text }, { text }]);
  const rect = { x: 0, y: 0, width: 50, height: 10, rotation: 0 } as const;
  await addItem({
    id: createId(),
    kind: 'tape',
    pageId: pageIds[1],
    rect,
    color: '#ffcc00',
    zIndex: 1,
    createdAt: 0,
  });
  const { rows } = await searchLibrary(storage, 'capital');
  expect(rows.flatMap((row) => (row.type === 'hit' ? row.snippet : []))).toEqual([
    { before: 'The ', match: 'capital', after: ' is Lima' },
    { before: '…', match: 'capital', after: '…' },
  ]);
});
