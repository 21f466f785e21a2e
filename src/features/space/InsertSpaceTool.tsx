import { Rect as SkiaRect } from '@shopify/react-native-skia';
import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import type { PageContent } from '../../documents/PageContent';
import { clampValue, type Rect } from '../../domain/geometry/geometry';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { isAnnotation } from '../../domain/items/itemOperations';
import { haveEqualSpace } from '../../domain/pages/page';
import {
  buildGapChange,
  findClosableInterval,
  getVerticalAxis,
  listGapIntervals,
} from '../../domain/space/gaps';
import { getInterval, listVisibleBounds, type Interval } from '../../domain/space/pageSpace';
import { planGapEdit, type GapOrigin, type GapPlan } from '../../domain/space/planGapEdit';
import { snapGap } from '../../domain/space/snapGap';
import type { Editor } from '../../editor/Editor';
import { PlacementTray } from '../../editor/PlacementTray';
import { INPUT_PRIORITY, type Drag } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';
import { showError, showToast } from '../../ui';
import { lightColors } from '../../ui/theme/tokens';
import { loadPdfObstacles } from './loadPdfObstacles';

/** What a tap inserts, for those who cannot drag. */
const TAP_DISTANCE_PT = 96;
/** The canvas reports a shorter drag as a tap. */
const MIN_DRAG_DISTANCE_DP = 8;
const EDGE_WIDTH_DP = 2;

interface PageOrigin extends GapOrigin {
  readonly content: PageContent;
}

function getBandRect(geometry: PageGeometry, { startPt, endPt }: Interval): Rect {
  const { axis } = getVerticalAxis(geometry);
  const side = axis === 'y' ? 'height' : 'width';
  return { ...getWritableRect(geometry), [axis]: startPt, [side]: endPt - startPt };
}

