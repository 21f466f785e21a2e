import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { expoAudioPlatform } from '../../../src/platform/expo/audio/expoAudioPlatform';
import { expoFileSystem } from '../../../src/platform/expo/expoFileSystem';
import '../../../src/platform/expo/installPolyfills';
import { AUDIO_CONTRACT } from '../../contracts/audioContract';
import { nativeObjects } from '../../fakes/expoAudio';

const device = {
  ...expoAudioPlatform,
  fileSystem: expoFileSystem,
  interruptRecording: () => nativeObjects.forEach((recorder) => (recorder.isRecording = false)),
};

it.each(AUDIO_CONTRACT)('$title', async ({ runCase, expected }) => {
  expect(await runCase(device)).toEqual(expected);
  expect(nativeObjects.size).toBe(0);
});

it('releases the wake lock under the tag that acquired it', async () => {
  device.wakeLock.acquireLock()();
  await flushPromises();
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});
