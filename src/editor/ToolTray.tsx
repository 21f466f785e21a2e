import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarTextScope, createThemedStyles, radii, shadows, spacing, useIsTablet } from '../ui';

/** Floats over the canvas, on the toolbar's side, while a tool is active. */
export function ToolTray({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, useIsTablet() ? { top: spacing.sm } : { bottom: spacing.sm }]}>
      <View style={styles.tray}>
        <BarTextScope>{children}</BarTextScope>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tray: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
