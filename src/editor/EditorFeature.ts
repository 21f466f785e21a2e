import type { ReactNode } from 'react';
import type { MenuItem } from '../ui';
import type { PageOverlay } from '../canvas/scene/PageOverlay';
import type { InputHandler } from './tools/InputHandler';
import type { ToolbarTool } from './tools/Tool';

/** What one feature, such as audio or the lasso, adds to a notebook or reader screen. */
export interface EditorFeature {
  /** Each gets a button beside the pen. Any other tool is passed to `editor.tools.selectTool`. */
  readonly toolbarTools?: readonly ToolbarTool[];
  /** They receive input by their priority, whichever tool is active. */
  readonly handlers?: readonly InputHandler[];
  /** Page layers that receive no input. */
  readonly overlays?: readonly PageOverlay[];
  /** Positioned absolutely over the canvas. */
  readonly canvasControls?: ReactNode;
  /** Buttons in the top bar. */
  readonly barActions?: ReactNode;
  /** A button in the toolbar. On a phone, the ink options replace it while an ink tool is active. */
  readonly toolButton?: ReactNode;
  /** Entries of the top bar's "More" menu. */
  readonly menuItems?: readonly MenuItem[];
  /** Entries of the toolbar's "Insert" menu. */
  readonly insertItems?: readonly MenuItem[];
  /** Above the canvas. */
  readonly header?: ReactNode;
  /** Below the canvas. Also holds the feature's sheets. */
  readonly footer?: ReactNode;
}
