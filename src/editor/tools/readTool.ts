import { INPUT_PRIORITY } from './InputHandler';
import type { ToolbarTool } from './Tool';

/** Consumes no input, and leaves every target on the page interactive. */
export const READ_TOOL: ToolbarTool = {
  input: 'none',
  canStylusWrite: true,
  priority: INPUT_PRIORITY.tool,
  button: { label: 'Read', icon: 'hand' },
  targets: { pdfContent: 'use', annotations: 'drag', textBoxes: 'edit', images: 'select' },
};
