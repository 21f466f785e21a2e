import type { AudioPlatform, Playback, PlaybackListener } from '../../src/platform/audio';
import type { FileSystem } from '../../src/platform/FileSystem';
import { isAbortError } from '../../src/domain/task';
import { BrowserAudioRecorder } from './BrowserAudioRecorder';

function createMediaError(audio: HTMLAudioElement): Error {
  return new Error(`the audio element failed: ${audio.error?.message}`);
}

function waitForMediaEvent(audio: HTMLAudioElement, type: string): Promise<unknown> {
  const controller = new AbortController();
  const { signal } = controller;
  return new Promise((resolve, reject) => {
    audio.addEventListener(type, resolve, { signal });
    audio.addEventListener('error', () => reject(createMediaError(audio)), { signal });
  }).finally(() => controller.abort());
}

async function openPlayback(url: string, listener: PlaybackListener): Promise<Playback> {
  const audio = new Audio(url);
  await waitForMediaEvent(audio, 'loadedmetadata');
  // In the document, tests and developer tools can inspect it.
  document.body.append(audio);
  audio.onplay = audio.onpause = () => audio.ended || listener.handlePlayingChange(!audio.paused);
  audio.onended = () => listener.handleEnd();
  audio.onerror = () => listener.handleError(createMediaError(audio));
  return {
    getPositionMs: () => 1000 * audio.currentTime,
    async seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
      await waitForMediaEvent(audio, 'seeked');
    },
    setRate: (rate) => void (audio.playbackRate = rate),
    play: () =>
      void audio
        .play()
        .catch((error: unknown) => isAbortError(error) || listener.handleError(error)),
    pause: () => audio.pause(),
    close() {
      audio.onplay = audio.onpause = audio.onended = audio.onerror = null;
      audio.removeAttribute('src');
      audio.load();
      audio.remove();
    },
  };
}

export function createBrowserAudioPlatform(fileSystem: FileSystem): AudioPlatform {
  return {
    recorder: new BrowserAudioRecorder(fileSystem),
    player: {
      openPlayback: async (path, listener) =>
        openPlayback(await fileSystem.getFileUrl(path), listener),
    },
  };
}
