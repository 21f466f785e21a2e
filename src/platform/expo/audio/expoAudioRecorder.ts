import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_RECORDING_DURATION_MS } from '../../../domain/limits';
import { RECORDING_BITS_PER_SECOND, type AudioRecorder, type Recording } from '../../audio';
import { CAN_RECORD_IN_BACKGROUND, configureAudioSession } from './configureAudioSession';
import { collectRecording, listStagedPaths, registerStagedRecording } from './stagedRecordings';

const FILE_EXTENSION = 'aac';
const SPACE_CHECK_INTERVAL_MS = 5000;
const MIN_FREE_SPACE_BYTES = 4_000_000;

/** The native constructor takes the options of its own platform at the top level. */
function createNativeRecorder(): NativeRecorder {
  const adtsOptions =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' };
  return new AudioModule.AudioRecorder({
    ...adtsOptions,
    directory: 'document',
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

/** Android takes a new duration, counted from the start, only when a paused recorder resumes. */
function limitDuration(recorder: NativeRecorder, timeoutMs: number | null): void {
  if (!recorder.isRecording) return;
  const forDuration = recorder.currentTime + (timeoutMs ?? MAX_RECORDING_DURATION_MS) / 1000;
  recorder.pause();
  recorder.record({ forDuration });
}

function monitorRecorder(recorder: NativeRecorder): Recording {
  const stagedUri = recorder.uri;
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
    setCaptureTimeout: CAN_RECORD_IN_BACKGROUND
      ? (timeoutMs) => limitDuration(recorder, timeoutMs)
      : undefined,
    async stop() {
      clearInterval(spaceTimer);
      subscription.remove();
      const { uri } = recorder;
      await recorder.stop().finally(() => releaseRecorder(recorder));
      // A media-services reset prepared another file, which holds no audio.
      const unusedFile = uri && uri !== stagedUri ? new File(uri) : null;
      if (unusedFile?.exists) unusedFile.delete();
    },
  };
}

export const expoAudioRecorder: AudioRecorder = {
  fileExtension: FILE_EXTENSION,

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async startRecording(path) {
    await configureAudioSession('recording');
    const recorder = createNativeRecorder();
    try {
      await recorder.prepareToRecordAsync();
      registerStagedRecording(path, recorder.uri!);
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return monitorRecorder(recorder);
  },

  collectRecording,
  listStagedPaths,
};
