import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { clampValue, type Size } from '../../domain/geometry/geometry';
import { createThemedStyles, Icon, radii, spacing, Text, Touchable } from '../../ui';
import { OpenPageThumbnail } from '../../canvas/thumbnails/PageThumbnail';
import type { NavigatorProps } from './NavigatorProps';

const MIN_CELL_WIDTH_DP = 112;
const CELL_ASPECT_RATIO = 1.45;

const ThumbnailCell = observer(function ThumbnailCell({
  state,
  pageIndex,
  size,
}: NavigatorProps & { readonly pageIndex: number; readonly size: Size }): ReactNode {
  const styles = useStyles();
  const { navigation, bookmarks } = state;
  const isCurrent = navigation.currentPageIndex === pageIndex;
  const isBookmarked = bookmarks.labelsByPageId.has(navigation.pages[pageIndex].id);
  const label = navigation.getPageLabel(pageIndex);
  return (
    <Touchable
      testID={`thumbnail-${pageIndex}`}
      aria-label={`Go to page ${label}${isBookmarked ? ', bookmarked' : ''}`}
      isActive={isCurrent}
      onPress={() => void navigation.jumpTo({ pageIndex, point: null })}
      style={[styles.cell, size, isCurrent && styles.currentCell]}
    >
      <OpenPageThumbnail
        document={state.editor.session.document}
        page={navigation.pages[pageIndex]}
        style={styles.thumbnail}
      />
      <View style={styles.caption}>
        {isBookmarked && <Icon name="bookmark" color="accent" size={14} isFilled />}
        <Text
          variant="caption"
          color={isCurrent ? 'accent' : 'textMuted'}
          isTabular
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/** Rows have a fixed height, because the error of an estimate grows with the row index. */
function ThumbnailGrid({ state, size }: NavigatorProps & { readonly size: Size }): ReactNode {
  const { navigation } = state;
  const columnCount = Math.max(2, Math.floor(size.width / MIN_CELL_WIDTH_DP));
  const cellWidthDp = Math.floor(size.width / columnCount);
  const rowHeightDp = Math.round(cellWidthDp * CELL_ASPECT_RATIO);
  const listRef = useRef<FlatList<number>>(null);
  const scrollOffsetDp = useRef(0);
  const [pageIndexes] = useState(() => Array.from(navigation.pages.keys()));
  const [initialRowIndex] = useState(() => {
    const visibleRowCount = Math.ceil(size.height / rowHeightDp);
    const lastTopRowIndex = Math.ceil(pageIndexes.length / columnCount) - visibleRowCount + 1;
    const currentRowIndex = Math.floor(navigation.currentPageIndex / columnCount);
    const rowCountAbove = Math.floor((visibleRowCount - 1) / 2);
    return clampValue(currentRowIndex - rowCountAbove, 0, Math.max(0, lastTopRowIndex));
  });
  useEffect(
    () =>
      reaction(
        () => Math.floor(navigation.currentPageIndex / columnCount) * rowHeightDp,
        (rowTopDp) => {
          const remainingHeightDp = size.height - rowHeightDp;
          if (
            rowTopDp >= scrollOffsetDp.current &&
            rowTopDp <= scrollOffsetDp.current + remainingHeightDp
          )
            return;
          const offset = Math.max(0, rowTopDp - remainingHeightDp / 2);
          listRef.current?.scrollToOffset({ offset, animated: false });
        },
        { delay: 200 },
      ),
    [navigation, columnCount, rowHeightDp, size.height],
  );
  return (
    <FlatList
      ref={listRef}
      data={pageIndexes}
      keyExtractor={String}
      numColumns={columnCount}
      getItemLayout={(_, index) => ({ index, length: rowHeightDp, offset: index * rowHeightDp })}
      initialScrollIndex={initialRowIndex}
      initialNumToRender={Math.ceil(size.height / rowHeightDp)}
      windowSize={3}
      onScroll={({ nativeEvent }) => (scrollOffsetDp.current = nativeEvent.contentOffset.y)}
      renderItem={({ item }) => (
        <ThumbnailCell
          state={state}
          pageIndex={item}
          size={{ width: cellWidthDp, height: rowHeightDp }}
        />
      )}
    />
  );
}

export function ThumbnailsPanel({ state }: NavigatorProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.panel}
      // A screen that is hidden behind another has a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <ThumbnailGrid key={size.width} state={state} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, marginHorizontal: spacing.sm },
  cell: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.control },
  currentCell: { backgroundColor: colors.accentSoft },
  thumbnail: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
