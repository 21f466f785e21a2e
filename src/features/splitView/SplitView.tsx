import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackHandler } from '../../ui';
import { PaneContext } from '../editor/usePane';
import { NotebookPane } from '../notebook/NotebookPane';
import { MIN_SPLIT_SIZE } from './openNotebookBeside';

function closeNotebook(): void {
  router.setParams({ notebookId: undefined });
}

/** Shows the notebook of the route's `notebookId` beside `children`, or below them in a narrow window. */
export function SplitView({ children }: { readonly children: ReactNode }): ReactNode {
  const { notebookId } = useLocalSearchParams<{ notebookId?: string }>();
  const [activeIndex, setActiveIndex] = useState(0);
  const flexDirection = useWindowDimensions().width >= MIN_SPLIT_SIZE.width ? 'row' : 'column';
  useBackHandler(useIsFocused() && !!notebookId, closeNotebook);
  const renderPane = (index: number, content: ReactNode): ReactNode => (
    <View testID={`pane-${index}`} style={styles.fill} onPointerDown={() => setActiveIndex(index)}>
      <PaneContext value={notebookId ? { isWide: false, isActive: index === activeIndex } : null}>
        {content}
      </PaneContext>
    </View>
  );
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
