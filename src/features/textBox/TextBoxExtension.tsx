import { Circle, Rect as RectShape } from '@shopify/react-native-skia';
import { memo, useCallback, type ReactNode } from 'react';
import type {
  CanvasExtension,
  Drag,
  DragTarget,
  PageLayerName,
  RenderedPage,
} from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { AsyncPicture, reportDrawingError } from '../../canvas/drawing/AsyncPicture';
import { containsPoint, inflateRect, type Point } from '../../domain/geometry/geometry';
import { invertMatrix, transformPoint } from '../../domain/geometry/matrix';
import type { TextBox } from '../../domain/items/pageItems';
import { getEmToPageMatrix, getLayoutRequest, getSizeEm } from '../../domain/items/textBox';
import { Button, spacing, Text, TOUCH_TARGET_SIZE } from '../../ui';
import { lightColors } from '../../ui/theme/tokens';
import { ToolTray } from '../../editor/ToolTray';
import type { TextBoxStore } from './TextBoxStore';

const TAP_MARGIN_DP = 8;
const HANDLE_RADIUS_DP = 6;

const TextBoxNode = memo(function TextBoxNode({
  box,
  store: { renderer },
}: {
  readonly box: TextBox;
  readonly store: TextBoxStore;
}): ReactNode {
  const { text, maxWidthEm } = getLayoutRequest(box);
  const { color } = box;
  const loadPicture = useCallback(
    () => renderer.loadPicture({ text, maxWidthEm }, color),
    [renderer, text, maxWidthEm, color],
  );
  return (
    <AsyncPicture
      loadPicture={loadPicture}
      matrix={getEmToPageMatrix(box)}
      onError={reportDrawingError}
    />
  );
});

function getWidthHandle(box: TextBox): Point {
  const { width, height } = getSizeEm(box);
  return transformPoint(getEmToPageMatrix(box), { x: width, y: height / 2 });
}

/** Draws text boxes, opens one on a tap, and frames the open one with a handle for its width. */
export class TextBoxExtension implements CanvasExtension {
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
    const radiusPt = TOUCH_TARGET_SIZE / 2 / editor.viewport.getPageScale(pageIndex);
    const rect = inflateRect({ ...getWidthHandle(draft.box), width: 0, height: 0 }, radiusPt);
    return [{ pageIndex, rect, beginDrag: () => drag }];
  }

  handleTap(pointer: PagePointer): boolean {
    const { store } = this;
    const { model, tools, selection } = store.editor;
    const isTapped = ({ pageId, rect }: TextBox): boolean =>
      pageId === pointer.pageId &&
      containsPoint(inflateRect(rect, TAP_MARGIN_DP / pointer.scale), pointer.point);
    if (store.draft && isTapped(store.draft.box)) return true;

    const tool = tools.activeTool;
    const content = model.contents.getContent(pointer.pageId);
    const box = content?.objects.filter((item) => item.kind === 'textBox').findLast(isTapped);
    const isOnlySelectedItem = selection.items.length === 1 && selection.items[0].id === box?.id;
    if (box && (tool === 'text' || tool === 'read' || isOnlySelectedItem)) store.editBox(box);
    else if (store.draft) store.finishEditing();
    else if (box && tool === 'lasso' && !selection.frame) selection.selectItems([box]);
    else if (content && tool === 'text') store.createBox(pointer, content.nextZIndex);
    else return false;
    return true;
  }

  handleStrokeStart(): void {
    this.store.closeDraft();
  }

  renderPageLayer(layer: PageLayerName, { pageId, content, scale }: RenderedPage): ReactNode {
    if (layer === 'objects') {
      return content.objects
        .filter((item) => item.kind === 'textBox')
        .map((box) => <TextBoxNode key={box.id} box={box} store={this.store} />);
    }
    const box = layer === 'selection' ? this.store.draft?.box : undefined;
    if (box?.pageId !== pageId) return null;
    return (
      <>
        <RectShape
          rect={box.rect}
          style="stroke"
          strokeWidth={1 / scale}
          color={lightColors.accent}
        />
        <Circle c={getWidthHandle(box)} r={HANDLE_RADIUS_DP / scale} color={lightColors.accent} />
      </>
    );
  }

  renderOverlay(): ReactNode {
    const { store } = this;
    if (store.draft || store.editor.tools.activeTool !== 'text') return null;
    return (
      <ToolTray>
        <Text role="status" style={{ flexShrink: 1, paddingLeft: spacing.lg }}>
          Tap where the text goes
        </Text>
        <Button variant="plain" label="Cancel" onPress={() => store.finishEditing()} />
      </ToolTray>
    );
  }
}
