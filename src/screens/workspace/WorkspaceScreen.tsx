import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ZERO_INSETS, type VerticalInsets } from '../../editor/body/DocumentCanvas';
import { useServices } from '../../services/AppServices';
import { Screen, useIsTablet } from '../../ui';
import { WorkspaceBar } from './bars/WorkspaceBar';
import { WorkspaceToolbar } from './bars/WorkspaceToolbar';
import { PaneFeatures } from './PaneFeatures';
import { PaneLayout } from './panes/PaneLayout';
import { PaneProvider } from './panes/PaneProvider';
import { canSplitWindow } from './state/splitWindow';
import { WorkspaceStore } from './state/WorkspaceStore';
import { useWorkspaceRoute } from './useWorkspaceRoute';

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
        {bars}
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

/** Shows notebooks and PDFs, as tabs in one or two panes. */
export const WorkspaceScreen = observer(function WorkspaceScreen(): ReactNode {
  const services = useServices();
  const [store] = useState(() => new WorkspaceStore(services));
  useWorkspaceRoute(store);
  return <WorkspaceLayout store={store} />;
});
