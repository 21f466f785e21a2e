import { Canvas, Group } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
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
import { PenSurfaces } from './PenSurfaces';
import type { Scene } from './Scene';

interface SceneContent {
  /** Unique to `scene`. */
  readonly key: string;
  readonly scene: Scene;
  readonly viewport: Viewport;
  readonly ink: ActiveInk;
  /** Must be memoised. */
  readonly overlays: readonly PageOverlay[];
  /** Drawn last, so that a selection on it can be dragged over other pages. */
  readonly topPageId?: string | null;
  readonly activeInkType: InkStyle['tool'] | null;
}

interface SceneCanvasProps {
  /** Null leaves the surfaces empty. */
  readonly content: SceneContent | null;
  readonly isNightMode: boolean;
  /** The position of the viewport's top edge on the surfaces. */
  readonly originYDp: number;
}

const PageNodes = observer(function PageNodes({
  scene,
  viewport,
  overlays,
  topPageId,
  services,
}: Pick<SceneContent, 'scene' | 'viewport' | 'overlays' | 'topPageId'> & {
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
}: Pick<SceneContent, 'scene' | 'viewport' | 'ink' | 'activeInkType'>): ReactNode {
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
      isNightMode={scene.source.isNightMode}
    />
  );
});

/**
 * The pen has surfaces of its own, so that a sample redraws nothing of the pages. They are created
 * after the first view is drawn. The marker stays on the pages' surface, to blend with them. All
 * surfaces outlive `content`, so another document needs no new graphics context.
 */
export const SceneCanvas = observer(function SceneCanvas({
  content,
  isNightMode,
  originYDp,
}: SceneCanvasProps): ReactNode {
  const services = useServices();
  const [hasPenSurface, setHasPenSurface] = useState(false);
  if (!hasPenSurface && content?.activeInkType === 'pen' && content.scene.isPrefetching)
    setHasPenSurface(true);
  const renderPages = (sceneContent: SceneContent): ReactNode => {
    const { scene, viewport, ink, overlays, topPageId, activeInkType } = sceneContent;
    return (
      <>
        <PageNodes {...{ scene, viewport, overlays, topPageId, services }} />
        <ActiveMarkerNode {...{ scene, viewport, ink, activeInkType }} />
        {!hasPenSurface && (
          <ActiveInkNode ink={ink} sharedCamera={viewport.sharedCamera} tool="pen" />
        )}
      </>
    );
  };
  return (
    <>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <NightFilter isEnabled={isNightMode}>
          <Group key={content?.key} transform={[{ translateY: originYDp }]}>
            {content && renderPages(content)}
          </Group>
        </NightFilter>
      </Canvas>
      <PenSurfaces
        isEnabled={hasPenSurface}
        ink={content?.ink}
        sharedCamera={content?.viewport.sharedCamera}
        isNightMode={isNightMode}
        originYDp={originYDp}
      />
    </>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
