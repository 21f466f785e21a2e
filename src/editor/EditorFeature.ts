import { isValidElement, type ReactElement, type ReactNode } from 'react';
import type { Document } from '../domain/entities';
import type { GroupedMenuItem } from '../ui';
import type { PageOverlay } from '../canvas/scene/PageOverlay';
import type { InputHandler } from './tools/InputHandler';
import type { ToolbarTool } from './tools/Tool';

/** What one feature, such as audio or the lasso, adds to a view of a document. */
export interface EditorFeature {
  /** In the other kind of document the whole feature is ignored, though its hook still runs. */
  readonly appliesTo?: Document['kind'];
  /** Each gets a button beside the pen. Any other tool is passed to `editor.tools.selectTool`. */
  readonly toolbarTools?: readonly ToolbarTool[];
  /** They receive input by their priority, whichever tool is active. */
  readonly handlers?: readonly InputHandler[];
  /** Page layers that receive no input. */
  readonly overlays?: readonly PageOverlay[];
  /** Positioned absolutely over the canvas. */
  readonly canvasControls?: ReactNode;
  /** Replaces the top bar. */
  readonly topBar?: ReactNode;
  /** Buttons in the top bar, which fits only frequent actions. */
  readonly barActions?: ReactNode;
  /** A button in the toolbar. On a phone, the ink options replace it while an ink tool is active. */
  readonly toolButton?: ReactNode;
  /** Entries of the top bar's "More" menu, each in one of `MORE_GROUPS`. */
  readonly menuItems?: readonly GroupedMenuItem[];
  /** Entries of the toolbar's "Insert" menu, each in one of `INSERT_GROUPS`. */
  readonly insertItems?: readonly GroupedMenuItem[];
  readonly isToolbarHidden?: boolean;
  /** To the left of the canvas. */
  readonly sidePanel?: ReactNode;
  /** Above the canvas. */
  readonly header?: ReactNode;
  /** Below the canvas. Also holds the feature's sheets. */
  readonly footer?: ReactNode;
}

/** Returns the element that replaces the top bar, if a feature has one. */
export function findTopBar(features: readonly EditorFeature[] = []): ReactElement | undefined {
  return features.map(({ topBar }) => topBar).find((topBar) => isValidElement(topBar));
}
