import { Canvas } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { InkStyle } from '../../domain/ink/inkPath';
import { useServices } from '../../services/AppServices';
import type { ActiveInk } from '../input/activeInk';
import { getLayoutCropRect, getPageScale } from '../viewport/pageLayout';
import type { Viewport } from '../viewport/Viewport';
import { ActiveInkNode } from './ActiveInkNode';
import { NightFilter } from './NightFilter';
import { PageNode } from './PageNode';
import type { DrawingServices, PageOverlay } from './PageOverlay';
import type { PageView } from './PageView';
import type { Scene } from './Scene';

interface SceneCanvasProps {
  readonly scene: Scene;
  readonly viewport: Viewport;
  readonly ink: ActiveInk;
  /** Must be memoised. */
  readonly overlays: readonly PageOverlay[];
  /** Drawn last, so that a selection on it can be dragged over other pages. */
  readonly topPageId?: string | null;
  readonly activeInkType: InkStyle['tool'] | null;
  readonly isNightMode: boolean;
}

const PageNodes = observer(function PageNodes({
  scene,
  viewport,
  overlays,
  topPageId,
  services,
}: Pick<SceneCanvasProps, 'scene' | 'viewport' | 'overlays' | 'topPageId'> & {
  readonly services: DrawingServices;
}): ReactNode {
  const { model, sceneState } = scene.source;
  const getOrder = ({ pageId }: PageView): number => Number(pageId === topPageId);
  const views = [...scene.pageViews].sort((first, second) => getOrder(first) - getOrder(second));
  return views.map((view) => {
    const pageIndex = model.getPageIndex(view.pageId);
    if (pageIndex < 0) return null;
    return (
      <PageNode
        key={view.pageId}
        view={view}
        pageIndex={pageIndex}
        scale={getPageScale(viewport.layout, scene.tileZoom, pageIndex)}
        cropRect={getLayoutCropRect(viewport.layout, pageIndex)}
        sharedCamera={viewport.sharedCamera}
        services={services}
        sceneState={sceneState}
        overlays={overlays}
      />
    );
  });
});

const ActiveMarkerNode = observer(function ActiveMarkerNode({
  scene,
  viewport,
  ink,
  activeInkType,
}: Pick<SceneCanvasProps, 'scene' | 'viewport' | 'ink' | 'activeInkType'>): ReactNode {
  const { model } = scene.source;
  const views = activeInkType === 'marker' ? scene.pageViews : [];
  const darkRegions = Object.fromEntries(
    views.map((view) => [model.getPageIndex(view.pageId), view.darkRegions.getRects()]),
  );
  return (
    <ActiveInkNode
      ink={ink}
      sharedCamera={viewport.sharedCamera}
      tool="marker"
      darkRegions={darkRegions}
    />
  );
});

/**
 * The pen has a surface of its own, so that a sample redraws nothing of the pages. That surface is
 * created after the first view is drawn. The marker stays on the pages' surface, to blend with them.
 */
export const SceneCanvas = observer(function SceneCanvas({
  scene,
  viewport,
  ink,
  overlays,
  topPageId,
  activeInkType,
  isNightMode,
}: SceneCanvasProps): ReactNode {
  const services = useServices();
  const hasPenSurface = activeInkType === 'pen' && scene.isPrefetching;
  const penNode = <ActiveInkNode ink={ink} sharedCamera={viewport.sharedCamera} tool="pen" />;
  return (
    <>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <NightFilter isEnabled={isNightMode}>
          <PageNodes {...{ scene, viewport, overlays, topPageId, services }} />
          <ActiveMarkerNode {...{ scene, viewport, ink, activeInkType }} />
          {!hasPenSurface && penNode}
        </NightFilter>
      </Canvas>
      {hasPenSurface && (
        <Canvas style={styles.canvas} colorSpace="srgb">
          <NightFilter isEnabled={isNightMode}>{penNode}</NightFilter>
        </Canvas>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
