import { createContext, use } from 'react';
import { useIsScreenFocused, useIsTablet } from '../ui';

interface Pane {
  /** Whether the pane is wide enough for a side panel. The bars always span the window. */
  readonly isWide: boolean;
  /** Whether the bars and keyboard shortcuts apply to this pane. */
  readonly isActive: boolean;
}

/** Null in a sheet, which is rendered above every pane. */
export const PaneContext = createContext<Pane | null>(null);

/** Describes the part of the screen that holds the calling editor. */
export function usePane(): Pane {
  const isTablet = useIsTablet();
  return use(PaneContext) ?? { isWide: isTablet, isActive: true };
}

/** False while another screen or pane has the focus. */
export function useIsPaneFocused(): boolean {
  const { isActive } = usePane();
  return useIsScreenFocused() && isActive;
}
