import { describe, expect, it } from 'vitest';
import type { PageItem } from '../../../src/domain/items/pageItems';
import {
  buildAnnotation,
  buildOutlineEntry,
  buildStroke,
  buildTape,
} from '../../fixtures/sampleLibrary';
import { getEntryRef, SORT_BY_NAME } from '../../support/libraryState';
import { openSampleLibrary } from '../../support/sampleStorage';

describe('library flags', () => {
  it('sets hasNotes while any page has a note, but not for tape or outline entries', async () => {
    const { storage, addPdf } = await openSampleLibrary();
    const { id } = await addPdf(Buffer.from('%PDF flags'), { pageCount: 2 });
    const [first, second] = await storage.pages.listPages(id);
    const commitItems = async (added: PageItem[], removed: PageItem[]) => {
      await storage.items.commitChange(id, { added, removed });
      return (await storage.library.getDocument(id))?.hasNotes;
    };
    const [stroke, sticky] = [
      buildStroke(first.id),
      buildAnnotation(second.id, { type: 'sticky' }),
    ];
    expect(await commitItems([buildTape(first.id), buildOutlineEntry(first.id, 'A')], [])).toBe(
      false,
    );
    expect(await commitItems([stroke, sticky], [])).toBe(true);
    expect(await commitItems([], [stroke])).toBe(true);
    expect(await commitItems([], [sticky])).toBe(false);
  });

  it('lists favourites outside the trash, and copies the notes and recording but not the star', async () => {
    const { storage, notebook, pdf } = await openSampleLibrary();
    const { library } = storage;
    const listNames = async () => (await library.listFavouriteDocuments()).map(({ name }) => name);
    await library.saveFavourites([pdf.id], true);
    await library.copyEntries([getEntryRef(notebook)], null);
    expect(await listNames()).toEqual(['Lecture', 'Paper.pdf']);
    expect(await library.listDocuments(null, SORT_BY_NAME)).toMatchObject([
      { name: 'Lecture', isFavourite: false, hasNotes: true, hasRecording: true },
      { name: 'Locked.pdf', isFavourite: false, hasNotes: false, hasRecording: false },
    ]);
    await storage.trash.trashEntries([getEntryRef(pdf)]);
    await library.saveFavourites([notebook.id], false);
    expect(await listNames()).toEqual([]);
  });
});
