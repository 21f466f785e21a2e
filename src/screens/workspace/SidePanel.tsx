import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, spacing, Text } from '../../ui';
import { PanelTabs, type PanelListProps } from './PanelTabs';

const PANEL_WIDTH_DP = 320;

export const SidePanel = observer(function SidePanel({
  store,
  panels,
  searchContent,
}: PanelListProps & { readonly searchContent: ReactNode }): ReactNode {
  const styles = useStyles();
  if (store.activePanel === null) return null;
  const panel = panels.find(({ name }) => name === store.activePanel);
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
          onPress={() => store.showPanel(null)}
        />
      </View>
      {panel && <PanelTabs store={store} panels={panels} />}
      {panel?.content ?? searchContent}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { width: PANEL_WIDTH_DP, maxWidth: '46%', backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
}));
