import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useIsTablet,
} from '../../../ui';
import { PdfThumbnail } from '../../pdfSession/PdfThumbnail';
import type { ReaderProps } from '../ReaderStore';

const MIN_CELL_WIDTH = 112;
const SIDE_PANEL_COLUMN_COUNT = 2;

const ThumbnailCell = observer(function ThumbnailCell({
  reader,
  pageIndex,
}: ReaderProps & { readonly pageIndex: number }): ReactNode {
  const styles = useStyles();
  const { navigation, bookmarks } = reader;
  const isCurrent = navigation.currentPageIndex === pageIndex;
  const isBookmarked = bookmarks.labelsByPageId.has(navigation.pages[pageIndex].id);
  const label = navigation.getPageLabel(pageIndex);
  return (
    <Touchable
      testID={`thumbnail-${pageIndex}`}
      aria-label={`Go to page ${label}${isBookmarked ? ', bookmarked' : ''}`}
      isActive={isCurrent}
      onPress={() => void navigation.jumpTo({ pageIndex, point: null })}
      style={[styles.cell, isCurrent && styles.currentCell]}
    >
      <PdfThumbnail document={reader.document} pageIndex={pageIndex} style={styles.thumbnail} />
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

export function ThumbnailsPanel({ reader }: ReaderProps): ReactNode {
  const styles = useStyles();
  const { navigation } = reader;
  const { width } = useWindowDimensions();
  const columnCount = useIsTablet() ? SIDE_PANEL_COLUMN_COUNT : Math.floor(width / MIN_CELL_WIDTH);
  const listRef = useRef<FlashListRef<number>>(null);
  const [pageIndexes] = useState(() => Array.from(navigation.pages.keys()));
  const [initialPageIndex] = useState(() => navigation.currentPageIndex);
  useEffect(
    () =>
      reaction(
        () => navigation.currentPageIndex,
        (index) => {
          const visible = listRef.current?.computeVisibleIndices();
          if (visible && index >= visible.startIndex && index <= visible.endIndex) return;
          void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        },
        { delay: 200 },
      ),
    [navigation],
  );
  return (
    <FlashList
      ref={listRef}
      data={pageIndexes}
      numColumns={columnCount}
      initialScrollIndex={initialPageIndex}
      renderItem={({ item }) => <ThumbnailCell reader={reader} pageIndex={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  cell: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.control },
  currentCell: { backgroundColor: colors.accentSoft },
  thumbnail: { width: '100%', aspectRatio: 0.76 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
