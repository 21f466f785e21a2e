import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PanelStore } from '../../editor/reader/PanelStore';
import type { ReaderPanel } from '../../editor/reader/ReaderFeature';
import { SegmentedControl, spacing } from '../../ui';

export interface PanelListProps {
  readonly store: PanelStore;
  readonly panels: readonly ReaderPanel[];
}

/** Switches between the navigator's panels. */
export const PanelTabs = observer(function PanelTabs({ store, panels }: PanelListProps): ReactNode {
  return (
    <SegmentedControl
      label="Browse by"
      optionRole="tab"
      options={panels.map(({ name, label, icon }) => ({ value: name, label, icon }))}
      value={store.activePanel}
      onChange={(name) => store.showPanel(name)}
      style={styles.tabs}
    />
  );
});

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
