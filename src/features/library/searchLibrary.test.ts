import { expect, it } from 'vitest';
import { buildAnnotation } from '../../../test/fixtures/sampleLibrary';
import { createTestStorage } from '../../../test/support/testStorage';
import { searchLibrary } from './searchLibrary';

it('finds names, notes and page text regardless of case and accents', async () => {
  const { storage, addPdf } = await createTestStorage();
  await storage.library.createFolder('Résumés', null);
  const document = await addPdf(new Uint8Array(1), { name: 'Offer.pdf', pageCount: 3 });
  const pages = await storage.pages.listPages(document.id);
  const note = buildAnnotation(pages[1].id, { type: 'sticky', noteText: 'Attach the RESUME' });
  await storage.items.commitChange(document.id, { added: [note], removed: [] });
  await storage.pageTexts.savePageTexts(document.id, [
    { pageId: pages[2].id, text: 'Send a ré-\nsumé today' },
  ]);

  expect(await searchLibrary(storage.search, 'resume')).toMatchObject([
    { title: 'Names', hits: [{ entry: { type: 'folder', name: 'Résumés' } }] },
    { title: 'Notes', hits: [{ target: { pageIndex: 1 }, snippet: { match: 'RESUME' } }] },
    {
      title: 'PDF text',
      hits: [
        {
          target: { pageIndex: 2, query: 'resume' },
          snippet: { before: 'Send a ', match: 'résumé' },
        },
      ],
    },
  ]);
  expect(await searchLibrary(storage.search, 'r')).toEqual([]);
});
