import { expect, it } from 'vitest';
import { buildAnnotation } from '../../fixtures/sampleLibrary';
import { BACKUP_OPTIONS } from '../../support/backup';
import { buildPagePlan, describeLibrary, getEntryRef } from '../../support/libraryState';
import { openSampleLibrary } from '../../support/sampleStorage';

/** The notebook's recording also shows the PDF's second page at 3 s. */
async function openSharedRecording() {
  const library = await openSampleLibrary();
  const { storage, clip, pdf, pdfPages } = library;
  await storage.clips.attachDocument(clip.id, pdf.id, [{ pageId: pdfPages[1].id, offsetMs: 3000 }]);
  const describeClips = async (path: string) =>
    (await describeLibrary(library)).documents[path].clips;
  return { ...library, describeClips };
}

it('shares the name, flags and resume point among documents, but not the page visits', async () => {
  const { storage, clip, notebook, pdf, pdfPages } = await openSharedRecording();
  const [{ flags }] = await storage.clips.listClips(pdf.id);
  await storage.clips.addFlag(clip.id, { id: 'late', offsetMs: 8000 });
  await storage.clips.addFlag(clip.id, { id: 'early', offsetMs: 900 });
  await storage.clips.deleteFlag(clip.id, flags[0].id);
  await storage.clips.renameClip(clip.id, 'Week 2');
  await storage.clips.saveResumePoint(clip.id, { offsetMs: 10, playedAt: 20 });
  await storage.clips.attachDocument(clip.id, pdf.id, [{ pageId: pdfPages[0].id, offsetMs: 500 }]);
  const sharedFields = {
    name: 'Week 2',
    flags: [{ id: 'early' }, { id: 'late' }],
    resumePoint: { offsetMs: 10, playedAt: 20 },
  };
  expect(await storage.clips.listSharedClips([clip.id])).toMatchObject([
    { ...sharedFields, documentId: notebook.id, pageVisits: [{ offsetMs: 0 }, { offsetMs: 6000 }] },
    { ...sharedFields, documentId: pdf.id, pageVisits: [{ offsetMs: 500 }, { offsetMs: 3000 }] },
  ]);
});

it('keeps the audio until its last document is purged or it is deleted from all', async () => {
  const { storage, fileSystem, clip, notebook, pdf, draftPdf } = await openSharedRecording();
  const path = await storage.files.getFilePath(clip.fileId);
  await storage.clips.attachDocument(clip.id, draftPdf.id, []);
  await storage.trash.trashEntries([getEntryRef(notebook)]);
  expect(await storage.clips.listSharedClips([clip.id])).toMatchObject([{ documentId: pdf.id }]);
  await storage.trash.purgeEntries([getEntryRef(notebook)]);
  expect(fileSystem.files.has(path)).toBe(true);
  await storage.clips.deleteClip({ id: clip.id });
  expect(fileSystem.files.has(path)).toBe(false);
  expect(await storage.checkIntegrity()).toEqual([]);
});

it('maps page visits to the pages of a copy, and of a restored document with new IDs', async () => {
  const { storage, pdf, pdfPages, describeClips } = await openSharedRecording();
  const expectedClips = await describeClips('/Work/Paper.pdf');
  expect(expectedClips).toMatchObject([{ pageVisits: [{ pageIndex: 1, offsetMs: 3000 }] }]);
  await storage.backups.writeBackup('backup.zip', BACKUP_OPTIONS);
  await storage.library.copyEntries([getEntryRef(pdf)], null);
  await storage.bookmarks.saveBookmark({ pageId: pdfPages[0].id, label: 'Edited' });
  await storage.backups.restoreBackup('backup.zip', BACKUP_OPTIONS);
  expect(await describeClips('/Paper.pdf')).toEqual(expectedClips);
  expect(await describeClips('/Work/Paper (2).pdf')).toEqual(expectedClips);
});

it('gives an extract the recording only if one of its pages was viewed or marked', async () => {
  const { storage, clip, pdf, pdfPages, writeTemporaryFile, describeClips } =
    await openSharedRecording();
  const link = { audioClipId: clip.id, audioOffsetMs: 1 };
  const added = [buildAnnotation(pdfPages[2].id, { type: 'sticky', noteText: 'Timed', ...link })];
  await storage.items.commitChange(pdf.id, { added, removed: [] });
  const pageVisits: unknown[] = [];
  for (const pageIndex of [0, 1, 2]) {
    const plan = buildPagePlan([pdf], [[pageIndex]], `${pageIndex}.pdf`);
    await storage.pages.applyPagePlan(plan, await writeTemporaryFile('pdf', Buffer.from('%PDF')));
    pageVisits.push((await describeClips(`/${pageIndex}.pdf`)).map((copy) => copy.pageVisits));
  }
  expect(pageVisits).toEqual([[], [[{ pageIndex: 0, offsetMs: 3000 }]], [undefined]]);
});

it('joins the page visits of two merged documents of one recording', async () => {
  const { storage, clip, pdf, addPdf, writeTemporaryFile, describeClips } =
    await openSharedRecording();
  const handout = await addPdf(Buffer.from('%PDF handout'));
  const [{ id: pageId }] = await storage.pages.listPages(handout.id);
  await storage.clips.attachDocument(clip.id, handout.id, [{ pageId, offsetMs: 1000 }]);
  const plan = buildPagePlan([pdf, handout], [[0, 1, 2], [0]], 'Merged.pdf');
  await storage.pages.applyPagePlan(plan, await writeTemporaryFile('pdf', Buffer.from('%PDF')));
  expect(await describeClips('/Merged.pdf')).toMatchObject([
    {
      pageVisits: [
        { pageIndex: 3, offsetMs: 1000 },
        { pageIndex: 1, offsetMs: 3000 },
      ],
    },
  ]);
});