/** Opens a gap with one drag downwards, or closes one with a drag upwards. */
export class InsertSpaceTool implements Tool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.exclusiveTool;
  private preview: { readonly pageId: string; readonly plan: GapPlan } | null = null;

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'preview' | 'setPreview' | 'applyPlan'>(this, {
      preview: observableRef,
      setPreview: action,
      applyPlan: action,
    });
  }

  beginDrag(start: PagePointer): Drag {
    const { pageId, pageIndex, point, scale } = start;
    const { axis, direction } = getVerticalAxis(this.editor.viewport.getPageGeometry(pageIndex));
    const state = { distancePt: 0, isActive: true, origin: null as PageOrigin | null };
    const showPreview = (): void => {
      const { origin, isActive, distancePt } = state;
      this.setPreview(
        origin && isActive ? { pageId, plan: planGapEdit(origin, distancePt) } : null,
      );
    };
    const originRequest = this.loadOrigin(start).then((origin) => {
      state.origin = origin;
      showPreview();
      return origin;
    });
    // A drag that ends reports the failure.
    void Promise.allSettled([originRequest]);
    const stopPreview = (): void => {
      state.isActive = false;
      showPreview();
    };
    return {
      move: (pointer) => {
        state.distancePt = direction * (pointer.mapToPage(pageIndex)[axis] - point[axis]);
        showPreview();
      },
      end: () => {
        stopPreview();
        if (Math.abs(state.distancePt) * scale > MIN_DRAG_DISTANCE_DP)
          this.commitEdit(originRequest, state.distancePt);
      },
      cancel: stopPreview,
    };
  }

  handleTap(pointer: PagePointer): boolean {
    this.commitEdit(this.loadOrigin(pointer), TAP_DISTANCE_PT);
    return true;
  }

  renderPageLayer(layer: PageLayerName, { pageId, geometry, scale }: RenderedPage): ReactNode {
    if (layer !== 'selection') return null;
    const plan = this.preview?.pageId === pageId ? this.preview.plan : null;
    const color = plan && plan.sizePt < 0 ? lightColors.danger : lightColors.accent;
    const halfWidthPt = EDGE_WIDTH_DP / scale / 2;
    const renderBand = (band: Interval, opacity: number, bandColor: string): ReactNode => (
      <SkiaRect {...getBandRect(geometry, band)} color={bandColor} opacity={opacity} />
    );
    const renderEdge = (edgePt: number): ReactNode =>
      renderBand({ startPt: edgePt - halfWidthPt, endPt: edgePt + halfWidthPt }, 1, color);
    return (
      <>
        {listGapIntervals(geometry, getVerticalAxis(geometry).axis).map((gap) => (
          <SkiaRect
            key={gap.startPt}
            {...getBandRect(geometry, gap)}
            color={lightColors.accent}
            opacity={0.1}
          />
        ))}
        {plan && renderBand(plan.band, 0.25, color)}
        {plan && renderEdge(plan.band.startPt)}
        {plan && renderEdge(plan.band.endPt)}
      </>
    );
  }

  renderControls(): ReactNode {
    const { model, viewport, tools } = this.editor;
    const hasGap = viewport
      .listPageIndexes()
      .some((index) => model.pages[index].space?.gaps.length);
    return (
      <PlacementTray
        prompt={
          hasGap ? 'Drag down to add space, up to close it' : 'Drag down where you need space'
        }
        onCancel={() => tools.exitTool(this)}
      />
    );
  }

  private setPreview(preview: InsertSpaceTool['preview']): void {
    this.preview = preview;
  }

  private async loadOrigin({ pageId, pageIndex, point }: PagePointer): Promise<PageOrigin> {
    const { model, viewport, pageMeasurer, session } = this.editor;
    const { paperStyle } = model.pages[pageIndex];
    await pageMeasurer?.measurePage(pageIndex);
    const geometry = viewport.getPageGeometry(pageIndex);
    const [content, pdfRects] = await Promise.all([
      model.contents.loadContent(pageId),
      session.pdfPages ? loadPdfObstacles(session.pdfPages, pageIndex, geometry) : [],
    ]);
    const items = content.listItems();
    // A text mark lies on glyphs, and may be divided between its lines.
    const notes = items.filter((item) => !isAnnotation(item) || !('quotedText' in item));
    const { axis } = getVerticalAxis(geometry);
    const { startPt, endPt } = getInterval(getWritableRect(geometry), axis);
    const pointerPt = clampValue(point[axis], startPt, endPt);
    const obstacles = { pdfRects, noteRects: listVisibleBounds(notes) };
    return {
      geometry,
      paperStyle,
      content,
      ...snapGap(geometry, obstacles, { ...point, [axis]: pointerPt }),
      closableInterval: findClosableInterval(geometry, items, pointerPt),
    };
  }

  private commitEdit(originRequest: Promise<PageOrigin>, distancePt: number): void {
    originRequest
      .then((origin) => this.applyPlan(origin, distancePt))
      .catch((error: unknown) => showError(error, 'Couldn’t insert the space'));
  }

  private applyPlan(origin: PageOrigin, distancePt: number): void {
    const { model, tools } = this.editor;
    const { geometry, content, closableInterval } = origin;
    const pageIndex = model.getPageIndex(content.pageId);
    const page = model.pages.at(pageIndex);
    // An undo, or an earlier drag, can change the page while `origin` loads.
    if (pageIndex < 0 || !page || !haveEqualSpace(page.space, geometry.space)) return;
    // A gap would store the page, which must stay provisional until it has an item.
    if (page === model.provisionalPage) return showToast('This page is still empty.');
    const plan = planGapEdit(origin, distancePt);
    if (plan.sizePt === 0) {
      if (distancePt < 0 && closableInterval)
        showToast('This space holds your notes. Move or erase them to close it.');
      return;
    }
    tools.exitTool(this);
    model.applyChange(buildGapChange({ page, pageIndex }, geometry, content.listItems(), plan));
  }
}
