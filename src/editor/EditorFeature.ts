import type { ReactNode } from 'react';
import type { CanvasExtension } from '../canvas/CanvasExtension';
import type { MenuItem } from '../ui';

/** What one feature, such as audio or the lasso, adds to a notebook or reader screen. */
export interface EditorFeature {
  readonly extension?: CanvasExtension;
  /** Buttons in the top bar. */
  readonly barActions?: ReactNode;
  /** A button in the toolbar. On a phone, it yields its slot to the ink options. */
  readonly toolButton?: ReactNode;
  /** Entries of the top bar's "More" menu. */
  readonly menuItems?: readonly MenuItem[];
  /** Entries of the toolbar's "Insert" menu. */
  readonly insertItems?: readonly MenuItem[];
  /** Above the canvas. */
  readonly header?: ReactNode;
  /** Below the canvas. A feature's sheets go here too. */
  readonly footer?: ReactNode;
}
