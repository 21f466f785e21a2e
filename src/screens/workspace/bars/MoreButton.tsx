import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BarButton } from '../../../editor/BarButton';
import type { EditorFeature } from '../../../editor/EditorFeature';
import { MORE_GROUPS } from '../../../editor/menuGroups';
import { MenuButton } from '../../../ui';
import { canSplitWindow } from '../state/splitWindow';
import type { WorkspaceStore } from '../state/WorkspaceStore';
import { DocumentPicker } from '../tabs/DocumentPicker';

interface MoreButtonProps {
  readonly store: WorkspaceStore;
  readonly features: readonly EditorFeature[];
}

/** The entries of `features`, and those of the split view. */
export const MoreButton = observer(function MoreButton({
  store,
  features,
}: MoreButtonProps): ReactNode {
  const { tabs } = store;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const canSplit = canSplitWindow(useWindowDimensions());
  const group = MORE_GROUPS.view;
  const items = features.flatMap(({ menuItems }) => menuItems ?? []);
  if (canSplit || tabs.isSplit) {
    items.push({
      label: 'Split view',
      icon: 'splitView',
      group,
      isChecked: tabs.isSplit,
      onPress: () =>
        tabs.isSplit ? tabs.closePane(1 - tabs.activePaneKey) : setIsPickerVisible(true),
    });
  }
  if (tabs.isSplit)
    items.push({ label: 'Swap sides', icon: 'swap', group, onPress: () => tabs.swapPanes() });
  return (
    <>
      <MenuButton items={items} Button={BarButton} />
      {isPickerVisible && (
        <DocumentPicker
          title="Show beside"
          isCompanion
          onSelect={(documentId) => store.openBeside(documentId)}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
});
