import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ZERO_INSETS, type VerticalInsets } from '../../editor/body/DocumentCanvas';
import { registerWorkspace } from '../../features/routing/documentRoutes';
import {
  BarTextScope,
  IsScreenFocusedContext,
  Screen,
  useBackHandler,
  useIsTablet,
} from '../../ui';
import { WorkspaceBar } from './bars/WorkspaceBar';
import { WorkspaceToolbar } from './bars/WorkspaceToolbar';
import { PaneFeatures } from './PaneFeatures';
import { PaneLayout } from './panes/PaneLayout';
import { PaneProvider } from './panes/PaneProvider';
import { canSplitWindow } from './state/splitWindow';
import { useWorkspaceLifecycle } from './state/WorkspaceLifecycle';
import type { WorkspaceStore } from './state/WorkspaceStore';
import { WorkspaceErrorBoundary } from './WorkspaceErrorBoundary';

/** At least the bars' heights. Multiples of 8 dp are whole pixels at every density. */
const BOTH_EDGES_OVERSCAN: VerticalInsets = { top: 56, bottom: 56 };
const TOP_EDGE_OVERSCAN: VerticalInsets = { top: 112, bottom: 0 };

const WorkspaceLayout = observer(function WorkspaceLayout({
  store,
}: {
  readonly store: WorkspaceStore;
}): ReactNode {
  const { activePane, areBarsHidden } = store;
  // On a phone the tools are under the thumb. On a tablet the writing hand rests there.
  const isToolbarOnTop = useIsTablet();
  const canHideBars = !canSplitWindow(useWindowDimensions()) && !store.tabs.isSplit;
  const overscan = isToolbarOnTop ? TOP_EDGE_OVERSCAN : BOTH_EDGES_OVERSCAN;
  const [barHeights, setBarHeights] = useState(ZERO_INSETS);
  const toolbar = <WorkspaceToolbar store={store} />;
  const renderBars = (edge: keyof VerticalInsets, bars: ReactNode): ReactNode => (
    <View
      style={areBarsHidden && { display: 'none' }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setBarHeights((heights) => ({ ...heights, [edge]: layout.height }));
      }}
    >
      <PaneProvider store={store} pane={activePane}>
        <BarTextScope>{bars}</BarTextScope>
      </PaneProvider>
    </View>
  );
  return (
    <Screen>
      {store.panes.map((pane) => (
        <PaneProvider key={pane.key} store={store} pane={pane}>
          <PaneFeatures store={store} pane={pane} />
        </PaneProvider>
      ))}
      {renderBars(
        'top',
        <>
          <WorkspaceBar store={store} />
          {isToolbarOnTop && toolbar}
        </>,
      )}
      <PaneLayout
        store={store}
        overscan={canHideBars ? overscan : ZERO_INSETS}
        padding={areBarsHidden ? barHeights : ZERO_INSETS}
      />
      {renderBars('bottom', !isToolbarOnTop && toolbar)}
    </Screen>
  );
});

export interface WorkspaceScreenProps {
  /** Replaces the workspace after a render has thrown. */
  readonly errorScreen: ReactNode;
}

/** Shows notebooks and PDFs, as tabs in one or two panes. Between visits it is invisible but laid out. */
export const WorkspaceScreen = observer(function WorkspaceScreen({
  errorScreen,
}: WorkspaceScreenProps): ReactNode {
  const workspace = useWorkspaceLifecycle();
  const { isShown } = workspace;
  const isWarmingUp = workspace.warmUpController !== null && !workspace.hasCanvas;
  useLayoutEffect(() => registerWorkspace(workspace), [workspace]);
  useEffect(() => workspace.startWarmUp(), [workspace]);
  useBackHandler(isShown && !workspace.hasRoute, workspace.navigateBack);
  return (
    <View
      aria-hidden={!isShown}
      {...{ inert: isWarmingUp }}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        !isShown && (isWarmingUp ? styles.warmingUp : styles.hidden),
      ]}
    >
      <IsScreenFocusedContext value={isShown && workspace.isOpen}>
        <WorkspaceErrorBoundary isShown={isShown} errorScreen={errorScreen}>
          <WorkspaceLayout store={workspace.store} />
        </WorkspaceErrorBoundary>
      </IsScreenFocusedContext>
    </View>
  );
});

const styles = StyleSheet.create({
  // Changes no pixel. At an opacity of 0, the GPU would not execute the frames.
  warmingUp: { opacity: 0.001, pointerEvents: 'none' },
  // In a browser, only `visibility` also removes the content from hit tests and the tab order.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
