import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createId } from '../../domain/id';
import { SETTINGS } from '../../domain/settings';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useSetting } from '../../services/useSetting';
import {
  Button,
  createThemedStyles,
  describeError,
  EmptyState,
  LoadingState,
  spacing,
  Text,
  VirtualList,
} from '../../ui';
import { TextViewBlock } from './TextViewBlock';
import { TextViewFigure } from './TextViewFigure';
import { TextViewStore, type TextViewEntry } from './TextViewStore';
import { usePositionSync } from './usePositionSync';
import { useWordPress, type TextViewCallbacks } from './useWordPress';

/** In multiples of the font size, which gives lines of about 75 characters. */
const MAX_LINE_WIDTH = 38;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 0 };

interface TextViewProps extends TextViewCallbacks {
  readonly reader: ReaderContext;
}

/** A PDF's text in one column at the reader's font size, over the canvas. */
export const TextView = observer(function TextView(props: TextViewProps): ReactNode {
  const styles = useStyles();
  const { reader, isTapeRevealed } = props;
  const { editor, navigation, structureSource, textSource, pdf } = reader;
  const { viewport } = editor;
  const [fontSizeDp] = useSetting(SETTINGS.textViewFontSizeDp);
  const { destination, resetDestination, handleFirstEntryChange } = usePositionSync(reader);
  const { store, key } = useMemo(
    () => ({
      store: new TextViewStore(structureSource, pdf.pageCount),
      key: createId(),
      destination,
    }),
    [structureSource, pdf, destination],
  );
  useEffect(() => void store.loadDestination(destination), [store, destination]);
  useEffect(
    () => textSource.subscribe((pageIndex) => void store.reloadPage(pageIndex)),
    [store, textSource],
  );
  const handlePressWord = useWordPress(props, store);
  const widthDp = Math.min(
    viewport.layout.viewSize.width - 2 * spacing.lg,
    MAX_LINE_WIDTH * fontSizeDp,
  );

  function renderEntry({ pageIndex, block, isPicture, error }: TextViewEntry): ReactNode {
    if (!block) {
      return (
        <View style={styles.pageStart}>
          <Text variant="caption" color="textMuted" isCentered>
            Page {navigation.getPageLabel(pageIndex)}
          </Text>
          {isPicture && (
            <Text variant="caption" color="textMuted" isCentered>
              This page is a picture. Search offers to recognise its text.
            </Text>
          )}
          {error !== undefined && (
            <Text color="danger">Couldn’t show the page. {describeError(error)}</Text>
          )}
        </View>
      );
    }
    const blockProps = { reader, block, fontSizeDp, isTapeRevealed };
    return block.type === 'figure' ? (
      <TextViewFigure {...blockProps} maxWidthDp={widthDp} />
    ) : (
      <TextViewBlock {...blockProps} onPressWord={handlePressWord} />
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
          <Button label="Try again" onPress={resetDestination} />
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
        onViewableItemsChanged={({ viewableItems }) => {
          if (viewableItems.length > 0) handleFirstEntryChange(viewableItems[0].item);
          props.onActivateMark(null);
        }}
        viewabilityConfig={VIEWABILITY_CONFIG}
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

const useStyles = createThemedStyles((colors) => ({
  // Lies beneath the other controls of the canvas, such as the menu of a mark.
  container: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: colors.surface },
  // Lets the last lines scroll clear of the selection's menu.
  list: { paddingBottom: 3 * spacing.xxl },
  entry: { alignSelf: 'center' },
  pageStart: { gap: spacing.sm },
}));
