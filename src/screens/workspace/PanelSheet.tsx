import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl, Sheet, spacing } from '../../ui';
import type { ReaderPanel } from '../../editor/reader/ReaderFeature';
import type { PanelStore } from '../../editor/reader/PanelStore';

interface PanelSheetProps {
  readonly store: PanelStore;
  readonly panels: readonly ReaderPanel[];
}

export const PanelSheet = observer(function PanelSheet({
  store,
  panels,
}: PanelSheetProps): ReactNode {
  // A sheet is drawn above every screen, including one stacked above the reader.
  const isFocused = useIsFocused();
  const panel = panels.find(({ name }) => name === store.activePanel);
  if (!isFocused || panel === undefined || store.hasJumped) return null;
  return (
    <Sheet isVisible layout="fill" title={panel.label} onClose={() => store.showPanel(null)}>
      <SegmentedControl
        label="Browse by"
        optionRole="tab"
        options={panels.map(({ name, label, icon }) => ({ value: name, label, icon }))}
        value={panel.name}
        onChange={(name) => store.showPanel(name)}
        style={styles.tabs}
      />
      {panel.content}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
