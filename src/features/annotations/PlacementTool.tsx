import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { createIconRect } from '../../domain/items/annotationFactory';
import type { Editor } from '../../editor/Editor';
import { PlacementTray } from '../../editor/PlacementTray';
import { INPUT_PRIORITY } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';

export interface Placement {
  readonly pageId: string;
  readonly rect: OrientedRect;
}

/** Takes the position of a sticky note or of an insert's marker from one tap. */
export class PlacementTool implements Tool {
  readonly input = 'none';
  readonly priority = INPUT_PRIORITY.tool;

  constructor(
    private readonly editor: Pick<Editor, 'tools' | 'viewport'>,
    private readonly prompt: string,
    private readonly handlePlacement: (placement: Placement) => void,
  ) {}

  handleTap({ pageId, pageIndex, point }: PagePointer): boolean {
    const { tools, viewport } = this.editor;
    tools.selectTool(tools.read);
    this.handlePlacement({
      pageId,
      rect: createIconRect(viewport.getPageGeometry(pageIndex), point),
    });
    return true;
  }

  renderControls(): ReactNode {
    const { tools } = this.editor;
    return <PlacementTray prompt={this.prompt} onCancel={() => tools.selectTool(tools.read)} />;
  }
}
