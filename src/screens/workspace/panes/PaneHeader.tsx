import { observer } from 'mobx-react-lite';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findTopBar } from '../../../editor/EditorFeature';
import { usePane } from '../../../editor/usePane';
import {
  createThemedStyles,
  IconButton,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
} from '../../../ui';
import { DocumentPicker } from '../tabs/DocumentPicker';
import { formatCurrentPage } from '../tabs/documentTitle';
import type { PaneProps } from './PaneProvider';

/** Names the document on one side of the split view, and shows whether the bars apply to it. */
export const PaneHeader = observer(function PaneHeader({ store, pane }: PaneProps): ReactNode {
  const styles = useStyles();
  const { tabs } = store;
  const { isActive } = usePane();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { view, tab } = pane;
  const topBar = findTopBar(view?.features);
  if (topBar) return <Fragment key={view?.key}>{topBar}</Fragment>;
  const color = isActive ? 'accent' : 'textMuted';
  const name = tabs.getDocument(tab?.documentId ?? '')?.name ?? 'Document';
  return (
    <View style={[styles.header, isActive && styles.activeHeader]}>
      <Touchable
        isActive={isActive}
        onPress={() => tabs.activatePane(pane.key)}
        style={styles.titles}
      >
        <Text variant="label" color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color={color} isTabular style={styles.pageNumber}>
          {view && formatCurrentPage(view.reader.navigation)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevronDown"
        label="Change document"
        color={color}
        onPress={() => setIsPickerVisible(true)}
      />
      <IconButton
        icon="close"
        label="Close this side"
        color={color}
        onPress={() => tabs.closePane(pane.key)}
      />
      {isPickerVisible && (
        <DocumentPicker
          title="Show on this side"
          onSelect={(documentId) => tabs.showInPane(pane.key, documentId)}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceMuted },
  activeHeader: { backgroundColor: colors.accentSoft },
  titles: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  name: { flexShrink: 1 },
  pageNumber: { flexShrink: 0 },
}));
