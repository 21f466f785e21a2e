import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl, Sheet, spacing } from '../../ui';
import type { ReaderPanel } from '../../editor/ReaderFeature';
import type { ReaderProps } from './ReaderStore';

export const PanelSheet = observer(function PanelSheet({
  reader,
  panels,
}: ReaderProps & { readonly panels: readonly ReaderPanel[] }): ReactNode {
  const panel = panels.find(({ name }) => name === reader.activePanel);
  if (panel === undefined || reader.hasJumpedFromPanel) return null;
  return (
    <Sheet isVisible layout="fill" title={panel.label} onClose={() => reader.showPanel(null)}>
      <SegmentedControl
        label="Browse by"
        optionRole="tab"
        options={panels.map(({ name, label, icon }) => ({ value: name, label, icon }))}
        value={panel.name}
        onChange={(name) => reader.showPanel(name)}
        style={styles.tabs}
      />
      {panel.content}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
