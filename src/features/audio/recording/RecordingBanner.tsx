import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { readDocument } from '../../../documents/DocumentSession';
import type { Document } from '../../../domain/entities';
import { MAX_RECORDING_DURATION_MS } from '../../../domain/limits';
import { getStorageErrorCode } from '../../../storage/StorageError';
import { Banner, describeError, formatCount, showError, type BannerProps } from '../../../ui';
import { useServices, type AppServices } from '../../../services/AppServices';
import type { RecordingNotice } from '../../../documents/recording/RecordingStore';

const HOUR_MS = 60 * 60 * 1000;

function describeNotice({ reason, error, documentName, isDiscarded }: RecordingNotice): string {
  const outcome = isDiscarded ? 'It was too short to keep.' : 'It’s saved.';
  switch (reason) {
    case 'denied':
      return 'To record, allow microphone access in Settings.';
    case 'startFailed':
      return `Couldn’t start recording. ${getStorageErrorCode(error) ? describeError(error) : 'Check that a call or another app isn’t using the microphone.'}`;
    case 'background':
      return `Recording stopped when you left the app. ${outcome}`;
    case 'interrupted':
      return `Recording stopped for a call or another app. ${outcome}`;
    case 'limit':
      return `Recording stopped at the limit of ${formatCount(MAX_RECORDING_DURATION_MS / HOUR_MS, 'hour')}. ${outcome}`;
    case 'deleted':
      return 'Recording stopped, because you deleted its documents forever.';
    case 'writeFailed':
      return `Recording stopped${isDiscarded ? '' : ', and the audio so far is kept'}. ${describeError(error)}`;
    case 'finishFailed':
      return `The recording is kept, but can’t be played yet. ${getStorageErrorCode(error) ? describeError(error) : 'Reopen the document to try again.'}`;
    case 'recovered':
      return `A recording was recovered in “${documentName}”.`;
    case 'recoveryFailed':
      return `Couldn’t check for an unfinished recording. ${describeError(error)}`;
  }
}

function getNoticeAction(
  { documents, linkOpener, recordingStore, storage }: AppServices,
  { reason, documentId }: RecordingNotice,
  openDocument: (document: Document) => void,
): BannerProps['action'] {
  if (reason === 'denied')
    return {
      label: 'Open Settings',
      onPress: () => void linkOpener.openAppSettings().catch(showError),
    };
  if (documentId === undefined) return undefined;
  return documents.isOpen(documentId)
    ? { label: 'Continue', onPress: () => void recordingStore.startRecording(documentId) }
    : {
        label: 'Open',
        onPress: () => void readDocument(storage, documentId).then(openDocument, showError),
      };
}

export const RecordingBanner = observer(function RecordingBanner({
  notice,
  onOpenDocument,
}: {
  readonly notice: RecordingNotice;
  readonly onOpenDocument: (document: Document) => void;
}): ReactNode {
  const services = useServices();
  const isFailure = 'error' in notice;
  return (
    <Banner
      icon={notice.reason === 'recovered' ? 'audio' : 'micOff'}
      tone={isFailure ? 'error' : 'info'}
      message={describeNotice(notice)}
      action={isFailure ? undefined : getNoticeAction(services, notice, onOpenDocument)}
      onDismiss={() => services.recordingStore.setNotice(null)}
    />
  );
});
