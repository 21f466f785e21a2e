import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, spacing, Text } from '../../ui';
import type { ReaderPanel } from '../../editor/reader/ReaderFeature';
import type { PanelStore } from '../../editor/reader/PanelStore';

const PANEL_WIDTH_DP = 320;

interface SidePanelProps {
  readonly store: PanelStore;
  readonly panels: readonly Omit<ReaderPanel, 'icon'>[];
}

export const SidePanel = observer(function SidePanel({ store, panels }: SidePanelProps): ReactNode {
  const styles = useStyles();
  const panel = panels.find(({ name }) => name === store.activePanel);
  if (panel === undefined) return null;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {panel.label}
        </Text>
        <IconButton
          icon="close"
          label="Close panel"
          color="textMuted"
          onPress={() => store.showPanel(null)}
        />
      </View>
      {panel.content}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { width: PANEL_WIDTH_DP, maxWidth: '38%', backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
}));
