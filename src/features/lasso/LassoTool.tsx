import { DashPathEffect, Path } from '@shopify/react-native-skia';
import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Editor } from '../../editor/Editor';
import { getDistance, getPointBounds } from '../../domain/geometry/geometry';
import { findEnclosedItems, findEnclosedMarks, selectMarkStrokes } from '../../domain/tools/lasso';
import { Button } from '../../ui';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { SelectionMenu } from '../../editor/SelectionMenu';
import { hasClipboardContent } from '../../editor/selection/clipboard';
import { pasteItems } from './itemClipboard';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import { INPUT_PRIORITY, type Drag } from '../../editor/tools/InputHandler';
import type { ToolbarTool } from '../../editor/tools/Tool';
import type { Stroke } from '../../domain/items/pageItems';
import type { StrokeIndex } from '../../domain/items/StrokeIndex';

const MIN_VERTEX_DISTANCE_DP = 6;
const TAP_RADIUS_DP = 8;

/** Selects what a loop encloses, or the stroke under a tap. A tap on empty paper offers to paste. */
export class LassoTool implements ToolbarTool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.tool;
  readonly button = { label: 'Lasso', icon: 'lasso' } as const;
  readonly targets = { textBoxes: 'select', images: 'select' } as const;
  private loopPageId: string | null = null;
  private pastePointer: PagePointer | null = null;
  /** SVG path data. */
  private readonly loopPath = makeMutable('M0 0');

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'loopPageId' | 'pastePointer' | 'pasteAtPointer'>(this, {
      loopPageId: observableRef,
      pastePointer: observableRef,
      pasteAtPointer: action,
    });
  }

  beginDrag(start: PagePointer): Drag {
    const { model, selection } = this.editor;
    selection.clear();
    const polygon = [start.point];
    let pathData = `M${start.point.x} ${start.point.y}`;
    this.loopPath.set(pathData);
    this.loopPageId = start.pageId;
    this.pastePointer = null;
    return {
      move: (pointer) => {
        const point = pointer.mapToPage(start.pageIndex);
        if (getDistance(polygon[polygon.length - 1], point) * start.scale < MIN_VERTEX_DISTANCE_DP)
          return;
        polygon.push(point);
        pathData += `L${point.x.toFixed(2)} ${point.y.toFixed(2)}`;
        this.loopPath.set(pathData);
      },
      end: () => {
        this.loopPageId = null;
        const content = model.contents.getContent(start.pageId);
        if (!content) return;
        const items = [
          ...findEnclosedItems(content.strokeIndex, content.objects, polygon),
          ...findEnclosedMarks(model.embeddedMarks.getMarks(start.pageId), polygon),
        ];
        selection.selectItems(items, { pageId: start.pageId, rect: getPointBounds(polygon) });
      },
      cancel: () => {
        this.loopPageId = null;
      },
    };
  }

  handleTap(pointer: PagePointer): boolean {
    const { model, selection } = this.editor;
    if (selection.frame) return true;
    const { point, pageId, scale } = pointer;
    const { contents, embeddedMarks } = model;
    const findStrokes = (index: StrokeIndex | undefined): Stroke[] =>
      (index?.findIntersectingStrokes({ start: point, end: point }, TAP_RADIUS_DP / scale) ?? [])
        .sort((first, second) => second.zIndex - first.zIndex)
        .slice(0, 1);
    const strokes = findStrokes(contents.getContent(pageId)?.strokeIndex);
    const fileStrokes = strokes.length > 0 ? [] : findStrokes(embeddedMarks.getStrokeIndex(pageId));
    const mark = embeddedMarks.findMark(pageId, fileStrokes.at(0)?.annotationId ?? null);
    selection.selectItems(mark ? selectMarkStrokes(mark, fileStrokes) : strokes);
    this.pastePointer = selection.frame ? null : pointer;
    return true;
  }

  renderPageLayer(layer: PageLayerName, { pageId, scale }: RenderedPage): ReactNode {
    if (layer !== 'selection' || pageId !== this.loopPageId) return null;
    return (
      <Path path={this.loopPath} style="stroke" strokeWidth={1.5 / scale} color={PAGE_ACCENT_COLOR}>
        <DashPathEffect intervals={[5 / scale, 4 / scale]} />
      </Path>
    );
  }

  renderControls(): ReactNode {
    const { editor, pastePointer } = this;
    if (!pastePointer || editor.selection.frame || !hasClipboardContent()) return null;
    const rect = { ...pastePointer.point, width: 0, height: 0 };
    return (
      <SelectionMenu
        viewport={editor.viewport}
        pageIndex={pastePointer.pageIndex}
        rect={rect}
        label="Clipboard"
      >
        <Button
          variant="plain"
          icon="paste"
          label="Paste"
          onPress={() => this.pasteAtPointer(pastePointer)}
        />
      </SelectionMenu>
    );
  }

  private pasteAtPointer({ pageId, point }: PagePointer): void {
    const pageIndex = this.editor.model.getPageIndex(pageId);
    this.pastePointer = null;
    if (pageIndex >= 0) pasteItems(this.editor, pageIndex, point);
  }
}
