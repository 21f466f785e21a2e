import type { AudioPlatform } from '../../audio';
import { expoAudioPlayer } from './expoAudioPlayer';
import { expoAudioRecorder } from './expoAudioRecorder';
import { expoWakeLock } from './expoWakeLock';

export const expoAudioPlatform: AudioPlatform = {
  recorder: expoAudioRecorder,
  player: expoAudioPlayer,
  wakeLock: expoWakeLock,
};
