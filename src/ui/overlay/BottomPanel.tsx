import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, radii, spacing } from '../theme/tokens';

const HANDLE_HEIGHT_DP = 24;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface BottomPanelProps {
  readonly label: string;
  readonly isFullHeight: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function DragHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** Only the handle drags the panel, so sliders, lists and drawing pads keep their gestures. */
export function BottomPanel({
  label,
  isFullHeight,
  onClose,
  children,
}: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [frameHeight, setFrameHeight] = useState(0);
  const maxHeight = frameHeight - insets.top - spacing.xl - HANDLE_HEIGHT_DP;
  const contentStyle = {
    maxHeight,
    height: isFullHeight ? maxHeight : undefined,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      style={styles.frame}
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
    >
      {frameHeight > 0 && (
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={DragHandle}
          // An attached sheet extends below its clipping view, which a browser scrolls on focus.
          detached
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          onClose={onClose}
        >
          <BottomSheetView>
            <View role="dialog" aria-label={label} style={[styles.content, contentStyle]}>
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, pointerEvents: 'box-none' },
  content: { backgroundColor: colors.surface },
  handle: {
    height: HANDLE_HEIGHT_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: colors.textMuted,
  },
}));
