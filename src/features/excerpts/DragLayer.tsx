import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Editor } from '../../editor/Editor';
import { createThemedStyles, Icon, radii, shadows, spacing, Text } from '../../ui';
import { draggedExcerpt, measurePane, registerPane } from './shownPanes';

const PREVIEW_WIDTH_DP = 220;
/** Keeps the preview above the finger. */
const PREVIEW_OFFSET_DP = 72;

/** Covers a pane's viewport, and shows the part of a dragged excerpt that lies over it. */
export const DragLayer = observer(function DragLayer({
  editor,
}: {
  readonly editor: Editor;
}): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    const view = viewRef.current;
    return view ? registerPane(editor, () => view.getBoundingClientRect()) : undefined;
  }, [editor]);
  const dragged = draggedExcerpt.get();
  const paneRect = dragged && measurePane(editor);
  return (
    <View ref={viewRef} collapsable={false} aria-hidden style={styles.layer}>
      {paneRect && (
        <View
          style={[
            styles.preview,
            {
              left: dragged.point.x - paneRect.x - PREVIEW_WIDTH_DP / 2,
              top: dragged.point.y - paneRect.y - PREVIEW_OFFSET_DP,
            },
          ]}
        >
          <Icon name="excerpt" color="accent" />
          <Text variant="caption" numberOfLines={2} style={styles.label}>
            {dragged.label}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  preview: {
    position: 'absolute',
    width: PREVIEW_WIDTH_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
