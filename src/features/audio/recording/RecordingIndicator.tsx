import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { clampValue } from '../../../domain/geometry/geometry';
import { createThemedStyles, formatDuration, IconButton, radii, spacing, Text } from '../../../ui';
import { useServices } from '../../../services/AppServices';

const SILENCE_DB = -55;
const MIN_BAR_HEIGHT_DP = 3;
const MAX_BAR_HEIGHTS_DP = [12, 22, 16, 9];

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

export function RecordingIndicator({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  const { recordingStore } = useServices();
  return (
    <View style={[styles.container, style]}>
      <MeterAndTimer />
      <IconButton
        icon="stop"
        label="Stop recording"
        color="danger"
        isFilled
        style={styles.stopButton}
        onPress={() => void recordingStore.stopRecording()}
      />
    </View>
  );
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
  stopButton: { marginLeft: 'auto' },
}));
