import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, VirtualizedList } from 'react-native';
import { omitContext } from '../../domain/text/textSearch';
import {
  createThemedStyles,
  describeError,
  IconButton,
  radii,
  spacing,
  Text,
  Touchable,
  useFontScale,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { SearchHit, SearchResults } from './SearchResults';
import { SnippetText } from '../../ui/components/SnippetText';
import type { SearchStore } from './SearchStore';

/** One caption line and two snippet lines at the default font size. */
const ROW_TEXT_HEIGHT_DP = 58;

interface SearchHitListProps {
  readonly search: SearchStore;
  readonly results: SearchResults;
}

/** The list locates the hit, so that a row does not render again whenever `hitCount` increases. */
interface SearchHitRowProps extends SearchHitListProps, SearchHit {
  readonly endPageIndex: number;
  readonly hitIndex: number;
  readonly height: number;
}

const SearchHitRow = observer(function SearchHitRow({
  search,
  results,
  hitIndex,
  pageIndex,
  indexInPage,
  endPageIndex,
  height,
}: SearchHitRowProps): ReactNode {
  const styles = useStyles();
  const { value: snippet, error } = useAsyncValue(
    useCallback(
      () => results.loadSnippet({ pageIndex, indexInPage }),
      [results, pageIndex, indexInPage],
    ),
  );
  const { value: playHit } = useAsyncValue(
    useCallback(
      () => results.loadPlayAction({ pageIndex, indexInPage }),
      [results, pageIndex, indexInPage],
    ),
  );
  const hasTape = search.tapedPages ? search.tapedPages.hasTape([pageIndex, endPageIndex]) : false;
  const isActive = search.activeHitIndex === hitIndex;
  const activateHit = (): void => {
    Keyboard.dismiss();
    search.activateHit(hitIndex);
  };
  return (
    <View style={[styles.row, { height }, isActive && styles.activeRow]}>
      <Touchable
        testID={`search-hit-${pageIndex}`}
        isActive={isActive}
        onPress={activateHit}
        style={styles.hit}
      >
        <Text variant="caption" color="textMuted" isTabular numberOfLines={1}>
          Page {search.reader.navigation.getPageLabel(pageIndex)}
        </Text>
        <Text numberOfLines={2} style={styles.snippet}>
          {snippet && hasTape !== undefined && (
            <SnippetText snippet={hasTape ? omitContext(snippet) : snippet} />
          )}
          {error !== undefined && describeError(error)}
        </Text>
      </Touchable>
      {playHit && (
        <IconButton
          icon="play"
          label="Play from here"
          color="accent"
          onPress={() => {
            activateHit();
            playHit();
          }}
        />
      )}
    </View>
  );
});

/** Rows have one height and no backing array, so the list's cost is independent of `hitCount`. */
export const SearchHitList = observer(function SearchHitList({
  search,
  results,
}: SearchHitListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<InstanceType<typeof VirtualizedList>>(null);
  const rowHeightDp = Math.ceil(ROW_TEXT_HEIGHT_DP * useFontScale('body')) + 2 * spacing.sm;
  const { activeHitIndex } = search;
  const [listHeightDp, setListHeightDp] = useState(0);
  const scrollOffsetDp = useRef(0);
  useEffect(() => {
    const controller = new AbortController();
    search.tapedPages?.observeTape(controller.signal).catch(search.reader.reportError);
    return () => controller.abort();
  }, [search]);
  useEffect(() => {
    if (activeHitIndex === null || listHeightDp === 0) return;
    const rowTopDp = activeHitIndex * rowHeightDp - scrollOffsetDp.current;
    if (rowTopDp >= 0 && rowTopDp + rowHeightDp <= listHeightDp) return;
    listRef.current?.scrollToIndex({ index: activeHitIndex, viewPosition: 0.5, animated: false });
  }, [activeHitIndex, listHeightDp, rowHeightDp]);
  return (
    <VirtualizedList
      ref={listRef}
      data={results.hitCount}
      getItemCount={(hitCount: number) => hitCount}
      getItem={(_, hitIndex) => hitIndex}
      getItemLayout={(_, index) => ({ length: rowHeightDp, offset: rowHeightDp * index, index })}
      keyExtractor={String}
      renderItem={({ item: hitIndex }) => {
        const hit = results.getHit(hitIndex);
        const rowProps = { search, results, hitIndex, endPageIndex: results.getEndPageIndex(hit) };
        return <SearchHitRow {...hit} {...rowProps} height={rowHeightDp} />;
      }}
      onLayout={({ nativeEvent }) => setListHeightDp(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetDp.current = nativeEvent.contentOffset.y;
      }}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.list}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  hit: { flex: 1, alignSelf: 'stretch', padding: spacing.sm, borderRadius: radii.control },
  activeRow: { backgroundColor: colors.surfaceMuted },
  snippet: { fontSize: 15, lineHeight: 20 },
}));
