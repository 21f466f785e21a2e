import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Document } from '../../../domain/entities';
import { clampValue } from '../../../domain/geometry/geometry';
import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  TOUCH_TARGET_STYLE,
  Touchable,
} from '../../../ui';
import type { WorkspaceStore } from '../state/WorkspaceStore';
import { getDocumentIcon } from './documentTitle';

const MIN_TAB_WIDTH_DP = 168;
const MAX_TAB_WIDTH_DP = 240;

interface TabProps {
  readonly store: WorkspaceStore;
  readonly document: Document;
  readonly widthDp: number;
  readonly isShown: boolean;
  readonly isActive: boolean;
}

const Tab = observer(function Tab({
  store,
  document,
  widthDp,
  isShown,
  isActive,
}: TabProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <View testID="document-tab" style={[styles.tab, { width: widthDp }]}>
      <View
        style={[styles.background, isShown && styles.shown, isActive && styles.activeBackground]}
      />
      <Touchable
        isActive={isActive}
        onPress={() => store.openTab(document.id)}
        style={styles.title}
      >
        <Icon name={getDocumentIcon(document)} color={color} size={16} />
        <Text variant="caption" color={color} numberOfLines={1} style={styles.name}>
          {document.name}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Close ${document.name}`}
        onPress={() => store.tabs.closeTabs([document.id])}
        style={TOUCH_TARGET_STYLE}
      >
        <Icon name="close" color={color} size={16} />
      </Touchable>
    </View>
  );
});

/** The tabs in one row, which scrolls to keep the active one in view. */
export const TabStrip = observer(function TabStrip({
  store,
}: {
  readonly store: WorkspaceStore;
}): ReactNode {
  const styles = useStyles();
  const { panes, activeDocumentId } = store.tabs;
  const documents = panes.length > 0 ? store.tabs.documents : [];
  const [widthDp, setWidthDp] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetDp = useRef(0);
  const availableWidthDp = widthDp || Infinity;
  const tabWidthDp = clampValue(
    Math.floor(availableWidthDp / Math.max(1, documents.length)),
    Math.min(MIN_TAB_WIDTH_DP, availableWidthDp),
    MAX_TAB_WIDTH_DP,
  );
  const activeLeftDp = tabWidthDp * documents.findIndex(({ id }) => id === activeDocumentId);
  const revealActiveTab = (): void => {
    if (activeLeftDp < 0 || widthDp === 0) return;
    const x = clampValue(scrollOffsetDp.current, activeLeftDp + tabWidthDp - widthDp, activeLeftDp);
    if (x !== scrollOffsetDp.current) scrollRef.current?.scrollTo({ x, animated: false });
  };
  useEffect(revealActiveTab, [activeLeftDp, tabWidthDp, widthDp]);
  return (
    <View role="navigation" aria-label="Open documents" style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => (scrollOffsetDp.current = nativeEvent.contentOffset.x)}
        onContentSizeChange={revealActiveTab}
      >
        {documents.map((document) => (
          <Tab
            key={document.id}
            {...{ store, document }}
            widthDp={tabWidthDp}
            isShown={panes.some(({ documentId }) => documentId === document.id)}
            isActive={document.id === activeDocumentId}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flex: 1 },
  tab: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 2,
    right: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
    opacity: 0.5,
  },
  shown: { opacity: 1 },
  activeBackground: { backgroundColor: colors.accentSoft },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  name: { flexShrink: 1, fontWeight: '600' },
}));
