import { action } from 'mobx';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import type { Region } from '../../documents/excerpts/captureExcerpt';
import { getDistance, inflateRect, type Point } from '../../domain/geometry/geometry';
import { SLOP_DP } from '../../domain/input/pointerRouter';
import { getQuotedText } from '../../domain/text/textSelection';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { renderFrame } from '../../editor/selection/selectionFrame';
import { SelectionMenu } from '../../editor/SelectionMenu';
import {
  INPUT_PRIORITY,
  type Drag,
  type DragTarget,
  type InputHandler,
} from '../../editor/tools/InputHandler';
import type { ExcerptSender } from './ExcerptSender';
import { getAreaRegion, getSelectionRegion } from './regions';
import { SendButton } from './SendButton';
import { draggedExcerpt, findDropDestination, findShownNotebook, measurePane } from './shownPanes';

/** Closes the space between two lines. */
const DRAG_MARGIN_DP = 5;
const MAX_LABEL_LENGTH = 120;

/** Frames a lassoed area, and drags it, a selection or an active mark to the notebook beside. */
export class RegionHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.excerptRegion;

  constructor(
    private readonly reader: ReaderContext,
    private readonly sender: ExcerptSender,
    private readonly getMarkRegion: () => Region | null,
  ) {}

  get dragTargets(): DragTarget[] {
    const { editor, textSelection } = this.reader;
    if (!findShownNotebook() || textSelection.isDragging) return [];
    const region = getSelectionRegion(textSelection) ?? this.getMarkRegion() ?? this.emptyArea;
    return (region?.parts ?? []).flatMap(({ pageIndex, rects }) =>
      rects.map((rect) => ({
        pageIndex,
        rect: inflateRect(rect, DRAG_MARGIN_DP / editor.viewport.getPageScale(pageIndex)),
        beginDrag: (pointer: PagePointer) => this.beginRegionDrag(region!, pointer),
      })),
    );
  }

  renderPageLayer(layer: PageLayerName, { pageIndex, scale }: RenderedPage): ReactNode {
    const part = layer === 'selection' ? this.emptyArea?.parts[0] : undefined;
    return part?.pageIndex === pageIndex && renderFrame(part.rects[0], scale, false);
  }

  renderControls(): ReactNode {
    const region = this.emptyArea;
    if (!region || draggedExcerpt.get()) return null;
    const [{ pageIndex, rects }] = region.parts;
    const { viewport } = this.reader.editor;
    return (
      <SelectionMenu
        viewport={viewport}
        pageIndex={pageIndex}
        rect={rects[0]}
        label="Selected area"
      >
        <SendButton hasText onPress={() => this.sender.sendRegion(region)} />
      </SelectionMenu>
    );
  }

  /** An area that encloses items has their frame and their menu instead. */
  private get emptyArea(): Region | null {
    const { editor } = this.reader;
    return editor.selection.frame ? null : getAreaRegion(editor);
  }

  private describeRegion({ type, parts: [{ pageIndex, rects }] }: Region): string {
    const { textSource, navigation } = this.reader;
    const layout = type === 'text' && textSource.getLoadedLayout(pageIndex);
    return layout
      ? getQuotedText(layout, rects).slice(0, MAX_LABEL_LENGTH)
      : `From page ${navigation.getPageLabel(pageIndex)}`;
  }

  private beginRegionDrag(region: Region, start: PagePointer): Drag {
    const origin = measurePane(this.reader.editor) ?? { x: 0, y: 0 };
    const label = this.describeRegion(region);
    let point: Point | null = null;
    const hidePreview = action(() => draggedExcerpt.set(null));
    return {
      move: action(({ screenPoint }: PagePointer) => {
        if (!point && getDistance(start.screenPoint, screenPoint) <= SLOP_DP) return;
        point = { x: origin.x + screenPoint.x, y: origin.y + screenPoint.y };
        draggedExcerpt.set({ point, label });
      }),
      end: () => {
        hidePreview();
        const destination = point && findDropDestination(point);
        if (destination) this.sender.sendRegion(region, destination);
      },
      cancel: hidePreview,
    };
  }
}
