import { useBackHandler } from '../ui';
import { useIsPaneFocused } from './usePane';

/** Like `useBackHandler`, but inactive while another screen or pane has the focus. */
export function usePaneBackHandler(isEnabled: boolean, onBack: () => void): void {
  useBackHandler(useIsPaneFocused() && isEnabled, onBack);
}
