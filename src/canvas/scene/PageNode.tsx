import { BlendMode, Group, type SkCanvas } from '@shopify/react-native-skia';
import { compareShallow, computed } from 'mobx';
import { Observer, observer } from 'mobx-react-lite';
import { Fragment, useCallback, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { Rect } from '../../domain/geometry/geometry';
import { getItemKey } from '../../domain/changes/changeSet';
import { ITEM_LAYERS, type ItemLayer } from '../../domain/items/ItemDefinition';
import { getItemLayer, getNoteBadgeAnchor } from '../../domain/items/itemOperations';
import { LiveDrawing } from '../drawing/LiveDrawing';
import { drawBlankPaper, drawPaper, drawPdfPage } from '../drawing/paperDrawing';
import { drawTilePatches } from '../tiles/tileDrawing';
import { getPageDrawMatrix, type SharedCamera } from '../viewport/sharedCamera';
import { ItemsNode } from './ItemsNode';
import { NoteBadgesNode } from './NoteBadgesNode';
import {
  isOverlayLayer,
  type DrawingServices,
  type PageLayerName,
  type PageOverlay,
  type RenderedPage,
} from './PageOverlay';
import type { PageView } from './PageView';
import type { SceneState } from './SceneState';

interface LayerNodeProps {
  readonly layer: ItemLayer;
  readonly page: RenderedPage;
  readonly sceneState: SceneState;
}

/** The items of one layer that are not in tiles. A change in another layer records nothing here. */
const LayerNode = observer(function LayerNode({
  layer,
  page,
  sceneState,
}: LayerNodeProps): ReactNode {
  const { content } = page;
  const items = useMemo(
    () =>
      computed(
        () =>
          [
            ...content.objects,
            ...(sceneState.replay?.listOverlayStrokes(content.pageId) ?? []),
          ].filter(
            (item) => getItemLayer(item) === layer && getItemKey(item) !== sceneState.hiddenItemKey,
          ),
        { equals: compareShallow },
      ),
    [content, layer, sceneState],
  ).get();
  const futureItems = useMemo(
    () =>
      computed(
        () =>
          sceneState.replay
            ?.listFutureObjects(content.pageId)
            .filter((item) => getItemLayer(item) === layer),
        { equals: compareShallow },
      ),
    [content, layer, sceneState],
  ).get();
  return (
    items.length > 0 && (
      <ItemsNode
        items={items}
        futureItems={futureItems}
        rasterPixelsPerPoint={page.pixelsPerPoint}
        page={page}
      />
    )
  );
});

const BadgeLayerNode = observer(function BadgeLayerNode({
  page,
}: Pick<LayerNodeProps, 'page'>): ReactNode {
  const anchors = page.content.objects.flatMap((item) => getNoteBadgeAnchor(item) ?? []);
  return anchors.length > 0 && <NoteBadgesNode anchors={anchors} page={page} />;
});

interface PageNodeProps {
  readonly view: PageView;
  readonly pageIndex: number;
  readonly scale: number;
  /** Clips only the background: a crop contains all of the page's items. */
  readonly cropRect: Rect | null;
  readonly sharedCamera: SharedCamera;
  readonly services: DrawingServices;
  readonly sceneState: SceneState;
  readonly overlays: readonly PageOverlay[];
}

/** Draws one page's layers. Scrolling and zooming change only `matrix`, on the UI thread. */
export const PageNode = observer(function PageNode(props: PageNodeProps): ReactNode {
  const { view, pageIndex, scale, sharedCamera, services, sceneState, overlays } = props;
  const { pageId, geometry, paperStyle, background, ink } = view;
  const matrix = useDerivedValue(() => getPageDrawMatrix(sharedCamera, pageIndex));

  useLayoutEffect(() => {
    view.setHidden(false);
    // Skia draws a committed tree in the next animation frame.
    requestAnimationFrame(() => view.markPresented());
  }, [view]);

  const drawBackground = useCallback(
    (canvas: SkCanvas) => {
      if (!background) return drawPaper(canvas, geometry, paperStyle ?? 'blank');
      const { patches, gaps } = background.getCoverage();
      drawPdfPage(canvas, geometry, () => {
        drawBlankPaper(canvas, gaps);
        drawTilePatches(canvas, patches, BlendMode.SrcOver);
      });
    },
    [geometry, paperStyle, background],
  );

  function renderContent({ content, drawFunctionsByLayer }: NonNullable<typeof ink>): ReactNode {
    const page: RenderedPage = {
      pageId,
      pageIndex,
      geometry,
      paperStyle,
      isNightMode: view.getIsNightMode(),
      content,
      scale,
      services,
      pixelsPerPoint: scale * sharedCamera.pixelRatio,
      getDarkRegions: view.darkRegions.getRects,
    };
    const renderOverlays = (layer: PageLayerName): ReactNode =>
      [...sceneState.overlays, ...overlays].map(
        (overlay, index) =>
          overlay.renderPageLayer && (
            <Observer key={index}>{() => <>{overlay.renderPageLayer?.(layer, page)}</>}</Observer>
          ),
      );
    return (
      <>
        {ITEM_LAYERS.map((layer) => (
          <Fragment key={layer}>
            {isOverlayLayer(layer) && renderOverlays(layer)}
            {drawFunctionsByLayer[layer] && <LiveDrawing draw={drawFunctionsByLayer[layer]} />}
            <LayerNode layer={layer} page={page} sceneState={sceneState} />
          </Fragment>
        ))}
        <BadgeLayerNode page={page} />
        {renderOverlays('selection')}
      </>
    );
  }

  return (
    <Group matrix={matrix}>
      <Group clip={props.cropRect ?? undefined}>
        <LiveDrawing draw={drawBackground} />
      </Group>
      {ink && renderContent(ink)}
    </Group>
  );
});
