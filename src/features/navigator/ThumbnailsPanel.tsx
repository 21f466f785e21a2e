import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Page } from '../../domain/entities';
import { clampValue, type Size } from '../../domain/geometry/geometry';
import { createThemedStyles, Icon, radii, spacing, Text, Touchable, useFontScale } from '../../ui';
import { OpenPageThumbnail } from '../../canvas/thumbnails/PageThumbnail';
import type { NavigatorProps } from './NavigatorProps';
import { layOutThumbnails, type ThumbnailRow } from './thumbnailLayout';

const CAPTION_HEIGHT_DP = 18;

interface ThumbnailCellProps extends NavigatorProps {
  readonly page: Page;
  readonly pageIndex: number;
  readonly size: Size;
}

const ThumbnailCell = observer(function ThumbnailCell({
  state,
  page,
  pageIndex,
  size,
}: ThumbnailCellProps): ReactNode {
  const styles = useStyles();
  const { navigation, bookmarks } = state;
  const isCurrent = navigation.currentPageIndex === pageIndex;
  const isBookmarked = bookmarks.labelsByPageId.has(page.id);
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
        page={page}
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

/** Row heights are computed, because the error of an estimate grows with the row index. */
const ThumbnailGrid = observer(function ThumbnailGrid({
  state,
  size,
}: NavigatorProps & { readonly size: Size }): ReactNode {
  const styles = useStyles();
  const { navigation } = state;
  const { pages } = navigation;
  const fontScale = useFontScale('caption');
  const { columnCount, cellWidthDp, rows } = useMemo(() => {
    const height = 2 * spacing.sm + spacing.xs + CAPTION_HEIGHT_DP * fontScale;
    return layOutThumbnails(pages, size.width, { width: 2 * spacing.sm, height });
  }, [pages, size.width, fontScale]);
  const listRef = useRef<FlatList<ThumbnailRow>>(null);
  const scrollOffsetDp = useRef(0);
  const [initialRows] = useState(() => {
    const currentRowIndex = Math.floor(navigation.currentPageIndex / columnCount);
    const count = Math.ceil(size.height / rows[currentRowIndex].heightDp);
    const lastTopRowIndex = Math.max(0, rows.length - count + 1);
    const firstIndex = currentRowIndex - Math.floor((count - 1) / 2);
    return { count, firstIndex: clampValue(firstIndex, 0, lastTopRowIndex) };
  });
  useEffect(
    () =>
      reaction(
        () => rows.at(Math.floor(navigation.currentPageIndex / columnCount)),
        (row) => {
          if (!row) return;
          const remainingHeightDp = size.height - row.heightDp;
          const rowTopDp = row.offsetDp - scrollOffsetDp.current;
          if (rowTopDp >= 0 && rowTopDp <= remainingHeightDp) return;
          const offset = Math.max(0, row.offsetDp - remainingHeightDp / 2);
          listRef.current?.scrollToOffset({ offset, animated: false });
        },
        { delay: 200 },
      ),
    [navigation, columnCount, rows, size.height],
  );
  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(_, rowIndex) => String(rowIndex)}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index].heightDp,
        offset: rows[index].offsetDp,
      })}
      initialScrollIndex={initialRows.firstIndex}
      initialNumToRender={initialRows.count}
      windowSize={3}
      onScroll={({ nativeEvent }) => (scrollOffsetDp.current = nativeEvent.contentOffset.y)}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.cells.map(({ pageIndex, heightDp }) => (
            <ThumbnailCell
              key={pageIndex}
              state={state}
              page={pages[pageIndex]}
              pageIndex={pageIndex}
              size={{ width: cellWidthDp, height: heightDp }}
            />
          ))}
        </View>
      )}
    />
  );
});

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
  row: { flexDirection: 'row', alignItems: 'flex-end' },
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
