import { observable, runInAction, when } from 'mobx';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DocumentModel } from '../../src/documents/DocumentModel';
import { createAudioLinkRule } from '../../src/documents/recording/createAudioLinkRule';
import { ReviewStore } from '../../src/documents/recording/ReviewStore';
import { getAudioLink } from '../../src/domain/items/audioLink';
import { buildAnnotation, buildPaperPages, buildStroke } from '../fixtures/sampleLibrary';
import { createClipStore } from '../support/audio';
import { getEntryRef } from '../support/libraryState';
import { createTestStorage } from '../support/testStorage';

beforeEach(() => {
  vi.stubGlobal('requestAnimationFrame', () => 1);
  vi.stubGlobal('cancelAnimationFrame', () => {});
});
afterEach(() => void vi.unstubAllGlobals());

/** Two notebooks of two pages. The first has a clip of one minute without page visits. */
async function createLibrary() {
  const testStorage = await createTestStorage();
  const { storage } = testStorage;
  const createNotebook = async (name: string) => {
    const pages = buildPaperPages(2);
    const { id } = await storage.library.createNotebook(name, null, pages);
    return { id, pageIds: pages.map((page) => page.id), pages };
  };
  const [slides, notes] = [await createNotebook('Slides'), await createNotebook('Notes')];
  const { id: fileId } = await testStorage.writeTemporaryFile('m4a', Buffer.from('audio'));
  const timing = { durationMs: 60_000, startedAt: 0 };
  await storage.clips.saveClip({ id: 'clip', documentId: slides.id, fileId, ...timing });
  const playback = { getPositionMs: () => 0, seekTo: async () => {} };
  const controls = { setRate() {}, play() {}, pause() {}, close() {} };
  const recordingStore = observable({ documentId: null as string | null });
  const store = new ReviewStore(
    {
      storage,
      lifecycle: { subscribe: () => () => {} },
      audioPlatform: { player: { openPlayback: async () => ({ ...playback, ...controls }) } },
      showError: (error) => expect.fail(String(error)),
    },
    createClipStore(testStorage),
    recordingStore,
  );
  async function openReview(documentId: string) {
    const [{ id: pageId }] = await storage.pages.listPages(documentId);
    store.openReview({ documentId, pageId }, await storage.clips.listClips(documentId));
    await when(() => store.review !== null);
    return store.review!;
  }
  async function addVisits() {
    await storage.clips.attachDocument('clip', slides.id, [
      { pageId: slides.pageIds[0], offsetMs: 0 },
      { pageId: slides.pageIds[1], offsetMs: 20_000 },
    ]);
    await storage.clips.attachDocument('clip', notes.id, [
      { pageId: notes.pageIds[1], offsetMs: 10_000 },
    ]);
  }
  const seekTo = (offsetMs: number) => store.review!.player.seekTo({ clipIndex: 0, offsetMs });
  return { storage, slides, notes, store, recordingStore, openReview, addVisits, seekTo };
}

it('follows the visited pages through both documents, from either of them', async () => {
  const { slides, notes, store, openReview, addVisits, seekTo } = await createLibrary();
  await addVisits();
  for (const { id } of [slides, notes]) {
    const review = await openReview(id);
    const pageIds = [5000, 15_000, 25_000].map((offsetMs) => {
      seekTo(offsetMs);
      return review.findPage({ documentId: store.lectureDocumentId!, pageId: '' })?.pageId;
    });
    expect(pageIds).toEqual([slides.pageIds[0], notes.pageIds[1], slides.pageIds[1]]);
    store.closeReview();
  }
});

it('stays in a copy instead of its original, and skips a document in the trash', async () => {
  const { storage, slides, notes, store, openReview, addVisits, seekTo } = await createLibrary();
  await addVisits();
  await storage.library.copyEntries([getEntryRef({ ...slides, kind: 'notebook' })], null);
  await storage.trash.trashEntries([getEntryRef({ ...notes, kind: 'notebook' })]);
  const [copy] = (await storage.search.searchNames('(2)', 1)).documents;
  await openReview(copy.id);
  for (const offsetMs of [5000, 15_000, 25_000]) {
    seekTo(offsetMs);
    expect(store.lectureDocumentId).toBe(copy.id);
  }
});

