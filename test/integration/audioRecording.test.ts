import { when } from 'mobx';
import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { MAX_RECORDING_DURATION_MS } from '../../src/domain/limits';
import { SYSTEM_UI_TIMEOUT_MS } from '../../src/documents/recording/RecordingStore';
import { startAudioServices } from '../../src/documents/recording/startAudioServices';
import { SystemUiTracker } from '../../src/platform/SystemUiTracker';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { getEntryRef } from '../support/libraryState';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage, restartTestStorage } from '../support/testStorage';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

async function createApp() {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const pages = buildPaperPages(2);
  const { id } = await storage.library.createNotebook('Lecture', null, pages);
  const recorder = new FakeAudioRecorder(fileSystem);
  const events = new EventEmitter();
  const wakeLock = { count: 0, acquireLock: () => (wakeLock.count++, () => void wakeLock.count--) };
  const lifecycle = {
    subscribe(event: string, listener: () => void) {
      events.on(event, listener);
      return () => void events.off(event, listener);
    },
  };
  const documents = new DocumentRegistry({ storage, pdfSessions: { openSession: vi.fn() } });
  const viewController = new AbortController();
  await documents.openSession(id, viewController.signal);
  const device = {
    audioPlatform: { recorder, player: { openPlayback: vi.fn() } },
    pdfEngine: createNodeEngine(fileSystem),
    showError: vi.fn(),
    systemUi: new SystemUiTracker(lifecycle),
    showMessage: vi.fn(),
    documents,
    lifecycle,
    wakeLock,
  };
  const { clipStore, recordingStore: store } = startAudioServices({ ...device, ...testStorage });
  return {
    ...{ id, pages, testStorage, device, recorder, events, wakeLock, store },
    closeDocument: () => viewController.abort(),
    getAudioPosition: (epochMs: number) => store.getAudioPosition(epochMs),
    advanceRecording(durationMs: number) {
      recorder.status.positionMs += durationMs;
      vi.advanceTimersByTime(durationMs);
    },
    async listSavedClips() {
      await when(() => store.documentId === null);
      await clipStore.finishClips();
      expect([recorder.activeCount, wakeLock.count]).toEqual([0, 0]);
      return storage.clips.listClips(id);
    },
  };
}

it('creates no clip when the permission is denied or the recorder fails to start', async () => {
  const { id, store, recorder, listSavedClips } = await createApp();
  recorder.isPermissionGranted = false;
  await store.startRecording(id);
  expect(store.notice).toEqual({ reason: 'denied' });
  recorder.isPermissionGranted = true;
  vi.spyOn(recorder, 'startRecording').mockRejectedValue(new Error('microphone is in use'));
  await store.startRecording(id);
  expect(store.notice?.reason).toBe('startFailed');
  expect(await listSavedClips()).toEqual([]);
});

it('saves the clip on a call and on backgrounding, and times strokes within each of three clips', async () => {
  const { id, store, recorder, events, advanceRecording, getAudioPosition, listSavedClips } =
    await createApp();
  const stopActions = [
    () => (recorder.status.isInterrupted = true),
    () => events.emit('background'),
    () => store.stopRecording(),
  ];
  const results: unknown[] = [];
  for (const [index, stopRecording] of stopActions.entries()) {
    await store.startRecording(id);
    advanceRecording(1000 * (index + 1));
    const strokeStartMs = Date.now();
    advanceRecording(1000);
    await stopRecording();
    vi.advanceTimersByTime(100);
    await listSavedClips();
    vi.advanceTimersByTime(60_000);
    expect(getAudioPosition(Date.now())).toBeNull();
    results.push({ ...getAudioPosition(strokeStartMs), reason: store.notice?.reason });
  }
  const clips = await listSavedClips();
  expect(clips.map(({ durationMs }) => Math.round(durationMs! / 100))).toEqual([20, 30, 40]);
  expect(results).toEqual([
    { clipId: clips[0].id, offsetMs: 1000, reason: 'interrupted' },
    { clipId: clips[1].id, offsetMs: 2000, reason: 'background' },
    { clipId: clips[2].id, offsetMs: 3000, reason: undefined },
  ]);
});

it('runs one recording at a time', async () => {
  const { id, store, recorder, wakeLock } = await createApp();
  await Promise.all([id, id, 'other'].map((documentId) => store.startRecording(documentId)));
  expect([recorder.activeCount, wakeLock.count]).toEqual([1, 1]);
});

it('uses the recorder position when the system time changes', async () => {
  const { id, store, advanceRecording, getAudioPosition } = await createApp();
  await store.startRecording(id);
  vi.setSystemTime(Date.now() + 3_600_000);
  advanceRecording(500);
  expect(getAudioPosition(Date.now())?.offsetMs).toBe(500);
});

it('keeps the captured audio when the recorder fails', async () => {
  const { id, store, recorder, advanceRecording, listSavedClips } = await createApp();
  await store.startRecording(id);
  recorder.writeError = new Error('ENOSPC');
  advanceRecording(1000);
  expect(await listSavedClips()).toMatchObject([{ durationMs: 1022 }]);
  expect(store.notice).toEqual({
    reason: 'writeFailed',
    documentId: id,
    error: recorder.writeError,
  });
});

it.each([
  [MAX_RECORDING_DURATION_MS - 1, undefined],
  [MAX_RECORDING_DURATION_MS, 'limit'],
])('at positionMs %i, has the notice %s', async (positionMs, expectedReason) => {
  const { id, store, recorder } = await createApp();
  vi.spyOn(recorder, 'collectRecording').mockResolvedValue();
  await store.startRecording(id);
  recorder.status.positionMs = positionMs;
  await vi.advanceTimersByTimeAsync(100);
  expect(store.notice?.reason).toBe(expectedReason);
});

