import { when } from 'mobx';
import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MAX_RECORDING_DURATION_MS } from '../../src/domain/limits';
import { startAudioServices } from '../../src/features/audio/startAudioServices';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { createTestStorage, restartTestStorage } from '../support/testStorage';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

async function createApp() {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const { id } = await storage.library.createNotebook('Lecture', null, buildPaperPages(1));
  const recorder = new FakeAudioRecorder(fileSystem);
  const events = new EventEmitter();
  const wakeLock = { count: 0, acquireLock: () => (wakeLock.count++, () => void wakeLock.count--) };
  const device = {
    audioPlatform: { recorder, wakeLock, player: { openPlayback: vi.fn() } },
    lifecycle: {
      subscribe(event: string, listener: () => void) {
        events.on(event, listener);
        return () => void events.off(event, listener);
      },
    },
  };
  const { clipStore, recordingStore: store } = startAudioServices({ ...device, ...testStorage });
  return {
    ...{ id, testStorage, device, recorder, events, wakeLock, store },
    getAudioPosition: store.createAudioClock(id),
    recordFor(durationMs: number) {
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
  const { id, store, recorder, events, recordFor, getAudioPosition, listSavedClips } =
    await createApp();
  const stopActions = [
    () => (recorder.status.isInterrupted = true),
    () => events.emit('background'),
    () => store.stopRecording(),
  ];
  const results: unknown[] = [];
  for (const [index, stopRecording] of stopActions.entries()) {
    await store.startRecording(id);
    recordFor(1000 * (index + 1));
    const strokeStartMs = Date.now();
    recordFor(1000);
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

it('runs one recording at a time, and links only the strokes of its document', async () => {
  const { id, store, recorder, wakeLock } = await createApp();
  await Promise.all([id, id, 'other'].map((documentId) => store.startRecording(documentId)));
  expect([recorder.activeCount, wakeLock.count]).toEqual([1, 1]);
  expect(store.createAudioClock('other')(Date.now())).toBeNull();
});

it('follows the audio when the wall clock is changed', async () => {
  const { id, store, recordFor, getAudioPosition } = await createApp();
  await store.startRecording(id);
  vi.setSystemTime(Date.now() + 3_600_000);
  recordFor(500);
  expect(getAudioPosition(Date.now())?.offsetMs).toBe(500);
});

it('keeps the audio so far when the recorder fails', async () => {
  const { id, store, recorder, recordFor, listSavedClips } = await createApp();
  await store.startRecording(id);
  recorder.writeError = new Error('ENOSPC');
  recordFor(1000);
  expect(await listSavedClips()).toMatchObject([{ durationMs: 1022 }]);
  expect(store.notice).toEqual({ reason: 'writeFailed', error: recorder.writeError });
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

it('recovers the clip at the start after a kill', async () => {
  const { id, store, testStorage, device, recordFor } = await createApp();
  await store.startRecording(id);
  recordFor(1000);
  const restarted = await restartTestStorage(testStorage);
  const { clipStore } = startAudioServices({ ...device, ...restarted });
  await new Promise<void>((resolve) => clipStore.subscribe(resolve));
  expect(await restarted.storage.clips.listClips(id)).toMatchObject([{ durationMs: 1022 }]);
});
