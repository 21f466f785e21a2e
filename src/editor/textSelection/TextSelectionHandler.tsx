import { Circle, Group, Line } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../Editor';
import {
  getDistance,
  getRectCenter,
  inflateRect,
  type Point,
  type Segment,
} from '../../domain/geometry/geometry';
import type { TextRange } from '../../domain/text/foldText';
import { getGlyphRect } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import {
  findCharacterAtPoint,
  findWordAtPoint,
  getCharacterRange,
  getRangeCaret,
} from '../../domain/text/textSelection';
import { TOUCH_TARGET_SIZE_DP } from '../../ui';
import { TextTint } from './TextTint';
import type { LayoutSource, SelectionPart, TextSelectionStore } from './TextSelectionStore';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import {
  INPUT_PRIORITY,
  type Drag,
  type DragTarget,
  type InputHandler,
} from '../tools/InputHandler';

/** These are drawn on the page, which has one colour in both themes. */
const SELECTION_COLOR = '#1f8a6245';
const HANDLE_COLOR = '#1b7553';
const HANDLE_RADIUS_DP = 6;
const MAX_TEXT_DISTANCE_DP = 24;

interface Handle {
  readonly edge: keyof TextRange;
  readonly caret: Segment;
  /** Returns the point `distanceDp` beyond the caret: above the start, or below the end. */
  getOuterPoint(distanceDp: number): Point;
}

/** Returns the part and the character at one end of a selection. */
function getEnd(
  parts: readonly SelectionPart[],
  edge: keyof TextRange,
): [SelectionPart, TextRange] {
  const index = edge === 'start' ? 0 : -1;
  const part = parts.at(index)!;
  return [part, getCharacterRange(part.layout, part.ranges.at(index)![edge] + index)];
}

function listHandles(parts: readonly SelectionPart[], pageIndex: number, scale: number): Handle[] {
  return (['start', 'end'] as const).flatMap((edge) => {
    const [part] = getEnd(parts, edge);
    const caret = getRangeCaret(part.layout, part.ranges.at(edge === 'start' ? 0 : -1)!, edge);
    if (caret === null || part.pageIndex !== pageIndex) return [];
    const [tip, base] = edge === 'start' ? [caret.start, caret.end] : [caret.end, caret.start];
    const getOuterPoint = (distanceDp: number): Point => {
      const fraction = distanceDp / scale / getDistance(tip, base);
      return { x: tip.x + fraction * (tip.x - base.x), y: tip.y + fraction * (tip.y - base.y) };
    };
    return { edge, caret, getOuterPoint };
  });
}

/** Selects text by long press or mouse drag, and draws the selection with its two handles. */
export class TextSelectionHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.textSelection;

  constructor(
    private readonly editor: Pick<Editor, 'tools' | 'viewport'>,
    private readonly selection: TextSelectionStore,
    private readonly textSource: LayoutSource,
  ) {}

  get dragTargets(): DragTarget[] {
    const { activeSelection } = this.selection;
    return (activeSelection ?? []).flatMap(({ pageIndex }, _, parts) => {
      const scale = this.editor.viewport.getPageScale(pageIndex);
      const handles = listHandles(parts, pageIndex, scale);
      return handles.map((handle) => ({
        pageIndex,
        rect: inflateRect(
          { ...handle.getOuterPoint(HANDLE_RADIUS_DP), width: 0, height: 0 },
          TOUCH_TARGET_SIZE_DP / 2 / scale,
        ),
        beginDrag: (pointer: PagePointer) => this.beginHandleDrag(parts, handles, pointer),
      }));
    });
  }

  handleTap(): boolean {
    const hadSelection = this.selection.activeSelection !== null;
    this.selection.clearSelection();
    return hadSelection;
  }

  handleStrokeStart(): void {
    this.selection.clearSelection();
  }

  handleToolChange(): void {
    this.selection.clearSelection();
  }

  handleLongPress(pointer: PagePointer): Drag | null {
    return this.beginSelection(pointer, findWordAtPoint);
  }

  beginDrag(pointer: PagePointer): Drag | null {
    return this.beginSelection(pointer, findCharacterAtPoint);
  }

  renderPageLayer(layer: PageLayerName, { pageIndex, scale }: RenderedPage): ReactNode {
    const part = layer === 'selection' && this.selection.getPart(pageIndex);
    if (!part) return null;
    return (
      <>
        <TextTint rects={part.rects} color={SELECTION_COLOR} />
        {listHandles(this.selection.activeSelection!, pageIndex, scale).map((handle) => (
          <Group key={handle.edge} color={HANDLE_COLOR}>
            <Line p1={handle.caret.start} p2={handle.caret.end} strokeWidth={2 / scale} />
            <Circle c={handle.getOuterPoint(HANDLE_RADIUS_DP - 1)} r={HANDLE_RADIUS_DP / scale} />
          </Group>
        ))}
      </>
    );
  }

  private beginSelection(pointer: PagePointer, findRange: typeof findWordAtPoint): Drag | null {
    if (!this.editor.tools.activeTool.targets?.pdfContent) return null;
    const findAnchor = (layout: TextLayout): TextRange | null =>
      findRange(layout, pointer.point, MAX_TEXT_DISTANCE_DP / pointer.scale);
    const layout = this.textSource.getLoadedLayout(pointer.pageIndex);
    if (layout && findAnchor(layout) === null) return null;
    return this.selection.beginSelectionDrag(pointer, findAnchor);
  }

  /** The two targets overlap on a short word, so the nearer handle is selected. */
  private beginHandleDrag(
    parts: readonly SelectionPart[],
    handles: readonly Handle[],
    pointer: PagePointer,
  ): Drag {
    const getHandleDistance = (handle: Handle): number =>
      getDistance(handle.getOuterPoint(HANDLE_RADIUS_DP), pointer.point);
    const { edge } = handles.reduce((first, second) =>
      getHandleDistance(first) < getHandleDistance(second) ? first : second,
    );
    const [focusPart, focusRange] = getEnd(parts, edge);
    const [anchorPart, anchorRange] = getEnd(parts, edge === 'start' ? 'end' : 'start');
    const focusRect = getGlyphRect(focusPart.layout, focusRange.start);
    return this.selection.beginSelectionDrag(pointer, () => anchorRange, {
      anchorPageIndex: anchorPart.pageIndex,
      focus: focusRect ? getRectCenter(focusRect) : pointer.point,
    });
  }
}
