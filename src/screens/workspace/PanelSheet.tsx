import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Sheet, useIsScreenFocused } from '../../ui';
import { PanelTabs, type PanelListProps } from './PanelTabs';

export const PanelSheet = observer(function PanelSheet({
  store,
  panels,
}: PanelListProps): ReactNode {
  // A sheet is drawn above every screen, including one stacked above the reader.
  const isFocused = useIsScreenFocused();
  const panel = panels.find(({ name }) => name === store.activePanel);
  if (!isFocused || panel === undefined || store.hasJumped) return null;
  return (
    <Sheet isVisible layout="fill" title={panel.label} onClose={() => store.showPanel(null)}>
      <PanelTabs store={store} panels={panels} />
      {panel.content}
    </Sheet>
  );
});
