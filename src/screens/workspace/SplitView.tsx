import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isStylusInUse } from '../../canvas/input/stylusState';
import { useBackHandler } from '../../ui';
import { PaneContext } from '../../editor/usePane';
import { NotebookPane } from './NotebookPane';
import { MIN_SPLIT_SIZE_DP } from './openNotebookBeside';

function closeNotebook(): void {
  router.setParams({ notebookId: undefined });
}

/** Shows the notebook of the route's `notebookId` beside `children`, or below them in a narrow window. */
export function SplitView({ children }: { readonly children: ReactNode }): ReactNode {
  const { notebookId } = useLocalSearchParams<{ notebookId?: string }>();
  const [activeIndex, setActiveIndex] = useState(0);
  const flexDirection = useWindowDimensions().width >= MIN_SPLIT_SIZE_DP.width ? 'row' : 'column';
  useBackHandler(useIsFocused() && !!notebookId, closeNotebook);
  const renderPane = (index: number, content: ReactNode): ReactNode => {
    const activatePane = (): void => setActiveIndex(index);
    // A touch during stylus use is a palm, and is ignored. The canvas reports the stylus itself.
    const handlePress = (): void => {
      if (notebookId && !isStylusInUse()) activatePane();
    };
    const pane = { isWide: false, isActive: index === activeIndex, activatePane };
    return (
      // A phone sends no pointer events, and a browser's mouse no touch events.
      <View
        testID={`pane-${index}`}
        style={styles.fill}
        onPointerDown={handlePress}
        onTouchStart={handlePress}
      >
        <PaneContext value={notebookId ? pane : null}>{content}</PaneContext>
      </View>
    );
  };
  return (
    <View style={[styles.fill, { flexDirection }]}>
      {renderPane(0, children)}
      {notebookId
        ? renderPane(
            1,
            <NotebookPane key={notebookId} documentId={notebookId} onClose={closeNotebook} />,
          )
        : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
