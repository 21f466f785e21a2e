import { createBrowserAudioPlatform } from '../../dev/adapters/createBrowserAudioPlatform';
import { OpfsFileSystem } from '../../dev/adapters/OpfsFileSystem';
import { AUDIO_CONTRACT, type AudioDevice } from './audioContract';

/** Runs in a page. Returns the results in the order of `AUDIO_CONTRACT`. */
export async function runAudioContract() {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  let stream: MediaStream;
  mediaDevices.getUserMedia = async (constraints) => (stream = await getUserMedia(constraints));
  const fileSystem = new OpfsFileSystem();
  const device: AudioDevice = {
    ...createBrowserAudioPlatform(fileSystem),
    fileSystem,
    interruptRecording: () =>
      Object.defineProperty(stream.getTracks()[0], 'muted', { value: true }),
  };
  const results: unknown[] = [];
  for (const { runCase } of AUDIO_CONTRACT) results.push(await runCase(device));
  return results;
}
