import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createId } from '../../domain/id';
import type { Annotation } from '../../domain/items/pageItems';
import type { Destination } from '../../domain/pdfContent';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Viewport } from '../../canvas/viewport/Viewport';
import { SETTINGS } from '../../domain/settings';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { BlockImage } from '../../editor/reflow/BlockImage';
import { useSetting } from '../../services/useSetting';
import {
  Button,
  createThemedStyles,
  describeError,
  EmptyState,
  LoadingState,
  spacing,
  Text,
  Touchable,
  VirtualList,
} from '../../ui';
import { TextViewBlock, type WordPress } from './TextViewBlock';
import { TextViewStore, type TextViewEntry } from './TextViewStore';
import { loadWordRanges, type WordPosition } from './wordSelection';

/** In multiples of the font size, which gives lines of about 75 characters. */
const MAX_LINE_WIDTH = 38;
const POSITION_SYNC_DELAY_MS = 250;
/** A word's centre is exact, so a link or reference needs no tolerance around it. */
const EXACT_SCALE = 100;

export interface TextViewCallbacks {
  readonly onActivateMark: (mark: Annotation | null) => void;
  /** A long press has selected the word at this point. */
  readonly onPressWord: (origin: Pick<PagePointer, 'pageIndex' | 'point' | 'scale'>) => void;
}

interface TextViewProps extends TextViewCallbacks {
  readonly reader: ReaderContext;
}

function getViewDestination(viewport: Viewport): Destination {
  const pageIndex = viewport.currentPageIndex;
  return { pageIndex, point: viewport.getViewOrigin(pageIndex) };
}

/**
 * Keeps the hidden pages at the first visible block, so that the title, the saved position and the
 * page view follow. Any other jump of the viewport becomes the destination.
 */
