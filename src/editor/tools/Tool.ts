import type { ReactNode } from 'react';
import type { ToolInput } from '../../domain/input/pointerEvent';
import type { IconName } from '../../ui';
import type { InputHandler } from './InputHandler';

/** What on the page responds to a pointer while a tool is active. An omitted target does not. */
export interface ToolTargets {
  /** The PDF's text, links and form fields. */
  readonly pdfContent?: 'use';
  /** `drag` also activates them. Icons are sticky notes and the markers of handwritten inserts. */
  readonly annotations?: 'drag' | 'activate' | 'activateIcons';
  readonly textBoxes?: 'edit' | 'select';
  readonly images?: 'select';
}

export interface ToolButton {
  readonly label: string;
  readonly icon: IconName;
}

/** The sheet that the toolbar's options button opens. */
export interface ToolOptions {
  readonly title: string;
  /** Shown on the button instead of an icon. */
  readonly color?: string;
  readonly content: ReactNode;
}

/** A handler that receives input, and is drawn, only while it is the editor's active tool. */
export interface Tool extends InputHandler {
  /** With `none`, every pointer navigates, and handlers receive taps and long presses. */
  readonly input: ToolInput;
  /** With input `none`: a stylus writes with `Toolbox.inkTool`, and only its taps reach handlers. */
  readonly canStylusWrite?: boolean;
  /** `exitTool` never returns to a transient tool. */
  readonly isTransient?: boolean;
  readonly targets?: ToolTargets;
  readonly options?: ToolOptions;
}

export interface ToolbarTool extends Tool {
  readonly button: ToolButton;
}
