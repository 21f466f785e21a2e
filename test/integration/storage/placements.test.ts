import { expect, it } from 'vitest';
import { describePlacements } from '../../../src/screens/library/describePlacements';
import { openSampleLibrary } from '../../support/sampleStorage';
import { getEntryRef, listDocumentNames } from '../../support/libraryState';

it('reports the resulting names and folder of a copy and a move', async () => {
  const { storage, addPdf, work, biology } = await openSampleLibrary();
  const { library } = storage;
  const pdf = await addPdf(Buffer.from('%PDF'), { name: 'Lecture (12)' });
  const copyPdf = async (folderId: string | null) =>
    describePlacements('Copied', [pdf], await library.copyEntries([getEntryRef(pdf)], folderId));
  expect(await copyPdf(null)).toBe(
    'Copied “Lecture (12).pdf” to Library as “Lecture (12) (2).pdf”',
  );
  expect(await copyPdf(work.id)).toBe('Copied “Lecture (12).pdf” to Work');
  const placements = await library.moveEntries([biology, pdf].map(getEntryRef), work.id);
  expect(describePlacements('Moved', [biology, pdf], placements)).toBe(
    'Moved 2 items to Work. There, “Lecture (12).pdf” is now “Lecture (12) (2).pdf”.',
  );
});

it('copies the trashed notebook of a PDF beside the copy, outside the trash', async () => {
  const { storage, pdf, notebook } = await openSampleLibrary();
  await storage.trash.trashEntries([getEntryRef(notebook)]);
  const trashEntries = await storage.trash.listEntries();
  await storage.library.copyEntries([getEntryRef(pdf)], null);
  expect(await listDocumentNames(storage)).toEqual(['Lecture', 'Locked.pdf', 'Paper.pdf']);
  expect(await storage.trash.listEntries()).toEqual(trashEntries);
});
