import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AudioClip, AudioFlag } from '../../../domain/entities';
import type { AudioPosition } from '../../../domain/items/audioLink';
import { useServices } from '../../../services/AppServices';
import type { Storage } from '../../../storage/api/Storage';
import { formatDuration, IconButton, ListRow, showError, showToast } from '../../../ui';
import { getClipTitle } from '../../../documents/recording/getClipTitle';

export interface ClipListProps {
  readonly clips: readonly AudioClip[];
  readonly onPlay: (position: AudioPosition) => void;
}

interface FlagRowProps extends Pick<ClipListProps, 'onPlay'> {
  readonly clip: AudioClip;
  readonly flag: AudioFlag;
  readonly subtitle?: string;
}

async function deleteFlag({ clips }: Storage, clipId: string, flag: AudioFlag): Promise<void> {
  await clips.deleteFlag(clipId, flag.id);
  const restoreFlag = (): void =>
    void clips.addFlag(clipId, flag).catch((error: unknown) => showError(error, 'Couldn’t undo'));
  showToast('Flag removed', { action: { label: 'Undo', onPress: restoreFlag } });
}

export const FlagRow = observer(function FlagRow({
  clip,
  flag,
  subtitle,
  onPlay,
}: FlagRowProps): ReactNode {
  const { storage, recordingStore } = useServices();
  const { offsetMs } = flag;
  const time = formatDuration(offsetMs);
  const canPlay = clip.durationMs !== null && !recordingStore.isRecording;
  return (
    <ListRow
      testID="flag-item"
      icon="flag"
      title={`Flag at ${time}`}
      subtitle={subtitle}
      onPress={canPlay ? () => onPlay({ clipId: clip.id, offsetMs }) : undefined}
      style={styles.row}
      actions={
        <IconButton
          icon="close"
          color="textMuted"
          label={`Remove flag at ${time}`}
          onPress={() =>
            void deleteFlag(storage, clip.id, flag).catch((error: unknown) =>
              showError(error, 'Couldn’t remove the flag'),
            )
          }
        />
      }
    />
  );
});

/** The flags of `clips`, in the order of their times. */
export function FlagList({ clips, onPlay }: ClipListProps): ReactNode {
  return clips.flatMap((clip, clipIndex) =>
    clip.flags.map((flag) => (
      <FlagRow key={flag.id} {...{ clip, flag, onPlay }} subtitle={getClipTitle(clip, clipIndex)} />
    )),
  );
}

const styles = StyleSheet.create({ row: { backgroundColor: 'transparent' } });