it('recovers the audio, page visits and flags of every document after a kill', async () => {
  const { id, pages, store, testStorage, device, advanceRecording } = await createApp();
  const [otherPage] = buildPaperPages(1);
  const other = await testStorage.storage.library.createNotebook('Other', null, [otherPage]);
  await store.startRecording(id);
  store.recordVisit({ documentId: id, pageId: pages[0].id }, 'start');
  advanceRecording(500);
  store.recordVisit({ documentId: other.id, pageId: otherPage.id }, Date.now());
  advanceRecording(500);
  store.recordVisit({ documentId: other.id, pageId: otherPage.id }, Date.now());
  await store.timeline!.addFlag();
  await when(() => testStorage.storage.saveStatus.isSaved);
  const restarted = await restartTestStorage(testStorage);
  const { recordingStore } = startAudioServices({
    ...device,
    ...restarted,
    pdfEngine: createNodeEngine(restarted.fileSystem),
  });
  await when(() => recordingStore.notice !== null);
  expect(recordingStore.notice).toEqual({
    reason: 'recovered',
    documentId: id,
    documentName: 'Lecture',
  });
  const clips = await restarted.storage.clips.listSharedClips([store.timeline!.clipId]);
  const sharedFields = { fileId: clips[0].fileId, durationMs: 1022, flags: [{ offsetMs: 1000 }] };
  expect(clips).toMatchObject([
    { ...sharedFields, documentId: id, pageVisits: [{ pageId: pages[0].id, offsetMs: 0 }] },
    {
      ...sharedFields,
      documentId: other.id,
      pageVisits: [{ pageId: otherPage.id, offsetMs: 500 }],
    },
  ]);
});

it('continues after its document closes, and holds only a protected PDF open', async () => {
  const { id, pages, store, device, testStorage, closeDocument } = await createApp();
  const pdf = await testStorage.addPdf(Buffer.from('%PDF'), { encrypted: true });
  await store.startRecording(id);
  store.recordVisit({ documentId: id, pageId: pages[0].id }, 'start');
  store.recordVisit({ documentId: pdf.id, pageId: 'page' }, Date.now());
  closeDocument();
  await when(() => device.documents.isOpen(pdf.id) && !device.documents.isOpen(id));
  expect(store.isRecording).toBe(true);
  await store.stopRecording();
  expect(device.documents.isOpen(pdf.id)).toBe(false);
});

it('stops and leaves no audio when its only document is deleted forever', async () => {
  const { id, store, recorder, testStorage, advanceRecording } = await createApp();
  const { storage, fileSystem } = testStorage;
  const entries = [getEntryRef({ id, kind: 'notebook' })];
  await store.startRecording(id);
  advanceRecording(2000);
  await storage.trash.trashEntries(entries);
  await storage.trash.purgeEntries(entries);
  await when(() => store.notice?.reason === 'deleted');
  expect(await storage.checkIntegrity()).toEqual([]);
  expect([await recorder.listStagedPaths(), await fileSystem.listFiles('files')]).toEqual([[], []]);
});

it('keeps the notice, with its document, after that document closes', async () => {
  const { id, store, events, advanceRecording, closeDocument, listSavedClips } = await createApp();
  await store.startRecording(id);
  advanceRecording(2000);
  events.emit('background');
  await listSavedClips();
  closeDocument();
  expect(store.notice).toEqual({ reason: 'background', documentId: id });
});

it('discards a clip shorter than a second, and shows a message', async () => {
  const { id, store, device, advanceRecording, listSavedClips } = await createApp();
  await store.startRecording(id);
  advanceRecording(900);
  await store.stopRecording();
  expect(await listSavedClips()).toEqual([]);
  expect(device.showMessage).toHaveBeenCalledWith('The recording was too short to keep.');
});

it.each([
  ['resolves on return', () => new Promise<void>(() => {})],
  ['resolves before its screen appears', async () => {}],
])('continues behind system UI whose call %s, until the timeout', async (_, openDialog) => {
  const { id, store, device, recorder, events, advanceRecording, listSavedClips } =
    await createApp();
  const adapter = device.systemUi.trackAdapter({ openDialog });
  const showDialog = async () => {
    void adapter.openDialog();
    await vi.advanceTimersByTimeAsync(500);
    events.emit('background');
  };
  await store.startRecording(id);
  await showDialog();
  expect(recorder.captureTimeoutMs).toBe(SYSTEM_UI_TIMEOUT_MS);
  advanceRecording(SYSTEM_UI_TIMEOUT_MS - 1);
  events.emit('foreground');
  await vi.advanceTimersByTimeAsync(1000);
  expect([store.documentId, recorder.captureTimeoutMs]).toEqual([id, null]);

  await showDialog();
  // Android runs no JavaScript timer in the background.
  vi.setSystemTime(Date.now() + SYSTEM_UI_TIMEOUT_MS);
  events.emit('foreground');
  expect(await listSavedClips()).toHaveLength(1);
  expect(store.notice?.reason).toBe('background');
});

it('stops when the user leaves right after returning from a picker', async () => {
  const { id, store, device, events, listSavedClips } = await createApp();
  await store.startRecording(id);
  const pickImage = async () => ['background', 'foreground'].map((event) => events.emit(event));
  await device.systemUi.trackAdapter({ pickImage }).pickImage();
  events.emit('background');
  await listSavedClips();
  expect(store.notice).toMatchObject({ reason: 'background', isDiscarded: true });
});
