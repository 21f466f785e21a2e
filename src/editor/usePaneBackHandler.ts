import { useBackHandler, useIsScreenFocused } from '../ui';
import { usePane } from './usePane';

/** Like `useBackHandler`, but inactive while another screen or pane has the focus. */
export function usePaneBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { isActive } = usePane();
  useBackHandler(useIsScreenFocused() && isActive && isEnabled, onBack);
}
