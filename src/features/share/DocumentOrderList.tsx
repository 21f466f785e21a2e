import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type { Document } from '../../domain/entities';
import { clampValue } from '../../domain/geometry/geometry';
import {
  BarTextScope,
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  shadows,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
} from '../../ui';
import type { ShareStore } from './ShareStore';

const ROW_GAP_DP = spacing.xs;
const ROW_PITCH_DP = TOUCH_TARGET_SIZE_DP + ROW_GAP_DP;

interface Drag {
  readonly index: number;
  readonly offsetDp: number;
}

interface RowProps {
  readonly document: Document;
  readonly index: number;
  readonly offsetDp: number;
  readonly isDragged: boolean;
  /** Receives null when the drag is cancelled. */
  readonly onDrag: (drag: Drag | null) => void;
  readonly onDrop: (drag: Drag) => void;
}

/** A few rows follow the finger well enough from React. Inline callbacks would become worklets. */
function createDragConfig({
  index,
  onDrag,
  onDrop,
}: Pick<RowProps, 'index' | 'onDrag' | 'onDrop'>): PanGestureConfig {
  return {
    disableReanimated: true,
    minDistance: 2,
    onUpdate: ({ translationY }) => onDrag({ index, offsetDp: translationY }),
    onDeactivate: ({ translationY, canceled }) =>
      canceled ? onDrag(null) : onDrop({ index, offsetDp: translationY }),
  };
}

function DocumentRow({
  document,
  index,
  offsetDp,
  isDragged,
  onDrag,
  onDrop,
}: RowProps): ReactNode {
  const styles = useStyles();
  const gesture = usePanGesture(createDragConfig({ index, onDrag, onDrop }));
  return (
    <View
      testID="share-item"
      style={[
        styles.row,
        isDragged && styles.draggedRow,
        { transform: [{ translateY: offsetDp }] },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View testID="share-item-handle" collapsable={false} style={styles.handle}>
          <Icon name="dragHandle" color="textMuted" />
        </View>
      </GestureDetector>
      <BarTextScope>
        <Text numberOfLines={1} style={styles.name}>
          {document.name}
        </Text>
      </BarTextScope>
      {index > 0 && (
        <IconButton
          icon="chevronUp"
          label={`Move ${document.name} up`}
          color="textMuted"
          onPress={() => onDrop({ index, offsetDp: -ROW_PITCH_DP })}
        />
      )}
    </View>
  );
}

/** The documents of a combined PDF. A row is dragged by its handle, so the sheet still scrolls. */
export const DocumentOrderList = observer(function DocumentOrderList({
  store,
}: {
  readonly store: ShareStore;
}): ReactNode {
  const styles = useStyles();
  const { documents } = store;
  const [drag, setDrag] = useState<Drag | null>(null);
  const clampOffset = ({ index, offsetDp }: Drag): number =>
    clampValue(offsetDp, -index * ROW_PITCH_DP, (documents.length - 1 - index) * ROW_PITCH_DP);
  const getTargetIndex = (current: Drag): number =>
    current.index + Math.round(clampOffset(current) / ROW_PITCH_DP);
  const getOffsetDp = (index: number): number => {
    if (!drag) return 0;
    if (index === drag.index) return clampOffset(drag);
    const direction = Math.sign(index - drag.index);
    return (getTargetIndex(drag) - index) * direction >= 0 ? -direction * ROW_PITCH_DP : 0;
  };
  const handleDrop = (dropped: Drag): void => {
    setDrag(null);
    const targetIndex = getTargetIndex(dropped);
    if (targetIndex !== dropped.index) store.check.moveDocument(dropped.index, targetIndex);
  };
  return (
    <View style={styles.list}>
      {documents.map((document, index) => (
        <DocumentRow
          key={document.id}
          document={document}
          index={index}
          offsetDp={getOffsetDp(index)}
          isDragged={index === drag?.index}
          onDrag={setDrag}
          onDrop={handleDrop}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  list: { gap: ROW_GAP_DP },
  row: {
    height: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  draggedRow: { zIndex: 1, boxShadow: shadows.floating },
  handle: {
    width: TOUCH_TARGET_SIZE_DP,
    height: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
}));
