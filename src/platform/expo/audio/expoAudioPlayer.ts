import { createAudioPlayer, type AudioPlayer as NativePlayer } from 'expo-audio';
import type { AudioPlayer, Playback, PlaybackListener } from '../../audio';
import { resolveFileUrl } from '../files/expoFileSystem';
import { configureAudioSession } from './configureAudioSession';

const STATUS_INTERVAL_MS = 250;

function createPlayerError(message: string): Error {
  return new Error(`the native player failed: ${message}`);
}

function releasePlayer(player: NativePlayer): void {
  player.pause();
  player.remove();
  player.release();
}

function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const checkStatus = (status: { isLoaded: boolean; error?: string | null }): void => {
      if (!status.isLoaded && !status.error) return;
      subscription.remove();
      if (status.error) reject(createPlayerError(status.error));
      else resolve();
    };
    const subscription = player.addListener('playbackStatusUpdate', checkStatus);
    checkStatus({ isLoaded: player.isLoaded });
  });
}

function createPlayback(player: NativePlayer, listener: PlaybackListener): Playback {
  let rate = 1;
  // On Android each native read blocks on the main thread, so positions in between are extrapolated.
  let sample: { positionMs: number; epochMs: number; rate: number } | null = null;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    sample = null;
    if (status.error) listener.handleError(createPlayerError(status.error));
    else if (status.didJustFinish) listener.handleEnd();
    // `status.playing` may predate the latest `play` or `pause`.
    else if (!player.isBuffering) listener.handlePlayingChange(player.playing);
  });
  return {
    getPositionMs() {
      sample ??= {
        positionMs: 1000 * player.currentTime,
        epochMs: Date.now(),
        rate: player.playing ? rate : 0,
      };
      return sample.positionMs + sample.rate * (Date.now() - sample.epochMs);
    },
    async seekTo(positionMs) {
      // The tolerances default to infinity on iOS.
      await player.seekTo(positionMs / 1000, 0, 0);
      sample = null;
    },
    setRate(newRate) {
      rate = newRate;
      player.setPlaybackRate(rate);
    },
    play: () => player.play(),
    pause() {
      player.pause();
      sample = null;
    },
    close() {
      subscription.remove();
      releasePlayer(player);
    },
  };
}

export const expoAudioPlayer: AudioPlayer = {
  async openPlayback(path, listener) {
    await configureAudioSession('playback');
    const source = { uri: resolveFileUrl(path) };
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }
    return createPlayback(player, listener);
  },
};
