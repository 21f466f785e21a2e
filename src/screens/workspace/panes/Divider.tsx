import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { isStylusInUse } from '../../../canvas/input/stylusState';
import { clampValue } from '../../../domain/geometry/geometry';
import { createThemedStyles, TOUCH_TARGET_SIZE_DP } from '../../../ui';

export const DIVIDER_SIZE_DP = 12;
const MIN_FRACTION = 0.3;
const SNAP_DISTANCE_FRACTION = 0.02;
const ACCESSIBILITY_STEP_FRACTION = 0.1;
const HANDLE_LENGTH_DP = 88;

interface DividerProps {
  /** Whether the panes are side by side, instead of one above the other. */
  readonly isRow: boolean;
  /** The sum of both panes' sizes along the split. */
  readonly totalSizeDp: number;
  readonly fraction: number;
  readonly onChange: (fraction: number) => void;
}

function constrainFraction(fraction: number): number {
  if (Math.abs(fraction - 0.5) < SNAP_DISTANCE_FRACTION) return 0.5;
  return clampValue(fraction, MIN_FRACTION, 1 - MIN_FRACTION);
}

/** Only the divider follows a drag. The panes are resized at its end, since that redraws every tile. */
export function Divider({ isRow, totalSizeDp, fraction, onChange }: DividerProps): ReactNode {
  const styles = useStyles();
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const startPositionDp = useRef(0);
  const getPosition = ({ nativeEvent }: GestureResponderEvent): number =>
    isRow ? nativeEvent.pageX : nativeEvent.pageY;
  const getFraction = (event: GestureResponderEvent): number =>
    constrainFraction(fraction + (getPosition(event) - startPositionDp.current) / totalSizeDp);
  const orientSize = (thickness: number, length: number | '100%'): object =>
    isRow ? { width: thickness, height: length } : { width: length, height: thickness };
  const offsetDp =
    Math.round((dragFraction ?? fraction) * totalSizeDp) +
    (DIVIDER_SIZE_DP - TOUCH_TARGET_SIZE_DP) / 2;
  const isDragging = dragFraction !== null;
  return (
    <View
      style={[
        styles.frame,
        orientSize(TOUCH_TARGET_SIZE_DP, '100%'),
        isRow ? { left: offsetDp } : { top: offsetDp },
      ]}
      onStartShouldSetResponder={() => !isStylusInUse()}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        startPositionDp.current = getPosition(event);
        setDragFraction(fraction);
      }}
      onResponderMove={(event) => setDragFraction(getFraction(event))}
      onResponderRelease={(event) => {
        onChange(getFraction(event));
        setDragFraction(null);
      }}
      onResponderTerminate={() => setDragFraction(null)}
    >
      <View
        style={[styles.line, orientSize(DIVIDER_SIZE_DP, '100%'), isDragging && styles.draggedLine]}
      />
      <View
        testID="split-divider"
        accessible
        role="slider"
        aria-label="Divider"
        aria-valuemin={Math.round(100 * MIN_FRACTION)}
        aria-valuemax={Math.round(100 * (1 - MIN_FRACTION))}
        aria-valuenow={Math.round(100 * fraction)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
          onChange(constrainFraction(fraction + sign * ACCESSIBILITY_STEP_FRACTION));
        }}
        style={[styles.handle, orientSize(TOUCH_TARGET_SIZE_DP, HANDLE_LENGTH_DP)]}
      >
        <View style={[styles.grip, orientSize(4, HANDLE_LENGTH_DP / 2)]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  line: { position: 'absolute', backgroundColor: colors.background, cursor: 'pointer' },
  draggedLine: { backgroundColor: colors.accentSoft },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    // On Android, gesture-handler passes touches through a view that has no background.
    backgroundColor: '#00000001',
  },
  grip: { borderRadius: 2, backgroundColor: colors.textMuted },
}));
