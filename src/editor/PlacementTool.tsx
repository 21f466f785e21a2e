import type { ReactNode } from 'react';
import type { PagePointer } from '../canvas/input/pagePointer';
import { PlacementTray } from './PlacementTray';
import { INPUT_PRIORITY } from './tools/InputHandler';
import type { Tool } from './tools/Tool';

/** Takes the position of a new item from one tap, and returns to the previous tool. */
export class PlacementTool implements Tool {
  readonly input = 'none';
  readonly priority = INPUT_PRIORITY.tool;
  readonly isTransient = true;

  constructor(
    private readonly tools: { exitTool(tool: Tool): void },
    private readonly prompt: string,
    private readonly handlePlacement: (pointer: PagePointer) => void,
  ) {}

  handleTap(pointer: PagePointer): boolean {
    this.tools.exitTool(this);
    this.handlePlacement(pointer);
    return true;
  }

  renderControls(): ReactNode {
    return <PlacementTray prompt={this.prompt} onCancel={() => this.tools.exitTool(this)} />;
  }
}
