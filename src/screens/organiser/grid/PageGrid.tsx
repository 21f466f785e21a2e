import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { clampValue, type Size } from '../../../domain/geometry/geometry';
import { movePages, toggleSelection, type PageDraft } from '../../../domain/pages/pageDraft';
import {
  createThemedStyles,
  formatCount,
  radii,
  shadows,
  spacing,
  useIsTablet,
  useScreenMargin,
} from '../../../ui';
import type { OrganiserStore } from '../state/OrganiserStore';
import { createGridLayout, getMountedRange } from './gridLayout';
import { PageCard, PageCell } from './PageCell';
import { useGridDrag, type GridDrag } from './useGridDrag';
import { useGridScroll } from './useGridScroll';

const MIN_CELL_WIDTH_DP = { phone: 104, tablet: 168 };
/** Keeps two rows in view on a phone in landscape. */
const MAX_CELL_WIDTH_TO_VIEWPORT_HEIGHT = 0.3;

interface PageGridProps {
  readonly store: OrganiserStore;
  readonly viewport: Size;
}

/** Dragging a selected page moves the whole selection. */
function getDraggedKeys({ pages, selectedKeys }: PageDraft, drag: GridDrag): ReadonlySet<number> {
  const { key } = pages[drag.startIndex];
  return drag.targetIndex !== null && selectedKeys.has(key) ? selectedKeys : new Set([key]);
}

/** Returns the index of the page in each cell. The dragged pages share the target cell. */
function listPageIndexesByCell(draft: PageDraft, drag: GridDrag | null): number[] {
  const indexes = draft.pages.map((_, index) => index);
  if (!drag) return indexes;
  const draggedKeys = getDraggedKeys(draft, drag);
  const otherIndexes = indexes.filter((index) => !draggedKeys.has(draft.pages[index].key));
  otherIndexes.splice(drag.targetIndex ?? drag.startIndex, 0, drag.startIndex);
  return otherIndexes;
}

/** Mounts only the rows in and next to the viewport. */
export const PageGrid = observer(function PageGrid({ store, viewport }: PageGridProps): ReactNode {
  const { draft } = store;
  const styles = useStyles();
  const margin = useScreenMargin() - spacing.xs;
  const minCellWidthDp = clampValue(
    viewport.height * MAX_CELL_WIDTH_TO_VIEWPORT_HEIGHT,
    MIN_CELL_WIDTH_DP.phone,
    MIN_CELL_WIDTH_DP[useIsTablet() ? 'tablet' : 'phone'],
  );
  const layout = useMemo(
    () => createGridLayout(viewport, margin, minCellWidthDp),
    [viewport, margin, minCellWidthDp],
  );

  const { scrollRef, scrollOffset, firstRowIndex, scrollViewProps } = useGridScroll(
    layout,
    draft.pages.length,
    store.scrollTarget,
  );

  // In a browser, the release that ends a drag is also a click on the dragged cell.
  const hasDropped = useRef(false);
  const handlePressIn = useCallback(() => {
    hasDropped.current = false;
  }, []);
  const handlePress = useCallback(
    (key: number) => {
      if (!hasDropped.current) store.updateDraft((current) => toggleSelection(current, key));
      hasDropped.current = false;
    },
    [store],
  );
  const { gesture, drag, draggedCellStyle } = useGridDrag({
    layout,
    cellCount: draft.pages.length,
    scrollRef,
    scrollOffset,
    onDrop(droppedDrag) {
      hasDropped.current = true;
      const { startIndex, targetIndex } = droppedDrag;
      store.updateDraft((current) =>
        targetIndex === null
          ? toggleSelection(current, current.pages[startIndex].key)
          : movePages(current, getDraggedKeys(current, droppedDrag), targetIndex),
      );
    },
  });

  const pageIndexesByCell = useMemo(() => listPageIndexesByCell(draft, drag), [draft, drag]);
  const [startCellIndex, endCellIndex] = getMountedRange(layout, firstRowIndex);
  const cellIndexes = new Map(
    pageIndexesByCell
      .slice(startCellIndex, endCellIndex)
      .map((index, offset) => [index, startCellIndex + offset]),
  );
  // The view under the pointer must stay mounted and keep its sibling order, or the drag is cancelled.
  if (drag) cellIndexes.set(drag.startIndex, pageIndexesByCell.indexOf(drag.startIndex));
  const mountedCells = [...cellIndexes].sort(([first], [second]) => first - second);
  const draggedCount = drag ? getDraggedKeys(draft, drag).size : 0;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="page-grid"
          scrollEnabled={drag === null}
          {...scrollViewProps}
        >
          {mountedCells.map(([index, cellIndex]) => (
            <PageCell
              key={draft.pages[index].key}
              store={store}
              layout={layout}
              page={draft.pages[index]}
              index={index}
              cellIndex={cellIndex}
              isSelected={draft.selectedKeys.has(draft.pages[index].key)}
              isDragged={index === drag?.startIndex}
              onPressIn={handlePressIn}
              onPress={handlePress}
            />
          ))}
        </Animated.ScrollView>
        {drag && (
          <Animated.View
            testID="dragged-page"
            style={[
              styles.draggedCell,
              { width: layout.cellWidth, height: layout.cellHeight },
              draggedCellStyle,
            ]}
          >
            <PageCard
              store={store}
              layout={layout}
              page={draft.pages[drag.startIndex]}
              caption={
                draggedCount > 1
                  ? formatCount(draggedCount, 'page')
                  : String((cellIndexes.get(drag.startIndex) ?? 0) + 1)
              }
              isSelected={draggedCount > 1}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  draggedCell: {
    position: 'absolute',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
