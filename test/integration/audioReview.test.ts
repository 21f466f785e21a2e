import { observable, reaction, runInAction } from 'mobx';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { SceneState } from '../../src/canvas/scene/SceneState';
import { DocumentModel } from '../../src/documents/DocumentModel';
import { decodePoints } from '../../src/domain/ink/pointCodec';
import { buildDisplayList } from '../../src/domain/rendering/displayList';
import { listChangedStrokes } from '../../src/domain/rendering/StrokeTimeline';
import { ClipTimeline } from '../../src/documents/recording/ClipTimeline';
import { InkReplay } from '../../src/features/audio/review/InkReplay';
import { PlayerStore } from '../../src/documents/recording/PlayerStore';
import type { PlaybackListener } from '../../src/platform/audio';
import { SaveStatus } from '../../src/storage/SaveStatus';
import { buildStrokeFromCoordinates } from '../fixtures/ink';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { createTestStorage } from '../support/testStorage';

const timeline = new ClipTimeline(
  ['first', 'second', 'third'].map((id) => ({
    id,
    documentId: 'notebook',
    fileId: id,
    durationMs: 60_000,
    startedAt: 0,
    ...{ name: null, flags: [], pageVisits: [], resumePoint: null },
  })),
);

afterEach(() => void vi.unstubAllGlobals());

function createPlayer() {
  const frameCallbacks = new Set<unknown>();
  vi.stubGlobal(
    'requestAnimationFrame',
    (callback: unknown) => frameCallbacks.add(callback) && callback,
  );
  vi.stubGlobal('cancelAnimationFrame', (callback: unknown) => frameCallbacks.delete(callback));
  const calls: string[] = [];
  const listeners: PlaybackListener[] = [];
  const reportError = vi.fn();
  const player = new PlayerStore(
    timeline,
    { clipIndex: 0, offsetMs: 0 },
    async ({ id }, listener) => {
      listeners.unshift(listener);
      let rate = 1;
      return {
        getPositionMs: () => 0,
        seekTo: async (positionMs) => void calls.push(`seek ${id} ${positionMs}`),
        setRate: (newRate) => (rate = newRate),
        play: () => calls.push(`play ${rate}`),
        pause() {},
        close: () => calls.push(`close ${id}`),
      };
    },
    reportError,
  );
  const takeCalls = () => flushPromises().then(() => calls.splice(0));
  return { player, listeners, frameCallbacks, reportError, takeCalls };
}

it('plays consecutive clips at the same rate, and requests no frame after the end', async () => {
  const { player, listeners, frameCallbacks, takeCalls } = createPlayer();
  player.setRate(1.5);
  player.play({ clipIndex: 1, offsetMs: 5000 });
  expect(await takeCalls()).toEqual(['seek second 5000', 'play 1.5']);
  listeners[0].handleEnd();
  expect(await takeCalls()).toEqual(['close second', 'seek third 0', 'play 1.5']);
  expect(frameCallbacks.size).toBe(1);
  listeners[0].handleEnd();
  expect([player.isPlaying, frameCallbacks.size]).toEqual([false, 0]);
  player.play();
  expect(await takeCalls()).toEqual(['close third', 'seek first 0', 'play 1.5']);
});

it('skips across clips, and stops at either end of the timeline', () => {
  const { player } = createPlayer();
  const positions = [-10_000, 65_000, -10_000, 500_000].map((deltaMs) => {
    player.skipBy(deltaMs);
    return `${player.clip.id} ${player.offsetMs}`;
  });
  expect(positions).toEqual(['first 0', 'second 5000', 'first 55000', 'third 60000']);
});

it('does not play a clip that finishes loading after release', async () => {
  const { player, takeCalls } = createPlayer();
  player.play();
  player.release();
  expect(await takeCalls()).toEqual(['seek first 0', 'close first']);
});

it('pauses with the system, and reports a playback error', async () => {
  const { player, listeners, reportError, takeCalls } = createPlayer();
  player.play();
  await takeCalls();
  listeners[0].handlePlayingChange(false);
  expect(player.isPlaying).toBe(false);
  listeners[0].handleError('decoder error');
  expect(reportError).toHaveBeenCalledWith('decoder error');
  expect(await takeCalls()).toEqual(['close first']);
});

it('lists only the strokes at which the writing of a clip moves to another page', async () => {
  const { storage } = await createTestStorage();
  const pages = buildPaperPages(2);
  const { id } = await storage.library.createNotebook('Lecture', null, pages);
  const added = [0, 0, 1, 1, 0, 0, 0].map((pageIndex, index) =>
    buildStrokeFromCoordinates(pages[pageIndex].id, '0,0', {
      zIndex: index,
      audioClipId: index < 5 ? 'first' : 'second',
      audioOffsetMs: index,
    }),
  );
  await storage.items.commitChange(id, { added, removed: [] });
  expect(await storage.clips.listPageTransitions(id)).toEqual(
    [0, 2, 4, 5].map((index) => ({
      clipId: added[index].audioClipId,
      offsetMs: index,
      pageIds: [added[index].pageId],
    })),
  );
});

it('draws a stroke along its length, redraws only what changed, and restores the page', async () => {
  const pages = buildPaperPages(1);
  const pageId = pages[0].id;
  const buildTimedStroke = (audioClipId: string | null, audioOffsetMs: number) =>
    buildStrokeFromCoordinates(pageId, '0,0 10,0 20,0 30,0', { audioClipId, audioOffsetMs });
  const timedStrokes = Array.from({ length: 500 }, (_, index) =>
    buildTimedStroke('second', 100 * index),
  );
  const strokes = [
    ...timedStrokes,
    buildTimedStroke('first', 900),
    buildTimedStroke('deleted', 900),
    buildTimedStroke(null, 900),
  ];
  const model = new DocumentModel('notebook', pages, {
    listPageItems: async () => strokes,
    saveStatus: new SaveStatus(),
    commitChange: async () => {},
  });
  const player = observable({ timeline, timeMs: 30_000 });
  const sceneState = new SceneState();
  const replay = new InkReplay(
    {
      model,
      sceneState,
      viewport: { listPageIndexes: () => [0] },
      waitUntilInkDrawn: async () => {},
    },
    player,
    Infinity,
  );
  const stopReplay = replay.start();
  await model.contents.loadContent(pageId);
  const getTileTime = () => sceneState.replay?.getTileTime(pageId) ?? null;
  const listFadedStrokes = () =>
    buildDisplayList(strokes, getTileTime()).flatMap((command) =>
      command.kind === 'ink' && command.paint.opacity < 1 ? command.path : [],
    );
  const setTime = (timeMs: number) => {
    runInAction(() => (player.timeMs = timeMs));
    return replay
      .listOverlayStrokes(pageId)
      .map(({ encodedPoints }) => decodePoints(encodedPoints).length);
  };
  expect(listFadedStrokes()).toEqual(timedStrokes);

  const handleInkUpdate = vi.fn();
  reaction(getTileTime, (time, previousTime) =>
    handleInkUpdate(listChangedStrokes(previousTime, time)),
  );
  expect([60_000, 60_020, 60_050].map(setTime)).toEqual([[1], [2], [4]]);
  expect(handleInkUpdate.mock.calls).toEqual([[[timedStrokes[0]]]]);
  await flushPromises();
  expect(replay.listOverlayStrokes(pageId)).toEqual([]);
  stopReplay();
  expect(listFadedStrokes()).toEqual([]);
});
