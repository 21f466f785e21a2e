import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  formatCount,
  IconButton,
  Text,
  TOUCH_TARGET_STYLE,
  Touchable,
} from '../../../ui';
import type { WorkspaceStore } from '../state/WorkspaceStore';
import { DocumentPicker } from './DocumentPicker';

interface TabsButtonProps {
  readonly store: WorkspaceStore;
  /** Beside the strip it is a plus sign. Without the strip it shows the number of tabs. */
  readonly hasStrip: boolean;
}

/** Opens the switcher, which lists the tabs and opens other documents. */
export const TabsButton = observer(function TabsButton({
  store,
  hasStrip,
}: TabsButtonProps): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  const tabCount = store.tabs.recentIds.length;
  const onPress = (): void => setIsVisible(true);
  return (
    <>
      {hasStrip ? (
        <IconButton icon="add" label="Open another document" onPress={onPress} />
      ) : (
        <Touchable
          aria-label={formatCount(tabCount, 'tab')}
          onPress={onPress}
          style={TOUCH_TARGET_STYLE}
        >
          <View style={styles.frame}>
            <Text variant="caption" isTabular maxFontSizeMultiplier={1} style={styles.count}>
              {tabCount}
            </Text>
          </View>
        </Touchable>
      )}
      {isVisible && (
        <DocumentPicker
          title="Documents"
          canCloseTabs
          onSelect={(documentId) => store.openTab(documentId)}
          onClose={() => setIsVisible(false)}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.65,
    borderRadius: 6,
    borderColor: colors.text,
  },
  count: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