it('keeps the page of a tapped item until the next visit', async () => {
  const { slides, notes, store, openReview, addVisits, seekTo } = await createLibrary();
  await addVisits();
  const review = await openReview(notes.id);
  const page = { documentId: notes.id, pageId: notes.pageIds[0] };
  store.playClip(page, store.clips, { clipId: 'clip', offsetMs: 2000 }, true);
  expect([store.lectureDocumentId, review.findPage(page)?.pageId]).toEqual([notes.id, page.pageId]);
  seekTo(25_000);
  expect(store.lectureDocumentId).toBe(slides.id);
});

it('follows the strokes of a clip without visits, on the current copy of a duplicated page', async () => {
  const { storage, slides, openReview, seekTo } = await createLibrary();
  const added = slides.pageIds.flatMap((pageId) =>
    [1000, 2000].map((audioOffsetMs) =>
      buildStroke(pageId, { audioClipId: 'clip', audioOffsetMs }),
    ),
  );
  await storage.items.commitChange(slides.id, { added, removed: [] });
  const review = await openReview(slides.id);
  seekTo(2500);
  for (const pageId of slides.pageIds)
    expect(review.findPage({ documentId: slides.id, pageId })?.pageId).toBe(pageId);
});

it('resumes at the position and speed of the last review, unless that reached the end', async () => {
  const { storage, slides, notes, store, openReview, addVisits, seekTo } = await createLibrary();
  await addVisits();
  (await openReview(slides.id)).player.setRate(1.5);
  const results: object[] = [];
  for (const offsetMs of [42_000, 60_000]) {
    seekTo(offsetMs);
    store.closeReview();
    await when(() => storage.saveStatus.isSaved);
    const { player } = await openReview(notes.id);
    results.push({ offsetMs: player.offsetMs, rate: player.rate });
  }
  expect(results).toEqual([
    { offsetMs: 42_000, rate: 1.5 },
    { offsetMs: 0, rate: 1.5 },
  ]);
});

it('flags the position of the player, and closes when a recording starts', async () => {
  const { slides, store, recordingStore, openReview, seekTo } = await createLibrary();
  await openReview(slides.id);
  seekTo(7000);
  await store.addFlag();
  await when(() => store.currentClip!.flags.length > 0);
  expect(store.currentClip!.flags).toMatchObject([{ offsetMs: 7000 }]);
  runInAction(() => (recordingStore.documentId = slides.id));
  expect([store.isOpen, store.review]).toEqual([false, null]);
});

it('links a mark that is added while listening, but not an older one that is edited', async () => {
  const { storage, slides, store, openReview, seekTo } = await createLibrary();
  const model = new DocumentModel(slides.id, slides.pages, storage.items);
  const handleNewItem = vi.fn();
  model.addChangeRule(createAudioLinkRule(store.getAudioPosition, handleNewItem));
  const content = await model.contents.loadContent(slides.pageIds[0]);
  const oldMark = buildAnnotation(content.pageId, { type: 'sticky', createdAt: 0 });
  model.applyChange({ added: [oldMark], removed: [] });
  await openReview(slides.id);
  seekTo(7000);
  const newMark = buildAnnotation(content.pageId, { type: 'sticky', zIndex: 1 });
  model.applyChange({ added: [{ ...oldMark, noteText: 'Edited' }, newMark], removed: [oldMark] });
  const link = { clipId: 'clip', offsetMs: 7000 };
  expect(content.objects.map(getAudioLink)).toEqual([null, link]);
  expect(handleNewItem).toHaveBeenCalledExactlyOnceWith(newMark, link);
  model.undo();
  expect(content.objects).toEqual([oldMark]);
});
