import { Circle, Line, Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { inflateRect, type Segment } from '../../domain/geometry/geometry';
import { invertMatrix, transformPoint } from '../../domain/geometry/matrix';
import type { TextBox } from '../../domain/items/pageItems';
import { getEmToPageMatrix, getSizeEm } from '../../domain/items/textBox';
import { TOUCH_TARGET_SIZE_DP } from '../../ui';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { TextBoxInput } from './TextBoxInput';
import type { TextBoxStore } from './TextBoxStore';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import {
  INPUT_PRIORITY,
  type Drag,
  type DragTarget,
  type InputHandler,
} from '../../editor/tools/InputHandler';
import { filterItems, isItemHit } from '../../domain/items/itemOperations';

const TAP_MARGIN_DP = 8;
const HANDLE_RADIUS_DP = 6;
/** The input covers the box and receives its touches, so the handle lies below it. */
const HANDLE_OFFSET_DP = 18;

/** Returns the line from the box's bottom right corner to the handle's centre. */
function getWidthHandle(box: TextBox, scale: number): Segment {
  const { width, height } = getSizeEm(box);
  const [start, end] = [0, HANDLE_OFFSET_DP / scale / box.fontSizePt].map((offsetEm) =>
    transformPoint(getEmToPageMatrix(box), { x: width, y: height + offsetEm }),
  );
  return { start, end };
}

/** Opens or selects a tapped text box, and frames the open one with a handle for its width. */
export class TextBoxHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.textBox;

  constructor(private readonly store: TextBoxStore) {}

  get hasSelection(): boolean {
    return this.store.draft !== null;
  }

  get dragTargets(): DragTarget[] {
    const { draft, editor } = this.store;
    if (!draft) return [];
    const pageIndex = editor.model.getPageIndex(draft.box.pageId);
    const pageToEm = invertMatrix(getEmToPageMatrix(draft.box));
    const drag: Drag = {
      move: (pointer) =>
        draft.setWrapWidth(transformPoint(pageToEm, pointer.mapToPage(pageIndex)).x),
    };
    const scale = editor.viewport.getPageScale(pageIndex);
    const radiusPt = TOUCH_TARGET_SIZE_DP / 2 / scale;
    const rect = inflateRect(
      { ...getWidthHandle(draft.box, scale).end, width: 0, height: 0 },
      radiusPt,
    );
    return [{ pageIndex, rect, beginDrag: () => drag }];
  }

  handleTap(pointer: PagePointer): boolean {
    const { store } = this;
    const { model, tools, selection } = store.editor;
    const isTapped = (box: TextBox): boolean =>
      box.pageId === pointer.pageId && isItemHit(box, pointer.point, TAP_MARGIN_DP / pointer.scale);
    if (store.draft && isTapped(store.draft.box)) return true;

    const interaction = tools.activeTool.targets?.textBoxes;
    const content = model.contents.getContent(pointer.pageId);
    const box = filterItems(content?.objects ?? [], 'textBox').findLast(isTapped);
    const isOnlySelectedItem = selection.items.length === 1 && selection.items[0].id === box?.id;
    if (box && (interaction === 'edit' || isOnlySelectedItem)) store.editBox(box);
    else if (store.draft) store.finishEditing();
    else if (box && interaction === 'select' && !selection.frame) selection.selectItems([box]);
    else return false;
    return true;
  }

  handleToolChange(): void {
    this.store.closeDraft();
  }

  handleStrokeStart(): void {
    this.store.closeDraft();
  }

  renderControls(): ReactNode {
    const { store } = this;
    const { editor, draft, loadLayout } = store;
    if (!draft) return null;
    const onEscape = (): void => store.finishEditing();
    return <TextBoxInput key={draft.id} {...{ editor, draft, loadLayout, onEscape }} />;
  }

  renderPageLayer(layer: PageLayerName, { pageId, scale }: RenderedPage): ReactNode {
    const box = layer === 'selection' ? this.store.draft?.box : undefined;
    if (box?.pageId !== pageId) return null;
    const { start, end } = getWidthHandle(box, scale);
    return (
      <>
        <RectShape
          rect={box.rect}
          style="stroke"
          strokeWidth={1 / scale}
          color={PAGE_ACCENT_COLOR}
        />
        <Line p1={start} p2={end} strokeWidth={1 / scale} color={PAGE_ACCENT_COLOR} />
        <Circle c={end} r={HANDLE_RADIUS_DP / scale} color={PAGE_ACCENT_COLOR} />
      </>
    );
  }
}
