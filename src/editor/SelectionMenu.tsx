import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Viewport } from '../canvas/viewport/Viewport';
import {
  clampValue,
  getRectCenter,
  intersectsRect,
  type Rect,
  type Size,
} from '../domain/geometry/geometry';
import {
  BarTextScope,
  createThemedStyles,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_SIZE_DP,
} from '../ui';
import { useShortcut } from './useShortcut';

interface SelectionMenuProps {
  readonly viewport: Viewport;
  readonly pageIndex: number;
  /** In page points. */
  readonly rect: Rect;
  /** The accessible name. */
  readonly label: string;
  /** Keyboard shortcuts, which work only while the selection is in view. */
  readonly onCut?: () => void;
  readonly onDelete?: () => void;
  readonly children: ReactNode;
}

/** Keeps the menu from overlapping a selection's handles. */
const GAP_DP = 26;
/** From the selection to the far edge of a menu with two rows, as on a phone. */
export const MENU_EXTENT_DP = GAP_DP + 2 * TOUCH_TARGET_SIZE_DP;

/** A row of actions above `rect`, or below it if it does not fit. Hidden while the view moves. */
export const SelectionMenu = observer(function SelectionMenu({
  viewport,
  pageIndex,
  rect,
  label,
  onCut,
  onDelete,
  children,
}: SelectionMenuProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const { screenRect } = viewport;
  // The text view does not show `rect` where the page has it, so the menu lies at the bottom.
  const target = viewport.isReflowed
    ? { ...screenRect, y: GAP_DP, height: screenRect.height }
    : viewport.mapRectToScreen(pageIndex, rect);
  const isVisible = viewport.isIdle && intersectsRect(target, screenRect);
  useShortcut('cut', () => onCut?.(), isVisible && !!onCut);
  useShortcut('delete', () => onDelete?.(), isVisible && !!onDelete);
  if (!isVisible) return null;
  const { width = 0, height = 0 } = size ?? {};
  const topAbove = target.y - GAP_DP - height;
  const top = topAbove >= spacing.xs ? topAbove : target.y + target.height + GAP_DP;
  const placement = {
    left: clampValue(
      getRectCenter(target).x - width / 2,
      spacing.xs,
      screenRect.width - width - spacing.xs,
    ),
    top: Math.min(top, screenRect.height - height - spacing.xs),
  };
  return (
    <View
      role="toolbar"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.menu,
        { maxWidth: screenRect.width - 2 * spacing.xs, opacity: size ? 1 : 0 },
        // A transform, unlike `left`, does not narrow the space in which the row is measured.
        {
          transform: [
            { translateX: Math.round(placement.left) },
            { translateY: Math.round(placement.top) },
          ],
        },
      ]}
    >
      <BarTextScope>{children}</BarTextScope>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    left: 0,
    top: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
