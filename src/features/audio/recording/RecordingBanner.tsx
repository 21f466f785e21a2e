import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { MAX_RECORDING_DURATION_MS } from '../../../domain/limits';
import { getStorageErrorCode } from '../../../storage/StorageError';
import { Banner, describeError, formatCount, showError } from '../../../ui';
import { useServices } from '../../shell/ServicesContext';
import type { DocumentAudioProps } from '../DocumentAudio';
import type { RecordingNotice } from './RecordingStore';

const HOUR_MS = 60 * 60 * 1000;

function describeNotice({ reason, error }: RecordingNotice): string {
  switch (reason) {
    case 'denied':
      return 'To record, allow microphone access in Settings.';
    case 'startFailed':
      return `Couldn’t start recording. ${getStorageErrorCode(error) ? describeError(error) : 'Check that a call or another app isn’t using the microphone.'}`;
    case 'background':
      return 'Recording stopped when you left the app. It’s saved.';
    case 'interrupted':
      return 'Recording stopped for a call or another app. It’s saved.';
    case 'limit':
      return `Recording stopped at the limit of ${formatCount(MAX_RECORDING_DURATION_MS / HOUR_MS, 'hour')}. It’s saved.`;
    case 'writeFailed':
      return `Recording stopped, and the audio so far is kept. ${describeError(error)}`;
    case 'finishFailed':
      return `The recording is kept, but can’t be played yet. ${describeError(error)}`;
  }
}

export const RecordingBanner = observer(function RecordingBanner({
  audio,
  style,
}: DocumentAudioProps & Pick<ViewProps, 'style'>): ReactNode {
  const { recordingStore, linkOpener } = useServices();
  const { notice } = recordingStore;
  if (!notice) return null;
  const isFailure = 'error' in notice;
  const action =
    notice.reason === 'denied'
      ? {
          label: 'Open Settings',
          onPress: () => void linkOpener.openAppSettings().catch(showError),
        }
      : { label: 'Continue', onPress: audio.startRecording };
  return (
    <Banner
      icon="micOff"
      tone={isFailure ? 'error' : 'info'}
      message={describeNotice(notice)}
      action={isFailure ? undefined : action}
      onDismiss={() => recordingStore.setNotice(null)}
      style={style}
    />
  );
});
