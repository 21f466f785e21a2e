import { createContext, use } from 'react';
import { useIsTablet } from '../ui';

interface Pane {
  /** Whether the pane is wide enough for a tablet's bars and side panel. */
  readonly isWide: boolean;
  /** Whether keyboard shortcuts apply to this pane. */
  readonly isActive: boolean;
  readonly activatePane?: () => void;
}

/** Null unless the screen is split. */
export const PaneContext = createContext<Pane | null>(null);

/** Describes the part of the screen that holds the calling editor. */
export function usePane(): Pane {
  const isTablet = useIsTablet();
  return use(PaneContext) ?? { isWide: isTablet, isActive: true };
}
