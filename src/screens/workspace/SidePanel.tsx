import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, spacing, Text } from '../../ui';
import type { ReaderPanel } from '../../editor/ReaderFeature';
import {
  SearchField,
  SearchResultsView,
  SearchStatusBar,
  SearchTabs,
  type SearchProps,
} from '../../features/search/SearchPanel';

const PANEL_WIDTH = 320;

export const SidePanel = observer(function SidePanel({
  reader,
  panels,
  searchTab,
}: SearchProps & { readonly panels: readonly ReaderPanel[] }): ReactNode {
  const styles = useStyles();
  if (reader.activePanel === null) return null;
  const panel = panels.find(({ name }) => name === reader.activePanel);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {panel?.label ?? 'Search'}
        </Text>
        <IconButton
          icon="close"
          label="Close panel"
          color="textMuted"
          onPress={() => reader.showPanel(null)}
        />
      </View>
      {panel?.content ?? (
        <>
          <View style={styles.searchRow}>
            <SearchField reader={reader} />
          </View>
          <SearchTabs reader={reader} searchTab={searchTab} />
          <SearchStatusBar reader={reader} searchTab={searchTab} />
          <SearchResultsView reader={reader} searchTab={searchTab} />
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { width: PANEL_WIDTH, maxWidth: '38%', backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.md },
}));
