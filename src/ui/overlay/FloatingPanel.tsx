import { useEffect, useLayoutEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, radii, shadows, spacing } from '../theme/tokens';
import type { ViewHandle } from '../components/Touchable';

export type AnchorRef = RefObject<ViewHandle | null>;

interface FloatingPanelProps {
  readonly label: string;
  readonly width: number;
  readonly height?: number;
  /** Positions the panel beside this view. Without it the panel is centred. */
  readonly anchorRef?: AnchorRef;
  readonly children: ReactNode;
}

/** Aligns a panel above or below the anchor, whichever side has more space. */
function useAnchoredFrameStyle(
  anchorRef: AnchorRef | undefined,
  panelWidth: number,
): ViewStyle | null {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { left: leftInset, right: rightInset } = useSafeAreaInsets();
  const [style, setStyle] = useState<ViewStyle | null>(null);
  useLayoutEffect(() => {
    const anchor = anchorRef?.current?.getBoundingClientRect();
    if (!anchor) return;
    const centeredLeft = anchor.left + (anchor.width - panelWidth) / 2;
    const maxLeft = windowWidth - rightInset - panelWidth - spacing.lg;
    setStyle({
      alignItems: 'flex-start',
      paddingLeft: Math.max(leftInset + spacing.lg, Math.min(centeredLeft, maxLeft)),
      ...(anchor.top > windowHeight - anchor.bottom
        ? { justifyContent: 'flex-end', paddingBottom: windowHeight - anchor.top + spacing.xs }
        : { justifyContent: 'flex-start', paddingTop: anchor.bottom + spacing.xs }),
    });
  }, [anchorRef, panelWidth, windowWidth, windowHeight, leftInset, rightInset]);
  return style;
}

export function FloatingPanel({
  label,
  width,
  height,
  anchorRef,
  children,
}: FloatingPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const anchoredFrameStyle = useAnchoredFrameStyle(anchorRef, width);
  const scale = useSharedValue(0.96);
  useEffect(() => scale.set(withTiming(1, { duration: MOTION_DURATION_MS })), [scale]);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  return (
    <View style={[styles.frame, safeAreaStyle, anchoredFrameStyle]}>
      <Animated.View
        role="dialog"
        aria-label={label}
        style={[styles.panel, { width, height }, entryStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  panel: {
    maxWidth: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
