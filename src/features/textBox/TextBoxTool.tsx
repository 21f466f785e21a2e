import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { PlacementTray } from '../../editor/PlacementTray';
import { INPUT_PRIORITY } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';

interface TextBoxEditing {
  readonly draft: object | null;
  createBox(pointer: PagePointer): void;
  finishEditing(): void;
}

/** Opens a new text box at a tap that is not on an existing one. */
export class TextBoxTool implements Tool {
  readonly input = 'none';
  readonly priority = INPUT_PRIORITY.tool;
  readonly isTransient = true;
  readonly targets = { textBoxes: 'edit' } as const;

  constructor(private readonly editing: TextBoxEditing) {}

  handleTap(pointer: PagePointer): boolean {
    this.editing.createBox(pointer);
    return true;
  }

  renderControls(): ReactNode {
    if (this.editing.draft) return null;
    return (
      <PlacementTray
        prompt="Tap where the text goes"
        onCancel={() => this.editing.finishEditing()}
      />
    );
  }
}
