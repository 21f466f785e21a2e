import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  formatDuration,
  IconButton,
  radii,
  Slider,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  useTheme,
} from '../../ui';
import { usePane } from '../../editor/usePane';
import type { DocumentAudioProps } from './DocumentAudio';
import { PlayButton, SkipButton, SpeedButton, type PlayerProps } from './review/playerButtons';

/** Without a step, Android's slider has only 128 positions. */
const SCRUBBER_STEP_MS = 100;
/** In a shorter window, such as a phone in landscape, the player is one row without a hint. */
const MIN_FULL_LAYOUT_HEIGHT_DP = 500;

const Scrubber = observer(function Scrubber({ player }: PlayerProps): ReactNode {
  const styles = useStyles();
  const { clip, clipIndex, displayOffsetMs, timeline } = player;
  const position = formatDuration(displayOffsetMs);
  const duration = formatDuration(clip.durationMs);
  // Paused during a drag, because a seek to the end would start the next clip.
  const shouldResume = useRef(false);
  const handleChange = (offsetMs: number): void => {
    shouldResume.current ||= player.isPlaying;
    player.pause();
    player.seekTo({ clipIndex, offsetMs });
  };
  const handleChangeEnd = (offsetMs: number): void => {
    if (shouldResume.current) player.play({ clipIndex, offsetMs });
    else player.seekTo({ clipIndex, offsetMs });
    shouldResume.current = false;
  };
  return (
    <View style={styles.scrubber}>
      <Text testID="playback-position" variant="caption" isTabular>
        {position}
      </Text>
      <Slider
        label="Playback position"
        value={displayOffsetMs}
        min={0}
        max={clip.durationMs}
        step={SCRUBBER_STEP_MS}
        valueText={`${position} of ${duration}`}
        onChange={handleChange}
        onChangeEnd={handleChangeEnd}
        style={styles.fill}
      />
      <Text variant="caption" color="textMuted" isTabular>
        {timeline.clips.length > 1
          ? `${duration} · ${clipIndex + 1} of ${timeline.clips.length}`
          : duration}
      </Text>
    </View>
  );
});

export const PlayerBar = observer(function PlayerBar({ audio }: DocumentAudioProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT_DP;
  const isSingleRow = usePane().isWide || isCompact;
  const player = audio.review?.player;
  const listButton = (
    <IconButton icon="list" label="Recordings" onPress={() => audio.setClipListVisible(true)} />
  );
  const isLoading = audio.isFinishing || audio.clips.some(({ durationMs }) => durationMs !== null);
  return (
    <View
      role="group"
      aria-label="Audio player"
      style={[styles.container, isCompact && styles.compact]}
    >
      {(!player || audio.isFinishing) && (
        <View style={styles.status}>
          {isLoading && <ActivityIndicator aria-label="Preparing" color={colors.accent} />}
          <Text role="status" color="textMuted" style={styles.fill}>
            {isLoading ? 'Preparing the recording…' : 'This recording can’t be played.'}
          </Text>
          {!player && listButton}
        </View>
      )}
      {player?.seekCount === 0 && !isCompact && (
        <Text variant="caption" color="textMuted" isCentered style={styles.hint}>
          Tap your writing to hear that moment.
        </Text>
      )}
      {player && !isSingleRow && <Scrubber player={player} />}
      {player && (
        <View style={styles.controls}>
          {!isSingleRow && <SpeedButton player={player} />}
          <SkipButton player={player} direction={-1} />
          <PlayButton player={player} />
          <SkipButton player={player} direction={1} />
          {isSingleRow && <Scrubber player={player} />}
          {isSingleRow && <SpeedButton player={player} />}
          {listButton}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: {
    margin: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  compact: { marginTop: spacing.xs, marginBottom: 0, paddingVertical: 0 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE_DP,
    paddingLeft: spacing.md,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  scrubber: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  hint: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  fill: { flex: 1 },
}));
