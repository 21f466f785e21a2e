import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { RECORDING_BITS_PER_SECOND, type AudioRecorder, type Recording } from '../../audio';
import { resolveFileUrl } from '../expoFileSystem';
import { configureAudioSession } from './configureAudioSession';

const FILE_EXTENSION = 'aac';
const SPACE_CHECK_INTERVAL_MS = 5000;
const MIN_FREE_SPACE_BYTES = 4_000_000;

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
}

/** The native constructor takes the options of its own platform at the top level. */
function createNativeRecorder(path: string): NativeRecorder {
  const adtsOptions =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' };
  return new AudioModule.AudioRecorder({
    ...adtsOptions,
    directory: 'document',
    fileName: getBaseName(path),
    extension: `.${FILE_EXTENSION}`,
    sampleRate: 22_050,
    numberOfChannels: 1,
    bitRate: RECORDING_BITS_PER_SECOND,
    isMeteringEnabled: true,
  });
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await configureAudioSession('playback');
}

function monitorRecorder(recorder: NativeRecorder): Recording {
  let failure: Error | null = null;
  // Android keeps `isRecording` true after an error, and reports none for a full disk.
  const subscription = recorder.addListener('recordingStatusUpdate', ({ hasError, error }) => {
    if (hasError) failure = new Error(`the native recorder failed: ${error}`);
  });
  const spaceTimer = setInterval(() => {
    if (Paths.availableDiskSpace < MIN_FREE_SPACE_BYTES) {
      failure = new Error('ENOSPC: no space left on device to continue recording');
    }
  }, SPACE_CHECK_INTERVAL_MS);
  return {
    readStatus() {
      if (failure) throw failure;
      // iOS pauses for a call without an event.
      const { isRecording, metering = -Infinity } = recorder.getStatus();
      const positionMs = 1000 * recorder.currentTime;
      return {
        positionMs,
        levelDb: metering,
        isInterrupted: !isRecording || !recorder.isRecording,
      };
    },
    async stop() {
      clearInterval(spaceTimer);
      subscription.remove();
      await recorder.stop().finally(() => releaseRecorder(recorder));
    },
  };
}

export const expoAudioRecorder: AudioRecorder = {
  fileExtension: FILE_EXTENSION,

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async startRecording(path) {
    await configureAudioSession('recording');
    const recorder = createNativeRecorder(path);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return monitorRecorder(recorder);
  },

  async collectRecording(path) {
    // expo-audio records only into this directory.
    const directoryName = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    const staged = new File(
      Paths.document,
      directoryName,
      `${getBaseName(path)}.${FILE_EXTENSION}`,
    );
    if (!staged.exists) return;
    const target = new File(resolveFileUrl(path));
    if (!target.exists) target.create({ intermediates: true });
    await staged.move(target, { overwrite: true });
  },
};
