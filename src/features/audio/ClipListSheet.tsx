import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { AudioClip } from '../../domain/entities';
import { getStorageErrorCode } from '../../storage/StorageError';
import {
  EmptyState,
  formatDateTime,
  formatDuration,
  IconButton,
  ListRow,
  Sheet,
  showConfirmDialog,
  showError,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import type { DocumentAudioProps } from './DocumentAudio';
import type { ClipStore } from '../../documents/recording/ClipStore';
import { shareClip } from './shareClip';

interface ClipListProps extends DocumentAudioProps {
  readonly documentName: string;
}

function describeClip(
  { errorsByFileId }: ClipStore,
  { durationMs, fileId, startedAt }: AudioClip,
): string {
  if (durationMs !== null) return `${formatDuration(durationMs)} · ${formatDateTime(startedAt)}`;
  if (!errorsByFileId.has(fileId)) return 'Preparing…';
  return getStorageErrorCode(errorsByFileId.get(fileId)) === 'DISK_FULL'
    ? 'To play it, free some storage space and reopen this document.'
    : 'It can’t be played here. Share it to try another app.';
}

async function confirmDeletion(
  clipStore: ClipStore,
  clip: AudioClip,
  title: string,
): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: `Delete ${title}?`,
    message: 'The audio is deleted for good. Your writing stays.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await clipStore.deleteClip(clip);
}

const ClipRow = observer(function ClipRow({
  audio,
  documentName,
  clip,
  title,
}: ClipListProps & { clip: AudioClip; title: string }): ReactNode {
  const services = useServices();
  const { clipStore } = services;
  const isFinished = clip.durationMs !== null;
  const handleShare = (): void =>
    void shareClip(services, clip, `${documentName.replace(/\.pdf$/i, '')} - ${title}`).catch(
      (error: unknown) => showError(error, 'Couldn’t share the recording'),
    );
  const handleDelete = (): void =>
    void confirmDeletion(clipStore, clip, title).catch((error: unknown) =>
      showError(error, 'Couldn’t delete the recording'),
    );
  return (
    <ListRow
      icon={isFinished ? 'play' : 'clock'}
      title={title}
      subtitle={describeClip(clipStore, clip)}
      isSelected={audio.review?.player.clip.id === clip.id}
      onPress={isFinished && !audio.isRecording ? () => audio.playClip(clip.id) : undefined}
      actions={
        (isFinished || clipStore.errorsByFileId.has(clip.fileId)) && (
          <>
            <IconButton icon="share" label={`Share ${title}`} onPress={handleShare} />
            <IconButton icon="trash" label={`Delete ${title}`} onPress={handleDelete} />
          </>
        )
      }
    />
  );
});

export const ClipListSheet = observer(function ClipListSheet(props: ClipListProps): ReactNode {
  const { audio } = props;
  return (
    <Sheet
      title="Recordings"
      isVisible={audio.isClipListVisible}
      onClose={() => audio.setClipListVisible(false)}
    >
      {audio.clips.map((clip, index) => (
        <ClipRow key={clip.id} {...props} clip={clip} title={`Recording ${index + 1}`} />
      ))}
      {audio.clips.length === 0 && (
        <EmptyState
          icon="mic"
          title="No recordings"
          message="Record while you write, then tap any word to hear what was said."
        />
      )}
    </Sheet>
  );
});
