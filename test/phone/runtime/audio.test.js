import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { expoAudioPlatform } from '../../../src/platform/expo/audio/expoAudioPlatform';
import { expoFileSystem } from '../../../src/platform/expo/files/expoFileSystem';
import { expoScreenLock } from '../../../src/platform/expo/expoScreenLock';
import '../../../src/platform/expo/installPolyfills';
import { AUDIO_CONTRACT } from '../../contracts/audioContract';
import { nativeObjects } from '../../fakes/expoAudio';
import { Directory, Paths } from '../../fakes/expoFileSystem';
import { createAdtsRecording } from '../../fixtures/adts';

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
  await expoScreenLock.preventAutoLock();
  await expoScreenLock.allowAutoLock();
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});

it('keeps the audio from before a media-services reset, and leaves no staged file', async () => {
  const { recorder } = device;
  for (const path of await recorder.listStagedPaths()) await recorder.collectRecording(path);
  const recording = await recorder.startRecording('files/reset.aac');
  await [...nativeObjects][0].handleMediaServicesReset();
  expect(recording.readStatus().isInterrupted).toBe(true);
  await recording.stop();
  await recorder.collectRecording('files/reset.aac');
  expect(await expoFileSystem.getFileSize('files/reset.aac')).toBe(
    createAdtsRecording(2000).length,
  );
  const directoryName = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
  expect(new Directory(Paths.document, directoryName).list()).toEqual([]);
});

it('records in the background only on Android, with a native timeout', async () => {
  const recording = await device.recorder.startRecording('files/background.aac');
  const [nativeRecorder] = nativeObjects;
  const limitsInMinutes = [120_000, null].map((timeoutMs) => {
    recording.setCaptureTimeout?.(timeoutMs);
    return Math.round((nativeRecorder.durationLimitSeconds ?? 0) / 60);
  });
  expect(recording.readStatus().isInterrupted).toBe(false);
  await recording.stop();
  expect([nativeRecorder.usesForegroundService, limitsInMinutes]).toEqual(
    Platform.OS === 'android' ? [true, [2, 480]] : [false, [0, 0]],
  );
});
