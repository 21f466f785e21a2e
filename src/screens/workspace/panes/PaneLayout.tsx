import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isStylusInUse } from '../../../canvas/input/stylusState';
import type { Size } from '../../../domain/geometry/geometry';
import type { Pane } from '../state/Pane';
import { MIN_SPLIT_SIZE_DP } from '../state/splitWindow';
import type { WorkspaceStore } from '../state/WorkspaceStore';
import { BarTextScope } from '../../../ui';
import { Divider, DIVIDER_SIZE_DP } from './Divider';
import { PaneBody, type CanvasInsets } from './PaneBody';
import { PaneHeader } from './PaneHeader';
import { PaneProvider } from './PaneProvider';

/** One pane, or two side by side. A narrow window stacks the two. */
export const PaneLayout = observer(function PaneLayout({
  store,
  ...insets
}: CanvasInsets & { readonly store: WorkspaceStore }): ReactNode {
  const { tabs } = store;
  const { isSplit, splitFraction } = tabs;
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const isRow = windowSize.width >= Math.min(MIN_SPLIT_SIZE_DP.width, windowSize.height);
  const totalSizeDp = (isRow ? size.width : size.height) - DIVIDER_SIZE_DP;
  // An integer, because a browser's `onLayout` rounds and its `getBoundingClientRect` does not.
  const firstPaneStyle = { flexBasis: Math.round(splitFraction * totalSizeDp) };

  const renderPane = (pane: Pane, index: number): ReactNode => {
    // A touch during stylus use is a palm, and is ignored. The canvas reports the stylus itself.
    const handlePress = (): void => {
      if (isSplit && !isStylusInUse()) tabs.activatePane(pane.key);
    };
    return (
      // A phone sends no pointer events, and a browser's mouse no touch events.
      <View
        key={pane.key}
        testID={`pane-${index}`}
        style={isSplit && index === 0 ? firstPaneStyle : styles.fill}
        onPointerDown={handlePress}
        onTouchStart={handlePress}
      >
        <PaneProvider store={store} pane={pane}>
          {isSplit && (
            <BarTextScope>
              <PaneHeader store={store} pane={pane} />
            </BarTextScope>
          )}
          <PaneBody store={store} pane={pane} {...insets} />
        </PaneProvider>
      </View>
    );
  };
  return (
    <View
      style={[styles.panes, { flexDirection: isRow ? 'row' : 'column' }]}
      // A screen that is hidden behind another has a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {store.panes.map(renderPane)}
      {isSplit && (
        <Divider
          {...{ isRow, totalSizeDp }}
          fraction={splitFraction}
          onChange={(fraction) => tabs.setSplitFraction(fraction)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ panes: { flex: 1, gap: DIVIDER_SIZE_DP }, fill: { flex: 1 } });
