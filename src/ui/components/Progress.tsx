import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  readonly label: string;
  /** In [0, 1]. Null shows a spinner. */
  readonly fraction: number | null;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (fraction === null) return <ActivityIndicator aria-label={label} color={colors.accent} />;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** A spinner centred in the available space. */
export function LoadingState({ label = 'Loading' }: { readonly label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.loading}>
      <ProgressBar label={label} fraction={null} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