function usePositionSync({ editor: { viewport }, textSource }: ReaderContext): {
  destination: Destination;
  reload: () => void;
  handleFirstEntryChange: (entry: TextViewEntry) => void;
} {
  const [destination, setDestination] = useState(() => getViewDestination(viewport));
  const sync = useRef({
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
    isSyncing: false,
  });
  const reload = useCallback(
    () => setDestination({ ...(viewport.jumpTarget ?? getViewDestination(viewport)) }),
    [viewport],
  );
  useEffect(() => {
    const state = sync.current;
    const disposers = [
      () => clearTimeout(state.timer),
      reaction(
        () => viewport.jumpTarget,
        () => {
          clearTimeout(state.timer);
          if (!state.isSyncing) reload();
        },
      ),
      textSource.subscribe((pageIndex) => pageIndex === viewport.currentPageIndex && reload()),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [viewport, textSource, reload]);
  const handleFirstEntryChange = useCallback(
    ({ pageIndex, block }: TextViewEntry) => {
      const state = sync.current;
      clearTimeout(state.timer);
      state.timer = setTimeout(() => {
        state.isSyncing = true;
        viewport.scrollToPage(pageIndex, block?.startPoint);
        state.isSyncing = false;
      }, POSITION_SYNC_DELAY_MS);
    },
    [viewport],
  );
  return { destination, reload, handleFirstEntryChange };
}

/** A press selects a word or activates its mark. A tap on another word then extends the selection. */
function useWordPress(
  { reader, onActivateMark, onPressWord }: TextViewProps,
  store: TextViewStore,
): (press: WordPress) => void {
  const anchor = useRef<WordPosition | null>(null);
  return ({ mark, isLongPress, ...position }) => {
    const { textSelection, textSource, reportError } = reader;
    const blocks = store.entries.flatMap(({ block }) => block ?? []);
    const isExtending =
      !isLongPress &&
      textSelection.activeSelection !== null &&
      blocks.some((block) => block === anchor.current?.block);
    if (isExtending && position.word === anchor.current?.word)
      return textSelection.clearSelection();
    onActivateMark(isExtending || isLongPress ? null : (mark ?? null));
    if (!isExtending && !isLongPress && mark) return;
    if (!isExtending) anchor.current = position;
    loadWordRanges(textSource, blocks, anchor.current!, position).then((pages) => {
      textSelection.selectRanges(pages);
      if (!isExtending)
        onPressWord({
          pageIndex: position.block.pageIndex,
          point: position.word.center,
          scale: EXACT_SCALE,
        });
    }, reportError);
  };
}

/** A PDF's text in one column at the reader's font size, over the canvas. */
export const TextView = observer(function TextView(props: TextViewProps): ReactNode {
  const styles = useStyles();
  const { reader } = props;
  const { editor, navigation, structureSource, pdf } = reader;
  const { viewport } = editor;
  const [fontSizeDp] = useSetting(SETTINGS.textViewFontSizeDp);
  const { destination, reload, handleFirstEntryChange } = usePositionSync(reader);
  const { store, key } = useMemo(
    () => ({
      store: new TextViewStore(structureSource, pdf.pageCount),
      key: createId(),
      destination,
    }),
    [structureSource, pdf, destination],
  );
  useEffect(() => void store.loadDestination(destination), [store, destination]);
  const handlePressWord = useWordPress(props, store);
  const widthDp = Math.min(
    viewport.layout.viewSize.width - 2 * spacing.lg,
    MAX_LINE_WIDTH * fontSizeDp,
  );

  function renderEntry({ pageIndex, block, error }: TextViewEntry): ReactNode {
    if (!block) {
      return (
        <View style={styles.pageStart}>
          <Text variant="caption" color="textMuted" isCentered>
            Page {navigation.getPageLabel(pageIndex)}
          </Text>
          {error !== undefined && (
            <Text color="danger">Couldn’t show the page. {describeError(error)}</Text>
          )}
        </View>
      );
    }
    if (block.type !== 'figure')
      return <TextViewBlock {...{ reader, block, fontSizeDp }} onPressWord={handlePressWord} />;
    const showOnPage = (): void => {
      viewport.setReflowed(false);
      viewport.revealRect(pageIndex, block.rect);
    };
    return (
      <Touchable aria-label="Show this figure on its page" onPress={showOnPage}>
        <BlockImage {...{ reader, block, fontSizeDp }} maxWidthDp={widthDp} />
      </Touchable>
    );
  }

  function renderContent(): ReactNode {
    if (store.error !== null) {
      return (
        <EmptyState
          icon="alert"
          title="Couldn’t show the text"
          message={describeError(store.error)}
        >
          <Button label="Try again" onPress={reload} />
        </EmptyState>
      );
    }
    if (store.entries.length === 0) return <LoadingState />;
    return (
      <VirtualList
        key={key}
        data={store.entries}
        extraData={[fontSizeDp, widthDp].join()}
        initialScrollIndex={store.initialIndex}
        keyExtractor={(entry) => entry.key}
        getItemType={({ block }) => block?.type ?? 'page'}
        renderItem={({ item }) => (
          <View
            style={[
              styles.entry,
              {
                width: widthDp,
                paddingTop: (item.block?.type === 'heading' ? 1.2 : 0.7) * fontSizeDp,
              },
            ]}
          >
            {renderEntry(item)}
          </View>
        )}
        onStartReached={() => void store.loadMore(-1)}
        onEndReached={() => void store.loadMore(1)}
        onStartReachedThreshold={1}
        onEndReachedThreshold={2}
        onViewableItemsChanged={({ viewableItems }) =>
          viewableItems.length > 0 && handleFirstEntryChange(viewableItems[0].item)
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onScrollBeginDrag={() => props.onActivateMark(null)}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <View testID="text-view" style={styles.container}>
      {renderContent()}
    </View>
  );
});

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 0 };

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  // Lets the last lines scroll clear of the selection's menu.
  list: { paddingBottom: 3 * spacing.xxl },
  entry: { alignSelf: 'center' },
  pageStart: { gap: spacing.sm },
}));
