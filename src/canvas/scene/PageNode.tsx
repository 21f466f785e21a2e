import { BlendMode, Group, type SkCanvas } from '@shopify/react-native-skia';
import { Observer, observer } from 'mobx-react-lite';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { PaperStyle } from '../../domain/entities';
import type { CanvasExtension, PageLayerName } from '../CanvasExtension';
import { Drawing } from '../drawing/Drawing';
import { drawBlankPaper, drawPaper } from '../drawing/paperDrawing';
import { drawTilePatches } from '../tiles/tileDrawing';
import { getPageDrawMatrix, type LiveCamera } from '../viewport/liveCamera';
import type { PageView } from './PageView';

interface PageNodeProps {
  readonly view: PageView;
  readonly pageIndex: number;
  readonly paperStyle: PaperStyle;
  readonly scale: number;
  readonly live: LiveCamera;
  readonly extensions: readonly CanvasExtension[];
}

/** Draws one page's layers. Scrolling and zooming change only `matrix`, on the UI thread. */
export const PageNode = observer(function PageNode(props: PageNodeProps): ReactNode {
  const { view, pageIndex, paperStyle, scale, live, extensions } = props;
  const { pageId, geometry, background, ink } = view;
  const matrix = useDerivedValue(() => getPageDrawMatrix(live, pageIndex));

  // Skia draws a committed tree in the next animation frame.
  useLayoutEffect(() => void requestAnimationFrame(() => view.markPresented()), [view]);

  const drawBackground = useCallback(
    (canvas: SkCanvas) => {
      if (!background) return drawPaper(canvas, geometry, paperStyle);
      const { patches, gaps } = background.getCoverage();
      drawBlankPaper(canvas, gaps);
      drawTilePatches(canvas, patches, BlendMode.SrcOver);
    },
    [geometry, paperStyle, background],
  );

  const getDarkRegions = view.darkRegions.getRects;
  const page = ink && { pageId, pageIndex, geometry, content: ink.content, scale, getDarkRegions };
  const renderLayer = (layer: PageLayerName): ReactNode =>
    page &&
    extensions.map(
      (extension, index) =>
        extension.renderPageLayer && (
          <Observer key={index}>{() => <>{extension.renderPageLayer?.(layer, page)}</>}</Observer>
        ),
    );

  return (
    <Group matrix={matrix}>
      <Drawing draw={drawBackground} />
      {renderLayer('images')}
      {renderLayer('markup')}
      {ink && <Drawing draw={ink.drawTiles} />}
      {renderLayer('objects')}
      {renderLayer('selection')}
    </Group>
  );
});
