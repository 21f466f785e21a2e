import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClipStore } from '../../../documents/recording/ClipStore';
import { getClipTitle } from '../../../documents/recording/getClipTitle';
import type { AudioClip } from '../../../domain/entities';
import { findNameError, repairName } from '../../../domain/library/names';
import { useServices, type AppServices } from '../../../services/AppServices';
import { getStorageErrorCode } from '../../../storage/StorageError';
import {
  describeError,
  EmptyState,
  formatCount,
  formatDateTime,
  formatDuration,
  IconButton,
  ListRow,
  Sheet,
  showChoiceDialog,
  showConfirmDialog,
  showError,
  showTextDialog,
  spacing,
} from '../../../ui';
import { FlagRow, type ClipListProps } from './FlagList';
import { shareClip } from './shareClip';

interface ClipListSheetProps extends ClipListProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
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

function promptForName({ storage }: AppServices, clip: AudioClip, title: string): Promise<unknown> {
  return showTextDialog({
    title: 'Rename recording',
    label: 'Name',
    initialValue: title,
    confirmLabel: 'Rename',
    async onSubmit(name) {
      const nameError = findNameError(name, 'notebook');
      if (nameError) return describeError(nameError);
      await storage.clips.renameClip(clip.id, repairName(name, 'notebook'));
      return null;
    },
  });
}

async function confirmDeletion(
  { clipStore, storage }: AppServices,
  clip: AudioClip,
  clipTitle: string,
): Promise<void> {
  const sharedClips = await storage.clips.listSharedClips([clip.id]);
  const otherCount = sharedClips.filter(({ documentId }) => documentId !== clip.documentId).length;
  const title = `Delete ${clipTitle}?`;
  const allDocumentsSelector = { id: clip.id };
  if (otherCount === 0) {
    const message = 'The audio is deleted for good. Your writing stays.';
    if (await showConfirmDialog({ title, message, confirmLabel: 'Delete', isDestructive: true }))
      await clipStore.deleteClip(clip);
    return;
  }
  const target = await showChoiceDialog({
    title,
    message: `It also belongs to ${formatCount(otherCount, 'other document')}. Your writing stays either way.`,
    choices: [
      { value: allDocumentsSelector, label: 'Delete everywhere', variant: 'danger' },
      { value: clip, label: 'Remove from this one' },
    ],
  });
  if (target) await clipStore.deleteClip(target);
}

const ClipRow = observer(function ClipRow({
  clip,
  title,
  onPlay,
}: Pick<ClipListProps, 'onPlay'> & {
  readonly clip: AudioClip;
  readonly title: string;
}): ReactNode {
  const services = useServices();
  const { clipStore, recordingStore, reviewStore } = services;
  const { id: clipId, durationMs, resumePoint } = clip;
  const canPlay = durationMs !== null && !recordingStore.isRecording;
  const handlePlay = (): void => {
    const player = reviewStore.review?.player;
    const offsetMs = player?.clip.id === clipId ? player.offsetMs : (resumePoint?.offsetMs ?? 0);
    onPlay({ clipId, offsetMs: offsetMs < (durationMs ?? 0) ? offsetMs : 0 });
  };
  const handleShare = (): void =>
    void shareClip(services, clip, title).catch((error: unknown) =>
      showError(error, 'Couldn’t share the recording'),
    );
  const handleDelete = (): void =>
    void confirmDeletion(services, clip, title).catch((error: unknown) =>
      showError(error, 'Couldn’t delete the recording'),
    );
  return (
    <ListRow
      icon={durationMs === null ? 'clock' : 'play'}
      title={title}
      subtitle={describeClip(clipStore, clip)}
      isSelected={reviewStore.currentClip?.id === clipId}
      onPress={canPlay ? handlePlay : undefined}
      actions={
        (durationMs !== null || clipStore.errorsByFileId.has(clip.fileId)) && (
          <>
            <IconButton
              icon="rename"
              label={`Rename ${title}`}
              onPress={() => void promptForName(services, clip, title)}
            />
            <IconButton icon="share" label={`Share ${title}`} onPress={handleShare} />
            <IconButton icon="trash" label={`Delete ${title}`} onPress={handleDelete} />
          </>
        )
      }
    />
  );
});

export function ClipListSheet({
  clips,
  isVisible,
  onClose,
  onPlay,
}: ClipListSheetProps): ReactNode {
  return (
    <Sheet title="Recordings" isVisible={isVisible} onClose={onClose}>
      {clips.map((clip, clipIndex) => (
        <Fragment key={clip.id}>
          <ClipRow onPlay={onPlay} clip={clip} title={getClipTitle(clip, clipIndex)} />
          {clip.flags.length > 0 && (
            <View style={styles.flags}>
              {clip.flags.map((flag) => (
                <FlagRow key={flag.id} clip={clip} flag={flag} onPlay={onPlay} />
              ))}
            </View>
          )}
        </Fragment>
      ))}
      {clips.length === 0 && (
        <EmptyState
          icon="mic"
          title="No recordings"
          message="Record while you write, then tap any word to hear what was said."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ flags: { marginTop: -spacing.sm, paddingLeft: spacing.xl } });
