import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { clampValue } from '../../../domain/geometry/geometry';
import {
  createThemedStyles,
  formatCount,
  formatDuration,
  IconButton,
  radii,
  spacing,
  Text,
  useIsScreenFocused,
} from '../../../ui';
import { useServices } from '../../../services/AppServices';
import { FlagButton } from '../clips/FlagButton';

const SILENCE_DB = -55;
const MIN_BAR_HEIGHT_DP = 3;
const MAX_BAR_HEIGHTS_DP = [12, 22, 16, 9];
/** The top bar has no controls while the next document mounts, and the strip must not flash. */
const TAB_SWITCH_DURATION_MS = 300;

const topBarControlCount = observable.box(0);

/** The only component that renders on each poll of the recorder. */
const MeterAndTimer = observer(function MeterAndTimer(): ReactNode {
  const styles = useStyles();
  const { positionMs = 0, levelDb = SILENCE_DB } = useServices().recordingStore.progress ?? {};
  const level = clampValue(1 - levelDb / SILENCE_DB, 0, 1);
  return (
    <>
      <View
        role="meter"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * level)}
        style={styles.meter}
      >
        {MAX_BAR_HEIGHTS_DP.map((heightDp) => (
          <View
            key={heightDp}
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT_DP, Math.round(level * heightDp)) },
            ]}
          />
        ))}
      </View>
      <Text role="timer" variant="label" color="danger" isTabular>
        {formatDuration(positionMs)}
      </Text>
    </>
  );
});

/** The timer, Flag and Stop of the running recording. */
export const RecordingControls = observer(function RecordingControls(): ReactNode {
  const styles = useStyles();
  const { recordingStore } = useServices();
  const { timeline } = recordingStore;
  return (
    <View style={styles.container}>
      <MeterAndTimer />
      <Text variant="caption" color="textMuted" isTabular style={styles.flagCount}>
        {timeline?.flagCount ? formatCount(timeline.flagCount, 'flag') : ''}
      </Text>
      <FlagButton addFlag={async () => timeline?.addFlag()} />
      <IconButton
        icon="stop"
        label="Stop recording"
        color="danger"
        isFilled
        onPress={() => void recordingStore.stopRecording()}
      />
    </View>
  );
});

/** Observable. While it is false, the controls are shown below the screen. */
export function hasTopBarControls(): boolean {
  return topBarControlCount.get() > 0;
}

/** For a tablet, where the writing hand rests on the bottom edge and could press Stop. */
export function TopBarRecordingControls(): ReactNode {
  const isFocused = useIsScreenFocused();
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const addToCount = action((count: number) =>
      topBarControlCount.set(topBarControlCount.get() + count),
    );
    addToCount(1);
    return () => void setTimeout(() => addToCount(-1), TAB_SWITCH_DURATION_MS);
  }, [isFocused]);
  return isFocused && <RecordingControls />;
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.dangerSoft,
  },
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 24,
    marginRight: spacing.sm,
  },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.danger },
  flagCount: { flexGrow: 1, marginLeft: spacing.sm, textAlign: 'right' },
}));
