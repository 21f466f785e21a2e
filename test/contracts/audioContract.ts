/** One contract for the Expo and browser audio adapters, in the form of `DEVICE_CONTRACT`. */
import { muxFragments } from '../../src/engine/workers/audio/muxFragments';
import { createMemorySource } from '../../src/engine/workers/pdfium/ByteSource';
import type { AudioPlatform } from '../../src/platform/audio';
import type { FileSystem } from '../../src/platform/FileSystem';
import { streamText, writeFile } from '../../src/storage/fileContent';

export interface AudioDevice extends AudioPlatform {
  fileSystem: FileSystem;
  /** Interrupts audio capture, as a phone call does. */
  interruptRecording(): void;
}

async function waitUntil(isDone: () => boolean) {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 20));
}

function createListener(events: string[]) {
  return {
    handlePlayingChange: (isPlaying: boolean) => events.push(isPlaying ? 'playing' : 'paused'),
    handleEnd: () => events.push('ended'),
    handleError: () => events.push('error'),
  };
}

async function recordSeekableFile({ recorder, fileSystem }: AudioDevice, targetPath: string) {
  const path = `files/complete.${recorder.fileExtension}`;
  const recording = await recorder.startRecording(path);
  await waitUntil(() => recording.readStatus().positionMs > 2000);
  await recording.stop();
  await recorder.collectRecording(path);
  // A second call, as after a kill, changes nothing.
  await recorder.collectRecording(path);
  const boxes: Uint8Array[] = [];
  const reader = await fileSystem.openReader(path);
  const source = createMemorySource(await reader.readBytes(0, reader.sizeBytes));
  await reader.close();
  const { header } = await muxFragments(source, (box) => void boxes.push(box));
  await writeFile(fileSystem, targetPath, async (writeChunk) => {
    for (const box of [header, ...boxes]) await writeChunk(box);
  });
}

export const AUDIO_CONTRACT: {
  title: string;
  expected: unknown;
  runCase(device: AudioDevice): Promise<unknown>;
}[] = [
  {
    title: 'a collected recording seeks exactly and plays to its end',
    expected: { isGranted: true, positionMs: 730, events: ['playing', 'ended'] },
    async runCase(device) {
      const isGranted = await device.recorder.requestPermission();
      await recordSeekableFile(device, 'files/clip.m4a');
      const events: string[] = [];
      const playback = await device.player.openPlayback('files/clip.m4a', createListener(events));
      await playback.seekTo(730);
      const positionMs = Math.round(playback.getPositionMs());
      playback.setRate(2);
      playback.play();
      await waitUntil(() => events.length > 1);
      playback.close();
      return { isGranted, positionMs, events };
    },
  },
  {
    title: 'readStatus reports an interruption, and stop still resolves',
    expected: [false, true],
    async runCase({ recorder, interruptRecording }) {
      const recording = await recorder.startRecording(
        `files/interrupted.${recorder.fileExtension}`,
      );
      const wasInterrupted = recording.readStatus().isInterrupted;
      interruptRecording();
      const { isInterrupted } = recording.readStatus();
      await recording.stop();
      return [wasInterrupted, isInterrupted];
    },
  },
  {
    title: 'listStagedPaths has a recording until it is collected',
    expected: [true, false],
    async runCase({ recorder }) {
      const path = `files/staged.${recorder.fileExtension}`;
      const recording = await recorder.startRecording(path);
      await waitUntil(() => recording.readStatus().positionMs > 200);
      await recording.stop();
      const wasStaged = (await recorder.listStagedPaths()).includes(path);
      await recorder.collectRecording(path);
      return [wasStaged, (await recorder.listStagedPaths()).includes(path)];
    },
  },
  {
    title: 'collectRecording creates no file for a recording that never started',
    expected: null,
    async runCase({ recorder, fileSystem }) {
      await recorder.collectRecording('files/missing.aac');
      return fileSystem.getFileSize('files/missing.aac');
    },
  },
  {
    title: 'openPlayback rejects a file that is not audio',
    expected: 'rejected',
    async runCase({ player, fileSystem }) {
      await writeFile(fileSystem, 'files/text.m4a', streamText('not audio'));
      return (
        await Promise.allSettled([player.openPlayback('files/text.m4a', createListener([]))])
      )[0].status;
    },
  },
];
