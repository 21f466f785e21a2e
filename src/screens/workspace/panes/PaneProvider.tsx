import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { PaneContext } from '../../../editor/usePane';
import { useIsTablet } from '../../../ui';
import type { Pane } from '../state/Pane';
import type { WorkspaceStore } from '../state/WorkspaceStore';

export interface PaneProps {
  readonly store: WorkspaceStore;
  readonly pane: Pane;
}

/** Makes `usePane` describe `pane`. */
export const PaneProvider = observer(function PaneProvider({
  store,
  pane,
  children,
}: PaneProps & { readonly children: ReactNode }): ReactNode {
  const isWide = useIsTablet() && !store.tabs.isSplit;
  const isActive = pane === store.activePane;
  const value = useMemo(() => ({ isWide, isActive }), [isWide, isActive]);
  return <PaneContext value={value}>{children}</PaneContext>;
});
