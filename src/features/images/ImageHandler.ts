import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../../editor/Editor';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import { filterItems, isItemHit } from '../../domain/items/itemOperations';

const STROKE_TAP_RADIUS_DP = 4;

/** Selects a tapped image, unless the tap is on a stroke over it. */
export class ImageHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.image;

  constructor(private readonly editor: Pick<Editor, 'model' | 'tools' | 'selection'>) {}

  handleTap({ pageId, point, scale }: PagePointer): boolean {
    const { model, tools, selection } = this.editor;
    if (!tools.activeTool.targets?.images) return false;
    const content = model.contents.getContent(pageId);
    const image = filterItems(content?.objects ?? [], 'image').findLast((item) =>
      isItemHit(item, point),
    );
    if (!content || !image) return false;
    const segment = { start: point, end: point };
    if (
      content.strokeIndex.findIntersectingStrokes(segment, STROKE_TAP_RADIUS_DP / scale).length > 0
    )
      return false;
    if (!selection.frame) selection.selectItems([image]);
    return true;
  }
}
