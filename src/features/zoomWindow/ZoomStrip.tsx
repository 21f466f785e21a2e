import { observer } from 'mobx-react-lite';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CanvasController } from '../../editor/body/CanvasController';
import { DocumentCanvas } from '../../editor/body/DocumentCanvas';
import type { Editor } from '../../editor/Editor';
import { clampValue } from '../../domain/geometry/geometry';
import { BarTextScope, createThemedStyles, IconButton, spacing, Text } from '../../ui';
import { useServices } from '../../services/AppServices';
import { ADVANCE_ZONE_START_FRACTION, type ZoomWindow } from './ZoomWindow';

interface ZoomStripProps {
  readonly editor: Editor;
  readonly zoomWindow: ZoomWindow;
  readonly onClose: () => void;
}

export const ZoomStrip = observer(function ZoomStrip({
  editor,
  zoomWindow,
  onClose,
}: ZoomStripProps): ReactNode {
  const styles = useStyles();
  const { lifecycle, edgeGestures } = useServices();
  const height = Math.round(clampValue(useWindowDimensions().height / 5, 100, 220));
  const stripRef = useRef<ComponentRef<typeof View>>(null);
  const excludeBackGesture = (): void => {
    if (stripRef.current)
      edgeGestures?.setExclusionBand(stripRef.current.getBoundingClientRect().y + height / 3);
  };
  const controller = useMemo(
    () => new CanvasController(editor, zoomWindow.viewport),
    [editor, zoomWindow],
  );
  useLayoutEffect(() => controller.startReactions(), [controller]);
  useEffect(() => zoomWindow.startReactions(), [zoomWindow]);
  return (
    <View>
      <View style={styles.header}>
        <BarTextScope>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.hint}>
            Write here. Drag the frame to move.
          </Text>
        </BarTextScope>
        <IconButton
          icon="chevronLeft"
          label="Move left"
          onPress={() => zoomWindow.moveAlongLine(-0.5)}
        />
        <IconButton
          icon="chevronRight"
          label="Move right"
          onPress={() => zoomWindow.moveAlongLine(0.5)}
        />
        <IconButton icon="newLine" label="Next line" onPress={() => zoomWindow.moveToNextLine()} />
        <IconButton icon="close" label="Close zoom window" onPress={onClose} />
      </View>
      <View
        ref={stripRef}
        testID="zoom-window"
        accessible
        role="img"
        aria-label={`Zoom window, ${zoomWindow.linePercent}% along the line`}
        style={{ height }}
        onLayout={excludeBackGesture}
        onTouchStart={excludeBackGesture}
      >
        <DocumentCanvas
          controller={controller}
          handlers={[zoomWindow.stripHandler]}
          lifecycle={lifecycle}
          isNightMode={editor.isNightMode}
        />
        <View style={styles.advanceZone} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  hint: { flex: 1 },
  advanceZone: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: `${100 * ADVANCE_ZONE_START_FRACTION}%`,
    backgroundColor: colors.notebookSpine,
    opacity: 0.08,
    pointerEvents: 'none',
  },
}));
