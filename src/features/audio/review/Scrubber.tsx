import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/AppServices';
import { formatDuration, Icon, Slider, spacing, Text } from '../../../ui';
import type { PlayerProps } from './playerButtons';

/** Without a step, Android's slider has only 128 positions. */
const SCRUBBER_STEP_MS = 100;
/** The distance from each end of the slider to the centre of its thumb at that end. */
const TRACK_INSET_DP = Platform.select({ android: 16, ios: 14, default: 10 });
const FLAG_SIZE_DP = 14;
/** The pole of the icon is this far from its left edge. */
const FLAG_POLE_OFFSET_DP = 2;

const FlagMarkers = observer(function FlagMarkers({ player }: PlayerProps): ReactNode {
  const flags = useServices().reviewStore.currentClip?.flags ?? [];
  return (
    <View style={styles.markers}>
      {flags.map(({ id, offsetMs }) => (
        <View
          key={id}
          testID="flag-marker"
          role="img"
          aria-label={`Flag at ${formatDuration(offsetMs)}`}
          style={[
            styles.marker,
            { left: `${100 * Math.min(1, offsetMs / player.clip.durationMs)}%` },
          ]}
        >
          <Icon name="flag" color="danger" size={FLAG_SIZE_DP} isFilled />
        </View>
      ))}
    </View>
  );
});

export const Scrubber = observer(function Scrubber({
  player,
  isDurationHidden,
}: PlayerProps & { readonly isDurationHidden?: boolean }): ReactNode {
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
      <View style={styles.track}>
        <FlagMarkers player={player} />
        <Slider
          label="Playback position"
          value={displayOffsetMs}
          min={0}
          max={clip.durationMs}
          step={SCRUBBER_STEP_MS}
          valueText={`${position} of ${duration}`}
          onChange={handleChange}
          onChangeEnd={handleChangeEnd}
        />
      </View>
      {!isDurationHidden && (
        <Text variant="caption" color="textMuted" isTabular>
          {timeline.clips.length > 1
            ? `${duration} · ${clipIndex + 1} of ${timeline.clips.length}`
            : duration}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scrubber: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  track: { flex: 1 },
  markers: {
    position: 'absolute',
    top: spacing.xs,
    left: TRACK_INSET_DP,
    right: TRACK_INSET_DP,
    pointerEvents: 'none',
  },
  marker: { position: 'absolute', marginLeft: -FLAG_POLE_OFFSET_DP },
});
