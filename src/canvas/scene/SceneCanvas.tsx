import { Canvas } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CanvasController } from '../CanvasController';
import { getPageScale } from '../viewport/pageLayout';
import { ActiveInkNode } from './ActiveInkNode';
import { NightFilter } from './NightFilter';
import { PageNode } from './PageNode';
import type { PageView } from './PageView';

interface SceneCanvasProps {
  readonly controller: CanvasController;
  readonly isNightMode: boolean;
}

const PageNodes = observer(function PageNodes({
  controller,
}: {
  controller: CanvasController;
}): ReactNode {
  const { scene, editor, viewport, extensions } = controller;
  const { model, selection } = editor;
  // A selection can be dragged over other pages, so its page is drawn last.
  const getOrder = ({ pageId }: PageView): number => Number(pageId === selection.frame?.pageId);
  const views = [...scene.pageViews].sort((first, second) => getOrder(first) - getOrder(second));
  return views.map((view) => {
    const pageIndex = model.getPageIndex(view.pageId);
    if (pageIndex < 0) return null;
    return (
      <PageNode
        key={view.pageId}
        view={view}
        pageIndex={pageIndex}
        paperStyle={model.pages[pageIndex].paperStyle ?? 'blank'}
        scale={getPageScale(viewport.layout, scene.tileZoom, pageIndex)}
        live={viewport.live}
        extensions={extensions}
      />
    );
  });
});

const ActiveMarkerNode = observer(function ActiveMarkerNode({
  controller,
}: Pick<SceneCanvasProps, 'controller'>): ReactNode {
  const { scene, editor, inputContext } = controller;
  const views = editor.tools.activeTool === 'marker' ? scene.pageViews : [];
  const darkRegions = Object.fromEntries(
    views.map((view) => [editor.model.getPageIndex(view.pageId), view.darkRegions.getRects()]),
  );
  const { ink, live } = inputContext;
  return <ActiveInkNode ink={ink} live={live} tool="marker" darkRegions={darkRegions} />;
});

/**
 * The pen has a surface of its own, so that a sample redraws nothing of the pages. That surface is
 * created after the first view is drawn. The marker stays on the pages' surface, to blend with them.
 */
export const SceneCanvas = observer(function SceneCanvas({
  controller,
  isNightMode,
}: SceneCanvasProps): ReactNode {
  const { ink, live } = controller.inputContext;
  const penNode = <ActiveInkNode ink={ink} live={live} tool="pen" />;
  return (
    <>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <NightFilter isEnabled={isNightMode}>
          <PageNodes controller={controller} />
          <ActiveMarkerNode controller={controller} />
          {!controller.hasPenSurface && penNode}
        </NightFilter>
      </Canvas>
      {controller.hasPenSurface && (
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
