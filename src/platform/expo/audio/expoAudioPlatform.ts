import type { AudioPlatform } from '../../audio';
import { expoAudioPlayer } from './expoAudioPlayer';
import { expoAudioRecorder } from './expoAudioRecorder';

export const expoAudioPlatform: AudioPlatform = {
  recorder: expoAudioRecorder,
  player: expoAudioPlayer,
};
